import type { AxiosInstance } from 'axios';

import { SYNCED_TABLES } from '../../src/domain/records';
import type { Reader } from '../../src/shared/database/accountDatabase';
import { SYNCED_TABLE_SCHEMAS, tombstones } from '../../src/shared/database/schema';

export type Version = { id: string; updatedAt: string; deleted: boolean };

/** Every record and tombstone, by `table/id`. */
export type Versions = Record<string, Version>;

export const readDeviceVersions = async ({ orm }: Reader) => {
  const versions: Versions = {};
  for (const table of SYNCED_TABLES) {
    for (const row of await orm.select().from(SYNCED_TABLE_SCHEMAS[table])) {
      versions[`${table}/${row.id}`] = { ...row, deleted: false };
    }
  }
  for (const { tableName, id, updatedAt } of await orm.select().from(tombstones)) {
    const key = `${tableName}/${id}`;
    if (key in versions) {
      throw new Error(`${key} is both a record and a tombstone`);
    }
    versions[key] = { id, updatedAt, deleted: true };
  }
  return versions;
};

/** Reads one page of each table, which holds everything that a simulation writes. */
export const fetchServerVersions = async (client: AxiosInstance) => {
  const versions: Versions = {};
  for (const table of SYNCED_TABLES) {
    for (const record of (await client.get(`/sync/${table}`)).data.records) {
      versions[`${table}/${record.id}`] = record;
    }
  }
  return versions;
};
