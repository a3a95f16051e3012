import { useEffect, useState } from 'react';

import type { LocalDate } from '../../domain/records';
import { getLocalDate } from '../../domain/timezones';
import type { Clock } from './Clock';
import { useServices } from './servicesContext';

export type ClockReading = { now: number; timezone: string; today: LocalDate };

export const readClock = (clock: Clock): ClockReading => {
  const now = clock.getTime();
  const timezone = clock.getTimezone();
  return { now, timezone, today: getLocalDate(now, timezone) };
};

const useClockValue = <Value>(readValue: (clock: Clock) => Value): Value => {
  const { clock } = useServices();
  const [value, setValue] = useState(() => readValue(clock));
  useEffect(() => clock.onTick(() => setValue(readValue(clock))), [clock, readValue]);
  return value;
};

const readToday = (clock: Clock): LocalDate => readClock(clock).today;

/** Re-renders each minute. An action reads the clock itself, since `now` can be a minute old. */
export const useNow = (): ClockReading => useClockValue(readClock);

/** Re-renders only when the phone's date changes. */
export const useToday = (): LocalDate => useClockValue(readToday);
