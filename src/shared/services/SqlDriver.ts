export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one statement and resolves to its rows, each an array of column values. */
  execute(statement: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
};

export type SqlDriver = {
  openDatabase(fileName: string, encryptionKey: string): Promise<SqlConnection>;
  /** Does nothing when `fileName` does not exist. */
  renameDatabase(fileName: string, newFileName: string): Promise<void>;
  /** Does nothing when `fileName` does not exist. */
  deleteDatabase(fileName: string): Promise<void>;
};
