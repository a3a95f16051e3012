import type { UseQueryResult } from '@tanstack/react-query';
import { and, eq, ne } from 'drizzle-orm';

import { addDays } from '../../domain/dates';
import type { DoseLog, LocalDate, Medication, Plan, Profile } from '../../domain/records';
import type { SupplyRecords } from '../../domain/supply';
import type { Reader } from '../../shared/database/accountDatabase';
import { useDatabaseQuery } from '../../shared/database/databaseHooks';
import {
  DOSE_TABLES,
  PLAN_TABLES,
  readDoseLogs,
  readLastTakenLog,
  readPlan,
  readProfile,
} from '../../shared/database/diaryQueries';
import { doseLogs } from '../../shared/database/schema';
import { readSupplyRecords } from '../../shared/database/supplyQueries';
import { useToday } from '../../shared/services/useNow';

/** What an edit of the plan starts from. */
export type PlanRecords = { plan: Plan; logs: DoseLog[]; profile: Profile };

export type MedicationRecords = PlanRecords &
  Pick<SupplyRecords, 'usedAmounts'> & { hasLoggedDose: boolean };

export type OverviewRecords = SupplyRecords & { lastTakenLogs: Map<string, DoseLog | null> };

/** Far enough back to hold the last dose of a weekly medication. */
const PAST_LOG_DAYS = 14;
const FUTURE_LOG_DAYS = 4;

export const readPlanRecords = async (reader: Reader, today: LocalDate): Promise<PlanRecords> => ({
  plan: await readPlan(reader),
  profile: await readProfile(reader),
  logs: await readDoseLogs(reader, {
    from: addDays(today, -PAST_LOG_DAYS),
    to: addDays(today, FUTURE_LOG_DAYS),
  }),
});

export const readHasLoggedDose = async (
  { orm }: Reader,
  medicationId: string,
): Promise<boolean> => {
  const rows = await orm
    .select({ id: doseLogs.id })
    .from(doseLogs)
    .where(and(eq(doseLogs.medicationId, medicationId), ne(doseLogs.status, 'snoozed')))
    .limit(1);
  return rows.length > 0;
};

const readOverviewRecords = async (reader: Reader, today: LocalDate): Promise<OverviewRecords> => {
  const records = await readSupplyRecords(reader, today);
  const lastTakenLogs: OverviewRecords['lastTakenLogs'] = new Map();
  for (const { id, category } of records.plan.medications) {
    if (category !== 'scheduled') {
      lastTakenLogs.set(id, await readLastTakenLog(reader, id));
    }
  }
  return { ...records, lastTakenLogs };
};

/** Keeps the previous date's result at midnight, so that an open form is not remounted. */
const useTodayQuery = <Result>(
  key: string[],
  read: (reader: Reader, today: LocalDate) => Promise<Result>,
): UseQueryResult<Result> => {
  const today = useToday();
  return useDatabaseQuery({
    key: ['medications', ...key, today],
    tables: [...DOSE_TABLES, 'profiles'],
    read: reader => read(reader, today),
    keepsPreviousResult: true,
  });
};

export const usePlan = (): UseQueryResult<Plan> =>
  useDatabaseQuery({ key: ['medications', 'plan'], tables: PLAN_TABLES, read: readPlan });

export const usePlanRecords = (): UseQueryResult<PlanRecords> =>
  useTodayQuery(['planRecords'], readPlanRecords);

export const useOverviewRecords = (): UseQueryResult<OverviewRecords> =>
  useTodayQuery(['overview'], readOverviewRecords);

export const useMedicationRecords = (medicationId: string): UseQueryResult<MedicationRecords> =>
  useTodayQuery(['medication', medicationId], async (reader, today) => ({
    ...(await readPlanRecords(reader, today)),
    usedAmounts: (await readSupplyRecords(reader, today)).usedAmounts,
    hasLoggedDose: await readHasLoggedDose(reader, medicationId),
  }));

/** For the screens of a stored medication. An id that the plan lacks is a failed query. */
export const useStoredMedication = (
  medicationId: string,
): UseQueryResult<PlanRecords & { medication: Medication }> =>
  useTodayQuery(['storedMedication', medicationId], async (reader, today) => {
    const records = await readPlanRecords(reader, today);
    const medication = records.plan.medications.find(({ id }) => id === medicationId);
    if (!medication) {
      throw new Error(`medicationId ${medicationId} is not in table medications`);
    }
    return { ...records, medication };
  });
