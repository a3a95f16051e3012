import { countDaysBetween, getRangeEndingOn } from '../../domain/dates';
import type { LocalDate } from '../../domain/records';
import { computeInsights, type Insights } from '../../domain/statistics/insights';
import { findInsightsLock, type InsightsLock } from '../../domain/statistics/lock';
import { getEventDate } from '../../domain/timezones';
import type { Reader } from '../../shared/database/accountDatabase';
import {
  readFirstEntryTime,
  readLastSeizure,
  readPeriod,
} from '../../shared/database/statisticsQueries';
import { getFirstWeekday } from '../../shared/localization/formatDates';
import type { ClockReading } from '../../shared/services/useNow';

export type LastSeizure = { date: LocalDate; elapsedDayCount: number };

export type InsightsState = {
  /** The time from which the clock alone outdates this state. */
  expiryTime: number;
} & (
  | { isLocked: true; lock: InsightsLock }
  | { isLocked: false; insights: Insights; lastSeizure: LastSeizure | null }
);

/** The lock, or the figures of the last `dayCount` dates. */
export const readInsights = async (
  reader: Reader,
  dayCount: number,
  { now, timezone, today }: ClockReading,
): Promise<InsightsState> => {
  const lock = findInsightsLock(await readFirstEntryTime(reader, timezone), now, timezone);
  if (lock) {
    return { isLocked: true, lock, expiryTime: lock.unlockTime ?? Infinity };
  }
  const period = await readPeriod(reader, getRangeEndingOn(today, dayCount));
  const insights = computeInsights(period, now, getFirstWeekday());
  const lastEvent = await readLastSeizure(reader);
  const date = lastEvent && getEventDate(lastEvent);
  // After a flight west, the event's own date can be later than the phone's.
  const lastSeizure =
    date === null ? null : { date, elapsedDayCount: Math.max(0, countDaysBetween(date, today)) };
  return { isLocked: false, insights, lastSeizure, expiryTime: insights.expiryTime };
};
