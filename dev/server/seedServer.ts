import { type Profile, SYNCED_TABLES } from '../../src/domain/records';
import { writeCursor } from '../../src/features/sync/syncStates';
import type { AccountDatabase } from '../../src/shared/database/accountDatabase';
import type { Services } from '../../src/shared/services/Services';
import { type DiaryRecords, storeDiary } from '../demo/storeDiary';
import type { InMemoryServer } from './createInMemoryServer';
import { type Account, createAccount, createSession, storeRecord } from './serverState';
import { getCursors } from './syncRoutes';

type Diary = Partial<DiaryRecords> & { profiles: Profile[] };

/** Creates the account of `diary`'s profile, holding `diary`. */
export const seedAccount = ({ state }: InMemoryServer, diary: Diary): Account => {
  const [{ id, email }] = diary.profiles;
  const account = createAccount(state, id, email);
  for (const table of SYNCED_TABLES) {
    diary[table]?.forEach(record => storeRecord(account, table, { ...record, deleted: false }));
  }
  return account;
};

/** Points the phone at `server`, and leaves both holding `diary`, signed in and fully synced. */
export const storeSyncedDiary = async (
  services: Services,
  server: InMemoryServer,
  diary: Diary,
): Promise<AccountDatabase> => {
  const account = seedAccount(server, diary);
  const token = createSession(server.state, account, services.deviceInfo.getModelName());
  services.httpClient.defaults.adapter = server.adapter;
  const database = await storeDiary(services, diary, token);
  const cursors = getCursors(account);
  await database.write(async transaction => {
    for (const table of SYNCED_TABLES) {
      await writeCursor(transaction, table, cursors[table], services.clock.getTime());
    }
  });
  return database;
};
