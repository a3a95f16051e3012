import { readEventSuggestions, readEventSummary, readEventTreatment } from './eventQueries';
import { buildEvent } from '../../../test/builders';
import { MIDAZOLAM } from '../../../test/emergencyDiary';
import { createTestDevice } from '../../../test/testDevice';
import type { DiaryEvent } from '../../domain/records';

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
