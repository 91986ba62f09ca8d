import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, tones, typography, type Tone } from '../../constants';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  /** Main text when left out; `neutral` is the secondary grey. */
  tone?: Tone;
  centered?: boolean;
  /** Digits of equal width, for numbers that change in place. */
  tabular?: boolean;
}

export function AppText({ variant = 'body', tone, centered, tabular, style, ...rest }: Props): ReactElement {
  const color = tone ? tones[tone].text : colors.text;
  return (
    <Text
      {...rest}
      style={[typography[variant], { color }, centered && styles.centered, tabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
