import type { AccountDatabase } from '../../shared/database/accountDatabase';
import { createSerialTask } from '../../shared/lib/createSerialTask';
import { getOrCreate } from '../../shared/lib/getOrCreate';
import type { Services } from '../../shared/services/Services';
import { readClock } from '../../shared/services/useNow';
import { openSessionStore } from '../../shared/session/sessionStore';
import { readExpectedNotifications, saveNoticeTimes } from './expectedNotifications';
import { listNotificationChanges } from './notificationChanges';

export type ReminderServices = Pick<Services, 'clock' | 'notifier' | 'secretStore'>;

/** A session whose token has expired still counts, so reminders keep firing after a 401. */
export const isActiveAccount = async (
  { secretStore }: ReminderServices,
  accountId: string,
): Promise<boolean> => {
  const session = (await openSessionStore(secretStore)).getValue();
  return session !== null && session.userId === accountId && !session.isAccountDeleted;
};

const applyExpectedNotifications = async (
  services: ReminderServices,
  database: AccountDatabase,
): Promise<void> => {
  const { clock, notifier } = services;
  const scheduled = await notifier.getScheduledNotifications();
  const displayed = await notifier.getDisplayedNotifications();
  const hasExactAlarms = await notifier.canScheduleExactAlarms();
  // The clock is read last, so that a notification delivered meanwhile is not scheduled again.
  const phone = { ...readClock(clock), hasExactAlarms, accountId: database.userId };
  const { notifications: expected, notices } = await database.read(reader =>
    readExpectedNotifications(reader, phone),
  );
  const changes = listNotificationChanges({ expected, scheduled, displayed }, phone.now);

  // Cancelling first keeps the pending count under the platform's limit.
  for (const id of changes.idsToCancel) {
    await notifier.cancel(id);
  }
  for (const { id, at, actions, content } of changes.toSchedule) {
    // A sign-out during this run has cancelled everything, and nothing may be added after it.
    if (await isActiveAccount(services, database.userId)) {
      await notifier.schedule(id, at, actions, content);
    }
  }
  await saveNoticeTimes(database, notices);
};

const tasksByDatabase = new WeakMap<AccountDatabase, () => Promise<void>>();

/** Makes the phone's reminders match the diary. Runs for one database never overlap. */
export const reconcileReminders = (
  services: ReminderServices,
  database: AccountDatabase,
): Promise<void> => {
  const task = getOrCreate(tasksByDatabase, database, () =>
    createSerialTask(() => applyExpectedNotifications(services, database)),
  );
  return task();
};
