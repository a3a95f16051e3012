import { buildEvent } from '../../../test/builders';
import { createTestDevice } from '../../../test/testDevice';
import type { DiaryEvent } from '../../domain/records';
import { deleteRecords, saveRecords } from '../../shared/database/localWrites';
import { readSetting, writeSetting } from '../../shared/database/settings';
import { enableHealthSync, HEALTH_SYNC } from './healthSettings';
import { reconcileSamples } from './reconcileSamples';

const SEIZURE = buildEvent({ seizureType: 'tonic_clonic', durationSec: 102, notes: 'At work' });

/** A phone at noon on 10 January 2027 whose health sync was just turned on. */
const createDevice = async (storedEvents: DiaryEvent[] = []) => {
  const { services, database, clock } = await createTestDevice({ events: storedEvents });
  await enableHealthSync(services, database);
  const reconcile = () => reconcileSamples(services, database);
  return {
    ...services,
    database,
    reconcile,
    enable: () => enableHealthSync(services, database),
    saveAndReconcile: async (...events: DiaryEvent[]) => {
      await database.write(transaction =>
        saveRecords(transaction, 'events', events, clock.getTime()),
      );
      await reconcile();
    },
    getSamples: () => services.healthStore.state.getValue().samples,
    readHealthSync: () => database.read(reader => readSetting(reader, HEALTH_SYNC)),
  };
};

test('writes a seizure without its notes', async () => {
  const device = await createDevice();

  await device.saveAndReconcile(SEIZURE);

  expect(device.getSamples()).toEqual([
    {
      eventId: SEIZURE.id,
      startedAt: Date.parse(SEIZURE.startedAt),
      durationSec: 102,
      description: 'Tonic-clonic seizure',
    },
  ]);
});

test.each<Partial<DiaryEvent>>([
  { kind: 'aura' },
  { source: 'import' },
  { startedAt: '2026-12-01T09:00:00.000Z' },
])('does not write an event with %o', async fields => {
  const device = await createDevice();

  await device.saveAndReconcile(buildEvent(fields));

  expect(device.getSamples()).toEqual([]);
});

test('does not write the history from before the sync was turned on', async () => {
  const device = await createDevice([SEIZURE]);

  await device.reconcile();

  expect(device.getSamples()).toEqual([]);
});

test('writes nothing while the sync is off', async () => {
  const device = await createDevice();
  await device.database.write(transaction =>
    writeSetting(transaction, HEALTH_SYNC, { status: 'off' }),
  );

  await device.saveAndReconcile(SEIZURE);

  expect(device.getSamples()).toEqual([]);
});

test('does not write an unchanged seizure again', async () => {
  const device = await createDevice();
  await device.saveAndReconcile(SEIZURE);
  const writeSeizure = jest.spyOn(device.healthStore, 'writeSeizure');

  await device.reconcile();

  expect(writeSeizure).not.toHaveBeenCalled();
});

test('replaces the sample of an edited seizure, whatever its age', async () => {
  const device = await createDevice();
  await device.saveAndReconcile(SEIZURE);
  device.clock.setTime(Date.parse('2028-01-10T12:00:00Z'));

  await device.saveAndReconcile({ ...SEIZURE, durationSec: 60 });

  expect(device.getSamples()).toMatchObject([{ durationSec: 60 }]);
});

test('deletes the sample with its event', async () => {
  const device = await createDevice();
  await device.saveAndReconcile(SEIZURE);

  await device.database.write(transaction =>
    deleteRecords(transaction, 'events', [SEIZURE.id], device.clock.getTime()),
  );
  await device.reconcile();

  expect(device.getSamples()).toEqual([]);
});

test('deletes the sample of an event that is no longer a seizure', async () => {
  const device = await createDevice();
  await device.saveAndReconcile(SEIZURE);

  await device.saveAndReconcile({ ...SEIZURE, kind: 'aura' });

  expect(device.getSamples()).toEqual([]);
});

test('a failed write blocks no other and is repeated by the next run', async () => {
  const device = await createDevice();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(device.healthStore, 'writeSeizure').mockRejectedValueOnce(new Error('locked'));

  await device.saveAndReconcile(SEIZURE, buildEvent());
  expect(device.getSamples()).toHaveLength(1);
  await device.reconcile();

  expect(device.getSamples()).toHaveLength(2);
});

test.each(['denied', 'unsupported'] as const)('stays off when the request is %s', async access => {
  const device = await createDevice();
  device.healthStore.updateState({ access });

  await device.enable();

  expect(await device.readHealthSync()).toEqual({ status: access });
});

test('turns off when access is revoked later', async () => {
  const device = await createDevice();
  device.healthStore.updateState({ access: 'denied' });

  await device.saveAndReconcile(SEIZURE);

  expect(await device.readHealthSync()).toEqual({ status: 'denied' });
});

test('stays on for sleep when the store cannot hold seizures', async () => {
  const device = await createDevice();
  device.healthStore.updateState({ supportsSeizures: false });

  await device.saveAndReconcile(SEIZURE);

  expect(await device.readHealthSync()).toMatchObject({ status: 'on', canWriteSeizures: false });
});
