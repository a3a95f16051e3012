import { buildMedication } from '../../../test/builders';
import { MIDAZOLAM, readAllDoseLogs, readAllEvents } from '../../../test/emergencyDiary';
import { createTestDevice } from '../../../test/testDevice';
import { HOUR_MS, MINUTE_MS } from '../../domain/dates';
import { deriveEmergencyDoseId } from '../../domain/recordIds';
import { readSetting } from '../../shared/database/settings';
import { saveEvent } from '../events/eventActions';
import { createTimer, RUNNING_TIMER } from './seizureTimer';
import {
  deleteTimerDose,
  discardTimer,
  recordTimerDose,
  startTimer,
  stopTimer,
} from './timerActions';
import { readEmergencyOptions } from './timerQueries';

const createTimingDevice = async () => {
  const endedMedication = buildMedication({ category: 'emergency', endDate: '2027-01-09' });
  const { database, clock } = await createTestDevice({
    medications: [MIDAZOLAM, endedMedication, buildMedication()],
  });
  const timer = await startTimer(database, createTimer(clock));
  const giveDoseAfter = (delayMs: number, amount = 2) => {
    clock.advanceTime(delayMs);
    return recordTimerDose(database, clock, {
      eventId: timer.eventId,
      medicationId: MIDAZOLAM.id,
      amount,
      actedTime: clock.getTime(),
    });
  };
  const readTimer = () => database.read(reader => readSetting(reader, RUNNING_TIMER));
  return { database, clock, timer, giveDoseAfter, readTimer };
};

test('stores the start at once', async () => {
  const { timer, readTimer } = await createTimingDevice();

  expect(await readTimer()).toEqual(timer);
});

test('resumes a running timer instead of restarting it', async () => {
  const { database, clock, timer } = await createTimingDevice();
  clock.advanceTime(MINUTE_MS);

  expect(await startTimer(database, createTimer(clock))).toEqual(timer);
});

test('commits a dose with the time at which it was given', async () => {
  const { database, giveDoseAfter } = await createTimingDevice();

  await giveDoseAfter(5 * MINUTE_MS);

  expect(await readAllDoseLogs(database)).toMatchObject([
    { status: 'taken', amount: 2, actedAt: '2027-01-10T12:05:00.000Z' },
  ]);
});

test('records one dose for a double tap', async () => {
  const { database, giveDoseAfter } = await createTimingDevice();

  await Promise.all([giveDoseAfter(0), giveDoseAfter(200)]);

  expect(await readAllDoseLogs(database)).toHaveLength(1);
});

test('records a later dose as a further log of the event', async () => {
  const {
    database,
    timer: { eventId },
    giveDoseAfter,
  } = await createTimingDevice();
  await giveDoseAfter(0);

  await giveDoseAfter(10 * MINUTE_MS);

  expect(await readAllDoseLogs(database)).toMatchObject([{ eventId }, { eventId }]);
});

test('lists only current emergency medications, each with its last dose', async () => {
  const { database, giveDoseAfter } = await createTimingDevice();
  await giveDoseAfter(MINUTE_MS);

  expect(await database.read(reader => readEmergencyOptions(reader, '2027-01-10'))).toMatchObject([
    { medication: MIDAZOLAM, lastLog: { actedAt: '2027-01-10T12:01:00.000Z' } },
  ]);
});

test('saves the seizure with its dose and clears the timer on stop', async () => {
  const { database, clock, timer, giveDoseAfter, readTimer } = await createTimingDevice();
  await giveDoseAfter(MINUTE_MS);

  await stopTimer(database, clock, { timer, durationSec: 102 });

  expect(await readAllEvents(database)).toMatchObject([
    {
      id: timer.eventId,
      kind: 'seizure',
      startedAt: '2027-01-10T12:00:00.000Z',
      durationSec: 102,
      emergencyMedId: MIDAZOLAM.id,
      emergencyDose: 2,
    },
  ]);
  expect(await readTimer()).toBeNull();
});

test('does not double the dose when the details are saved', async () => {
  const { database, clock, timer, giveDoseAfter } = await createTimingDevice();
  await giveDoseAfter(MINUTE_MS);
  await stopTimer(database, clock, { timer, durationSec: 102 });
  const [event] = await readAllEvents(database);

  await saveEvent(database, clock, {
    initialEvent: event,
    editedEvent: { ...event, emergencyDose: 1.5 },
  });

  expect(await readAllDoseLogs(database)).toMatchObject([
    { amount: 1.5, actedAt: '2027-01-10T12:01:00.000Z' },
  ]);
});

test('gives the event the second dose when the first was a mistake', async () => {
  const { database, clock, timer, giveDoseAfter } = await createTimingDevice();
  const firstDoseId = deriveEmergencyDoseId(timer.eventId);
  await giveDoseAfter(0);
  await giveDoseAfter(MINUTE_MS, 1);
  await deleteTimerDose(database, clock, firstDoseId);

  await stopTimer(database, clock, { timer, durationSec: 102 });

  expect(await readAllDoseLogs(database)).toMatchObject([{ id: firstDoseId, amount: 1 }]);
  expect(await readAllEvents(database)).toMatchObject([{ emergencyDose: 1 }]);
});

test('saves no future start when the clock was set back', async () => {
  const { database, clock, timer } = await createTimingDevice();
  clock.advanceTime(-HOUR_MS);

  await stopTimer(database, clock, { timer, durationSec: null });

  expect(await readAllEvents(database)).toMatchObject([{ startedAt: '2027-01-10T11:00:00.000Z' }]);
});

test('keeps the dose and saves no event on discard', async () => {
  const { database, clock, timer, giveDoseAfter, readTimer } = await createTimingDevice();
  await giveDoseAfter(MINUTE_MS);

  await discardTimer(database, clock, timer);

  expect(await readAllDoseLogs(database)).toMatchObject([{ amount: 2, eventId: null }]);
  expect(await readAllEvents(database)).toEqual([]);
  expect(await readTimer()).toBeNull();
});
