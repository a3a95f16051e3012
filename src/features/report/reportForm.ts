import i18next from 'i18next';
import { mixed, number, object, type ObjectSchema, string } from 'yup';

import { countDates, getRangeEndingOn } from '../../domain/dates';
import type { DateRange, LocalDate } from '../../domain/records';
import {
  DEFAULT_SECTIONS,
  getIncludedSections,
  type ReportOptions,
  type ReportSections,
} from './reportOptions';

export const PRESET_DAY_COUNTS = [30, 90, 180, 365];
const DEFAULT_DAY_COUNT = 90;
const MAX_YEAR_COUNT = 10;
const MAX_DAY_COUNT = MAX_YEAR_COUNT * 366;

/** `from` and `to` apply only when `dayCount` is null. */
export type ReportValues = DateRange & { dayCount: number | null; sections: ReportSections };

export const getDefaultValues = (today: LocalDate): ReportValues => ({
  ...getRangeEndingOn(today, DEFAULT_DAY_COUNT),
  dayCount: DEFAULT_DAY_COUNT,
  sections: DEFAULT_SECTIONS,
});

export const toReportOptions = (
  { dayCount, from, to, sections }: ReportValues,
  today: LocalDate,
): ReportOptions => ({
  range: dayCount === null ? { from, to } : getRangeEndingOn(today, dayCount),
  sections,
});

export const createReportSchema = (today: LocalDate): ObjectSchema<ReportValues> => {
  const t = i18next.getFixedT(null, 'report', 'form.errors');
  const getRange = (values: ReportValues): DateRange => toReportOptions(values, today).range;
  return object({
    dayCount: number().nullable().defined(),
    from: string()
      .required()
      .test('future', t('future'), (_, { parent }) => getRange(parent).from <= today)
      .test(
        'length',
        t('tooLong', { yearCount: MAX_YEAR_COUNT }),
        (_, { parent }) => countDates(getRange(parent)) <= MAX_DAY_COUNT,
      ),
    to: string()
      .required()
      .test('future', t('future'), (_, { parent }) => getRange(parent).to <= today)
      .test('order', t('reversed'), (_, { parent }) => countDates(getRange(parent)) > 0),
    sections: mixed<ReportSections>()
      .required()
      .test('empty', t('noSection'), sections => getIncludedSections(sections).size > 0),
  });
};
