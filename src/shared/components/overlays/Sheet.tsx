import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../../../i18n/common';
import { colors, radii, spacing } from '../../constants';
import { useIsWide } from '../../hooks/useIsWide';
import { AppText } from '../display/AppText';
import { IconButton } from '../buttons/IconButton';
import { Overlay } from './Overlay';
import { Touchable } from '../buttons/Touchable';

interface Props {
  visible?: boolean;
  title: string;
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** For a route that is already a transparent modal. */
  inline?: boolean;
  children: ReactNode;
}

export function Sheet({
  visible = true,
  title,
  onClose,
  footer,
  inline,
  children,
}: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  if (!visible) return null;

  return (
    <Overlay label={title} onClose={onClose} inline={inline}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, wide && styles.centered, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Touchable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.panel, wide ? styles.floating : { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={commonText.close} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.sheet,
  },
  floating: { borderRadius: radii.xl, marginBottom: spacing.xxl },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.lg, borderTopWidth: 1, borderColor: colors.border },
});
