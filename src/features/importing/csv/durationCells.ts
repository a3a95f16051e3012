import { readAmount } from '../../../domain/amounts';

/**
 * How to read the durations that do not say. With `seconds`, "90" is 90 s. With `minutes`, "2" is
 * 2 min and "01:30:00" is 1 min 30 s, which is what a spreadsheet makes of "1:30".
 */
export const DURATION_UNITS = ['seconds', 'minutes'] as const;

export type DurationUnit = (typeof DURATION_UNITS)[number];

const NUMBER = String.raw`(\d*[.,]?\d+)`;
const WORDS_PATTERN = new RegExp(
  String.raw`^(?:${NUMBER}\s*(?:h|hrs?|hours?)\.?\s*)?` +
    String.raw`(?:${NUMBER}\s*(?:m|mins?|minutes?)\.?\s*)?` +
    String.raw`(?:${NUMBER}\s*(?:s|secs?|seconds?)\.?)?$`,
);
const CLOCK_PATTERN = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/;
const SPREADSHEET_CLOCK_PATTERN = /^(?!0+:)\d+:[0-5]\d:00$/;

const sumSeconds = (hours = '0', minutes = '0', seconds = '0'): number =>
  (readAmount(hours) ?? NaN) * 3600 +
  (readAmount(minutes) ?? NaN) * 60 +
  (readAmount(seconds) ?? NaN);

const readSeconds = (text: string, unit: DurationUnit): number => {
  const [clock, first, second, third] = CLOCK_PATTERN.exec(text) ?? [];
  if (clock) {
    const hasHours =
      third !== undefined && !(unit === 'minutes' && SPREADSHEET_CLOCK_PATTERN.test(text));
    return hasHours ? sumSeconds(first, second, third) : sumSeconds('0', first, second);
  }
  const [words, hours, minutes, seconds] = WORDS_PATTERN.exec(text) ?? [];
  if (words) {
    return sumSeconds(hours, minutes, seconds);
  }
  return (readAmount(text) ?? NaN) * (unit === 'minutes' ? 60 : 1);
};

/** Whole seconds from "90", "1:30", "0:01:30" or "1 min 30 s". */
export const parseDuration = (cell: string, unit: DurationUnit): number | null => {
  const seconds = readSeconds(cell.toLowerCase(), unit);
  return Number.isNaN(seconds) ? null : Math.round(seconds);
};

/** The first cell whose meaning depends on the unit. */
export const findUnitlessDuration = (cells: string[]): string | undefined =>
  cells.find(cell => parseDuration(cell, 'seconds') !== parseDuration(cell, 'minutes'));

/** Null when neither `header` nor `cells` settle the unit, so that the user must choose. */
export const guessDurationUnit = (header: string, cells: string[]): DurationUnit | null => {
  const example = findUnitlessDuration(cells);
  if (example === undefined) {
    return 'seconds';
  }
  if (example.includes(':')) {
    return null;
  }
  const namesSeconds = /\b(s|secs?|seconds?)\b/.test(header);
  const namesMinutes = /\b(m|mins?|minutes?)\b/.test(header);
  if (namesSeconds === namesMinutes) {
    return null;
  }
  return namesSeconds ? 'seconds' : 'minutes';
};
