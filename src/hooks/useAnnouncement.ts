import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` out through the screen reader whenever it changes. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
