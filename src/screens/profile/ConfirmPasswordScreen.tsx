import { useTranslation } from 'react-i18next';

import { signInWithCode } from '../../features/auth/signIn';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { useServices } from '../../shared/services/servicesContext';
import { useToast } from '../../shared/ui/ToastProvider';
import { CodeForm } from '../../widgets/auth/CodeForm';

/** A new password revokes every session, so this phone signs in again with the same request. */
export const ConfirmPasswordScreen = ({ navigation, route }: AppScreenProps<'ConfirmPassword'>) => {
  const { email, password } = route.params;
  const { t } = useTranslation(['profile', 'auth']);
  const services = useServices();
  const showToast = useToast();

  return (
    <CodeForm
      title={t('password.title')}
      email={email}
      submitLabel={t('password.title')}
      note={t('auth:purposes.resetPassword.note')}
      verifyCode={code =>
        signInWithCode(services, { email, code, password, requiresAccount: true })
      }
      onVerified={() => {
        showToast({ message: t('password.changed') });
        navigation.popToTop();
      }}
    />
  );
};
