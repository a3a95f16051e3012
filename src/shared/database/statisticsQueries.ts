import { and, between, desc, eq, sql } from 'drizzle-orm';

import { addDays, isInRange, toTime } from '../../domain/dates';
import type { DateRange, DiaryEvent, Instant, LocalDate } from '../../domain/records';
import {
  createPeriod,
  extendByDayBefore,
  getLookbackRange,
  type Period,
  type SeizureTally,
} from '../../domain/statistics/period';
import { getEventDate, resolveWallClock } from '../../domain/timezones';
import type { Reader } from './accountDatabase';
import {
  DOSE_TABLES,
  readCheckIns,
  readDoseLogs,
  readEvents,
  readPlan,
  readProfile,
} from './diaryQueries';
import { events } from './schema';

export const PERIOD_TABLES = [...DOSE_TABLES, 'profiles', 'events', 'check_ins'] as const;

const readSeizureTallies = async ({ orm }: Reader, range: DateRange): Promise<SeizureTally[]> => {
  const { startedAt, timezone, seizureType, seizureCount } = events;
  const rows = await orm
    .select({ startedAt, timezone, seizureType, seizureCount })
    .from(events)
    .where(
      and(
        eq(events.kind, 'seizure'),
        between(startedAt, addDays(range.from, -1), addDays(range.to, 2)),
      ),
    );
  return rows
    .map(row => ({
      date: getEventDate(row),
      seizureType: row.seizureType,
      seizureCount: row.seizureCount,
    }))
    .filter(tally => isInRange(tally.date, range));
};

const readFirstImportDate = async ({ orm }: Reader): Promise<LocalDate | null> => {
  const [event] = await orm
    .select()
    .from(events)
    // SQLite matches a partial index against a literal, not against a bound parameter.
    .where(sql`${events.source} = 'import'`)
    .orderBy(events.startedAt)
    .limit(1);
  return event ? getEventDate(event) : null;
};

/** Reads everything that the statistics of `range` need. */
export const readPeriod = async (reader: Reader, range: DateRange): Promise<Period> =>
  createPeriod({
    range,
    profile: await readProfile(reader),
    plan: await readPlan(reader),
    events: await readEvents(reader, range),
    doseLogs: await readDoseLogs(reader, extendByDayBefore(range)),
    checkIns: await readCheckIns(reader, extendByDayBefore(range)),
    earlierSeizures: await readSeizureTallies(reader, getLookbackRange(range)),
    firstImportDate: await readFirstImportDate(reader),
  });

/** The earliest event start, dose action or start of a check-in's day in `timezone`. */
export const readFirstEntryTime = async (
  { orm }: Reader,
  timezone: string,
): Promise<number | null> => {
  // The dose logs are searched per medication, because their index starts with `medicationId`.
  const [[eventInstant, doseInstant, checkInDate]] = await orm.values<(Instant | null)[]>(sql`
    SELECT
      (SELECT min(startedAt) FROM events),
      (SELECT min((SELECT min(actedAt) FROM dose_logs WHERE medicationId = medications.id))
        FROM medications),
      (SELECT min(date) FROM check_ins)
  `);
  const times = [
    eventInstant === null ? null : toTime(eventInstant),
    doseInstant === null ? null : toTime(doseInstant),
    checkInDate === null ? null : resolveWallClock(checkInDate, '00:00', timezone),
  ].filter(time => time !== null);
  return times.length === 0 ? null : Math.min(...times);
};

export const readLastSeizure = async ({ orm }: Reader): Promise<DiaryEvent | null> => {
  const [event] = await orm
    .select()
    .from(events)
    .where(eq(events.kind, 'seizure'))
    .orderBy(desc(events.startedAt))
    .limit(1);
  return event ?? null;
};
