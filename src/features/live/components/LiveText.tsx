import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { colors } from '../../../shared/constants';

/** Scales the font of every `LiveText` inside it. It already includes the system's text size. */
export const Zoom = createContext(1);

/** The smallest font size for every `LiveText` inside it, whatever the zoom. */
export const MinFontSize = createContext(16);

export const useFontSize = (size: number): number =>
  Math.max(useContext(MinFontSize), Math.round(size * useContext(Zoom)));

interface Props extends TextProps {
  /** On the smallest phone. It grows with the screen. */
  size: number;
  weight?: TextStyle['fontWeight'];
  color?: string;
}

export function LiveText({ size, weight = '600', color = colors.text, style, ...rest }: Props): ReactElement {
  const fontSize = useFontSize(size);
  return (
    <Text
      numberOfLines={1}
      allowFontScaling={false}
      {...rest}
      style={[
        styles.text,
        { fontSize, lineHeight: Math.round(fontSize * 1.25), fontWeight: weight, color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, fontVariant: ['tabular-nums'] } });
