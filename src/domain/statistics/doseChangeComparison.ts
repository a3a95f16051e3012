import { addDays, getRangeEndingOn, isInRange, toTime } from '../dates';
import { type DoseChange, listDoseChanges } from '../doseChanges';
import type { LocalDate } from '../records';
import { getLocalDate } from '../timezones';
import { type Frequency, getChangePercent, measureFrequency } from './frequency';
import { COMPARISON_DAY_COUNT, intersectRanges, type Period } from './period';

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

/** True when a schedule starts only because the user entered a medication that they already took. */
const isExistingMedication = ({ medication, date }: DoseChange, period: Period): boolean => {
  const { profile, diaryStartDate } = period;
  const signUpDate = getLocalDate(toTime(profile.createdAt), profile.timezone);
  // The first dose of a medication that starts today can be tomorrow's.
  const isBackdated = medication.startDate < addDays(date, -1);
  return (
    isBackdated || medication.startDate <= diaryStartDate || medication.startDate === signUpDate
  );
};

const listDiaryChanges = (period: Period): DoseChange[] =>
  listDoseChanges(period.plan).filter(
    change => change.kind !== 'start' || !isExistingMedication(change, period),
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
