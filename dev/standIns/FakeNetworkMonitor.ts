import type { NetworkMonitor } from '../../src/shared/services/NetworkMonitor';
import { createPersistedStore, type StandInStorage } from './createPersistedStore';

export type FakeNetworkMonitor = NetworkMonitor & { setOnline(isOnline: boolean): void };

export const createFakeNetworkMonitor = (storage?: StandInStorage): FakeNetworkMonitor => {
  const isOnline = createPersistedStore(storage, 'isOnline', true);
  return {
    isOnline: isOnline.getValue,
    onChange: isOnline.subscribe,
    setOnline: isOnline.setValue,
  };
};
