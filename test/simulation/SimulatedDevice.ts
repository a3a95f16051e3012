import axios, { type AxiosAdapter, AxiosError } from 'axios';

import type { Credentials } from '../../dev/scripts/serverClient';
import { signInWithPassword } from '../../src/features/auth/signIn';
import { getSyncEngine } from '../../src/features/sync/syncEngine';
import { ApiError } from '../../src/shared/api/ApiError';
import { openAccountDatabase } from '../../src/shared/database/openAccountDatabase';
import { openSessionStore } from '../../src/shared/session/sessionStore';
import type { ServerTarget } from '../serverTarget';
import { createTestServices } from '../testDevice';
import type { RequestFault } from './steps';

class SimulatedRestartError extends Error {
  name = 'SimulatedRestartError';
}

/** A phone that runs the app's own database, sign-in and sync code over a faulty network. */
export const createSimulatedDevice = async (
  target: ServerTarget,
  credentials: Credentials,
  userId: string,
) => {
  const httpClient = target.createClient();
  const sendToServer = axios.getAdapter(httpClient.defaults.adapter);
  const { sqlDriver, ...standIns } = await createTestServices();
  const sessionStore = await openSessionStore(standIns.secretStore);
  let isKilled = false;

  /** A new driver gets a new connection and sync engine, which see only what was committed. */
  const launchApp = () => ({
    ...standIns,
    httpClient,
    sqlDriver: {
      ...sqlDriver,
      openDatabase: async (fileName: string, key: string) => {
        const connection = await sqlDriver.openDatabase(fileName, key);
        return {
          ...connection,
          execute: (...args: Parameters<typeof connection.execute>) =>
            isKilled && args[0] === 'COMMIT'
              ? Promise.reject(new SimulatedRestartError())
              : connection.execute(...args),
        };
      },
    },
  });
  let services = launchApp();
  const getDatabase = () => openAccountDatabase(services, userId);

  const createFaultyAdapter =
    (faults: RequestFault[], editRecord: (url: string) => Promise<void>): AxiosAdapter =>
    async config => {
      const fault = isKilled ? 'dropRequest' : faults.shift();
      if (fault === 'dropRequest') {
        throw new AxiosError('the request was dropped');
      }
      const response = await sendToServer(config);
      if (fault === 'loseResponse') {
        throw new AxiosError('the response was lost');
      }
      if (fault === 'editInFlight') {
        await editRecord(String(config.url));
      }
      isKilled = fault === 'restart';
      return response;
    };

  return {
    clock: standIns.clock,
    setOnline: standIns.networkMonitor.setOnline,
    getDatabase,
    syncNow: async () => getSyncEngine(services, await getDatabase()).syncNow(),

    /** `faults` apply to the requests in order. Only the failures that they cause are caught. */
    syncWithFaults: async (faults: RequestFault[], editRecord: (url: string) => Promise<void>) => {
      const database = await getDatabase();
      httpClient.defaults.adapter = createFaultyAdapter([...faults], editRecord);
      await getSyncEngine(services, database)
        .runSync()
        .catch(error => {
          const isExpected =
            error instanceof ApiError
              ? error.kind === 'unreachable' || error.kind === 'unauthorized'
              : error instanceof SimulatedRestartError;
          if (!isExpected) {
            throw error;
          }
        });
      httpClient.defaults.adapter = sendToServer;
      if (isKilled) {
        await database.close();
        isKilled = false;
        services = launchApp();
      }
    },

    /** Ends the session on the server only, so that the device's next request gets a 401. */
    revokeToken: () =>
      httpClient.post('/auth/sign-out', undefined, {
        headers: { Authorization: `Bearer ${sessionStore.getValue()?.token}` },
        validateStatus: status => status === 204 || status === 401,
      }),

    signInIfSignedOut: async () => {
      if (!sessionStore.getValue()?.token) {
        await signInWithPassword(services, credentials);
      }
    },
  };
};

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;
