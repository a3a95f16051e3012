import { USER_ID } from '../../../test/builders';
import { createTestDevice } from '../../../test/testDevice';
import { writeSetting } from '../../shared/database/settings';
import { DEVICE_LABEL } from '../../shared/database/sharedSettings';
import { fetchDeviceSessions, revokeDeviceSession } from './deviceSessions';

test('lists and publishes a label that was changed offline', async () => {
  const { services, server, database } = await createTestDevice();
  await database.write(transaction => writeSetting(transaction, DEVICE_LABEL, 'Dad’s phone'));

  const sessions = await fetchDeviceSessions(services, database);

  expect(sessions).toMatchObject([{ deviceLabel: 'Dad’s phone' }]);
  expect([...server.state.sessions.values()]).toMatchObject([{ deviceLabel: 'Dad’s phone' }]);
});

test('treats a session that is already gone as revoked', async () => {
  const { services } = await createTestDevice();

  await expect(revokeDeviceSession(services, USER_ID, 'unknown')).resolves.toBeUndefined();
});
