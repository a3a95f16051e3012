import i18next from 'i18next';

import { findReplacedAmount, isAddedDose } from '../../domain/doseAnnouncements';
import type { Dose } from '../../domain/doses';
import type { Plan } from '../../domain/records';
import type { MedicationNotice } from '../../domain/reminderNotices';
import type { Reminder } from '../../domain/reminderPlan';
import { formatDate, formatTime } from '../../shared/localization/formatDates';
import { formatAmount, formatList } from '../../shared/localization/formatValues';
import type { NotificationContent } from '../../shared/services/Notifier';

export type NotificationText = Pick<NotificationContent, 'title' | 'body'>;

type TextOptions = { plan: Plan; timezone: string; showsNames: boolean };

const describeNamedDose = (dose: Dose, plan: Plan): string => {
  const { medication } = dose;
  const replacedAmount = findReplacedAmount(plan.slots, dose);
  const description = i18next.t('reminders:notification.namedDose', {
    name: medication.name,
    amount: formatAmount(dose.amount, medication),
  });
  if (isAddedDose(plan, dose)) {
    return i18next.t('reminders:notification.namedAddition', { dose: description });
  }
  return replacedAmount === null
    ? description
    : i18next.t('reminders:notification.namedChange', {
        dose: description,
        previousAmount: formatAmount(replacedAmount, medication),
      });
};

const describeUnnamedDoses = (doses: Dose[], plan: Plan): string => {
  const count = doses.length;
  if (doses.some(dose => isAddedDose(plan, dose))) {
    return i18next.t('reminders:notification.unnamedAddition', { count });
  }
  const hasChange = doses.some(dose => findReplacedAmount(plan.slots, dose) !== null);
  return i18next.t(`reminders:notification.${hasChange ? 'unnamedChange' : 'unnamedDoses'}`, {
    count,
  });
};

/** The title holds the scheduled time, because a notification can arrive late. */
export const getReminderText = (
  { kind, doses }: Reminder,
  { plan, timezone, showsNames }: TextOptions,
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
      ? doses.map(dose => describeNamedDose(dose, plan)).join('\n')
      : describeUnnamedDoses(doses, plan),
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
