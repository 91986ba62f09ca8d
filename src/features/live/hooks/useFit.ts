import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

const SHRINK = 0.95;
/** The type shrinks to this share of its size before any word is given up. */
const KEPT_SHARE = 0.8;
/** Here a long note's type is 13 points. */
const SMALL_ZOOM = 0.85;
const SMALLEST_ZOOM = 0.7;

interface Fit {
  zoom: number;
  /** For the next moment: its name, its first song, then its note. */
  nextLines: number;
}

/** Ever tighter ways to set the stage: smaller type and fewer lines for the next moment, by turns. */
function fitsFrom(wanted: number): Fit[] {
  const stages = [
    { nextLines: Infinity, leastZoom: Math.max(SMALL_ZOOM, wanted * KEPT_SHARE) },
    { nextLines: 4, leastZoom: Math.max(SMALL_ZOOM, wanted * KEPT_SHARE) },
    { nextLines: 3, leastZoom: SMALL_ZOOM },
    { nextLines: 2, leastZoom: SMALL_ZOOM },
    { nextLines: 1, leastZoom: SMALLEST_ZOOM },
    { nextLines: 0, leastZoom: SMALLEST_ZOOM },
  ];
  const fits: Fit[] = [];
  let zoom = wanted;
  for (const { nextLines, leastZoom } of stages) {
    fits.push({ zoom, nextLines });
    while (zoom > leastZoom) {
      zoom = Math.max(leastZoom, zoom * SHRINK);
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
 * Finds, before anything is drawn, the roomiest setting at which the content fits its frame. It measures, because no
 * count of characters holds for every script and text size. `subject` names what is set; a new one starts afresh.
 */
export function useFit(zoom: number, subject: string): Fitting {
  const frame = useRef<View>(null);
  const content = useRef<View>(null);
  const [tried, setTried] = useState({ subject, step: 0 });
  if (tried.subject !== subject) setTried({ subject, step: 0 });
  const { step } = tried;
  const fits = fitsFrom(zoom);
  const fit = fits[Math.min(step, fits.length - 1)] as Fit;
  const heightOf = ({ current }: RefObject<View | null>): number => current?.offsetHeight ?? 0;

  // eslint-disable-next-line react-hooks/exhaustive-deps -- any render can add a line
  useLayoutEffect(() => {
    const overflows = heightOf(frame) > 0 && heightOf(content) > heightOf(frame) - 1;
    if (overflows && step < fits.length - 1) setTried({ subject, step: step + 1 });
  });
  return { ...fit, frame, content };
}
