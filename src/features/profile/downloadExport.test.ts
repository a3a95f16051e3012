import { USER_ID } from '../../../test/builders';
import { createTestDevice } from '../../../test/testDevice';
import { downloadExport } from './downloadExport';

const PENDING = { status: 'pending' };
const READY = { status: 'ready', url: 'https://example.com/archive', fileName: 'export.zip' };

/** The server answers with each of `responses` in turn, and stays pending after the last. */
const prepareExport = async (responses: object[]) => {
  const { services } = await createTestDevice();
  const exportIds: string[] = [];
  services.httpClient.defaults.adapter = async config => {
    const data = responses[exportIds.push(config.params.exportId) - 1] ?? PENDING;
    return { data, config, status: 200, statusText: '', headers: {} };
  };
  services.fileStore.sources.downloadFile = async () => new Uint8Array([1]);
  const controller = new AbortController();
  const options = {
    userId: USER_ID,
    syncChanges: jest.fn(),
    onStep: jest.fn(),
    signal: controller.signal,
  };
  jest.useFakeTimers();
  const runExport = async () => {
    const outcome = downloadExport(services, options).catch(error => error);
    await jest.runAllTimersAsync();
    return outcome;
  };
  return { services, exportIds, controller, options, runExport };
};

afterEach(() => jest.useRealTimers());

test('polls one export id until the archive is ready', async () => {
  const { exportIds, runExport } = await prepareExport([PENDING, PENDING, READY]);

  expect(await runExport()).toMatchObject({ fileName: 'export.zip', mimeType: 'application/zip' });
  expect(exportIds).toEqual(Array(3).fill(exportIds[0]));
});

test('requests no archive when the sync fails', async () => {
  const { exportIds, options, runExport } = await prepareExport([READY]);
  options.syncChanges.mockRejectedValue(new Error('sync failed'));

  expect(await runExport()).toEqual(new Error('sync failed'));
  expect(exportIds).toEqual([]);
});

test('times out when the archive stays pending', async () => {
  const { runExport } = await prepareExport([]);

  expect(await runExport()).toEqual(new Error('export is still pending after 120 polls'));
});

test('deletes an archive whose export was aborted during the download', async () => {
  const { services, controller, runExport } = await prepareExport([READY]);
  services.fileStore.sources.downloadFile = async () => {
    controller.abort();
    return new Uint8Array([1]);
  };

  expect(await runExport()).toEqual(new Error('export was aborted during the download'));
  expect(services.fileStore.files.size).toBe(0);
});
