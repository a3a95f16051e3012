import { registerBackgroundHandlers } from '../../src/app/backgroundHandlers';
import { type Credentials, signInWithPassword } from '../../src/features/auth/signIn';
import { createHttpClient } from '../../src/shared/api/createHttpClient';
import { createLiveUpdates } from '../../src/shared/api/createLiveUpdates';
import { createStore } from '../../src/shared/lib/createStore';
import { SAMPLE_ARTICLES } from '../demo/sampleArticles';
import { SAMPLE_DIARIES, type SampleName } from '../demo/sampleDiaries';
import { createInMemoryServer } from '../server/createInMemoryServer';
import { storeSyncedDiary } from '../server/seedServer';
import {
  disconnectWhileOffline,
  type ServerMode,
  simulateNetwork,
} from '../standIns/simulateNetwork';
import { createBrowserSqlDriver } from './browserSqlDriver';
import { createBrowserStandIns } from './createBrowserStandIns';

const SAMPLE_USER = { userId: '6f1c2a54-3b7e-4d19-9a55-0c8e7d21b4f3', email: 'sam@example.com' };

type PreviewOptions = {
  /** Opens this generated diary against the in-memory server, and stores nothing. */
  sampleName: SampleName | null;
  startTime: number | null;
};

export const createPreviewServices = async ({ sampleName, startTime }: PreviewOptions) => {
  const standIns = createBrowserStandIns(sampleName ? undefined : localStorage);
  const { clock, networkMonitor } = standIns;
  if (startTime !== null) {
    clock.setTime(startTime);
  }

  const sampleServer = createInMemoryServer({ getTime: clock.getTime, articles: SAMPLE_ARTICLES });
  const liveUpdates = sampleName ? sampleServer.liveUpdates : createLiveUpdates(location.origin);
  const services = {
    ...standIns,
    httpClient: createHttpClient(`${location.origin}/api`),
    liveUpdates: disconnectWhileOffline(liveUpdates, networkMonitor),
    sqlDriver: await createBrowserSqlDriver(sampleName === null),
  };
  if (sampleName) {
    const owner = { ...SAMPLE_USER, now: clock.getTime(), timezone: clock.getTimezone() };
    await storeSyncedDiary(services, sampleServer, SAMPLE_DIARIES[sampleName](owner));
  }

  const serverMode = createStore<ServerMode>('working');
  simulateNetwork(services.httpClient, networkMonitor, serverMode);
  registerBackgroundHandlers(services);

  return {
    ...services,
    sampleServer,
    serverMode,
    signIn: (credentials: Credentials) => signInWithPassword(services, credentials),
  };
};

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;
