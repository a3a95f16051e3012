import { AxiosError } from 'axios';

import { buildDoseLog, buildEvent, buildPlan } from '../../../test/builders';
import { createTestAccount } from '../../../test/syncDevices';
import { requeueFailedChanges } from './pendingChanges';
import { RejectedRecordsError } from './syncEngine';

const NOTHING_PENDING = { pendingCount: 0, failedCount: 0 };
const ERRORS = { notes: ['Use 2,000 characters or fewer.'] };

const saveOneEvent = async () => {
  const account = createTestAccount();
  const device = await account.signInDevice();
  const event = buildEvent();
  await device.save('events', event);
  return { ...account, device, event };
};

const listPushedBodies = device =>
  device.adapter.mock.calls.map(([config]) => config.data).filter(Boolean);

test('sends a saved record and clears its pending mark', async () => {
  const { device, event, getServerRecord } = await saveOneEvent();

  await device.syncNow();

  expect(getServerRecord('events', event.id)).toMatchObject({ startedAt: event.startedAt });
  expect(await device.readCounts()).toEqual(NOTHING_PENDING);
});

test('sends a deletion as a tombstone without the record’s fields', async () => {
  const { device, event, getServerRecord } = await saveOneEvent();
  await device.remove('events', event.id);

  await device.syncNow();

  expect(getServerRecord('events', event.id)).toEqual({
    id: event.id,
    updatedAt: expect.any(String),
    deleted: true,
  });
});

test('sends parents before their children', async () => {
  const device = await createTestAccount().signInDevice();
  const { medications, slots } = buildPlan({});
  await device.save('dose_logs', buildDoseLog(slots[0], '2027-01-10'));
  await device.save('schedule_slots', ...slots);
  await device.save('medications', ...medications);

  await device.syncNow();

  expect(device.listRequests().slice(0, 3)).toEqual([
    'post /sync/medications',
    'post /sync/schedule_slots',
    'post /sync/dose_logs',
  ]);
});

test('also sends an edit that was made while the record was in flight', async () => {
  const { server, device, event, getServerRecord } = await saveOneEvent();
  device.adapter.mockImplementationOnce(async config => {
    await device.save('events', { ...event, notes: 'Edited' });
    return server.adapter(config);
  });

  await device.syncNow();

  expect(getServerRecord('events', event.id)).toMatchObject({ notes: 'Edited' });
});

test.each(['timing out', 'failing'])('keeps a change queued when the server is %s', async mode => {
  const { serverMode, device } = await saveOneEvent();
  device.services.httpClient.defaults.timeout = 1;
  serverMode.setValue(mode);

  await expect(device.syncNow()).rejects.toThrow('/sync');

  expect(await device.readCounts()).toEqual({ pendingCount: 1, failedCount: 0 });
});

test('stores a record once when its acknowledgement was lost', async () => {
  const { server, account, device } = await saveOneEvent();
  device.adapter.mockImplementationOnce(async config => {
    await server.adapter(config);
    throw new AxiosError('Network Error');
  });
  await expect(device.syncNow()).rejects.toThrow('/sync/events');

  await device.syncNow();

  expect(account.tables.events.size).toBe(1);
  expect(await device.readCounts()).toEqual(NOTHING_PENDING);
});

test('sends at most 500 records in a request', async () => {
  const device = await createTestAccount().signInDevice();
  await device.save('events', ...Array.from({ length: 501 }, () => buildEvent()));

  await device.syncNow();

  expect(listPushedBodies(device).map(body => JSON.parse(body).records.length)).toEqual([500, 1]);
});

test('keeps a request of the largest records under 8 MB', async () => {
  const { account, signInDevice } = createTestAccount();
  const device = await signInDevice();
  const tags = Array(30).fill('🌊'.repeat(40));
  const fields = { notes: '🌊'.repeat(2000), triggers: tags, sideEffects: tags };
  await device.save('events', ...Array.from({ length: 500 }, () => buildEvent(fields)));

  await device.syncNow();

  const sizes = listPushedBodies(device).map(body => Buffer.byteLength(body));
  expect(Math.max(...sizes)).toBeLessThan(8_000_000);
  expect(account.tables.events.size).toBe(500);
});

describe('a rejected record', () => {
  const rejectOneEvent = async () => {
    const context = await saveOneEvent();
    context.server.state.rejections.set(context.event.id, ERRORS);
    await context.device.runSync();
    return context;
  };

  test('is marked failed and stays on the phone', async () => {
    const { device, event } = await rejectOneEvent();

    expect(await device.readCounts()).toEqual({ pendingCount: 0, failedCount: 1 });
    expect(await device.read('events', event.id)).not.toBeNull();
  });

  test('makes syncNow reject', async () => {
    const { device } = await rejectOneEvent();

    await expect(device.syncNow()).rejects.toThrow(RejectedRecordsError);
  });

  test.each([
    ['it is edited', ({ device, event }) => device.save('events', event)],
    ['the user tries again', ({ device }) => requeueFailedChanges(device.database)],
  ])('is sent again when %s', async (_name, requeue) => {
    const context = await rejectOneEvent();
    context.server.state.rejections.clear();

    await requeue(context);
    await context.device.syncNow();

    expect(context.getServerRecord('events', context.event.id)).toBeDefined();
  });

  test('blocks no other when the server refuses its whole batch', async () => {
    const { server, account, device, event } = await saveOneEvent();
    await device.save('events', buildEvent(), buildEvent(), buildEvent());
    const refusal = Object.assign(new AxiosError(), { response: { status: 400, headers: {} } });
    device.adapter.mockImplementation(config =>
      config.data?.includes(event.id) ? Promise.reject(refusal) : server.adapter(config),
    );

    await device.runSync();

    expect(account.tables.events.size).toBe(3);
    expect(await device.readCounts()).toEqual({ pendingCount: 0, failedCount: 1 });
  });
});
