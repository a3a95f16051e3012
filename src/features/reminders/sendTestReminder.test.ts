import { createTestDevice } from '../../../test/testDevice';
import { sendTestReminder } from './sendTestReminder';

test.each([
  ['granted', true, 1],
  ['undetermined', true, 1],
  ['denied', false, 0],
] as const)('with permission %s, resolves to %s', async (permission, expected, displayedCount) => {
  const { services, database } = await createTestDevice();
  services.notifier.setPermission(permission);

  expect(await sendTestReminder(services, database)).toBe(expected);
  expect(await services.notifier.getDisplayedNotifications()).toHaveLength(displayedCount);
});
