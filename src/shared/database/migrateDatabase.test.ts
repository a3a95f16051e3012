import { is } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { createTestServices } from '../../../test/testDevice';
import { migrateDatabase, MIGRATIONS } from './migrateDatabase';
import * as schema from './schema';

const TABLES = Object.values(schema)
  .filter(value => is(value, SQLiteTable))
  .map(table => getTableConfig(table));

const openMigratedDatabase = async () => {
  const { sqlDriver } = await createTestServices();
  const connection = await sqlDriver.openDatabase('diary', 'key');
  await migrateDatabase(connection);
  await connection.execute("INSERT INTO settings VALUES ('theme', 'dark')");
  return connection;
};

test.each(TABLES)('creates the columns that the queries expect in $name', async table => {
  const connection = await openMigratedDatabase();

  const columns = await connection.execute('SELECT name, "notnull" FROM pragma_table_info(?)', [
    table.name,
  ]);

  expect(columns).toEqual(table.columns.map(column => [column.name, Number(column.notNull)]));
});

test('applies only the outstanding migrations', async () => {
  const connection = await openMigratedDatabase();

  await migrateDatabase(connection, [...MIGRATIONS, ['ALTER TABLE settings ADD note TEXT']]);

  expect(await connection.execute('SELECT * FROM settings')).toEqual([['theme', 'dark', null]]);
});

test('leaves the data intact when a migration fails', async () => {
  const connection = await openMigratedDatabase();

  const migration = migrateDatabase(connection, [...MIGRATIONS, ['DELETE FROM settings', 'BAD']]);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await connection.execute('SELECT * FROM settings')).toEqual([['theme', 'dark']]);
});

test('refuses a database from a newer release', async () => {
  const connection = await openMigratedDatabase();

  await expect(migrateDatabase(connection, [])).rejects.toThrow('is newer than');
});
