import type { SyncedTable } from '../../domain/records';
import type { Transaction } from '../../shared/database/accountDatabase';
import { readVersions, removeRows, replaceRows } from '../../shared/database/recordRows';
import { clearPendingVersions } from './pendingChanges';
import type { WireRecord } from './wireTypes';

/** Stores each of the server's records unless the phone's is newer. The server wins a tie. */
export const mergeServerRecords = async (
  transaction: Transaction,
  table: SyncedTable,
  records: readonly WireRecord[],
): Promise<void> => {
  const ids = records.map(record => record.id);
  const localVersions = await readVersions(transaction, table, ids);
  const winners = records.filter(({ id, updatedAt }) => updatedAt >= (localVersions.get(id) ?? ''));
  const liveRecords = winners.filter(record => record.deleted === false);
  const tombstones = winners.filter(record => record.deleted);
  const replacedVersions = winners.flatMap(({ id }) => {
    const updatedAt = localVersions.get(id);
    return updatedAt ? [{ id, updatedAt }] : [];
  });

  await replaceRows(transaction, table, liveRecords);
  await removeRows(transaction, table, tombstones);
  await clearPendingVersions(transaction, table, replacedVersions);
};
