import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks a text when it changes. Android and browsers use a live region, which iOS lacks. */
export function useAnnouncement(text: string | undefined, fromTheStart = true): void {
  const spoken = useRef(fromTheStart ? undefined : text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text && text !== spoken.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    spoken.current = text;
  }, [text]);
}
