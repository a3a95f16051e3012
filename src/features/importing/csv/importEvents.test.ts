import { sql } from 'drizzle-orm';

import { buildEvent } from '../../../../test/builders';
import { createTestDevice } from '../../../../test/testDevice';
import { readStoredIds } from '../storedRecords';
import { importEvents, undoEventImport } from './importEvents';

const DRAFTS = Array.from({ length: 13 }, () => buildEvent({ source: 'import' }));

const createDiary = async (events = []) => {
  const { database, clock } = await createTestDevice({ events });
  const countEvents = async () =>
    (await database.read(reader => readStoredIds(reader, 'events'))).size;
  return { database, clock, countEvents };
};

test('stores nothing when the third of 13 records fails', async () => {
  const { database, clock, countEvents } = await createDiary();
  await database.write(({ orm }) =>
    orm.run(
      sql.raw(`CREATE TRIGGER fail BEFORE INSERT ON events WHEN NEW.id = '${DRAFTS[2].id}'
        BEGIN SELECT RAISE(FAIL, 'disk is full'); END`),
    ),
  );

  await expect(importEvents(database, clock, DRAFTS)).rejects.toThrow();

  expect(await countEvents()).toBe(0);
});

test('stores 13 records, not 26, when a file is imported twice', async () => {
  const { database, clock, countEvents } = await createDiary();
  await importEvents(database, clock, DRAFTS);

  await importEvents(database, clock, DRAFTS);

  expect(await countEvents()).toBe(13);
});

test('matches one row to a seizure that was logged in the same minute', async () => {
  const { database, clock } = await createDiary([buildEvent()]);

  expect(await importEvents(database, clock, DRAFTS)).toHaveLength(12);
});

test('removes only the imported events on undo', async () => {
  const { database, clock, countEvents } = await createDiary([buildEvent({ kind: 'aura' })]);

  await undoEventImport(database, clock, await importEvents(database, clock, DRAFTS));

  expect(await countEvents()).toBe(1);
});
