import type { Dose } from '../../domain/doses';
import { type MedicationNotice, planMedicationNotices } from '../../domain/reminderNotices';
import { getReminderRange, planReminders } from '../../domain/reminderPlan';
import { listSupplies } from '../../domain/supply';
import type { AccountDatabase, Reader } from '../../shared/database/accountDatabase';
import { readDoseLogs, readPlan } from '../../shared/database/diaryQueries';
import { readSetting, type Setting, writeSetting } from '../../shared/database/settings';
import { IS_RESTORING, REMINDER_SETTINGS } from '../../shared/database/sharedSettings';
import { readSupplyRecords } from '../../shared/database/supplyQueries';
import {
  NOTIFICATION_ACTION_IDS,
  type ScheduledNotification,
} from '../../shared/services/Notifier';
import type { ClockReading } from '../../shared/services/useNow';
import { getMedicationNoticeText, getReminderText, type NotificationText } from './reminderText';

/** The time of each planned refill and expiry notice, which keeps a notice from repeating. */
const NOTICE_TIMES: Setting<Record<string, number>> = { key: 'noticeTimes', defaultValue: {} };

type PhoneState = ClockReading & { accountId: string; hasExactAlarms: boolean };

type ExpectedNotifications = {
  notifications: ScheduledNotification[];
  notices: MedicationNotice[];
};

const readMedicationNotices = async (
  reader: Reader,
  { now, timezone, today }: ClockReading,
): Promise<MedicationNotice[]> => {
  const records = await readSupplyRecords(reader, today);
  return planMedicationNotices({
    medications: records.plan.medications,
    supplies: listSupplies(records, now, today),
    previousTimes: await readSetting(reader, NOTICE_TIMES),
    now,
    timezone,
  });
};

export const saveNoticeTimes = async (
  database: AccountDatabase,
  notices: MedicationNotice[],
): Promise<void> => {
  const times = Object.fromEntries(notices.map(({ id, at }) => [id, at]));
  const storedTimes = await database.read(reader => readSetting(reader, NOTICE_TIMES));
  // Each write to the settings requests another reconciliation.
  if (JSON.stringify(times) !== JSON.stringify(storedTimes)) {
    await database.write(transaction => writeSetting(transaction, NOTICE_TIMES, times));
  }
};

export const readExpectedNotifications = async (
  reader: Reader,
  phone: PhoneState,
): Promise<ExpectedNotifications> => {
  const { now, timezone, accountId } = phone;
  const { hasFollowUp, hasSound, showsNames } = await readSetting(reader, REMINDER_SETTINGS);
  const isRestoring = await readSetting(reader, IS_RESTORING);
  const plan = await readPlan(reader);
  const logs = await readDoseLogs(reader, getReminderRange(now));
  const reminders = planReminders({ plan, logs, now, hasFollowUp, isRestoring });
  const notices = await readMedicationNotices(reader, phone);

  // A change to either value must replace every trigger: iOS stores a trigger as a wall-clock
  // time, and Android fixes an alarm's precision when it is set.
  const triggerData = { timezone, hasExactAlarms: String(phone.hasExactAlarms) };

  const createNotification = (
    { id, at, doses = [] }: { id: string; at: number; doses?: Dose[] },
    text: NotificationText,
  ): ScheduledNotification => ({
    id,
    at,
    actions: doses.length > 0 ? [...NOTIFICATION_ACTION_IDS] : [],
    content: {
      ...text,
      hasSound,
      data: { ...triggerData, accountId, doseKeys: doses.map(dose => dose.key).join(',') },
    },
  });

  const textOptions = { plan, timezone, showsNames };
  const notifications = [
    ...reminders.map(item => createNotification(item, getReminderText(item, textOptions))),
    ...notices.map(item => createNotification(item, getMedicationNoticeText(item, showsNames))),
  ];
  return { notifications, notices };
};
