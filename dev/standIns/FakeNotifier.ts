import { sortBy } from '../../src/domain/collections';
import type { Store } from '../../src/shared/lib/createStore';
import type {
  NotificationAction,
  NotificationActionId,
  NotificationPermission,
  Notifier,
  ScheduledNotification,
} from '../../src/shared/services/Notifier';
import { createPersistedStore, type StandInStorage } from './createPersistedStore';
import type { FakeClock } from './FakeClock';

export type FakeNotifierState = {
  permission: NotificationPermission;
  allowsExactAlarms: boolean;
  /** Soonest first. */
  scheduled: ScheduledNotification[];
  /** Oldest first. */
  displayed: ScheduledNotification[];
};

export type FakeNotifier = Notifier & {
  state: Store<FakeNotifierState>;
  setPermission(permission: NotificationPermission): void;
  setExactAlarmsAllowed(isAllowed: boolean): void;
  /** Presses a displayed notification or its button. Resolves when the listener has finished. */
  pressAction(id: string, actionId: NotificationActionId | 'open'): Promise<void>;
};

const INITIAL_STATE: FakeNotifierState = {
  permission: 'granted',
  allowsExactAlarms: true,
  scheduled: [],
  displayed: [],
};

const omitId = (notifications: ScheduledNotification[], id: string): ScheduledNotification[] =>
  notifications.filter(notification => notification.id !== id);

/** Displays each notification when `clock` reaches its time, and reports that as Android does. */
export const createFakeNotifier = (clock: FakeClock, storage?: StandInStorage): FakeNotifier => {
  const state = createPersistedStore(storage, 'notifier', INITIAL_STATE);
  let actionListener: ((action: NotificationAction) => Promise<void>) | null = null;

  const updateState = (fields: Partial<FakeNotifierState>): void =>
    state.setValue({ ...state.getValue(), ...fields });

  /** The tick stands for the app resuming when the user returns from the system settings. */
  const changeSystemSetting = (fields: Partial<FakeNotifierState>): void => {
    updateState(fields);
    clock.tick();
  };

  const emitAction = async (
    { id, content }: ScheduledNotification,
    actionId: NotificationAction['actionId'],
  ): Promise<void> => actionListener?.({ notificationId: id, actionId, data: content.data });

  const cancel = async (id: string): Promise<void> => {
    const { scheduled, displayed } = state.getValue();
    updateState({ scheduled: omitId(scheduled, id), displayed: omitId(displayed, id) });
  };

  const deliverIfDue = (notification: ScheduledNotification): void => {
    if (notification.at > clock.getTime()) {
      return;
    }
    cancel(notification.id);
    if (state.getValue().permission === 'granted') {
      updateState({ displayed: [...state.getValue().displayed, notification] });
      emitAction(notification, 'delivered');
    }
  };

  const deliverDueNotifications = (): void => state.getValue().scheduled.forEach(deliverIfDue);
  clock.onTick(deliverDueNotifications);

  return {
    state,
    cancel,
    schedule: async (id, at, actions, content) => {
      const notification = { id, at, actions, content };
      const scheduled = [...omitId(state.getValue().scheduled, id), notification];
      updateState({ scheduled: sortBy(scheduled, item => item.at) });
      deliverIfDue(notification);
    },
    cancelAll: async () => updateState({ scheduled: [], displayed: [] }),
    getScheduledNotifications: async () => state.getValue().scheduled,
    getDisplayedNotifications: async () => state.getValue().displayed,
    restoreAlarms: async () => deliverDueNotifications(),
    getPermission: async () => state.getValue().permission,
    requestPermission: async () => {
      if (state.getValue().permission === 'undetermined') {
        changeSystemSetting({ permission: 'granted' });
      }
      return state.getValue().permission;
    },
    openSettings: async () => changeSystemSetting({ permission: 'granted' }),
    canScheduleExactAlarms: async () => state.getValue().allowsExactAlarms,
    openExactAlarmSettings: async () => changeSystemSetting({ allowsExactAlarms: true }),
    onAction: listener => {
      actionListener = listener;
      return () => {
        actionListener = null;
      };
    },
    setPermission: permission => changeSystemSetting({ permission }),
    setExactAlarmsAllowed: allowsExactAlarms => changeSystemSetting({ allowsExactAlarms }),
    pressAction: async (id, actionId) => {
      const { displayed } = state.getValue();
      const notification = displayed.find(candidate => candidate.id === id);
      if (!notification) {
        throw new Error(`notification "${id}" is not displayed`);
      }
      updateState({ displayed: omitId(displayed, id) });
      await emitAction(notification, actionId);
    },
  };
};
