import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  actionPlanSchema,
  type ActionPlanValues,
  saveActionPlan,
} from '../../features/seizureTimer/actionPlan';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { pickChangedFields } from '../../shared/forms/pickChangedFields';
import { useDiscardGuard } from '../../shared/forms/useDiscardGuard';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { FormDurationField } from '../../shared/ui/fields/FormDurationField';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { Screen } from '../../shared/ui/Screen';
import { Section } from '../../shared/ui/Section';
import { useToast } from '../../shared/ui/ToastProvider';

export const ActionPlanForm = ({ defaultValues }: { defaultValues: ActionPlanValues }) => {
  const { t } = useTranslation(['timer', 'common']);
  const showToast = useToast();
  const form = useForm({ defaultValues, resolver: yupResolver(actionPlanSchema) });
  const { control } = form;
  const closeForm = useDiscardGuard(form.formState.isDirty);
  const saving = useDatabaseAction(saveActionPlan);

  const submitForm = form.handleSubmit(values =>
    saving.mutate(pickChangedFields(defaultValues, values), {
      onSuccess: () => {
        closeForm();
        showToast({ message: t('plan.saved') });
      },
    }),
  );

  return (
    <Screen
      title={t('plan.title')}
      footer={
        <Button
          label={t('common:actions.save')}
          isBusy={saving.isPending || saving.isSuccess}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <FormTextField
          multiline
          control={control}
          name="actionPlan"
          label={t('plan.text')}
          placeholder={t('plan.textPlaceholder')}
          hint={t('plan.textHint')}
        />
        <FormDurationField
          control={control}
          name="threshold"
          label={t('plan.threshold')}
          hint={t('plan.thresholdHint')}
        />
      </Card>
      <Section title={t('plan.callSection')}>
        <Card>
          <FormTextField
            control={control}
            name="emergencyContactName"
            label={t('plan.contactName')}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="emergencyContactPhone"
            label={t('plan.contactPhone')}
            inputMode="tel"
          />
          <FormTextField
            control={control}
            name="emergencyNumber"
            label={t('plan.emergencyNumber')}
            hint={t('plan.emergencyNumberHint')}
            inputMode="tel"
          />
        </Card>
      </Section>
    </Screen>
  );
};
