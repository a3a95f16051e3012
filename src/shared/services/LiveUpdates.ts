import type { SyncedTable } from '../../domain/records';
import type { Unsubscribe } from './Unsubscribe';

export type LiveUpdateListener = {
  /** Called on each connection. Changes made while disconnected are not replayed. */
  onConnect(): void;
  onTableChange(table: SyncedTable): void;
};

export type LiveUpdates = {
  connect(token: string, listener: LiveUpdateListener): Unsubscribe;
};
