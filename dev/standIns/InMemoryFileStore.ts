import type { FileStore, PickedFile } from '../../src/shared/services/FileStore';

export type FileSources = {
  readAsset(path: string): Promise<Uint8Array>;
  downloadFile(url: string): Promise<Uint8Array>;
  chooseFile(): Promise<{ name: string; bytes: Uint8Array } | null>;
};

export type InMemoryFileStore = FileStore & {
  /** Contents by URI. */
  files: Map<string, Uint8Array>;
  /** Where bytes come from. A test replaces the source that it needs. */
  sources: FileSources;
};

const rejectRead = async (location: string): Promise<never> => {
  throw new Error(`no file at "${location}"`);
};

export const createInMemoryFileStore = (): InMemoryFileStore => {
  const files = new Map<string, Uint8Array>();
  const sources: FileSources = {
    readAsset: rejectRead,
    downloadFile: rejectRead,
    chooseFile: async () => null,
  };

  const writeCacheFile = async (fileName: string, bytes: Uint8Array): Promise<string> => {
    const uri = `file:///cache/${fileName}`;
    files.set(uri, bytes);
    return uri;
  };

  const pickFile = async (): Promise<PickedFile | null> => {
    const file = await sources.chooseFile();
    return (
      file && {
        uri: await writeCacheFile(file.name, file.bytes),
        name: file.name,
        byteCount: file.bytes.length,
      }
    );
  };

  return {
    files,
    sources,
    writeCacheFile,
    pickFile,
    downloadCacheFile: async (url, fileName) =>
      writeCacheFile(fileName, await sources.downloadFile(url)),
    readFile: async uri => files.get(uri) ?? rejectRead(uri),
    readAsset: path => sources.readAsset(path),
    deleteFile: async uri => {
      files.delete(uri);
    },
    clearCache: async () => files.clear(),
  };
};
