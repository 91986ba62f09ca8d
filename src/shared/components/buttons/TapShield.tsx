import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_SLOP, useLastTap } from '../../utils/taps';

/**
 * Briefly covers the spot that was last tapped, so that the second half of a double tap cannot reach a field,
 * slider or backdrop that has just appeared there. Render it last in the app, and in each modal.
 */
export function TapShield(): ReactElement | null {
  const tap = useLastTap();
  if (!tap) return null;
  return (
    <View
      onStartShouldSetResponder={() => true}
      style={[styles.shield, { left: tap.x - DOUBLE_TAP_SLOP, top: tap.y - DOUBLE_TAP_SLOP }]}
      {...keepsFocus}
    />
  );
}

// A browser would take the focus from a field that the first tap has just opened.
const keepsFocus = { onMouseDown: (event: MouseEvent) => event.preventDefault() } as object;

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * DOUBLE_TAP_SLOP, height: 2 * DOUBLE_TAP_SLOP },
});
