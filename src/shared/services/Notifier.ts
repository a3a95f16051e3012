import type { Unsubscribe } from './Unsubscribe';

export type NotificationActionId = 'taken' | 'skipped' | 'snooze';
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
  /** Replaces any scheduled notification with the same `id`. */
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
  requestPermission(): Promise<NotificationPermission>;
  getPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  onAction(listener: (action: NotificationAction) => Promise<void>): Unsubscribe;
};
