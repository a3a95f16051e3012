import { useTranslation } from 'react-i18next';

import { Button } from '../../shared/ui/Button';
import { useSignOut } from './useSignOut';
import { WelcomeLayout } from './WelcomeLayout';

type ExpiredWelcomeProps = { email: string; onSignIn: () => void };

/** Welcome after a 401, while the account's diary and reminders are still on the phone. */
export const ExpiredWelcome = ({ email, onSignIn }: ExpiredWelcomeProps) => {
  const { t } = useTranslation('auth');
  const confirmSignOut = useSignOut();
  return (
    <WelcomeLayout
      title={t('welcome.expired.title')}
      message={t('welcome.expired.message', { email })}
    >
      <Button label={t('signIn.action')} onPress={onSignIn} />
      <Button variant="secondary" label={t('welcome.expired.signOut')} onPress={confirmSignOut} />
    </WelcomeLayout>
  );
};
