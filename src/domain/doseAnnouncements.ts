import { addDays } from './dates';
import type { Plan, ScheduleSlot } from './records';
import { getExactRegimen } from './regimens';
import {
  findVersionInForce,
  groupVersionsBySeries,
  isDoseDate,
  type ScheduledDose,
} from './schedule';

/** The amount of the series' previous dose when it differs from this one's, and otherwise null. */
export const findReplacedAmount = (slots: ScheduleSlot[], dose: ScheduledDose): number | null => {
  const versions = groupVersionsBySeries(slots).get(dose.seriesId) ?? [];
  for (let date = addDays(dose.localDate, -1); ; date = addDays(date, -1)) {
    const version = findVersionInForce(versions, date);
    if (!version) {
      return null;
    }
    if (isDoseDate(version, date)) {
      return version.doseAmount === dose.amount ? null : version.doseAmount;
    }
  }
};

/** True for the first dose at a time that is added to a running medication, as a step can do. */
export const isAddedDose = (
  plan: Plan,
  { medication, seriesId, localDate }: ScheduledDose,
): boolean => {
  const getEarlierRegimen = (dayCount: number): ScheduleSlot[] =>
    getExactRegimen(plan, medication.id, addDays(localDate, -dayCount));
  // A medication that began in the middle of the previous date adds nothing with its first morning.
  return (
    getEarlierRegimen(1).every(slot => slot.seriesId !== seriesId) &&
    getEarlierRegimen(2).length > 0
  );
};
