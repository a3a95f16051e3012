import { useSyncExternalStore } from 'react';

import { useServices } from './servicesContext';

export const useIsOnline = (): boolean => {
  const { networkMonitor } = useServices();
  return useSyncExternalStore(networkMonitor.onChange, networkMonitor.isOnline);
};
