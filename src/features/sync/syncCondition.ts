import { HOUR_MS, MINUTE_MS } from '../../domain/dates';
import type { ChangeCounts } from './pendingChanges';
import type { SyncFailure } from './syncEngine';

/** An open app syncs each minute, so older data means that a sync was missed. */
const MAX_DATA_AGE_MS = 2 * MINUTE_MS;
const CLOCK_TOLERANCE_MS = HOUR_MS;

export type SyncCondition = SyncFailure | 'rejected' | 'restoring' | 'syncing' | 'upToDate';

type SyncFacts = ChangeCounts & { failure: SyncFailure | null; lastSyncTime: number | null };

/** The one thing that the user most needs to know about sync. */
export const getSyncCondition = (facts: SyncFacts): SyncCondition => {
  if (facts.failure) {
    return facts.failure;
  }
  if (facts.failedCount > 0) {
    return 'rejected';
  }
  if (facts.lastSyncTime === null) {
    return 'restoring';
  }
  return facts.pendingCount > 0 ? 'syncing' : 'upToDate';
};

export const isDataOutdated = (lastSyncTime: number, now: number): boolean =>
  now - lastSyncTime > MAX_DATA_AGE_MS;

/** A dismissal covers the offset that was dismissed, and not a clock that goes wrong again. */
export const needsClockNotice = (offsetMs: number, dismissedOffsetMs: number): boolean =>
  Math.abs(offsetMs) > CLOCK_TOLERANCE_MS &&
  Math.abs(offsetMs - dismissedOffsetMs) > CLOCK_TOLERANCE_MS;
