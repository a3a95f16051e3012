import { USER_ID } from '../../../test/builders';
import { createTestServices } from '../../../test/testDevice';
import { eraseAccountDatabase, openAccountDatabase } from './openAccountDatabase';

const FILE_NAME = `diary-${USER_ID}.sqlite`;

test('gives every caller the same connection', async () => {
  const services = await createTestServices();

  const [first, second] = await Promise.all([
    openAccountDatabase(services, USER_ID),
    openAccountDatabase(services, USER_ID),
  ]);

  expect(first).toBe(second);
});

test('keeps a file whose key is absent under another name', async () => {
  const services = await createTestServices();
  services.sqlDriver.files.set(FILE_NAME, Uint8Array.of(1));

  await openAccountDatabase(services, USER_ID);

  expect([...services.sqlDriver.files]).toEqual([
    [`diary-${USER_ID}.unreadable.sqlite`, Uint8Array.of(1)],
  ]);
});

test('leaves the file alone when the keychain is locked', async () => {
  const services = await createTestServices();
  services.sqlDriver.files.set(FILE_NAME, Uint8Array.of(1));
  jest.spyOn(services.secretStore, 'getSecret').mockRejectedValue(new Error('locked'));

  await expect(openAccountDatabase(services, USER_ID)).rejects.toThrow('locked');

  expect([...services.sqlDriver.files.keys()]).toEqual([FILE_NAME]);
});

test('opens on a later attempt after a failure', async () => {
  const services = await createTestServices();
  jest.spyOn(services.secretStore, 'getSecret').mockRejectedValueOnce(new Error('locked'));
  await Promise.allSettled([openAccountDatabase(services, USER_ID)]);

  expect((await openAccountDatabase(services, USER_ID)).userId).toBe(USER_ID);
});

test('erases the file and its key', async () => {
  const services = await createTestServices();
  await openAccountDatabase(services, USER_ID);

  await eraseAccountDatabase(services, USER_ID);

  expect(services.sqlDriver.files.size).toBe(0);
  expect(await services.secretStore.getSecret(`database-key-${USER_ID}`)).toBeNull();
});
