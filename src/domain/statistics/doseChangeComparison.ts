import { type Frequency, getChangePercent, measureFrequency } from './frequency';
import { COMPARISON_DAY_COUNT, intersectRanges, type Period } from './period';
import { addDays, getRangeEndingOn, isInRange } from '../dates';
import { type DoseChange, listDoseChanges } from '../doseChanges';
import type { LocalDate } from '../records';

/** A 28-day frequency from fewer dates than this is an extrapolation. */
const MIN_FULL_DAY_COUNT = 28;
const MIN_RATE_DAY_COUNT = 7;

export type DoseChangeComparison = {
  change: DoseChange;
  /** Up to `COMPARISON_DAY_COUNT` dates before the change, from the diary's start on. */
  before: Frequency;
  /** Up to `COMPARISON_DAY_COUNT` dates from the change on, to the period's end. */
  after: Frequency;
  /** By the shorter side: `insufficient` under 7 dates, and `short` under 28. */
  coverage: 'insufficient' | 'short' | 'full';
  /** Null unless `coverage` is `full` and `before` has a seizure. */
  changePercent: number | null;
  /** The other changes that make the plan differ within or between the two sides. */
  otherChanges: DoseChange[];
};

/** Entering a medication that the user already took when the diary began is no change. */
const listDiaryChanges = ({ plan, diaryStartDate }: Period): DoseChange[] =>
  listDoseChanges(plan).filter(
    ({ kind, medication }) => kind !== 'start' || medication.startDate > diaryStartDate,
  );

/** The changes to mark on the period's chart, oldest first. */
export const listPeriodChanges = (period: Period): DoseChange[] =>
  listDiaryChanges(period).filter(change => isInRange(change.date, period.coveredRange));

const getCoverage = (dayCount: number): DoseChangeComparison['coverage'] => {
  if (dayCount < MIN_RATE_DAY_COUNT) {
    return 'insufficient';
  }
  return dayCount < MIN_FULL_DAY_COUNT ? 'short' : 'full';
};

/** Compares the seizure frequency before and after each change of the period, oldest first. */
export const compareDoseChanges = (period: Period): DoseChangeComparison[] => {
  const changes = listDiaryChanges(period);
  const diaryRange = { from: period.diaryStartDate, to: period.range.to };
  const seizures = [...period.earlierSeizures, ...period.seizures];
  const measureUntil = (lastDate: LocalDate): Frequency =>
    measureFrequency(
      seizures,
      intersectRanges(diaryRange, getRangeEndingOn(lastDate, COMPARISON_DAY_COUNT)),
    );

  return changes
    .filter(change => isInRange(change.date, period.coveredRange))
    .map(change => {
      const before = measureUntil(addDays(change.date, -1));
      const after = measureUntil(addDays(change.date, COMPARISON_DAY_COUNT - 1));
      const coverage = getCoverage(Math.min(before.dayCount, after.dayCount));
      return {
        change,
        before,
        after,
        coverage,
        changePercent: coverage === 'full' ? getChangePercent(before, after) : null,
        otherChanges: changes.filter(
          other =>
            other !== change && before.range.from < other.date && other.date <= after.range.to,
        ),
      };
    });
};
