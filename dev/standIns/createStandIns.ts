import type { RegionSettings } from '../../src/shared/services/DeviceInfo';
import type { LiveUpdates } from '../../src/shared/services/LiveUpdates';
import { createFakeHealthStore } from '../../test/FakeHealthStore';
import type { StandInStorage } from './createPersistedStore';
import { createFakeClock, type SystemClock } from './FakeClock';
import { createFakeDeviceBridge } from './FakeDeviceBridge';
import { createFakeDeviceInfo } from './FakeDeviceInfo';
import { createFakeLinks } from './FakeLinks';
import { createFakeNetworkMonitor } from './FakeNetworkMonitor';
import { createFakeNotifier } from './FakeNotifier';
import { createFakeShareSheet } from './FakeShareSheet';
import { createInMemoryFileStore } from './InMemoryFileStore';
import { createInMemorySecretStore } from './InMemorySecretStore';

const SILENT_LIVE_UPDATES: LiveUpdates = { connect: () => () => undefined };

/** The phone's hardware and system services, for the preview and the tests. */
export const createStandIns = (
  systemClock: SystemClock,
  storage?: StandInStorage,
  regionSettings?: RegionSettings,
) => {
  const clock = createFakeClock(systemClock, storage);
  const fileStore = createInMemoryFileStore();
  const notifier = createFakeNotifier(clock, storage);
  return {
    clock,
    fileStore,
    notifier,
    deviceBridge: createFakeDeviceBridge(clock, notifier, storage),
    deviceInfo: createFakeDeviceInfo(regionSettings),
    healthStore: createFakeHealthStore(storage),
    links: createFakeLinks(),
    liveUpdates: SILENT_LIVE_UPDATES,
    networkMonitor: createFakeNetworkMonitor(storage),
    secretStore: createInMemorySecretStore(storage),
    shareSheet: createFakeShareSheet(fileStore),
  };
};
