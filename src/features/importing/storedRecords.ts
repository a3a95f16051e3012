import type { SyncedTable } from '../../domain/records';
import type { Reader } from '../../shared/database/accountDatabase';
import { SYNCED_TABLE_SCHEMAS } from '../../shared/database/schema';

/** Bounds the size of one statement's parameter. */
export const WRITE_BATCH_SIZE = 1000;

export const readStoredIds = async ({ orm }: Reader, table: SyncedTable): Promise<Set<string>> => {
  const schema = SYNCED_TABLE_SCHEMAS[table];
  return new Set((await orm.select({ id: schema.id }).from(schema)).map(row => row.id));
};
