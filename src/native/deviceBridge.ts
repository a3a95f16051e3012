import type { DeviceBridge } from '../shared/services/DeviceBridge';
import NativeDeviceBridge from './specs/NativeDeviceBridge';

export const deviceBridge: DeviceBridge = {
  readQueueFiles: () => NativeDeviceBridge.readQueueFiles(),
  deleteQueueFile: name => NativeDeviceBridge.deleteQueueFile(name),
  quarantineQueueFile: name => NativeDeviceBridge.quarantineQueueFile(name),
  writeSnapshot: contents => NativeDeviceBridge.writeSnapshot(contents),
  clearSnapshot: () => NativeDeviceBridge.clearSnapshot(),
  getWatchStatus: () => NativeDeviceBridge.getWatchStatus(),
  onQueueChange: listener => {
    const subscription = NativeDeviceBridge.onQueueChange(listener);
    return () => subscription.remove();
  },
};
