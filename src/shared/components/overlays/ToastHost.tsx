import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../constants';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hideToast, useToast } from '../../services/toast';
import { Notice } from '../feedback/Notice';
import { Touchable } from '../buttons/Touchable';

const SHOWN_MS = { info: 4000, success: 3000, warning: 8000, error: 10_000 };

interface Props {
  /** A layer above this one shows the toast instead. */
  isCovered: boolean;
  children: ReactNode;
}

/** Shows the toast over the screens, below their header, so that Back stays in sight. A tap dismisses it. */
export function ToastHost({ isCovered, children }: Props): ReactElement {
  const toast = useToast((state) => (isCovered ? null : state.toast));
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.message ?? '', toast);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={styles.fill}>
      {children}
      {toast && (
        <View style={[styles.host, { top: top + sizes.header + spacing.sm }]}>
          <Touchable role="group" accessible={false} tabIndex={-1} onPress={hideToast} style={styles.toast}>
            <Notice {...toast} />
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.column - 2 * spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.sheet,
    boxShadow: `0 6px 24px ${colors.scrim}`,
  },
});
