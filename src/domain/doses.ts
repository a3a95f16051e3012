import { groupBy, indexById, sortBy } from './collections';
import { HOUR_MS, isInRange, MINUTE_MS, toTime } from './dates';
import type { DateRange, DoseLog, DoseLogStatus, Plan } from './records';
import { getDoseKey, listScheduledDoses, type ScheduledDose, sortDoses } from './schedule';

export const SNOOZE_MS = 15 * MINUTE_MS;
export const MISSED_AFTER_MS = 3 * HOUR_MS;

/** `due` covers every open dose that is not snoozed, including one whose time is still ahead. */
export type DoseStatus = DoseLogStatus | 'due';

/** A scheduled dose with the state derived from its logs and the clock. */
export type Dose = ScheduledDose & {
  status: DoseStatus;
  /** Every log of the dose, in order of `actedAt`. */
  logs: DoseLog[];
  /** The log that makes the dose taken, skipped or missed. Null when the clock decides. */
  decidingLog: DoseLog | null;
  /** The end of the last snooze, which may be past. */
  snoozeEndTime: number | null;
  /** The time from which the dose is missed unless the user answers. */
  missedTime: number;
};

type ScheduledDoseLog = DoseLog & { seriesId: string };

const isScheduledLog = (log: DoseLog): log is ScheduledDoseLog => log.seriesId !== null;

export const isDoseOpen = (dose: Pick<Dose, 'status'>): boolean =>
  dose.status === 'due' || dose.status === 'snoozed';

/** Taken outranks every other log, so that no phone's stale action can overwrite it. */
const findDecidingLog = (logs: DoseLog[]): DoseLog | null =>
  logs.find(log => log.status === 'taken') ??
  logs.find(log => log.status === 'skipped') ??
  logs.find(log => log.status === 'missed') ??
  null;

const getSnoozeEndTime = (logs: DoseLog[], scheduledTime: number): number | null => {
  const lastSnooze = logs.findLast(log => log.status === 'snoozed');
  return lastSnooze ? Math.max(toTime(lastSnooze.actedAt), scheduledTime) + SNOOZE_MS : null;
};

/** The fields of a dose as its log recorded them. A later edit of the plan changes none. */
const getLoggedFields = (
  log: DoseLog,
): Pick<ScheduledDose, 'slotId' | 'localDate' | 'timezone' | 'scheduledTime' | 'amount'> => ({
  slotId: log.slotId,
  localDate: log.localDate,
  timezone: log.timezone,
  scheduledTime: toTime(log.scheduledAt ?? log.actedAt),
  amount: log.amount,
});

const deriveDose = (dose: ScheduledDose, logs: DoseLog[], now: number): Dose => {
  const decidingLog = findDecidingLog(logs);
  const snoozeEndTime = getSnoozeEndTime(logs, dose.scheduledTime);
  const missedTime = Math.max(dose.scheduledTime + MISSED_AFTER_MS, snoozeEndTime ?? -Infinity);
  const state = { logs, decidingLog, snoozeEndTime, missedTime };

  if (decidingLog) {
    return { ...dose, ...getLoggedFields(decidingLog), ...state, status: decidingLog.status };
  }
  if (now >= missedTime) {
    return { ...dose, ...state, status: 'missed' };
  }
  const isSnoozed = snoozeEndTime !== null && now < snoozeEndTime;
  return { ...dose, ...state, status: isSnoozed ? 'snoozed' : 'due' };
};

/**
 * Lists the scheduled doses of `range` with their state at `now`, soonest first. A dose that the
 * user answered is listed even when the plan no longer holds it.
 */
export const listDoses = (plan: Plan, logs: DoseLog[], range: DateRange, now: number): Dose[] => {
  const logsByKey = groupBy(
    sortBy(logs, log => log.actedAt)
      .filter(isScheduledLog)
      .filter(log => isInRange(log.localDate, range)),
    log => getDoseKey(log.seriesId, log.localDate),
  );
  const dosesByKey = new Map(listScheduledDoses(plan, range).map(dose => [dose.key, dose]));
  const medicationsById = indexById(plan.medications);

  for (const [key, doseLogs] of logsByKey) {
    const [{ seriesId, medicationId }] = doseLogs;
    const medication = medicationsById.get(medicationId);
    const decidingLog = dosesByKey.has(key) ? null : findDecidingLog(doseLogs);
    if (medication && decidingLog) {
      dosesByKey.set(key, { key, medication, seriesId, ...getLoggedFields(decidingLog) });
    }
  }

  return sortDoses(
    [...dosesByKey.values()].map(dose => deriveDose(dose, logsByKey.get(dose.key) ?? [], now)),
  );
};
