import { sortBy } from '../collections';
import { addDays, countDates, getRangeEndingOn, isInRange, toTime } from '../dates';
import { type Dose, listDoses } from '../doses';
import type { CheckIn, DateRange, DiaryEvent, DoseLog, LocalDate, Plan, Profile } from '../records';
import { getEventDate, getLocalDate } from '../timezones';

/** The most dates on each side of a dose change that its comparison uses. */
export const COMPARISON_DAY_COUNT = 84;

/** The fields of a seizure event that the counts need. */
export type SeizureTally = Pick<DiaryEvent, 'seizureType' | 'seizureCount'> & { date: LocalDate };

export type Seizure = SeizureTally & { event: DiaryEvent };

export type PeriodRecords = {
  range: DateRange;
  profile: Profile;
  plan: Plan;
  /** The events of `range`, oldest first. */
  events: DiaryEvent[];
  /** The logs of `extendByDayBefore(range)`. */
  doseLogs: DoseLog[];
  /** The check-ins of `extendByDayBefore(range)`. */
  checkIns: CheckIn[];
  /** The seizures of `getLookbackRange(range)`. */
  earlierSeizures: SeizureTally[];
  firstImportDate: LocalDate | null;
};

/** The input of every statistic. Its lists hold the records of `range`, unless named otherwise. */
export type Period = Omit<PeriodRecords, 'firstImportDate'> & {
  diaryStartDate: LocalDate;
  /** The part of `range` from `diaryStartDate` on. It has no dates when the diary began later. */
  coveredRange: DateRange;
  /** The equal period before `range`. Null unless the diary covers all of it. */
  previousRange: DateRange | null;
  /** The number of dates with an event, a dose log or a check-in. */
  entryDayCount: number;
  /** The events of kind `seizure`, oldest first. */
  seizures: Seizure[];
  /** The records of the date before `range`, which can hold a trigger for its first date. */
  dayBefore: { doseLogs: DoseLog[]; checkIns: CheckIn[] };
};

export const extendByDayBefore = (range: DateRange): DateRange => ({
  from: addDays(range.from, -1),
  to: range.to,
});

const getRangeBefore = (range: DateRange, dayCount: number): DateRange =>
  getRangeEndingOn(addDays(range.from, -1), dayCount);

/** The dates before `range` that the previous period and the dose-change comparisons can reach. */
export const getLookbackRange = (range: DateRange): DateRange =>
  getRangeBefore(range, Math.max(countDates(range), COMPARISON_DAY_COUNT));

/** The result has no dates when the ranges do not overlap. */
export const intersectRanges = (a: DateRange, b: DateRange): DateRange => ({
  from: a.from > b.from ? a.from : b.from,
  to: a.to < b.to ? a.to : b.to,
});

/** An entry before the range is left out, so that one recalled old seizure dilutes no rate. */
const findDiaryStartDate = (
  { profile, plan, firstImportDate }: PeriodRecords,
  entryDates: Set<LocalDate>,
): LocalDate => {
  // A medication predates the account only when an earlier diary was restored into it.
  const creationDates = [profile, ...plan.medications].map(({ createdAt }) =>
    getLocalDate(toTime(createdAt), profile.timezone),
  );
  const importDates = firstImportDate === null ? [] : [firstImportDate];
  return sortBy([...creationDates, ...importDates, ...entryDates], date => date)[0];
};

export const createPeriod = (records: PeriodRecords): Period => {
  const { range, profile, plan, events, earlierSeizures } = records;
  const doseLogs = records.doseLogs.filter(log => isInRange(log.localDate, range));
  const checkIns = records.checkIns.filter(checkIn => isInRange(checkIn.date, range));
  const datedEvents = events.map(event => ({
    date: getEventDate(event),
    seizureType: event.seizureType,
    seizureCount: event.seizureCount,
    event,
  }));
  const entryDates = new Set([
    ...datedEvents.map(({ date }) => date),
    ...doseLogs.map(log => log.localDate),
    ...checkIns.map(checkIn => checkIn.date),
  ]);
  const diaryStartDate = findDiaryStartDate(records, entryDates);
  const previousRange = getRangeBefore(range, countDates(range));

  return {
    range,
    profile,
    plan,
    events,
    doseLogs,
    checkIns,
    earlierSeizures,
    diaryStartDate,
    coveredRange: intersectRanges(range, { from: diaryStartDate, to: range.to }),
    previousRange: diaryStartDate <= previousRange.from ? previousRange : null,
    entryDayCount: entryDates.size,
    seizures: datedEvents.filter(({ event }) => event.kind === 'seizure'),
    dayBefore: {
      doseLogs: records.doseLogs.filter(log => log.localDate < range.from),
      checkIns: records.checkIns.filter(checkIn => checkIn.date < range.from),
    },
  };
};

/** The scheduled doses of the period with their state at `now`. */
export const listPeriodDoses = ({ plan, doseLogs, range }: Period, now: number): Dose[] =>
  listDoses(plan, doseLogs, range, now);

export const getSeizureDates = (period: Period): Set<LocalDate> =>
  new Set(period.seizures.map(seizure => seizure.date));
