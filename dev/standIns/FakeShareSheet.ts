import { createStore, type Store } from '../../src/shared/lib/createStore';
import type { FileStore } from '../../src/shared/services/FileStore';
import type { SharedFile, ShareSheet } from '../../src/shared/services/ShareSheet';

export type ReceivedFile = SharedFile & { bytes: Uint8Array };
export type FakeShareSheet = ShareSheet & { sharedFiles: Store<ReceivedFile[]> };

export const createFakeShareSheet = (fileStore: FileStore): FakeShareSheet => {
  const sharedFiles = createStore<ReceivedFile[]>([]);
  return {
    sharedFiles,
    shareFile: async file => {
      const bytes = await fileStore.readFile(file.uri);
      sharedFiles.setValue([...sharedFiles.getValue(), { ...file, bytes }]);
    },
  };
};
