import { sortBy } from '../../domain/collections';
import { addDays, toInstant } from '../../domain/dates';
import {
  DEVICE_FORMAT_VERSION,
  type DeviceSnapshot,
  type SnapshotDose,
  type SnapshotReminder,
  type SnapshotSeizure,
} from '../../domain/deviceFormats';
import { type Dose, listDoses } from '../../domain/doses';
import type { DiaryEvent } from '../../domain/records';
import { getEventDate, resolveWallClock } from '../../domain/timezones';
import type { AccountDatabase } from '../../shared/database/accountDatabase';
import {
  readDoseLogs,
  readEvents,
  readPlan,
  readProfile,
} from '../../shared/database/diaryQueries';
import { readSetting } from '../../shared/database/settings';
import { IS_RESTORING, REMINDER_SETTINGS } from '../../shared/database/sharedSettings';
import { formatAmount } from '../../shared/localization/formatValues';
import type { Notifier } from '../../shared/services/Notifier';
import type { Services } from '../../shared/services/Services';
import { readClock } from '../../shared/services/useNow';

const FUTURE_DAY_COUNT = 7;

const hasSlot = (dose: Dose): dose is Dose & { slotId: string } => dose.slotId !== null;

const toSnapshotDose = (dose: Dose & { slotId: string }): SnapshotDose => ({
  key: dose.key,
  medicationId: dose.medication.id,
  slotId: dose.slotId,
  seriesId: dose.seriesId,
  localDate: dose.localDate,
  scheduledAt: toInstant(dose.scheduledTime),
  missedAt: toInstant(dose.missedTime),
  loggedAt: dose.decidingLog?.actedAt ?? null,
  amount: dose.amount,
  medicationName: dose.medication.name,
  amountLabel: formatAmount(dose.amount, dose.medication),
});

const toSnapshotSeizure = (event: DiaryEvent): SnapshotSeizure => ({
  id: event.id,
  startedAt: event.startedAt,
  localDate: getEventDate(event),
  seizureCount: event.seizureCount,
});

/** Sorted by id, so that a notification's delivery does not change the snapshot. */
const readReminders = async (notifier: Notifier): Promise<SnapshotReminder[]> => {
  const notifications = [
    ...(await notifier.getScheduledNotifications()),
    ...(await notifier.getDisplayedNotifications()),
  ];
  return sortBy(notifications, ({ id }) => id).flatMap(({ id, content: { data } }) =>
    data.doseKeys ? { id, doseKeys: data.doseKeys.split(',') } : [],
  );
};

export const readSnapshot = async (
  { clock, notifier }: Pick<Services, 'clock' | 'notifier'>,
  database: AccountDatabase,
): Promise<DeviceSnapshot> => {
  const reminders = await readReminders(notifier);
  const { now, timezone, today } = readClock(clock);
  const yesterday = addDays(today, -1);
  const expiryDate = addDays(today, FUTURE_DAY_COUNT + 1);
  // The margin covers doses that are scheduled in another time zone.
  const doseRange = { from: addDays(yesterday, -1), to: addDays(expiryDate, 1) };

  const diary = await database.read(async reader => ({
    profile: await readProfile(reader),
    plan: await readPlan(reader),
    logs: await readDoseLogs(reader, doseRange),
    events: await readEvents(reader, { from: yesterday, to: expiryDate }),
    reminderSettings: await readSetting(reader, REMINDER_SETTINGS),
    isRestoring: await readSetting(reader, IS_RESTORING),
  }));

  // During a restore, a past dose may have a log that has not arrived yet.
  const startTime = diary.isRestoring ? now : resolveWallClock(yesterday, '00:00', timezone);
  const expiryTime = resolveWallClock(expiryDate, '00:00', timezone);
  return {
    version: DEVICE_FORMAT_VERSION,
    accountId: database.userId,
    expiresAt: toInstant(expiryTime),
    showsMedicationNames: diary.reminderSettings.showsNames,
    seizureAlertThresholdSec: diary.profile.seizureAlertThresholdSec,
    doses: listDoses(diary.plan, diary.logs, doseRange, now)
      .filter(hasSlot)
      .filter(dose => startTime <= dose.scheduledTime && dose.scheduledTime < expiryTime)
      .map(toSnapshotDose),
    seizures: diary.events.filter(event => event.kind === 'seizure').map(toSnapshotSeizure),
    reminders,
  };
};
