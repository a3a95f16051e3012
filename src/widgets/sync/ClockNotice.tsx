import { useTranslation } from 'react-i18next';

import { DAY_MS, HOUR_MS } from '../../domain/dates';
import { needsClockNotice } from '../../features/sync/syncCondition';
import { DISMISSED_CLOCK_OFFSET_MS } from '../../features/sync/syncSettings';
import { useSyncActivity } from '../../features/sync/useSync';
import { useSetting, useWriteSetting } from '../../shared/database/databaseHooks';
import { Notice } from '../../shared/ui/Notice';

export const ClockNotice = () => {
  const { t } = useTranslation('sync');
  const offsetMs = useSyncActivity('clockOffsetMs');
  const dismissedOffsetMs = useSetting(DISMISSED_CLOCK_OFFSET_MS);
  const dismissOffset = useWriteSetting(DISMISSED_CLOCK_OFFSET_MS);

  if (
    offsetMs === null ||
    dismissedOffsetMs === undefined ||
    !needsClockNotice(offsetMs, dismissedOffsetMs)
  ) {
    return null;
  }
  const distanceMs = Math.abs(offsetMs);
  const duration =
    distanceMs < 2 * DAY_MS
      ? t('clock.hours', { count: Math.round(distanceMs / HOUR_MS) })
      : t('clock.days', { count: Math.round(distanceMs / DAY_MS) });
  return (
    <Notice
      tone="warning"
      icon="clock"
      title={t('clock.title')}
      message={t(offsetMs > 0 ? 'clock.ahead' : 'clock.behind', { duration })}
      onDismiss={() => dismissOffset.mutate(offsetMs)}
    />
  );
};
