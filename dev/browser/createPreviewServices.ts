import { BROWSER_FILE_SOURCES } from './browserFileSources';
import { createBrowserSqlDriver } from './browserSqlDriver';
import { createHttpClient } from '../../src/shared/api/createHttpClient';
import type { RegionSettings } from '../../src/shared/services/DeviceInfo';
import { createStandIns } from '../standIns/createStandIns';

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

  return {
    ...standIns,
    httpClient: createHttpClient(`${location.origin}/api`),
    sqlDriver: await createBrowserSqlDriver(isPersistent),
  };
};

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;
