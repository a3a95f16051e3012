import { splitIntoBatches } from '../../../domain/collections';
import { type RecordByTable, SYNCED_TABLES, type SyncedTable } from '../../../domain/records';
import type { AccountDatabase, Transaction } from '../../../shared/database/accountDatabase';
import { saveRecords } from '../../../shared/database/localWrites';
import { buildVersionInsert, readVersions, replaceRows } from '../../../shared/database/recordRows';
import type { Clock } from '../../../shared/services/Clock';
import { WRITE_BATCH_SIZE } from '../storedRecords';
import type { DiaryExport } from './parseDiaryExport';
import { planRestore } from './planRestore';

const restoreBatch = async (
  transaction: Transaction,
  table: SyncedTable,
  records: RecordByTable[SyncedTable][],
  now: number,
): Promise<void> => {
  const ids = records.map(record => record.id);
  const knownVersions = await readVersions(transaction, table, ids);
  // A record that this phone has deleted comes back as an edit, which outranks its tombstone.
  const knownRecords = records.filter(record => knownVersions.has(record.id));
  await saveRecords(transaction, table, knownRecords, now);

  // Any other keeps its `updatedAt`, so it cannot replace a newer version on the server.
  const unknownRecords = records.filter(record => !knownVersions.has(record.id));
  await replaceRows(transaction, table, unknownRecords);
  await transaction.orm.run(buildVersionInsert('pending_changes', table, unknownRecords));
  transaction.markChanged('pending_changes');
};

/** Stores all of the missing records or none. */
export const restoreExport = (
  database: AccountDatabase,
  clock: Clock,
  diaryExport: DiaryExport,
): Promise<void> =>
  database.write(async transaction => {
    const { records } = await planRestore(transaction, diaryExport);
    for (const table of SYNCED_TABLES) {
      for (const batch of splitIntoBatches<RecordByTable[SyncedTable]>(
        records[table],
        WRITE_BATCH_SIZE,
      )) {
        await restoreBatch(transaction, table, batch, clock.getTime());
      }
    }
  });
