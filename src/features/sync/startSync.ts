import { MINUTE_MS, SECOND_MS } from '../../domain/dates';
import { ApiError } from '../../shared/api/ApiError';
import { type AccountDatabase, watchTables } from '../../shared/database/accountDatabase';
import { logError } from '../../shared/lib/logError';
import type { Services } from '../../shared/services/Services';
import type { Unsubscribe } from '../../shared/services/Unsubscribe';
import { readChangeCounts } from './pendingChanges';
import { getSyncEngine, type SyncServices } from './syncEngine';

const FIRST_BACKOFF_MS = 2 * SECOND_MS;
const MAX_BACKOFF_MS = MINUTE_MS;

/** Doubles with each failure. The jitter keeps phones from retrying together after an outage. */
const getBackoffMs = (failureCount: number): number =>
  Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS) * (1 - Math.random() / 2);

/** Syncs now, and then on each local change, live update, reconnection, resume and minute. */
export const startSync = (
  services: SyncServices & Pick<Services, 'liveUpdates'>,
  database: AccountDatabase,
  token: string,
): Unsubscribe => {
  const { clock, liveUpdates, networkMonitor } = services;
  const engine = getSyncEngine(services, database);
  let isStopped = false;
  let failureCount = 0;
  let retry: { timer: ReturnType<typeof setTimeout>; isMandatory: boolean } | null = null;
  let lastRun: Promise<void> | null = null;
  let disconnect: Unsubscribe | null = null;

  const cancelRetry = (): void => {
    clearTimeout(retry?.timer);
    retry = null;
  };

  const scheduleRetry = (error: unknown): void => {
    cancelRetry();
    if (isStopped || !networkMonitor.isOnline()) {
      return;
    }
    failureCount += 1;
    const retryAfterMs = error instanceof ApiError ? (error.retryAfterSec ?? 0) * SECOND_MS : 0;
    const timer = setTimeout(
      () => {
        retry = null;
        requestSync();
      },
      Math.max(retryAfterMs, getBackoffMs(failureCount)),
    );
    retry = { timer, isMandatory: retryAfterMs > 0 };
  };

  const requestSync = (): void => {
    if (isStopped || retry?.isMandatory) {
      return;
    }
    const run = engine.runSync();
    // Requests that share a run must count its failure once.
    if (run !== lastRun) {
      lastRun = run;
      run.then(() => {
        failureCount = 0;
        cancelRetry();
      }, scheduleRetry);
    }
  };

  const followNetwork = (): void => {
    disconnect?.();
    disconnect = networkMonitor.isOnline()
      ? liveUpdates.connect(token, { onConnect: requestSync, onTableChange: requestSync })
      : null;
    engine.clearFailure();
    requestSync();
  };

  const pushPendingChanges = (): void => {
    database.read(readChangeCounts).then(
      ({ pendingCount }) => pendingCount > 0 && requestSync(),
      error => logError('counting pending changes', error),
    );
  };

  const subscriptions = [
    networkMonitor.onChange(followNetwork),
    watchTables(database, ['pending_changes'], pushPendingChanges),
    clock.onTick(() => retry === null && requestSync()),
  ];
  followNetwork();

  return () => {
    isStopped = true;
    cancelRetry();
    disconnect?.();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
};
