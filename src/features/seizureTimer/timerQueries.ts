import type { UseQueryResult } from '@tanstack/react-query';

import type { DoseLog, LocalDate, Medication } from '../../domain/records';
import type { Reader } from '../../shared/database/accountDatabase';
import { useDatabaseQuery } from '../../shared/database/databaseHooks';
import { readLastTakenLog } from '../../shared/database/diaryQueries';
import { readEmergencyMedications } from '../../shared/database/emergencyQueries';

export type EmergencyOption = { medication: Medication; lastLog: DoseLog | null };

/** The emergency medications whose course has not ended, each with its last dose. */
export const readEmergencyOptions = async (
  reader: Reader,
  today: LocalDate,
): Promise<EmergencyOption[]> => {
  const options: EmergencyOption[] = [];
  for (const medication of await readEmergencyMedications(reader)) {
    if (medication.endDate === null || medication.endDate >= today) {
      options.push({ medication, lastLog: await readLastTakenLog(reader, medication.id) });
    }
  }
  return options;
};

export const useEmergencyOptions = (today: LocalDate): UseQueryResult<EmergencyOption[]> =>
  useDatabaseQuery({
    key: ['emergencyOptions', today],
    tables: ['medications', 'dose_logs'],
    read: reader => readEmergencyOptions(reader, today),
    keepsPreviousResult: true,
  });
