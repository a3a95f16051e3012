import i18next from 'i18next';

import type { LocalDate, Medication } from '../../../domain/records';
import type { Frequency } from '../../../domain/statistics/frequency';
import { findDefaultTag } from '../../../domain/tags';
import { formatNearDate } from '../../../shared/localization/formatDates';
import { formatRate, NO_VALUE } from '../../../shared/localization/formatStatistics';
import { formatAmount, formatDuration } from '../../../shared/localization/formatValues';
import type { ReportData } from '../readReportData';

export const t = i18next.getFixedT(null, 'report', 'pdf');

/** Omits the year when it is that of the range's last date. */
export const formatReportDate = (date: LocalDate, { period }: ReportData): string =>
  formatNearDate(date, period.range.to);

export const formatOptionalDuration = (durationSec: number | null = null): string =>
  durationSec === null ? NO_VALUE : formatDuration(durationSec);

/** The separator keeps a name that ends in digits apart from the amount. */
export const formatDose = (amount: number, medication: Medication): string =>
  `${medication.name} · ${formatAmount(amount, medication)}`;

export const formatFrequency = (frequency: Frequency | null): string =>
  formatRate(frequency?.per28Days ?? null);

/** "Missed dose" discloses adherence, so it requires the medication section. */
export const isTriggerIncluded = (tag: string, { sections }: ReportData): boolean =>
  sections.has('medications') || findDefaultTag(tag) !== 'missed dose';
