import { SECOND_MS } from '../../domain/dates';
import { createRandomId } from '../../domain/recordIds';
import type { components } from '../../shared/api/schema.generated';
import { type ApiServices, sendRequest } from '../../shared/api/sendRequest';
import type { Services } from '../../shared/services/Services';
import type { SharedFile } from '../../shared/services/ShareSheet';

type ReadyExport = components['schemas']['ReadyExport'];
type ExportResponse = ReadyExport | components['schemas']['PendingExport'];

export const EXPORT_STEPS = ['syncing', 'preparing', 'downloading'] as const;
export type ExportStep = (typeof EXPORT_STEPS)[number];

const POLL_INTERVAL_MS = SECOND_MS;
const MAX_POLL_COUNT = 120;

type ExportOptions = {
  userId: string;
  /** Uploads the phone's changes, since the server builds the archive. */
  syncChanges: () => Promise<void>;
  onStep: (step: ExportStep) => void;
  signal: AbortSignal;
};

const waitForArchive = async (
  services: ApiServices,
  { userId, signal }: ExportOptions,
): Promise<ReadyExport> => {
  const request = { url: '/export', params: { exportId: createRandomId() }, signal };
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const { data } = await sendRequest<ExportResponse>(services, userId, request);
    if (data.status === 'ready') {
      return data;
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`export is still pending after ${MAX_POLL_COUNT} polls`);
};

/** Resolves to the archive in the cache directory. An aborted export leaves no file behind. */
export const downloadExport = async (
  services: Services,
  options: ExportOptions,
): Promise<SharedFile> => {
  options.onStep('syncing');
  await options.syncChanges();

  options.onStep('preparing');
  const { url, fileName } = await waitForArchive(services, options);

  options.onStep('downloading');
  const uri = await services.fileStore.downloadCacheFile(url, fileName);
  if (options.signal.aborted) {
    await services.fileStore.deleteFile(uri);
    throw new Error('export was aborted during the download');
  }
  return { uri, fileName, mimeType: 'application/zip' };
};
