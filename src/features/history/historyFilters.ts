import type { HistoryEntry } from './historyEntries';

export const HISTORY_FILTERS = [
  'all',
  'seizure',
  'dose',
  'checkIn',
  'aura',
  'side_effect',
  'other',
] as const;

export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

const matchesFilter = (entry: HistoryEntry, filter: HistoryFilter): boolean => {
  switch (entry.type) {
    case 'event':
      return filter === entry.event.kind;
    case 'checkIn':
      return filter === 'checkIn';
    case 'planChange':
      return filter === 'dose';
    case 'dose':
      // Insights counts the side effects noted on a dose, so this filter lists them too.
      return (
        filter === 'dose' ||
        (filter === 'side_effect' && Boolean(entry.takenLog?.sideEffects.length))
      );
  }
};

export const filterEntries = (entries: HistoryEntry[], filter: HistoryFilter): HistoryEntry[] =>
  filter === 'all' ? entries : entries.filter(entry => matchesFilter(entry, filter));
