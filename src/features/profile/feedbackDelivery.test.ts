import { waitFor } from '@testing-library/react-native';

import { createTestDevice } from '../../../test/testDevice';
import { pendingFeedback } from '../../shared/database/schema';
import { FEEDBACK_SCHEMA, queueFeedback } from './feedback';
import { deliverFeedback, startFeedbackDelivery } from './feedbackDelivery';

const FEEDBACK = { message: 'The reminders are just right.', rating: 5, appVersion: '1.0.0' };

const createDeviceWithFeedback = async () => {
  const device = await createTestDevice();
  await queueFeedback(device.database, device.clock, FEEDBACK);
  const countQueued = () => device.database.read(({ orm }) => orm.$count(pendingFeedback));
  return { ...device, countQueued };
};

test('removes feedback from the queue once the server has it', async () => {
  const { services, server, database, countQueued } = await createDeviceWithFeedback();

  await deliverFeedback(services, database);

  expect([...server.state.feedback.values()]).toMatchObject([FEEDBACK]);
  expect(await countQueued()).toBe(0);
});

test('stores feedback once when the first response is lost', async () => {
  const { services, server, database, countQueued } = await createDeviceWithFeedback();
  services.httpClient.defaults.adapter = config =>
    server.adapter(config).then(() => Promise.reject(new Error('response lost')));
  await expect(deliverFeedback(services, database)).rejects.toThrow('response lost');
  expect(await countQueued()).toBe(1);

  services.httpClient.defaults.adapter = server.adapter;
  await deliverFeedback(services, database);

  expect(server.state.feedback.size).toBe(1);
});

test('delivers feedback when the connection returns', async () => {
  const { services, database, countQueued } = await createDeviceWithFeedback();
  services.networkMonitor.setOnline(false);
  const stopDelivery = startFeedbackDelivery(services, database);

  services.networkMonitor.setOnline(true);

  await waitFor(async () => expect(await countQueued()).toBe(0));
  stopDelivery();
});

test.each([
  ['blank', '  \n', 'Write a message first.'],
  ['over-long', 'x'.repeat(5001), '5000 characters or fewer'],
])('rejects a message that is %s', (_name, message, expectedMessage) => {
  expect(() => FEEDBACK_SCHEMA.validateSync({ message, rating: null })).toThrow(expectedMessage);
});
