import { indexById } from '../../domain/collections';
import { SYNCED_TABLES, type SyncedTable } from '../../domain/records';
import { ApiError } from '../../shared/api/ApiError';
import { type ApiServices, sendRequest } from '../../shared/api/sendRequest';
import type { AccountDatabase, Reader, Transaction } from '../../shared/database/accountDatabase';
import { readRecords, type RecordVersion } from '../../shared/database/recordRows';
import { mergeServerRecords } from './mergeServerRecords';
import { clearPendingVersions, markVersionFailed, readPendingVersions } from './pendingChanges';
import type { PushResponse, PushResult, WireRecord } from './wireTypes';

const MAX_BATCH_RECORDS = 500;
/**
 * In UTF-16 code units of JSON, so at most 1.5 MB. The server accepts 8 MB, but a slow
 * connection could not upload that within the request timeout.
 */
const MAX_BATCH_LENGTH = 500_000;
/** The statuses with which a server or a proxy refuses a request because of its body. */
const INVALID_BODY_STATUSES: readonly (number | null)[] = [400, 413, 422];

type Change = { version: RecordVersion; record: WireRecord };

const readBatch = async (reader: Reader, table: SyncedTable): Promise<Change[]> => {
  const versions = await readPendingVersions(reader, table, MAX_BATCH_RECORDS);
  if (versions.length === 0) {
    return [];
  }
  const ids = versions.map(version => version.id);
  const rows = indexById(await readRecords(reader, table, ids));
  const batch: Change[] = [];
  let batchLength = 0;
  for (const version of versions) {
    const row = rows.get(version.id);
    const record: WireRecord = row ? { ...row, deleted: false } : { ...version, deleted: true };
    batchLength += JSON.stringify(record).length;
    if (batchLength > MAX_BATCH_LENGTH && batch.length > 0) {
      break;
    }
    batch.push({ version, record });
  }
  return batch;
};

/** Halves a batch that is refused as a whole, so that one record cannot block the others. */
const sendRecords = async (
  services: ApiServices,
  userId: string,
  table: SyncedTable,
  records: WireRecord[],
): Promise<PushResult[]> => {
  try {
    const request = { method: 'POST', url: `/sync/${table}`, data: { records } };
    return (await sendRequest<PushResponse>(services, userId, request)).data.results;
  } catch (error) {
    if (!(error instanceof ApiError && INVALID_BODY_STATUSES.includes(error.status))) {
      throw error;
    }
    if (records.length === 1) {
      return [{ id: records[0].id, status: 'rejected', errors: error.fieldErrors }];
    }
    const middleIndex = Math.ceil(records.length / 2);
    return [
      ...(await sendRecords(services, userId, table, records.slice(0, middleIndex))),
      ...(await sendRecords(services, userId, table, records.slice(middleIndex))),
    ];
  }
};

const storeResults = async (
  transaction: Transaction,
  table: SyncedTable,
  batch: readonly Change[],
  results: readonly PushResult[],
): Promise<void> => {
  const acknowledgedVersions: RecordVersion[] = [];
  for (const [index, { version }] of batch.entries()) {
    const { status, errors = {} } = results[index];
    if (status === 'rejected') {
      await markVersionFailed(transaction, table, version, errors);
    } else {
      acknowledgedVersions.push(version);
    }
  }
  await clearPendingVersions(transaction, table, acknowledgedVersions);
  const newerRecords = results.flatMap(result => result.record ?? []);
  await mergeServerRecords(transaction, table, newerRecords);
};

/** Sends every pending change, parents first. */
export const pushChanges = async (
  services: ApiServices,
  database: AccountDatabase,
): Promise<void> => {
  for (const table of SYNCED_TABLES) {
    const readNextBatch = (): Promise<Change[]> =>
      database.read(reader => readBatch(reader, table));
    for (let batch = await readNextBatch(); batch.length > 0; batch = await readNextBatch()) {
      const records = batch.map(change => change.record);
      const results = await sendRecords(services, database.userId, table, records);
      await database.write(transaction => storeResults(transaction, table, batch, results));
    }
  }
};
