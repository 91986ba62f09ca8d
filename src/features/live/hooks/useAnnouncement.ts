import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** For VoiceOver, which has no live regions. Android and browsers read those instead. */
export function useAnnouncement(words: string): void {
  useEffect(() => {
    if (words && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
