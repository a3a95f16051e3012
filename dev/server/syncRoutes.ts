import { SYNCED_TABLES, type SyncedTable } from '../../src/domain/records';
import type { PushResult, ServerStatus, WireRecord } from '../../src/features/sync/wireTypes';
import { createResponse, requireSession, type Routes } from './routing';
import { type Account, listSessions, type ServerState, storeRecord } from './serverState';

const PAGE_SIZE = 500;

export const getCursors = (account: Account): ServerStatus['cursors'] =>
  Object.fromEntries(
    SYNCED_TABLES.map(table => [
      table,
      String([...account.tables[table].values()].at(-1)?.revision ?? 0),
    ]),
  ) as ServerStatus['cursors'];

const pushRecord = (
  state: ServerState,
  account: Account,
  table: SyncedTable,
  record: WireRecord,
): PushResult => {
  const { id } = record;
  const errors = state.rejections.get(id);
  const storedRecord = account.tables[table].get(id)?.record;
  if (errors) {
    return { id, status: 'rejected', errors };
  }
  if (storedRecord && record.updatedAt <= storedRecord.updatedAt) {
    return { id, status: 'stale', record: storedRecord } as PushResult;
  }
  storeRecord(account, table, record);
  return { id, status: 'applied' };
};

const createTableRoutes = (table: SyncedTable): Routes => ({
  [`GET /sync/${table}`]: requireSession(({ query: { since = '0' } }, { account }) => {
    const changes = [...account.tables[table].values()].filter(
      change => change.revision > Number(since),
    );
    const page = changes.slice(0, PAGE_SIZE);
    return createResponse({
      records: page.map(change => change.record),
      cursor: String(page.at(-1)?.revision ?? since),
      hasMore: changes.length > page.length,
    });
  }),

  [`POST /sync/${table}`]: requireSession(({ state, body }, { account }) => {
    const { records } = body as { records: WireRecord[] };
    const results = records.map(record => pushRecord(state, account, table, record));
    if (results.some(result => result.status === 'applied')) {
      listSessions(state, account)
        .flatMap(session => [...session.listeners])
        .forEach(listener => listener.onTableChange(table));
    }
    return createResponse({ results });
  }),
});

export const SYNC_ROUTES: Routes = Object.assign(
  {
    'GET /sync': requireSession(({ state }, { account }) =>
      createResponse<ServerStatus>({
        cursors: getCursors(account),
        deviceCount: listSessions(state, account).length,
      }),
    ),
  },
  ...SYNCED_TABLES.map(createTableRoutes),
);
