import i18next from 'i18next';

import type { DateRange, LocalDate } from '../../domain/records';
import { formatNearDate } from './formatDates';

/** Stands for a figure that the diary cannot give. */
export const NO_VALUE = '–';

const MIN_SHOWN_RATE = 0.1;

/** "2.1". A rate above 0 never reads as 0: one that would round to it is "<0.1". */
export const formatRate = (rate: number | null): string => {
  if (rate === null) {
    return NO_VALUE;
  }
  const tenths = Math.round(rate * 10);
  if (tenths > 0) {
    return (tenths / 10).toFixed(1);
  }
  return rate === 0 ? '0' : `<${MIN_SHOWN_RATE}`;
};

export const formatPercent = (percent: number | null): string =>
  percent === null ? NO_VALUE : i18next.t('insights:formats.percent', { percent });

/** "+12%", "−34%" or "0%". */
export const formatChangePercent = (percent: number): string => {
  const sign = percent < 0 ? '−' : '+';
  return (percent === 0 ? '' : sign) + formatPercent(Math.abs(percent));
};

/** "13 Oct 2026 to 10 Jan", or one date. A date in the year of `today` has no year. */
export const formatDateRange = ({ from, to }: DateRange, today: LocalDate): string =>
  from === to
    ? formatNearDate(from, today)
    : i18next.t('insights:formats.range', {
        from: formatNearDate(from, today),
        to: formatNearDate(to, today),
      });
