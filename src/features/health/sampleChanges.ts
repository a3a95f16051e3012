import { and, eq, getTableColumns, gte, isNull, ne, or } from 'drizzle-orm';

import { DAY_MS, toInstant } from '../../domain/dates';
import type { DiaryEvent, Instant } from '../../domain/records';
import type { Reader } from '../../shared/database/accountDatabase';
import { events, healthSamples } from '../../shared/database/schema';

/** An older seizure gets no first sample, so that a restored or re-imported history stays out. */
const MAX_SEIZURE_AGE_MS = 30 * DAY_MS;

export type StoredSample = { eventId: string; sampleId: string };
type SampleChanges = { seizuresToWrite: DiaryEvent[]; samplesToDelete: StoredSample[] };

const isSeizure = eq(events.kind, 'seizure');
const isSampleOfEvent = eq(healthSamples.eventId, events.id);

/** What the health store needs in order to match the diary. */
export const readSampleChanges = async (
  { orm }: Reader,
  enabledAt: Instant,
  now: number,
): Promise<SampleChanges> => {
  const newSeizures = await orm
    .select(getTableColumns(events))
    .from(events)
    .leftJoin(healthSamples, isSampleOfEvent)
    .where(
      and(
        gte(events.startedAt, toInstant(now - MAX_SEIZURE_AGE_MS)),
        gte(events.updatedAt, enabledAt),
        ne(events.source, 'import'),
        isSeizure,
        isNull(healthSamples.eventId),
      ),
    );
  // A cross join makes SQLite scan the samples, not the whole diary.
  const editedSeizures = await orm
    .select(getTableColumns(events))
    .from(healthSamples)
    .crossJoin(events)
    .where(and(isSampleOfEvent, isSeizure, ne(events.updatedAt, healthSamples.eventUpdatedAt)));
  const samplesToDelete = await orm
    .select({ eventId: healthSamples.eventId, sampleId: healthSamples.sampleId })
    .from(healthSamples)
    .leftJoin(events, isSampleOfEvent)
    .where(or(isNull(events.id), ne(events.kind, 'seizure')));
  return { seizuresToWrite: [...newSeizures, ...editedSeizures], samplesToDelete };
};
