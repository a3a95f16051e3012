import { sortBy } from './collections';
import { addDays } from './dates';
import type { LocalDate, Medication, Plan } from './records';
import {
  getExactRegimen,
  getRegimen,
  isTransitionDate,
  listChangedSlots,
  type Regimen,
  selectMedicationPlan,
} from './regimens';

export type DoseChange = {
  medication: Medication;
  /** `change` is one of amount or frequency. A change of time or zone alone is none. */
  kind: 'start' | 'change' | 'stop' | 'resume';
  /** The date of the first dose that differs. */
  date: LocalDate;
  before: Regimen;
  after: Regimen;
};

/** The days from an instant's UTC date on which its first effect can fall, in any zone. */
const STOP_DATE_OFFSETS = [-1, 0, 1, 2];

/** Every date on which a regimen of `plan` can differ from the day before, oldest first. */
export const listCandidateDates = ({ slots, stops }: Plan): LocalDate[] => {
  const stopDates = stops
    .flatMap(stop => [stop.stoppedAt, stop.resumedAt ?? stop.stoppedAt])
    .flatMap(instant => STOP_DATE_OFFSETS.map(offset => addDays(instant.slice(0, 10), offset)));
  return [...new Set([...slots.map(slot => slot.startDate), ...stopDates])].sort();
};

const getChangeKind = (before: Regimen, after: Regimen, isFirst: boolean): DoseChange['kind'] => {
  if (before.length === 0) {
    return isFirst ? 'start' : 'resume';
  }
  return after.length === 0 ? 'stop' : 'change';
};

/** The past and planned changes of one medication, oldest first. */
export const listMedicationChanges = (plan: Plan, medication: Medication): DoseChange[] => {
  const ownPlan = selectMedicationPlan(plan, medication.id);
  const changes: DoseChange[] = [];

  for (const date of listCandidateDates(ownPlan)) {
    const previousDate = addDays(date, -1);
    const isAlreadyListed =
      changes.at(-1)?.date === previousDate &&
      isTransitionDate(ownPlan, medication.id, previousDate);
    const before = getExactRegimen(ownPlan, medication.id, previousDate);
    const after = getRegimen(ownPlan, medication.id, date);
    if (!isAlreadyListed && listChangedSlots(before, after).length > 0) {
      const kind = getChangeKind(before, after, changes.length === 0);
      changes.push({ medication, kind, date, before, after });
    }
  }
  return changes;
};

/** The past and planned changes of every medication, oldest first. */
export const listDoseChanges = (plan: Plan): DoseChange[] =>
  sortBy(
    plan.medications.flatMap(medication => listMedicationChanges(plan, medication)),
    change => change.date + change.medication.name.toLowerCase(),
  );

/** True for the first scheduled dose of a medication that was already being taken. */
export const isBackdatedStart = ({ kind, date, medication }: DoseChange): boolean =>
  kind === 'start' && medication.startDate < addDays(date, -1);
