import { toInstant, toTime } from '../../domain/dates';
import type { Draft, RecordByTable, SyncedTable } from '../../domain/records';
import type { Transaction } from './accountDatabase';
import {
  buildVersionInsert,
  readVersions,
  type RecordVersion,
  removeRows,
  replaceRows,
} from './recordRows';

/** Stamps each id later than its stored version, so an edit wins even when the clock is behind. */
const queueVersions = async (
  transaction: Transaction,
  table: SyncedTable,
  ids: readonly string[],
  now: number,
): Promise<RecordVersion[]> => {
  if (ids.length === 0) {
    return [];
  }
  const storedVersions = await readVersions(transaction, table, ids);
  const versions = ids.map(id => {
    const storedVersion = storedVersions.get(id);
    const time = storedVersion ? Math.max(now, toTime(storedVersion) + 1) : now;
    return { id, updatedAt: toInstant(time) };
  });
  await transaction.orm.run(buildVersionInsert('pending_changes', table, versions));
  transaction.markChanged('pending_changes');
  return versions;
};

/** Creates, edits or restores records, and queues them for sync. */
export const saveRecords = async <Table extends SyncedTable>(
  transaction: Transaction,
  table: Table,
  drafts: readonly Draft<RecordByTable[Table]>[],
  now: number,
): Promise<void> => {
  const ids = drafts.map(draft => draft.id);
  const versions = await queueVersions(transaction, table, ids, now);
  const records = drafts.map((draft, index) => ({ ...draft, ...versions[index] }));
  await replaceRows(transaction, table, records as RecordByTable[Table][]);
};

/** Deletes records, and queues their tombstones for sync. */
export const deleteRecords = async (
  transaction: Transaction,
  table: SyncedTable,
  ids: readonly string[],
  now: number,
): Promise<void> =>
  removeRows(transaction, table, await queueVersions(transaction, table, ids, now));
