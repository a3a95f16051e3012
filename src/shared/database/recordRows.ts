import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Instant, RecordByTable, SyncedTable } from '../../domain/records';
import type { Reader, Transaction } from './accountDatabase';
import { SYNCED_TABLE_SCHEMAS, tombstones } from './schema';

// Row storage for the synced tables, shared by local writes and sync. Each batch travels as one
// JSON parameter, so a statement has the same size for one record and for thousands.

export type RecordVersion = { id: string; updatedAt: Instant };

export const isOneOf = (column: SQLiteColumn, values: readonly string[]): SQL =>
  sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;

const matchTombstones = (table: SyncedTable, ids: readonly string[]): SQL | undefined =>
  and(eq(tombstones.tableName, table), isOneOf(tombstones.id, ids));

export const readRecords = async <Table extends SyncedTable>(
  { orm }: Reader,
  table: Table,
  ids: readonly string[],
): Promise<RecordByTable[Table][]> => {
  const schema = SYNCED_TABLE_SCHEMAS[table as SyncedTable];
  const rows = await orm.select().from(schema).where(isOneOf(schema.id, ids));
  return rows as RecordByTable[Table][];
};

export const readRecord = async <Table extends SyncedTable>(
  reader: Reader,
  table: Table,
  id: string,
): Promise<RecordByTable[Table] | null> => (await readRecords(reader, table, [id]))[0] ?? null;

/** Maps each known id, live or deleted, to its `updatedAt`. */
export const readVersions = async (
  { orm }: Reader,
  table: SyncedTable,
  ids: readonly string[],
): Promise<Map<string, Instant>> => {
  const schema = SYNCED_TABLE_SCHEMAS[table];
  const versions = await orm.values<[string, Instant]>(sql`
    SELECT id, updatedAt FROM ${schema} WHERE ${isOneOf(schema.id, ids)}
    UNION ALL
    SELECT id, updatedAt FROM ${tombstones} WHERE ${matchTombstones(table, ids)}
  `);
  return new Map(versions);
};

/** Stores `records` whatever their `updatedAt`, and drops their tombstones. */
export const replaceRows = async <Table extends SyncedTable>(
  { orm, markChanged }: Transaction,
  table: Table,
  records: readonly RecordByTable[Table][],
): Promise<void> => {
  if (records.length === 0) {
    return;
  }
  const schema = SYNCED_TABLE_SCHEMAS[table];
  const columnNames = Object.keys(getTableColumns(schema));
  const columnValues = columnNames.map(name => `value ->> '${name}'`);
  await orm.run(sql`
    INSERT OR REPLACE INTO ${schema} (${sql.raw(columnNames.join(', '))})
    SELECT ${sql.raw(columnValues.join(', '))} FROM json_each(${JSON.stringify(records)})
  `);
  const ids = records.map(record => record.id);
  await orm.delete(tombstones).where(matchTombstones(table, ids));
  markChanged(table);
};

/** Inserts `(table, id, updatedAt)` rows into `tombstones` or `pending_changes`. */
export const buildVersionInsert = (
  target: 'tombstones' | 'pending_changes',
  table: SyncedTable,
  versions: readonly RecordVersion[],
): SQL => {
  const pairs = versions.map(({ id, updatedAt }) => [id, updatedAt]);
  return sql`
    INSERT OR REPLACE INTO ${sql.identifier(target)} (tableName, id, updatedAt)
    SELECT ${table}, value ->> 0, value ->> 1 FROM json_each(${JSON.stringify(pairs)})
  `;
};

/** Replaces the rows with tombstones, whatever their `updatedAt`. */
export const removeRows = async (
  { orm, markChanged }: Transaction,
  table: SyncedTable,
  versions: readonly RecordVersion[],
): Promise<void> => {
  if (versions.length === 0) {
    return;
  }
  const schema = SYNCED_TABLE_SCHEMAS[table];
  const ids = versions.map(version => version.id);
  await orm.delete(schema).where(isOneOf(schema.id, ids));
  await orm.run(buildVersionInsert('tombstones', table, versions));
  markChanged(table);
};
