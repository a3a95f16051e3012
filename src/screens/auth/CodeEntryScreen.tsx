import { useTranslation } from 'react-i18next';

import { signInWithCode } from '../../features/auth/signIn';
import type { AuthScreenProps } from '../../shared/navigation/authRoutes';
import { useServices } from '../../shared/services/servicesContext';
import { CodeForm } from '../../widgets/auth/CodeForm';

export const CodeEntryScreen = ({ route }: AuthScreenProps<'CodeEntry'>) => {
  const { purpose, email, password } = route.params;
  const { t } = useTranslation('auth');
  const services = useServices();

  return (
    <CodeForm
      title={t(`purposes.${purpose}.screenTitle`)}
      email={email}
      submitLabel={t(`purposes.${purpose}.action`)}
      note={t(`purposes.${purpose}.note`)}
      verifyCode={code =>
        signInWithCode(services, {
          email,
          code,
          password,
          requiresAccount: purpose === 'resetPassword',
        })
      }
    />
  );
};
