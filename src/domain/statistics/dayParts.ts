import { groupBy } from '../collections';
import { toTime } from '../dates';
import { UNKNOWN_IMPORT_TIME } from '../eventDrafts';
import type { TimeOfDay } from '../records';
import { getTimeOfDay } from '../timezones';
import { countSeizures } from './frequency';
import type { Seizure } from './period';

const DAY_PART_HOUR_COUNT = 6;

const DAY_PARTS = [
  { name: 'night', from: '00:00', to: '06:00' },
  { name: 'morning', from: '06:00', to: '12:00' },
  { name: 'afternoon', from: '12:00', to: '18:00' },
  { name: 'evening', from: '18:00', to: '00:00' },
] as const;

export type DayPartCount = {
  name: (typeof DAY_PARTS)[number]['name'];
  from: TimeOfDay;
  /** Exclusive. */
  to: TimeOfDay;
  seizureCount: number;
};

/** Null for an imported row that had only a date. */
const findDayPartIndex = ({ event }: Seizure): number | null => {
  const timeOfDay = getTimeOfDay(toTime(event.startedAt), event.timezone);
  return event.source === 'import' && timeOfDay === UNKNOWN_IMPORT_TIME
    ? null
    : Math.floor(Number(timeOfDay.slice(0, 2)) / DAY_PART_HOUR_COUNT);
};

/** Uses the clock time in the zone in which each event was logged. */
export const countSeizuresByDayPart = (seizures: Seizure[]): DayPartCount[] => {
  const seizuresByIndex = groupBy(seizures, findDayPartIndex);
  return DAY_PARTS.map((dayPart, index) => ({
    ...dayPart,
    seizureCount: countSeizures(seizuresByIndex.get(index) ?? []),
  }));
};
