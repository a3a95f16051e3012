import { addDays, countDaysBetween } from '../dates';
import { getLocalDate, getTimeOfDay, resolveWallClock } from '../timezones';

export const LOCK_DAY_COUNT = 7;

export type InsightsLock = {
  /** Calendar days until the date of `unlockTime`: 0 when that is later today. */
  remainingDayCount: number;
  /** Null until the diary has an entry. */
  unlockTime: number | null;
};

/** Null from `LOCK_DAY_COUNT` calendar days after `firstEntryTime`, at the same clock time. */
export const findInsightsLock = (
  firstEntryTime: number | null,
  now: number,
  timezone: string,
): InsightsLock | null => {
  if (firstEntryTime === null) {
    return { remainingDayCount: LOCK_DAY_COUNT, unlockTime: null };
  }
  const unlockDate = addDays(getLocalDate(firstEntryTime, timezone), LOCK_DAY_COUNT);
  const unlockTime = resolveWallClock(unlockDate, getTimeOfDay(firstEntryTime, timezone), timezone);
  const remainingDayCount = countDaysBetween(getLocalDate(now, timezone), unlockDate);
  return now < unlockTime ? { remainingDayCount, unlockTime } : null;
};
