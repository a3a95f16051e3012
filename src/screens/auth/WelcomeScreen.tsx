import { useTranslation } from 'react-i18next';

import { useSignInLink } from '../../features/auth/signInLinks';
import type { AuthScreenProps } from '../../shared/navigation/authRoutes';
import { useSession } from '../../shared/session/sessionContext';
import { Button } from '../../shared/ui/Button';
import { ExpiredWelcome } from '../../widgets/auth/ExpiredWelcome';
import { WelcomeLayout } from '../../widgets/auth/WelcomeLayout';

export const WelcomeScreen = ({ navigation, route }: AuthScreenProps<'Welcome'>) => {
  const { t } = useTranslation('auth');
  const expiredSession = useSession();
  // This screen stays mounted below the others, so it receives the links for the whole stack.
  useSignInLink(link => navigation.navigate('SignInLink', link));

  if (expiredSession) {
    const { email } = expiredSession;
    return (
      <ExpiredWelcome email={email} onSignIn={() => navigation.navigate('SignIn', { email })} />
    );
  }

  const variant = route.params.isAccountDeleted ? 'deleted' : 'default';
  return (
    <WelcomeLayout title={t(`welcome.${variant}.title`)} message={t(`welcome.${variant}.message`)}>
      <Button
        label={t('welcome.createAccount')}
        onPress={() =>
          navigation.navigate('NewCredentials', { purpose: 'createAccount', email: '' })
        }
      />
      <Button
        variant="secondary"
        label={t('signIn.action')}
        onPress={() => navigation.navigate('SignIn', { email: '' })}
      />
    </WelcomeLayout>
  );
};
