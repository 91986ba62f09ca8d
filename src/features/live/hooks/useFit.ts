import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

const SHRINK = 0.95;
/** Down to here every word is kept, and a note's type is 13 points. */
const SMALL_ZOOM = 0.85;
const SMALLEST_ZOOM = 0.7;
/** Then the next moment gives up its lines, the last first. */
const NEXT_LINES = [4, 3, 2, 1];

export interface Fit {
  zoom: number;
  /** For the next moment: its name, its first song, then its note. */
  nextLines: number;
}

/** Ever tighter ways to set the stage. */
function fitsFrom(zoom: number): Fit[] {
  const fits: Fit[] = [];
  for (let size = zoom; size > SMALL_ZOOM; size *= SHRINK) fits.push({ zoom: size, nextLines: Infinity });
  fits.push(...[Infinity, ...NEXT_LINES].map((nextLines) => ({ zoom: SMALL_ZOOM, nextLines })));
  for (let size = SMALL_ZOOM * SHRINK; size > SMALLEST_ZOOM; size *= SHRINK)
    fits.push({ zoom: size, nextLines: 1 });
  return [...fits, { zoom: SMALLEST_ZOOM, nextLines: 0 }];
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
    const overflows = heightOf(frame) > 0 && heightOf(content) > heightOf(frame) + 1;
    if (overflows && step < fits.length - 1) setTried({ subject, step: step + 1 });
  });
  return { ...fit, frame, content };
}
