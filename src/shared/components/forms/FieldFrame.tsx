import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../constants';
import { AppText } from '../display/AppText';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldLabels & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.frame}>
      <AppText variant="detail" tone="neutral" style={styles.label}>
        {label}
      </AppText>
      {children}
      {!!(error ?? hint) && (
        <AppText
          key={error}
          variant="detail"
          tone={error ? 'error' : 'neutral'}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}

// The font is 16 points because Safari zooms the page when a field with a smaller one takes focus.
export const inputStyle = {
  minHeight: 48,
  padding: spacing.md,
  borderRadius: radii.md,
  borderWidth: 1,
  borderColor: colors.border,
  backgroundColor: colors.input,
  color: colors.text,
  fontSize: 16,
};

export const inputColors = {
  placeholderTextColor: colors.textSecondary,
  selectionColor: colors.accent,
  keyboardAppearance: 'dark',
} as const;

export const invalidStyle = { borderColor: tones.error.text };

const styles = StyleSheet.create({
  frame: { gap: 6 },
  label: { fontWeight: '500' },
});
