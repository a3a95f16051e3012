import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isDataOutdated } from '../../features/sync/syncCondition';
import { HAS_OTHER_DEVICE } from '../../features/sync/syncSettings';
import { useLastSyncTime, useSyncFailure } from '../../features/sync/useSyncStatus';
import { useSetting } from '../../shared/database/databaseHooks';
import { formatDateTime } from '../../shared/localization/formatDates';
import { useNow } from '../../shared/services/useNow';
import { Notice } from '../../shared/ui/Notice';

/** The sync at launch usually ends within this time, and the doses must not move meanwhile. */
const GRACE_PERIOD_MS = 1500;

/** True once `condition` has held for the grace period. */
const useSustainedCondition = (condition: boolean): boolean => {
  const [isSustained, setIsSustained] = useState(false);
  useEffect(() => {
    const timer = condition ? setTimeout(() => setIsSustained(true), GRACE_PERIOD_MS) : undefined;
    return () => {
      clearTimeout(timer);
      setIsSustained(false);
    };
  }, [condition]);
  return isSustained;
};

/** Warns that another caregiver's phone may have logged a dose that this one has not received. */
export const DataAgeNotice = () => {
  const { t } = useTranslation('sync');
  const { now, timezone, today } = useNow();
  const hasOtherDevice = useSetting(HAS_OTHER_DEVICE);
  const lastSyncTime = useLastSyncTime() ?? null;
  const failure = useSyncFailure();
  const isOutdated = useSustainedCondition(
    lastSyncTime !== null && isDataOutdated(lastSyncTime, now),
  );

  if (!hasOtherDevice || lastSyncTime === null || !(failure || isOutdated)) {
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
