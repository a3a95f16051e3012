import { AxiosError } from 'axios';

import { buildEvent } from '../../../test/builders';
import { createTestAccount } from '../../../test/syncDevices';
import { MINUTE_MS, SECOND_MS } from '../../domain/dates';
import { startSync } from './startSync';

const runPendingWork = () => jest.advanceTimersByTimeAsync(0);

const startDevice = async () => {
  const account = createTestAccount();
  const device = await account.signInDevice();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const stopSync = startSync(device.services, device.database, device.token);
  await runPendingWork();
  const launchRequests = device.listRequests();
  device.adapter.mockClear();
  return { ...account, device, stopSync, launchRequests };
};

/** Fails every request with `response`, starting now, and returns the times of the requests. */
const failRequests = (device, response) => {
  const startTime = Date.now();
  const requestTimes: number[] = [];
  device.adapter.mockImplementation(() => {
    requestTimes.push(Date.now() - startTime);
    return Promise.reject(Object.assign(new AxiosError(), { response }));
  });
  device.services.clock.tick();
  return requestTimes;
};

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('syncs at launch', async () => {
  const { launchRequests } = await startDevice();

  expect(launchRequests[0]).toBe('get /sync');
});

test('sends a local change', async () => {
  const { account, device } = await startDevice();

  await device.save('events', buildEvent());
  await runPendingWork();

  expect(account.tables.events.size).toBe(1);
});

test('syncs on a clock tick, which also marks a resume', async () => {
  const { device } = await startDevice();

  device.services.clock.tick();
  await runPendingWork();

  expect(device.listRequests()).toEqual(['get /sync']);
});

test('pulls on a live update', async () => {
  const { device, signInDevice } = await startDevice();
  const [otherDevice, event] = [await signInDevice(), buildEvent()];
  await otherDevice.save('events', event);

  await otherDevice.syncNow();
  await runPendingWork();

  expect(await device.read('events', event.id)).not.toBeNull();
});

test('sends what was saved offline as soon as the connection returns', async () => {
  const { account, device } = await startDevice();
  device.services.networkMonitor.setOnline(false);
  await device.save('events', buildEvent());
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  const offlineCount = account.tables.events.size;

  device.services.networkMonitor.setOnline(true);
  await runPendingWork();

  expect([offlineCount, account.tables.events.size]).toEqual([0, 1]);
});

test('stops reporting a failure as soon as the connection returns', async () => {
  const { device } = await startDevice();
  device.services.networkMonitor.setOnline(false);
  await runPendingWork();

  device.services.networkMonitor.setOnline(true);

  expect(device.activity.getValue().failure).toBeNull();
});

test('doubles the delay after each failure, up to a minute', async () => {
  const { device } = await startDevice();
  jest.spyOn(Math, 'random').mockReturnValue(0);

  const requestTimes = failRequests(device, { status: 503, headers: {} });
  await jest.advanceTimersByTimeAsync(4 * MINUTE_MS);

  expect(requestTimes.map(time => time / SECOND_MS)).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('waits for Retry-After even when there is a new change', async () => {
  const { device } = await startDevice();
  const requestTimes = failRequests(device, { status: 429, headers: { 'retry-after': '90' } });
  await runPendingWork();

  await device.save('events', buildEvent());
  await jest.advanceTimersByTimeAsync(100 * SECOND_MS);

  expect(requestTimes).toEqual([0, 90 * SECOND_MS]);
});

test('does not resend a rejected record by itself', async () => {
  const { server, device } = await startDevice();
  const event = buildEvent();
  server.state.rejections.set(event.id, {});

  await device.save('events', event);
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(device.listRequests()).toEqual(['post /sync/events', 'get /sync']);
});

test('sends nothing once stopped', async () => {
  const { device, stopSync } = await startDevice();
  const requestTimes = failRequests(device, { status: 503, headers: {} });
  await runPendingWork();

  stopSync();
  await device.save('events', buildEvent());
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(requestTimes).toEqual([0]);
});
