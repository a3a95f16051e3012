import { indexById } from '../../domain/collections';
import { REMINDER_ID_PREFIX } from '../../domain/reminderPlan';
import type { ScheduledNotification } from '../../shared/services/Notifier';

export type NotificationChanges = { idsToCancel: string[]; toSchedule: ScheduledNotification[] };

type NotificationSets = Record<'expected' | 'scheduled' | 'displayed', ScheduledNotification[]>;

/** Other notifications, such as the seizure timer's, belong to the code that schedules them. */
export const isReminderId = (id: string): boolean => id.startsWith(REMINDER_ID_PREFIX);

const isEqual = (a: ScheduledNotification, b: ScheduledNotification | undefined): boolean =>
  JSON.stringify([a.at, a.actions, a.content]) === JSON.stringify([b?.at, b?.actions, b?.content]);

const hasSameText = (a: ScheduledNotification, b: ScheduledNotification): boolean =>
  a.content.title === b.content.title && a.content.body === b.content.body;

/** The fewest calls that make the phone's reminders match `expected`. */
export const listNotificationChanges = (
  { expected, scheduled, displayed }: NotificationSets,
  now: number,
): NotificationChanges => {
  const expectedById = indexById(expected);
  const scheduledById = indexById(scheduled);
  const displayedById = indexById(displayed);

  const idsToCancel = new Set(
    [...scheduledById.keys(), ...displayedById.keys()]
      .filter(isReminderId)
      .filter(id => !expectedById.has(id)),
  );
  const toSchedule: ScheduledNotification[] = [];

  for (const notification of expected) {
    const displayedVersion = displayedById.get(notification.id);
    if (notification.at > now) {
      if (displayedVersion) {
        idsToCancel.add(notification.id);
      }
      if (displayedVersion || !isEqual(notification, scheduledById.get(notification.id))) {
        toSchedule.push(notification);
      }
    } else if (displayedVersion && !hasSameText(notification, displayedVersion)) {
      // It must not go on asking for a dose that was taken elsewhere.
      toSchedule.push({ ...notification, content: { ...notification.content, hasSound: false } });
    }
  }
  return { idsToCancel: [...idsToCancel], toSchedule };
};
