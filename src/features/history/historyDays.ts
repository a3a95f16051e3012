import { groupBy } from '../../domain/collections';
import { isInRange } from '../../domain/dates';
import type { LocalDate } from '../../domain/records';
import { countSeizures } from '../../domain/statistics/frequency';
import type { HistoryEntry } from './historyEntries';
import { getMonthRange, type Month } from './months';

export const MARKERS = ['seizure', 'otherEvent', 'doseTaken', 'doseNotTaken', 'checkIn'] as const;

export type Marker = (typeof MARKERS)[number];

export type HistoryDay = {
  date: LocalDate;
  entries: HistoryEntry[];
  markers: Marker[];
  seizureCount: number;
  hasCluster: boolean;
};

const getMarker = (entry: HistoryEntry): Marker | null => {
  switch (entry.type) {
    case 'event':
      return entry.event.kind === 'seizure' ? 'seizure' : 'otherEvent';
    case 'checkIn':
      return 'checkIn';
    case 'planChange':
      return null;
    case 'dose':
      if (entry.status === 'missed' || entry.status === 'skipped') {
        return 'doseNotTaken';
      }
      return entry.status === 'taken' ? 'doseTaken' : null;
  }
};

const listMarkers = (entries: HistoryEntry[]): Marker[] => {
  const markers = new Set(entries.map(getMarker));
  if (markers.has('doseNotTaken')) {
    markers.delete('doseTaken');
  }
  return MARKERS.filter(marker => markers.has(marker));
};

const createDay = (date: LocalDate, entries: HistoryEntry[]): HistoryDay => {
  const seizureEntries = entries
    .filter(entry => entry.type === 'event')
    .filter(entry => entry.event.kind === 'seizure');
  return {
    date,
    entries,
    markers: listMarkers(entries),
    seizureCount: countSeizures(seizureEntries.map(entry => entry.event)),
    hasCluster: seizureEntries.some(entry => entry.isClustered),
  };
};

/** Keeps the order of `entries`. */
export const groupIntoDays = (entries: HistoryEntry[]): HistoryDay[] =>
  [...groupBy(entries, entry => entry.date)].map(([date, dateEntries]) =>
    createDay(date, dateEntries),
  );

/** The days of `month`. With `selectedDate`, that day, even when empty, and the earlier ones. */
export const selectListedDays = (
  days: HistoryDay[],
  month: Month,
  selectedDate: LocalDate | null,
): HistoryDay[] => {
  const range = getMonthRange(month);
  const monthDays = days.filter(day => isInRange(day.date, range));
  if (selectedDate === null) {
    return monthDays;
  }
  return [
    monthDays.find(day => day.date === selectedDate) ?? createDay(selectedDate, []),
    ...monthDays.filter(day => day.date < selectedDate),
  ];
};
