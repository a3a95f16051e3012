import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SYNCED_TABLES } from '../../domain/records';
import { describeApiError } from '../../shared/api/describeApiError';
import { useDatabase, useDatabaseQuery } from '../../shared/database/databaseHooks';
import { useIsOnline } from '../../shared/services/useIsOnline';
import { useToast } from '../../shared/ui/ToastProvider';
import { type FailedRecord, readFailedRecords } from './failedRecords';
import { requeueFailedChanges } from './pendingChanges';
import { getSyncCondition, type SyncCondition } from './syncCondition';
import { RejectedRecordsError, type SyncFailure } from './syncEngine';
import { readLastSyncTime } from './syncStates';
import { useSync, useSyncActivity } from './useSync';

export const useSyncFailure = (): SyncFailure | null => {
  const failure = useSyncActivity('failure');
  return useIsOnline() ? failure : 'unreachable';
};

/** Undefined until the first read completes, and null before the first complete pull. */
export const useLastSyncTime = (): number | null | undefined =>
  useDatabaseQuery({ key: ['lastSyncTime'], tables: ['sync_states'], read: readLastSyncTime }).data;

/** Undefined until the first read completes. */
export const useSyncCondition = (): SyncCondition | undefined => {
  const { pendingCount, failedCount } = useSync();
  const failure = useSyncFailure();
  const lastSyncTime = useLastSyncTime();
  return lastSyncTime === undefined
    ? undefined
    : getSyncCondition({ pendingCount, failedCount, failure, lastSyncTime });
};

export const useFailedRecords = (): UseQueryResult<FailedRecord[]> =>
  useDatabaseQuery({
    key: ['failedRecords'],
    tables: ['pending_changes', ...SYNCED_TABLES],
    read: readFailedRecords,
  });

/** Sends the rejected records again too, and shows the outcome. */
export const useManualSync = (): UseMutationResult<void, Error, void> => {
  const { t } = useTranslation('sync');
  const database = useDatabase();
  const { syncNow } = useSync();
  const showToast = useToast();
  return useMutation({
    mutationFn: async () => {
      await requeueFailedChanges(database);
      await syncNow();
    },
    onSuccess: () => showToast({ message: t('synced') }),
    onError: error => {
      const message =
        error instanceof RejectedRecordsError
          ? t('failed.title', { count: error.failedCount })
          : describeApiError(error);
      showToast({ message, isError: true });
    },
  });
};
