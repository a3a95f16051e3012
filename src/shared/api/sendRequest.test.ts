import { AxiosError, type AxiosResponse } from 'axios';

import { USER_ID } from '../../../test/builders';
import { createTestServices } from '../../../test/testDevice';
import { openSessionStore } from '../session/sessionStore';
import { sendRequest } from './sendRequest';

const SESSION = { userId: USER_ID, email: 'sam@example.com', token: 'a', isAccountDeleted: false };

const createHttpError = (status: number, code = 'error') =>
  new AxiosError('failed', undefined, undefined, undefined, {
    status,
    data: { code },
    headers: {},
  } as AxiosResponse);

/** A signed-in phone whose requests succeed until a test changes `adapter`. */
const createSignedInDevice = async () => {
  const services = await createTestServices();
  const adapter = jest.fn().mockResolvedValue({ status: 200, headers: {} });
  services.httpClient.defaults.adapter = adapter;
  const sessionStore = await openSessionStore(services.secretStore);
  await sessionStore.saveSession(SESSION);
  return {
    adapter,
    sessionStore,
    requestStatus: (userId = USER_ID) => sendRequest(services, userId, { url: '/sync' }),
    listAuthorizations: () => adapter.mock.calls.map(([config]) => config.headers.Authorization),
  };
};

test('sends the token as a bearer header', async () => {
  const { requestStatus, listAuthorizations } = await createSignedInDevice();

  await requestStatus();

  expect(listAuthorizations()).toEqual(['Bearer a']);
});

test('sends nothing for a user who is not the one signed in', async () => {
  const { adapter, requestStatus } = await createSignedInDevice();

  await expect(requestStatus('another-user')).rejects.toThrow();

  expect(adapter).not.toHaveBeenCalled();
});

test.each([
  ['unreachable', new AxiosError('timeout')],
  ['rejected', createHttpError(422)],
  ['rate_limited', createHttpError(429)],
  ['unavailable', createHttpError(503)],
])('keeps the session after an error of kind %s', async (kind, error) => {
  const { adapter, sessionStore, requestStatus } = await createSignedInDevice();
  adapter.mockRejectedValue(error);

  await expect(requestStatus()).rejects.toMatchObject({ kind });

  expect(sessionStore.getValue()).toEqual(SESSION);
});

test.each([
  ['invalid_token', false],
  ['account_deleted', true],
])('drops the token after a 401 with code %s', async (code, isAccountDeleted) => {
  const { adapter, sessionStore, requestStatus } = await createSignedInDevice();
  adapter.mockRejectedValue(createHttpError(401, code));

  await expect(requestStatus()).rejects.toMatchObject({ kind: 'unauthorized' });

  expect(sessionStore.getValue()).toEqual({ ...SESSION, token: null, isAccountDeleted });
});

describe('a 401 that arrives while the session is being replaced', () => {
  const createDeviceWithReplacement = async (newSession: typeof SESSION | null) => {
    const device = await createSignedInDevice();
    device.adapter.mockImplementationOnce(() => {
      device.sessionStore.saveSession(newSession);
      return Promise.reject(createHttpError(401));
    });
    return device;
  };

  test('is retried with the same user’s new token', async () => {
    const device = await createDeviceWithReplacement({ ...SESSION, token: 'b' });

    await device.requestStatus();

    expect(device.listAuthorizations()).toEqual(['Bearer a', 'Bearer b']);
  });

  test('is not retried with another user’s token', async () => {
    const device = await createDeviceWithReplacement({ ...SESSION, userId: 'other', token: 'b' });

    await expect(device.requestStatus()).rejects.toThrow();

    expect(device.listAuthorizations()).toEqual(['Bearer a']);
  });

  test('does not undo a sign-out', async () => {
    const device = await createDeviceWithReplacement(null);

    await expect(device.requestStatus()).rejects.toThrow();

    expect(device.sessionStore.getValue()).toBeNull();
  });
});
