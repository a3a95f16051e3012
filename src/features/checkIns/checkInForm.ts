import isEqual from 'fast-deep-equal';
import i18next from 'i18next';
import { array, number, type NumberSchema, object, type ObjectSchema, string } from 'yup';

import { readAmount, writeAmount } from '../../domain/amounts';
import { LIMITS } from '../../domain/limits';
import type { LocalDate } from '../../domain/records';
import { createCheckedTextSchema, createTextSchema } from '../../shared/forms/fieldSchemas';
import { pickChangedFields } from '../../shared/forms/pickChangedFields';
import { type CheckInAnswers, EMPTY_ANSWERS } from './checkInActions';

const MAX_SLEEP_HOURS = 24;
const SCALE_BOUNDS = { min: 1, max: 5 };

export type CheckInFormValues = Omit<CheckInAnswers, 'sleepHours'> & { sleepHours: string };

export const getCheckInFormValues = (answers: CheckInAnswers): CheckInFormValues => {
  const { mood, sleepHours, sleepQuality, stress, diet, tags } = answers;
  return { mood, sleepHours: writeAmount(sleepHours), sleepQuality, stress, diet, tags };
};

const parseAnswers = (values: CheckInFormValues): CheckInAnswers => ({
  ...values,
  sleepHours: readAmount(values.sleepHours),
});

export const hasAnswer = (values: CheckInFormValues): boolean =>
  !isEqual(parseAnswers(values), EMPTY_ANSWERS);

export const getChangedAnswers = (
  initialAnswers: CheckInAnswers,
  values: CheckInFormValues,
): Partial<CheckInAnswers> => pickChangedFields(initialAnswers, parseAnswers(values));

export const findDateError = (date: LocalDate, today: LocalDate): string | null => {
  if (date > today) {
    return i18next.t('checkIns:form.futureDate');
  }
  return Number(date.slice(0, 4)) < LIMITS.minYear
    ? i18next.t('checkIns:form.dateTooEarly', { year: LIMITS.minYear })
    : null;
};

const findSleepHoursError = (text: string): string | null => {
  const hours = readAmount(text);
  return text === '' || (hours !== null && hours <= MAX_SLEEP_HOURS)
    ? null
    : i18next.t('checkIns:form.sleepHoursInvalid', { max: MAX_SLEEP_HOURS });
};

const createScaleSchema = (): NumberSchema<number | null> => {
  const message = i18next.t('validation.wholeNumber', SCALE_BOUNDS);
  return number()
    .integer(message)
    .min(SCALE_BOUNDS.min, message)
    .max(SCALE_BOUNDS.max, message)
    .nullable()
    .defined();
};

export const createCheckInSchema = (): ObjectSchema<CheckInFormValues> =>
  object({
    mood: createScaleSchema(),
    sleepHours: createCheckedTextSchema(findSleepHoursError),
    sleepQuality: createScaleSchema(),
    stress: createScaleSchema(),
    diet: createTextSchema(LIMITS.notesLength),
    tags: array(string().defined()).defined(),
  });
