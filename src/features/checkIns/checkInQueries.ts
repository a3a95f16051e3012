import type { UseQueryResult } from '@tanstack/react-query';
import { desc } from 'drizzle-orm';

import type { CheckIn, LocalDate } from '../../domain/records';
import { deduplicateTags, DEFAULT_TRIGGERS } from '../../domain/tags';
import type { Reader } from '../../shared/database/accountDatabase';
import { useDatabaseQuery } from '../../shared/database/databaseHooks';
import { readCheckIns } from '../../shared/database/diaryQueries';
import { checkIns } from '../../shared/database/schema';

const SUGGESTION_CHECK_IN_COUNT = 100;

export const readCheckIn = async (reader: Reader, date: LocalDate): Promise<CheckIn | null> =>
  (await readCheckIns(reader, { from: date, to: date }))[0] ?? null;

export const useCheckIn = (date: LocalDate): UseQueryResult<CheckIn | null> =>
  useDatabaseQuery({
    key: ['checkIn', date],
    tables: ['check_ins'],
    read: reader => readCheckIn(reader, date),
  });

/** The tags that the user chose before, most recent first, then the default triggers. */
export const readTagSuggestions = async ({ orm }: Reader): Promise<string[]> => {
  const rows = await orm
    .select({ tags: checkIns.tags })
    .from(checkIns)
    .orderBy(desc(checkIns.date))
    .limit(SUGGESTION_CHECK_IN_COUNT);
  return deduplicateTags([...rows.flatMap(row => row.tags), ...DEFAULT_TRIGGERS]);
};

export type CheckInToEdit = { checkIn: CheckIn | null; tagSuggestions: string[] };

/** Reads once, so that a sync cannot replace a form that is being edited. */
export const useCheckInToEdit = (date: LocalDate): UseQueryResult<CheckInToEdit> =>
  useDatabaseQuery({
    key: ['checkInToEdit', date],
    tables: [],
    read: async reader => ({
      checkIn: await readCheckIn(reader, date),
      tagSuggestions: await readTagSuggestions(reader),
    }),
  });
