import { buildDoseLog, buildEvent, buildPlan } from '../../../test/builders';
import { createTestAccount } from '../../../test/syncDevices';
import { readFailedRecords } from './failedRecords';

const { medications, slots } = buildPlan({});

const rejectRecord = async (table, record, errors = {}) => {
  const { server, signInDevice } = createTestAccount({ medications });
  const device = await signInDevice();
  server.state.rejections.set(record.id, errors);
  await device.save(table, record);
  await device.runSync();
  return (await device.database.read(readFailedRecords))[0];
};

test('names a rejected event and its edit screen', async () => {
  const event = buildEvent({ seizureType: 'tonic_clonic' });

  expect(await rejectRecord('events', event)).toMatchObject({
    title: 'Tonic-clonic seizure',
    detail: '10 Jan 2027 · 09:00',
    editScreen: ['LogEvent', { eventId: event.id }],
  });
});

test('names a rejected dose by its medication', async () => {
  expect(await rejectRecord('dose_logs', buildDoseLog(slots[0], '2027-01-09'))).toMatchObject({
    title: 'Dose',
    detail: 'Lamotrigine · 9 Jan 2027',
    editScreen: ['ScheduledDose', { seriesId: slots[0].seriesId, localDate: '2027-01-09' }],
  });
});

test.each([
  [{ notes: ['Too long.'] }, 'Notes: Too long.'],
  [{ 'triggers.0': ['Too long.'], 'triggers.1': ['Too long.'] }, 'Triggers: Too long.'],
  [{ startedAt: ['The start is in the future.'] }, 'The start is in the future.'],
  [{}, expect.stringContaining('couldn’t be saved')],
])('puts the errors %j in the user’s words', async (errors, expected) => {
  expect((await rejectRecord('events', buildEvent(), errors)).messages).toEqual([expected]);
});
