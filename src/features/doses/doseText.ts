import i18next from 'i18next';

import { HOUR_MS, MINUTE_MS, toTime } from '../../domain/dates';
import type { Dose } from '../../domain/doses';
import type { DoseLog } from '../../domain/records';
import { getLocalDate } from '../../domain/timezones';
import type { DayContext } from '../../domain/todayDoses';
import { formatDateTime, formatTime } from '../../shared/localization/formatDates';
import { formatAmount, formatDuration, joinDetails } from '../../shared/localization/formatValues';

/** A time on `today` is written without its date. */
export const formatDayTime = (time: number, { today, timezone }: DayContext): string =>
  getLocalDate(time, timezone) === today
    ? formatTime(time, timezone)
    : formatDateTime(time, timezone, today);

/** "750 mg · 20:00". */
export const describeDose = (dose: Dose, day: DayContext): string =>
  joinDetails([formatAmount(dose.amount, dose.medication), formatDayTime(dose.scheduledTime, day)]);

/** "in 25 min" or "in 2 h". */
export const describeTimeUntil = (time: number, now: number): string => {
  const remainingMs = time - now;
  const duration =
    remainingMs < HOUR_MS
      ? formatDuration(Math.ceil(remainingMs / MINUTE_MS) * 60)
      : formatDuration(Math.round(remainingMs / HOUR_MS) * 3600);
  return i18next.t('doses:today.upcoming', { duration });
};

export const describeLogDevice = ({ deviceLabel }: DoseLog): string | undefined =>
  deviceLabel ? i18next.t('doses:log.device', { deviceLabel }) : undefined;

/** "Taken at 08:04", or "Taken · Yesterday, 23:50" on another date. */
export const describeLog = (log: DoseLog, day: DayContext): string => {
  const time = toTime(log.actedAt);
  const status = i18next.t(`doseStatuses.${log.status}`);
  return getLocalDate(time, day.timezone) === day.today
    ? i18next.t('doses:log.statusAtTime', { status, time: formatDayTime(time, day) })
    : joinDetails([status, formatDayTime(time, day)]);
};

/** "Taken at 08:04 on Pixel 9". */
export const describeLogAndDevice = (log: DoseLog, day: DayContext): string =>
  log.deviceLabel
    ? i18next.t('doses:log.onDevice', { log: describeLog(log, day), deviceLabel: log.deviceLabel })
    : describeLog(log, day);

/** "Both taken at 08:04" or "2 taken · 1 skipped". */
export const summarizeLogs = (logs: DoseLog[], day: DayContext): string => {
  const times = new Set(logs.map(log => formatTime(toTime(log.actedAt), day.timezone)));
  if (logs.every(log => log.status === 'taken')) {
    const subject = logs.length === 2 ? 'both' : 'all';
    return i18next.t(`doses:summary.${subject}${times.size === 1 ? 'TakenAt' : 'Taken'}`, {
      total: logs.length,
      time: [...times][0],
    });
  }
  return joinDetails(
    (['taken', 'skipped', 'missed'] as const).map(status => {
      const total = logs.filter(log => log.status === status).length;
      return total > 0 && i18next.t(`doses:summary.${status}`, { total });
    }),
  );
};
