import { groupBy, indexById, sortBy } from './collections';
import { countDaysBetween, getWeekday, listDates, toTime } from './dates';
import type { DateRange, LocalDate, Medication, Plan, ScheduleSlot, ScheduleStop } from './records';
import { resolveWallClock } from './timezones';

/** The dose of one series on one date. */
export type ScheduledDose = {
  key: string;
  medication: Medication;
  seriesId: string;
  slotId: string | null;
  localDate: LocalDate;
  timezone: string;
  scheduledTime: number;
  amount: number;
};

export const getDoseKey = (seriesId: string, localDate: LocalDate): string =>
  `${seriesId}:${localDate}`;

/** Maps each series id to its versions, oldest first. */
export const groupVersionsBySeries = (slots: ScheduleSlot[]): Map<string, ScheduleSlot[]> =>
  groupBy(
    sortBy(slots, slot => slot.startDate),
    slot => slot.seriesId,
  );

/** `versions` are those of one series, oldest first. */
export const findVersionInForce = (
  versions: ScheduleSlot[],
  date: LocalDate,
): ScheduleSlot | undefined => versions.findLast(version => version.startDate <= date);

export const isDoseDate = (slot: ScheduleSlot, date: LocalDate): boolean =>
  slot.weekdays.includes(getWeekday(date)) &&
  countDaysBetween(slot.anchorDate ?? slot.startDate, date) % slot.intervalDays === 0;

/** The stops of the slot's series and of its whole medication. */
export const listStopsForSlot = (stops: ScheduleStop[], slot: ScheduleSlot): ScheduleStop[] =>
  stops.filter(
    stop =>
      stop.medicationId === slot.medicationId &&
      (stop.seriesId === null || stop.seriesId === slot.seriesId),
  );

/** A stop of this length cancels the one dose at `stoppedAt`, and is no change of regimen. */
export const SINGLE_DOSE_STOP_MS = 1;

export const isSingleDoseStop = ({ stoppedAt, resumedAt }: ScheduleStop): boolean =>
  resumedAt !== null && toTime(resumedAt) - toTime(stoppedAt) === SINGLE_DOSE_STOP_MS;

export const isStoppedAt = (stops: ScheduleStop[], time: number): boolean =>
  stops.some(
    stop =>
      toTime(stop.stoppedAt) <= time && (stop.resumedAt === null || time < toTime(stop.resumedAt)),
  );

export const sortDoses = <Item extends ScheduledDose>(doses: Item[]): Item[] =>
  sortBy(
    sortBy(doses, dose => dose.medication.name.toLowerCase() + dose.key),
    dose => dose.scheduledTime,
  );

/** Expands the plan over `range`, soonest first. Only versions and stops decide what is due. */
export const listScheduledDoses = (plan: Plan, range: DateRange): ScheduledDose[] => {
  const medicationsById = indexById(plan.medications);
  const dates = listDates(range);
  const doses: ScheduledDose[] = [];

  for (const [seriesId, versions] of groupVersionsBySeries(plan.slots)) {
    // Sync can deliver a slot before its medication.
    const medication = medicationsById.get(versions[0].medicationId);
    if (!medication) {
      continue;
    }
    const stops = listStopsForSlot(plan.stops, versions[0]);

    for (const localDate of dates) {
      const slot = findVersionInForce(versions, localDate);
      if (!slot || !isDoseDate(slot, localDate)) {
        continue;
      }
      const scheduledTime = resolveWallClock(localDate, slot.timeOfDay, slot.timezone);
      if (!isStoppedAt(stops, scheduledTime)) {
        doses.push({
          key: getDoseKey(seriesId, localDate),
          medication,
          seriesId,
          slotId: slot.id,
          localDate,
          timezone: slot.timezone,
          scheduledTime,
          amount: slot.doseAmount,
        });
      }
    }
  }
  return sortDoses(doses);
};
