import { useTranslation } from 'react-i18next';

import type { SyncCondition } from '../../features/sync/syncCondition';
import { useSync } from '../../features/sync/useSync';
import { useLastSyncTime, useSyncCondition } from '../../features/sync/useSyncStatus';
import { formatDateTime } from '../../shared/localization/formatDates';
import { useNow } from '../../shared/services/useNow';
import type { Tone } from '../../shared/theme/colors';
import { AppText } from '../../shared/ui/AppText';
import { ListCard } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import type { IconName } from '../../shared/ui/icons';
import { ListRow } from '../../shared/ui/ListRow';

const CONDITION_APPEARANCE: Record<SyncCondition, { icon: IconName; tone: Tone }> = {
  upToDate: { icon: 'circle-check', tone: 'success' },
  syncing: { icon: 'refresh-cw', tone: 'accent' },
  restoring: { icon: 'download', tone: 'accent' },
  unreachable: { icon: 'cloud-off', tone: 'neutral' },
  server: { icon: 'cloud-off', tone: 'warning' },
  storage: { icon: 'triangle-alert', tone: 'warning' },
  rejected: { icon: 'circle-alert', tone: 'warning' },
};

export const SyncSummary = () => {
  const { t } = useTranslation('sync');
  const { timezone, today } = useNow();
  const { pendingCount } = useSync();
  const condition = useSyncCondition();
  const lastSyncTime = useLastSyncTime();

  if (!condition) {
    return null;
  }
  return (
    <ListCard>
      <EmptyState
        {...CONDITION_APPEARANCE[condition]}
        title={t(`conditions.${condition}.title`)}
        message={t(`conditions.${condition}.message`)}
      />
      <ListRow
        icon="clock"
        title={t('lastSynced')}
        trailing={
          <AppText color="textSecondary">
            {lastSyncTime ? formatDateTime(lastSyncTime, timezone, today) : t('neverSynced')}
          </AppText>
        }
      />
      <ListRow
        icon="cloud-upload"
        title={t('waiting')}
        trailing={
          <AppText color="textSecondary">
            {pendingCount > 0 ? t('changeCount', { count: pendingCount }) : t('nothingWaiting')}
          </AppText>
        }
      />
    </ListCard>
  );
};
