import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;
/** How far apart the two halves of a double tap may land. It is less than the distance to the next control. */
export const DOUBLE_TAP_SLOP = 32;

interface Tap {
  x: number;
  y: number;
  /** From the left edge of its control. */
  offsetX: number;
}

/** The last tap, for as long as another at that spot would count as a double tap. */
export const useLastTap = create<Tap | null>(() => null);

/** Null for a press by a key or a screen reader, which has no coordinates. A browser reports a tap as a click. */
export function tapOf(event?: {
  nativeEvent?: Partial<Record<'pageX' | 'pageY' | 'locationX' | 'offsetX', number>>;
}): Tap | null {
  const { pageX, pageY = 0, locationX, offsetX = 0 } = event?.nativeEvent ?? {};
  return pageX ? { x: pageX, y: pageY, offsetX: locationX ?? offsetX } : null;
}

export function isSecondTap({ x, y }: Tap): boolean {
  const last = useLastTap.getState();
  return last !== null && Math.max(Math.abs(x - last.x), Math.abs(y - last.y)) < DOUBLE_TAP_SLOP;
}

export function rememberTap(tap: Tap): void {
  useLastTap.setState(tap, true);
  const forget = (): void => useLastTap.setState((last) => (last === tap ? null : last), true);
  // The outer timeout starts the wait after the tap has been handled, since a slow render can delay the second
  // tap.
  setTimeout(() => setTimeout(forget, DOUBLE_TAP_MS));
}
