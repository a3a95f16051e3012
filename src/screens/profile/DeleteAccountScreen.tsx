import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteAccount } from '../../features/auth/accountChanges';
import { useDatabase } from '../../shared/database/databaseHooks';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { useServices } from '../../shared/services/servicesContext';
import { Button } from '../../shared/ui/Button';
import { useConfirm } from '../../shared/ui/ConfirmProvider';
import { Screen } from '../../shared/ui/Screen';
import { FactList } from '../../widgets/auth/FactList';
import { Introduction } from '../../widgets/auth/Introduction';
import { RequestError } from '../../widgets/auth/RequestError';

export const DeleteAccountScreen = ({ navigation, route }: AppScreenProps<'DeleteAccount'>) => {
  const { t } = useTranslation('profile', { keyPrefix: 'deletion' });
  const services = useServices();
  const { userId } = useDatabase();
  const confirm = useConfirm();
  const deletion = useMutation({ mutationFn: () => deleteAccount(services, userId) });

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('confirmTitle'),
      message: t('confirmMessage', { email: route.params.email }),
      confirmLabel: t('confirm'),
      cancelLabel: t('cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  };

  return (
    <Screen
      title={t('title')}
      surface="card"
      footer={
        <>
          <RequestError error={deletion.error} />
          <Button
            variant="danger"
            label={t('action')}
            isBusy={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Introduction icon="trash" tone="error" title={t('heading')} message={t('message')} />
      <FactList
        tone="neutral"
        facts={[
          { icon: 'notebook-pen', ...t('diary', { returnObjects: true }) },
          { icon: 'bell-off', ...t('reminders', { returnObjects: true }) },
          { icon: 'users', ...t('devices', { returnObjects: true }) },
        ]}
      />
      <Button
        variant="tint"
        icon="download"
        label={t('exportFirst')}
        onPress={() => navigation.navigate('Export')}
      />
    </Screen>
  );
};
