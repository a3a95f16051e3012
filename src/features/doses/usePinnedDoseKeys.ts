import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { type Dose, isDoseOpen } from '../../domain/doses';
import { isAwaitingFeeling } from '../../domain/todayDoses';

const NO_KEYS: ReadonlySet<string> = new Set();

/** The keys of the doses that have been open, or awaiting a feeling, since the user last came to the screen. */
export const usePinnedDoseKeys = (doses: Dose[], now: number): ReadonlySet<string> => {
  const [pinnedKeys, setPinnedKeys] = useState(NO_KEYS);

  useFocusEffect(
    useCallback(() => {
      const clearKeys = (): void => setPinnedKeys(NO_KEYS);
      clearKeys();
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'background') {
          clearKeys();
        }
      });
      return () => subscription.remove();
    }, []),
  );

  const activeKeys = doses
    .filter(dose => isDoseOpen(dose) || isAwaitingFeeling(dose, now))
    .map(dose => dose.key);
  if (activeKeys.some(key => !pinnedKeys.has(key))) {
    setPinnedKeys(new Set([...pinnedKeys, ...activeKeys]));
  }
  return pinnedKeys;
};
