import { buildEvent, buildMedication } from '../../../test/builders';
import { createTestDevice } from '../../../test/testDevice';
import { toInstant, toTime } from '../../domain/dates';
import { deleteRecords, saveRecords } from './localWrites';
import { readRecord, readVersions } from './recordRows';
import { pendingChanges, tombstones } from './schema';

const event = buildEvent();
const NOW = toTime(event.updatedAt) + 60_000;

const openDatabase = async () => (await createTestDevice({ events: [event] })).database;

test.each([
  ['quotes and SQL', `'); DROP TABLE events; -- "\\`],
  ['digits', '007'],
  ['JSON', '{"a": [1]}'],
  ['non-Latin text', 'Łukasz, приступ 😀\nsecond line'],
])('stores a note of %s unchanged', async (_kind, notes) => {
  const database = await openDatabase();

  await database.write(transaction =>
    saveRecords(transaction, 'events', [{ ...event, notes }], NOW),
  );

  expect(await database.read(reader => readRecord(reader, 'events', event.id))).toEqual({
    ...event,
    notes,
    updatedAt: toInstant(NOW),
  });
});

test.each([2.75, 1000.5, 0.1, 0.125, 33.333])('stores the amount %d unchanged', async strength => {
  const medication = buildMedication({ strength });
  const { database } = await createTestDevice({ medications: [medication] });

  const stored = await database.read(reader => readRecord(reader, 'medications', medication.id));

  expect(stored?.strength).toBe(strength);
});

test('queues a saved record for sync', async () => {
  const database = await openDatabase();

  await database.write(transaction => saveRecords(transaction, 'events', [event], NOW));

  expect(await database.read(({ orm }) => orm.select().from(pendingChanges))).toEqual([
    { tableName: 'events', id: event.id, updatedAt: toInstant(NOW), errors: null },
  ]);
});

test('stamps an edit later than the stored version when the clock is behind', async () => {
  const database = await openDatabase();

  await database.write(transaction => saveRecords(transaction, 'events', [event], 0));

  const versions = await database.read(reader => readVersions(reader, 'events', [event.id]));
  expect(versions.get(event.id)).toBe(toInstant(toTime(event.updatedAt) + 1));
});

test('replaces a deleted record with a tombstone', async () => {
  const database = await openDatabase();

  await database.write(transaction => deleteRecords(transaction, 'events', [event.id], NOW));

  expect(await database.read(reader => readRecord(reader, 'events', event.id))).toBeNull();
  expect(await database.read(({ orm }) => orm.select().from(tombstones))).toHaveLength(1);
});

test('stamps a restored record later than its tombstone', async () => {
  const database = await openDatabase();
  await database.write(transaction => deleteRecords(transaction, 'events', [event.id], NOW));

  await database.write(transaction => saveRecords(transaction, 'events', [event], NOW));

  const restored = await database.read(reader => readRecord(reader, 'events', event.id));
  expect(restored?.updatedAt).toBe(toInstant(NOW + 1));
});
