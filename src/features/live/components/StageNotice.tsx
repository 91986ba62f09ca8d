import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../../shared/constants';
import { LiveText } from './LiveText';

/** Tinted and not filled, so that it is never taken for the bold button. */
export function StageNotice({ words }: { words: string }): ReactElement {
  return (
    <View aria-live="polite" style={words ? styles.notice : styles.absent}>
      {!!words && (
        <LiveText size={14} weight="700" color={colors.onFill} numberOfLines={0}>
          {words}
        </LiveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: tones.warning.tint,
  },
  // Stays mounted while empty: a screen reader announces changes only in a live region that already exists.
  absent: { position: 'absolute' },
});
