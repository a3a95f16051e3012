import {
  buildCheckIn,
  buildEvent,
  buildPlan,
  buildProfile,
  USER_ID,
} from '../../../../test/builders';
import { createTestDevice } from '../../../../test/testDevice';
import { deriveCheckInId } from '../../../domain/recordIds';
import { SYNCED_TABLES } from '../../../domain/records';
import { readCheckIns, readDoses, readProfile } from '../../../shared/database/diaryQueries';
import { deleteRecords } from '../../../shared/database/localWrites';
import { readRecord } from '../../../shared/database/recordRows';
import { parseDiaryExport } from './parseDiaryExport';
import { restoreExport } from './restoreExport';

const TOMORROW = { from: '2027-01-11', to: '2027-01-11' };

const buildExport = (records: object) =>
  parseDiaryExport(
    JSON.stringify({
      format: 'evenwave-export',
      version: 1,
      exportedAt: '2027-01-09T12:00:00.000Z',
      records: { ...Object.fromEntries(SYNCED_TABLES.map(table => [table, []])), ...records },
    }),
  );

const buildPlanRecords = () => {
  const { medications, slots } = buildPlan({ timeOfDay: '08:00' });
  return { medications, schedule_slots: slots };
};

test('keeps the version of a record that the diary already holds', async () => {
  const event = buildEvent({ notes: 'edited since' });
  const { database, clock } = await createTestDevice({ events: [event] });

  await restoreExport(database, clock, buildExport({ events: [{ ...event, notes: 'old' }] }));

  expect(await database.read(reader => readRecord(reader, 'events', event.id))).toEqual(event);
});

test('brings back a deleted record as a newer version', async () => {
  const event = buildEvent();
  const { database, clock } = await createTestDevice({ events: [event] });
  await database.write(transaction =>
    deleteRecords(transaction, 'events', [event.id], clock.getTime()),
  );

  await restoreExport(database, clock, buildExport({ events: [event] }));

  const restored = await database.read(reader => readRecord(reader, 'events', event.id));
  expect(Date.parse(restored.updatedAt)).toBeGreaterThan(clock.getTime());
});

test('derives the id of a check-in for this account', async () => {
  const { database, clock } = await createTestDevice();
  const checkIn = buildCheckIn(TOMORROW.from, { id: buildEvent().id });

  await restoreExport(database, clock, buildExport({ check_ins: [checkIn] }));

  expect(await database.read(reader => readCheckIns(reader, TOMORROW))).toEqual([
    { ...checkIn, id: deriveCheckInId(USER_ID, TOMORROW.from) },
  ]);
});

test('does not double the doses of a medication that was added again', async () => {
  const { database, clock } = await createTestDevice(buildPlanRecords());

  await restoreExport(database, clock, buildExport(buildPlanRecords()));

  expect(await database.read(reader => readDoses(reader, TOMORROW, clock.getTime()))).toHaveLength(
    1,
  );
});

test('fills only the empty profile fields of a diary in use', async () => {
  const { database, clock } = await createTestDevice(buildPlanRecords());
  const exportedProfile = buildProfile({ displayName: 'Old name', diagnosis: 'Focal epilepsy' });

  await restoreExport(database, clock, buildExport({ profiles: [exportedProfile] }));

  expect(await database.read(readProfile)).toMatchObject({
    displayName: 'Sam',
    diagnosis: 'Focal epilepsy',
  });
});

test.each([
  { timezone: 'Mars/Olympus' },
  { startedAt: 'yesterday' },
  { triggers: null },
  { kind: 'x' },
])('refuses an export whose event has %j', fields => {
  expect(() => buildExport({ events: [buildEvent(fields)] })).toThrow('damagedRecord');
});
