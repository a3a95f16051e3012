import { addDays, toInstant } from '../../domain/dates';
import type { DateRange, LocalDate } from '../../domain/records';

/** A month is identified by its first date. */
export type Month = LocalDate;

/** The most dates of a neighbouring month that one calendar page shows. */
const MAX_ADJACENT_DATE_COUNT = 6;

export const getMonth = (date: LocalDate): Month => `${date.slice(0, 7)}-01`;

export const getYear = (date: LocalDate): number => Number(date.slice(0, 4));

export const addMonths = (month: Month, monthCount: number): Month => {
  const date = new Date(month);
  return toInstant(date.setUTCMonth(date.getUTCMonth() + monthCount)).slice(0, 10);
};

export const listMonths = (year: number): Month[] =>
  Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01-01`, index));

export const getMonthRange = (month: Month): DateRange => ({
  from: month,
  to: addDays(addMonths(month, 1), -1),
});

export const padRange = (range: DateRange, dayCount: number): DateRange => ({
  from: addDays(range.from, -dayCount),
  to: addDays(range.to, dayCount),
});

/** Covers every date on the month's calendar page, whichever weekday starts the week. */
export const getPageRange = (month: Month): DateRange =>
  padRange(getMonthRange(month), MAX_ADJACENT_DATE_COUNT);
