export type PickedFile = { uri: string; name: string; byteCount: number | null };

export type FileStore = {
  /** Writes to the cache directory and resolves to the file's URI. */
  writeCacheFile(fileName: string, bytes: Uint8Array): Promise<string>;
  /** Downloads to the cache directory and resolves to the file's URI. */
  downloadCacheFile(url: string, fileName: string): Promise<string>;
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  readFile(uri: string): Promise<Uint8Array>;
  /** Reads a file bundled from `assets/`, such as `fonts/Inter-Regular.ttf`. */
  readAsset(path: string): Promise<Uint8Array>;
  deleteFile(uri: string): Promise<void>;
  /** Deletes every file that this store put in the cache directory. */
  clearCache(): Promise<void>;
};
