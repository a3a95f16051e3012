import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { TRANSITION_MS } from '../../shared/theme/metrics';

type StackOptions = Record<'pushed' | 'modal', NativeStackNavigationOptions>;

export const useStackOptions = (): StackOptions => {
  const isMotionReduced = useReducedMotion();
  return {
    pushed: { headerShown: false, animation: isMotionReduced ? 'none' : 'default' },
    // A native iOS modal would cover the sheets and toasts drawn at the root, so a modal here is
    // a pushed screen that slides up.
    modal: {
      animation: isMotionReduced ? 'none' : 'slide_from_bottom',
      animationDuration: TRANSITION_MS,
    },
  };
};
