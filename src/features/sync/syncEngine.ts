import { ApiError } from '../../shared/api/ApiError';
import { type ApiServices, sendRequest } from '../../shared/api/sendRequest';
import type { AccountDatabase } from '../../shared/database/accountDatabase';
import { readSetting, writeSetting } from '../../shared/database/settings';
import { createSerialTask } from '../../shared/lib/createSerialTask';
import { createStore, type Store } from '../../shared/lib/createStore';
import { getOrCreate } from '../../shared/lib/getOrCreate';
import { logError } from '../../shared/lib/logError';
import type { Services } from '../../shared/services/Services';
import { readChangeCounts } from './pendingChanges';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { HAS_OTHER_DEVICE } from './syncSettings';
import type { ServerStatus } from './wireTypes';

export type SyncServices = ApiServices & Pick<Services, 'clock' | 'networkMonitor'>;

/** `storage` is a failure on the phone, such as a full disk. */
export type SyncFailure = 'unreachable' | 'server' | 'storage';

export type SyncActivity = {
  /** Why the last run failed. */
  failure: SyncFailure | null;
  /** How far the phone's clock is ahead of the server's. Null until the server has answered. */
  clockOffsetMs: number | null;
};

export type SyncEngine = {
  activity: Pick<Store<SyncActivity>, 'getValue' | 'subscribe'>;
  /** Pushes, then pulls. Runs never overlap. A record that the server rejects is no failure. */
  runSync(): Promise<void>;
  /** Like `runSync`, but also rejects with a `RejectedRecordsError`. */
  syncNow(): Promise<void>;
  /** Forgets a failure that belongs to an earlier connection or token. */
  clearFailure(): void;
};

export class RejectedRecordsError extends Error {
  constructor(readonly failedCount: number) {
    super(`the server rejected ${failedCount} records`);
    this.name = 'RejectedRecordsError';
  }
}

const getFailure = (error: unknown): SyncFailure => {
  if (error instanceof ApiError) {
    return error.kind === 'unreachable' ? 'unreachable' : 'server';
  }
  return 'storage';
};

const storeHasOtherDevice = (database: AccountDatabase, hasOtherDevice: boolean): Promise<void> =>
  database.write(async transaction => {
    if (hasOtherDevice !== (await readSetting(transaction, HAS_OTHER_DEVICE))) {
      await writeSetting(transaction, HAS_OTHER_DEVICE, hasOtherDevice);
    }
  });

const createSyncEngine = (services: SyncServices, database: AccountDatabase): SyncEngine => {
  const activity = createStore<SyncActivity>({
    failure: null,
    clockOffsetMs: null,
  });
  const updateActivity = (fields: Partial<SyncActivity>): void =>
    activity.setValue({ ...activity.getValue(), ...fields });

  const pullFromServer = async (): Promise<void> => {
    const response = await sendRequest<ServerStatus>(services, database.userId, { url: '/sync' });
    const now = services.clock.getTime();
    const serverTime = Date.parse(String(response.headers.date));
    updateActivity({ clockOffsetMs: Number.isNaN(serverTime) ? null : now - serverTime });
    await storeHasOtherDevice(database, response.data.deviceCount > 1);
    await pullChanges(services, database, response.data.cursors, now);
  };

  const exchangeChanges = async (): Promise<void> => {
    if (!services.networkMonitor.isOnline()) {
      throw new ApiError('/sync');
    }
    try {
      await pushChanges(services, database);
    } catch (error) {
      // A batch that the server fails on must not hide a dose that another phone has logged.
      if (error instanceof ApiError && error.kind === 'unavailable') {
        await pullFromServer();
      }
      throw error;
    }
    await pullFromServer();
  };

  const runSync = createSerialTask(async () => {
    try {
      await exchangeChanges();
      updateActivity({ failure: null });
    } catch (error) {
      if (!(error instanceof ApiError)) {
        logError('sync', error);
      }
      updateActivity({ failure: getFailure(error) });
      throw error;
    }
  });

  const syncNow = async (): Promise<void> => {
    await runSync();
    const { failedCount } = await database.read(readChangeCounts);
    if (failedCount > 0) {
      throw new RejectedRecordsError(failedCount);
    }
  };

  return { activity, runSync, syncNow, clearFailure: () => updateActivity({ failure: null }) };
};

const engineCache = new WeakMap<AccountDatabase, SyncEngine>();

/** Screens and background handlers share the one engine that this function caches. */
export const getSyncEngine = (services: SyncServices, database: AccountDatabase): SyncEngine =>
  getOrCreate(engineCache, database, () => createSyncEngine(services, database));
