import { createHttpClient } from '../shared/api/createHttpClient';
import { createLiveUpdates } from '../shared/api/createLiveUpdates';
import type { PlatformComponents } from '../shared/services/PlatformComponents';
import type { Services } from '../shared/services/Services';
import { getOrigin } from './apiUrl';
import { clock } from './clock';
import { DateTimePicker } from './components/DateTimePicker';
import { PdfPreview } from './components/PdfPreview';
import { WebPage } from './components/WebPage';
import { deviceBridge } from './deviceBridge';
import { deviceInfo } from './deviceInfo';
import { fileStore } from './fileStore';
import { healthStore } from './healthStore';
import { links } from './links';
import { createNetworkMonitor } from './networkMonitor';
import { notifier } from './notifier';
import { secretStore } from './secretStore';
import { shareSheet } from './shareSheet';
import { sqlDriver } from './sqlDriver';

export const PHONE_COMPONENTS: PlatformComponents = { DateTimePicker, PdfPreview, WebPage };

export const createPhoneServices = (apiUrl: string): Services => ({
  clock,
  deviceBridge,
  deviceInfo,
  fileStore,
  healthStore,
  httpClient: createHttpClient(apiUrl),
  links,
  liveUpdates: createLiveUpdates(getOrigin(apiUrl)),
  networkMonitor: createNetworkMonitor(),
  notifier,
  secretStore,
  shareSheet,
  sqlDriver,
});
