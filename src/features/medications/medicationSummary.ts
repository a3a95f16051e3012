import { sortBy } from '../../domain/collections';
import { addDays, toTime } from '../../domain/dates';
import { type DoseChange, listMedicationChanges } from '../../domain/doseChanges';
import { type DoseStep, getStepSchedule } from '../../domain/planEdits/doseSteps';
import { getCurrentDate } from '../../domain/planEdits/runningSeries';
import { isStoppedIndefinitely } from '../../domain/planEdits/stops';
import type { LocalDate, Medication, Plan } from '../../domain/records';
import { getRegimen, listVersionsInForce, type Regimen } from '../../domain/regimens';
import { getLocalDate } from '../../domain/timezones';

export type ScheduleSummary = {
  /** Today's amounts, at the times that apply from tomorrow. Empty once the doses have stopped. */
  regimen: Regimen;
  /** Set while the first dose is on a later date. */
  startDate: LocalDate | null;
  nextStep: DoseStep | null;
};

/** The first date without doses. */
export const getStopDate = ({ endDate }: Medication): LocalDate | null =>
  endDate === null ? null : addDays(endDate, 1);

/** The planned steps, without those that the end date cuts off. */
export const listUpcomingSteps = (plan: Plan, medication: Medication, now: number): DoseStep[] =>
  getStepSchedule(plan, medication.id, now).steps.filter(
    step => medication.endDate === null || step.date <= medication.endDate,
  );

export const hasEnded = ({ endDate }: Medication, today: LocalDate): boolean =>
  endDate !== null && endDate < today;

/**
 * True when a stop is in force that the medication's fields do not explain: one phone archived it,
 * and another phone's later edit of its details replaced the archived flag.
 */
export const isUnexpectedlyStopped = (plan: Plan, medication: Medication, now: number): boolean =>
  medication.category === 'scheduled' &&
  !medication.archived &&
  !hasEnded(medication, getCurrentDate(plan, medication.id, now)) &&
  isStoppedIndefinitely(plan, { medicationId: medication.id, seriesId: null }, now);

export const summarizeSchedule = (
  plan: Plan,
  medication: Medication,
  now: number,
  today: LocalDate,
): ScheduleSummary => {
  if (isStoppedIndefinitely(plan, { medicationId: medication.id, seriesId: null }, now)) {
    return { regimen: [], startDate: null, nextStep: null };
  }
  const date = getCurrentDate(plan, medication.id, now);
  const nextDate = addDays(date, 1);
  const nextSlots = listVersionsInForce(plan.slots, nextDate);
  const currentRegimen = getRegimen(plan, medication.id, date);
  // A schedule that resumed after today's last dose has its regimen from tomorrow.
  const regimen =
    currentRegimen.length > 0 ? currentRegimen : getRegimen(plan, medication.id, nextDate);
  return {
    regimen: sortBy(
      regimen.map(slot => ({
        ...slot,
        timeOfDay: (nextSlots.find(next => next.seriesId === slot.seriesId) ?? slot).timeOfDay,
      })),
      slot => slot.timeOfDay,
    ),
    startDate: medication.startDate > today ? medication.startDate : null,
    nextStep: listUpcomingSteps(plan, medication, now).at(0) ?? null,
  };
};

/** The changes that begin today, without the start of a medication that was only just added. */
export const listChangesOfDay = (plan: Plan, today: LocalDate): DoseChange[] =>
  plan.medications
    .filter(({ archived, category }) => !archived && category === 'scheduled')
    .flatMap(medication => listMedicationChanges(plan, medication))
    .filter(
      ({ date, kind, medication, after }) =>
        date === today &&
        kind !== 'resume' &&
        (kind !== 'start' ||
          getLocalDate(toTime(medication.createdAt), after[0].timezone) < addDays(today, -1)),
    );
