import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver ignores live regions, so iOS needs `message` announced when it appears. */
export const useAnnouncement = (message: string | undefined): void => {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
};
