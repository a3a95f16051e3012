import { sortBy } from '../collections';
import { addDays } from '../dates';
import type { LocalDate, Plan } from '../records';
import { listVersionsInForce, type Regimen, selectMedicationPlan } from '../regimens';
import { findVersionInForce, isStoppedAt } from '../schedule';
import { getLocalDate } from '../timezones';
import { type EditContext, getDayStart, getLaterDate } from './editContext';
import { listScopeStops } from './stops';
import { getFirstEditableDate, listVersions } from './versions';

/** The series that run at the end of `date`, whether or not the whole medication is stopped. */
export const listRunningSlots = (plan: Plan, medicationId: string, date: LocalDate): Regimen =>
  listVersionsInForce(selectMedicationPlan(plan, medicationId).slots, date).filter(
    slot =>
      !isStoppedAt(listScopeStops(plan, slot), getDayStart(addDays(date, 1), slot.timezone) - 1),
  );

/** Today in the schedule's zone, or the date of the first version if that is later. */
export const getCurrentDate = (plan: Plan, medicationId: string, now: number): LocalDate => {
  const slots = sortBy(selectMedicationPlan(plan, medicationId).slots, slot => slot.startDate);
  const today = getLocalDate(now, slots.at(-1)?.timezone ?? 'UTC');
  return getLaterDate(today, slots[0]?.startDate ?? today);
};

/**
 * The times of a medication as its form shows them: each with an edit that starts tomorrow
 * applied, and with the amount that a new edit would replace.
 */
export const listEditableSlots = (
  plan: Plan,
  medicationId: string,
  context: EditContext,
): Regimen => {
  const date = getCurrentDate(plan, medicationId, context.now);
  const runningSlots = [date, addDays(date, 1)].flatMap(runningDate =>
    listRunningSlots(plan, medicationId, runningDate),
  );
  const latestSlots = new Map(runningSlots.map(slot => [slot.seriesId, slot]));
  return sortBy([...latestSlots.values()], slot => slot.timeOfDay).map(slot => {
    const editDate = getFirstEditableDate(plan, slot.seriesId, context);
    const version = findVersionInForce(listVersions(plan, slot.seriesId), editDate) ?? slot;
    return version.startDate > slot.startDate
      ? version
      : { ...slot, doseAmount: version.doseAmount };
  });
};
