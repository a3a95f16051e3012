import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSync } from '../../features/sync/useSync';
import { useLastSyncTime } from '../../features/sync/useSyncStatus';
import { formatDateTime } from '../../shared/localization/formatDates';
import { joinDetails } from '../../shared/localization/formatValues';
import { useNow } from '../../shared/services/useNow';
import { ListRow } from '../../shared/ui/ListRow';

export const SyncStatusRow = () => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { timezone, today } = useNow();
  const { pendingCount, failedCount } = useSync();
  const lastSyncTime = useLastSyncTime();
  const time = lastSyncTime ? formatDateTime(lastSyncTime, timezone, today) : t('neverSynced');

  return (
    <ListRow
      icon="refresh-cw"
      title={t('title')}
      subtitle={joinDetails([
        failedCount > 0 && t('failed.title', { count: failedCount }),
        pendingCount > 0 && t('waitingCount', { count: pendingCount }),
        lastSyncTime !== undefined && t('lastSyncedAt', { time }),
      ])}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
};
