import { sortBy, sumBy } from './collections';
import { addDays } from './dates';
import type { LocalDate, Plan, ScheduleSlot } from './records';
import {
  findVersionInForce,
  groupVersionsBySeries,
  isSingleDoseStop,
  isStoppedAt,
  listStopsForSlot,
} from './schedule';
import { resolveWallClock } from './timezones';

/** The version of each running series of one medication, earliest time first. Empty if stopped. */
export type Regimen = ScheduleSlot[];

export const selectMedicationPlan = (plan: Plan, medicationId: string): Plan => ({
  medications: plan.medications.filter(medication => medication.id === medicationId),
  slots: plan.slots.filter(slot => slot.medicationId === medicationId),
  stops: plan.stops.filter(stop => stop.medicationId === medicationId),
});

/** The version of each series on `date`, stopped or not, earliest time first. */
export const listVersionsInForce = (slots: ScheduleSlot[], date: LocalDate): ScheduleSlot[] =>
  sortBy(
    [...groupVersionsBySeries(slots).values()].flatMap(
      versions => findVersionInForce(versions, date) ?? [],
    ),
    slot => slot.timeOfDay,
  );

/** The regimen exactly as it stands on `date`, which may be halfway through a change. */
export const getExactRegimen = (plan: Plan, medicationId: string, date: LocalDate): Regimen => {
  const { slots, stops } = selectMedicationPlan(plan, medicationId);
  return listVersionsInForce(slots, date).filter(
    slot =>
      !isStoppedAt(
        listStopsForSlot(stops, slot).filter(stop => !isSingleDoseStop(stop)),
        resolveWallClock(date, slot.timeOfDay, slot.timezone),
      ),
  );
};

/** Equal for two slots that are due on equally spaced days. */
export const getFrequencyKey = ({ weekdays, intervalDays }: ScheduleSlot): string =>
  `${sortBy(weekdays, weekday => weekday).join('')}/${intervalDays}`;

const getDosageKey = (slot: ScheduleSlot): string => `${slot.doseAmount}@${getFrequencyKey(slot)}`;

/** The slots of the series that start, stop, or change in amount or frequency. */
export const listChangedSlots = (before: Regimen, after: Regimen): ScheduleSlot[] => {
  const listUnmatched = (slots: Regimen, otherSlots: Regimen): ScheduleSlot[] =>
    slots.filter(
      slot =>
        !otherSlots.some(
          other => other.seriesId === slot.seriesId && getDosageKey(other) === getDosageKey(slot),
        ),
    );
  return [...listUnmatched(before, after), ...listUnmatched(after, before)];
};

/**
 * True when a change reaches the later doses on `date` and the earlier ones on the next date, as
 * an edit at midday does.
 */
export const isTransitionDate = (plan: Plan, medicationId: string, date: LocalDate): boolean => {
  const [previous, current, next] = [-1, 0, 1].map(offset =>
    getExactRegimen(plan, medicationId, addDays(date, offset)),
  );
  const firstSlots = listChangedSlots(previous, current);
  const secondSlots = listChangedSlots(current, next);
  return (
    firstSlots.length > 0 &&
    secondSlots.length > 0 &&
    secondSlots.every(second =>
      firstSlots.every(
        first => first.seriesId !== second.seriesId && second.timeOfDay < first.timeOfDay,
      ),
    )
  );
};

/** The regimen in force on `date`. A change that begins during that date counts as complete. */
export const getRegimen = (plan: Plan, medicationId: string, date: LocalDate): Regimen =>
  getExactRegimen(
    plan,
    medicationId,
    isTransitionDate(plan, medicationId, date) ? addDays(date, 1) : date,
  );

/** The total of a day on which every dose is due. */
export const getDailyAmount = (regimen: Regimen): number => sumBy(regimen, slot => slot.doseAmount);

/** The amount per calendar day, averaged over weekdays and intervals. */
export const getAverageDailyAmount = (regimen: Regimen): number =>
  sumBy(regimen, slot => (slot.doseAmount * slot.weekdays.length) / 7 / slot.intervalDays);
