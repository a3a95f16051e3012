import type { Unsubscribe } from './Unsubscribe';

export type QueueFile = { name: string; contents: string };
export type WatchStatus = 'unsupported' | 'not_paired' | 'app_not_installed' | 'ready';

/** The storage that the app shares with its widgets and watch apps. */
export type DeviceBridge = {
  readQueueFiles(): Promise<QueueFile[]>;
  deleteQueueFile(name: string): Promise<void>;
  quarantineQueueFile(name: string): Promise<void>;
  /** Stores the JSON snapshot, reloads the widgets and sends it to the watch. */
  writeSnapshot(contents: string): Promise<void>;
  /** Erases the snapshot on the phone and on the watch, and the quarantined files. */
  clearSnapshot(): Promise<void>;
  getWatchStatus(): Promise<WatchStatus>;
  onQueueChange(listener: () => void): Unsubscribe;
};
