import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak each non-empty `message` once, as soon as this screen is focused. */
export function useAnnouncement(message) {
  const isFocused = useIsFocused();
  const previousMessage = useRef(null);
  useEffect(() => {
    if (isFocused && message !== previousMessage.current) {
      previousMessage.current = message;
      if (message) {
        AccessibilityInfo.announceForAccessibility(message);
      }
    }
  }, [isFocused, message]);
}
