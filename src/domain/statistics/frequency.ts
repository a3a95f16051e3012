import { sumBy } from '../collections';
import { countDates, isInRange } from '../dates';
import type { DateRange, SeizureType } from '../records';
import type { Period, SeizureTally } from './period';

export type Frequency = {
  range: DateRange;
  dayCount: number;
  seizureCount: number;
  /** Null when `dayCount` is 0. */
  perWeek: number | null;
  /** Null when `dayCount` is 0. */
  per28Days: number | null;
};

export type FrequencyComparison = {
  /** Covers the dates of the period since the diary began. */
  current: Frequency;
  /** Null unless the diary covers the equal period before. */
  previous: Frequency | null;
  /** Null without a previous period, and from a baseline of 0. */
  changePercent: number | null;
};

export const countSeizures = (seizures: readonly { seizureCount: number }[]): number =>
  sumBy(seizures, seizure => seizure.seizureCount);

/** Counts those of `seizures` that lie in `range`. */
export const measureFrequency = (seizures: SeizureTally[], range: DateRange): Frequency => {
  const dayCount = countDates(range);
  const seizureCount = countSeizures(seizures.filter(seizure => isInRange(seizure.date, range)));
  const getRate = (rateDayCount: number): number | null =>
    dayCount === 0 ? null : (seizureCount * rateDayCount) / dayCount;
  return { range, dayCount, seizureCount, perWeek: getRate(7), per28Days: getRate(28) };
};

/** The change of the rate as a whole percent. It is -100 only when `after` has no seizure. */
export const getChangePercent = (before: Frequency, after: Frequency): number | null => {
  if (!before.per28Days || after.per28Days === null) {
    return null;
  }
  const change = (after.per28Days / before.per28Days - 1) * 100;
  const magnitude = Math.round(Math.abs(change));
  if (change > 0 || magnitude === 0) {
    return magnitude;
  }
  return -Math.min(magnitude, after.seizureCount === 0 ? 100 : 99);
};

export const compareFrequency = (period: Period): FrequencyComparison => {
  const current = measureFrequency(period.seizures, period.coveredRange);
  const previous =
    period.previousRange && measureFrequency(period.earlierSeizures, period.previousRange);
  return { current, previous, changePercent: previous && getChangePercent(previous, current) };
};

/** The period with only the seizures of `seizureType`. The diary's start stays the same. */
export const filterBySeizureType = (period: Period, seizureType: SeizureType | null): Period => ({
  ...period,
  seizures: period.seizures.filter(seizure => seizure.seizureType === seizureType),
  earlierSeizures: period.earlierSeizures.filter(seizure => seizure.seizureType === seizureType),
});
