import { groupBy } from './collections';
import { addDays, toTime } from './dates';
import { listTakenLogs } from './doseAnswers';
import { type Dose, isDoseOpen, listDoses } from './doses';
import type { DateRange, DoseLog, LocalDate, Plan } from './records';
import { getLocalDate, getTimeOfDay, resolveWallClock } from './timezones';

export type PartOfDay = 'yesterday' | 'morning' | 'afternoon' | 'evening';

export type DoseGroup = { partOfDay: PartOfDay; doses: Dose[] };

export type DoseSections = {
  /** Shown with their buttons. */
  active: Dose[];
  /** Missed without an answer, or marked taken twice. They are never folded. */
  flagged: Dose[];
  finished: DoseGroup[];
};

/** The dates on which a dose of the phone's `today` can be due in its schedule's own zone. */
export const getTodayRange = (today: LocalDate): DateRange => ({
  from: addDays(today, -2),
  to: addDays(today, 2),
});

/**
 * The doses due on the phone's date, and those that were still open at midnight. One of those that
 * is answered leaves at the time when it would have become missed.
 */
export const listTodayDoses = (
  { plan, logs }: { plan: Plan; logs: DoseLog[] },
  now: number,
  timezone: string,
): Dose[] => {
  const today = getLocalDate(now, timezone);
  const startTime = resolveWallClock(today, '00:00', timezone);
  const endTime = resolveWallClock(addDays(today, 1), '00:00', timezone);

  const isCarriedOver = ({ decidingLog, missedTime }: Dose): boolean =>
    decidingLog
      ? toTime(decidingLog.actedAt) >= startTime && now < missedTime
      : missedTime > startTime;

  return listDoses(plan, logs, getTodayRange(today), now).filter(dose =>
    dose.scheduledTime < startTime ? isCarriedOver(dose) : dose.scheduledTime < endTime,
  );
};

const getPartOfDay = (time: number, today: LocalDate, timezone: string): PartOfDay => {
  if (getLocalDate(time, timezone) < today) {
    return 'yesterday';
  }
  const timeOfDay = getTimeOfDay(time, timezone);
  if (timeOfDay < '12:00') {
    return 'morning';
  }
  return timeOfDay < '17:00' ? 'afternoon' : 'evening';
};

const isFlagged = (dose: Dose): boolean =>
  dose.decidingLog === null || listTakenLogs(dose).length > 1;

/** A dose in `pinnedKeys` stays active after it is answered, so that no row moves. */
export const splitDoseSections = (
  doses: Dose[],
  pinnedKeys: ReadonlySet<string>,
  { today, timezone }: { today: LocalDate; timezone: string },
): DoseSections => {
  const isActive = (dose: Dose): boolean => isDoseOpen(dose) || pinnedKeys.has(dose.key);
  const closedDoses = doses.filter(dose => !isActive(dose));
  const groups = groupBy(
    closedDoses.filter(dose => !isFlagged(dose)),
    dose => getPartOfDay(dose.scheduledTime, today, timezone),
  );
  return {
    active: doses.filter(isActive),
    flagged: closedDoses.filter(isFlagged),
    finished: [...groups].map(([partOfDay, groupDoses]) => ({ partOfDay, doses: groupDoses })),
  };
};
