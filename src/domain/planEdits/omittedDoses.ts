import { groupBy, sortBy } from '../collections';
import { DAY_MS, toTime } from '../dates';
import { type Dose, isDoseOpen } from '../doses';
import type { Plan } from '../records';
import { isSingleDoseStop, SINGLE_DOSE_STOP_MS } from '../schedule';
import { getTimeOfDay, resolveWallClock } from '../timezones';
import { type EditContext, listNearDoses } from './editContext';
import { addStop } from './stops';

// A switch far to the east shortens a day by more than the gap between two doses. The later dose
// would then fall on or before the earlier one, so a single-dose stop omits it.

/** The share of the usual gap under which two doses would amount to a double dose. */
const OVERLAP_GAP_RATIO = 0.25;

/** The time that the dose would have if every dose were in one zone. */
const getNominalTime = ({ localDate, scheduledTime, timezone }: Dose): number =>
  resolveWallClock(localDate, getTimeOfDay(scheduledTime, timezone), 'UTC');

/**
 * True when `dose` nearly coincides with `previousDose`, and the switch removes at least half of
 * `dosingIntervalMs`. Two times that are always close together survive a small shift.
 */
const isOverlapping = (previousDose: Dose, dose: Dose, dosingIntervalMs: number): boolean => {
  const gapMs = dose.scheduledTime - previousDose.scheduledTime;
  const usualGapMs = getNominalTime(dose) - getNominalTime(previousDose);
  return (
    gapMs < Math.min(usualGapMs, dosingIntervalMs) * OVERLAP_GAP_RATIO &&
    usualGapMs - gapMs >= dosingIntervalMs / 2
  );
};

/** `medicationDoses` are those of one medication. A skipped or missed dose overlaps no other. */
const listOverlappingDoses = (medicationDoses: Dose[]): Dose[] => {
  const doses = sortBy(medicationDoses, getNominalTime);
  const dosingIntervalMs = DAY_MS / new Set(doses.map(dose => dose.seriesId)).size;
  const overlappingDoses: Dose[] = [];
  let previousDose: Dose | undefined;

  for (const dose of doses) {
    if (previousDose && isDoseOpen(dose) && isOverlapping(previousDose, dose, dosingIntervalMs)) {
      overlappingDoses.push(dose);
    } else if (isDoseOpen(dose) || dose.status === 'taken') {
      previousDose = dose;
    }
  }
  return overlappingDoses;
};

export const omitOverlappingDoses = (plan: Plan, context: EditContext): Plan =>
  [...groupBy(listNearDoses(plan, context), dose => dose.medication.id).values()]
    .flatMap(listOverlappingDoses)
    .reduce(
      (editedPlan, { medication, seriesId, scheduledTime }) =>
        addStop(
          editedPlan,
          { medicationId: medication.id, seriesId },
          scheduledTime,
          scheduledTime + SINGLE_DOSE_STOP_MS,
        ),
      plan,
    );

/** Brings back the omitted doses whose time is after `time`. */
export const restoreOmittedDoses = (plan: Plan, time = -Infinity): Plan => ({
  ...plan,
  stops: plan.stops.filter(stop => !isSingleDoseStop(stop) || toTime(stop.stoppedAt) <= time),
});

export const listUnmatchedDoses = (doses: Dose[], otherDoses: Dose[]): Dose[] =>
  doses.filter(dose => otherDoses.every(other => other.key !== dose.key));

/** The doses near `context.now` that a single-dose stop cancels, soonest first. */
export const listOmittedDoses = (plan: Plan, context: EditContext): Dose[] =>
  plan.stops.some(isSingleDoseStop)
    ? listUnmatchedDoses(
        listNearDoses(restoreOmittedDoses(plan), context),
        listNearDoses(plan, context),
      )
    : [];
