import { importQueue } from '../features/deviceBridge/importQueue';
import { handleNotificationAction } from '../features/reminders/handleNotificationAction';
import { syncInBackground } from '../features/sync/syncInBackground';
import type { AccountDatabase } from '../shared/database/accountDatabase';
import { openAccountDatabase } from '../shared/database/openAccountDatabase';
import { logError } from '../shared/lib/logError';
import type { Services } from '../shared/services/Services';
import { openSessionStore } from '../shared/session/sessionStore';
import { syncDevices } from './deviceSync';

type AccountTask = (services: Services, database: AccountDatabase) => Promise<unknown>;

/** Does nothing while no account is signed in, and never rejects. */
const runForActiveAccount = async (services: Services, task: AccountTask): Promise<void> => {
  try {
    const session = (await openSessionStore(services.secretStore)).getValue();
    if (session && !session.isAccountDeleted) {
      await task(services, await openAccountDatabase(services, session.userId));
    }
  } catch (error) {
    logError('a background task', error);
  }
};

/** Tells the widgets, the watch and the other caregiver's phone about a change, and learns of theirs. */
const propagateChanges = async (services: Services): Promise<void> => {
  for (const task of [syncDevices, syncInBackground, syncDevices]) {
    await runForActiveAccount(services, task);
  }
};

/** The entry point calls this once. The handlers also run while the app has no React tree. */
export const registerBackgroundHandlers = (services: Services): void => {
  services.notifier.onAction(async action => {
    // A dose that a widget or watch has marked must not be answered or reminded of again.
    await runForActiveAccount(services, importQueue);
    await handleNotificationAction(services, action);
    await propagateChanges(services);
  });
  services.deviceBridge.onQueueChange(() => propagateChanges(services));
};
