import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../domain/records';
import { createDetailsSchema, toDetailsValues } from '../../features/profile/profileForms';
import { saveDetails } from '../../features/profile/saveDetails';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { useDiscardGuard } from '../../shared/forms/useDiscardGuard';
import { useToday } from '../../shared/services/useNow';
import { Button } from '../../shared/ui/Button';
import { DateField } from '../../shared/ui/fields/DateTimeFields';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { Screen } from '../../shared/ui/Screen';
import { useToast } from '../../shared/ui/ToastProvider';

type DetailsFormProps = { profile: Profile };

export const DetailsForm = ({ profile }: DetailsFormProps) => {
  const { t } = useTranslation(['profile', 'common']);
  const today = useToday();
  const showToast = useToast();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(createDetailsSchema(today)),
    // Untouched fields follow an edit that arrives from another phone, so saving keeps it.
    values: toDetailsValues(profile),
    resetOptions: { keepDirtyValues: true },
  });
  const closeScreen = useDiscardGuard(formState.isDirty);
  const save = useDatabaseAction(saveDetails);
  const submitForm = handleSubmit(values =>
    save.mutate(values, {
      onSuccess: () => {
        showToast({ message: t('details.saved') });
        closeScreen();
      },
    }),
  );

  return (
    <Screen
      title={t('details.title')}
      surface="card"
      footer={
        <Button label={t('common:actions.save')} isBusy={save.isPending} onPress={submitForm} />
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('details.name')}
        hint={t('details.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="diagnosis"
        label={t('details.diagnosis')}
        placeholder={t('details.diagnosisPlaceholder')}
      />
      <Controller
        control={control}
        name="dateOfBirth"
        render={({ field, fieldState }) => (
          <DateField
            label={t('details.dateOfBirth')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('details.phone')}
        icon="phone"
        inputMode="tel"
        autoComplete="tel"
      />
    </Screen>
  );
};
