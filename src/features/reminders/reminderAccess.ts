import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Notifier } from '../../shared/services/Notifier';
import { useServices } from '../../shared/services/servicesContext';

/** What the system lets the app do. `inexact` reminders arrive, but possibly late. */
export type ReminderAccess = 'granted' | 'inexact' | 'undetermined' | 'denied';

const readReminderAccess = async (notifier: Notifier): Promise<ReminderAccess> => {
  const permission = await notifier.getPermission();
  if (permission !== 'granted') {
    return permission;
  }
  return (await notifier.canScheduleExactAlarms()) ? 'granted' : 'inexact';
};

/** Shows the system prompt or the system setting that lifts the restriction `access`. */
export const requestReminderAccess = async (
  notifier: Notifier,
  access: Exclude<ReminderAccess, 'granted'>,
): Promise<void> => {
  if (access === 'undetermined') {
    await notifier.requestPermission();
  } else {
    await (access === 'denied' ? notifier.openSettings() : notifier.openExactAlarmSettings());
  }
};

/** Reads again on each tick, which includes the user's return from the system settings. */
export const useReminderAccess = (): UseQueryResult<ReminderAccess> => {
  const { clock, notifier } = useServices();
  const query = useQuery({
    queryKey: ['reminderAccess'],
    queryFn: () => readReminderAccess(notifier),
  });
  const { refetch } = query;
  useEffect(() => clock.onTick(() => refetch()), [clock, refetch]);
  return query;
};
