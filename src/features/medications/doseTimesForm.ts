import i18next from 'i18next';
import { array, object, type Schema } from 'yup';

import { readAmount, writeAmount } from '../../domain/amounts';
import { LIMITS } from '../../domain/limits';
import type { DoseTime } from '../../domain/planEdits/versions';
import { createRandomId } from '../../domain/recordIds';
import type { LocalDate, TimeOfDay } from '../../domain/records';
import { createAmountSchema, createCheckedTextSchema } from '../../shared/forms/fieldSchemas';

/** An empty `amount` stands for the medication's strength. */
export type TimeValues = { seriesId: string; timeOfDay: TimeOfDay; amount: string };

/** The time of each added row, in order of preference. There is one for each allowed row. */
const DEFAULT_TIMES = [8, 20, 14, 22, 12, 18, 10, 16, 6, 0, 2, 4].map(
  hour => `${String(hour).padStart(2, '0')}:00`,
);

export const createTimeValues = (times: TimeValues[]): TimeValues => ({
  seriesId: createRandomId(),
  timeOfDay:
    DEFAULT_TIMES.find(timeOfDay => times.every(time => time.timeOfDay !== timeOfDay)) ??
    DEFAULT_TIMES[0],
  amount: '',
});

export const toTimeValues = ({ seriesId, timeOfDay, doseAmount }: DoseTime): TimeValues => ({
  seriesId,
  timeOfDay,
  amount: writeAmount(doseAmount),
});

/** Leaves out a row that has no valid amount, which `createTimesSchema` rejects. */
export const toDoseTimes = (times: TimeValues[], strength: string): DoseTime[] =>
  times.flatMap(({ seriesId, timeOfDay, amount }) => {
    const doseAmount = readAmount(amount.trim() === '' ? strength : amount);
    return doseAmount === null ? [] : { seriesId, timeOfDay, doseAmount };
  });

export const createTimesSchema = (times: TimeValues[], strength: string): Schema =>
  array(
    object({
      timeOfDay: createCheckedTextSchema(timeOfDay =>
        times.filter(time => time.timeOfDay === timeOfDay).length > 1
          ? i18next.t('medications:errors.duplicateTime')
          : null,
      ),
      amount: createAmountSchema({ isOptional: strength.trim() !== '' }),
    }),
  )
    .min(1, i18next.t('medications:errors.noTimes'))
    .max(
      LIMITS.timesPerMedication,
      i18next.t('medications:form.timeLimit', { limit: LIMITS.timesPerMedication }),
    );

export const findYearError = (date: LocalDate): string | null => {
  const year = Number(date.split('-')[0]);
  return year < LIMITS.minYear || year > LIMITS.maxYear
    ? i18next.t('medications:errors.year', { min: LIMITS.minYear, max: LIMITS.maxYear })
    : null;
};
