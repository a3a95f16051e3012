import fc from 'fast-check';
import isEqual from 'fast-deep-equal';
import assert from 'node:assert/strict';

import { SYNCED_TABLES, type SyncedTable } from '../../src/domain/records';
import { readChangeCounts } from '../../src/features/sync/pendingChanges';
import type { AccountDatabase } from '../../src/shared/database/accountDatabase';
import { readDose, recordDoseAnswer } from '../../src/shared/database/doseAnswerWrites';
import { deleteRecords, saveRecords } from '../../src/shared/database/localWrites';
import { readRecord } from '../../src/shared/database/recordRows';
import { buildPlan, parseLocalTime } from '../builders';
import { type ServerTarget, signUp } from '../serverTarget';
import { createRecordPool } from './recordPool';
import { createSimulatedDevice, type SimulatedDevice } from './SimulatedDevice';
import { DEVICE_COUNT, type Step, stepsArbitrary } from './steps';
import { fetchServerVersions, readDeviceVersions, type Version, type Versions } from './versions';

const START_TIME = parseLocalTime('2027-01-10 08:00');

const markLive = (record: object) => ({ ...record, deleted: false });

const createSimulation = async (target: ServerTarget) => {
  const { credentials, client, profile } = await signUp(target);
  const { medications, slots } = buildPlan({});
  const { seriesId } = slots[0];
  await client.post('/sync/medications', { records: medications.map(markLive) });
  await client.post('/sync/schedule_slots', { records: slots.map(markLive) });

  const devices: SimulatedDevice[] = [];
  while (devices.length < DEVICE_COUNT) {
    const device = await createSimulatedDevice(target, credentials, profile.id);
    device.clock.setTime(START_TIME);
    await device.signInIfSignedOut();
    await device.syncNow();
    devices.push(device);
  }

  const buildRecord = createRecordPool(profile);
  const initialVersions = Object.entries(await fetchServerVersions(client));
  /** Every version that was ever saved anywhere, by `table/id`. */
  const history = new Map<string, Version[]>(initialVersions.map(([key, value]) => [key, [value]]));
  const takenDates = new Set<string>();
  let trueTime = START_TIME;
  let serial = 0;

  /** Runs `write`, and adds the versions that it stored to `history`. */
  const trackWrite = async (
    device: SimulatedDevice,
    write: (database: AccountDatabase, now: number) => Promise<unknown>,
  ) => {
    const database = await device.getDatabase();
    const previousVersions = await database.read(readDeviceVersions);
    await write(database, device.clock.getTime());
    for (const [key, version] of Object.entries(await database.read(readDeviceVersions))) {
      if (!isEqual(version, previousVersions[key])) {
        const previousTime = previousVersions[key]?.updatedAt ?? '';
        assert(version.updatedAt > previousTime, `an edit of ${key} does not beat what it edited`);
        history.set(key, [...(history.get(key) ?? []), version]);
      }
    }
  };

  const saveRecord = (device: SimulatedDevice, table: SyncedTable, recordIndex: number) =>
    trackWrite(device, (database, now) => {
      const draft = buildRecord(table, recordIndex, ++serial, now);
      return database.write(transaction => saveRecords(transaction, table, [draft], now));
    });

  const deleteRecord = (device: SimulatedDevice, table: SyncedTable, recordIndex: number) =>
    trackWrite(device, (database, now) =>
      database.write(async transaction => {
        const { id } = buildRecord(table, recordIndex, serial, now);
        if (table !== 'profiles' && (await readRecord(transaction, table, id))) {
          await deleteRecords(transaction, table, [id], now);
        }
      }),
    );

  const editRequestedTable = (device: SimulatedDevice, url: string) =>
    saveRecord(device, SYNCED_TABLES.find(table => url.endsWith(table)) ?? 'events', 0);

  const runStep = (step: Step): unknown => {
    switch (step.type) {
      case 'save':
        return saveRecord(devices[step.deviceIndex], step.table, step.recordIndex);
      case 'delete':
        return deleteRecord(devices[step.deviceIndex], step.table, step.recordIndex);
      case 'answerDose':
        return trackWrite(devices[step.deviceIndex], async database => {
          const input = { doses: [{ seriesId, localDate: step.localDate }], answer: step.answer };
          const [log] = await recordDoseAnswer(database, devices[step.deviceIndex].clock, input);
          if (log?.status === 'taken') {
            takenDates.add(log.localDate);
          }
        });
      case 'sync':
        return Promise.all(
          step.deviceIndexes.map(index =>
            devices[index].syncWithFaults(step.faults, url =>
              editRequestedTable(devices[index], url),
            ),
          ),
        );
      case 'setOnline':
        return devices[step.deviceIndex].setOnline(step.isOnline);
      case 'setClockError':
        return devices[step.deviceIndex].clock.setTime(trueTime + step.errorMs);
      case 'advanceTime':
        trueTime += step.durationMs;
        return devices.forEach(device => device.clock.advanceTime(step.durationMs));
      case 'revokeToken':
        return devices[step.deviceIndex].revokeToken();
      case 'signIn':
        return devices[step.deviceIndex].signInIfSignedOut();
    }
  };

  /** The first pass uploads everything and finds revoked tokens. The second downloads the rest. */
  const settleDevices = async () => {
    for (const device of devices) {
      device.setOnline(true);
      await device.syncNow().catch(async () => {
        await device.signInIfSignedOut();
        await device.syncNow();
      });
    }
    for (const device of devices) {
      await device.syncNow();
    }
  };

  const assertNewestVersions = (serverVersions: Versions) => {
    assert.deepEqual(Object.keys(serverVersions).sort(), [...history.keys()].sort());
    for (const [key, versions] of history) {
      const newestVersions = versions.filter(version =>
        versions.every(other => other.updatedAt <= version.updatedAt),
      );
      assert(
        newestVersions.some(version => isEqual(version, serverVersions[key])),
        `the server does not hold the newest version of ${key}`,
      );
    }
  };

  const assertOutcome = async () => {
    const serverVersions = await fetchServerVersions(client);
    assertNewestVersions(serverVersions);
    for (const device of devices) {
      await (
        await device.getDatabase()
      ).read(async reader => {
        assert.deepEqual(await readDeviceVersions(reader), serverVersions);
        assert.deepEqual(await readChangeCounts(reader), { pendingCount: 0, failedCount: 0 });
        for (const localDate of takenDates) {
          const dose = await readDose(reader, { seriesId, localDate }, device.clock.getTime());
          assert.equal(dose?.status, 'taken');
        }
      });
    }
  };

  const closeDevices = () =>
    Promise.all(devices.map(async device => (await device.getDatabase()).close()));

  return { runStep, settleDevices, assertOutcome, closeDevices };
};

/** Rejects with the shortest failing sequence of steps unless `seed`'s scenario ends correctly. */
export const runSimulation = (target: ServerTarget, seed: number) =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const simulation = await createSimulation(target);
      for (const step of steps) {
        await simulation.runStep(step);
      }
      await simulation.settleDevices();
      await simulation.assertOutcome();
      await simulation.closeDevices();
    }),
    { seed, numRuns: 1, unbiased: true, includeErrorInReport: true },
  );
