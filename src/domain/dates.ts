import type { DateRange, Instant, LocalDate } from './records';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

// A "time" is milliseconds since the epoch. Records store it as an `Instant`.

export const toInstant = (time: number): Instant => new Date(time).toISOString();

export const toTime = (instant: Instant): number => Date.parse(instant);

/** Days since 1970-01-01. */
export const toDayNumber = (date: LocalDate): number => Date.parse(date) / DAY_MS;

export const fromDayNumber = (dayNumber: number): LocalDate =>
  toInstant(dayNumber * DAY_MS).slice(0, 10);

export const addDays = (date: LocalDate, dayCount: number): LocalDate =>
  fromDayNumber(toDayNumber(date) + dayCount);

/** Negative when `to` is before `from`. */
export const countDaysBetween = (from: LocalDate, to: LocalDate): number =>
  toDayNumber(to) - toDayNumber(from);

export const countDates = (range: DateRange): number =>
  Math.max(0, countDaysBetween(range.from, range.to) + 1);

export const listDates = (range: DateRange): LocalDate[] =>
  Array.from({ length: countDates(range) }, (_, index) => addDays(range.from, index));

export const isInRange = (date: LocalDate, range: DateRange): boolean =>
  range.from <= date && date <= range.to;

/** The range of `dayCount` dates that ends on `lastDate`. */
export const getRangeEndingOn = (lastDate: LocalDate, dayCount: number): DateRange => ({
  from: addDays(lastDate, 1 - dayCount),
  to: lastDate,
});

/** The ISO weekday: 1 is Monday. */
export const getWeekday = (date: LocalDate): number => new Date(date).getUTCDay() || 7;
