import { BROWSER_FILE_SOURCES } from './browserFileSources';
import { createBrowserSqlDriver } from './browserSqlDriver';
import { createHttpClient } from '../../src/shared/api/createHttpClient';
import { createStore } from '../../src/shared/lib/createStore';
import type { RegionSettings } from '../../src/shared/services/DeviceInfo';
import type { Credentials } from '../scripts/serverClient';
import { createStandIns } from '../standIns/createStandIns';
import { type ServerMode, simulateNetwork } from '../standIns/simulateNetwork';

const TICK_CHECK_INTERVAL_MS = 1000;

const getBrowserRegion = (): RegionSettings => ({
  countryCode: new Intl.Locale(navigator.language).maximize().region ?? 'GB',
  uses24HourClock: !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
    .hour12,
});

/** The stand-ins, following the browser's clock, zone and connection until they are overridden. */
export const createPreviewServices = async (isPersistent: boolean) => {
  const standIns = createStandIns(
    {
      getSystemTime: Date.now,
      getSystemTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    isPersistent ? localStorage : undefined,
    getBrowserRegion(),
  );
  const { clock, fileStore, networkMonitor } = standIns;
  Object.assign(fileStore.sources, BROWSER_FILE_SOURCES);

  let lastMinute = new Date(clock.getTime()).getMinutes();
  setInterval(() => {
    const minute = new Date(clock.getTime()).getMinutes();
    if (minute !== lastMinute) {
      lastMinute = minute;
      clock.tick();
    }
  }, TICK_CHECK_INTERVAL_MS);

  window.addEventListener('online', () => networkMonitor.setOnline(true));
  window.addEventListener('offline', () => networkMonitor.setOnline(false));

  const httpClient = createHttpClient(`${location.origin}/api`);
  const serverMode = createStore<ServerMode>('working');
  simulateNetwork(httpClient, networkMonitor, serverMode);

  const services = {
    ...standIns,
    httpClient,
    sqlDriver: await createBrowserSqlDriver(isPersistent),
  };
  return {
    ...services,
    serverMode,
    signIn: async (_credentials: Credentials) => undefined,
  };
};

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;
