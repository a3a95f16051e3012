import { useTranslation } from 'react-i18next';

import { signOut } from '../../features/auth/signOut';
import { useSync } from '../../features/sync/useSync';
import { logError } from '../../shared/lib/logError';
import { useServices } from '../../shared/services/servicesContext';
import { useConfirm } from '../../shared/ui/ConfirmProvider';
import { useToast } from '../../shared/ui/ToastProvider';

/** Returns the function that warns about reminders and unsynced changes, then signs out. */
export const useSignOut = (): (() => Promise<void>) => {
  const { t } = useTranslation(['auth', 'common']);
  const services = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const { pendingCount, failedCount } = useSync();
  const unsyncedCount = pendingCount + failedCount;

  return async () => {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message:
        unsyncedCount > 0
          ? t('signOut.unsyncedMessage', { count: unsyncedCount })
          : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut(services).catch(error => {
        logError('signing out', error);
        showToast({ message: t('common:errors.unexpected'), isError: true });
      });
    }
  };
};
