import type { Unsubscribe } from './Unsubscribe';

export type NetworkMonitor = {
  isOnline(): boolean;
  onChange(listener: () => void): Unsubscribe;
};
