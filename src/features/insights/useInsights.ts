import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDatabaseQuery } from '../../shared/database/databaseHooks';
import { PERIOD_TABLES } from '../../shared/database/statisticsQueries';
import { useServices } from '../../shared/services/servicesContext';
import { readClock, useNow } from '../../shared/services/useNow';
import { type InsightsState, readInsights } from './readInsights';

/** Computes only while the tab is focused, so that it slows no action on another screen. */
export const useInsights = (dayCount: number): UseQueryResult<InsightsState> => {
  const { clock } = useServices();
  const { now, timezone, today } = useNow();
  const isFocused = useIsFocused();
  const query = useDatabaseQuery({
    key: ['insights', dayCount, today, timezone],
    tables: PERIOD_TABLES,
    read: reader => readInsights(reader, dayCount, readClock(clock)),
    keepsPreviousResult: true,
    isEnabled: isFocused,
  });

  const { data, refetch } = query;
  const isExpired = data !== undefined && now >= data.expiryTime;
  useEffect(() => {
    if (isFocused && isExpired) {
      refetch({ cancelRefetch: false });
    }
  }, [isFocused, isExpired, refetch]);

  return query;
};
