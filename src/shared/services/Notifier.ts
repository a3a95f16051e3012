import type { Unsubscribe } from './Unsubscribe';

export const NOTIFICATION_ACTION_IDS = ['taken', 'skipped', 'snooze'] as const;

export type NotificationActionId = (typeof NOTIFICATION_ACTION_IDS)[number];
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationContent = {
  title: string;
  body: string;
  hasSound: boolean;
  /** Returned unchanged with each action. */
  data: Record<string, string>;
};

export type ScheduledNotification = {
  id: string;
  /** Milliseconds since the epoch. */
  at: number;
  actions: NotificationActionId[];
  content: NotificationContent;
};

export type NotificationAction = {
  notificationId: string;
  /** `open` is a tap on the notification; `delivered` reports that it was shown. */
  actionId: NotificationActionId | 'open' | 'delivered';
  data: Record<string, string>;
};

export type Notifier = {
  /** Replaces the notification with the same `id`. One whose `at` has passed displays at once. */
  schedule(
    id: string,
    at: number,
    actions: NotificationActionId[],
    content: NotificationContent,
  ): Promise<void>;
  /** Removes the notification, whether it is scheduled or displayed. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  getScheduledNotifications(): Promise<ScheduledNotification[]>;
  getDisplayedNotifications(): Promise<ScheduledNotification[]>;
  /** Registers the scheduled notifications with the system again. A force stop drops them. */
  restoreAlarms(): Promise<void>;
  requestPermission(): Promise<NotificationPermission>;
  getPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** False when Android may deliver a scheduled notification late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** The entry point registers the only listener, which also runs while the app is closed. */
  onAction(listener: (action: NotificationAction) => Promise<void>): Unsubscribe;
};
