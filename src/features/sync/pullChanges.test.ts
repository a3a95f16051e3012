import { AxiosError } from 'axios';

import { buildCheckIn, buildDoseLog, buildEvent, buildPlan } from '../../../test/builders';
import { createTestAccount, SERVER_TIME } from '../../../test/syncDevices';
import { HOUR_MS, listDates } from '../../domain/dates';
import { readDoses } from '../../shared/database/diaryQueries';
import { readSetting, writeSetting } from '../../shared/database/settings';
import { IS_RESTORING } from '../../shared/database/sharedSettings';
import { syncInBackground } from './syncInBackground';
import { HAS_OTHER_DEVICE } from './syncSettings';
import { readLastSyncTime } from './syncStates';

const RANGE = { from: '2024-01-01', to: '2027-01-10' };

/** A new phone for an account with three pages of taken doses. */
const startRestore = async () => {
  const { medications, slots } = buildPlan({ startDate: RANGE.from });
  const logs = listDates(RANGE).map(date => buildDoseLog(slots[0], date));
  const account = createTestAccount({ medications, schedule_slots: slots, dose_logs: logs });
  const device = await account.signInDevice();
  await device.database.write(transaction => writeSetting(transaction, IS_RESTORING, true));
  const readStatuses = async () =>
    (await device.database.read(reader => readDoses(reader, RANGE, SERVER_TIME))).map(
      dose => dose.status,
    );
  const dropRequest = requestNumber =>
    device.adapter.mockImplementation(config =>
      device.adapter.mock.calls.length === requestNumber
        ? Promise.reject(new AxiosError('Network Error'))
        : account.server.adapter(config),
    );
  return { device, logs, readStatuses, dropRequest };
};

const shareOneEvent = async () => {
  const event = buildEvent();
  const account = createTestAccount({ events: [event] });
  const [first, second] = [await account.signInDevice(), await account.signInDevice()];
  await Promise.all([first.syncNow(), second.syncNow()]);
  return { ...account, event, first, second };
};

const readDeviceSetting = (device, setting) =>
  device.database.read(reader => readSetting(reader, setting));

describe('a restore', () => {
  test('copies every page and then ends', async () => {
    const { device, logs, readStatuses } = await startRestore();

    await device.syncNow();

    expect(await readStatuses()).toEqual(logs.map(() => 'taken'));
    expect(await readDeviceSetting(device, IS_RESTORING)).toBe(false);
  });

  test('tells subscribers about a table once', async () => {
    const { device } = await startRestore();
    const listener = jest.fn();
    device.database.onChange(listener);

    await device.syncNow();

    expect(listener.mock.calls.filter(([tables]) => tables.has('dose_logs'))).toHaveLength(1);
  });

  test.each([4, 5, 6, 7, 8, 9])('shows no missed dose when request %i fails', async number => {
    const { device, readStatuses, dropRequest } = await startRestore();
    dropRequest(number);

    await expect(device.syncNow()).rejects.toThrow('/sync');

    expect(await readStatuses()).not.toContain('missed');
    expect(await readDeviceSetting(device, IS_RESTORING)).toBe(true);
  });

  test('resumes after the last stored page', async () => {
    const { device, dropRequest } = await startRestore();
    dropRequest(6);
    await expect(device.syncNow()).rejects.toThrow('/sync/dose_logs');
    device.adapter.mockClear();
    dropRequest(null);

    await device.syncNow();

    expect(device.listRequests().filter(request => request.endsWith('dose_logs'))).toHaveLength(1);
  });

  test('fetches a page again when its write failed', async () => {
    const { device, logs, readStatuses } = await startRestore();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    device.services.sqlDriver.failStatements(/INTO "dose_logs"/);
    await expect(device.syncNow()).rejects.toThrow('dose_logs');
    device.services.sqlDriver.failStatements(null);

    await device.syncNow();

    expect(await readStatuses()).toEqual(logs.map(() => 'taken'));
  });
});

test('learns in one request that nothing has changed', async () => {
  const { first } = await shareOneEvent();
  first.adapter.mockClear();

  await first.syncNow();

  expect(first.listRequests()).toEqual(['get /sync']);
});

test('takes the server’s record on a tie', async () => {
  const { event, first, second } = await shareOneEvent();
  await first.save('events', { ...event, notes: 'First' });
  await second.save('events', { ...event, notes: 'Second' });
  await first.syncNow();

  await second.syncNow();

  expect(await second.read('events', event.id)).toMatchObject({ notes: 'First' });
});

test('keeps an edit from a phone whose clock is behind', async () => {
  const { event, first, second } = await shareOneEvent();
  second.services.clock.advanceTime(-24 * HOUR_MS);
  await second.save('events', { ...event, notes: 'Edited' });
  await second.syncNow();

  await first.syncNow();

  expect(await first.read('events', event.id)).toMatchObject({ notes: 'Edited' });
});

test('removes a record that another phone deleted', async () => {
  const { event, first, second } = await shareOneEvent();
  await first.remove('events', event.id);
  await first.syncNow();

  await second.syncNow();

  expect(await second.read('events', event.id)).toBeNull();
});

test('pulls even when the server fails on a push', async () => {
  const { server, first, second } = await shareOneEvent();
  const checkIn = buildCheckIn('2027-01-10');
  await first.save('check_ins', checkIn);
  await first.syncNow();
  await second.save('events', buildEvent());
  const failure = Object.assign(new AxiosError(), { response: { status: 500, headers: {} } });
  second.adapter.mockImplementation(config =>
    config.method === 'post' ? Promise.reject(failure) : server.adapter(config),
  );

  await expect(second.syncNow()).rejects.toThrow('status 500');

  expect(await second.read('check_ins', checkIn.id)).not.toBeNull();
});

test('records the time of the last sync and the clock’s offset from the server', async () => {
  const { first } = await shareOneEvent();
  first.services.clock.advanceTime(2 * HOUR_MS);

  await first.syncNow();

  expect(await first.database.read(readLastSyncTime)).toBe(SERVER_TIME + 2 * HOUR_MS);
  expect(first.activity.getValue().clockOffsetMs).toBe(2 * HOUR_MS);
});

test('notices that the other device has signed out', async () => {
  const { server, first, second } = await shareOneEvent();
  const hadOtherDevice = await readDeviceSetting(first, HAS_OTHER_DEVICE);
  server.state.sessions.delete(second.token);

  await first.syncNow();

  expect([hadOtherDevice, await readDeviceSetting(first, HAS_OTHER_DEVICE)]).toEqual([true, false]);
});

test('resolves a background sync that fails', async () => {
  const { serverMode, first } = await shareOneEvent();
  serverMode.setValue('failing');

  await syncInBackground(first.services, first.database);

  expect(first.activity.getValue().failure).toBe('server');
});
