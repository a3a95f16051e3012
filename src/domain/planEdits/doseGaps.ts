import { sortBy } from '../collections';
import { addDays, toTime } from '../dates';
import { type Dose, isDoseOpen, listDoses } from '../doses';
import type { LocalDate, Medication, Plan } from '../records';
import { selectMedicationPlan } from '../regimens';
import type { EditContext } from './editContext';
import { listOmittedDoses } from './omittedDoses';

export type DoseGap = {
  medication: Medication;
  earlierDose: Dose;
  laterDose: Dose;
  gapMs: number;
  usualGapMs: number;
};

const MIN_GAP_RATIO = 0.5;
const MAX_GAP_RATIO = 1.5;

/** When the dose was really taken, or else when it is scheduled. */
export const getDoseTime = ({ decidingLog, scheduledTime }: Dose): number =>
  decidingLog?.status === 'taken' ? toTime(decidingLog.actedAt) : scheduledTime;

/** The doses of one medication, far enough either side of `date` to hold two of each series. */
export const listDosesAround = (
  plan: Plan,
  medicationId: string,
  date: LocalDate,
  { logs, now }: EditContext,
): Dose[] => {
  const ownPlan = selectMedicationPlan(plan, medicationId);
  const dayCount = 2 * Math.max(7, ...ownPlan.slots.map(slot => slot.intervalDays));
  return listDoses(
    ownPlan,
    logs,
    { from: addDays(date, -dayCount), to: addDays(date, dayCount) },
    now,
  );
};

const listChangedGaps = (oldDoses: Dose[], newDoses: Dose[], omittedDoses: Dose[]): DoseGap[] => {
  // Doses that an edit adds or removes are no change of time.
  const oldTimes = new Map(oldDoses.map(dose => [dose.key, dose.scheduledTime]));
  const keptDoses = newDoses.filter(dose => oldTimes.has(dose.key));
  const keptKeys = new Set([...keptDoses, ...omittedDoses].map(dose => dose.key));
  const usualDoses = oldDoses.filter(dose => keptKeys.has(dose.key));
  const isMoved = (dose: Dose): boolean => oldTimes.get(dose.key) !== dose.scheduledTime;

  return keptDoses.slice(1).flatMap((laterDose, index) => {
    const earlierDose = keptDoses[index];
    const usualIndex = usualDoses.findIndex(dose => dose.key === earlierDose.key);
    const usualNextDose = usualDoses.at(usualIndex + 1);
    if (!usualNextDose || !isDoseOpen(laterDose) || ![earlierDose, laterDose].some(isMoved)) {
      return [];
    }
    return {
      medication: laterDose.medication,
      earlierDose,
      laterDose,
      gapMs: Math.abs(laterDose.scheduledTime - getDoseTime(earlierDose)),
      usualGapMs: usualNextDose.scheduledTime - usualDoses[usualIndex].scheduledTime,
    };
  });
};

/** Each medication's first gap near `date` that is under half or over 1.5 times the usual one. */
export const listUnusualGaps = (
  oldPlan: Plan,
  newPlan: Plan,
  date: LocalDate,
  context: EditContext,
): DoseGap[] =>
  sortBy(newPlan.medications, medication => medication.name).flatMap(
    ({ id }) =>
      listChangedGaps(
        listDosesAround(oldPlan, id, date, context),
        listDosesAround(newPlan, id, date, context),
        listOmittedDoses(newPlan, context),
      ).find(
        ({ gapMs, usualGapMs }) =>
          gapMs < usualGapMs * MIN_GAP_RATIO || gapMs > usualGapMs * MAX_GAP_RATIO,
      ) ?? [],
  );
