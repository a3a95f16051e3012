import { and, eq, gt, max, sql, sum } from 'drizzle-orm';

import { addDays } from '../../domain/dates';
import type { Instant, LocalDate } from '../../domain/records';
import type { SupplyRecords } from '../../domain/supply';
import type { Reader } from './accountDatabase';
import { readDoseLogs, readPlan } from './diaryQueries';
import { doseLogs } from './schema';

/** The phone's date and a schedule's date can be two days apart. */
const RECENT_DAYS = 2;

/** A scheduled dose that two phones marked as taken counts once. */
const readUsedAmount = async (
  { orm }: Reader,
  medicationId: string,
  countedAt: Instant,
): Promise<number> => {
  const takenDoses = orm
    .select({ amount: max(doseLogs.amount).as('amount') })
    .from(doseLogs)
    .where(
      and(
        eq(doseLogs.medicationId, medicationId),
        gt(doseLogs.actedAt, countedAt),
        eq(doseLogs.status, 'taken'),
      ),
    )
    .groupBy(sql`coalesce(${doseLogs.seriesId}, ${doseLogs.id})`, doseLogs.localDate)
    .as('taken_doses');
  const [{ total }] = await orm.select({ total: sum(takenDoses.amount) }).from(takenDoses);
  return Number(total);
};

/** Reads the input of `listSupplies`. It depends on `DOSE_TABLES`. */
export const readSupplyRecords = async (
  reader: Reader,
  today: LocalDate,
): Promise<SupplyRecords> => {
  const plan = await readPlan(reader);
  const usedAmounts = new Map<string, number>();
  for (const { id, archived, supplyCountedAt } of plan.medications) {
    if (!archived && supplyCountedAt !== null) {
      usedAmounts.set(id, await readUsedAmount(reader, id, supplyCountedAt));
    }
  }
  const range = { from: addDays(today, -RECENT_DAYS), to: addDays(today, RECENT_DAYS) };
  return { plan, recentLogs: await readDoseLogs(reader, range), usedAmounts };
};
