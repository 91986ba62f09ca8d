import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { colors } from '../../../shared/constants';

/** Multiplies every size of type below it. The system's text size is already counted in it. */
export const Zoom = createContext(1);

/** No type below it is set smaller, however crowded the stage. */
export const SmallestType = createContext(16);

export const useTypeSize = (size: number): number =>
  Math.max(useContext(SmallestType), Math.round(size * useContext(Zoom)));

interface Props extends TextProps {
  /** On the smallest phone. It grows with the screen. */
  size: number;
  weight?: TextStyle['fontWeight'];
  color?: string;
}

export function LiveText({ size, weight = '600', color = colors.text, style, ...rest }: Props): ReactElement {
  const fontSize = useTypeSize(size);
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
