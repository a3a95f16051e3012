import { sortBy } from '../collections';
import { addDays } from '../dates';
import { type Dose, isDoseOpen } from '../doses';
import { deriveSlotId } from '../recordIds';
import type { LocalDate, Plan, ScheduleSlot } from '../records';
import { findVersionInForce, isStoppedAt, listStopsForSlot } from '../schedule';
import { getLocalDate } from '../timezones';
import { type EditContext, getLaterDate, hasFields, listNearDoses } from './editContext';
import { listOmittedDoses } from './omittedDoses';

export type DayPattern = Pick<ScheduleSlot, 'weekdays' | 'intervalDays' | 'anchorDate'>;
export type DoseTime = Pick<ScheduleSlot, 'seriesId' | 'timeOfDay' | 'doseAmount'>;
export type SeriesFields = DayPattern & Pick<ScheduleSlot, 'timeOfDay' | 'timezone' | 'doseAmount'>;

/** The versions of one series, oldest first. */
export const listVersions = (plan: Plan, seriesId: string): ScheduleSlot[] =>
  sortBy(
    plan.slots.filter(slot => slot.seriesId === seriesId),
    slot => slot.startDate,
  );

/** Adds `slot` as the version of its series from `startDate`, in place of one with that date. */
export const putVersion = (
  plan: Plan,
  slot: Omit<ScheduleSlot, 'id' | 'startDate'>,
  startDate: LocalDate,
): Plan => {
  const id = deriveSlotId(slot.seriesId, startDate);
  return {
    ...plan,
    slots: [...plan.slots.filter(other => other.id !== id), { ...slot, id, startDate }],
  };
};

const listSeriesDoses = (
  plan: Plan,
  seriesId: string,
  from: LocalDate,
  context: EditContext,
): Dose[] =>
  listNearDoses({ ...plan, slots: listVersions(plan, seriesId) }, context).filter(
    dose => dose.seriesId === seriesId && dose.localDate >= from,
  );

/** The first date, from today, on which no dose of the series is logged, missed or omitted. */
export const getFirstEditableDate = (
  plan: Plan,
  seriesId: string,
  context: EditContext,
): LocalDate => {
  const versions = listVersions(plan, seriesId);
  const today = getLocalDate(context.now, versions[versions.length - 1].timezone);
  const closedDoses = listSeriesDoses(plan, seriesId, today, context).filter(
    dose => !isDoseOpen(dose),
  );
  const omittedDoses = listOmittedDoses(plan, context).filter(dose => dose.seriesId === seriesId);
  return [...closedDoses, ...omittedDoses]
    .map(dose => addDays(dose.localDate, 1))
    .reduce(getLaterDate, getLaterDate(today, versions[0].startDate));
};

/** Runs `applyEdit` from the first date, `firstDate` or later, on which it invents no past dose. */
const applyFromFirstSafeDate = (
  applyEdit: (startDate: LocalDate) => Plan,
  seriesId: string,
  firstDate: LocalDate,
  context: EditContext,
): Plan => {
  const plan = applyEdit(firstDate);
  const stops = listStopsForSlot(plan.stops, listVersions(plan, seriesId)[0]);
  const isStopped = isStoppedAt(stops, context.now);
  const isUnsafe = listSeriesDoses(plan, seriesId, firstDate, context).some(
    dose => dose.status === 'missed' || (isStopped && dose.scheduledTime < context.now),
  );
  return isUnsafe
    ? applyFromFirstSafeDate(applyEdit, seriesId, addDays(firstDate, 1), context)
    : plan;
};

/** Adds a version with `fields` changed. Later steps take every field except the amount. */
export const editSeries = (
  plan: Plan,
  seriesId: string,
  fields: Partial<SeriesFields>,
  context: EditContext,
  earliestDate?: LocalDate,
): Plan => {
  const versions = listVersions(plan, seriesId);

  const applyEdit = (startDate: LocalDate): Plan => {
    const slots = plan.slots.map(slot =>
      slot.seriesId === seriesId && slot.startDate > startDate
        ? { ...slot, ...fields, doseAmount: slot.doseAmount }
        : slot,
    );
    const version = findVersionInForce(versions, startDate) ?? versions[0];
    const anchorDate = version.anchorDate ?? version.startDate;
    return hasFields(version, fields)
      ? { ...plan, slots }
      : putVersion({ ...plan, slots }, { ...version, anchorDate, ...fields }, startDate);
  };

  // Another phone may have deleted the series, if it was part of a planned step.
  if (versions.length === 0) {
    return plan;
  }
  const editableDate = getFirstEditableDate(plan, seriesId, context);
  const firstDate = getLaterDate(editableDate, earliestDate ?? editableDate);
  return applyFromFirstSafeDate(applyEdit, seriesId, firstDate, context);
};

/** Starts a series on `firstDate`, or on the next date if its first dose would be missed. */
export const startSeries = (
  plan: Plan,
  slot: Omit<ScheduleSlot, 'id' | 'startDate'>,
  firstDate: LocalDate,
  context: EditContext,
): Plan =>
  applyFromFirstSafeDate(date => putVersion(plan, slot, date), slot.seriesId, firstDate, context);
