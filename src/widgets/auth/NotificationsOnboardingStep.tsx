import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { logError } from '../../shared/lib/logError';
import { useServices } from '../../shared/services/servicesContext';
import { FactList } from './FactList';
import { OnboardingStep } from './OnboardingStep';

type NotificationsOnboardingStepProps = { onDone: () => void };

/** Continues whatever the answer is. Today shows a card while notifications are off. */
export const NotificationsOnboardingStep = ({ onDone }: NotificationsOnboardingStepProps) => {
  const { t } = useTranslation('auth', { keyPrefix: 'onboarding.notifications' });
  const { notifier } = useServices();
  const permissionRequest = useMutation({
    mutationFn: () => notifier.requestPermission(),
    onError: error => logError('requesting notification permission', error),
  });

  return (
    <OnboardingStep
      icon="bell"
      title={t('title')}
      message={t('message')}
      actionLabel={t('action')}
      isBusy={permissionRequest.isPending}
      onAction={() => permissionRequest.mutate(undefined, { onSettled: onDone })}
      onSkip={onDone}
    >
      <FactList
        facts={[
          { icon: 'check', ...t('actions', { returnObjects: true }) },
          { icon: 'alarm-clock', ...t('followUp', { returnObjects: true }) },
          { icon: 'lock', ...t('privacy', { returnObjects: true }) },
        ]}
      />
    </OnboardingStep>
  );
};
