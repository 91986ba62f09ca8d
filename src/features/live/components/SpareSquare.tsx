import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Takes whatever room is left, and centres its content in the largest square that fits there. */
export function SpareSquare({ children }: { children: (side: number) => ReactNode }): ReactElement {
  const [side, setSide] = useState(0);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => setSide(Math.min(layout.width, layout.height))}
    >
      <View style={styles.content}>{children(side)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
