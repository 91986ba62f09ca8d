import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../constants';

export function Card({ selected, style, ...rest }: ViewProps & { selected?: boolean }): ReactElement {
  return <View {...rest} style={[styles.card, selected && styles.selected, style]} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.lg,
    padding: spacing.md,
    gap: spacing.md,
  },
  selected: { borderColor: colors.accent },
});
