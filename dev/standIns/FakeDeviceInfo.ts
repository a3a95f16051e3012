import { createStore, type Store } from '../../src/shared/lib/createStore';
import type { DeviceInfo, RegionSettings } from '../../src/shared/services/DeviceInfo';

export type FakeDeviceInfo = DeviceInfo & { isKeptAwake: Store<boolean> };

export const createFakeDeviceInfo = (
  regionSettings: RegionSettings = { countryCode: 'GB', uses24HourClock: true },
): FakeDeviceInfo => {
  const isKeptAwake = createStore(false);
  return {
    isKeptAwake,
    getModelName: () => 'Preview phone',
    getAppVersion: () => '1.0.0',
    getRegionSettings: () => regionSettings,
    setKeepAwake: isKeptAwake.setValue,
  };
};
