import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { DOUBLE_TAP_MS } from '../../playback/liveControls';

/** How far from the first half of a double tap its second may land. Less than the way to a neighbouring control. */
export const DOUBLE_TAP_REACH = 32;

/** Where a tap has just acted. Until the time for a double tap is over, nothing there answers. */
export const useLastTap = create<{ x: number; y: number } | null>(() => null);

export function isSecondTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  const last = useLastTap.getState();
  return last !== null && Math.max(Math.abs(pageX - last.x), Math.abs(pageY - last.y)) < DOUBLE_TAP_REACH;
}

export function rememberTap({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
  // A press by a key or a screen reader has no place.
  if (!pageX) return;
  const tap = { x: pageX, y: pageY };
  useLastTap.setState(tap, true);
  const forget = (): void => useLastTap.setState((last) => (last === tap ? null : last), true);
  // The time runs from when the tap's own work is done: a second tap may be waiting behind a slow screen.
  setTimeout(() => setTimeout(forget, DOUBLE_TAP_MS));
}

/** How far along its control a tap fell, unless a key made it. A browser reports a press as a click, which names this differently. */
export function tapOffsetX({ nativeEvent }: GestureResponderEvent): number | undefined {
  return nativeEvent.locationX ?? (nativeEvent as unknown as MouseEvent).offsetX;
}
