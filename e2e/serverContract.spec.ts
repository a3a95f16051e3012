import { expect, test } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import { createRandomId } from '../src/domain/recordIds';
import { SYNCED_TABLES } from '../src/domain/records';
import { buildEvent } from '../test/builders';
import { createStandInTarget, signUp } from '../test/serverTarget';
import { createRecordPool } from '../test/simulation/recordPool';
import { FLASK_TARGET } from './support/flaskTarget';

// What the app relies on, checked on both servers so that the stand-in cannot drift from Flask.

const TARGETS = { 'the stand-in': createStandInTarget(), Flask: FLASK_TARGET };
const EARLIER = '2100-01-01T00:00:00.000Z';
const LATER = '2100-01-01T00:00:00.001Z';

const buildWireEvent = (fields = {}) => ({
  ...buildEvent({ updatedAt: EARLIER, ...fields }),
  deleted: false,
});

const pushEvents = async (client: AxiosInstance, ...records: object[]) =>
  (await client.post('/sync/events', { records })).data.results;

const pullEvents = async (client: AxiosInstance, since?: string) =>
  (await client.get('/sync/events', { params: { since } })).data;

for (const [targetName, target] of Object.entries(TARGETS)) {
  test.describe(targetName, () => {
    test('a first code sign-in creates the account and its profile', async () => {
      const { credentials, profile, isNewUser } = await signUp(target);

      expect(isNewUser).toBe(true);
      expect(profile).toMatchObject({ email: credentials.email, displayName: '', deleted: false });
    });

    test('a password signs in to the same account as a second device', async () => {
      const { credentials, client, profile } = await signUp(target);

      const { data } = await client.post('/auth/password', credentials);

      expect(data).toMatchObject({ profile, isNewUser: false });
      expect((await client.get('/sync')).data.deviceCount).toBe(2);
    });

    for (const [url, proof, code] of [
      ['/auth/password', { password: 'wrong password' }, 'invalid_credentials'],
      ['/auth/magic/verify', { code: '00000000' }, 'invalid_code'],
    ] as const) {
      test(`${url} answers a wrong proof with ${code}`, async () => {
        const { credentials, client } = await signUp(target);

        const response = await client.post(url, { email: credentials.email, ...proof });

        expect(response).toMatchObject({ status: 401, data: { code } });
      });
    }

    for (const [method, url, code] of [
      ['post', '/auth/sign-out', 'invalid_token'],
      ['delete', '/account', 'account_deleted'],
    ]) {
      test(`after ${method} ${url} the token gets ${code}`, async () => {
        const { client } = await signUp(target);

        await client.request({ method, url });

        expect(await client.get('/sync')).toMatchObject({ status: 401, data: { code } });
      });
    }

    test('a revoked session leaves the list', async () => {
      const { credentials, client } = await signUp(target);
      await client.post('/auth/password', { ...credentials, deviceLabel: 'Tablet' });
      const { sessions } = (await client.get('/sessions')).data;

      await client.delete(`/sessions/${sessions.find(each => each.deviceLabel === 'Tablet').id}`);

      expect((await client.get('/sessions')).data.sessions).toMatchObject([{ isCurrent: true }]);
    });

    for (const table of SYNCED_TABLES) {
      test(`${table} returns a pushed record unchanged`, async () => {
        const { client, profile } = await signUp(target);
        const draft = createRecordPool(profile)(table, 0, 1, Date.parse(EARLIER));
        const record = { ...draft, updatedAt: EARLIER, deleted: false };

        await client.post(`/sync/${table}`, { records: [record] });

        expect((await client.get(`/sync/${table}`)).data.records).toEqual([record]);
      });
    }

    test('a newer version is applied', async () => {
      const { client } = await signUp(target);
      const event = buildWireEvent();
      await pushEvents(client, event);

      const results = await pushEvents(client, { ...event, updatedAt: LATER });

      expect(results).toEqual([{ id: event.id, status: 'applied' }]);
    });

    test('a tie keeps and returns the stored version', async () => {
      const { client } = await signUp(target);
      const event = buildWireEvent();
      await pushEvents(client, event);

      const results = await pushEvents(client, { ...event, notes: 'Second' });

      expect(results).toEqual([{ id: event.id, status: 'stale', record: event }]);
    });

    test('an older copy cannot restore a deleted record', async () => {
      const { client } = await signUp(target);
      const event = buildWireEvent();
      const tombstone = { id: event.id, updatedAt: LATER, deleted: true };
      await pushEvents(client, tombstone);

      await pushEvents(client, event);

      expect((await pullEvents(client)).records).toEqual([tombstone]);
    });

    test('pages of 500 end at the cursor that the status reports', async () => {
      const { client } = await signUp(target);
      await pushEvents(client, ...Array.from({ length: 500 }, () => buildWireEvent()));
      const lastEvent = buildWireEvent();
      await pushEvents(client, lastEvent);
      const { cursors } = (await client.get('/sync')).data;

      const firstPage = await pullEvents(client);
      const secondPage = await pullEvents(client, firstPage.cursor);

      expect([firstPage.records.length, firstPage.hasMore]).toEqual([500, true]);
      expect(secondPage).toEqual({ records: [lastEvent], cursor: cursors.events, hasMore: false });
    });

    test('an empty table ends at the cursor that the status reports', async () => {
      const { client } = await signUp(target);

      const { cursors } = (await client.get('/sync')).data;

      expect((await pullEvents(client)).cursor).toBe(cursors.events);
    });

    test('the status carries the server’s date', async () => {
      const { client } = await signUp(target);

      const { headers } = await client.get('/sync');

      expect(Date.parse(headers.date)).not.toBeNaN();
    });

    test('one account sees nothing of another', async () => {
      const [owner, other] = [await signUp(target), await signUp(target)];

      await pushEvents(owner.client, buildWireEvent());

      expect((await pullEvents(other.client)).records).toEqual([]);
    });

    test('sync cannot change the email address', async () => {
      const { client, profile } = await signUp(target);
      const editedProfile = { ...profile, updatedAt: LATER, email: 'other@example.com' };

      await client.post('/sync/profiles', { records: [editedProfile] });

      expect((await client.get('/sync/profiles')).data.records[0].email).toBe(profile.email);
    });

    test('feedback can be sent twice', async () => {
      const { client } = await signUp(target);
      const feedback = { id: createRandomId(), message: 'Hi', appVersion: '1', sentAt: EARLIER };
      await client.post('/feedback', feedback);

      expect((await client.post('/feedback', feedback)).status).toBe(204);
    });

    test('an unknown article is not found', async () => {
      const { client } = await signUp(target);

      const response = await client.get('/articles/unknown');

      expect(response).toMatchObject({ status: 404, data: { code: 'not_found' } });
    });
  });
}
