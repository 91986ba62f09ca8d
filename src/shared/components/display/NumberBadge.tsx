import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../constants';
import { AppText } from './AppText';

/** A card's place in its list. */
export function NumberBadge({ number }: { number: number }): ReactElement {
  return (
    <View style={styles.badge}>
      <AppText variant="caption" tone="accent" tabular maxFontSizeMultiplier={1.2} style={styles.digits}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    height: 24,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: tones.accent.tint,
  },
  digits: { fontWeight: '700' },
});
