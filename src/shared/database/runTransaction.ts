import type { SqlConnection } from '../services/SqlDriver';

export const runTransaction = async <Result>(
  connection: SqlConnection,
  action: () => Promise<Result>,
): Promise<Result> => {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await action();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk. ROLLBACK then
    // fails, and its error must not replace the cause.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
};
