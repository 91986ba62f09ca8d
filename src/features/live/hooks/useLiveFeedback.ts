import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { confirmSilence } from '../utils/haptics';

/** Tells the operator of a change without their looking. */
export function useLiveFeedback(announcement: string, hasFallenSilent: boolean): void {
  useEffect(() => {
    // Android and browsers read the stage's live region; VoiceOver has none.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
  useEffect(() => {
    if (hasFallenSilent) confirmSilence();
  }, [hasFallenSilent]);
}
