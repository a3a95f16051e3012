import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../shared/api/ApiError';
import { describeApiError } from '../../shared/api/describeApiError';
import { useIsOnline } from '../../shared/services/useIsOnline';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ErrorState, LoadingState } from '../../shared/ui/QueryView';

type DownloadStateProps = { download: UseQueryResult<null>; offlineMessage: string };

/** Stands in for content that is not on the phone yet. */
export const DownloadState = ({ download, offlineMessage }: DownloadStateProps) => {
  const { t } = useTranslation(['articles', 'common']);
  const isOnline = useIsOnline();
  const error = download.isFetching ? null : download.error;

  if (!isOnline || (error instanceof ApiError && error.kind === 'unreachable')) {
    return (
      <EmptyState icon="wifi-off" title={t('connectToRead')} message={offlineMessage}>
        {isOnline && (
          <Button variant="tint" label={t('common:actions.retry')} onPress={download.refetch} />
        )}
      </EmptyState>
    );
  }
  return error ? (
    <ErrorState message={describeApiError(error)} onRetry={download.refetch} />
  ) : (
    <LoadingState />
  );
};
