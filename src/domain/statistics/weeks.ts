import { groupBy, sumBy } from '../collections';
import { addDays, countDates, getWeekday, isInRange, listDates } from '../dates';
import type { DateRange, LocalDate } from '../records';
import { intersectRanges, type Period } from './period';

export type WeekCount = {
  /** The dates of the calendar week that were counted. */
  range: DateRange;
  /** True when `range` has fewer than 7 dates, so `count` is not comparable with a full week's. */
  isPartial: boolean;
  count: number;
};

/** Splits `range` into calendar weeks that start on the ISO weekday `firstWeekday`. */
const listWeekRanges = (range: DateRange, firstWeekday: number): DateRange[] => {
  if (countDates(range) === 0) {
    return [];
  }
  const firstWeekStart = addDays(range.from, -((getWeekday(range.from) - firstWeekday + 7) % 7));
  const weekCount = Math.ceil(countDates({ from: firstWeekStart, to: range.to }) / 7);
  return Array.from({ length: weekCount }, (_, index) => {
    const from = addDays(firstWeekStart, index * 7);
    return intersectRanges(range, { from, to: addDays(from, 6) });
  });
};

export const countByWeek = <Item extends { date: LocalDate }>(
  items: readonly Item[],
  getCount: (item: Item) => number,
  range: DateRange,
  firstWeekday: number,
): WeekCount[] => {
  const itemsByDate = groupBy(items, item => item.date);
  return listWeekRanges(range, firstWeekday).map(week => ({
    range: week,
    isPartial: countDates(week) < 7,
    count: sumBy(listDates(week), date => sumBy(itemsByDate.get(date) ?? [], getCount)),
  }));
};

/** Weeks before the diary began are left out, since nothing is known about them. */
export const countSeizuresByWeek = (period: Period, firstWeekday: number): WeekCount[] =>
  countByWeek(period.seizures, seizure => seizure.seizureCount, period.coveredRange, firstWeekday);

/**
 * The position of the start of `date` on a chart with one unit per week: 2.5 is the middle of the
 * third bar. Null when `date` is in none of `weeks`.
 */
export const findWeekPosition = (weeks: WeekCount[], date: LocalDate): number | null => {
  const index = weeks.findIndex(({ range }) => isInRange(date, range));
  if (index === -1) {
    return null;
  }
  const { range } = weeks[index];
  return index + (countDates({ from: range.from, to: date }) - 1) / countDates(range);
};
