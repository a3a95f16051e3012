import moment from 'moment';

import { LIMITS } from '../../../domain/limits';
import type { LocalDate, TimeOfDay } from '../../../domain/records';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export type ClockTime = {
  timeOfDay: TimeOfDay;
  seconds: number;
  /** Minutes ahead of UTC, when the cell states its own offset. */
  utcOffsetMinutes: number | null;
};

const MONTH_NAMES = moment.months().map(name => name.toLowerCase());
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*$/;
const TIME_PATTERN =
  /^(\d{1,2})(?:[:.h]?(\d{2})(?:[:.](\d{2})(?:[.,]\d+)?)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(z|utc|(?:utc|gmt)?[+-]\d{2}(?::?\d{2})?)?$/;
/** An optional weekday, then three parts or eight digits, then the time if there is one. */
const DATE_AND_TIME_PATTERN =
  /^((?:[a-z]+[\s,.]+)??(?:\d{8}|(?:(?:[a-z]+|\d{1,4}(?:st|nd|rd|th)?)[\s,./-]+){2}\d{1,4}\.?))(?:(?:t|[\s,]+(?:at\s+)?)(\d.*))?$/;

/** Splits "10 Jan 2027, 7:05 pm" into its date and its time, which may be empty. */
export const splitDateAndTime = (cell: string): { dateText: string; timeText: string } => {
  const text = cell.toLowerCase();
  const [, dateText = text, timeText = ''] = DATE_AND_TIME_PATTERN.exec(text) ?? [];
  return { dateText, timeText };
};

const findMonthNumber = (word: string): number =>
  word.length < 3 ? 0 : MONTH_NAMES.findIndex(name => name.startsWith(word)) + 1;

const arrangeDateParts = (parts: string[], order: DateOrder): [string, string, string] => {
  const [first, second, third] = parts;
  if (first.length === 4 && /^\d+$/.test(first)) {
    return [first, second, third];
  }
  if (findMonthNumber(first) > 0) {
    return [third, first, second];
  }
  if (findMonthNumber(second) > 0) {
    return [third, second, first];
  }
  if (order === 'yearFirst') {
    return [first, second, third];
  }
  return order === 'dayFirst' ? [third, second, first] : [third, first, second];
};

/** `order` matters only for a date in digits that does not start with a four-digit year. */
export const parseDate = (dateText: string, order: DateOrder): LocalDate | null => {
  const parts = dateText
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)/, '$1')
    .split(/[\s,./-]+/)
    .filter(part => part !== '' && !WEEKDAY_PATTERN.test(part));
  if (parts.length !== 3) {
    return null;
  }
  const [yearText, monthText, dayText] = arrangeDateParts(parts, order);
  const year = yearText.length === 2 ? moment.parseTwoDigitYear(yearText) : Number(yearText);
  const month = findMonthNumber(monthText) || Number(monthText);
  const day = Number(dayText);
  const date = moment.utc([year, month - 1, day]);
  const isValid = year >= LIMITS.minYear && month > 0 && day > 0 && date.isValid();
  return isValid ? date.format('YYYY-MM-DD') : null;
};

const parseUtcOffset = (text: string): number => {
  const [, sign = '+', hours = '0', minutes = '0'] = /([+-])(\d{2}):?(\d{2})?/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
};

/** Reads "19:05", "19.05", "1905", "7:05:30 PM", "7pm" and "19:05+01:00". */
export const parseTime = (timeText: string): ClockTime | null => {
  const [match, hourText, minuteText, secondText = '0', meridiem, offsetText] =
    TIME_PATTERN.exec(timeText.toLowerCase()) ?? [];
  // A bare number such as "7" could be either half of the day.
  if (!match || (!minuteText && !meridiem)) {
    return null;
  }
  const [statedHour, minute, seconds] = [hourText, minuteText ?? '0', secondText].map(Number);
  if (statedHour > (meridiem ? 12 : 23) || minute > 59 || seconds > 59) {
    return null;
  }
  const hour = meridiem ? (statedHour % 12) + (meridiem === 'p' ? 12 : 0) : statedHour;
  return {
    timeOfDay: [hour, minute].map(value => String(value).padStart(2, '0')).join(':'),
    seconds,
    utcOffsetMinutes: offsetText ? parseUtcOffset(offsetText) : null,
  };
};

export const isDateCell = (cell: string): boolean =>
  DATE_ORDERS.some(order => parseDate(splitDateAndTime(cell).dateText, order) !== null);

/**
 * The orders that read the most of `cells`, leaving out any that reads them all as an earlier one
 * does. More than one result means that the user must choose.
 */
export const listPlausibleDateOrders = (cells: string[]): DateOrder[] => {
  const dateTexts = [...new Set(cells.map(cell => splitDateAndTime(cell).dateText))];
  const readings = DATE_ORDERS.map(order => {
    const dates = dateTexts.map(text => parseDate(text, order));
    return { order, validCount: dates.filter(Boolean).length, signature: dates.join() };
  });
  const bestCount = Math.max(...readings.map(reading => reading.validCount));
  return readings
    .filter(
      (reading, index) =>
        reading.validCount === bestCount &&
        readings.findIndex(other => other.signature === reading.signature) === index,
    )
    .map(reading => reading.order);
};
