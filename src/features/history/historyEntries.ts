import { indexById, sortBy } from '../../domain/collections';
import { isInRange, toTime } from '../../domain/dates';
import { listTakenLogs } from '../../domain/doseAnswers';
import { type DoseChange, listDoseChanges } from '../../domain/doseChanges';
import { type Dose, type DoseStatus, listDoses } from '../../domain/doses';
import {
  type CheckIn,
  type DateRange,
  type DiaryEvent,
  type DoseLog,
  type LocalDate,
  type Medication,
  type Plan,
} from '../../domain/records';
import { findClusteredEventIds } from '../../domain/statistics/clusters';
import { getEventDate } from '../../domain/timezones';

type BaseEntry = {
  key: string;
  date: LocalDate;
  /** Orders the entries of one date. */
  time: number;
};

export type EventEntry = BaseEntry & { type: 'event'; event: DiaryEvent; isClustered: boolean };
export type CheckInEntry = BaseEntry & { type: 'checkIn'; checkIn: CheckIn };
export type PlanChangeEntry = BaseEntry & { type: 'planChange'; change: DoseChange };
export type DoseEntry = BaseEntry & {
  type: 'dose';
  medication: Medication;
  status: DoseStatus;
  amount: number;
  timezone: string;
  /** Null for an as-needed or emergency dose. */
  scheduledDose: Dose | null;
  /** Null unless `status` is `taken`. */
  takenLog: DoseLog | null;
};

export type HistoryEntry = EventEntry | CheckInEntry | PlanChangeEntry | DoseEntry;

export type HistoryRecords = {
  range: DateRange;
  plan: Plan;
  doseLogs: DoseLog[];
  /** Includes the events around `range`, which can complete a cluster. */
  events: DiaryEvent[];
  checkIns: CheckIn[];
  isRestoring: boolean;
};

export const createEventEntry = (event: DiaryEvent, isClustered = false): EventEntry => ({
  type: 'event',
  key: event.id,
  date: getEventDate(event),
  time: toTime(event.startedAt),
  event,
  isClustered,
});

/** A check-in has no time of day, so it follows the other entries of its date. */
export const createCheckInEntry = (checkIn: CheckIn): CheckInEntry => ({
  type: 'checkIn',
  key: checkIn.id,
  date: checkIn.date,
  time: -Infinity,
  checkIn,
});

const createTakenEntry = (
  log: DoseLog,
  medication: Medication,
  scheduledDose: Dose | null,
): DoseEntry => ({
  type: 'dose',
  key: log.id,
  date: log.localDate,
  time: toTime(log.actedAt),
  medication,
  status: 'taken',
  amount: log.amount,
  timezone: log.timezone,
  scheduledDose,
  takenLog: log,
});

/** Each taken log gets its own entry, because a second one may record a real double dose. */
const createScheduledEntries = (dose: Dose): DoseEntry[] => {
  const { key, localDate: date, scheduledTime: time, medication, status, amount, timezone } = dose;
  const fields = { key, date, time, medication, status, amount, timezone };
  return status === 'taken'
    ? listTakenLogs(dose).map(log => createTakenEntry(log, medication, dose))
    : [{ type: 'dose', ...fields, scheduledDose: dose, takenLog: null }];
};

const listDoseEntries = (records: HistoryRecords, now: number): DoseEntry[] => {
  const { plan, doseLogs, range, isRestoring } = records;
  const medicationsById = indexById(plan.medications);
  // During a restore, a dose without a log may have one that has not arrived.
  const scheduledEntries = listDoses(plan, doseLogs, range, now)
    .filter(dose => dose.decidingLog !== null || (!isRestoring && dose.scheduledTime <= now))
    .flatMap(createScheduledEntries);
  const unscheduledEntries = doseLogs.flatMap(log => {
    const medication = medicationsById.get(log.medicationId);
    return medication && log.seriesId === null && log.status === 'taken'
      ? createTakenEntry(log, medication, null)
      : [];
  });
  return [...scheduledEntries, ...unscheduledEntries];
};

/** A plan change precedes the other entries of its date. */
const listPlanChangeEntries = (plan: Plan, today: LocalDate): PlanChangeEntry[] =>
  listDoseChanges(plan)
    .filter(change => change.date <= today)
    .map(change => ({
      type: 'planChange',
      key: `${change.medication.id}:${change.date}`,
      date: change.date,
      time: Infinity,
      change,
    }));

/** Newest first. */
export const sortEntries = <Entry extends HistoryEntry>(entries: Entry[]): Entry[] =>
  sortBy(
    sortBy(entries, entry => entry.time),
    entry => entry.date,
  ).reverse();

/** Everything that happened in `records.range` up to `now`, newest first. */
export const listHistoryEntries = (
  records: HistoryRecords,
  { now, today }: { now: number; today: LocalDate },
): HistoryEntry[] => {
  const clusteredIds = findClusteredEventIds(records.events);
  const entries = [
    ...records.events.map(event => createEventEntry(event, clusteredIds.has(event.id))),
    ...listDoseEntries(records, now),
    ...records.checkIns.map(createCheckInEntry),
    ...listPlanChangeEntries(records.plan, today),
  ];
  return sortEntries(entries.filter(entry => isInRange(entry.date, records.range)));
};
