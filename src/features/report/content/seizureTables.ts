import { countSeizuresByDayPart } from '../../../domain/statistics/dayParts';
import { summarizeDurations } from '../../../domain/statistics/durations';
import { countSeizures } from '../../../domain/statistics/frequency';
import {
  countAuras,
  countSeizuresFromSleep,
  summarizeSeizureTypes,
} from '../../../domain/statistics/seizureTypes';
import { formatTimeOfDay } from '../../../shared/localization/formatDates';
import { NO_VALUE } from '../../../shared/localization/formatStatistics';
import { getSeizureTypeLabel } from '../../../shared/localization/formatValues';
import type { ReportData } from '../readReportData';
import type { TableBlock } from './blocks';
import { formatFrequency, formatOptionalDuration, formatReportDate, t } from './reportText';

export const createSeizureTypeTable = (data: ReportData): TableBlock => ({
  kind: 'table',
  title: t('types.title'),
  columns: t('types.columns', { returnObjects: true }),
  rows: summarizeSeizureTypes(data.period).map(summary => ({
    cells: [
      getSeizureTypeLabel(summary.seizureType),
      String(summary.current.seizureCount),
      formatFrequency(summary.current),
      formatFrequency(summary.previous),
      formatOptionalDuration(summary.durations?.medianSec),
      formatOptionalDuration(summary.durations?.longestSec),
      String(summary.fromSleepCount),
      summary.lastDate ? formatReportDate(summary.lastDate, data) : NO_VALUE,
    ],
  })),
  emptyText: t('types.empty'),
});

export const createSeizureDetailTable = ({ period, clusters }: ReportData): TableBlock => {
  const { seizures } = period;
  const durations = summarizeDurations(seizures);
  const auraCount = countAuras(period);
  const values = [
    [t('details.timed'), durations?.timedCount ?? 0],
    [t('details.mean'), formatOptionalDuration(durations?.meanSec)],
    [t('details.median'), formatOptionalDuration(durations?.medianSec)],
    [t('details.longest'), formatOptionalDuration(durations?.longestSec)],
    [t('details.long'), durations?.longCount ?? 0],
    [t('details.fromSleep'), countSeizuresFromSleep(seizures)],
    [t('details.injuries'), seizures.filter(({ event }) => event.hasInjury).length],
    [t('details.clusters'), clusters.length],
    [t('details.auras'), auraCount],
  ];
  return {
    kind: 'table',
    title: t('details.title'),
    columns: t('details.columns', { returnObjects: true }),
    rows: seizures.length + auraCount === 0 ? [] : values.map(row => ({ cells: row.map(String) })),
  };
};

export const createDayPartTable = ({ period }: ReportData): TableBlock => {
  const dayParts = countSeizuresByDayPart(period.seizures);
  const rows = dayParts.map(({ from, to, seizureCount }) => ({
    cells: [
      t('header.range', { from: formatTimeOfDay(from), to: formatTimeOfDay(to) }),
      String(seizureCount),
    ],
  }));
  return {
    kind: 'table',
    title: t('dayParts.title'),
    columns: t('dayParts.columns', { returnObjects: true }),
    rows: countSeizures(dayParts) === 0 ? [] : rows,
  };
};
