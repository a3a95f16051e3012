import { useTranslation } from 'react-i18next';

import { useEnableHealthSync } from '../../features/health/healthHooks';
import { FactList } from '../auth/FactList';
import { OnboardingStep } from '../auth/OnboardingStep';
import { HealthProblemNotice } from './HealthProblemNotice';

type HealthOnboardingStepProps = { onDone: () => void };

/** Continues at once when access is granted, and otherwise explains first. */
export const HealthOnboardingStep = ({ onDone }: HealthOnboardingStepProps) => {
  const { t } = useTranslation(['health', 'common']);
  const accessRequest = useEnableHealthSync();
  const status = accessRequest.data?.status;
  const introduction = {
    icon: 'heart-pulse',
    title: t('onboarding.title'),
    message: t('onboarding.message'),
  } as const;

  if (status === 'denied' || status === 'unsupported') {
    return (
      <OnboardingStep
        {...introduction}
        actionLabel={t('common:actions.continue')}
        onAction={onDone}
      >
        <HealthProblemNotice isAlert problem={status} />
      </OnboardingStep>
    );
  }

  const requestAccess = (): void =>
    accessRequest.mutate(undefined, {
      onSuccess: healthSync => healthSync.status === 'on' && onDone(),
    });

  return (
    <OnboardingStep
      {...introduction}
      actionLabel={t('onboarding.action')}
      isBusy={accessRequest.isPending}
      onAction={requestAccess}
      onSkip={onDone}
    >
      {accessRequest.isError && <HealthProblemNotice isAlert problem="failed" />}
      <FactList
        facts={[
          { icon: 'moon', ...t('onboarding.sleep', { returnObjects: true }) },
          { icon: 'activity', ...t('onboarding.seizures', { returnObjects: true }) },
          { icon: 'users', ...t('onboarding.caregivers', { returnObjects: true }) },
        ]}
      />
    </OnboardingStep>
  );
};
