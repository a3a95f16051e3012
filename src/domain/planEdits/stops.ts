import { addDays, toInstant, toTime } from '../dates';
import { isDoseOpen, MISSED_AFTER_MS } from '../doses';
import { createRandomId } from '../recordIds';
import type { Medication, Plan, ScheduleStop } from '../records';
import { selectMedicationPlan } from '../regimens';
import { isSingleDoseStop } from '../schedule';
import { type EditContext, getDayStart, listNearDoses } from './editContext';

/** One series, or the whole medication when `seriesId` is null. */
export type StopScope = Pick<ScheduleStop, 'medicationId' | 'seriesId'>;

/** Leaves out single-dose stops, which only a zone switch adds or removes. */
export const listScopeStops = (plan: Plan, scope: StopScope): ScheduleStop[] =>
  plan.stops.filter(
    stop =>
      stop.medicationId === scope.medicationId &&
      stop.seriesId === scope.seriesId &&
      !isSingleDoseStop(stop),
  );

export const isStoppedIndefinitely = (plan: Plan, scope: StopScope, time: number): boolean =>
  listScopeStops(plan, scope).some(
    stop => stop.resumedAt === null && toTime(stop.stoppedAt) <= time,
  );

export const addStop = (
  plan: Plan,
  { medicationId, seriesId }: StopScope,
  time: number,
  resumeTime?: number,
): Plan => {
  const stoppedAt = toInstant(time);
  const resumedAt = resumeTime === undefined ? null : toInstant(resumeTime);
  const stop = { medicationId, seriesId, stoppedAt, resumedAt };
  return {
    ...plan,
    stops: [...plan.stops, { ...stop, id: createRandomId(), updatedAt: stoppedAt }],
  };
};

/** Early enough to cancel the open doses, and never early enough to erase a missed one. */
export const getStopTime = (plan: Plan, scope: StopScope, context: EditContext): number => {
  const doses = listNearDoses(selectMedicationPlan(plan, scope.medicationId), context).filter(
    dose => scope.seriesId === null || dose.seriesId === scope.seriesId,
  );
  const lastMissedDose = doses.findLast(dose => dose.status === 'missed' && !dose.decidingLog);
  const firstOpenDose = doses.find(
    dose => isDoseOpen(dose) && dose.scheduledTime > (lastMissedDose?.scheduledTime ?? -Infinity),
  );
  return Math.min(context.now, firstOpenDose?.scheduledTime ?? Infinity);
};

/** Ends each stop of `scope` that lasts beyond `time`, and drops those from `dropTime` onwards. */
export const endStops = (plan: Plan, scope: StopScope, time: number, dropTime = time): Plan => {
  const lastingStops = listScopeStops(plan, scope).filter(
    stop => stop.resumedAt === null || toTime(stop.resumedAt) > time,
  );
  const stops = plan.stops.flatMap(stop => {
    if (!lastingStops.includes(stop)) {
      return stop;
    }
    return toTime(stop.stoppedAt) >= dropTime ? [] : { ...stop, resumedAt: toInstant(time) };
  });
  return { ...plan, stops };
};

/**
 * Resumes at `now`. A stop too recent to hide a missed dose is dropped instead, so that undoing
 * an archive brings back the open dose that it cancelled.
 */
export const resumeSchedule = (plan: Plan, scope: StopScope, now: number): Plan =>
  endStops(plan, scope, now, now - MISSED_AFTER_MS + 1);

/** When the medication's own fields say that its doses end. Null if they go on. */
const getEndTime = (medication: Medication, timezone: string): number | null => {
  if (medication.archived || medication.category !== 'scheduled') {
    return -Infinity;
  }
  return medication.endDate === null ? null : getDayStart(addDays(medication.endDate, 1), timezone);
};

/** Makes the whole-medication stops agree with its archived flag, category and end date. */
export const reconcileMedicationStops = (
  plan: Plan,
  medication: Medication,
  context: EditContext,
): Plan => {
  const scope = { medicationId: medication.id, seriesId: null };
  const endTime = getEndTime(medication, context.timezone);
  if (endTime === null || endTime > context.now) {
    const resumedPlan = resumeSchedule(plan, scope, context.now);
    return endTime === null ? resumedPlan : addStop(resumedPlan, scope, endTime);
  }
  return isStoppedIndefinitely(plan, scope, context.now)
    ? plan
    : addStop(plan, scope, Math.max(endTime, getStopTime(plan, scope, context)));
};
