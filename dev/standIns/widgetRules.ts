import { indexById, sortBy, sumBy } from '../../src/domain/collections';
import { HOUR_MS, SECOND_MS, toTime } from '../../src/domain/dates';
import type { DeviceSnapshot, QueueEntry, SnapshotDose } from '../../src/domain/deviceFormats';
import type { Instant } from '../../src/domain/records';
import { getDoseKey } from '../../src/domain/schedule';
import { getEventDate } from '../../src/domain/timezones';
import { parseQueueFile } from '../../src/features/deviceBridge/queueFiles';
import type { QueueFile } from '../../src/shared/services/DeviceBridge';
import type { ClockReading } from '../../src/shared/services/useNow';

// The rules of the Swift and Kotlin `DiaryCore` modules, tested on the same fixtures.

const EARLY_MARKING_MS = 2 * HOUR_MS;
const DOUBLE_TAP_INTERVAL_MS = 3 * SECOND_MS;

export type MergedSnapshot = DeviceSnapshot & { obsoleteReminderIds: string[] };

export type Overview = {
  nextDose: SnapshotDose | null;
  canMarkDose: boolean;
  simultaneousDoseCount: number;
  seizureCount: number;
  isExpired: boolean;
};

const listPendingEntries = (files: QueueFile[], accountId: string): QueueEntry[] =>
  files
    .map(file => parseQueueFile(file.contents, accountId))
    .flatMap(parsedFile => (parsedFile.status === 'valid' ? parsedFile.entry : []));

export const mergeQueue = (snapshot: DeviceSnapshot, files: QueueFile[]): MergedSnapshot => {
  const seizuresById = indexById(snapshot.seizures);
  const pendingLogTimes = new Map<string, Instant>();
  for (const { table, record } of listPendingEntries(files, snapshot.accountId)) {
    if (table === 'dose_logs') {
      pendingLogTimes.set(getDoseKey(record.seriesId ?? '', record.localDate), record.actedAt);
    } else if (!seizuresById.has(record.id)) {
      seizuresById.set(record.id, { ...record, localDate: getEventDate(record) });
    }
  }
  const doses = snapshot.doses.map(dose => ({
    ...dose,
    loggedAt: dose.loggedAt ?? pendingLogTimes.get(dose.key) ?? null,
  }));
  const loggedKeys = new Set(doses.filter(dose => dose.loggedAt !== null).map(dose => dose.key));
  const obsoleteReminderIds = snapshot.reminders
    .filter(({ doseKeys }) => doseKeys.every(key => loggedKeys.has(key)))
    .filter(({ doseKeys }) => doseKeys.some(key => pendingLogTimes.has(key)))
    .map(reminder => reminder.id);
  return { ...snapshot, doses, seizures: [...seizuresById.values()], obsoleteReminderIds };
};

const isOpen = (dose: SnapshotDose, now: number): boolean =>
  dose.loggedAt === null && now < toTime(dose.missedAt);

export const isMarkable = (dose: SnapshotDose, now: number): boolean =>
  isOpen(dose, now) && now >= toTime(dose.scheduledAt) - EARLY_MARKING_MS;

export const isDoubleTap = (earlierInstants: Instant[], now: number): boolean =>
  earlierInstants.map(toTime).some(time => time <= now && now < time + DOUBLE_TAP_INTERVAL_MS);

export const getOverview = (snapshot: DeviceSnapshot, { now, today }: ClockReading): Overview => {
  const openDoses = snapshot.doses.filter(dose => isOpen(dose, now));
  const [nextDose = null, ...laterDoses] = sortBy(openDoses, dose => dose.scheduledAt);
  const todaysSeizures = snapshot.seizures.filter(seizure => seizure.localDate === today);
  return {
    nextDose,
    canMarkDose: nextDose !== null && isMarkable(nextDose, now),
    simultaneousDoseCount: laterDoses.filter(dose => dose.scheduledAt === nextDose?.scheduledAt)
      .length,
    seizureCount: sumBy(todaysSeizures, seizure => seizure.seizureCount),
    isExpired: now >= toTime(snapshot.expiresAt),
  };
};
