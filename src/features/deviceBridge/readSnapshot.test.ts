import type { DiaryRecords } from '../../../dev/demo/storeDiary';
import { buildDoseLog, buildEvent, buildPlan } from '../../../test/builders';
import { FIXTURE_SNAPSHOT } from '../../../test/deviceFixtures';
import { createReminderDevice } from '../../../test/reminderDevice';
import { writeSetting } from '../../shared/database/settings';
import { IS_RESTORING } from '../../shared/database/sharedSettings';
import { readSnapshot } from './readSnapshot';

const PLAN = buildPlan({ timeOfDay: '08:00' });
const [SLOT] = PLAN.slots;

const readDiarySnapshot = async (records: Partial<DiaryRecords> = {}) => {
  const { services, database } = await createReminderDevice(PLAN, records);
  return readSnapshot(services, database);
};

test('has the fields of the fixture that the native tests read', async () => {
  const snapshot = await readDiarySnapshot({ events: [buildEvent()] });

  const listFields = ({ doses, seizures, reminders, ...rest }: typeof snapshot) =>
    [rest, doses[0], seizures[0], reminders[0]].map(item => Object.keys(item).sort());
  expect(listFields(snapshot)).toEqual(listFields(FIXTURE_SNAPSHOT));
});

test('covers yesterday to 7 days ahead', async () => {
  const { doses, expiresAt } = await readDiarySnapshot();

  expect([doses[0].localDate, doses.at(-1)?.localDate, expiresAt]).toEqual([
    '2027-01-09',
    '2027-01-17',
    '2027-01-18T00:00:00.000Z',
  ]);
});

test.each([
  ['skipped', { loggedAt: '2027-01-09T10:55:00.000Z' }],
  ['snoozed', { loggedAt: null, missedAt: '2027-01-09T11:10:00.000Z' }],
] as const)('describes a dose that was %s', async (status, expectedFields) => {
  const log = buildDoseLog(SLOT, '2027-01-09', { status, actedAt: '2027-01-09T10:55:00.000Z' });

  const { doses } = await readDiarySnapshot({ dose_logs: [log] });

  expect(doses[0]).toMatchObject(expectedFields);
});

test('lists only the seizures since yesterday', async () => {
  const seizure = buildEvent({ startedAt: '2027-01-09T01:00:00.000Z', seizureCount: 3 });
  const olderSeizure = buildEvent({ startedAt: '2027-01-08T23:00:00.000Z' });

  const { seizures } = await readDiarySnapshot({
    events: [seizure, olderSeizure, buildEvent({ kind: 'aura' })],
  });

  expect(seizures).toMatchObject([{ id: seizure.id, localDate: '2027-01-09', seizureCount: 3 }]);
});

test('offers no past dose during a restore', async () => {
  const { services, database, setTime } = await createReminderDevice(PLAN);
  await database.write(transaction => writeSetting(transaction, IS_RESTORING, true));
  setTime('2027-01-10 08:30');

  const { doses } = await readSnapshot(services, database);

  expect(doses[0].localDate).toBe('2027-01-11');
});
