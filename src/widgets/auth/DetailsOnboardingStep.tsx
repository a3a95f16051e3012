import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../domain/records';
import { INTRODUCTION_SCHEMA, toDetailsValues } from '../../features/profile/profileForms';
import { saveDetails } from '../../features/profile/saveDetails';
import { useDatabaseAction } from '../../shared/database/databaseHooks';
import { FormTextField } from '../../shared/ui/fields/FormTextField';
import { OnboardingStep } from './OnboardingStep';

type DetailsOnboardingStepProps = { profile: Profile; onDone: () => void };

export const DetailsOnboardingStep = ({ profile, onDone }: DetailsOnboardingStepProps) => {
  const { t } = useTranslation(['auth', 'profile', 'common']);
  const { displayName, diagnosis } = toDetailsValues(profile);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(INTRODUCTION_SCHEMA),
    defaultValues: { displayName, diagnosis },
  });
  const save = useDatabaseAction(saveDetails);
  const submitForm = handleSubmit(values => save.mutate(values, { onSuccess: onDone }));

  return (
    <OnboardingStep
      icon="user"
      title={t('onboarding.details.title')}
      message={t('onboarding.details.message', { email: profile.email })}
      actionLabel={t('common:actions.continue')}
      isBusy={save.isPending}
      onAction={submitForm}
      onSkip={onDone}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile:details.name')}
        hint={t('profile:details.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('diagnosis')}
      />
      <FormTextField
        control={control}
        name="diagnosis"
        label={t('profile:details.diagnosis')}
        placeholder={t('profile:details.diagnosisPlaceholder')}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </OnboardingStep>
  );
};
