import { buildEvent } from '../../../test/builders';
import { MIDAZOLAM } from '../../../test/emergencyDiary';
import { createTestDevice } from '../../../test/testDevice';
import type { DiaryEvent } from '../../domain/records';
import { saveEvent } from './eventActions';
import { readEventSuggestions, readEventSummary, readEventTreatment } from './eventQueries';

/** One event a day, oldest first. */
const buildEvents = (...eventFields: Partial<DiaryEvent>[]) =>
  eventFields.map((fields, index) =>
    buildEvent({ startedAt: `2027-01-0${index + 1}T09:00:00.000Z`, ...fields }),
  );

const seizureThenAuras = buildEvents({}, { kind: 'aura' }, { kind: 'aura' }, { kind: 'aura' });

test('lists the last 3 events, newest first', async () => {
  const { database } = await createTestDevice({ events: seizureThenAuras });

  expect((await database.read(readEventSummary)).recentEvents).toEqual(
    seizureThenAuras.slice(1).reverse(),
  );
});

test('finds the last seizure behind later events of other kinds', async () => {
  const { database } = await createTestDevice({ events: seizureThenAuras });

  expect((await database.read(readEventSummary)).lastSeizure).toEqual(seizureThenAuras[0]);
});

test('suggests each recent seizure type once, most recent first', async () => {
  const events = buildEvents(
    { seizureType: 'absence' },
    { seizureType: 'tonic' },
    {},
    { seizureType: 'absence' },
  );
  const { database } = await createTestDevice({ events });

  expect((await database.read(readEventSuggestions)).seizureTypes).toEqual(['absence', 'tonic']);
});

test('suggests the earlier triggers before the defaults', async () => {
  const { database } = await createTestDevice({
    events: buildEvents({ triggers: ['Night shift', 'stress'] }),
  });

  const { triggers } = await database.read(readEventSuggestions);

  expect(triggers.slice(0, 4)).toEqual(['Night shift', 'stress', 'poor sleep', 'missed dose']);
});

test.each([
  ['offers an archived medication to the event that used it', MIDAZOLAM.id, 1],
  ['offers an archived medication to no other event', null, 0],
])('%s', async (_name, emergencyMedId, expectedCount) => {
  const { database } = await createTestDevice({ medications: [{ ...MIDAZOLAM, archived: true }] });

  const treatment = await database.read(reader =>
    readEventTreatment(reader, buildEvent({ emergencyMedId })),
  );

  expect(treatment.medications).toHaveLength(expectedCount);
});

test('lists the dose of an event that lost its medication in a sync conflict', async () => {
  const event = buildEvent();
  const { database, clock } = await createTestDevice({ medications: [MIDAZOLAM] });
  const editedEvent = { ...event, emergencyMedId: MIDAZOLAM.id, emergencyDose: 2 };
  await saveEvent(database, clock, { initialEvent: event, editedEvent });

  const treatment = await database.read(reader => readEventTreatment(reader, event));

  expect(treatment.furtherDoses).toMatchObject([{ log: { amount: 2 } }]);
});

test('counts the seizures on the date of the last one', async () => {
  const events = [
    buildEvent({ startedAt: '2027-01-09T23:55:00.000Z' }),
    buildEvent({ startedAt: '2027-01-10T08:00:00.000Z', seizureCount: 4 }),
    buildEvent({ startedAt: '2027-01-10T09:00:00.000Z' }),
    buildEvent({ startedAt: '2027-01-10T10:00:00.000Z', kind: 'aura' }),
  ];
  const { database } = await createTestDevice({ events });

  expect((await database.read(readEventSummary)).lastDateSeizureCount).toBe(5);
});
