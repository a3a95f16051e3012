import { sumBy } from '../collections';
import type { DiaryEvent } from '../records';
import type { Seizure } from './period';

export const LONG_SEIZURE_SEC = 300;

export type DurationSummary = {
  /** The number of events that have a duration. */
  timedCount: number;
  meanSec: number;
  medianSec: number;
  longestSec: number;
  /** The number of events that lasted `LONG_SEIZURE_SEC` or longer. */
  longCount: number;
};

export const isLongSeizure = (event: DiaryEvent): boolean =>
  event.kind === 'seizure' && event.durationSec !== null && event.durationSec >= LONG_SEIZURE_SEC;

/** Counts each event once, whatever its `seizureCount`. Null when no event has a duration. */
export const summarizeDurations = (seizures: Seizure[]): DurationSummary | null => {
  const durations = seizures
    .map(({ event }) => event.durationSec)
    .filter(durationSec => durationSec !== null)
    .sort((a, b) => a - b);
  const timedCount = durations.length;
  if (timedCount === 0) {
    return null;
  }
  const middleIndex = (timedCount - 1) / 2;
  return {
    timedCount,
    meanSec: sumBy(durations, durationSec => durationSec) / timedCount,
    medianSec: (durations[Math.floor(middleIndex)] + durations[Math.ceil(middleIndex)]) / 2,
    longestSec: durations[timedCount - 1],
    longCount: seizures.filter(({ event }) => isLongSeizure(event)).length,
  };
};
