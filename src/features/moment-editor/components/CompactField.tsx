import type { ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';
import { AppText, Icon, type IconName } from '../../../shared/components';
import { inputColors, inputStyle, invalidStyle } from '../../../shared/components/forms/FieldFrame';
import { spacing, tones, typography } from '../../../shared/constants';

interface Props extends TextInputProps {
  label: string;
  icon: IconName;
  /** A few words after the label. */
  hint?: string;
  isInvalid?: boolean;
}

const INSET = 5;

/** A field with its label inside, to leave more room for the list of songs. */
export function CompactField({ label, icon, hint, isInvalid, style, ...input }: Props): ReactElement {
  const paddingTop = INSET + typography.caption.lineHeight * useWindowDimensions().fontScale;
  return (
    <View>
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        returnKeyType="done"
        {...inputColors}
        {...input}
        style={[inputStyle, isInvalid && invalidStyle, { paddingTop, paddingBottom: INSET }, style]}
      />
      <View aria-hidden style={styles.label}>
        <Icon name={icon} size={13} color={tones.accent.text} />
        <AppText variant="caption" tone="neutral" numberOfLines={1}>
          {hint ? `${label} · ${hint}` : label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: INSET,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    backgroundColor: inputStyle.backgroundColor,
    pointerEvents: 'none',
  },
});
