import { buildProfile, USER_ID } from '../../../test/builders';
import { createTestDevice } from '../../../test/testDevice';
import { readProfile } from '../../shared/database/diaryQueries';
import { saveRecords } from '../../shared/database/localWrites';
import { openSessionStore } from '../../shared/session/sessionStore';
import { changeEmail, deleteAccount } from './accountChanges';

const PROOF = { email: 'new@example.com', code: '12345678' };

const createDevice = async () => {
  const device = await createTestDevice();
  device.server.state.codes.set(PROOF.email, PROOF.code);
  return { ...device, sessionStore: await openSessionStore(device.services.secretStore) };
};

test('keeps a pending profile edit when the email changes', async () => {
  const { services, database, clock } = await createDevice();
  const draft = buildProfile({ displayName: 'Samira' });
  await database.write(transaction =>
    saveRecords(transaction, 'profiles', [draft], clock.getTime()),
  );

  await changeEmail(services, database, PROOF);

  expect(await database.read(readProfile)).toMatchObject({
    displayName: 'Samira',
    email: PROOF.email,
  });
});

test('stores the new email in the session', async () => {
  const { services, database, sessionStore } = await createDevice();

  await changeEmail(services, database, PROOF);

  expect(sessionStore.getValue()).toMatchObject({ email: PROOF.email });
});

test('marks the session once the server has deleted the account', async () => {
  const { services, sessionStore } = await createDevice();

  await deleteAccount(services, USER_ID);

  expect(sessionStore.getValue()).toMatchObject({ token: null, isAccountDeleted: true });
});

test('keeps the local account when the deletion request fails', async () => {
  const { services, sessionStore } = await createDevice();
  services.httpClient.defaults.adapter = () => Promise.reject(new Error('no connection'));

  await expect(deleteAccount(services, USER_ID)).rejects.toThrow('no connection');

  expect(sessionStore.getValue()).toMatchObject({ isAccountDeleted: false });
});
