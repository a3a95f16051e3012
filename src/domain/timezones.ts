import moment, { type MomentZone } from 'moment-timezone';

import { DAY_MS, MINUTE_MS, toInstant, toTime } from './dates';
import type { DiaryEvent, LocalDate, TimeOfDay } from './records';

const zoneCache = new Map<string, MomentZone>();

const getZone = (timezone: string): MomentZone => {
  const zone = zoneCache.get(timezone) ?? moment.tz.zone(timezone);
  if (!zone) {
    throw new RangeError(`timezone "${timezone}" is not an IANA time zone`);
  }
  zoneCache.set(timezone, zone);
  return zone;
};

export const isValidTimezone = (timezone: string): boolean => moment.tz.zone(timezone) !== null;

/** A zone that is `offsetMinutes` behind UTC at `time`, preferring one without clock changes. */
export const findTimezoneByOffset = (time: number, offsetMinutes: number): string => {
  const names = moment.tz.names().filter(name => getZone(name).utcOffset(time) === offsetMinutes);
  return names.find(name => name.startsWith('Etc/')) ?? names[0] ?? 'UTC';
};

/** The wall clock in `timezone`, as an ISO 8601 string whose `Z` carries no meaning. */
const getWallClock = (time: number, timezone: string): string =>
  toInstant(time - getZone(timezone).utcOffset(time) * MINUTE_MS);

export const getLocalDate = (time: number, timezone: string): LocalDate =>
  getWallClock(time, timezone).slice(0, 10);

export const getTimeOfDay = (time: number, timezone: string): TimeOfDay =>
  getWallClock(time, timezone).slice(11, 16);

/**
 * Converts a wall-clock time to milliseconds since the epoch. A time that a clock change skips
 * moves forward by the gap, and a repeated time resolves to its first occurrence.
 */
export const resolveWallClock = (
  date: LocalDate,
  timeOfDay: TimeOfDay,
  timezone: string,
): number => {
  const wallClock = Date.parse(`${date}T${timeOfDay}:00.000Z`);
  const zone = getZone(timezone);
  const earlierOffset = zone.utcOffset(wallClock - DAY_MS);
  // `parse` scans every transition of the zone, so it runs only near one.
  const isNearTransition = earlierOffset !== zone.utcOffset(wallClock + DAY_MS);
  const offset = isNearTransition ? zone.parse(wallClock) : earlierOffset;
  return Math.round(wallClock + offset * MINUTE_MS);
};

/** The date in the zone in which the event was logged. */
export const getEventDate = (event: Pick<DiaryEvent, 'startedAt' | 'timezone'>): LocalDate =>
  getLocalDate(toTime(event.startedAt), event.timezone);
