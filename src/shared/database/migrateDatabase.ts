import type { SqlConnection } from '../services/SqlDriver';
import { INITIAL_SCHEMA } from './migrations/001_initial_schema';
import { runTransaction } from './runTransaction';

type Migration = readonly string[];

/** Append only. SQLite's `user_version` is the number of migrations applied. */
export const MIGRATIONS: readonly Migration[] = [INITIAL_SCHEMA];

/** Applies the outstanding migrations in one transaction, so a failure changes nothing. */
export const migrateDatabase = async (
  connection: SqlConnection,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> => {
  const [[storedVersion]] = await connection.execute('PRAGMA user_version');
  const version = Number(storedVersion);
  if (version > migrations.length) {
    throw new Error(`user_version ${version} is newer than supported version ${migrations.length}`);
  }
  if (version === migrations.length) {
    return;
  }
  await runTransaction(connection, async () => {
    for (const statement of migrations.slice(version).flat()) {
      await connection.execute(statement);
    }
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  });
};
