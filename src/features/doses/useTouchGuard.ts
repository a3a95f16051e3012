import { useEffect, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

const TOUCH_GUARD_MS = 600;

/**
 * Returns a style that ignores touches for `TOUCH_GUARD_MS` after each change of `layoutKey`. A tap
 * in that time, such as the second of a double tap, was aimed at what was there before.
 */
export const useTouchGuard = (layoutKey: string): ViewStyle | undefined => {
  const [settledKey, setSettledKey] = useState(layoutKey);
  const isSettled = settledKey === layoutKey;
  useEffect(() => {
    if (isSettled) {
      return;
    }
    const timer = setTimeout(() => setSettledKey(layoutKey), TOUCH_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isSettled, layoutKey]);
  return isSettled ? undefined : styles.guarded;
};

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'none' },
});
