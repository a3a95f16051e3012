import { sortBy } from '../collections';
import { ALL_WEEKDAYS, DAY_MS, toInstant, toTime } from '../dates';
import type { LocalDate, Medication, Plan, ScheduleSlot, TimeOfDay } from '../records';
import { listVersionsInForce, selectMedicationPlan } from '../regimens';
import { groupVersionsBySeries } from '../schedule';
import { getLocalDate } from '../timezones';
import { type EditContext, getLaterDate, listNearDoses } from './editContext';
import { getCurrentDate, listEditableSlots } from './runningSeries';
import {
  addStop,
  getStopTime,
  isStoppedIndefinitely,
  reconcileMedicationStops,
  resumeSchedule,
} from './stops';
import {
  type DayPattern,
  type DoseTime,
  editSeries,
  putVersion,
  type SeriesFields,
  startSeries,
} from './versions';

/** Only what the user changed, so that it merges with what another phone has synced meanwhile. */
export type MedicationEdit = {
  /** An id that the plan lacks creates the medication. */
  medicationId: string;
  fields?: Partial<Omit<Medication, 'id' | 'updatedAt' | 'createdAt' | 'supplyCountedAt'>>;
  pattern?: Partial<DayPattern>;
  changedTimes?: (Pick<DoseTime, 'seriesId'> & Partial<DoseTime>)[];
  addedTimes?: DoseTime[];
  removedSeriesIds?: string[];
  /** Starts the added times today even where that makes them missed. */
  includesEarlierDoses?: boolean;
};

export const createBlankMedication = (id: string, { now, timezone }: EditContext): Medication => ({
  id,
  updatedAt: toInstant(now),
  createdAt: toInstant(now),
  name: '',
  strength: null,
  unit: 'mg',
  category: 'scheduled',
  archived: false,
  startDate: getLocalDate(now, timezone),
  endDate: null,
  articleUrl: null,
  concentrationMgPerMl: null,
  supplyAmount: null,
  supplyCountedAt: null,
  expiryDate: null,
});

/** True once a dose of the medication has come due or been answered. */
export const hasScheduleBegun = (
  plan: Plan,
  medicationId: string,
  context: EditContext,
): boolean => {
  const ownPlan = selectMedicationPlan(plan, medicationId);
  return (
    ownPlan.slots.some(slot => slot.startDate < getLocalDate(context.now, slot.timezone)) ||
    listNearDoses(ownPlan, context).some(
      dose => dose.logs.length > 0 || dose.scheduledTime <= context.now,
    )
  );
};

const getFirstDate = (medication: Medication, context: EditContext): LocalDate =>
  getLaterDate(medication.startDate, getLocalDate(context.now, context.timezone));

/** Moves the first versions of a schedule that has not begun. Later steps keep their dates. */
const moveScheduleStart = (plan: Plan, medication: Medication, context: EditContext): Plan => {
  const firstDate = getFirstDate(medication, context);
  const firstSlots = listEditableSlots(plan, medication.id, context);
  const lastMovedDate = firstSlots
    .map(slot => slot.startDate)
    .reduce(
      getLaterDate,
      getLaterDate(firstDate, getCurrentDate(plan, medication.id, context.now)),
    );
  const slots = plan.slots.filter(
    slot => slot.medicationId !== medication.id || slot.startDate > lastMovedDate,
  );
  return firstSlots.reduce(
    (movedPlan, slot) =>
      startSeries(movedPlan, { ...slot, anchorDate: medication.startDate }, firstDate, context),
    { ...plan, slots },
  );
};

const getClockDistance = (timeOfDay: TimeOfDay, otherTimeOfDay: TimeOfDay): number => {
  const distance = Math.abs(
    toTime(`1970-01-01T${timeOfDay}Z`) - toTime(`1970-01-01T${otherTimeOfDay}Z`),
  );
  return Math.min(distance, DAY_MS - distance);
};

const findNearestStoppedSlot = (
  plan: Plan,
  medicationId: string,
  timeOfDay: TimeOfDay,
  now: number,
): ScheduleSlot | undefined => {
  const { slots } = selectMedicationPlan(plan, medicationId);
  const stoppedSlots = listVersionsInForce(slots, getCurrentDate(plan, medicationId, now)).filter(
    slot => isStoppedIndefinitely(plan, slot, now),
  );
  return sortBy(stoppedSlots, slot => getClockDistance(slot.timeOfDay, timeOfDay))[0];
};

/** Reuses a stopped series if there is one, so that remove-then-add never prompts twice a day. */
const addTime = (
  plan: Plan,
  medication: Medication,
  { seriesId, ...fields }: SeriesFields & DoseTime,
  includesEarlierDoses: boolean,
  context: EditContext,
): Plan => {
  const stoppedSlot = findNearestStoppedSlot(plan, medication.id, fields.timeOfDay, context.now);
  if (stoppedSlot) {
    const resumedPlan = resumeSchedule(plan, stoppedSlot, context.now);
    return editSeries(resumedPlan, stoppedSlot.seriesId, fields, context);
  }
  const slot = {
    ...fields,
    seriesId,
    medicationId: medication.id,
    updatedAt: toInstant(context.now),
  };
  const firstDate = getFirstDate(medication, context);
  return includesEarlierDoses
    ? putVersion(plan, slot, firstDate)
    : startSeries(plan, slot, firstDate, context);
};

const getDayPattern = (plan: Plan, medication: Medication, context: EditContext): DayPattern => {
  const slot = listEditableSlots(plan, medication.id, context).at(0);
  return {
    weekdays: slot?.weekdays ?? ALL_WEEKDAYS,
    intervalDays: slot?.intervalDays ?? 1,
    anchorDate: slot ? (slot.anchorDate ?? slot.startDate) : medication.startDate,
  };
};

const applyTimeEdits = (
  initialPlan: Plan,
  medication: Medication,
  edit: MedicationEdit,
  context: EditContext,
): Plan => {
  const { pattern, changedTimes = [], addedTimes = [], removedSeriesIds = [] } = edit;
  const sharedFields = {
    ...getDayPattern(initialPlan, medication, context),
    ...pattern,
    timezone: context.timezone,
  };
  let plan = initialPlan;

  for (const seriesId of removedSeriesIds) {
    const scope = { medicationId: medication.id, seriesId };
    plan = addStop(plan, scope, getStopTime(plan, scope, context));
  }
  const { slots } = selectMedicationPlan(plan, medication.id);
  for (const seriesId of groupVersionsBySeries(slots).keys()) {
    const changedTime = changedTimes.find(time => time.seriesId === seriesId);
    plan = editSeries(plan, seriesId, { ...pattern, ...changedTime }, context);
  }
  // The time nearest to a stopped series gets the first choice of one.
  const sortedTimes = sortBy(addedTimes, ({ timeOfDay }) => {
    const stoppedSlot = findNearestStoppedSlot(plan, medication.id, timeOfDay, context.now);
    return getClockDistance(stoppedSlot?.timeOfDay ?? timeOfDay, timeOfDay);
  });
  for (const time of sortedTimes) {
    const fields = { ...sharedFields, ...time };
    plan = addTime(plan, medication, fields, edit.includesEarlierDoses ?? false, context);
  }
  return plan;
};

export const applyMedicationEdit = (
  initialPlan: Plan,
  edit: MedicationEdit,
  context: EditContext,
): Plan => {
  const { medicationId, fields = {} } = edit;
  const storedMedication = initialPlan.medications.find(({ id }) => id === medicationId);
  const medication = {
    ...(storedMedication ?? createBlankMedication(medicationId, context)),
    ...fields,
  };
  if (fields.supplyAmount !== undefined) {
    medication.supplyCountedAt = fields.supplyAmount === null ? null : toInstant(context.now);
  }
  const otherMedications = initialPlan.medications.filter(other => other !== storedMedication);
  let plan = { ...initialPlan, medications: [...otherMedications, medication] };

  if (fields.startDate !== undefined && !hasScheduleBegun(plan, medicationId, context)) {
    plan = moveScheduleStart(plan, medication, context);
  }
  const hasSchedule =
    medication.category === 'scheduled' ||
    plan.slots.some(slot => slot.medicationId === medicationId);
  if (hasSchedule && ['archived', 'category', 'endDate'].some(key => key in fields)) {
    plan = reconcileMedicationStops(plan, medication, context);
  }
  return applyTimeEdits(plan, medication, edit, context);
};
