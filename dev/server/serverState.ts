import { toInstant } from '../../src/domain/dates';
import { createRandomId } from '../../src/domain/recordIds';
import { SYNCED_TABLES, type SyncedTable } from '../../src/domain/records';
import type { WireRecord } from '../../src/features/sync/wireTypes';
import type { components } from '../../src/shared/api/schema.generated';
import type { LiveUpdateListener } from '../../src/shared/services/LiveUpdates';

export type Schemas = components['schemas'];

export type Account = {
  id: string;
  email: string;
  password: string | null;
  revision: number;
  /** Each map is in order of revision. */
  tables: Record<SyncedTable, Map<string, { revision: number; record: WireRecord }>>;
};

export type ServerSession = Omit<Schemas['Session'], 'isCurrent'> & {
  token: string;
  account: Account;
  listeners: Set<LiveUpdateListener>;
};

export type ServerState = {
  getTime(): number;
  accounts: Set<Account>;
  /** By token. */
  sessions: Map<string, ServerSession>;
  /** The code last mailed to each address. */
  codes: Map<string, string>;
  articles: Schemas['Article'][];
  feedback: Map<string, Schemas['Feedback']>;
  /** The errors with which to reject each record id. The stand-in has no validation of its own. */
  rejections: Map<string, Record<string, string[]>>;
};

export const createAccount = (state: ServerState, id: string, email: string): Account => {
  const tables = Object.fromEntries(SYNCED_TABLES.map(table => [table, new Map()]));
  const account = { id, email, password: null, revision: 0, tables } as Account;
  state.accounts.add(account);
  return account;
};

export const createSession = (
  state: ServerState,
  account: Account,
  deviceLabel: string | null = null,
  token = createRandomId(),
): string => {
  const now = toInstant(state.getTime());
  state.sessions.set(token, {
    id: createRandomId(),
    token,
    account,
    deviceLabel,
    createdAt: now,
    lastUsedAt: now,
    listeners: new Set(),
  });
  return token;
};

export const listSessions = (state: ServerState, account: Account): ServerSession[] =>
  [...state.sessions.values()].filter(session => session.account === account);

export const storeRecord = (account: Account, table: SyncedTable, record: WireRecord): void => {
  const storedRecord = table === 'profiles' ? { ...record, email: account.email } : record;
  account.revision += 1;
  account.tables[table].delete(record.id);
  account.tables[table].set(record.id, { revision: account.revision, record: storedRecord });
};

export const getProfile = (account: Account): Schemas['Profile'] =>
  account.tables.profiles.get(account.id)?.record as Schemas['Profile'];
