import type { StandInStorage } from './createPersistedStore';
import type { Clock } from '../../src/shared/services/Clock';
import type { Notifier } from '../../src/shared/services/Notifier';

export const createFakeNotifier = (_clock: Clock, _storage?: StandInStorage): Notifier => ({
  schedule: async () => undefined,
  cancel: async () => undefined,
  cancelAll: async () => undefined,
  getScheduledNotifications: async () => [],
  requestPermission: async () => 'granted',
  getPermission: async () => 'granted',
  openSettings: async () => undefined,
  onAction: () => () => undefined,
});
