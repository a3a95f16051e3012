import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../shared/services/servicesContext';
import { getElapsedSec } from './seizureTimer';

/** Under a second, so that timer drift never skips a displayed second. */
const POLL_INTERVAL_MS = 250;

/** The whole seconds since `startTime`. Re-renders once a second. */
export const useElapsedSec = (startTime: number): number => {
  const { clock } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const interval = setInterval(listener, POLL_INTERVAL_MS);
      const unsubscribe = clock.onTick(listener);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
    [clock],
  );
  return useSyncExternalStore(subscribe, () => getElapsedSec(startTime, clock.getTime()));
};
