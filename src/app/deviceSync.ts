import { deleteCommittedFiles, importQueue } from '../features/deviceBridge/importQueue';
import { readSnapshot } from '../features/deviceBridge/readSnapshot';
import { writeSnapshotIfChanged } from '../features/deviceBridge/snapshotWrites';
import { isActiveAccount, reconcileReminders } from '../features/reminders/reconcileReminders';
import { startReminders } from '../features/reminders/startReminders';
import { type AccountDatabase, watchTables } from '../shared/database/accountDatabase';
import { createSerialTask } from '../shared/lib/createSerialTask';
import { getOrCreate } from '../shared/lib/getOrCreate';
import { logError } from '../shared/lib/logError';
import type { Services } from '../shared/services/Services';
import type { Unsubscribe } from '../shared/services/Unsubscribe';

type DeviceTasks = Record<'publishSnapshot' | 'syncDevices', () => Promise<void>>;

const createDeviceTasks = (services: Services, database: AccountDatabase): DeviceTasks => {
  const publishSnapshot = createSerialTask(async () => {
    const snapshot = await readSnapshot(services, database);
    // A sign-out during this run has cleared the snapshot, and nothing may be written after it.
    if (await isActiveAccount(services, database.userId)) {
      await writeSnapshotIfChanged(services.deviceBridge, snapshot);
    }
  });

  // The files go last, so that a record is always in the snapshot or in the queue.
  const syncDevices = createSerialTask(async () => {
    const results = await importQueue(services, database);
    await reconcileReminders(services, database).finally(publishSnapshot);
    await deleteCommittedFiles(services.deviceBridge, results);
  });

  return { publishSnapshot, syncDevices };
};

const tasksByDatabase = new WeakMap<AccountDatabase, DeviceTasks>();

const getDeviceTasks = (services: Services, database: AccountDatabase): DeviceTasks =>
  getOrCreate(tasksByDatabase, database, () => createDeviceTasks(services, database));

/** Imports the widgets' and the watch's records, then updates the reminders and the snapshot. */
export const syncDevices = (services: Services, database: AccountDatabase): Promise<void> =>
  getDeviceTasks(services, database).syncDevices();

/** Runs `syncDevices` whenever the reminders need reconciling, and keeps the snapshot current. */
export const startDeviceSync = (services: Services, database: AccountDatabase): Unsubscribe => {
  const tasks = getDeviceTasks(services, database);
  const subscriptions = [
    startReminders(services, database, tasks.syncDevices),
    watchTables(database, ['events', 'profiles'], () => {
      tasks.publishSnapshot().catch(error => logError('publishing the snapshot', error));
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};
