import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { colors } from '../../../shared/constants';
import { useLiveLayout } from '../hooks/useLiveLayout';

interface Props extends TextProps {
  /** On the smallest phone. It grows with the screen. */
  size: number;
  weight?: TextStyle['fontWeight'];
  color?: string;
}

export function LiveText({ size, weight = '600', color = colors.text, style, ...rest }: Props): ReactElement {
  const { scale, textGrowth } = useLiveLayout();
  const fontSize = Math.round(size * scale);
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={textGrowth}
      {...rest}
      style={[
        styles.text,
        { fontSize, lineHeight: Math.round(fontSize * 1.22), fontWeight: weight, color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, fontVariant: ['tabular-nums'] } });
