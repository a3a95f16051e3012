import { sortBy, sumBy } from '../../domain/collections';
import { addDays, HOUR_MS } from '../../domain/dates';
import type { LocalDate } from '../../domain/records';
import { resolveWallClock } from '../../domain/timezones';
import type { HealthStore, SleepInterval } from '../../shared/services/HealthStore';

const NIGHT_START = '18:00';
/** Sleep that starts later is a nap. */
const LATEST_SLEEP_START = '12:00';

/** A phone and a watch record the same sleep, so intervals overlap. */
const mergeIntervals = (intervals: SleepInterval[]): SleepInterval[] => {
  const union: SleepInterval[] = [];
  for (const interval of sortBy(intervals, ({ startTime }) => startTime)) {
    const previous = union.at(-1);
    if (previous && interval.startTime <= previous.endTime) {
      previous.endTime = Math.max(previous.endTime, interval.endTime);
    } else {
      union.push({ ...interval });
    }
  }
  return union;
};

/** The hours asleep in the night before `date`, to one decimal. Null when none are recorded. */
export const readSleepHours = async (
  healthStore: HealthStore,
  date: LocalDate,
  timezone: string,
): Promise<number | null> => {
  const intervals = await healthStore.readSleep(
    resolveWallClock(addDays(date, -1), NIGHT_START, timezone),
    resolveWallClock(date, NIGHT_START, timezone),
  );
  const latestStartTime = resolveWallClock(date, LATEST_SLEEP_START, timezone);
  const sleepMs = sumBy(
    mergeIntervals(intervals).filter(({ startTime }) => startTime < latestStartTime),
    ({ startTime, endTime }) => endTime - startTime,
  );
  const hours = Math.round((sleepMs / HOUR_MS) * 10) / 10;
  return hours > 0 ? hours : null;
};
