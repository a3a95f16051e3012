import i18next from 'i18next';

import { addDays, countDaysBetween, MINUTE_MS } from '../../domain/dates';
import type { LocalDate } from '../../domain/records';
import type { Supply } from '../../domain/supply';
import { formatNearDate, formatRelativeDate } from '../../shared/localization/formatDates';
import {
  COUNTED_UNITS,
  formatAmount,
  formatDuration,
} from '../../shared/localization/formatValues';

/** "New York" for `America/New_York`. */
export const formatZoneName = (timezone: string): string =>
  timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');

/** "7 h 30 min", to the nearest minute. */
export const formatGap = (gapMs: number): string => {
  const minuteCount = Math.round(gapMs / MINUTE_MS);
  return minuteCount > 0
    ? formatDuration(minuteCount * 60)
    : i18next.t('durations.minutes', { value: 0 });
};

/** "today", "tomorrow" or "18 Jan", for use inside a sentence. */
export const formatInlineDate = (date: LocalDate, today: LocalDate): string =>
  date >= addDays(today, -1) && date <= addDays(today, 1)
    ? formatRelativeDate(date, today).toLowerCase()
    : formatNearDate(date, today);

/** The unit as it stands beside a field: "mg" or "tablets". No unit is counted in doses. */
export const getUnitLabel = (unit: string | null): string => {
  const countedUnit = COUNTED_UNITS.find(name => name === (unit || 'dose'));
  return countedUnit ? i18next.t(`medications:units.${countedUnit}`) : String(unit);
};

export const formatExpiry = (expiryDate: LocalDate, today: LocalDate): string =>
  i18next.t(expiryDate < today ? 'medications:pills.expired' : 'medications:pills.expires', {
    date: formatInlineDate(expiryDate, today),
  });

/** "6 days left", or the amount when no run-out date is in sight. */
export const formatSupply = ({ medication, remainingAmount, daysLeft }: Supply): string => {
  if (remainingAmount === 0) {
    return i18next.t('medications:pills.noneLeft');
  }
  return daysLeft === null
    ? i18next.t('medications:pills.amountLeft', {
        amount: formatAmount(remainingAmount, medication),
      })
    : i18next.t('medications:pills.daysLeft', { count: daysLeft });
};

/** "2 weeks" for whole weeks, and otherwise "10 days". */
export const formatDayCount = (dayCount: number): string =>
  dayCount % 7 === 0
    ? i18next.t('medications:periods.weeks', { count: dayCount / 7 })
    : i18next.t('medications:periods.days', { count: dayCount });

/** "From 18 Jan, for 2 weeks". `nextDate` is the first date after the period. */
export const formatPeriod = (
  date: LocalDate,
  nextDate: LocalDate | undefined,
  today: LocalDate,
): string =>
  i18next.t(nextDate ? 'medications:periods.closed' : 'medications:periods.open', {
    date: formatInlineDate(date, today),
    duration: nextDate && formatDayCount(countDaysBetween(date, nextDate)),
  });
