import { type AccountDatabase, watchTables } from '../../shared/database/accountDatabase';
import { DOSE_TABLES } from '../../shared/database/diaryQueries';
import { logError } from '../../shared/lib/logError';
import type { Services } from '../../shared/services/Services';
import type { Unsubscribe } from '../../shared/services/Unsubscribe';

/** Calls `reconcile` now, after each relevant commit, each minute and when the app resumes. */
export const startReminders = (
  services: Services,
  database: AccountDatabase,
  reconcile: () => Promise<void>,
): Unsubscribe => {
  // The restore must finish first, or it could set an alarm that a reconciliation has cancelled.
  const alarmRestore = services.notifier
    .restoreAlarms()
    .catch(error => logError('restoring alarms', error));

  // A failed run needs no retry of its own, since the next tick repeats it.
  const requestReconciliation = (): void => {
    alarmRestore.then(reconcile).catch(error => logError('reconciling reminders', error));
  };

  requestReconciliation();
  const subscriptions = [
    watchTables(database, [...DOSE_TABLES, 'settings'], requestReconciliation),
    services.clock.onTick(requestReconciliation),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
};
