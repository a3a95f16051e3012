import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import i18next from 'i18next';
import { Linking, Platform } from 'react-native';

import { SECOND_MS } from '../domain/dates';
import {
  NOTIFICATION_ACTION_IDS,
  type NotificationAction,
  type NotificationActionId,
  type NotificationPermission,
  type Notifier,
  type ScheduledNotification,
} from '../shared/services/Notifier';

const SOUND_CHANNEL_ID = 'reminders';
const SILENT_CHANNEL_ID = 'reminders-silent';
const DOSE_CATEGORY_ID = 'dose';

const getActionTitle = (actionId: NotificationActionId): string =>
  i18next.t(`reminders:actions.${actionId}`);

/** Android fixes a channel's sound at creation, so each value of `hasSound` has its own channel. */
const registerChannelsAndCategories = async (): Promise<void> => {
  const channel = { importance: AndroidImportance.HIGH, visibility: AndroidVisibility.PUBLIC };
  await notifee.createChannels([
    {
      ...channel,
      id: SOUND_CHANNEL_ID,
      name: i18next.t('reminders:channels.sound'),
      sound: 'default',
    },
    { ...channel, id: SILENT_CHANNEL_ID, name: i18next.t('reminders:channels.silent') },
  ]);
  const actions = NOTIFICATION_ACTION_IDS.map(id => ({ id, title: getActionTitle(id) }));
  await notifee.setNotificationCategories([{ id: DOSE_CATEGORY_ID, actions }]);
};

/** Notifee parses the title and body as HTML on Android. */
const toPlatformText = (text: string): string =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;

const toNotifeeNotification = (source: ScheduledNotification): Notification => {
  const { id, actions, content } = source;
  const body = toPlatformText(content.body);
  return {
    id,
    title: toPlatformText(content.title),
    body,
    // Each platform changes the fields that it stores, so the original travels with them.
    data: { source: JSON.stringify(source) },
    android: {
      channelId: content.hasSound ? SOUND_CHANNEL_ID : SILENT_CHANNEL_ID,
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      importance: AndroidImportance.HIGH,
      // The text already omits whatever the user hides from the lock screen.
      visibility: AndroidVisibility.PUBLIC,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
      actions: actions.map(actionId => ({
        title: getActionTitle(actionId),
        pressAction: { id: actionId },
      })),
      ...(content.hasSound && { sound: 'default' }),
    },
    ios: {
      interruptionLevel: 'timeSensitive',
      ...(actions.length > 0 && { categoryId: DOSE_CATEGORY_ID }),
      ...(content.hasSound && { sound: 'default' }),
    },
  };
};

/** Null for a notification that this adapter did not create, such as Android's group summary. */
const readSource = (notification: Notification | undefined): ScheduledNotification | null => {
  const source = notification?.data?.source;
  return typeof source === 'string' ? JSON.parse(source) : null;
};

const listSources = (entries: { notification: Notification }[]): ScheduledNotification[] =>
  entries.flatMap(entry => readSource(entry.notification) ?? []);

const canScheduleExactAlarms = async (): Promise<boolean> =>
  (await notifee.getNotificationSettings()).android.alarm !== AndroidNotificationSetting.DISABLED;

const scheduleNotification = async (source: ScheduledNotification): Promise<void> => {
  await registerChannelsAndCategories();
  // Notifee silently skips an exact alarm that the system does not allow.
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const notification = toNotifeeNotification(source);

  if (source.at <= Date.now()) {
    await notifee.cancelTriggerNotification(source.id);
    await notifee.displayNotification(notification);
    return;
  }
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    // iOS drops the milliseconds, and never fires a trigger whose second has already begun.
    timestamp: Math.max(Math.ceil(source.at / SECOND_MS) * SECOND_MS, Date.now() + 2 * SECOND_MS),
    alarmManager: { type: alarmType },
  });
};

const getScheduledNotifications = async (): Promise<ScheduledNotification[]> =>
  listSources(await notifee.getTriggerNotifications());

/** Android lets the user block one channel while the app's permission stays granted. */
const toPermission = async ({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationPermission> => {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isBlocked =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(SOUND_CHANNEL_ID)) ||
    (await notifee.isChannelBlocked(SILENT_CHANNEL_ID));
  return isBlocked ? 'denied' : 'granted';
};

const findActionId = ({ type, detail }: Event): NotificationAction['actionId'] | undefined => {
  switch (type) {
    case EventType.PRESS:
      return 'open';
    case EventType.DELIVERED:
      return 'delivered';
    case EventType.ACTION_PRESS:
      return NOTIFICATION_ACTION_IDS.find(actionId => actionId === detail.pressAction?.id);
    default:
      return undefined;
  }
};

export const notifier: Notifier = {
  schedule: (id, at, actions, content) => scheduleNotification({ id, at, actions, content }),
  cancel: id => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  getScheduledNotifications,
  getDisplayedNotifications: async () => listSources(await notifee.getDisplayedNotifications()),
  restoreAlarms: async () => {
    // After a force stop Notifee still lists its triggers, but Android has dropped their alarms.
    if (Platform.OS === 'android') {
      for (const source of await getScheduledNotifications()) {
        await scheduleNotification(source);
      }
    }
  },
  requestPermission: async () => toPermission(await notifee.requestPermission()),
  getPermission: async () => toPermission(await notifee.getNotificationSettings()),
  // Notifee's own function does nothing on iOS.
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  canScheduleExactAlarms,
  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
  onAction: listener => {
    const handleEvent = async (event: Event): Promise<void> => {
      const source = readSource(event.detail.notification);
      const actionId = findActionId(event);
      if (source && actionId) {
        await listener({ notificationId: source.id, actionId, data: source.content.data });
      }
    };
    notifee.onBackgroundEvent(handleEvent);
    const unsubscribe = notifee.onForegroundEvent(handleEvent);
    return () => {
      unsubscribe();
      notifee.onBackgroundEvent(async () => undefined);
    };
  },
};
