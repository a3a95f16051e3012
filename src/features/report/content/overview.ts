import { countDates } from '../../../domain/dates';
import { measureAdherence } from '../../../domain/statistics/adherence';
import { listPeriodChanges } from '../../../domain/statistics/doseChangeComparison';
import { compareFrequency } from '../../../domain/statistics/frequency';
import { countSeizuresByWeek, findWeekPosition } from '../../../domain/statistics/weeks';
import { formatDate, getFirstWeekday } from '../../../shared/localization/formatDates';
import { formatDoseChange } from '../../../shared/localization/formatPlan';
import {
  formatChangePercent,
  formatPercent,
  NO_VALUE,
} from '../../../shared/localization/formatStatistics';
import { joinDetails } from '../../../shared/localization/formatValues';
import type { ReportData } from '../readReportData';
import { REPORT_SECTIONS } from '../reportOptions';
import type { ChartBlock, Figure, FiguresBlock, HeaderBlock } from './blocks';
import { formatFrequency, formatReportDate, t } from './reportText';

const MAX_LABELLED_MARKER_COUNT = 3;

export const formatPatient = ({ period: { profile } }: ReportData): string =>
  joinDetails([
    profile.displayName || t('header.noName'),
    profile.dateOfBirth && t('header.born', { date: formatDate(profile.dateOfBirth, 'long') }),
  ]);

export const formatFullRange = ({ period: { range } }: ReportData): string =>
  t('header.range', { from: formatDate(range.from, 'long'), to: formatDate(range.to, 'long') });

const describeCoverage = ({ period }: ReportData): string | false => {
  const count = countDates(period.coveredRange);
  const date = formatDate(period.diaryStartDate, 'long');
  if (count === 0) {
    return t('header.beforeDiary', { date });
  }
  return count < countDates(period.range) && t('header.diaryStart', { date, count });
};

export const createHeader = (data: ReportData): HeaderBlock => {
  const { period, sections } = data;
  const isPartial = REPORT_SECTIONS.some(section => section !== 'notes' && !sections.has(section));
  const entryDays = t('header.entryDays', {
    entryDayCount: period.entryDayCount,
    count: countDates(period.range),
  });
  return {
    kind: 'header',
    title: t(sections.has('seizures') && sections.has('medications') ? 'title' : 'neutralTitle'),
    patient: joinDetails([formatPatient(data), period.profile.diagnosis]),
    details: [
      joinDetails([formatFullRange(data), entryDays]),
      joinDetails([describeCoverage(data), isPartial && t('header.partial')]),
    ].filter(Boolean),
  };
};

const listSeizureFigures = ({ period }: ReportData): Figure[] => {
  const { current, previous, changePercent } = compareFrequency(period);
  const change = changePercent === null ? '' : ` (${formatChangePercent(changePercent)})`;
  return [
    {
      value: current.dayCount === 0 ? NO_VALUE : String(current.seizureCount),
      label: t('figures.seizures', { count: current.seizureCount }),
      detail: previous
        ? t('figures.previousCount', {
            seizureCount: previous.seizureCount,
            count: previous.dayCount,
          })
        : t('figures.diaryDays', { count: current.dayCount }),
    },
    {
      value: formatFrequency(current),
      label: t('figures.rate'),
      detail: previous
        ? t('figures.previousRate', { rate: formatFrequency(previous) }) + change
        : t('figures.noPrevious'),
    },
  ];
};

const createAdherenceFigure = ({ doses }: ReportData): Figure => {
  const { percent, takenCount, doseCount } = measureAdherence(doses);
  return {
    value: formatPercent(percent),
    label: t('figures.adherence'),
    detail:
      doseCount === 0 ? t('figures.noDoses') : t('figures.taken', { takenCount, count: doseCount }),
  };
};

const createEmergencyFigure = (data: ReportData): Figure => {
  const count = data.emergencyDoses.length;
  const lastDose = data.emergencyDoses.at(-1);
  return {
    value: String(count),
    label: t('figures.emergencyDoses', { count }),
    detail: lastDose
      ? t('figures.lastDose', { count, date: formatReportDate(lastDose.log.localDate, data) })
      : t('figures.noneLogged'),
  };
};

export const createFigures = (data: ReportData): FiguresBlock => ({
  kind: 'figures',
  figures: [
    ...(data.sections.has('seizures') ? listSeizureFigures(data) : []),
    ...(data.sections.has('medications') ? [createAdherenceFigure(data)] : []),
    ...(data.sections.has('emergency') ? [createEmergencyFigure(data)] : []),
  ],
});

export const createChart = (data: ReportData): ChartBlock => {
  const weeks = countSeizuresByWeek(data.period, getFirstWeekday());
  const changes = data.sections.has('medications') ? listPeriodChanges(data.period) : [];
  const hasLabels = changes.length <= MAX_LABELLED_MARKER_COUNT;
  return {
    kind: 'chart',
    title: t('chart.title'),
    bars: weeks.map(({ range, count, isPartial }) => ({
      label: formatReportDate(range.from, data),
      count,
      isPartial,
    })),
    markers: changes.flatMap(change => {
      const position = findWeekPosition(weeks, change.date);
      const label = joinDetails([formatDoseChange(change), formatReportDate(change.date, data)]);
      return position === null ? [] : [{ position, label: hasLabels ? label : null }];
    }),
    footnote: joinDetails([
      weeks.some(week => week.isPartial && week.count > 0) && t('chart.partialWeek'),
      !hasLabels && t('chart.manyChanges', { changeCount: changes.length }),
    ]),
  };
};
