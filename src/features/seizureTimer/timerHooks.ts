import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, Vibration } from 'react-native';

import type { AccountDatabase } from '../../shared/database/accountDatabase';
import { useDatabase } from '../../shared/database/databaseHooks';
import { readSetting } from '../../shared/database/settings';
import { logError } from '../../shared/lib/logError';
import { useServices } from '../../shared/services/servicesContext';
import { createTimer, RUNNING_TIMER, type SeizureTimer } from './seizureTimer';
import { startTimer } from './timerActions';

/** Android alternates delays and pulses. iOS reads each value as a delay before a pulse. */
const ALERT_VIBRATION_PATTERN_MS = [0, 700, 300, 700, 300, 700];

/**
 * Resumes the stored timer or starts one. When the write fails, the timer runs from memory, so
 * that a full disk does not take away the time and the first aid.
 */
export const useStartedTimer = (): { timer: SeizureTimer | undefined; isStored: boolean } => {
  const { clock } = useServices();
  const database = useDatabase();
  // Not `useDatabaseAction`, whose error toast would cover the call button.
  const { mutate, data, isError, variables } = useMutation({
    mutationFn: (newTimer: SeizureTimer) => startTimer(database, newTimer),
    onError: error => logError('storing the seizure timer', error),
  });
  useEffect(() => mutate(createTimer(clock)), [mutate, clock]);
  return { timer: isError ? variables : data, isStored: !isError };
};

/** A restart after a render error is no launch, or an error in the timer screen would loop. */
const launchedDatabases = new WeakSet<AccountDatabase>();

/** Opens the timer screen for a running timer when the app launches or returns to the front. */
export const useReopenTimer = (): void => {
  const database = useDatabase();
  const navigation = useNavigation();

  useEffect(() => {
    const openRunningTimer = (): Promise<void> =>
      database
        .read(reader => readSetting(reader, RUNNING_TIMER))
        .then(timer => {
          if (timer) {
            navigation.navigate('SeizureTimer');
          }
        })
        .catch(error => logError('reopening the seizure timer', error));

    if (!launchedDatabases.has(database)) {
      launchedDatabases.add(database);
      openRunningTimer();
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        openRunningTimer();
      }
    });
    return () => subscription.remove();
  }, [database, navigation]);
};

export const useKeepAwake = (): void => {
  const { deviceInfo } = useServices();
  useEffect(() => {
    deviceInfo.setKeepAwake(true);
    return () => deviceInfo.setKeepAwake(false);
  }, [deviceInfo]);
};

/** Vibrates once each time `isAlerting` becomes true. */
export const useAlertVibration = (isAlerting: boolean): void =>
  useEffect(() => {
    if (isAlerting) {
      Vibration.vibrate(ALERT_VIBRATION_PATTERN_MS);
    }
  }, [isAlerting]);
