import { useTranslation } from 'react-i18next';

import { useOutdatedSyncTime } from '../../features/sync/useOutdatedSyncTime';
import { formatDateTime } from '../../shared/localization/formatDates';
import { useNow } from '../../shared/services/useNow';
import { Notice } from '../../shared/ui/Notice';

/** Warns that another caregiver's phone may have logged a dose that this one has not received. */
export const DataAgeNotice = () => {
  const { t } = useTranslation('sync');
  const { timezone, today } = useNow();
  const lastSyncTime = useOutdatedSyncTime();

  if (lastSyncTime === null) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="users"
      title={t('dataAge.title', { time: formatDateTime(lastSyncTime, timezone, today) })}
      message={t('dataAge.message')}
    />
  );
};
