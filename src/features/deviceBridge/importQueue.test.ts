import type { DiaryRecords } from '../../../dev/demo/storeDiary';
import { buildMedication, buildProfile, buildSlot } from '../../../test/builders';
import { FIXTURE_SNAPSHOT, readQueueFixtures } from '../../../test/deviceFixtures';
import importCases from '../../../test/fixtures/deviceBridge/importCases.json';
import takenDose from '../../../test/fixtures/deviceBridge/queue/takenDose.json';
import watchSeizure from '../../../test/fixtures/deviceBridge/queue/watchSeizure.json';
import { createTestDevice } from '../../../test/testDevice';
import { createRandomId } from '../../domain/recordIds';
import type { DoseLog } from '../../domain/records';
import { deleteRecords } from '../../shared/database/localWrites';
import { doseLogs, events, pendingChanges } from '../../shared/database/schema';
import { writeSetting } from '../../shared/database/settings';
import { DEVICE_LABEL } from '../../shared/database/sharedSettings';
import type { QueueFile } from '../../shared/services/DeviceBridge';
import { deleteCommittedFiles, eraseAccountFiles, importQueue } from './importQueue';

const createDevice = async (queueFiles: QueueFile[], records: Partial<DiaryRecords> = {}) => {
  const { services, database } = await createTestDevice(
    { profiles: [buildProfile({ id: FIXTURE_SNAPSHOT.accountId })], ...records },
    { now: Date.parse('2027-03-10T19:05:00Z') },
  );
  await database.write(transaction => writeSetting(transaction, DEVICE_LABEL, 'Sam’s phone'));
  services.deviceBridge.updateState({ queueFiles });
  return {
    ...services,
    database,
    runImport: () => importQueue(services, database),
    readOutcomes: async () => (await importQueue(services, database)).map(result => result.outcome),
    readStoredEvents: () => database.read(({ orm }) => orm.select().from(events)),
    readStoredLogs: () => database.read(({ orm }) => orm.select().from(doseLogs)),
  };
};

const buildFile = (entry: { record: object }, fields: object = {}) => ({
  name: 'entry.json',
  contents: JSON.stringify({ ...entry, record: { ...entry.record, ...fields } }),
});

const buildStoredLog = (fields: Partial<DoseLog>) =>
  ({
    ...takenDose.record,
    id: createRandomId(),
    updatedAt: takenDose.record.actedAt,
    ...fields,
  }) as DoseLog;

test.each(importCases)('$name', async ({ queueFiles, expectedOutcomes }) => {
  const files = readQueueFixtures(queueFiles);
  const device = await createDevice(files);
  const selectFiles = (outcome: string) =>
    files.filter((_, index) => expectedOutcomes[index] === outcome);

  const results = await device.runImport();
  await deleteCommittedFiles(device.deviceBridge, results);

  expect(results.map(result => result.outcome)).toEqual(expectedOutcomes);
  expect([...(await device.readStoredEvents()), ...(await device.readStoredLogs())]).toHaveLength(
    selectFiles('imported').length,
  );
  expect(device.deviceBridge.state.getValue()).toMatchObject({
    queueFiles: selectFiles('retained'),
    quarantinedFiles: selectFiles('quarantined'),
  });
});

test('stores the record with this phone’s label and queues it for sync', async () => {
  const device = await createDevice([buildFile(watchSeizure)]);

  await device.runImport();

  expect(await device.readStoredEvents()).toMatchObject([
    { ...watchSeizure.record, deviceLabel: 'Sam’s phone' },
  ]);
  expect(await device.database.read(({ orm }) => orm.select().from(pendingChanges))).toMatchObject([
    { id: watchSeizure.record.id },
  ]);
});

test('duplicates nothing after a crash between the commit and the deletion', async () => {
  const device = await createDevice(readQueueFixtures(['watchSeizure.json', 'takenDose.json']));
  await device.runImport();

  expect(await device.readOutcomes()).toEqual(['duplicate', 'duplicate']);
});

test('does not restore a record that the user has deleted', async () => {
  const device = await createDevice([buildFile(watchSeizure)]);
  await device.runImport();
  await device.database.write(transaction =>
    deleteRecords(transaction, 'events', [watchSeizure.record.id], device.clock.getTime()),
  );

  await device.runImport();

  expect(await device.readStoredEvents()).toEqual([]);
});

test.each([
  ['taken on this phone', { deviceLabel: 'Sam’s phone' }, 'duplicate'],
  ['taken on another phone', { deviceLabel: 'Alex’s phone' }, 'imported'],
  ['skipped on this phone', { deviceLabel: 'Sam’s phone', status: 'skipped' }, 'imported'],
] as const)('a dose already %s gives its own outcome', async (_name, fields, expectedOutcome) => {
  const device = await createDevice([buildFile(takenDose)], {
    dose_logs: [buildStoredLog(fields)],
  });

  expect(await device.readOutcomes()).toEqual([expectedOutcome]);
});

test('gives a dose log the time zone of its slot', async () => {
  const slot = buildSlot(buildMedication(), {
    id: takenDose.record.slotId,
    timezone: 'Asia/Tokyo',
  });
  const device = await createDevice([buildFile(takenDose)], { schedule_slots: [slot] });

  await device.runImport();

  expect(await device.readStoredLogs()).toMatchObject([{ timezone: 'Asia/Tokyo' }]);
});

test('replaces an unknown time zone with the phone’s', async () => {
  const device = await createDevice([buildFile(watchSeizure, { timezone: 'GMT+05:30' })]);

  await device.runImport();

  expect(await device.readStoredEvents()).toMatchObject([{ timezone: 'Europe/London' }]);
});

test.each([
  ['empty contents', { name: 'entry.json', contents: '' }],
  ['JSON null', { name: 'entry.json', contents: 'null' }],
  [
    'no record',
    { name: 'entry.json', contents: JSON.stringify({ ...watchSeizure, record: undefined }) },
  ],
  ['an unknown table', buildFile({ ...watchSeizure, table: 'profiles' } as typeof watchSeizure)],
  ['a missing field', buildFile(watchSeizure, { notes: undefined })],
  ['a number as text', buildFile(watchSeizure, { durationSec: '102' })],
  ['a negative duration', buildFile(watchSeizure, { durationSec: -1 })],
  [
    'an instant with an offset',
    buildFile(watchSeizure, { startedAt: '2027-03-10T13:00:00.000+01:00' }),
  ],
  ['an impossible date', buildFile(takenDose, { localDate: '2027-02-30' })],
  ['a zero amount', buildFile(takenDose, { amount: 0 })],
])('quarantines a file with %s', async (_name, file) => {
  const device = await createDevice([file]);

  expect(await device.readOutcomes()).toEqual(['quarantined']);
});

test('retains a file whose commit fails and imports the next', async () => {
  const device = await createDevice(readQueueFixtures(['watchSeizure.json', 'takenDose.json']));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  device.sqlDriver.failStatements(/INSERT OR REPLACE INTO "events"/);

  expect(await device.readOutcomes()).toEqual(['retained', 'imported']);
});

test('erases only the files of a deleted account, whatever their version', async () => {
  const files = readQueueFixtures([
    'otherAccountDose.json',
    'takenDose.json',
    'unknownVersion.json',
  ]);
  const { deviceBridge } = await createDevice(files);

  await eraseAccountFiles(deviceBridge, FIXTURE_SNAPSHOT.accountId);

  expect(await deviceBridge.readQueueFiles()).toEqual([files[0]]);
});
