import { buildEvent } from '../../../test/builders';
import { createTestDevice } from '../../../test/testDevice';
import type { DiaryEvent } from '../../domain/records';
import type { AccountDatabase } from '../../shared/database/accountDatabase';
import { saveRecords } from '../../shared/database/localWrites';
import { dismissIncompleteEvents, readEventsToComplete } from './incompleteEvents';

const readOfferedEvents = (database: AccountDatabase) =>
  database.read(reader => readEventsToComplete(reader, '2027-01-10'));

test('offers widget and watch seizures, newest first', async () => {
  const widgetEvent = buildEvent({ source: 'widget', startedAt: '2027-01-09T09:00:00.000Z' });
  const watchEvent = buildEvent({ source: 'watch', durationSec: 102 });
  const { database } = await createTestDevice({ events: [widgetEvent, watchEvent] });

  expect(await readOfferedEvents(database)).toEqual([watchEvent, widgetEvent]);
});

test.each<Partial<DiaryEvent>>([
  { source: 'phone' },
  { seizureType: 'absence' },
  { durationSec: 30 },
  { notes: 'At the table' },
  { kind: 'aura' },
  { startedAt: '2027-01-07T23:00:00.000Z' },
])('does not offer an event with %o', async fields => {
  const { database } = await createTestDevice({
    events: [buildEvent({ source: 'widget', ...fields })],
  });

  expect(await readOfferedEvents(database)).toEqual([]);
});

test('a dismissal hides the present events but not one that arrives later', async () => {
  const { database, clock } = await createTestDevice({
    events: [buildEvent({ source: 'widget' })],
  });
  const lateEvent = buildEvent({ source: 'watch', startedAt: '2027-01-10T02:00:00.000Z' });

  await dismissIncompleteEvents(database, clock);
  await database.write(transaction =>
    saveRecords(transaction, 'events', [lateEvent], clock.getTime()),
  );

  expect(await readOfferedEvents(database)).toMatchObject([{ id: lateEvent.id }]);
});
