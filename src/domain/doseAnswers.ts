import { MINUTE_MS } from './dates';
import { type Dose, SNOOZE_MS } from './doses';
import type { DoseLog } from './records';

export const FOLLOW_UP_MS = 30 * MINUTE_MS;

/** What one tap on Today or on a notification can record. */
export type DoseAnswer = 'taken' | 'skipped' | 'snoozed';

export type DoseReference = Pick<Dose, 'seriesId' | 'localDate'>;

/** The inverse of `getDoseKey`. */
export const parseDoseKey = (key: string): DoseReference => {
  const [seriesId, localDate] = key.split(':');
  return { seriesId, localDate };
};

/**
 * True while the dose is open. A late snooze ends at the moment that the dose becomes missed, so
 * its reminder stays valid for a further `FOLLOW_UP_MS`.
 */
export const isAwaitingAnswer = (dose: Dose, now: number): boolean =>
  dose.decidingLog === null &&
  now < Math.max(dose.missedTime, (dose.snoozeEndTime ?? -Infinity) + FOLLOW_UP_MS);

/** False when `answer` would repeat or contradict a log, as the second tap of a double tap would. */
export const canAnswerDose = (dose: Dose, answer: DoseAnswer, now: number): boolean => {
  if (answer !== 'snoozed') {
    return dose.decidingLog === null;
  }
  const newEndTime = Math.max(now, dose.scheduledTime) + SNOOZE_MS;
  return isAwaitingAnswer(dose, now) && newEndTime - (dose.snoozeEndTime ?? 0) >= MINUTE_MS;
};

/** More than one means that two phones each marked the dose, which may be a double dose. */
export const listTakenLogs = (dose: Dose): DoseLog[] =>
  dose.logs.filter(log => log.status === 'taken');

export const hasFeeling = ({ feeling, sideEffects }: DoseLog): boolean =>
  feeling !== null || sideEffects.length > 0;
