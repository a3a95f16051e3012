import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection } from '../services/SqlDriver';
import type { Unsubscribe } from '../services/Unsubscribe';
import { runTransaction } from './runTransaction';
import type { TableName } from './schema';

/** What a query needs. It sees no uncommitted write of another action. */
export type Reader = { orm: SqliteRemoteDatabase };

export type Transaction = Reader & {
  /** Tells the database's subscribers about `table` after the commit. */
  markChanged(table: TableName): void;
};

export type ChangeListener = (changedTables: ReadonlySet<TableName>) => void;

/**
 * One account's diary. `read` and `write` share a lock, so calling either from inside the other
 * deadlocks: pass the `Reader` or `Transaction` down instead.
 */
export type AccountDatabase = {
  userId: string;
  read<Result>(query: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(action: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  onChange(listener: ChangeListener): Unsubscribe;
  close(): Promise<void>;
};

export const createAccountDatabase = (
  userId: string,
  connection: SqlConnection,
): AccountDatabase => {
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  // The proxy driver is used because drizzle's op-sqlite driver commits a transaction whose
  // async callback throws.
  const orm = drizzle(async (statement, parameters, method) => {
    const rows = await connection.execute(statement, parameters);
    return { rows: method === 'get' ? rows[0] : rows };
  });

  return {
    userId,
    read: query => mutex.runExclusive(() => query({ orm })),
    write: async action => {
      const changedTables = new Set<TableName>();
      const transaction: Transaction = { orm, markChanged: table => changedTables.add(table) };
      const result = await mutex.runExclusive(() =>
        runTransaction(connection, () => action(transaction)),
      );
      if (changedTables.size > 0) {
        listeners.forEach(listener => listener(changedTables));
      }
      return result;
    },
    onChange: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
};

/** Calls `listener` after each commit that changes one of `tables`. */
export const watchTables = (
  database: AccountDatabase,
  tables: readonly TableName[],
  listener: () => void,
): Unsubscribe =>
  database.onChange(changedTables => {
    if (tables.some(table => changedTables.has(table))) {
      listener();
    }
  });
