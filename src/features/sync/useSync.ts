import { useSyncExternalStore } from 'react';

import { useDatabase, useDatabaseQuery } from '../../shared/database/databaseHooks';
import { useServices } from '../../shared/services/servicesContext';
import { type ChangeCounts, readChangeCounts } from './pendingChanges';
import { getSyncEngine, type SyncActivity, type SyncEngine } from './syncEngine';

const useSyncEngine = (): SyncEngine => getSyncEngine(useServices(), useDatabase());

/** Re-renders only when this field changes. */
export const useSyncActivity = <Field extends keyof SyncActivity>(
  field: Field,
): SyncActivity[Field] => {
  const { activity } = useSyncEngine();
  return useSyncExternalStore(activity.subscribe, () => activity.getValue()[field]);
};

type SyncControls = ChangeCounts & {
  /** Rejects with an `ApiError` or a `RejectedRecordsError` unless the server has every change. */
  syncNow(): Promise<void>;
};

export const useSync = (): SyncControls => {
  const { syncNow } = useSyncEngine();
  const { data: counts } = useDatabaseQuery({
    key: ['changeCounts'],
    tables: ['pending_changes'],
    read: readChangeCounts,
  });
  return { syncNow, pendingCount: 0, failedCount: 0, ...counts };
};
