import {
  CachesDirectoryPath,
  downloadFile,
  MainBundlePath,
  mkdir,
  moveFile,
  readFile,
  readFileAssets,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Buffer } from 'buffer';
import { Platform } from 'react-native';

import type { FileStore, PickedFile } from '../shared/services/FileStore';
import { deleteIfPresent } from './deleteIfPresent';

const FILE_SCHEME = 'file://';
/** Inside the cache directory, which is what react-native-share's Android provider covers. */
const DIRECTORY = `${CachesDirectoryPath}/evenwave`;

const toUri = (path: string): string => FILE_SCHEME + encodeURI(path);
const toPath = (uri: string): string => decodeURIComponent(uri.slice(FILE_SCHEME.length));

const prepareCachePath = async (fileName: string): Promise<string> => {
  await mkdir(DIRECTORY);
  const path = `${DIRECTORY}/${fileName}`;
  await deleteIfPresent(path);
  return path;
};

const pickAndCopyFile = async (): Promise<PickedFile> => {
  const [file] = await pick();
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: 'picked-file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`copying the picked file failed: ${copy.copyError}`);
  }
  const path = await prepareCachePath('picked-file');
  await moveFile(toPath(copy.localUri), path);
  return { uri: toUri(path), name: file.name ?? '', byteCount: file.size };
};

export const fileStore: FileStore = {
  writeCacheFile: async (fileName, bytes) => {
    const path = await prepareCachePath(fileName);
    await writeFile(path, Buffer.from(bytes).toString('base64'), 'base64');
    return toUri(path);
  },

  downloadCacheFile: async (url, fileName) => {
    const path = await prepareCachePath(fileName);
    const { statusCode } = await downloadFile({ fromUrl: url, toFile: path }).promise;
    if (statusCode !== 200) {
      throw new Error(`the download of "${fileName}" failed with status ${statusCode}`);
    }
    return toUri(path);
  },

  pickFile: () =>
    pickAndCopyFile().catch(error => {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }),

  readFile: async uri => Buffer.from(await readFile(toPath(uri), 'base64'), 'base64'),

  readAsset: async path => {
    const base64 = await (Platform.OS === 'ios'
      ? readFile(`${MainBundlePath}/${path}`, 'base64')
      : readFileAssets(path, 'base64'));
    return Buffer.from(base64, 'base64');
  },

  deleteFile: uri => deleteIfPresent(toPath(uri)),

  clearCache: () => deleteIfPresent(DIRECTORY),
};
