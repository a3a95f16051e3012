import { type DiaryRecords, storeDiary } from '../dev/demo/storeDiary';
import { createInMemoryServer } from '../dev/server/createInMemoryServer';
import { seedAccount } from '../dev/server/seedServer';
import { createSession } from '../dev/server/serverState';
import { type ServerMode, simulateNetwork } from '../dev/standIns/simulateNetwork';
import type { Draft, RecordByTable, SyncedTable } from '../src/domain/records';
import { readChangeCounts } from '../src/features/sync/pendingChanges';
import { getSyncEngine } from '../src/features/sync/syncEngine';
import { deleteRecords, saveRecords } from '../src/shared/database/localWrites';
import { readRecord } from '../src/shared/database/recordRows';
import { createStore } from '../src/shared/lib/createStore';
import { buildProfile, parseLocalTime } from './builders';
import { createTestServices } from './testDevice';

export const SERVER_TIME = parseLocalTime('2027-01-10 12:00');

/** An account on the stand-in server. Each device that signs in starts with only the profile. */
export const createTestAccount = (records: Partial<DiaryRecords> = {}) => {
  const server = createInMemoryServer({ getTime: () => SERVER_TIME });
  const serverMode = createStore<ServerMode>('working');
  const profiles = [buildProfile()];
  const account = seedAccount(server, { profiles, ...records });

  const signInDevice = async () => {
    const services = { ...(await createTestServices()), liveUpdates: server.liveUpdates };
    const adapter = jest.fn(server.adapter);
    services.httpClient.defaults.adapter = adapter;
    simulateNetwork(services.httpClient, services.networkMonitor, serverMode);
    const token = createSession(server.state, account);
    const database = await storeDiary(services, { profiles }, token);
    const { clock } = services;
    return {
      ...getSyncEngine(services, database),
      services,
      database,
      token,
      adapter,
      save: <Table extends SyncedTable>(table: Table, ...drafts: Draft<RecordByTable[Table]>[]) =>
        database.write(transaction => saveRecords(transaction, table, drafts, clock.getTime())),
      remove: (table: SyncedTable, id: string) =>
        database.write(transaction => deleteRecords(transaction, table, [id], clock.getTime())),
      read: <Table extends SyncedTable>(table: Table, id: string) =>
        database.read(reader => readRecord(reader, table, id)),
      readCounts: () => database.read(readChangeCounts),
      listRequests: () => adapter.mock.calls.map(([config]) => `${config.method} ${config.url}`),
    };
  };

  const getServerRecord = (table: SyncedTable, id: string) => account.tables[table].get(id)?.record;

  return { server, serverMode, account, signInDevice, getServerRecord };
};
