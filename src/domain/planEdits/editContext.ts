import { addDays } from '../dates';
import { type Dose, listDoses } from '../doses';
import type { DateRange, DoseLog, LocalDate, Plan } from '../records';
import { getLocalDate, resolveWallClock } from '../timezones';

/** An edit is a pure function from one plan to the next. This is the rest of its input. */
export type EditContext = {
  now: number;
  /** The zone of a new series. */
  timezone: string;
  /** The logs of `getNearRange(now)` at least. */
  logs: DoseLog[];
};

const NEAR_DAYS = 3;

/** The dates that hold yesterday, today and tomorrow in every zone. */
export const getNearRange = (now: number): DateRange => {
  const date = getLocalDate(now, 'UTC');
  return { from: addDays(date, -NEAR_DAYS), to: addDays(date, NEAR_DAYS) };
};

export const listNearDoses = (plan: Plan, { logs, now }: EditContext): Dose[] =>
  listDoses(plan, logs, getNearRange(now), now);

export const getDayStart = (date: LocalDate, timezone: string): number =>
  resolveWallClock(date, '00:00', timezone);

export const getLaterDate = (date: LocalDate, otherDate: LocalDate): LocalDate =>
  date > otherDate ? date : otherDate;

/** True when `record` already holds every value of `fields`. */
export const hasFields = <Item extends object>(record: Item, fields: Partial<Item>): boolean =>
  (Object.keys(fields) as (keyof Item)[]).every(
    key => JSON.stringify(record[key]) === JSON.stringify(fields[key]),
  );
