import { groupBy, sumBy } from '../collections';
import { addDays, countDates, getRangeEndingOn, isInRange } from '../dates';
import type { DateRange, LocalDate } from '../records';
import { getDoseKey } from '../schedule';
import { deduplicateTags } from '../tags';
import { getEventDate } from '../timezones';
import type { Period } from './period';
import { mergeTagCounts, type TagCount } from './tagCounts';
import { countByWeek, type WeekCount } from './weeks';

/** The side effects of one dose or one event. An event may name none. */
type SideEffectEntry = { date: LocalDate; tags: string[] };

export type SideEffectSummary = {
  /** The sum of `tagCounts` and `unnamedCount`. */
  totalCount: number;
  tagCounts: TagCount[];
  /** The number of side-effect events that name no side effect. */
  unnamedCount: number;
  weeks: WeekCount[];
  /** The last `dayCount` dates against the `dayCount` before them: half of the covered range each. */
  trend: { dayCount: number; earlierCount: number; recentCount: number };
};

const listSideEffectEntries = ({ doseLogs, events }: Period): SideEffectEntry[] => {
  // Two phones can each log the same scheduled dose, which counts once.
  const logsByDose = groupBy(
    doseLogs.filter(log => log.sideEffects.length > 0),
    log => (log.seriesId === null ? log.id : getDoseKey(log.seriesId, log.localDate)),
  );
  return [
    ...[...logsByDose.values()].map(logs => ({
      date: logs[0].localDate,
      tags: deduplicateTags(logs.flatMap(log => log.sideEffects)),
    })),
    ...events
      .filter(event => event.kind === 'side_effect')
      .map(event => ({ date: getEventDate(event), tags: deduplicateTags(event.sideEffects) })),
  ];
};

const countSideEffects = (entry: SideEffectEntry): number => Math.max(1, entry.tags.length);

export const summarizeSideEffects = (period: Period, firstWeekday: number): SideEffectSummary => {
  const { coveredRange } = period;
  const entries = listSideEffectEntries(period);
  const countInRange = (range: DateRange): number =>
    sumBy(
      entries.filter(entry => isInRange(entry.date, range)),
      countSideEffects,
    );
  const dayCount = Math.floor(countDates(coveredRange) / 2);

  return {
    totalCount: sumBy(entries, countSideEffects),
    tagCounts: mergeTagCounts(entries.flatMap(({ tags }) => tags.map(tag => ({ tag, count: 1 })))),
    unnamedCount: entries.filter(({ tags }) => tags.length === 0).length,
    weeks: countByWeek(entries, countSideEffects, coveredRange, firstWeekday),
    trend: {
      dayCount,
      earlierCount: countInRange(getRangeEndingOn(addDays(coveredRange.to, -dayCount), dayCount)),
      recentCount: countInRange(getRangeEndingOn(coveredRange.to, dayCount)),
    },
  };
};
