import type { Place } from './route';

/** What has happened to the moments so far, by their index. */
export interface History {
  played: number[];
  /** Where each moment that was left part-way waits. */
  places: Record<number, Place>;
}

/** Enough to reopen Live Mode where it was. */
export interface Bookmark extends History {
  momentIndex: number;
  isLowered: boolean;
  isRepeating: boolean;
}

export const NO_HISTORY: History = { played: [], places: {} };

export const startingAt = (momentIndex: number): Bookmark => ({
  ...NO_HISTORY,
  momentIndex,
  isLowered: false,
  isRepeating: false,
});

const hasBegun = (place: Place | null): place is Place =>
  place !== null && place.startMs + place.offsetMs > 0;

/** A null place is the start of the moment. */
export function withPlace(history: History, index: number, place: Place | null): History {
  const { [index]: _before, ...others } = history.places;
  return { ...history, places: hasBegun(place) ? { ...others, [index]: place } : others };
}

export function withPlayed(history: History, index: number, hasPlayed: boolean): History {
  const others = history.played.filter((other) => other !== index);
  return { ...history, played: hasPlayed ? [...others, index] : others };
}

/** After a moment is left for a later one, or faded. It has played if any of it was heard. */
export const movedOn = (history: History, index: number, place: Place | null): History =>
  withPlace(hasBegun(place) ? withPlayed(history, index, true) : history, index, place);
