import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * For VoiceOver, which has no live regions. Android and browsers read those instead. The same words are said again
 * when `occasion` changes.
 */
export function useAnnouncement(words: string, occasion?: unknown): void {
  useEffect(() => {
    if (words && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(words);
  }, [words, occasion]);
}
