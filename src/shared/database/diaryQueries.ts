import { and, between, desc, eq } from 'drizzle-orm';

import { addDays, isInRange } from '../../domain/dates';
import { type Dose, listDoses } from '../../domain/doses';
import type { CheckIn, DateRange, DiaryEvent, DoseLog, Plan, Profile } from '../../domain/records';
import { getEventDate } from '../../domain/timezones';
import type { Reader } from './accountDatabase';
import {
  checkIns,
  doseLogs,
  events,
  medications,
  profiles,
  scheduleSlots,
  scheduleStops,
} from './schema';

export const PLAN_TABLES = ['medications', 'schedule_slots', 'schedule_stops'] as const;
export const DOSE_TABLES = [...PLAN_TABLES, 'dose_logs'] as const;

/** Sign-in stores the profile before any other screen opens. */
export const readProfile = async ({ orm }: Reader): Promise<Profile> => {
  const profile = await orm.select().from(profiles).get();
  if (!profile) {
    throw new Error('table profiles has no row');
  }
  return profile;
};

export const readPlan = async ({ orm }: Reader): Promise<Plan> => ({
  medications: await orm.select().from(medications),
  slots: await orm.select().from(scheduleSlots),
  stops: await orm.select().from(scheduleStops),
});

export const readDoseLogs = ({ orm }: Reader, range: DateRange): Promise<DoseLog[]> =>
  orm
    .select()
    .from(doseLogs)
    .where(between(doseLogs.localDate, range.from, range.to));

export const readDoses = async (reader: Reader, range: DateRange, now: number): Promise<Dose[]> =>
  listDoses(await readPlan(reader), await readDoseLogs(reader, range), range, now);

export const readLastTakenLog = async (
  { orm }: Reader,
  medicationId: string,
): Promise<DoseLog | null> => {
  const [log] = await orm
    .select()
    .from(doseLogs)
    .where(and(eq(doseLogs.medicationId, medicationId), eq(doseLogs.status, 'taken')))
    .orderBy(desc(doseLogs.actedAt))
    .limit(1);
  return log ?? null;
};

/** The events whose date in their own zone lies in `range`, oldest first. */
export const readEvents = async ({ orm }: Reader, range: DateRange): Promise<DiaryEvent[]> => {
  // No zone is a whole day away from UTC, so one day on each side covers them all.
  const candidates = await orm
    .select()
    .from(events)
    .where(between(events.startedAt, addDays(range.from, -1), addDays(range.to, 2)))
    .orderBy(events.startedAt);
  return candidates.filter(event => isInRange(getEventDate(event), range));
};

/** Oldest first. */
export const readCheckIns = ({ orm }: Reader, range: DateRange): Promise<CheckIn[]> =>
  orm
    .select()
    .from(checkIns)
    .where(between(checkIns.date, range.from, range.to))
    .orderBy(checkIns.date);
