import i18next from 'i18next';

import { groupBy, sortBy } from '../../../domain/collections';
import { toTime } from '../../../domain/dates';
import type { DiaryEvent } from '../../../domain/records';
import { isLongSeizure } from '../../../domain/statistics/durations';
import type { EmergencyDose } from '../../../domain/statistics/emergencyDoses';
import { getLocalDate } from '../../../domain/timezones';
import { formatTime } from '../../../shared/localization/formatDates';
import { NO_VALUE } from '../../../shared/localization/formatStatistics';
import { getEventTitle, joinDetails } from '../../../shared/localization/formatValues';
import type { ReportData } from '../readReportData';
import type { TableBlock } from './blocks';
import { formatDose, formatOptionalDuration, formatReportDate, t } from './reportText';

type Episode = { time: number; timezone: string; event: DiaryEvent | null; doses: EmergencyDose[] };

const createDoseEpisode = (dose: EmergencyDose): Episode => ({
  time: toTime(dose.log.actedAt),
  timezone: dose.log.timezone,
  event: null,
  doses: [dose],
});

/** One episode for each treated or long seizure, and one for each other emergency dose. */
const listEpisodes = ({ period, sections, emergencyDoses }: ReportData): Episode[] => {
  if (!sections.has('seizures')) {
    return emergencyDoses.map(createDoseEpisode);
  }
  const dosesByEvent = groupBy(emergencyDoses, ({ event }) =>
    event?.kind === 'seizure' ? event : null,
  );
  const seizureEpisodes = period.events
    .filter(event => dosesByEvent.has(event) || isLongSeizure(event))
    .map(event => ({
      time: toTime(event.startedAt),
      timezone: event.timezone,
      event,
      doses: dosesByEvent.get(event) ?? [],
    }));
  return [...seizureEpisodes, ...(dosesByEvent.get(null) ?? []).map(createDoseEpisode)];
};

const formatAnswer = (answer: boolean | null = null): string =>
  answer === null ? NO_VALUE : t(answer ? 'yes' : 'no');

const listSeizureCells = (event: DiaryEvent | null): string[] => [
  event ? joinDetails([getEventTitle(event), event.isDuringSleep && t('fromSleep')]) : NO_VALUE,
  formatOptionalDuration(event?.durationSec),
  formatAnswer(event?.deviceSwipe),
  formatAnswer(event?.hasInjury),
];

export const createEmergencyTable = (data: ReportData): TableBlock => {
  const hasSeizures = data.sections.has('seizures');
  const episodes = sortBy(listEpisodes(data), episode => -episode.time);
  return {
    kind: 'table',
    title: t(hasSeizures ? 'emergency.titleWithSeizures' : 'emergency.title'),
    columns: [
      ...t('emergency.columns', { returnObjects: true }),
      ...(hasSeizures ? t('emergency.seizureColumns', { returnObjects: true }) : []),
    ],
    rows: episodes.map(({ time, timezone, event, doses }) => ({
      cells: [
        i18next.t('dates.dateAndTime', {
          date: formatReportDate(getLocalDate(time, timezone), data),
          time: formatTime(time, timezone),
        }),
        doses.map(({ log, medication }) => formatDose(log.amount, medication)).join('\n') ||
          t('emergency.noDose'),
        ...(hasSeizures ? listSeizureCells(event) : []),
      ],
    })),
    emptyText: t(hasSeizures ? 'emergency.emptyWithSeizures' : 'empty'),
  };
};
