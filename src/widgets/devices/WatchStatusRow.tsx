import { useTranslation } from 'react-i18next';

import { useWatchStatus } from '../../features/deviceBridge/useWatchStatus';
import { ListRow } from '../../shared/ui/ListRow';
import { StatusPill } from '../../shared/ui/StatusPill';

export const WatchStatusRow = () => {
  const { t } = useTranslation('devices', { keyPrefix: 'watch' });
  const { data: status, isError, refetch } = useWatchStatus();

  if (isError) {
    return (
      <ListRow
        icon="watch"
        title={t('title')}
        subtitle={t('checkFailed')}
        endIcon="refresh-cw"
        onPress={refetch}
      />
    );
  }
  return (
    <ListRow
      icon="watch"
      title={t('title')}
      subtitle={t(status ? `statuses.${status}` : 'checking')}
      trailing={
        status === 'ready' && <StatusPill tone="success" icon="check" label={t('paired')} />
      }
    />
  );
};
