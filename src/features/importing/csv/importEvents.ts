import { ne } from 'drizzle-orm';

import { groupBy, splitIntoBatches } from '../../../domain/collections';
import type { DiaryEvent, Draft } from '../../../domain/records';
import type { AccountDatabase, Reader } from '../../../shared/database/accountDatabase';
import { deleteRecords, saveRecords } from '../../../shared/database/localWrites';
import { events } from '../../../shared/database/schema';
import type { Clock } from '../../../shared/services/Clock';
import { readStoredIds, WRITE_BATCH_SIZE } from '../storedRecords';

type EventDraft = Draft<DiaryEvent>;

const getMinuteKey = (event: Pick<DiaryEvent, 'kind' | 'startedAt'>): string =>
  event.kind + event.startedAt.slice(0, 'YYYY-MM-DDTHH:mm'.length);

/** Leaves out the rows imported before, and one row for each event logged here in that minute. */
export const selectNewEvents = async (
  reader: Reader,
  drafts: EventDraft[],
): Promise<EventDraft[]> => {
  const storedIds = await readStoredIds(reader, 'events');
  const loggedEvents = await reader.orm
    .select({ kind: events.kind, startedAt: events.startedAt })
    .from(events)
    .where(ne(events.source, 'import'));
  const unmatchedEvents = groupBy(loggedEvents, getMinuteKey);

  return drafts
    .filter(draft => !unmatchedEvents.get(getMinuteKey(draft))?.pop())
    .filter(draft => !storedIds.has(draft.id));
};

/** Stores all of the new events or none, and resolves to their ids. */
export const importEvents = (
  database: AccountDatabase,
  clock: Clock,
  drafts: EventDraft[],
): Promise<string[]> =>
  database.write(async transaction => {
    const newEvents = await selectNewEvents(transaction, drafts);
    for (const batch of splitIntoBatches(newEvents, WRITE_BATCH_SIZE)) {
      await saveRecords(transaction, 'events', batch, clock.getTime());
    }
    return newEvents.map(event => event.id);
  });

export const undoEventImport = (
  database: AccountDatabase,
  clock: Clock,
  ids: string[],
): Promise<void> =>
  database.write(transaction => deleteRecords(transaction, 'events', ids, clock.getTime()));
