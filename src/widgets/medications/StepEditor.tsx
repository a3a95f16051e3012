import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, type Resolver, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { lazy } from 'yup';

import { addDays } from '../../domain/dates';
import { applyStepEdit } from '../../domain/planEdits/doseSteps';
import type { LocalDate, Medication } from '../../domain/records';
import { saveDoseStep, saveMedication } from '../../features/medications/planActions';
import type { PlanRecords } from '../../features/medications/planQueries';
import {
  createStepSchema,
  isStepRedundant,
  prepareStepForm,
  type StepValues,
  toStepInput,
} from '../../features/medications/stepForm';
import { useGapConfirmation } from '../../features/medications/useGapConfirmation';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { useDiscardGuard } from '../../shared/forms/useDiscardGuard';
import { formatDosage } from '../../shared/localization/formatPlan';
import { useNow } from '../../shared/services/useNow';
import { Button } from '../../shared/ui/Button';
import { useConfirm } from '../../shared/ui/ConfirmProvider';
import { FieldError } from '../../shared/ui/fields/Field';
import { Inset, Screen } from '../../shared/ui/Screen';
import { StepFields } from './StepFields';

type StepEditorProps = {
  title: string;
  records: PlanRecords;
  medication: Medication;
  /** The date of the step or the stop to edit. Null adds one. */
  stepDate: LocalDate | null;
};

export const StepEditor = ({ title, records, medication, stepDate }: StepEditorProps) => {
  const { t } = useTranslation(['medications', 'common']);
  const { now } = useNow();
  const confirm = useConfirm();
  const confirmGaps = useGapConfirmation(records);
  const saveStep = useDatabaseAction(saveDoseStep);
  const saveFields = useDatabaseAction(saveMedication);
  const { limits, previousStep, initialValues } = prepareStepForm(
    records.plan,
    medication,
    stepDate,
    now,
  );
  const form = useForm<StepValues>({
    defaultValues: initialValues,
    resolver: yupResolver(lazy(values => createStepSchema(values, limits))) as Resolver<StepValues>,
  });
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const medicationId = medication.id;

  const saveEndDate = (endDate: LocalDate | null): void =>
    saveFields.mutate({ medicationId, fields: { endDate } }, { onSuccess: closeScreen });

  const saveValues = async (values: StepValues): Promise<void> => {
    if (values.kind === 'stop') {
      saveEndDate(addDays(values.date, -1));
      return;
    }
    const edit = { medicationId, removedDate: stepDate, addedStep: toStepInput(values) };
    if (isStepRedundant(edit.addedStep, limits)) {
      form.setError('root', { message: t('errors.redundantStep') });
    } else if (
      await confirmGaps((plan, context) => applyStepEdit(plan, edit, context), values.date)
    ) {
      saveStep.mutate(edit, { onSuccess: closeScreen });
    }
  };

  const removeStep = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('steps.removeQuestion'),
      message: t('steps.removeMessage', { dosage: formatDosage(previousStep.regimen, medication) }),
      confirmLabel: t('steps.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed && form.getValues('kind') === 'stop') {
      saveEndDate(null);
    } else if (isConfirmed) {
      saveStep.mutate(
        { medicationId, removedDate: stepDate, addedStep: null },
        { onSuccess: closeScreen },
      );
    }
  };

  const footer = (
    <>
      <FieldError message={form.formState.errors.root?.message} />
      <Button
        label={t('steps.save')}
        isBusy={saveStep.isPending || saveFields.isPending}
        onPress={form.handleSubmit(saveValues)}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen title={title} footer={footer}>
        <StepFields
          medication={medication}
          previous={{
            date: previousStep.date,
            dosage: formatDosage(previousStep.regimen, medication),
          }}
          canChangeKind={stepDate === null && medication.endDate === null}
        />
        {stepDate !== null && (
          <Inset>
            <Button variant="danger" icon="trash" label={t('steps.remove')} onPress={removeStep} />
          </Inset>
        )}
      </Screen>
    </FormProvider>
  );
};
