import type { AxiosInstance } from 'axios';

import type { Clock } from './Clock';
import type { DeviceBridge } from './DeviceBridge';
import type { DeviceInfo } from './DeviceInfo';
import type { FileStore } from './FileStore';
import type { HealthStore } from './HealthStore';
import type { Links } from './Links';
import type { LiveUpdates } from './LiveUpdates';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { SecretStore } from './SecretStore';
import type { ShareSheet } from './ShareSheet';
import type { SqlDriver } from './SqlDriver';

/** Everything that the app needs from the phone. The entry point builds it once. */
export type Services = {
  clock: Clock;
  deviceBridge: DeviceBridge;
  deviceInfo: DeviceInfo;
  fileStore: FileStore;
  healthStore: HealthStore;
  httpClient: AxiosInstance;
  links: Links;
  liveUpdates: LiveUpdates;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  secretStore: SecretStore;
  shareSheet: ShareSheet;
  sqlDriver: SqlDriver;
};
