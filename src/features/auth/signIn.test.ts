import { createInMemoryServer } from '../../../dev/server/createInMemoryServer';
import { seedAccount } from '../../../dev/server/seedServer';
import { buildProfile, USER_ID } from '../../../test/builders';
import { createTestServices } from '../../../test/testDevice';
import { sendRequest } from '../../shared/api/sendRequest';
import { readProfile } from '../../shared/database/diaryQueries';
import { saveRecords } from '../../shared/database/localWrites';
import { openAccountDatabase } from '../../shared/database/openAccountDatabase';
import { pendingChanges } from '../../shared/database/schema';
import { readSetting, type Setting, writeSetting } from '../../shared/database/settings';
import {
  DEVICE_LABEL,
  IS_ONBOARDING_PENDING,
  IS_RESTORING,
} from '../../shared/database/sharedSettings';
import { openSessionStore } from '../../shared/session/sessionStore';
import { requestCode, signInWithCode, signInWithPassword } from './signIn';
import { signOut } from './signOut';

const CREDENTIALS = { email: 'sam@example.com', password: 'correct horse battery' };

const createSignedOutDevice = async () => {
  const services = await createTestServices({ timezone: 'Asia/Tokyo' });
  const server = createInMemoryServer({ getTime: services.clock.getTime });
  const account = seedAccount(server, { profiles: [buildProfile()] });
  account.password = CREDENTIALS.password;
  services.httpClient.defaults.adapter = server.adapter;
  const sessionStore = await openSessionStore(services.secretStore);
  const openDatabase = () => openAccountDatabase(services, sessionStore.getValue()!.userId);
  const getSetting = async <Value>(setting: Setting<Value>) =>
    (await openDatabase()).read(reader => readSetting(reader, setting));
  const setSetting = async <Value>(setting: Setting<Value>, value: Value) =>
    (await openDatabase()).write(transaction => writeSetting(transaction, setting, value));
  return { services, server, account, sessionStore, openDatabase, getSetting, setSetting };
};

const createSignedInDevice = async () => {
  const device = await createSignedOutDevice();
  await signInWithPassword(device.services, CREDENTIALS);
  return device;
};

const createNewUserDevice = async () => {
  const device = await createSignedOutDevice();
  const email = 'new@example.com';
  await requestCode(device.services, email);
  await signInWithCode(device.services, { email, code: device.server.state.codes.get(email)! });
  return device;
};

describe('a new user', () => {
  test('starts onboarding and has nothing to restore', async () => {
    const { getSetting } = await createNewUserDevice();

    expect(await getSetting(IS_ONBOARDING_PENDING)).toBe(true);
    expect(await getSetting(IS_RESTORING)).toBe(false);
  });

  test('gets the phone’s time zone, queued for sync', async () => {
    const database = await (await createNewUserDevice()).openDatabase();

    expect(await database.read(readProfile)).toMatchObject({ timezone: 'Asia/Tokyo' });
    expect(await database.read(({ orm }) => orm.$count(pendingChanges))).toBe(1);
  });
});

describe('a returning user', () => {
  test('restores the diary on a new phone, without onboarding', async () => {
    const { getSetting } = await createSignedInDevice();

    expect(await getSetting(IS_RESTORING)).toBe(true);
    expect(await getSetting(IS_ONBOARDING_PENDING)).toBe(false);
  });

  test('keeps the server’s profile, time zone included', async () => {
    const database = await (await createSignedInDevice()).openDatabase();

    expect(await database.read(readProfile)).toEqual(buildProfile());
  });

  test('does not restore again on the same phone', async () => {
    const { services, getSetting, setSetting } = await createSignedInDevice();
    await setSetting(IS_RESTORING, false);

    await signInWithPassword(services, CREDENTIALS);

    expect(await getSetting(IS_RESTORING)).toBe(false);
  });

  test('keeps a newer local profile edit, with the server’s email', async () => {
    const { services, account, openDatabase } = await createSignedInDevice();
    const database = await openDatabase();
    const draft = buildProfile({ displayName: 'Samira', email: 'old@example.com' });
    await database.write(transaction =>
      saveRecords(transaction, 'profiles', [draft], services.clock.getTime()),
    );

    await signInWithPassword(services, CREDENTIALS);

    expect(await database.read(readProfile)).toMatchObject({
      displayName: 'Samira',
      email: account.email,
    });
  });
});

test('labels the phone with its model name', async () => {
  const { getSetting } = await createSignedInDevice();

  expect(await getSetting(DEVICE_LABEL)).toBe('Preview phone');
});

test('gives a new session the label that the user chose earlier', async () => {
  const { services, server, setSetting } = await createSignedInDevice();
  await setSetting(DEVICE_LABEL, 'Dad’s phone');
  await signOut(services);

  await signInWithPassword(services, CREDENTIALS);

  expect([...server.state.sessions.values()]).toMatchObject([{ deviceLabel: 'Dad’s phone' }]);
});

test('saves no session when the profile cannot be stored', async () => {
  const { services, sessionStore } = await createSignedOutDevice();
  await openAccountDatabase(services, USER_ID);
  services.sqlDriver.failStatements(/INSERT/);

  await expect(signInWithPassword(services, CREDENTIALS)).rejects.toThrow();

  expect(sessionStore.getValue()).toBeNull();
});

test('stays signed in when a request meets the token that a password change revoked', async () => {
  const { services, server, sessionStore } = await createSignedInDevice();
  await requestCode(services, CREDENTIALS.email);
  const code = server.state.codes.get(CREDENTIALS.email)!;
  const tokens: unknown[] = [];
  sessionStore.subscribe(() => tokens.push(sessionStore.getValue()?.token));
  const concurrentRequest = new Promise(resolve =>
    services.httpClient.interceptors.response.use(response => {
      if (response.config.url === '/auth/magic/verify') {
        resolve(sendRequest(services, USER_ID, { url: '/sync' }));
      }
      return response;
    }),
  );

  await signInWithCode(services, { email: CREDENTIALS.email, code, password: 'a new password' });

  expect(await concurrentRequest).toMatchObject({ status: 200 });
  expect(tokens).not.toContain(null);
});

describe('signing out', () => {
  test('revokes the token', async () => {
    const { services, server } = await createSignedInDevice();

    await signOut(services);

    expect(server.state.sessions.size).toBe(0);
  });

  test('drops the session without waiting for the server', async () => {
    const { services, sessionStore } = await createSignedInDevice();
    const sessionDuringRequest = new Promise(resolve => {
      services.httpClient.defaults.adapter = () =>
        new Promise(() => resolve(sessionStore.getValue()));
    });

    signOut(services);

    expect(await sessionDuringRequest).toBeNull();
  });
});
