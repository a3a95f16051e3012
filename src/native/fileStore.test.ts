import * as fs from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { fileStore } from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  MainBundlePath: '/bundle',
  downloadFile: jest.fn(),
  exists: async () => true,
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readFile: jest.fn(async () => 'AQID'),
  readFileAssets: jest.fn(async () => 'AQID'),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

test('writes bytes to the cache directory as base64', async () => {
  await fileStore.writeCacheFile('report.pdf', Uint8Array.of(1, 2, 3));

  expect(fs.writeFile).toHaveBeenCalledWith('/cache/evenwave/report.pdf', 'AQID', 'base64');
});

test('reads back the path behind a URI that it returned', async () => {
  const uri = await fileStore.writeCacheFile('my report.pdf', Uint8Array.of(1, 2, 3));

  expect([...(await fileStore.readFile(uri))]).toEqual([1, 2, 3]);
  expect(fs.readFile).toHaveBeenLastCalledWith('/cache/evenwave/my report.pdf', 'base64');
});

test('rejects a download whose status is not 200', async () => {
  jest.mocked(fs.downloadFile).mockReturnValue({ promise: Promise.resolve({ statusCode: 403 }) });

  await expect(fileStore.downloadCacheFile('https://example.com', 'a.zip')).rejects.toThrow('403');
});

test.each([
  ['ios', fs.readFile, '/bundle/fonts/a.ttf'],
  ['android', fs.readFileAssets, 'fonts/a.ttf'],
])('reads a bundled asset on %s', async (platform, readFunction, expectedPath) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await fileStore.readAsset('fonts/a.ttf');

  expect(readFunction).toHaveBeenLastCalledWith(expectedPath, 'base64');
});

test('moves a picked file to where clearCache reaches it', async () => {
  jest.mocked(pick).mockResolvedValue([{ uri: 'content://1', name: 'diary.csv', size: 3 }]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', localUri: 'file:///cache/1' }]);

  const file = await fileStore.pickFile();

  expect(fs.moveFile).toHaveBeenCalledWith('/cache/1', '/cache/evenwave/picked-file');
  expect(file).toEqual({
    uri: 'file:///cache/evenwave/picked-file',
    name: 'diary.csv',
    byteCount: 3,
  });
});

test('resolves to null when the user cancels the picker', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await fileStore.pickFile()).toBeNull();
});

test('clears its own cache directory', async () => {
  await fileStore.clearCache();

  expect(fs.unlink).toHaveBeenLastCalledWith('/cache/evenwave');
});
