import type { Database, SqlJsStatic } from 'sql.js';

import type { SqlConnection, SqlDriver, SqlValue } from '../../src/shared/services/SqlDriver';

export type SqlJsDriver = SqlDriver & {
  /** The bytes of each database, by file name. An open one is current after `flush`. */
  files: Map<string, Uint8Array>;
  /** Copies each changed database that is not inside a transaction to `files`. */
  flush(): boolean;
  /** Makes each matching statement throw, as a full disk or a damaged file would. */
  failStatements(pattern: RegExp | null): void;
  /** Makes each matching statement never finish, so that a loading state stays on screen. */
  stallStatements(pattern: RegExp): void;
};

type OpenFile = { database: Database; isInTransaction: boolean; hasChanged: boolean };

const runStatement = (database: Database, sql: string, parameters: SqlValue[]): SqlValue[][] => {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: SqlValue[][] = [];
    while (statement.step()) {
      rows.push(statement.get() as SqlValue[]);
    }
    return rows;
  } finally {
    statement.free();
  }
};

/** Real SQLite, compiled to WebAssembly and held in memory. It does not encrypt. */
export const createSqlJsDriver = (
  sqlJs: SqlJsStatic,
  files = new Map<string, Uint8Array>(),
): SqlJsDriver => {
  const openFiles = new Map<string, OpenFile>();
  let failurePattern: RegExp | null = null;
  let stallPattern: RegExp | null = null;
  let hasUnflushedRemoval = false;

  const flush = (): boolean => {
    // sql.js reopens the database to export it, which would end a transaction.
    const changedFiles = [...openFiles].filter(
      ([, file]) => file.hasChanged && !file.isInTransaction,
    );
    for (const [fileName, file] of changedFiles) {
      files.set(fileName, file.database.export());
      file.hasChanged = false;
    }
    const hasChanged = changedFiles.length > 0 || hasUnflushedRemoval;
    hasUnflushedRemoval = false;
    return hasChanged;
  };

  const openDatabase = async (fileName: string): Promise<SqlConnection> => {
    // A copy, because sql.js writes into the array that it is given.
    const database = new sqlJs.Database(files.get(fileName)?.slice());
    const file: OpenFile = { database, isInTransaction: false, hasChanged: false };
    openFiles.set(fileName, file);
    return {
      execute: async (sql, parameters = []) => {
        if (stallPattern?.test(sql)) {
          return new Promise(() => undefined);
        }
        if (failurePattern?.test(sql)) {
          throw new Error('database or disk is full');
        }
        const rows = runStatement(database, sql, parameters);
        if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
          file.isInTransaction = sql.startsWith('BEGIN');
          file.hasChanged ||= sql === 'COMMIT';
        }
        return rows;
      },
      close: async () => {
        files.set(fileName, database.export());
        openFiles.delete(fileName);
        database.close();
      },
    };
  };

  const deleteDatabase = async (fileName: string): Promise<void> => {
    hasUnflushedRemoval = files.delete(fileName) || hasUnflushedRemoval;
  };

  return {
    files,
    flush,
    openDatabase,
    deleteDatabase,
    renameDatabase: async (fileName, newFileName) => {
      const bytes = files.get(fileName);
      if (bytes) {
        files.set(newFileName, bytes);
        await deleteDatabase(fileName);
      }
    },
    stallStatements: pattern => {
      stallPattern = pattern;
    },
    failStatements: pattern => {
      failurePattern = pattern;
    },
  };
};
