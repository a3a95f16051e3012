import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { secretStore } from './secretStore';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

test('stores a secret for this device only, readable after the first unlock', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue({ service: 'app.evenwave.session' });

  await secretStore.setSecret('session', 'value');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'value', {
    service: 'app.evenwave.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain does not store the secret', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(secretStore.setSecret('session', 'value')).rejects.toThrow('did not store');
});

test.each([
  [{ password: 'value' }, 'value'],
  [false, null],
])('reads the keychain result %j as %j', async (credentials, expectedSecret) => {
  jest.mocked(getGenericPassword).mockResolvedValue(credentials);

  expect(await secretStore.getSecret('session')).toBe(expectedSecret);
});

test('does not report a locked keychain as an absent secret', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(secretStore.getSecret('session')).rejects.toThrow('not allowed');
});

test('deletes only the named secret', async () => {
  await secretStore.deleteSecret('session');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'app.evenwave.session' });
});
