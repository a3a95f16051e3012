import { groupBy, sortBy } from '../collections';
import { addDays, listDates } from '../dates';
import { type Dose, listDoses } from '../doses';
import type { CheckIn, LocalDate } from '../records';
import { deduplicateTags, type DefaultTag, getTagKey } from '../tags';
import { extendByDayBefore, getSeizureDates, type Period } from './period';
import { mergeTagCounts, type TagCount } from './tagCounts';

const POOR_SLEEP_BELOW_HOURS = 6;
const HIGH_STRESS_LEVEL = 4;

const POOR_SLEEP_TAG: DefaultTag = 'poor sleep';
const STRESS_TAG: DefaultTag = 'stress';
const MISSED_DOSE_TAG: DefaultTag = 'missed dose';

export type DayGroup = { dayCount: number; seizureDayCount: number };

export type TriggerComparison = { tag: string; withTrigger: DayGroup; withoutTrigger: DayGroup };

const listCheckInTriggers = ({ tags, sleepHours, stress }: CheckIn): string[] => [
  ...(sleepHours !== null && sleepHours < POOR_SLEEP_BELOW_HOURS ? [POOR_SLEEP_TAG] : []),
  ...(stress !== null && stress >= HIGH_STRESS_LEVEL ? [STRESS_TAG] : []),
  ...tags,
];

const getUntakenDoseDates = (period: Period, doses: Dose[], now: number): Set<LocalDate> => {
  const date = addDays(period.range.from, -1);
  const earlierDoses = listDoses(
    period.plan,
    period.dayBefore.doseLogs,
    { from: date, to: date },
    now,
  );
  return new Set(
    [...earlierDoses, ...doses]
      .filter(dose => dose.status === 'missed' || dose.status === 'skipped')
      .map(dose => dose.localDate),
  );
};

/** The covered dates that have a check-in on them or on the date before, with their triggers. */
const listObservedDays = (
  period: Period,
  untakenDoseDates: Set<LocalDate>,
): { date: LocalDate; tags: string[] }[] => {
  const triggersByDate = new Map(
    [...period.dayBefore.checkIns, ...period.checkIns].map(checkIn => [
      checkIn.date,
      listCheckInTriggers(checkIn),
    ]),
  );
  const dates = listDates(extendByDayBefore(period.coveredRange));

  return dates.slice(1).flatMap((date, index) => {
    const sourceDates = [dates[index], date];
    if (!sourceDates.some(sourceDate => triggersByDate.has(sourceDate))) {
      return [];
    }
    const tags = sourceDates.flatMap(sourceDate => [
      ...(triggersByDate.get(sourceDate) ?? []),
      ...(untakenDoseDates.has(sourceDate) ? [MISSED_DOSE_TAG] : []),
    ]);
    return [{ date, tags: deduplicateTags(tags) }];
  });
};

/**
 * Lists the triggers that occurred on or the day before a seizure day, most seizure days first.
 * `doses` is `listPeriodDoses(period, now)`.
 */
export const rankTriggers = (period: Period, doses: Dose[], now: number): TriggerComparison[] => {
  const seizureDates = getSeizureDates(period);
  const countDays = (days: { date: LocalDate }[]): DayGroup => ({
    dayCount: days.length,
    seizureDayCount: days.filter(day => seizureDates.has(day.date)).length,
  });
  const observedDays = listObservedDays(period, getUntakenDoseDates(period, doses, now));
  const total = countDays(observedDays);
  const daysByTagKey = groupBy(
    observedDays.flatMap(({ date, tags }) => tags.map(tag => ({ date, tag }))),
    ({ tag }) => getTagKey(tag),
  );

  const comparisons = sortBy([...daysByTagKey], ([key]) => key).map(([, days]) => {
    const withTrigger = countDays(days);
    const withoutTrigger = {
      dayCount: total.dayCount - withTrigger.dayCount,
      seizureDayCount: total.seizureDayCount - withTrigger.seizureDayCount,
    };
    return { tag: days[0].tag, withTrigger, withoutTrigger };
  });
  return sortBy(
    comparisons.filter(({ withTrigger }) => withTrigger.seizureDayCount > 0),
    ({ withTrigger }) => -withTrigger.seizureDayCount,
  );
};

/** Counts the seizure events on which the user ticked each trigger. */
export const countNotedTriggers = (period: Period): TagCount[] =>
  mergeTagCounts(
    period.seizures
      .filter(({ event }) => event.triggers.length > 0)
      .flatMap(({ event }) => deduplicateTags(event.triggers).map(tag => ({ tag, count: 1 }))),
  );
