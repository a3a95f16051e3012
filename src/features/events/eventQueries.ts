import type { UseQueryResult } from '@tanstack/react-query';
import { desc } from 'drizzle-orm';

import { indexById } from '../../domain/collections';
import { deriveEmergencyDoseId } from '../../domain/recordIds';
import type {
  DiaryEvent,
  DoseLog,
  Draft,
  LocalDate,
  Medication,
  SeizureType,
} from '../../domain/records';
import { countSeizures } from '../../domain/statistics/frequency';
import { deduplicateTags, DEFAULT_TRIGGERS } from '../../domain/tags';
import { getEventDate } from '../../domain/timezones';
import type { Reader } from '../../shared/database/accountDatabase';
import { useDatabaseQuery } from '../../shared/database/databaseHooks';
import { readEvents } from '../../shared/database/diaryQueries';
import {
  readEmergencyMedications,
  readEventDoseLogs,
} from '../../shared/database/emergencyQueries';
import { readRecord, readRecords } from '../../shared/database/recordRows';
import { events } from '../../shared/database/schema';
import { readLastSeizure } from '../../shared/database/statisticsQueries';

const RECENT_EVENT_COUNT = 3;
const SUGGESTION_EVENT_COUNT = 100;
const SUGGESTED_TYPE_COUNT = 3;

/** Newest first. */
const readLatestEvents = ({ orm }: Reader, count: number): Promise<DiaryEvent[]> =>
  orm.select().from(events).orderBy(desc(events.startedAt)).limit(count);

const readSeizureCount = async (reader: Reader, date: LocalDate): Promise<number> => {
  const dateEvents = await readEvents(reader, { from: date, to: date });
  return countSeizures(dateEvents.filter(event => event.kind === 'seizure'));
};

export type EventSummary = {
  recentEvents: DiaryEvent[];
  lastSeizure: DiaryEvent | null;
  /** The number of seizures on the date of `lastSeizure`. */
  lastDateSeizureCount: number;
};

export const readEventSummary = async (reader: Reader): Promise<EventSummary> => {
  const lastSeizure = await readLastSeizure(reader);
  return {
    recentEvents: await readLatestEvents(reader, RECENT_EVENT_COUNT),
    lastSeizure,
    lastDateSeizureCount: lastSeizure
      ? await readSeizureCount(reader, getEventDate(lastSeizure))
      : 0,
  };
};

export const useEventSummary = (): UseQueryResult<EventSummary> =>
  useDatabaseQuery({ key: ['eventSummary'], tables: ['events'], read: readEventSummary });

/** Reads once, so that a sync cannot replace or close a form that is being edited. */
export const useEventToEdit = (eventId: string): UseQueryResult<DiaryEvent | null> =>
  useDatabaseQuery({
    key: ['eventToEdit', eventId],
    tables: [],
    read: reader => readRecord(reader, 'events', eventId),
  });

export type EventSuggestions = { seizureTypes: SeizureType[]; triggers: string[] };

/** What the user chose before, most recent first. The default triggers follow their own. */
export const readEventSuggestions = async (reader: Reader): Promise<EventSuggestions> => {
  const latestEvents = await readLatestEvents(reader, SUGGESTION_EVENT_COUNT);
  const seizureTypes = new Set(latestEvents.flatMap(event => event.seizureType ?? []));
  const ownTriggers = latestEvents.flatMap(event => event.triggers);
  return {
    seizureTypes: [...seizureTypes].slice(0, SUGGESTED_TYPE_COUNT),
    triggers: deduplicateTags([...ownTriggers, ...DEFAULT_TRIGGERS]),
  };
};

/** Reads once, so that no chip moves under the user's finger. */
export const useEventSuggestions = (): UseQueryResult<EventSuggestions> =>
  useDatabaseQuery({ key: ['eventSuggestions'], tables: [], read: readEventSuggestions });

export type EventTreatment = {
  /** The plan's emergency medications, and the event's own even when it has left the plan. */
  medications: Medication[];
  /** The event's doses, except the one that its own fields describe. */
  furtherDoses: { log: DoseLog; medication: Medication }[];
};

type EventReference = Pick<Draft<DiaryEvent>, 'id' | 'emergencyMedId'>;

export const readEventTreatment = async (
  reader: Reader,
  { id, emergencyMedId }: EventReference,
): Promise<EventTreatment> => {
  const planMedications = await readEmergencyMedications(reader);
  const logs = await readEventDoseLogs(reader, id);
  const usedIds = [emergencyMedId ?? [], logs.map(log => log.medicationId)].flat();
  const medicationsById = indexById([
    ...planMedications,
    ...(await readRecords(reader, 'medications', usedIds)),
  ]);
  const describedLogId = emergencyMedId === null ? null : deriveEmergencyDoseId(id);
  return {
    medications: [...medicationsById.values()],
    furtherDoses: logs.flatMap(log => {
      const medication = medicationsById.get(log.medicationId);
      return medication && log.id !== describedLogId ? { log, medication } : [];
    }),
  };
};

export const useEventTreatment = (event: EventReference): UseQueryResult<EventTreatment> =>
  useDatabaseQuery({
    key: ['eventTreatment', event.id],
    tables: ['medications', 'dose_logs'],
    read: reader => readEventTreatment(reader, event),
  });
