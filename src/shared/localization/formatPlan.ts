import i18next from 'i18next';

import { groupBy, sortBy } from '../../domain/collections';
import { ALL_WEEKDAYS } from '../../domain/dates';
import { type DoseChange, isBackdatedStart } from '../../domain/doseChanges';
import type { Medication, ScheduleSlot } from '../../domain/records';
import { getDailyAmount, getFrequencyKey, type Regimen } from '../../domain/regimens';
import { formatTimeOfDay, formatWeekday, getFirstWeekday } from './formatDates';
import { formatAmount, formatList, joinDetails } from './formatValues';

type MedicationUnit = Pick<Medication, 'unit' | 'concentrationMgPerMl'>;

/** Orders ISO weekdays as the phone's region does. */
export const sortWeekdays = (weekdays: readonly number[]): number[] =>
  sortBy(weekdays, weekday => (weekday - getFirstWeekday() + 7) % 7);

/** "every other day" or "on Mon and Thu". Empty for every day. */
const formatDays = ({ weekdays, intervalDays }: ScheduleSlot): string => {
  const names = sortWeekdays(weekdays).map(weekday => formatWeekday(weekday, 'weekdayShort'));
  return [
    intervalDays === 2 && i18next.t('medications:plan.everyOtherDay'),
    intervalDays > 2 && i18next.t('medications:plan.everyNDays', { intervalDays }),
    weekdays.length < ALL_WEEKDAYS.length &&
      i18next.t('medications:plan.onWeekdays', { weekdays: formatList(names) }),
  ]
    .filter(Boolean)
    .join(' ');
};

/** Formats the slots of each frequency apart, and appends their days unless they are daily. */
const formatByFrequency = (
  regimen: Regimen,
  formatSlots: (slots: Regimen, isDaily: boolean) => string,
): string =>
  [...groupBy(regimen, getFrequencyKey).values()]
    .map(slots => {
      const days = formatDays(slots[0]);
      const doses = formatSlots(slots, days === '');
      return days === '' ? doses : i18next.t('medications:plan.dosesOnDays', { doses, days });
    })
    .join('; ');

/** "500 mg at 08:00 · 750 mg at 20:00" or "100 mg at 08:00 and 22:00, every other day". */
export const formatRegimen = (regimen: Regimen, medication: MedicationUnit): string =>
  formatByFrequency(regimen, slots =>
    joinDetails(
      [...groupBy(slots, slot => slot.doseAmount)].map(([amount, amountSlots]) =>
        i18next.t('medications:plan.amountAtTimes', {
          amount: formatAmount(amount, medication),
          times: formatList(amountSlots.map(slot => formatTimeOfDay(slot.timeOfDay))),
        }),
      ),
    ),
  );

/** Without the times: "100 mg twice a day", "500 mg + 750 mg a day" or "25 mg, every other day". */
export const formatDosage = (regimen: Regimen, medication: MedicationUnit): string =>
  formatByFrequency(regimen, (slots, isDaily) => {
    const amounts = slots.map(slot => formatAmount(slot.doseAmount, medication));
    const [amount] = amounts;
    if (new Set(amounts).size > 1) {
      return i18next.t('medications:plan.amountPerDay', { amount: amounts.join(' + ') });
    }
    if (slots.length === 1) {
      return isDaily ? i18next.t('medications:plan.onceADay', { amount }) : amount;
    }
    return slots.length === 2
      ? i18next.t('medications:plan.twiceADay', { amount })
      : i18next.t('medications:plan.timesADay', { amount, doseCount: slots.length });
  });

/** "200 mg a day" or "50 mg, every other day". */
export const formatDailyAmount = (regimen: Regimen, medication: MedicationUnit): string =>
  formatByFrequency(regimen, (slots, isDaily) => {
    const amount = formatAmount(getDailyAmount(slots), medication);
    return isDaily ? i18next.t('medications:plan.amountPerDay', { amount }) : amount;
  });

/** "Lamotrigine to 200 mg a day" or "Lamotrigine stopped". */
export const formatDoseChange = (change: DoseChange): string => {
  const { medication, kind, before, after } = change;
  const dailyAmount = formatDailyAmount(after, medication);
  // A change that only divides the same total differently would otherwise read as no change.
  const isTotalUnchanged = dailyAmount === formatDailyAmount(before, medication);
  return i18next.t(`medications:plan.changes.${isBackdatedStart(change) ? 'add' : kind}`, {
    name: medication.name,
    dosage: isTotalUnchanged ? formatDosage(after, medication) : dailyAmount,
  });
};
