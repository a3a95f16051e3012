import {
  keepPreviousData,
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../domain/records';
import { createRequiredContext } from '../lib/createRequiredContext';
import { logError } from '../lib/logError';
import type { Clock } from '../services/Clock';
import { useServices } from '../services/servicesContext';
import type { Unsubscribe } from '../services/Unsubscribe';
import { useToast } from '../ui/ToastProvider';
import type { AccountDatabase, Reader } from './accountDatabase';
import { readProfile } from './diaryQueries';
import type { TableName } from './schema';
import { readSetting, type Setting, writeSetting } from './settings';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables?: readonly TableName[] };
  }
}

export const [DatabaseProvider, useDatabase] = createRequiredContext<AccountDatabase>('database');

type DatabaseQueryOptions<Result> = {
  key: readonly unknown[];
  /** The query runs again after each commit that changes one of these. */
  tables: readonly TableName[];
  read: (reader: Reader) => Promise<Result>;
  /** Keeps showing the previous key's result while the new one loads. */
  keepsPreviousResult?: boolean;
  /** While false the query does not run. It catches up with the missed commits once enabled. */
  isEnabled?: boolean;
};

export const useDatabaseQuery = <Result>({
  key,
  tables,
  read,
  keepsPreviousResult = false,
  isEnabled = true,
}: DatabaseQueryOptions<Result>): UseQueryResult<Result> => {
  const database = useDatabase();
  return useQuery({
    queryKey: key,
    queryFn: () => database.read(read),
    meta: { tables },
    enabled: isEnabled,
    staleTime: Infinity,
    // A form that opens later must not start from a cached result that a write has outdated.
    gcTime: 0,
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
  });
};

export const refreshQueriesOnChange = (
  database: AccountDatabase,
  queryClient: QueryClient,
): Unsubscribe =>
  database.onChange(async changedTables => {
    const filters: Parameters<QueryClient['cancelQueries']>[0] = {
      predicate: query => query.meta?.tables?.some(table => changedTables.has(table)) ?? false,
    };
    // Invalidation alone would keep a first fetch that started before the commit.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  });

/** Runs an action and shows a message when it fails. */
export const useDatabaseAction = <Input = void, Result = void>(
  action: (database: AccountDatabase, clock: Clock, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> => {
  const database = useDatabase();
  const { clock } = useServices();
  const showToast = useToast();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (input: Input) => action(database, clock, input),
    onError: error => {
      logError('database action', error);
      showToast({ message: t('errors.saveFailed'), isError: true });
    },
  });
};

export const useProfile = (): UseQueryResult<Profile> =>
  useDatabaseQuery({ key: ['profile'], tables: ['profiles'], read: readProfile });

/** Undefined until the first read completes. */
export const useSetting = <Value>(setting: Setting<Value>): Value | undefined =>
  useDatabaseQuery({
    key: ['setting', setting.key],
    tables: ['settings'],
    read: reader => readSetting(reader, setting),
  }).data;

export const useWriteSetting = <Value>(
  setting: Setting<Value>,
): UseMutationResult<void, Error, Value> =>
  useDatabaseAction((database, _clock, value: Value) =>
    database.write(transaction => writeSetting(transaction, setting, value)),
  );
