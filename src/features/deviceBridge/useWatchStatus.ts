import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { WatchStatus } from '../../shared/services/DeviceBridge';
import { useServices } from '../../shared/services/servicesContext';

/** Refreshes each minute, and when the user returns from pairing a watch. */
export const useWatchStatus = (): UseQueryResult<WatchStatus> => {
  const { clock, deviceBridge } = useServices();
  const query = useQuery({
    queryKey: ['watchStatus'],
    queryFn: () => deviceBridge.getWatchStatus(),
  });
  const { refetch } = query;
  useEffect(() => clock.onTick(() => refetch()), [clock, refetch]);
  return query;
};
