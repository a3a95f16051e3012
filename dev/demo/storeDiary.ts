import {
  type Profile,
  type RecordByTable,
  SYNCED_TABLES,
  type SyncedTable,
} from '../../src/domain/records';
import type { AccountDatabase } from '../../src/shared/database/accountDatabase';
import { openAccountDatabase } from '../../src/shared/database/openAccountDatabase';
import { replaceRows } from '../../src/shared/database/recordRows';
import { writeSetting } from '../../src/shared/database/settings';
import { DEVICE_LABEL } from '../../src/shared/database/sharedSettings';
import type { Services } from '../../src/shared/services/Services';
import { openSessionStore } from '../../src/shared/session/sessionStore';

export type DiaryRecords = { [Table in SyncedTable]: RecordByTable[Table][] };

/** Puts the phone in the state that follows a sign-in and a complete sync of `records`. */
export const storeDiary = async (
  services: Services,
  records: Partial<DiaryRecords> & { profiles: Profile[] },
  token = 'stand-in-token',
): Promise<AccountDatabase> => {
  const [{ id: userId, email }] = records.profiles;
  const database = await openAccountDatabase(services, userId);
  await database.write(async transaction => {
    for (const table of SYNCED_TABLES) {
      await replaceRows(transaction, table, records[table] ?? []);
    }
    await writeSetting(transaction, DEVICE_LABEL, services.deviceInfo.getModelName());
  });
  const sessionStore = await openSessionStore(services.secretStore);
  await sessionStore.saveSession({ userId, email, token, isAccountDeleted: false });
  return database;
};
