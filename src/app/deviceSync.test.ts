import { waitFor } from '@testing-library/react-native';

import { buildEvent, buildPlan, USER_ID } from '../../test/builders';
import { createReminderDevice } from '../../test/reminderDevice';
import { getDoseKey } from '../domain/schedule';
import { saveRecords } from '../shared/database/localWrites';
import { events } from '../shared/database/schema';
import { openSessionStore } from '../shared/session/sessionStore';
import { registerBackgroundHandlers } from './backgroundHandlers';
import { startDeviceSync, syncDevices } from './deviceSync';
import { clearAccountTraces, eraseLocalAccount, openLocalAccount } from './localAccount';

const PLAN = buildPlan({ timeOfDay: '08:00' });
const DOSE_KEY = getDoseKey(PLAN.slots[0].seriesId, '2027-01-10');

/** A phone at 07:00 whose widget has a snapshot, and whose app is not running. */
const createDevice = async () => {
  const device = await createReminderDevice(PLAN);
  const sync = () => syncDevices(device.services, device.database);
  await sync();
  const { deviceBridge } = device.services;
  return {
    ...device,
    deviceBridge,
    sync,
    getSnapshot: () => deviceBridge.state.getValue().snapshot,
  };
};

test('a dose marked on the widget does not ring while the app stays closed', async () => {
  const device = await createDevice();

  device.deviceBridge.markDoseTaken(DOSE_KEY);
  device.setTime('2027-01-10 09:00');

  expect(device.getDisplayed()).toEqual([]);
});

test('does not schedule the reminder of a queued dose again', async () => {
  const device = await createDevice();
  device.deviceBridge.markDoseTaken(DOSE_KEY);
  const schedule = jest.spyOn(device.notifier, 'schedule');

  await device.sync();

  expect(schedule.mock.calls.map(call => call[3].data.doseKeys)).not.toContain(DOSE_KEY);
});

test('a queued dose is taken, not missed, once the account has opened', async () => {
  const device = await createDevice();
  device.deviceBridge.markDoseTaken(DOSE_KEY);
  device.setTime('2027-01-10 15:00');

  await openLocalAccount(device.services, USER_ID);

  expect(await device.readDosesOn('2027-01-10')).toMatchObject([{ status: 'taken' }]);
});

test('keeps the file until the snapshot holds its record', async () => {
  const device = await createDevice();
  device.deviceBridge.markDoseTaken(DOSE_KEY);
  jest.spyOn(device.deviceBridge, 'writeSnapshot').mockRejectedValueOnce(new Error('disk full'));

  await expect(device.sync()).rejects.toThrow('disk full');
  expect(await device.deviceBridge.readQueueFiles()).toHaveLength(1);
  await device.sync();

  expect(await device.deviceBridge.readQueueFiles()).toEqual([]);
  expect(device.getSnapshot()?.doses.find(dose => dose.key === DOSE_KEY)?.loggedAt).toBe(
    '2027-01-10T07:00:00.000Z',
  );
});

test('reconciles the reminders when the queue cannot be read', async () => {
  const device = await createDevice();
  await device.notifier.cancelAll();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(device.deviceBridge, 'readQueueFiles').mockRejectedValue(new Error('unreadable'));

  await device.sync();

  expect(device.getScheduled()[0].content.data.doseKeys).toBe(DOSE_KEY);
});

test('does not rewrite an unchanged snapshot', async () => {
  const device = await createDevice();
  const writeSnapshot = jest.spyOn(device.deviceBridge, 'writeSnapshot');
  device.setTime('2027-01-10 07:30');

  await device.sync();

  expect(writeSnapshot).not.toHaveBeenCalled();
});

test('writes the same snapshot again after it was cleared', async () => {
  const device = await createDevice();
  const snapshot = device.getSnapshot();
  await clearAccountTraces(device.services);

  await device.sync();

  expect(device.getSnapshot()).toEqual(snapshot);
});

test('writes no snapshot after a sign-out', async () => {
  const device = await createDevice();
  await (await openSessionStore(device.services.secretStore)).saveSession(null);
  await clearAccountTraces(device.services);

  await device.sync();

  expect(device.getSnapshot()).toBeNull();
});

test('publishes a seizure that was logged in the app', async () => {
  const { services, database, clock, sync, getSnapshot } = await createDevice();
  const stopDeviceSync = startDeviceSync(services, database);
  await sync();

  await database.write(transaction =>
    saveRecords(transaction, 'events', [buildEvent()], clock.getTime()),
  );

  await waitFor(() => expect(getSnapshot()?.seizures).toHaveLength(1));
  stopDeviceSync();
});

test('imports on a queue change, with no React tree', async () => {
  const { services, database, deviceBridge } = await createDevice();
  registerBackgroundHandlers(services);

  deviceBridge.logWidgetSeizure();

  await waitFor(async () => expect(await deviceBridge.readQueueFiles()).toEqual([]));
  expect(await database.read(({ orm }) => orm.select().from(events))).toMatchObject([
    { source: 'widget' },
  ]);
});

test('Skipped on a notification does not answer a dose that is queued as taken', async () => {
  const device = await createDevice();
  device.setTime('2027-01-10 08:00');
  const [notification] = device.getDisplayed();
  jest.spyOn(device.notifier, 'cancel').mockResolvedValue();
  device.deviceBridge.markDoseTaken(DOSE_KEY);
  registerBackgroundHandlers(device.services);

  await device.notifier.pressAction(notification.id, 'skipped');

  expect(await device.readDosesOn('2027-01-10')).toMatchObject([{ logs: [{ status: 'taken' }] }]);
});

test('erasing an account erases its queue files and its snapshot', async () => {
  const { services, deviceBridge } = await createDevice();
  deviceBridge.logWidgetSeizure();

  await eraseLocalAccount(services, {
    userId: USER_ID,
    email: '',
    token: null,
    isAccountDeleted: true,
  });

  expect(deviceBridge.state.getValue()).toMatchObject({ snapshot: null, queueFiles: [] });
});
