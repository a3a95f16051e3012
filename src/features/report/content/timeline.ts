import i18next from 'i18next';

import { groupBy, sortBy } from '../../../domain/collections';
import { toInstant, toTime } from '../../../domain/dates';
import type { DiaryEvent, DoseLog, EventKind, LocalDate } from '../../../domain/records';
import { listPeriodChanges } from '../../../domain/statistics/doseChangeComparison';
import { isLongSeizure } from '../../../domain/statistics/durations';
import { getEventDate, getLocalDate } from '../../../domain/timezones';
import { formatDate, formatTime } from '../../../shared/localization/formatDates';
import { formatDoseChange } from '../../../shared/localization/formatPlan';
import {
  formatDuration,
  getEventTitle,
  getTagLabel,
  joinDetails,
} from '../../../shared/localization/formatValues';
import type { ReportData } from '../readReportData';
import type { ReportSection } from '../reportOptions';
import type { TableBlock, TableRow } from './blocks';
import { listExtraDoses } from './medicationTables';
import { formatDose, formatReportDate, isTriggerIncluded, t } from './reportText';

const COLUMN_FRACTIONS = [0.13, 0.1, 0.3, 0.12, 0.35];

const SECTION_BY_EVENT_KIND: Record<EventKind, ReportSection> = {
  seizure: 'seizures',
  aura: 'seizures',
  side_effect: 'sideEffects',
  other: 'timeline',
};

type Entry = Omit<TableRow, 'cells'> & {
  date: LocalDate;
  /** Null for an entry that applies to the whole date. */
  at: { time: number; timezone: string } | null;
  title: string;
  durationSec?: number | null;
  details: string;
};

const formatTags = (tags: string[]): string => tags.map(getTagLabel).join(', ');

const getLogTime = ({ actedAt, timezone }: DoseLog): Pick<Entry, 'date' | 'at'> => ({
  date: getLocalDate(toTime(actedAt), timezone),
  at: { time: toTime(actedAt), timezone },
});

const listEventEntries = (data: ReportData): Entry[] => {
  const { period, sections, clusters } = data;
  const clusteredEvents = new Set(clusters.flatMap(cluster => cluster.events));
  const formatDetails = (event: DiaryEvent): string => {
    const triggers = event.triggers.filter(tag => isTriggerIncluded(tag, data));
    return joinDetails([
      clusteredEvents.has(event) && t('timeline.cluster'),
      event.isDuringSleep && t('fromSleep'),
      event.hasInjury && t('timeline.injury'),
      sections.has('emergency') && event.deviceSwipe && t('timeline.deviceSwipe'),
      sections.has('sideEffects') && formatTags(event.sideEffects),
      sections.has('triggers') &&
        triggers.length > 0 &&
        t('timeline.triggers', { tags: formatTags(triggers) }),
    ]);
  };

  return period.events
    .filter(event => sections.has(SECTION_BY_EVENT_KIND[event.kind]))
    .map(event => ({
      date: getEventDate(event),
      at: { time: toTime(event.startedAt), timezone: event.timezone },
      title: getEventTitle(event),
      durationSec: event.durationSec,
      details: formatDetails(event),
      note: sections.has('notes') ? event.notes : undefined,
      isEmphasized: isLongSeizure(event),
    }));
};

const listMedicationEntries = (data: ReportData): Entry[] => [
  ...listPeriodChanges(data.period).map(change => ({
    date: change.date,
    at: null,
    title: t('timeline.change'),
    details: formatDoseChange(change),
    isEmphasized: true,
  })),
  ...data.doses
    .filter(dose => dose.status === 'missed' || dose.status === 'skipped')
    .map(dose => ({
      date: dose.localDate,
      at: { time: dose.scheduledTime, timezone: dose.timezone },
      title: t(dose.status === 'missed' ? 'timeline.missed' : 'timeline.skipped'),
      details: formatDose(dose.amount, dose.medication),
    })),
  ...listExtraDoses(data).map(({ log, medication }) => ({
    ...getLogTime(log),
    title: t('timeline.extraDose'),
    details: formatDose(log.amount, medication),
  })),
];

const listEmergencyEntries = ({ emergencyDoses }: ReportData): Entry[] =>
  emergencyDoses.map(({ log, medication }) => ({
    ...getLogTime(log),
    title: t('timeline.emergencyDose'),
    details: formatDose(log.amount, medication),
    isEmphasized: true,
  }));

/** Names no medication and no dose, which belong to other sections. */
const listDoseSideEffectEntries = ({ period }: ReportData): Entry[] =>
  period.doseLogs
    .filter(log => log.sideEffects.length > 0)
    .map(log => ({
      ...getLogTime(log),
      title: i18next.t('eventKinds.side_effect'),
      details: formatTags(log.sideEffects),
    }));

const listDateRows = (entries: Entry[], data: ReportData): TableRow[] => {
  const dateText = formatReportDate(entries[0].date, data);
  return entries.map(({ at, title, durationSec = null, details, note, isEmphasized }) => {
    const isAway = at !== null && at.timezone !== data.period.profile.timezone;
    const cells = [
      dateText,
      at ? formatTime(at.time, at.timezone) : '',
      title,
      durationSec === null ? '' : formatDuration(durationSec),
      joinDetails([details, isAway && t('timeline.timezone', { timezone: at.timezone })]),
    ];
    return { cells, note, isEmphasized };
  });
};

/** One table for each month that has an entry of an included section, oldest first. */
export const createTimelineTables = (data: ReportData): TableBlock[] => {
  const { sections } = data;
  const entries = sortBy(
    [
      ...listEventEntries(data),
      ...(sections.has('medications') ? listMedicationEntries(data) : []),
      ...(sections.has('emergency') ? listEmergencyEntries(data) : []),
      ...(sections.has('sideEffects') ? listDoseSideEffectEntries(data) : []),
    ],
    ({ date, at }) => date + (at ? toInstant(at.time) : ''),
  );
  const table = {
    kind: 'table' as const,
    columns: t('timeline.columns', { returnObjects: true }),
    columnFractions: COLUMN_FRACTIONS,
  };
  if (entries.length === 0) {
    return [{ ...table, title: t('timeline.title'), rows: [], emptyText: t('timeline.empty') }];
  }
  return [...groupBy(entries, entry => entry.date.slice(0, 7)).values()].map(monthEntries => ({
    ...table,
    title: t('timeline.monthTitle', { month: formatDate(monthEntries[0].date, 'monthTitle') }),
    rows: [...groupBy(monthEntries, entry => entry.date).values()].flatMap(dateEntries =>
      listDateRows(dateEntries, data),
    ),
  }));
};
