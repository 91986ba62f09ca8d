import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { commonText } from '../../i18n/common';
import { DOUBLE_TAP_MS } from '../../playback/liveControls';
import { colors, radii, spacing } from '../constants';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';

interface Props {
  visible?: boolean;
  title: string;
  message?: string;
  /** Names the action: "Delete moment", never "OK". */
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  destructive?: boolean;
  busy?: boolean;
  /** Live Mode's size. */
  large?: boolean;
  children?: ReactNode;
}

export function Dialog({ visible = true, ...props }: Props): ReactElement | null {
  return visible ? <OpenDialog {...props} /> : null;
}

function OpenDialog(props: Props): ReactElement {
  const { title, message, confirmLabel, onConfirm, onCancel, destructive, busy, large, children } = props;
  // The second half of a double tap must not answer a dialog that the first half opened.
  const [listening, setListening] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setListening(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Overlay label={title} onClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          role="alertdialog"
          aria-label={title}
          aria-modal
          testID="dialog"
          style={[styles.panel, large && styles.large]}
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
          <View style={[styles.buttons, !listening && styles.deaf]}>
            <Button
              variant="quiet"
              label={commonText.cancel}
              large={large}
              onPress={() => listening && onCancel()}
              style={styles.button}
            />
            <Button
              variant={destructive ? 'destructive' : 'main'}
              label={confirmLabel}
              large={large}
              busy={busy}
              onPress={() => listening && onConfirm()}
              style={styles.button}
            />
          </View>
        </View>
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
    marginVertical: spacing.xxl,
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
  deaf: { pointerEvents: 'none' },
  button: { flexGrow: 1, minWidth: 110, maxWidth: '100%' },
});
