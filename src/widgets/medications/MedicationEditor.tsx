import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { applyMedicationEdit } from '../../domain/planEdits/medicationEdits';
import { getUnitLabel } from '../../features/medications/formatSchedule';
import type { MedicationValues } from '../../features/medications/medicationForm';
import {
  isUnexpectedlyStopped,
  listUpcomingSteps,
} from '../../features/medications/medicationSummary';
import { saveMedication } from '../../features/medications/planActions';
import type { MedicationRecords } from '../../features/medications/planQueries';
import { useGapConfirmation } from '../../features/medications/useGapConfirmation';
import { useMedicationForm } from '../../features/medications/useMedicationForm';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { useDiscardGuard } from '../../shared/forms/useDiscardGuard';
import { Button } from '../../shared/ui/Button';
import { Card, ListCard } from '../../shared/ui/Card';
import { FieldError } from '../../shared/ui/fields/Field';
import { ListRow } from '../../shared/ui/ListRow';
import { Notice } from '../../shared/ui/Notice';
import { Screen } from '../../shared/ui/Screen';
import { Section } from '../../shared/ui/Section';
import { useToast } from '../../shared/ui/ToastProvider';
import { DoseTimesFields } from './DoseTimesFields';
import { FirstDosePreview } from './FirstDosePreview';
import { MedicationActions } from './MedicationActions';
import { DatesCard, LinkCard, SupplyCard } from './OptionalCards';
import { ProductFields } from './ProductFields';
import { RepeatFields } from './RepeatFields';
import { RestoreButton } from './RestoreButton';

type MedicationEditorProps = {
  title: string;
  medicationId: string;
  records: MedicationRecords;
  /** Puts the supply first and expands it. */
  showsSupply: boolean;
};

export const MedicationEditor = ({
  title,
  medicationId,
  records,
  showsSupply,
}: MedicationEditorProps) => {
  const { t } = useTranslation(['medications', 'common']);
  const navigation = useNavigation();
  const showToast = useToast();
  const confirmGaps = useGapConfirmation(records);
  const save = useDatabaseAction(saveMedication);
  const { form, medication, ...schedule } = useMedicationForm(records, medicationId);
  const { plan, context, hasSchedule, toEdit } = schedule;
  const { isDirty, errors } = form.formState;
  const closeScreen = useDiscardGuard(isDirty);
  const [category, strength, unit] = form.watch(['category', 'strength', 'unit']);
  const stepCount = medication ? listUpcomingSteps(plan, medication, context.now).length : 0;
  const hasUnsavedValues = isDirty || !medication;

  const saveValues = async (values: MedicationValues, onSaved?: () => void): Promise<void> => {
    const edit = toEdit(values);
    if (
      !(await confirmGaps((oldPlan, editContext) =>
        applyMedicationEdit(oldPlan, edit, editContext),
      ))
    ) {
      return;
    }
    save.mutate(edit, {
      onSuccess: result => {
        if (result === 'unitFixed') {
          form.resetField('unit');
          form.resetField('concentration');
          showToast({ message: t('form.unitFixed'), isError: true });
          return;
        }
        showToast({ message: t('form.saved', { name: values.name }) });
        closeScreen();
        onSaved?.();
      },
    });
  };

  const openSteps = (): void => navigation.navigate('DoseSteps', { medicationId });

  const footer = (
    <>
      <FieldError message={Object.keys(errors).length > 0 ? t('errors.summary') : undefined} />
      <Button
        label={t('common:actions.save')}
        isBusy={save.isPending}
        onPress={form.handleSubmit(values => saveValues(values))}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen title={title} footer={footer}>
        {medication &&
          (medication.archived || isUnexpectedlyStopped(plan, medication, context.now)) && (
            <Notice tone="warning" icon="archive" message={t('archive.stoppedElsewhere')}>
              <RestoreButton medication={medication} />
            </Notice>
          )}
        {showsSupply && <SupplyCard isInitiallyExpanded />}
        <ProductFields isNew={!medication} isUnitFixed={records.hasLoggedDose} />
        {category === 'scheduled' && (
          <>
            <Section title={t('form.scheduleSection')}>
              <Card>
                <DoseTimesFields unitLabel={getUnitLabel(unit)} defaultAmount={strength} />
                <RepeatFields />
                <FirstDosePreview {...schedule} />
              </Card>
            </Section>
            <ListCard>
              <ListRow
                icon="trending-up"
                title={t(hasUnsavedValues ? 'form.saveAndPlanSteps' : 'steps.title')}
                subtitle={t('form.stepCount', { count: stepCount })}
                onPress={
                  hasUnsavedValues
                    ? form.handleSubmit(values => saveValues(values, openSteps))
                    : openSteps
                }
              />
            </ListCard>
          </>
        )}
        <DatesCard />
        {!showsSupply && <SupplyCard isInitiallyExpanded={false} />}
        <LinkCard />
        {medication && !medication.archived && (
          <MedicationActions
            medication={medication}
            hasSchedule={hasSchedule}
            onArchived={closeScreen}
          />
        )}
      </Screen>
    </FormProvider>
  );
};
