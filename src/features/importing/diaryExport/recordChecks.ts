import { getTableColumns } from 'drizzle-orm';
import { validate as isUuid } from 'uuid';

import {
  DOSE_LOG_STATUSES,
  EVENT_KINDS,
  EVENT_SOURCES,
  MEDICATION_CATEGORIES,
  SEIZURE_TYPES,
  type SyncedTable,
} from '../../../domain/records';
import { isValidTimezone } from '../../../domain/timezones';
import { SYNCED_TABLE_SCHEMAS } from '../../../shared/database/schema';

// These checks keep a damaged file from breaking a screen. The server checks the limits on sync.

type Check = (value: unknown) => boolean;

const checkText =
  (isValid: (text: string) => boolean): Check =>
  value =>
    typeof value === 'string' && isValid(value);

const checkChoice =
  (choices: readonly unknown[]): Check =>
  value =>
    choices.includes(value);

const checkList =
  (checkItem: Check): Check =>
  value =>
    Array.isArray(value) && value.every(checkItem);

const checkDateText = (pattern: RegExp): Check =>
  checkText(text => pattern.test(text) && !Number.isNaN(Date.parse(text)));

const isText = checkText(() => true);
const isDate = checkDateText(/^\d{4}-\d\d-\d\d$/);
const isPositiveInteger: Check = value => Number.isInteger(value) && Number(value) > 0;

export const isInstant = checkDateText(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);

const CHECKS_BY_FIELD: Record<string, Check> = {
  id: checkText(isUuid),
  seriesId: checkText(isUuid),
  category: checkChoice(MEDICATION_CATEGORIES),
  status: checkChoice(DOSE_LOG_STATUSES),
  kind: checkChoice(EVENT_KINDS),
  source: checkChoice(EVENT_SOURCES),
  seizureType: checkChoice(SEIZURE_TYPES),
  timezone: checkText(isValidTimezone),
  timeOfDay: checkText(text => /^([01]\d|2[0-3]):[0-5]\d$/.test(text)),
  weekdays: checkList(isPositiveInteger),
  intervalDays: isPositiveInteger,
  seizureCount: isPositiveInteger,
  date: isDate,
  dateOfBirth: isDate,
};

const CHECKS_BY_DATA_TYPE: Record<string, Check> = {
  string: isText,
  number: value => typeof value === 'number' && value >= 0,
  boolean: value => typeof value === 'boolean',
  json: checkList(isText),
};

const getCheck = (field: string, dataType: string): Check => {
  if (field.endsWith('At')) {
    return isInstant;
  }
  return field.endsWith('Date')
    ? isDate
    : (CHECKS_BY_FIELD[field] ?? CHECKS_BY_DATA_TYPE[dataType]);
};

/** Returns a function that names the first invalid field of a record of `table`. */
export const createFieldChecker = (
  table: SyncedTable,
): ((record: Record<string, unknown> | null) => string | undefined) => {
  const columns = Object.entries(getTableColumns(SYNCED_TABLE_SCHEMAS[table])).map(
    ([field, column]) => ({
      field,
      isRequired: column.notNull,
      check: getCheck(field, column.dataType),
    }),
  );
  return record =>
    columns.find(({ field, isRequired, check }) =>
      record?.[field] === null ? isRequired : !check(record?.[field]),
    )?.field;
};
