import type { UseQueryResult } from '@tanstack/react-query';

import { deriveEmergencyDoseId } from '../../domain/recordIds';
import type { DateRange, DoseLog, Medication, Plan } from '../../domain/records';
import type { Reader } from '../../shared/database/accountDatabase';
import { useDatabaseQuery } from '../../shared/database/databaseHooks';
import {
  DOSE_TABLES,
  readDoseLogs,
  readLastTakenLog,
  readPlan,
} from '../../shared/database/diaryQueries';
import { readRecord } from '../../shared/database/recordRows';
import { readSetting } from '../../shared/database/settings';
import { IS_RESTORING } from '../../shared/database/sharedSettings';

export type DoseRecords = { plan: Plan; logs: DoseLog[]; isRestoring: boolean };

/** One read, so that `isRestoring` is never newer than the logs. */
export const useDoseRecords = (range: DateRange): UseQueryResult<DoseRecords> =>
  useDatabaseQuery({
    key: ['doseRecords', range],
    tables: [...DOSE_TABLES, 'settings'],
    read: async reader => ({
      plan: await readPlan(reader),
      logs: await readDoseLogs(reader, range),
      isRestoring: await readSetting(reader, IS_RESTORING),
    }),
  });

export type UnscheduledDoseRecords = {
  medication: Medication;
  /** Null for a new dose. */
  log: DoseLog | null;
  lastTakenLog: DoseLog | null;
  /** The event that holds `log` as its emergency dose, and through which it is edited. */
  owningEventId: string | null;
};

const findOwningEventId = async (reader: Reader, log: DoseLog | null): Promise<string | null> => {
  if (!log?.eventId || log.id !== deriveEmergencyDoseId(log.eventId)) {
    return null;
  }
  return (await readRecord(reader, 'events', log.eventId))?.id ?? null;
};

/** Null when the medication or the log `logId` no longer exists. */
export const readUnscheduledDose = async (
  reader: Reader,
  medicationId: string,
  logId?: string,
): Promise<UnscheduledDoseRecords | null> => {
  const medication = await readRecord(reader, 'medications', medicationId);
  const log = logId ? await readRecord(reader, 'dose_logs', logId) : null;
  if (!medication || (logId && !log)) {
    return null;
  }
  return {
    medication,
    log,
    lastTakenLog: await readLastTakenLog(reader, medicationId),
    owningEventId: await findOwningEventId(reader, log),
  };
};

export const useUnscheduledDose = (
  medicationId: string,
  logId?: string,
): UseQueryResult<UnscheduledDoseRecords | null> =>
  useDatabaseQuery({
    key: ['unscheduledDose', medicationId, logId],
    tables: ['medications', 'dose_logs', 'events'],
    read: reader => readUnscheduledDose(reader, medicationId, logId),
  });
