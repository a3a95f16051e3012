import i18next from 'i18next';

import type { Dose } from '../../domain/doses';
import type { Reminder } from '../../domain/reminderPlan';
import { formatTime } from '../../shared/localization/formatDates';
import { formatAmount, formatList } from '../../shared/localization/formatValues';
import type { NotificationContent } from '../../shared/services/Notifier';

export type NotificationText = Pick<NotificationContent, 'title' | 'body'>;

export type TextOptions = { timezone: string; showsNames: boolean };

const describeDose = ({ medication, amount }: Dose): string =>
  i18next.t('reminders:notification.namedDose', {
    name: medication.name,
    amount: formatAmount(amount, medication),
  });

/** The title holds the scheduled time, because a notification can arrive late. */
export const getReminderText = (
  { kind, doses }: Reminder,
  { timezone, showsNames }: TextOptions,
): NotificationText => {
  if (kind === 'open_app') {
    return i18next.t('reminders:notification.open_app', { returnObjects: true });
  }
  const count = doses.length;
  const time = formatList([
    ...new Set(doses.map(dose => formatTime(dose.scheduledTime, timezone))),
  ]);
  return {
    title: i18next.t(`reminders:notification.${kind}`, { count, time }),
    body: showsNames
      ? doses.map(describeDose).join('\n')
      : i18next.t('reminders:notification.unnamedDoses', { count }),
  };
};
