import { sortBy } from '../collections';
import { addDays, toInstant } from '../dates';
import { listCandidateDates } from '../doseChanges';
import type { LocalDate, Plan } from '../records';
import {
  isTransitionDate,
  listChangedSlots,
  listVersionsInForce,
  type Regimen,
  selectMedicationPlan,
} from '../regimens';
import { isSingleDoseStop, listScheduledDoses } from '../schedule';
import {
  type EditContext,
  getDayStart,
  getLaterDate,
  getNearRange,
  hasFields,
} from './editContext';
import { getCurrentDate, listRunningSlots } from './runningSeries';
import { addStop, endStops, isStoppedIndefinitely } from './stops';
import { type DoseTime, listVersions, putVersion } from './versions';

/** The whole regimen from `date` until the next step. */
export type DoseStep = { date: LocalDate; regimen: Regimen };

export type StepSchedule = {
  /** The regimen that the steps start from. `date` is the earliest date that a step can have. */
  base: DoseStep;
  steps: DoseStep[];
};

export type StepInput = { date: LocalDate; intervalDays: number; times: DoseTime[] };

export type StepEdit = {
  medicationId: string;
  /** The date of the step to remove or replace. */
  removedDate: LocalDate | null;
  addedStep: StepInput | null;
};

/** True when a time or zone changes on `date` and no dosage does. */
const isTimeEditDate = (plan: Plan, medicationId: string, date: LocalDate): boolean => {
  const [before, after] = [addDays(date, -1), date].map(day =>
    listRunningSlots(plan, medicationId, day),
  );
  return (
    listChangedSlots(before, after).length === 0 &&
    after.some(({ seriesId, timeOfDay, timezone }) =>
      before.every(slot => !hasFields(slot, { seriesId, timeOfDay, timezone })),
    )
  );
};

const getBaseStep = (plan: Plan, medicationId: string, now: number): DoseStep => {
  // After a switch to a zone further west, a dose dated tomorrow can be past already.
  const currentDate = listScheduledDoses(plan, getNearRange(now))
    .filter(dose => dose.scheduledTime <= now)
    .map(dose => dose.localDate)
    .reduce(getLaterDate, getCurrentDate(plan, medicationId, now));
  // An edit starts in two days only when tomorrow's dose is already answered.
  const isTomorrowFixed =
    isTransitionDate(plan, medicationId, currentDate) ||
    isTimeEditDate(plan, medicationId, addDays(currentDate, 2));
  const lastDate = addDays(currentDate, isTomorrowFixed ? 1 : 0);
  const date = addDays(lastDate, 1);
  const nextSlots = listVersionsInForce(plan.slots, date);
  // An edit of time, weekdays or zone that starts on `date` must outlive a step with that date.
  const regimen = listRunningSlots(plan, medicationId, lastDate).map(slot => {
    const next = nextSlots.find(({ seriesId }) => seriesId === slot.seriesId) ?? slot;
    const { doseAmount, intervalDays } = slot;
    const { anchorDate } = next.intervalDays === intervalDays ? next : slot;
    return { ...next, doseAmount, intervalDays, anchorDate };
  });
  return { date, regimen };
};

export const getStepSchedule = (plan: Plan, medicationId: string, now: number): StepSchedule => {
  const ownPlan = selectMedicationPlan(plan, medicationId);
  const base = getBaseStep(ownPlan, medicationId, now);
  const steps: DoseStep[] = [];
  for (const date of listCandidateDates(ownPlan).filter(candidate => candidate >= base.date)) {
    const regimen = listRunningSlots(ownPlan, medicationId, date);
    if (listChangedSlots((steps.at(-1) ?? base).regimen, regimen).length > 0) {
      steps.push({ date, regimen });
    }
  }
  return { base, steps };
};

/** Removes the versions and the series stops that take effect on `date` or later. */
const clearSteps = (plan: Plan, medicationId: string, date: LocalDate, timezone: string): Plan => {
  const boundary = toInstant(getDayStart(date, timezone));
  return {
    ...plan,
    slots: plan.slots.filter(slot => slot.medicationId !== medicationId || slot.startDate < date),
    stops: plan.stops.flatMap(stop => {
      if (stop.medicationId !== medicationId || stop.seriesId === null || isSingleDoseStop(stop)) {
        return stop;
      }
      if (stop.stoppedAt >= boundary) {
        return [];
      }
      return stop.resumedAt !== null && stop.resumedAt >= boundary
        ? { ...stop, resumedAt: null }
        : stop;
    }),
  };
};

const writeStep = (
  initialPlan: Plan,
  medicationId: string,
  { date, regimen }: DoseStep,
  timezone: string,
): Plan => {
  const time = getDayStart(date, timezone);
  let plan = initialPlan;

  for (const slot of regimen) {
    const version = listVersions(plan, slot.seriesId).at(-1);
    const { id, startDate, updatedAt } = slot;
    if (!version || !hasFields({ ...version, id, startDate, updatedAt }, slot)) {
      plan = putVersion(plan, slot, date);
    }
    plan = endStops(plan, slot, time);
  }
  for (const slot of listVersionsInForce(selectMedicationPlan(plan, medicationId).slots, date)) {
    const isRunning = regimen.some(({ seriesId }) => seriesId === slot.seriesId);
    if (!isRunning && !isStoppedIndefinitely(plan, slot, time)) {
      plan = addStop(plan, slot, time);
    }
  }
  return plan;
};

/** A step that keeps the interval keeps its rhythm. A new interval counts from the step's date. */
export const createStep = (
  { date, intervalDays, times }: StepInput,
  { base, steps }: StepSchedule,
): DoseStep => {
  const earlierSlots = [base, ...steps.filter(step => step.date < date)].flatMap(
    step => step.regimen,
  );
  return {
    date,
    regimen: times.map(time => {
      const previous = earlierSlots.at(-1);
      if (!previous) {
        throw new RangeError(`no series runs before step date ${date}`);
      }
      const anchorDate =
        previous.intervalDays === intervalDays ? (previous.anchorDate ?? previous.startDate) : date;
      return { ...previous, ...time, intervalDays, anchorDate };
    }),
  };
};

/** Adds, replaces or removes one step. Every other step keeps its date and amounts. */
export const applyStepEdit = (
  plan: Plan,
  { medicationId, removedDate, addedStep }: StepEdit,
  { now, timezone }: EditContext,
): Plan => {
  const { base, steps: storedSteps } = getStepSchedule(plan, medicationId, now);
  const steps = storedSteps.filter(({ date }) => date !== removedDate && date !== addedStep?.date);
  if (addedStep) {
    if (addedStep.date < base.date) {
      throw new RangeError(`step date ${addedStep.date} is before the earliest date ${base.date}`);
    }
    steps.push(createStep(addedStep, { base, steps }));
  }
  const timeline = steps.some(step => step.date === base.date) ? steps : [base, ...steps];
  const scheduleTimezone = base.regimen.at(0)?.timezone ?? timezone;
  return sortBy(timeline, step => step.date).reduce(
    (writtenPlan, step) => writeStep(writtenPlan, medicationId, step, scheduleTimezone),
    clearSteps(plan, medicationId, base.date, scheduleTimezone),
  );
};
