import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

const SHRINK = 0.95;
/** The text shrinks to this share of its size before the next moment's note is cut to one line. */
const KEPT_SHARE = 0.8;
/** The text shrinks below this only once the next moment is down to its name. */
const SMALL_ZOOM = 0.85;
const SMALLEST_ZOOM = 0.7;

interface Fit {
  zoom: number;
  /** For the next moment: its name, its first song, then its note. */
  nextLines: number;
}

/** The layouts to try, roomiest first. Each has smaller text, or fewer lines for the next moment, than the last. */
function fitsFrom(wanted: number): Fit[] {
  const steps = [
    { nextLines: Infinity, minZoom: Math.max(SMALL_ZOOM, wanted * KEPT_SHARE) },
    { nextLines: 4, minZoom: Math.max(SMALL_ZOOM, wanted * KEPT_SHARE) },
    { nextLines: 3, minZoom: SMALL_ZOOM },
    { nextLines: 2, minZoom: SMALL_ZOOM },
    { nextLines: 1, minZoom: SMALLEST_ZOOM },
    { nextLines: 0, minZoom: SMALLEST_ZOOM },
  ];
  const fits: Fit[] = [];
  let zoom = wanted;
  for (const { nextLines, minZoom } of steps) {
    fits.push({ zoom, nextLines });
    while (zoom > minZoom) {
      zoom = Math.max(minZoom, zoom * SHRINK);
      fits.push({ zoom, nextLines });
    }
  }
  return fits;
}

interface Fitting extends Fit {
  frame: RefObject<View | null>;
  content: RefObject<View | null>;
}

/**
 * Finds, before the first paint, the roomiest layout in which the content fits its frame. It measures, because
 * counting characters fails across scripts and text sizes. A new `layoutKey` restarts the search.
 */
export function useFit(zoom: number, layoutKey: string): Fitting {
  const frame = useRef<View>(null);
  const content = useRef<View>(null);
  const [tried, setTried] = useState({ layoutKey, step: 0 });
  if (tried.layoutKey !== layoutKey) setTried({ layoutKey, step: 0 });
  const { step } = tried;
  const fits = fitsFrom(zoom);
  const fit = fits[Math.min(step, fits.length - 1)] as Fit;
  const heightOf = ({ current }: RefObject<View | null>): number => current?.offsetHeight ?? 0;

  // eslint-disable-next-line react-hooks/exhaustive-deps -- any render can add a line
  useLayoutEffect(() => {
    const overflows = heightOf(frame) > 0 && heightOf(content) > heightOf(frame) - 1;
    if (overflows && step < fits.length - 1) setTried({ layoutKey, step: step + 1 });
  });
  return { ...fit, frame, content };
}
