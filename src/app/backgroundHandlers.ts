import { handleNotificationAction } from '../features/reminders/handleNotificationAction';
import { isActiveAccount, reconcileReminders } from '../features/reminders/reconcileReminders';
import { syncInBackground } from '../features/sync/syncInBackground';
import { openAccountDatabase } from '../shared/database/openAccountDatabase';
import { logError } from '../shared/lib/logError';
import type { Services } from '../shared/services/Services';

/** Tells the other caregiver's phone about an answer, and learns of theirs. */
const syncAfterAction = async (services: Services, accountId: string): Promise<void> => {
  if (await isActiveAccount(services, accountId)) {
    const database = await openAccountDatabase(services, accountId);
    await syncInBackground(services, database);
    await reconcileReminders(services, database);
  }
};

/** The entry point calls this once. The handlers also run while the app has no React tree. */
export const registerBackgroundHandlers = (services: Services): void => {
  services.notifier.onAction(async action => {
    await handleNotificationAction(services, action);
    await syncAfterAction(services, action.data.accountId).catch(error =>
      logError('syncing after a notification action', error),
    );
  });
};
