import { groupBy, sortBy } from '../collections';
import { isInRange } from '../dates';
import type { LocalDate, SeizureType } from '../records';
import { type DurationSummary, summarizeDurations } from './durations';
import {
  compareFrequency,
  countSeizures,
  filterBySeizureType,
  type FrequencyComparison,
} from './frequency';
import type { Period, Seizure } from './period';

export type SeizureTypeSummary = FrequencyComparison & {
  seizureType: SeizureType | null;
  durations: DurationSummary | null;
  fromSleepCount: number;
  /** Null when the type occurred only in the period before. */
  lastDate: LocalDate | null;
};

export const countSeizuresFromSleep = (seizures: Seizure[]): number =>
  countSeizures(seizures.filter(({ event }) => event.isDuringSleep));

export const countAuras = (period: Period): number =>
  period.events.filter(event => event.kind === 'aura').length;

/** Most frequent first. A type that occurred only in the period before is listed too. */
export const listSeizureTypes = (period: Period): (SeizureType | null)[] => {
  const { seizures, earlierSeizures, previousRange } = period;
  const seizuresByType = groupBy(seizures, seizure => seizure.seizureType);
  const previousTypes = earlierSeizures
    .filter(seizure => previousRange !== null && isInRange(seizure.date, previousRange))
    .map(seizure => seizure.seizureType);
  return sortBy(
    [...new Set([...seizuresByType.keys(), ...previousTypes])],
    seizureType => -countSeizures(seizuresByType.get(seizureType) ?? []),
  );
};

/** In the order of `listSeizureTypes`. */
export const summarizeSeizureTypes = (period: Period): SeizureTypeSummary[] =>
  listSeizureTypes(period).map(seizureType => {
    const typePeriod = filterBySeizureType(period, seizureType);
    return {
      ...compareFrequency(typePeriod),
      seizureType,
      durations: summarizeDurations(typePeriod.seizures),
      fromSleepCount: countSeizuresFromSleep(typePeriod.seizures),
      lastDate: typePeriod.seizures.at(-1)?.date ?? null,
    };
  });
