import { eraseAccountFiles, importQueue } from '../features/deviceBridge/importQueue';
import { clearSnapshot } from '../features/deviceBridge/snapshotWrites';
import type { AccountDatabase } from '../shared/database/accountDatabase';
import { eraseAccountDatabase, openAccountDatabase } from '../shared/database/openAccountDatabase';
import { readRecord } from '../shared/database/recordRows';
import type { Services } from '../shared/services/Services';
import { openSessionStore, type Session } from '../shared/session/sessionStore';

/** Opens the diary. When its encryption key was lost the diary is empty, so sign-in is required. */
export const openLocalAccount = async (
  services: Services,
  userId: string,
): Promise<AccountDatabase> => {
  const database = await openAccountDatabase(services, userId);
  const profile = await database.read(reader => readRecord(reader, 'profiles', userId));
  if (profile) {
    // Before the first screen, which would otherwise show a dose marked on a widget as missed.
    await importQueue(services, database);
  } else {
    await (await openSessionStore(services.secretStore)).saveSession(null);
  }
  return database;
};

/** Removes what the phone shows of an account outside the app. */
export const clearAccountTraces = async (services: Services): Promise<void> => {
  await Promise.all([
    services.notifier.cancelAll(),
    clearSnapshot(services.deviceBridge),
    services.fileStore.clearCache(),
  ]);
};

/** The session is dropped last, so an interrupted erase runs again at the next launch. */
export const eraseLocalAccount = async (services: Services, session: Session): Promise<void> => {
  // Without a snapshot, the widgets add no further file.
  await clearSnapshot(services.deviceBridge);
  await eraseAccountFiles(services.deviceBridge, session.userId);
  await eraseAccountDatabase(services, session.userId);
  await (await openSessionStore(services.secretStore)).saveSession(null);
};
