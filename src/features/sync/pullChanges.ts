import type { SyncedTable } from '../../domain/records';
import { type ApiServices, sendRequest } from '../../shared/api/sendRequest';
import type { AccountDatabase } from '../../shared/database/accountDatabase';
import type { TableName } from '../../shared/database/schema';
import { readSetting, writeSetting } from '../../shared/database/settings';
import { IS_RESTORING } from '../../shared/database/sharedSettings';
import { mergeServerRecords } from './mergeServerRecords';
import { readCursors, writeCursor, writeLastSyncTime } from './syncStates';
import type { Page, ServerStatus } from './wireTypes';

/**
 * Slots create doses, and logs and stops close them. Slots therefore come after both, so that a
 * pull which is interrupted never leaves a dose that only looks missed.
 */
const PULL_ORDER = [
  'profiles',
  'medications',
  'dose_logs',
  'schedule_stops',
  'schedule_slots',
  'events',
  'check_ins',
  'bookmarks',
] as const satisfies readonly SyncedTable[];

/** Requests each page while the one before it is being stored. */
const copyPages = async (
  fetchPage: (cursor: string | undefined) => Promise<Page>,
  storePage: (page: Page) => Promise<void>,
  cursor: string | undefined,
): Promise<void> => {
  let page = await fetchPage(cursor);
  while (page.hasMore) {
    const nextPage = fetchPage(page.cursor);
    // The rejection is rethrown below. It must not count as unhandled while the write runs.
    nextPage.catch(() => undefined);
    await storePage(page);
    page = await nextPage;
  }
  await storePage(page);
};

/** Brings each table to at least `serverCursors`, which the server reported at `statusTime`. */
export const pullChanges = async (
  services: ApiServices,
  database: AccountDatabase,
  serverCursors: ServerStatus['cursors'],
  statusTime: number,
): Promise<void> => {
  const cursors = await database.read(readCursors);
  // Subscribers hear of the changes once, at the end, instead of querying again after each page.
  const changedTables = new Set<TableName>();
  const markChanged = (table: TableName): unknown => changedTables.add(table);

  const pullTable = (table: SyncedTable): Promise<void> =>
    copyPages(
      async since => {
        const request = { url: `/sync/${table}`, params: { since } };
        return (await sendRequest<Page>(services, database.userId, request)).data;
      },
      page =>
        database.write(async transaction => {
          await mergeServerRecords({ ...transaction, markChanged }, table, page.records);
          await writeCursor(transaction, table, page.cursor, statusTime);
        }),
      cursors.get(table),
    );

  let isComplete = false;
  try {
    for (const table of PULL_ORDER) {
      if (cursors.get(table) !== serverCursors[table]) {
        await pullTable(table);
      }
    }
    isComplete = true;
  } finally {
    await database.write(async transaction => {
      changedTables.forEach(table => transaction.markChanged(table));
      if (isComplete) {
        await writeLastSyncTime(transaction, statusTime);
      }
      if (isComplete && (await readSetting(transaction, IS_RESTORING))) {
        await writeSetting(transaction, IS_RESTORING, false);
      }
    });
  }
};
