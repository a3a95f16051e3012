import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has the screen reader speak `message` when it appears. `aria-live` is not enough: VoiceOver
 * ignores it, and view flattening moves the text out of its live region on Android.
 */
export const useAnnouncement = (message: string | undefined): void => {
  useEffect(() => {
    if (!message) {
      return;
    }
    if (Platform.OS === 'ios') {
      // Without `queue`, two messages that appear together interrupt each other.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};
