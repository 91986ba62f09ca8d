import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../constants';
import { hideToast, useToast } from '../services/toast';
import { Notice } from './Notice';

const SHOWN_MS = { info: 4000, success: 3000, warning: 8000, error: 10_000 };

export function ToastHost(): ReactElement | null {
  const toast = useToast((state) => state.toast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: top + spacing.sm }]}>
      <View style={styles.toast}>
        <Notice {...toast} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    borderRadius: radii.md,
    backgroundColor: colors.sheet,
    boxShadow: `0 6px 24px ${colors.scrim}`,
  },
});
