import i18next from 'i18next';

import { SECOND_MS } from '../../domain/dates';
import { type AccountDatabase, watchTables } from '../../shared/database/accountDatabase';
import { readProfile } from '../../shared/database/diaryQueries';
import { readSetting } from '../../shared/database/settings';
import { createSerialTask } from '../../shared/lib/createSerialTask';
import { logError } from '../../shared/lib/logError';
import { formatDuration } from '../../shared/localization/formatValues';
import type { Services } from '../../shared/services/Services';
import type { Unsubscribe } from '../../shared/services/Unsubscribe';
import { RUNNING_TIMER } from './seizureTimer';

const TIMER_NOTIFICATION_ID = 'seizure-timer';

type TimerAlert = { time: number; thresholdSec: number };

const readTimerAlert = (database: AccountDatabase): Promise<TimerAlert | null> =>
  database.read(async reader => {
    const timer = await readSetting(reader, RUNNING_TIMER);
    if (!timer) {
      return null;
    }
    const thresholdSec = (await readProfile(reader)).seizureAlertThresholdSec;
    return { time: timer.startTime + thresholdSec * SECOND_MS, thresholdSec };
  });

/** Returns a task that makes the notification match the stored timer and threshold. */
export const createAlertReconciler = (
  { clock, notifier }: Pick<Services, 'clock' | 'notifier'>,
  database: AccountDatabase,
): (() => Promise<void>) => {
  // Undefined until the first run, which therefore restores an alarm lost to a force stop.
  let appliedTime: number | null | undefined;

  return createSerialTask(async () => {
    const alert = await readTimerAlert(database);
    const time = alert?.time ?? null;
    if (time === appliedTime) {
      return;
    }
    if (alert && alert.time > clock.getTime()) {
      await notifier.schedule(TIMER_NOTIFICATION_ID, alert.time, [], {
        title: i18next.t('timer:alert.title', { duration: formatDuration(alert.thresholdSec) }),
        body: i18next.t('timer:alert.message'),
        hasSound: true,
        data: {},
      });
    } else {
      await notifier.cancel(TIMER_NOTIFICATION_ID);
    }
    appliedTime = time;
  });
};

/** Keeps the threshold notification scheduled while a timer runs, whichever screen is open. */
export const startTimerAlert = (services: Services, database: AccountDatabase): Unsubscribe => {
  const reconcileAlert = createAlertReconciler(services, database);
  const updateAlert = (): void => {
    reconcileAlert().catch(error => logError('scheduling the seizure timer alert', error));
  };
  updateAlert();
  return watchTables(database, ['settings', 'profiles'], updateAlert);
};
