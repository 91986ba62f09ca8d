import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_REACH, useLastTap } from '../utils/taps';

/**
 * Covers the place of the last tap, so that a double tap's second half reaches no field, slider or scrim that has
 * come to lie there. It goes last in the app, and in each modal.
 */
export function TapShield(): ReactElement | null {
  const tap = useLastTap();
  if (!tap) return null;
  return (
    <View
      onStartShouldSetResponder={() => true}
      style={[styles.shield, { left: tap.x - DOUBLE_TAP_REACH, top: tap.y - DOUBLE_TAP_REACH }]}
      {...keepsFocus}
    />
  );
}

// A browser would take the focus from a field that the first tap has just opened.
const keepsFocus = { onMouseDown: (event: MouseEvent) => event.preventDefault() } as object;

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * DOUBLE_TAP_REACH, height: 2 * DOUBLE_TAP_REACH },
});
