import i18next from 'i18next';
import { array, object, type ObjectShape, type Schema } from 'yup';

import { MILLILITRE_UNIT } from '../../domain/amounts';
import { LIMITS } from '../../domain/limits';
import type { LocalDate } from '../../domain/records';
import {
  createAmountSchema,
  createCheckedTextSchema,
  createWholeNumberSchema,
  findTextError,
} from '../../shared/forms/fieldSchemas';
import { formatDate } from '../../shared/localization/formatDates';
import { createTimesSchema, findYearError } from './doseTimesForm';
import type { MedicationValues } from './medicationForm';

const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]\S*$/i;

const findNameError = (name: string): string | null =>
  name === ''
    ? i18next.t('medications:errors.nameRequired')
    : findTextError(name, LIMITS.nameLength);

export const findUrlError = (url: string): string | null =>
  url === '' || HTTPS_URL_PATTERN.test(url)
    ? findTextError(url, LIMITS.urlLength)
    : i18next.t('medications:errors.url');

const createDateSchema = (
  findError: (date: LocalDate) => string | null = () => null,
): Schema<string | null> =>
  createCheckedTextSchema(date =>
    date ? (findYearError(date) ?? findError(date)) : null,
  ).nullable();

/** Only the fields that the form shows for `values` are checked. */
const createScheduleShape = (values: MedicationValues): ObjectShape => ({
  times: createTimesSchema(values.times, values.strength),
  ...(values.repeatMode === 'weekdays' && {
    weekdays: array().min(1, i18next.t('medications:errors.noWeekdays')),
  }),
  ...(values.repeatMode === 'interval' && {
    intervalDays: createWholeNumberSchema(2, LIMITS.intervalDays),
    anchorDate: createDateSchema(),
  }),
});

export const isScheduleComplete = (values: MedicationValues): boolean =>
  values.category === 'scheduled' &&
  object({
    ...createScheduleShape(values),
    startDate: createDateSchema(),
    endDate: createDateSchema(),
  }).isValidSync(values);

/** `latestStartDate` keeps the start before doses that were due already, or before a step. */
export const createMedicationSchema = (
  values: MedicationValues,
  latestStartDate: LocalDate | null,
): Schema =>
  object({
    name: createCheckedTextSchema(findNameError),
    strength: createAmountSchema({ isOptional: true }),
    ...(values.unit === MILLILITRE_UNIT && {
      concentration: createAmountSchema({ isOptional: true }),
    }),
    ...(values.category === 'scheduled' && createScheduleShape(values)),
    startDate: createDateSchema(date =>
      latestStartDate !== null && date > latestStartDate
        ? i18next.t('medications:errors.lateStart', { date: formatDate(latestStartDate, 'medium') })
        : null,
    ),
    endDate: createDateSchema(date =>
      date < values.startDate ? i18next.t('medications:errors.endBeforeStart') : null,
    ),
    supply: createAmountSchema({ isOptional: true, allowsZero: true }),
    expiryDate: createDateSchema(),
    articleUrl: createCheckedTextSchema(findUrlError),
  });
