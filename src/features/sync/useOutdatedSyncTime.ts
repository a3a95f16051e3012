import { useEffect, useState } from 'react';

import { useSetting } from '../../shared/database/databaseHooks';
import { useNow } from '../../shared/services/useNow';
import { isDataOutdated } from './syncCondition';
import { HAS_OTHER_DEVICE } from './syncSettings';
import { useLastSyncTime, useSyncFailure } from './useSyncStatus';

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

/** The time of the last sync while this phone may lack another phone's entries. Otherwise null. */
export const useOutdatedSyncTime = (): number | null => {
  const { now } = useNow();
  const hasOtherDevice = useSetting(HAS_OTHER_DEVICE);
  const lastSyncTime = useLastSyncTime() ?? null;
  const failure = useSyncFailure();
  const isOutdated = useSustainedCondition(
    lastSyncTime !== null && isDataOutdated(lastSyncTime, now),
  );
  return hasOtherDevice && (failure || isOutdated) ? lastSyncTime : null;
};
