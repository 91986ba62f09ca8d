import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../../../i18n/common';
import { colors, opacity, radii, spacing } from '../../constants';
import { AppText } from '../display/AppText';
import { Button, type ButtonVariant } from '../buttons/Button';
import { Overlay } from './Overlay';

interface Props {
  visible?: boolean;
  title: string;
  message?: string;
  /** Names the action: "Delete moment", never "OK". */
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Escape or the system's Back, where that differs from pressing Cancel. */
  onDismiss?: () => void;
  destructive?: boolean;
  /** The look of the confirming button. */
  variant?: ButtonVariant;
  /** Dims the buttons. Their handlers still run, so that the caller can say why a press is ignored. */
  isCoolingDown?: boolean;
  /** A message over the backdrop, outside the panel, so that it never shifts the buttons. */
  banner?: ReactNode;
  busy?: boolean;
  /** Live Mode's size. */
  large?: boolean;
  children?: ReactNode;
}

export function Dialog({ visible = true, ...props }: Props): ReactElement | null {
  const { title, message, confirmLabel, onConfirm, onCancel, onDismiss = onCancel, busy, large } = props;
  const {
    destructive,
    variant = destructive ? 'destructive' : 'main',
    isCoolingDown,
    banner,
    children,
  } = props;
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Overlay label={title} onClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          role="alertdialog"
          aria-label={title}
          aria-modal
          testID="dialog"
          style={[
            styles.panel,
            large && styles.large,
            { marginVertical: Math.max(spacing.xxl, top, bottom) },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.words}>
            <AppText variant={large ? 'title' : 'heading'} role="heading">
              {title}
            </AppText>
            {!!message && (
              <AppText tone={large ? undefined : 'neutral'} style={large && styles.largeMessage}>
                {message}
              </AppText>
            )}
            {children}
          </ScrollView>
          <View aria-disabled={isCoolingDown} style={[styles.buttons, isCoolingDown && styles.dimmed]}>
            <Button
              variant="quiet"
              label={commonText.cancel}
              large={large}
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              variant={variant}
              label={confirmLabel}
              large={large}
              busy={busy}
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </View>
        {banner}
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  large: { maxWidth: 540 },
  words: { gap: spacing.sm },
  largeMessage: { fontSize: 18, lineHeight: 26 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  dimmed: { opacity: opacity.disabled },
  button: { flexGrow: 1, minWidth: 110, maxWidth: '100%' },
});
