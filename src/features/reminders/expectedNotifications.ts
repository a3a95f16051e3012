import { getReminderText } from './reminderText';
import { getReminderRange, planReminders } from '../../domain/reminderPlan';
import type { AccountDatabase } from '../../shared/database/accountDatabase';
import { readDoseLogs, readPlan } from '../../shared/database/diaryQueries';
import { readSetting } from '../../shared/database/settings';
import { IS_RESTORING, REMINDER_SETTINGS } from '../../shared/database/sharedSettings';
import {
  NOTIFICATION_ACTION_IDS,
  type ScheduledNotification,
} from '../../shared/services/Notifier';

export type PhoneState = { now: number; timezone: string; hasExactAlarms: boolean };

export const readExpectedNotifications = (
  database: AccountDatabase,
  { now, timezone, hasExactAlarms }: PhoneState,
): Promise<ScheduledNotification[]> =>
  database.read(async reader => {
    const { hasFollowUp, hasSound, showsNames } = await readSetting(reader, REMINDER_SETTINGS);
    const reminders = planReminders({
      plan: await readPlan(reader),
      logs: await readDoseLogs(reader, getReminderRange(now)),
      isRestoring: await readSetting(reader, IS_RESTORING),
      now,
      hasFollowUp,
    });
    // A change to either value must replace every trigger: iOS stores a trigger as a wall-clock
    // time, and Android fixes an alarm's precision when it is set.
    const triggerData = { timezone, hasExactAlarms: String(hasExactAlarms) };

    return reminders.map(reminder => ({
      id: reminder.id,
      at: reminder.at,
      actions: reminder.doses.length > 0 ? [...NOTIFICATION_ACTION_IDS] : [],
      content: {
        ...getReminderText(reminder, { timezone, showsNames }),
        hasSound,
        data: {
          ...triggerData,
          accountId: database.userId,
          doseKeys: reminder.doses.map(dose => dose.key).join(','),
        },
      },
    }));
  });
