import i18next from 'i18next';
import { getWeekStartByRegion } from 'weekstart';

import { addDays, countDaysBetween } from '../../domain/dates';
import type { LocalDate, TimeOfDay } from '../../domain/records';
import { getLocalDate, getTimeOfDay } from '../../domain/timezones';
import type { RegionSettings } from '../services/DeviceInfo';

const DATE_STYLES = {
  /** 4 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 4 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 4 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Monday 4 January */
  dayTitle: { weekday: 'long', day: 'numeric', month: 'long' },
  /** January 2027 */
  monthTitle: { month: 'long', year: 'numeric' },
  /** Jan */
  monthShort: { month: 'short' },
  /** Mon */
  weekdayShort: { weekday: 'short' },
  /** Monday */
  weekdayLong: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const REFERENCE_SUNDAY = '2023-12-31';

let region: RegionSettings = { countryCode: 'GB', uses24HourClock: true };
const formatterCache = new Map<DateStyle, Intl.DateTimeFormat>();

export const setRegionSettings = (regionSettings: RegionSettings): void => {
  region = regionSettings;
  formatterCache.clear();
};

export const getRegionSettings = (): RegionSettings => region;

/** The ISO weekday on which the region's week starts. */
export const getFirstWeekday = (): number => getWeekStartByRegion(region.countryCode) || 7;

/** Writes English names in the order of the phone's region. */
export const formatDate = (date: LocalDate, style: DateStyle): string => {
  const formatter =
    formatterCache.get(style) ??
    new Intl.DateTimeFormat(`en-${region.countryCode}`, { ...DATE_STYLES[style], timeZone: 'UTC' });
  formatterCache.set(style, formatter);
  return formatter.format(new Date(date));
};

export const formatWeekday = (weekday: number, style: 'weekdayShort' | 'weekdayLong'): string =>
  formatDate(addDays(REFERENCE_SUNDAY, weekday), style);

/** "4 Jan", with the year when it is not the year of `today`. */
export const formatNearDate = (date: LocalDate, today: LocalDate): string =>
  formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');

/** "Today", "Yesterday", "Tomorrow" or the date. */
export const formatRelativeDate = (date: LocalDate, today: LocalDate): string => {
  switch (countDaysBetween(today, date)) {
    case -1:
      return i18next.t('dates.yesterday');
    case 0:
      return i18next.t('dates.today');
    case 1:
      return i18next.t('dates.tomorrow');
    default:
      return formatNearDate(date, today);
  }
};

export const formatTimeOfDay = (timeOfDay: TimeOfDay): string => {
  if (region.uses24HourClock) {
    return timeOfDay;
  }
  const hour = Number(timeOfDay.slice(0, 2));
  const time = `${hour % 12 || 12}${timeOfDay.slice(2)}`;
  return i18next.t(hour < 12 ? 'dates.morningTime' : 'dates.afternoonTime', { time });
};

export const formatTime = (time: number, timezone: string): string =>
  formatTimeOfDay(getTimeOfDay(time, timezone));

/** "Today, 19:42" or "4 Jan, 19:42". */
export const formatDateTime = (time: number, timezone: string, today: LocalDate): string =>
  i18next.t('dates.dateAndTime', {
    date: formatRelativeDate(getLocalDate(time, timezone), today),
    time: formatTime(time, timezone),
  });
