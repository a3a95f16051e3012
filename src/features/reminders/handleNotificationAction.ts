import i18next from 'i18next';

import { type DoseAnswer, parseDoseKey } from '../../domain/doseAnswers';
import { recordDoseAnswer } from '../../shared/database/doseAnswerWrites';
import { openAccountDatabase } from '../../shared/database/openAccountDatabase';
import { logError } from '../../shared/lib/logError';
import type { NotificationAction } from '../../shared/services/Notifier';
import type { Services } from '../../shared/services/Services';
import { isReminderId } from './notificationChanges';
import { isActiveAccount, reconcileReminders } from './reconcileReminders';
import { reportReminderOpened } from './reminderOpenings';

const SAVE_FAILED_ID = 'dose-save-failed';

const ANSWERS: Partial<Record<NotificationAction['actionId'], DoseAnswer>> = {
  taken: 'taken',
  skipped: 'skipped',
  snooze: 'snoozed',
};

/** The system removes a pressed notification, which would otherwise read as success. */
const reportSaveFailure = ({ clock, notifier }: Services, accountId: string): Promise<void> =>
  notifier.schedule(SAVE_FAILED_ID, clock.getTime(), [], {
    ...i18next.t('reminders:notification.saveFailed', { returnObjects: true }),
    hasSound: true,
    data: { accountId },
  });

/** Needs no React tree. Commits the answer and tops up the reminders before it resolves. */
export const handleNotificationAction = async (
  services: Services,
  { notificationId, actionId, data }: NotificationAction,
): Promise<void> => {
  if (!isReminderId(notificationId)) {
    return;
  }
  const answer = ANSWERS[actionId];
  let isAnswerPending = answer !== undefined;
  try {
    if (!(await isActiveAccount(services, data.accountId))) {
      await services.notifier.cancel(notificationId);
      return;
    }
    if (actionId === 'open') {
      reportReminderOpened();
    }
    const database = await openAccountDatabase(services, data.accountId);
    if (answer) {
      const doses = data.doseKeys.split(',').map(parseDoseKey);
      await recordDoseAnswer(database, services.clock, { doses, answer });
      isAnswerPending = false;
    }
    await reconcileReminders(services, database);
  } catch (error) {
    logError('handling a notification action', error);
    if (isAnswerPending) {
      await reportSaveFailure(services, data.accountId);
    }
  }
};
