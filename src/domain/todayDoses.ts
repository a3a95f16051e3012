import { groupBy } from './collections';
import { addDays, HOUR_MS, toTime } from './dates';
import { hasFeeling, listTakenLogs } from './doseAnswers';
import { type Dose, isDoseOpen, listDoses, MISSED_AFTER_MS } from './doses';
import type { DateRange, DoseLog, LocalDate, Plan } from './records';
import { getLocalDate, getTimeOfDay, resolveWallClock } from './timezones';

/** Keeps a forgotten 20:00 dose on Today until noon, so that it can be corrected there. */
const MISSED_DOSE_DISPLAY_MS = 16 * HOUR_MS;
const FEELING_PROMPT_MS = HOUR_MS;

export type PartOfDay = 'yesterday' | 'morning' | 'afternoon' | 'evening';

/** The phone's date and zone. */
export type DayContext = { today: LocalDate; timezone: string };

export type DoseGroup = { partOfDay: PartOfDay; doses: Dose[] };

export type DoseSections = {
  /** Shown with their buttons. */
  active: Dose[];
  /** Missed without an answer, or marked taken twice. They are never collapsed. */
  flagged: Dose[];
  finished: DoseGroup[];
};

/** The dates on which a dose of the phone's `today` can be due in its schedule's own zone. */
export const getTodayRange = (today: LocalDate): DateRange => ({
  from: addDays(today, -2),
  to: addDays(today, 2),
});

/**
 * The doses due on the phone's date, those that were still open at midnight, and last evening's
 * unanswered ones. An earlier dose that is answered today stays for `MISSED_AFTER_MS`.
 */
export const listTodayDoses = (
  { plan, logs }: { plan: Plan; logs: DoseLog[] },
  now: number,
  timezone: string,
): Dose[] => {
  const today = getLocalDate(now, timezone);
  const startTime = resolveWallClock(today, '00:00', timezone);
  const endTime = resolveWallClock(addDays(today, 1), '00:00', timezone);

  const isCarriedOver = ({ decidingLog, scheduledTime, missedTime }: Dose): boolean => {
    if (!decidingLog) {
      return missedTime > startTime || now < scheduledTime + MISSED_DOSE_DISPLAY_MS;
    }
    const actedTime = toTime(decidingLog.actedAt);
    return actedTime >= startTime && now < actedTime + MISSED_AFTER_MS;
  };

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

/** Counts the doses of the phone's date only, and none that is carried over. */
export const countTodayDoses = (
  doses: Dose[],
  { today, timezone }: DayContext,
): { takenCount: number; total: number } => {
  const ownDoses = doses.filter(dose => getLocalDate(dose.scheduledTime, timezone) === today);
  return {
    takenCount: ownDoses.filter(dose => dose.status === 'taken').length,
    total: ownDoses.length,
  };
};

/** True for an hour after a dose is taken, wherever it was marked, until a feeling is logged. */
export const isAwaitingFeeling = ({ decidingLog }: Dose, now: number): boolean =>
  decidingLog?.status === 'taken' &&
  !hasFeeling(decidingLog) &&
  now < toTime(decidingLog.actedAt) + FEELING_PROMPT_MS;

const isFlagged = (dose: Dose): boolean =>
  dose.decidingLog === null || listTakenLogs(dose).length > 1;

/** A dose in `pinnedKeys` stays active after it is answered, so that no row moves. */
export const splitDoseSections = (
  doses: Dose[],
  pinnedKeys: ReadonlySet<string>,
  { today, timezone }: DayContext,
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
