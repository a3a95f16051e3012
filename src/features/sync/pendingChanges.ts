import { and, count, eq, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';

import type { SyncedTable } from '../../domain/records';
import type { AccountDatabase, Reader, Transaction } from '../../shared/database/accountDatabase';
import type { RecordVersion } from '../../shared/database/recordRows';
import { pendingChanges } from '../../shared/database/schema';

/** `pendingCount` changes wait to be sent. The server rejected another `failedCount`. */
export type ChangeCounts = { pendingCount: number; failedCount: number };

export const readChangeCounts = async ({ orm }: Reader): Promise<ChangeCounts> => {
  const [{ totalCount, failedCount }] = await orm
    .select({ totalCount: count(), failedCount: count(pendingChanges.errors) })
    .from(pendingChanges);
  return { pendingCount: totalCount - failedCount, failedCount };
};

export const readPendingVersions = (
  { orm }: Reader,
  table: SyncedTable,
  limit: number,
): Promise<RecordVersion[]> =>
  orm
    .select({ id: pendingChanges.id, updatedAt: pendingChanges.updatedAt })
    .from(pendingChanges)
    .where(and(eq(pendingChanges.tableName, table), isNull(pendingChanges.errors)))
    .limit(limit);

/** Matches a change only while its record has not been edited since that version. */
const matchVersions = (table: SyncedTable, versions: readonly RecordVersion[]): SQL | undefined => {
  const pairs = JSON.stringify(versions.map(({ id, updatedAt }) => [id, updatedAt]));
  return and(
    eq(pendingChanges.tableName, table),
    sql`(id, updatedAt) IN (SELECT value ->> 0, value ->> 1 FROM json_each(${pairs}))`,
  );
};

export const clearPendingVersions = async (
  { orm, markChanged }: Transaction,
  table: SyncedTable,
  versions: readonly RecordVersion[],
): Promise<void> => {
  if (versions.length > 0) {
    await orm.delete(pendingChanges).where(matchVersions(table, versions));
    markChanged('pending_changes');
  }
};

export const markVersionFailed = async (
  { orm, markChanged }: Transaction,
  table: SyncedTable,
  version: RecordVersion,
  errors: Record<string, string[]>,
): Promise<void> => {
  await orm
    .update(pendingChanges)
    .set({ errors })
    .where(matchVersions(table, [version]));
  markChanged('pending_changes');
};

export const requeueFailedChanges = (database: AccountDatabase): Promise<void> =>
  database.write(async ({ orm, markChanged }) => {
    await orm.update(pendingChanges).set({ errors: null }).where(isNotNull(pendingChanges.errors));
    markChanged('pending_changes');
  });
