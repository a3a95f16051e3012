import i18next from 'i18next';
import { array, number, object, type ObjectSchema, string } from 'yup';

import { readAmount, writeAmount } from '../../domain/amounts';
import { DAY_MS, toTime } from '../../domain/dates';
import type { Dose } from '../../domain/doses';
import { LIMITS } from '../../domain/limits';
import type { DoseLog } from '../../domain/records';
import { createAmountSchema, findFutureTimeError } from '../../shared/forms/fieldSchemas';
import type { Clock } from '../../shared/services/Clock';
import type { DoseDetails, DoseFeeling, DoseOutcome } from './doseLogActions';

export const DOSE_OUTCOMES = ['taken', 'skipped', 'missed'] as const;

export type DoseFormValues = DoseFeeling & {
  status: DoseOutcome;
  actedTime: number;
  amount: string;
};

const findActedTimeError = (time: number, now: number, scheduledTime?: number): string | null => {
  if (scheduledTime !== undefined && time < scheduledTime - DAY_MS) {
    return i18next.t('doses:form.tooEarly');
  }
  if (time < Date.UTC(LIMITS.minYear, 0)) {
    return i18next.t('doses:form.beforeMinYear', { year: LIMITS.minYear });
  }
  return findFutureTimeError(time, now);
};

/** `scheduledTime` is absent for an as-needed or emergency dose. */
export const createDoseSchema = (
  clock: Clock,
  scheduledTime?: number,
): ObjectSchema<DoseFormValues> =>
  object({
    status: string().oneOf(DOSE_OUTCOMES).required(),
    actedTime: number()
      .required()
      .test((time, context) => {
        const message = findActedTimeError(time, clock.getTime(), scheduledTime);
        return message === null || context.createError({ message });
      }),
    amount: string()
      .defined()
      .when('status', { is: 'taken', then: () => createAmountSchema() }),
    feeling: number().nullable().defined(),
    sideEffects: array(string().required()).required(),
  });

export const createDoseValues = (actedTime: number, amount: number | null): DoseFormValues => ({
  status: 'taken',
  actedTime,
  amount: writeAmount(amount),
  feeling: null,
  sideEffects: [],
});

export const getLogValues = (log: DoseLog): DoseFormValues => ({
  status: log.status === 'snoozed' ? 'taken' : log.status,
  actedTime: toTime(log.actedAt),
  amount: writeAmount(log.amount),
  feeling: log.feeling,
  sideEffects: log.sideEffects,
});

/** A missed dose starts from its scheduled time, because it was not taken just now. */
export const getScheduledDoseValues = (dose: Dose, now: number): DoseFormValues => {
  if (dose.decidingLog) {
    return getLogValues(dose.decidingLog);
  }
  return dose.status === 'missed'
    ? { ...createDoseValues(dose.scheduledTime, dose.amount), status: 'missed' }
    : createDoseValues(now, dose.amount);
};

/** The amount of a dose that is not taken is unvalidated, and `editScheduledDose` ignores it. */
export const toDoseDetails = (values: DoseFormValues): DoseDetails => ({
  actedTime: values.actedTime,
  amount: readAmount(values.amount) ?? 0,
  feeling: values.feeling,
  sideEffects: values.sideEffects,
});
