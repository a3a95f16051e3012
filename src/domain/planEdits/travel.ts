import { sortBy } from '../collections';
import { addDays, DAY_MS, toInstant, toTime } from '../dates';
import type { Instant, LocalDate, Plan, ScheduleSlot } from '../records';
import { selectMedicationPlan } from '../regimens';
import { groupVersionsBySeries, isSingleDoseStop, listScheduledDoses } from '../schedule';
import { getLocalDate, getTimeOfDay } from '../timezones';
import { type EditContext, getDayStart, listNearDoses } from './editContext';
import { listUnmatchedDoses, omitOverlappingDoses, restoreOmittedDoses } from './omittedDoses';
import { isStoppedIndefinitely } from './stops';
import { editSeries } from './versions';

const WEEKS_PER_YEAR = 53;

/** True when the two zones show the same clock for the coming year, as aliases do. */
export const areZonesEquivalent = (timezone: string, otherTimezone: string, now: number): boolean =>
  timezone === otherTimezone ||
  Array.from({ length: WEEKS_PER_YEAR }, (_, week) => now + week * 7 * DAY_MS).every(
    time =>
      getTimeOfDay(time, timezone) === getTimeOfDay(time, otherTimezone) &&
      getLocalDate(time, timezone) === getLocalDate(time, otherTimezone),
  );

/** The last version of each series that still has doses to come. */
export const listActiveSlots = (plan: Plan, now: number): ScheduleSlot[] =>
  [...groupVersionsBySeries(plan.slots).values()]
    .map(versions => versions[versions.length - 1])
    .filter(
      slot =>
        !isStoppedIndefinitely(plan, slot, now) &&
        !isStoppedIndefinitely(plan, { ...slot, seriesId: null }, now),
    );

/** The zone of the reminders, or null when they all follow `phoneTimezone`. */
export const findHomeTimezone = (plan: Plan, phoneTimezone: string, now: number): string | null =>
  [...new Set(listActiveSlots(plan, now).map(slot => slot.timezone))].find(
    timezone => !areZonesEquivalent(timezone, phoneTimezone, now),
  ) ?? null;

/**
 * Moves the planned stops and resumes, which lie at midnight, to midnight in `timezone`. Otherwise
 * a course would gain or lose a dose at its end.
 */
const moveFutureStops = (oldPlan: Plan, plan: Plan, timezone: string, now: number): Plan => ({
  ...plan,
  stops: plan.stops.map(stop => {
    const { slots } = selectMedicationPlan(oldPlan, stop.medicationId);
    const oldTimezone = sortBy(slots, slot => slot.startDate).at(-1)?.timezone ?? timezone;
    const ownPlan = { ...selectMedicationPlan(plan, stop.medicationId), stops: [] };

    const moveBoundary = (instant: Instant): Instant => {
      if (toTime(instant) <= now || isSingleDoseStop(stop)) {
        return instant;
      }
      const date = getLocalDate(toTime(instant), oldTimezone);
      const lastDate = addDays(date, -1);
      // The last dose before the boundary may still be in the old zone.
      const lastDoses = listScheduledDoses(ownPlan, { from: lastDate, to: lastDate });
      const times = lastDoses.map(dose => dose.scheduledTime + 1);
      return toInstant(Math.max(now, getDayStart(date, timezone), ...times));
    };
    const resumedAt = stop.resumedAt === null ? null : moveBoundary(stop.resumedAt);
    return { ...stop, stoppedAt: moveBoundary(stop.stoppedAt), resumedAt };
  }),
});

/**
 * Keeps every clock time and moves it to `timezone`: an ordinary edit of every series, after which
 * a dose that would double the one before it is omitted.
 */
export const switchTimezone = (initialPlan: Plan, timezone: string, context: EditContext): Plan => {
  const plan = restoreOmittedDoses(initialPlan, context.now);
  const applySwitch = (earliestDates: Map<string, LocalDate>): Plan => {
    const switchedPlan = [...groupVersionsBySeries(plan.slots).keys()].reduce(
      (editedPlan, seriesId) =>
        editSeries(editedPlan, seriesId, { timezone }, context, earliestDates.get(seriesId)),
      plan,
    );
    return moveFutureStops(plan, switchedPlan, timezone, context.now);
  };

  // A dose that the switch would carry into or out of a stop stays in the old zone.
  const oldDoses = listNearDoses(plan, context);
  const newDoses = listNearDoses(applySwitch(new Map()), context);
  const crossingDoses = sortBy(
    [...listUnmatchedDoses(oldDoses, newDoses), ...listUnmatchedDoses(newDoses, oldDoses)],
    dose => dose.localDate,
  );
  const earliestDates = new Map(
    crossingDoses.map(dose => [dose.seriesId, addDays(dose.localDate, 1)]),
  );
  return omitOverlappingDoses(applySwitch(earliestDates), context);
};
