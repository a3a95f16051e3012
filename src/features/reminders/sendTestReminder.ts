import i18next from 'i18next';

import type { AccountDatabase } from '../../shared/database/accountDatabase';
import { readSetting } from '../../shared/database/settings';
import { REMINDER_SETTINGS } from '../../shared/database/sharedSettings';
import type { Services } from '../../shared/services/Services';

const TEST_REMINDER_ID = 'test-reminder';

/** Resolves to false when the system does not allow notifications. */
export const sendTestReminder = async (
  { clock, notifier }: Pick<Services, 'clock' | 'notifier'>,
  database: AccountDatabase,
): Promise<boolean> => {
  if ((await notifier.requestPermission()) !== 'granted') {
    return false;
  }
  const { hasSound } = await database.read(reader => readSetting(reader, REMINDER_SETTINGS));
  await notifier.schedule(TEST_REMINDER_ID, clock.getTime(), [], {
    ...i18next.t('reminders:notification.test', { returnObjects: true }),
    hasSound,
    data: { accountId: database.userId },
  });
  return true;
};
