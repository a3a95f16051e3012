import { count, min } from 'drizzle-orm';

import { toInstant, toTime } from '../../domain/dates';
import { SYNCED_TABLES, type SyncedTable } from '../../domain/records';
import type { Reader, Transaction } from '../../shared/database/accountDatabase';
import { syncStates } from '../../shared/database/schema';

export const readCursors = async ({ orm }: Reader): Promise<Map<SyncedTable, string>> =>
  new Map((await orm.select().from(syncStates)).map(state => [state.tableName, state.cursor]));

export const writeCursor = async (
  { orm }: Transaction,
  table: SyncedTable,
  cursor: string,
  now: number,
): Promise<void> => {
  await orm
    .insert(syncStates)
    .values({ tableName: table, cursor, lastPulledAt: toInstant(now) })
    .onConflictDoUpdate({ target: syncStates.tableName, set: { cursor } });
};

export const writeLastSyncTime = async (
  { orm, markChanged }: Transaction,
  time: number,
): Promise<void> => {
  await orm.update(syncStates).set({ lastPulledAt: toInstant(time) });
  markChanged('sync_states');
};

/** When the phone last held everything that the server had. Null before the first complete pull. */
export const readLastSyncTime = async ({ orm }: Reader): Promise<number | null> => {
  const [{ tableCount, lastPulledAt }] = await orm
    .select({ tableCount: count(), lastPulledAt: min(syncStates.lastPulledAt) })
    .from(syncStates);
  return lastPulledAt && tableCount === SYNCED_TABLES.length ? toTime(lastPulledAt) : null;
};
