import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import type { LocalDate } from '../../domain/records';
import { useDatabase, useSetting } from '../../shared/database/databaseHooks';
import { logError } from '../../shared/lib/logError';
import { useServices } from '../../shared/services/servicesContext';
import { enableHealthSync, HEALTH_SYNC, type HealthSync } from './healthSettings';
import { readSleepHours } from './sleepHours';

export const useEnableHealthSync = (): UseMutationResult<HealthSync, Error, void> => {
  const services = useServices();
  const database = useDatabase();
  return useMutation({
    mutationFn: () => enableHealthSync(services, database),
    onError: error => logError('enabling health sync', error),
  });
};

/** Null while the sync is off, the read is in progress or has failed, or no sleep is recorded. */
export const useSleepHours = (date: LocalDate): number | null => {
  const { clock, healthStore } = useServices();
  const isEnabled = useSetting(HEALTH_SYNC)?.status === 'on';
  const { data } = useQuery({
    queryKey: ['sleepHours', date],
    queryFn: () => readSleepHours(healthStore, date, clock.getTimezone()),
    enabled: isEnabled,
  });
  return isEnabled ? (data ?? null) : null;
};
