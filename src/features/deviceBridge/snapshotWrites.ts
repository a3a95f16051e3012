import type { DeviceSnapshot } from '../../domain/deviceFormats';
import type { DeviceBridge } from '../../shared/services/DeviceBridge';

const writtenContents = new WeakMap<DeviceBridge, string>();

/** Each write spends the widgets' reload budget and wakes the watch. */
export const writeSnapshotIfChanged = async (
  deviceBridge: DeviceBridge,
  snapshot: DeviceSnapshot,
): Promise<void> => {
  const contents = JSON.stringify(snapshot);
  if (contents === writtenContents.get(deviceBridge)) {
    return;
  }
  // Set before the write, so that a `clearSnapshot` during the write resets it.
  writtenContents.set(deviceBridge, contents);
  try {
    await deviceBridge.writeSnapshot(contents);
  } catch (error) {
    writtenContents.delete(deviceBridge);
    throw error;
  }
};

export const clearSnapshot = (deviceBridge: DeviceBridge): Promise<void> => {
  writtenContents.delete(deviceBridge);
  return deviceBridge.clearSnapshot();
};
