import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDatabase } from '../../shared/database/databaseHooks';
import { useServices } from '../../shared/services/servicesContext';
import { type DeviceSession, fetchDeviceSessions, revokeDeviceSession } from './deviceSessions';
import { requestCode } from './signIn';

const DEVICE_SESSIONS_KEY = ['deviceSessions'];

export const useCodeRequest = (): UseMutationResult<void, Error, string> => {
  const services = useServices();
  return useMutation({ mutationFn: (email: string) => requestCode(services, email) });
};

export const useDeviceSessions = (): UseQueryResult<DeviceSession[]> => {
  const services = useServices();
  const database = useDatabase();
  return useQuery({
    queryKey: DEVICE_SESSIONS_KEY,
    queryFn: () => fetchDeviceSessions(services, database),
  });
};

export const useSessionRevocation = (): UseMutationResult<void, Error, string> => {
  const services = useServices();
  const { userId } = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sessionId: string) => revokeDeviceSession(services, userId, sessionId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: DEVICE_SESSIONS_KEY }),
  });
};
