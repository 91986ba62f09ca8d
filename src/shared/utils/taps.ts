import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;
/** How far from the first half of a double tap its second may land. Less than the way to a neighbouring control. */
export const DOUBLE_TAP_REACH = 32;

interface Tap {
  x: number;
  y: number;
  /** How far along its control it fell. */
  offsetX: number;
}

/** Where a tap has just acted. Until the time for a double tap is over, nothing there answers. */
export const useLastTap = create<Tap | null>(() => null);

/** Null for a press by a key or a screen reader, which has no place. A browser reports a tap as a click. */
export function tapOf(event?: {
  nativeEvent?: Partial<Record<'pageX' | 'pageY' | 'locationX' | 'offsetX', number>>;
}): Tap | null {
  const { pageX, pageY = 0, locationX, offsetX = 0 } = event?.nativeEvent ?? {};
  return pageX ? { x: pageX, y: pageY, offsetX: locationX ?? offsetX } : null;
}

export function isSecondTap({ x, y }: Tap): boolean {
  const last = useLastTap.getState();
  return last !== null && Math.max(Math.abs(x - last.x), Math.abs(y - last.y)) < DOUBLE_TAP_REACH;
}

export function rememberTap(tap: Tap): void {
  useLastTap.setState(tap, true);
  const forget = (): void => useLastTap.setState((last) => (last === tap ? null : last), true);
  // The time runs from when the tap's own work is done: a second tap may be waiting behind a slow screen.
  setTimeout(() => setTimeout(forget, DOUBLE_TAP_MS));
}
