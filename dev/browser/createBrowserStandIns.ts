import type { RegionSettings } from '../../src/shared/services/DeviceInfo';
import type { StandInStorage } from '../standIns/createPersistedStore';
import { createStandIns } from '../standIns/createStandIns';
import type { FakeClock } from '../standIns/FakeClock';
import { BROWSER_FILE_SOURCES } from './browserFileSources';

const TICK_CHECK_INTERVAL_MS = 500;

const BROWSER_CLOCK = {
  getSystemTime: Date.now,
  getSystemTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};

const getBrowserRegion = (): RegionSettings => ({
  countryCode: new Intl.Locale(navigator.language).maximize().region ?? 'GB',
  uses24HourClock: !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
    .hour12,
});

const tickEachMinute = (clock: FakeClock): void => {
  const getMinute = (): number => new Date(clock.getTime()).getMinutes();
  let lastMinute = getMinute();
  setInterval(() => {
    if (getMinute() !== lastMinute) {
      lastMinute = getMinute();
      clock.tick();
    }
  }, TICK_CHECK_INTERVAL_MS);
};

/** The stand-ins, following the browser's clock, zone and connection until they are overridden. */
export const createBrowserStandIns = (storage?: StandInStorage) => {
  const standIns = createStandIns(BROWSER_CLOCK, storage, getBrowserRegion());
  Object.assign(standIns.fileStore.sources, BROWSER_FILE_SOURCES);
  tickEachMinute(standIns.clock);
  window.addEventListener('online', () => standIns.networkMonitor.setOnline(true));
  window.addEventListener('offline', () => standIns.networkMonitor.setOnline(false));
  return standIns;
};
