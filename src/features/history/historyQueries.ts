import type { UseQueryResult } from '@tanstack/react-query';
import { ne } from 'drizzle-orm';

import type { Reader } from '../../shared/database/accountDatabase';
import { useDatabaseQuery } from '../../shared/database/databaseHooks';
import {
  DOSE_TABLES,
  readCheckIns,
  readDoseLogs,
  readEvents,
  readPlan,
} from '../../shared/database/diaryQueries';
import { checkIns, events } from '../../shared/database/schema';
import { readSetting } from '../../shared/database/settings';
import { IS_RESTORING } from '../../shared/database/sharedSettings';
import {
  createCheckInEntry,
  createEventEntry,
  type HistoryRecords,
  sortEntries,
} from './historyEntries';
import { getPageRange, type Month, padRange } from './months';
import { createSearchableNote, type SearchableNote } from './noteSearch';

const CLUSTER_MARGIN_DAY_COUNT = 2;

export type MonthRecords = HistoryRecords & { month: Month };

/** Reads only the month's calendar page, by index, so the cost ignores the diary's length. */
export const readMonthRecords = async (reader: Reader, month: Month): Promise<MonthRecords> => {
  const range = getPageRange(month);
  return {
    month,
    range,
    plan: await readPlan(reader),
    doseLogs: await readDoseLogs(reader, range),
    events: await readEvents(reader, padRange(range, CLUSTER_MARGIN_DAY_COUNT)),
    checkIns: await readCheckIns(reader, range),
    isRestoring: await readSetting(reader, IS_RESTORING),
  };
};

export const useMonthRecords = (month: Month): UseQueryResult<MonthRecords> =>
  useDatabaseQuery({
    key: ['historyMonth', month],
    tables: [...DOSE_TABLES, 'events', 'check_ins', 'settings'],
    read: reader => readMonthRecords(reader, month),
    keepsPreviousResult: true,
  });

/** Every event with notes and every check-in with diet notes, newest first. */
export const readSearchableNotes = async ({ orm }: Reader): Promise<SearchableNote[]> => {
  const notedEvents = await orm.select().from(events).where(ne(events.notes, ''));
  const notedCheckIns = await orm.select().from(checkIns).where(ne(checkIns.diet, ''));
  return sortEntries([
    ...notedEvents.map(event => createEventEntry(event)),
    ...notedCheckIns.map(createCheckInEntry),
  ]).map(createSearchableNote);
};

export const useSearchableNotes = (): UseQueryResult<SearchableNote[]> =>
  useDatabaseQuery({
    key: ['searchableNotes'],
    tables: ['events', 'check_ins'],
    read: readSearchableNotes,
  });
