import { buildEvent } from '../../../test/builders';
import { createTestDevice } from '../../../test/testDevice';
import type { AccountDatabase } from './accountDatabase';
import { saveRecords } from './localWrites';
import { events } from './schema';

const saveEvent = (database: AccountDatabase, event = buildEvent()) =>
  database.write(transaction => saveRecords(transaction, 'events', [event], 0));

const saveThenThrow = (database: AccountDatabase) =>
  database.write(async transaction => {
    await saveRecords(transaction, 'events', [buildEvent()], 0);
    throw new Error('action failed');
  });

const listEventIds = async (database: AccountDatabase) =>
  (await database.read(({ orm }) => orm.select().from(events))).map(event => event.id);

test('rolls back a write that throws', async () => {
  const { database } = await createTestDevice();

  await expect(saveThenThrow(database)).rejects.toThrow('action failed');

  expect(await listEventIds(database)).toEqual([]);
});

test('keeps a write that runs while another rolls back', async () => {
  const { database } = await createTestDevice();
  const event = buildEvent();

  await Promise.allSettled([saveThenThrow(database), saveEvent(database, event)]);

  expect(await listEventIds(database)).toEqual([event.id]);
});

test('reports the changed tables once after a commit', async () => {
  const { database } = await createTestDevice();
  const listener = jest.fn();
  database.onChange(listener);

  await saveEvent(database);

  expect(listener.mock.calls).toEqual([[new Set(['events', 'pending_changes'])]]);
});

test('reports no change after a rollback', async () => {
  const { database } = await createTestDevice();
  const listener = jest.fn();
  database.onChange(listener);

  await Promise.allSettled([saveThenThrow(database)]);

  expect(listener).not.toHaveBeenCalled();
});
