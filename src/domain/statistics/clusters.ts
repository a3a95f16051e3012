import { sortBy } from '../collections';
import { DAY_MS, toTime } from '../dates';
import type { DiaryEvent } from '../records';
import { countSeizures } from './frequency';

export const CLUSTER_SEIZURE_COUNT = 3;
const CLUSTER_WINDOW_MS = DAY_MS;

export type Cluster = {
  /** Oldest first. */
  events: DiaryEvent[];
  seizureCount: number;
};

/**
 * Finds each run of 3 or more seizures in 24 hours, oldest first. Runs that share an event are one
 * cluster. A cluster can cross the edge of a range, so pass two more dates on each side of it.
 */
export const findClusters = (events: readonly DiaryEvent[]): Cluster[] => {
  const seizures = sortBy(
    events.filter(event => event.kind === 'seizure'),
    event => event.startedAt,
  );
  const times = seizures.map(event => toTime(event.startedAt));
  const spans: { firstIndex: number; lastIndex: number }[] = [];
  let firstIndex = 0;
  let windowCount = 0;

  seizures.forEach((seizure, lastIndex) => {
    windowCount += seizure.seizureCount;
    while (times[lastIndex] - times[firstIndex] > CLUSTER_WINDOW_MS) {
      windowCount -= seizures[firstIndex].seizureCount;
      firstIndex += 1;
    }
    if (windowCount < CLUSTER_SEIZURE_COUNT) {
      return;
    }
    const lastSpan = spans.at(-1);
    if (lastSpan && lastSpan.lastIndex >= firstIndex) {
      lastSpan.lastIndex = lastIndex;
    } else {
      spans.push({ firstIndex, lastIndex });
    }
  });

  return spans.map(span => {
    const clusterEvents = seizures.slice(span.firstIndex, span.lastIndex + 1);
    return { events: clusterEvents, seizureCount: countSeizures(clusterEvents) };
  });
};

export const findClusteredEventIds = (events: readonly DiaryEvent[]): Set<string> =>
  new Set(findClusters(events).flatMap(cluster => cluster.events.map(event => event.id)));
