import i18next from 'i18next';

import type { Dose } from '../../domain/doses';
import type { ScheduleSlot } from '../../domain/records';
import { findReplacedAmount, type MedicationNotice } from '../../domain/reminderNotices';
import type { Reminder } from '../../domain/reminderPlan';
import { formatDate, formatTime } from '../../shared/localization/formatDates';
import { formatAmount, formatList } from '../../shared/localization/formatValues';
import type { NotificationContent } from '../../shared/services/Notifier';

export type NotificationText = Pick<NotificationContent, 'title' | 'body'>;

type TextOptions = { slots: ScheduleSlot[]; timezone: string; showsNames: boolean };

const describeNamedDose = (dose: Dose, slots: ScheduleSlot[]): string => {
  const { medication } = dose;
  const replacedAmount = findReplacedAmount(slots, dose);
  const description = i18next.t('reminders:notification.namedDose', {
    name: medication.name,
    amount: formatAmount(dose.amount, medication),
  });
  return replacedAmount === null
    ? description
    : i18next.t('reminders:notification.namedChange', {
        dose: description,
        previousAmount: formatAmount(replacedAmount, medication),
      });
};

const describeUnnamedDoses = (doses: Dose[], slots: ScheduleSlot[]): string => {
  const hasChange = doses.some(dose => findReplacedAmount(slots, dose) !== null);
  const key = hasChange ? 'unnamedChange' : 'unnamedDoses';
  return i18next.t(`reminders:notification.${key}`, { count: doses.length });
};

/** The title holds the scheduled time, because a notification can arrive late. */
export const getReminderText = (
  { kind, doses }: Reminder,
  { slots, timezone, showsNames }: TextOptions,
): NotificationText => {
  if (kind === 'open_app') {
    return i18next.t('reminders:notification.open_app', { returnObjects: true });
  }
  const times = new Set(doses.map(dose => formatTime(dose.scheduledTime, timezone)));
  return {
    title: i18next.t(`reminders:notification.${kind}`, {
      count: doses.length,
      time: formatList([...times]),
    }),
    body: showsNames
      ? doses.map(dose => describeNamedDose(dose, slots)).join('\n')
      : describeUnnamedDoses(doses, slots),
  };
};

export const getMedicationNoticeText = (
  { kind, medication, date }: MedicationNotice,
  showsNames: boolean,
): NotificationText => ({
  title: i18next.t(`reminders:notification.${kind}.title`),
  body: i18next.t(`reminders:notification.${kind}.${showsNames ? 'named' : 'unnamed'}`, {
    name: medication.name,
    date: formatDate(date, 'long'),
  }),
});
