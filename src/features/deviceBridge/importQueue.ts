import type { QueueEntry } from '../../domain/deviceFormats';
import type { DoseLog, Draft } from '../../domain/records';
import { isValidTimezone } from '../../domain/timezones';
import type { AccountDatabase, Reader, Transaction } from '../../shared/database/accountDatabase';
import { readDoseLogs } from '../../shared/database/diaryQueries';
import { saveRecords } from '../../shared/database/localWrites';
import { readRecord, readVersions } from '../../shared/database/recordRows';
import { readSetting } from '../../shared/database/settings';
import { DEVICE_LABEL } from '../../shared/database/sharedSettings';
import { logError } from '../../shared/lib/logError';
import type { Clock } from '../../shared/services/Clock';
import type { DeviceBridge, QueueFile } from '../../shared/services/DeviceBridge';
import type { Services } from '../../shared/services/Services';
import { parseEnvelope, parseQueueFile } from './queueFiles';

type ImportServices = Pick<Services, 'clock' | 'deviceBridge'>;
type ImportOutcome = 'imported' | 'duplicate' | 'quarantined' | 'retained';
export type ImportResult = { fileName: string; outcome: ImportOutcome };

/** Another phone's log does not count: both are kept, since they may reveal a double dose. */
const isTakenOnThisPhone = async (reader: Reader, log: Draft<DoseLog>): Promise<boolean> => {
  const storedLogs = await readDoseLogs(reader, { from: log.localDate, to: log.localDate });
  return storedLogs.some(
    ({ seriesId, status, deviceLabel }) =>
      seriesId === log.seriesId && status === 'taken' && deviceLabel === log.deviceLabel,
  );
};

const commitEntry = async (
  transaction: Transaction,
  clock: Clock,
  entry: QueueEntry,
): Promise<ImportOutcome> => {
  // The versions include tombstones, so a record that the user has deleted is not restored.
  if ((await readVersions(transaction, entry.table, [entry.record.id])).size > 0) {
    return 'duplicate';
  }
  const deviceLabel = await readSetting(transaction, DEVICE_LABEL);
  // A device can report a custom offset such as "GMT+05:30", which must not cost the record.
  const timezone = isValidTimezone(entry.record.timezone)
    ? entry.record.timezone
    : clock.getTimezone();

  if (entry.table === 'events') {
    const event = { ...entry.record, deviceLabel, timezone };
    await saveRecords(transaction, 'events', [event], clock.getTime());
    return 'imported';
  }
  // A scheduled log keeps the dose's zone, so that the scheduled clock time never shifts.
  const { slotId } = entry.record;
  const slot = slotId === null ? null : await readRecord(transaction, 'schedule_slots', slotId);
  const log = { ...entry.record, deviceLabel, timezone: slot?.timezone ?? timezone };
  if (await isTakenOnThisPhone(transaction, log)) {
    return 'duplicate';
  }
  await saveRecords(transaction, 'dose_logs', [log], clock.getTime());
  return 'imported';
};

const importFile = async (
  { clock, deviceBridge }: ImportServices,
  database: AccountDatabase,
  { name, contents }: QueueFile,
): Promise<ImportOutcome> => {
  const parsedFile = parseQueueFile(contents, database.userId);
  switch (parsedFile.status) {
    case 'valid':
      return database.write(transaction => commitEntry(transaction, clock, parsedFile.entry));
    case 'invalid':
      await deviceBridge.quarantineQueueFile(name);
      return 'quarantined';
    default:
      return 'retained';
  }
};

/**
 * Commits the account's queued records, and leaves their files for `deleteCommittedFiles`.
 * It never rejects: a file that fails is retained for the next run.
 */
export const importQueue = async (
  services: ImportServices,
  database: AccountDatabase,
): Promise<ImportResult[]> => {
  const files = await services.deviceBridge.readQueueFiles().catch(error => {
    logError('reading the import queue', error);
    return [];
  });
  const results: ImportResult[] = [];
  for (const file of files) {
    const outcome = await importFile(services, database, file).catch((error): ImportOutcome => {
      logError('importing a queue file', error);
      return 'retained';
    });
    results.push({ fileName: file.name, outcome });
  }
  return results;
};

export const deleteCommittedFiles = async (
  deviceBridge: DeviceBridge,
  results: ImportResult[],
): Promise<void> => {
  await Promise.all(
    results
      .filter(({ outcome }) => outcome === 'imported' || outcome === 'duplicate')
      .map(({ fileName }) => deviceBridge.deleteQueueFile(fileName)),
  );
};

/** Deletes the queue files of `accountId`, whatever their version. */
export const eraseAccountFiles = async (
  deviceBridge: DeviceBridge,
  accountId: string,
): Promise<void> => {
  const files = await deviceBridge.readQueueFiles();
  await Promise.all(
    files
      .filter(file => parseEnvelope(file.contents)?.accountId === accountId)
      .map(file => deviceBridge.deleteQueueFile(file.name)),
  );
};
