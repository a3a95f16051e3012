import { useTranslation } from 'react-i18next';

import { changeEmail } from '../../features/auth/accountChanges';
import { useDatabase } from '../../shared/database/databaseHooks';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { useServices } from '../../shared/services/servicesContext';
import { useToast } from '../../shared/ui/ToastProvider';
import { CodeForm } from '../../widgets/auth/CodeForm';

export const ConfirmEmailScreen = ({ navigation, route }: AppScreenProps<'ConfirmEmail'>) => {
  const { email } = route.params;
  const { t } = useTranslation('profile', { keyPrefix: 'email' });
  const services = useServices();
  const database = useDatabase();
  const showToast = useToast();

  return (
    <CodeForm
      title={t('title')}
      email={email}
      submitLabel={t('title')}
      note={t('note')}
      verifyCode={code => changeEmail(services, database, { email, code })}
      onVerified={() => {
        showToast({ message: t('changed', { email }) });
        navigation.popToTop();
      }}
    />
  );
};
