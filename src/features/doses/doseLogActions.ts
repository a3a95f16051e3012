import { toInstant } from '../../domain/dates';
import { type DoseReference, listTakenLogs } from '../../domain/doseAnswers';
import { createScheduledLogDraft, createUnscheduledLogDraft } from '../../domain/doseLogDrafts';
import { createRandomId } from '../../domain/recordIds';
import type { DoseLog, Draft } from '../../domain/records';
import { getLocalDate } from '../../domain/timezones';
import type { AccountDatabase, Transaction } from '../../shared/database/accountDatabase';
import { readDose } from '../../shared/database/doseAnswerWrites';
import { deleteRecords, saveRecords } from '../../shared/database/localWrites';
import { readRecord, readRecords } from '../../shared/database/recordRows';
import { readSetting } from '../../shared/database/settings';
import { DEVICE_LABEL } from '../../shared/database/sharedSettings';
import type { Clock } from '../../shared/services/Clock';

export type DoseFeeling = Pick<DoseLog, 'feeling' | 'sideEffects'>;
export type DoseDetails = DoseFeeling & { actedTime: number; amount: number };
export type DoseOutcome = 'taken' | 'skipped' | 'missed';

/** Every action in this file resolves to the change that undoes it. */
export type LogChange = { savedLogs: Draft<DoseLog>[]; deletedIds: string[] };

const writeLogChange = async (
  transaction: Transaction,
  { savedLogs, deletedIds }: LogChange,
  now: number,
): Promise<LogChange> => {
  const savedIds = savedLogs.map(log => log.id);
  const previousLogs = await readRecords(transaction, 'dose_logs', [...savedIds, ...deletedIds]);
  await deleteRecords(transaction, 'dose_logs', deletedIds, now);
  await saveRecords(transaction, 'dose_logs', savedLogs, now);
  return {
    savedLogs: previousLogs,
    deletedIds: savedIds.filter(id => !previousLogs.some(log => log.id === id)),
  };
};

export const applyLogChange = (
  database: AccountDatabase,
  clock: Clock,
  change: LogChange,
): Promise<LogChange> =>
  database.write(transaction => writeLogChange(transaction, change, clock.getTime()));

export const saveDoseFeeling = (
  database: AccountDatabase,
  clock: Clock,
  { logId, ...feeling }: DoseFeeling & { logId: string },
): Promise<LogChange> =>
  database.write(async transaction => {
    const log = await readRecord(transaction, 'dose_logs', logId);
    if (!log) {
      throw new Error(`dose log "${logId}" does not exist`);
    }
    const change = { savedLogs: [{ ...log, ...feeling }], deletedIds: [] };
    return writeLogChange(transaction, change, clock.getTime());
  });

export type ScheduledDoseEdit = DoseDetails & { dose: DoseReference; status: DoseOutcome };

/**
 * Replaces the dose's logs with one. While the dose stays taken, a second taken log is kept,
 * because it may record a real double dose.
 */
export const editScheduledDose = (
  database: AccountDatabase,
  clock: Clock,
  { dose: reference, status, actedTime, ...details }: ScheduledDoseEdit,
): Promise<LogChange> =>
  database.write(async transaction => {
    const now = clock.getTime();
    const dose = await readDose(transaction, reference, now);
    if (!dose) {
      throw new Error(`series "${reference.seriesId}" has no dose on ${reference.localDate}`);
    }
    // A new status gets a new id, so that another phone's edit of the old log cannot overwrite it.
    const { id, deviceLabel } =
      dose.decidingLog?.status === status
        ? dose.decidingLog
        : { id: createRandomId(), deviceLabel: await readSetting(transaction, DEVICE_LABEL) };
    const log = createScheduledLogDraft(dose, { id, status, actedTime, deviceLabel });
    const keptLogs = status === 'taken' ? listTakenLogs(dose) : [];
    const replacedLogs = dose.logs.filter(other => other.id !== id && !keptLogs.includes(other));

    const change = {
      savedLogs: [status === 'taken' ? { ...log, ...details } : log],
      deletedIds: replacedLogs.map(replacedLog => replacedLog.id),
    };
    return writeLogChange(transaction, change, now);
  });

export type UnscheduledDoseInput = DoseDetails & { logId: string; medicationId: string };

/** Creates the log `logId`, or edits it and keeps its zone, phone and event. */
export const saveUnscheduledDose = (
  database: AccountDatabase,
  clock: Clock,
  { logId, medicationId, actedTime, ...details }: UnscheduledDoseInput,
): Promise<LogChange> =>
  database.write(async transaction => {
    const baseLog =
      (await readRecord(transaction, 'dose_logs', logId)) ??
      createUnscheduledLogDraft({
        id: logId,
        medicationId,
        actedTime,
        amount: details.amount,
        timezone: clock.getTimezone(),
        eventId: null,
        deviceLabel: await readSetting(transaction, DEVICE_LABEL),
      });
    const log = {
      ...baseLog,
      ...details,
      actedAt: toInstant(actedTime),
      localDate: getLocalDate(actedTime, baseLog.timezone),
    };
    return writeLogChange(transaction, { savedLogs: [log], deletedIds: [] }, clock.getTime());
  });
