import type { StandInStorage } from './createPersistedStore';
import type { DeviceBridge } from '../../src/shared/services/DeviceBridge';

export const createFakeDeviceBridge = (_storage?: StandInStorage): DeviceBridge => ({
  readQueueFiles: async () => [],
  deleteQueueFile: async () => undefined,
  quarantineQueueFile: async () => undefined,
  writeSnapshot: async () => undefined,
  clearSnapshot: async () => undefined,
  getWatchStatus: async () => 'unsupported',
  onQueueChange: () => () => undefined,
});
