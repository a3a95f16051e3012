import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCodeRequest } from '../../features/auth/authHooks';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';
import { RequestError } from './RequestError';

/** An address gets few codes an hour, and each one cancels the one before. */
const RESEND_COOLDOWN_MS = 30_000;

type ResendCodeButtonProps = { email: string; onSent: () => void };

export const ResendCodeButton = ({ email, onSent }: ResendCodeButtonProps) => {
  const { t } = useTranslation('auth');
  const { mutate, reset, isPending, isSuccess, error } = useCodeRequest();

  useEffect(() => {
    if (isSuccess) {
      const timer = setTimeout(reset, RESEND_COOLDOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [isSuccess, reset]);

  if (isSuccess) {
    return <Notice isAlert tone="success" icon="circle-check" message={t('code.resent')} />;
  }
  return (
    <>
      <Button
        variant="plain"
        label={t('code.resend')}
        isBusy={isPending}
        onPress={() => mutate(email, { onSuccess: onSent })}
      />
      <RequestError error={error} />
    </>
  );
};
