import type { Moment } from '../../domain/wedding/schemas';
import type { Place } from '../route';

/** A moment that sounded for less than this was a false start, if the operator then goes back. */
export const FALSE_START_MS = 60_000;

/** What is needed to resume a moment that was left part-way. */
export interface ResumePoint {
  place: Place;
  isLowered: boolean;
  isRepeating: boolean;
}

/** What has happened so far, which is enough to reopen Live Mode. Its records are keyed by moment index. */
export interface History {
  /** The moments visited, in order. The last is the current one; an index past the end means finished. */
  visits: { index: number; hasSounded: boolean }[];
  /** How much has been heard of each moment that has played. */
  heardMs: Record<number, number>;
  waiting: Record<number, ResumePoint>;
  /** For each moment that a choice jumped over, how many had played by then. */
  jumpedOver: Record<number, number>;
}

export const NO_HISTORY: History = { visits: [], heardMs: {}, waiting: {}, jumpedOver: {} };

export const hasMusic = (moment: Moment | undefined): boolean => !!moment?.tracks.length;
export const currentIndex = ({ visits }: History): number => visits.at(-1)?.index ?? -1;
export const hasPlayed = ({ heardMs }: History, index: number): boolean => index in heardMs;
export const playedIndexes = ({ heardMs }: History): number[] => Object.keys(heardMs).map(Number);
export const momentMsOf = (place: Place | undefined): number => (place ? place.startMs + place.offsetMs : 0);

const omit = <Value>(all: Record<number, Value>, isOut: (index: number) => boolean): Record<number, Value> =>
  Object.fromEntries(Object.entries(all).filter(([index]) => !isOut(Number(index))));

/** The first moment after `after` that has music and has not played, or the number of moments. */
export function nextIndex(history: History, moments: Moment[], after = currentIndex(history)): number {
  const index = moments.findIndex((moment, at) => at > after && hasMusic(moment) && !hasPlayed(history, at));
  return index < 0 ? moments.length : index;
}

/** The last moment with music before `before`, or -1. */
export const previousWithMusic = (moments: Moment[], before: number): number =>
  moments.slice(0, before).map(hasMusic).lastIndexOf(true);

/** Where "Back to" leads: along the operator's steps, and then the running order. -1 at the beginning. */
export const backIndex = (history: History, moments: Moment[]): number =>
  history.visits.at(-2)?.index ?? previousWithMusic(moments, currentIndex(history));

/** The moments that were jumped over, until two more have played. */
export const recentlyJumpedOver = (history: History): number[] =>
  Object.entries(history.jumpedOver)
    .filter(([, playedCount]) => playedIndexes(history).length < playedCount + 2)
    .map(([index]) => Number(index))
    .filter((index) => index < currentIndex(history));

function withSounded(history: History, ms: number): History {
  const index = currentIndex(history);
  return {
    ...history,
    visits: [...history.visits.slice(0, -1), { index, hasSounded: true }],
    heardMs: { ...history.heardMs, [index]: Math.max(ms, history.heardMs[index] ?? 0) },
  };
}

/** Records where the present moment has got to. */
export function withPlace(history: History, now: ResumePoint): History {
  const index = currentIndex(history);
  const before = history.waiting[index];
  const hasMoved = momentMsOf(now.place) !== momentMsOf(before?.place);
  if (!hasMoved && !before) return history;
  const waiting = { ...history.waiting, [index]: now };
  return { ...(hasMoved ? withSounded(history, momentMsOf(now.place)) : history), waiting };
}

export const withoutPlace = (history: History): History => ({
  ...history,
  waiting: omit(history.waiting, (index) => index === currentIndex(history)),
});

export const playedOut = (history: History, lengthMs: number): History =>
  withoutPlace(withSounded(history, lengthMs));

const unplay = (history: History, isUndone: (index: number) => boolean): History => ({
  ...history,
  heardMs: omit(history.heardMs, isUndone),
  waiting: omit(history.waiting, isUndone),
});

export const restarted = (history: History): History =>
  unplay(history, (index) => index === currentIndex(history));

/** Makes `index` the current moment. Drops any visit to "finished", so that "Back to" never leads there. */
export function visit(history: History, moments: Moment[], index: number): History {
  const steps = history.visits.filter((step) => step.index < moments.length);
  return {
    ...history,
    visits: steps.at(-1)?.index === index ? steps : [...steps, { index, hasSounded: false }],
    jumpedOver: omit(history.jumpedOver, (other) => other === index),
  };
}

function undoFalseStartsSince(history: History, target: number): History {
  const { visits, heardMs } = history;
  const since = visits.slice(visits.map(({ index }) => index).lastIndexOf(target) + 1);
  return unplay(
    history,
    (index) =>
      (heardMs[index] ?? 0) < FALSE_START_MS && since.some((step) => step.index === index && step.hasSounded),
  );
}

export const afterNext = (history: History, moments: Moment[]): History =>
  visit(history, moments, nextIndex(history, moments));

export function afterBack(history: History, moments: Moment[]): History {
  const target = backIndex(history, moments);
  const undone = undoFalseStartsSince(history, target);
  return visit({ ...undone, visits: undone.visits.slice(0, -1) }, moments, target);
}

/**
 * A choice from the running order. Choosing an earlier or played moment undoes false starts, as "Back to" does,
 * unless it is an unplayed one that was jumped over.
 */
export function afterChoice(history: History, moments: Moment[], target: number): History {
  const from = currentIndex(history);
  const goesBack = hasPlayed(history, target) || (target < from && !(target in history.jumpedOver));
  const left = goesBack ? undoFalseStartsSince(history, target) : history;
  const jumpedOver = { ...left.jumpedOver };
  for (let index = from; index < target; index++) {
    if (hasMusic(moments[index]) && !hasPlayed(left, index)) jumpedOver[index] = playedIndexes(left).length;
  }
  return visit({ ...left, jumpedOver }, moments, target);
}

/** Starts at the first moment with music from `from` on, and clears the history of `from` and all later moments. */
export function startingFrom(history: History, moments: Moment[], from: number): History {
  const isCleared = (index: number): boolean => index >= from;
  const firstCleared = history.visits.findIndex(({ index }) => isCleared(index));
  const kept = {
    ...unplay(history, isCleared),
    visits: firstCleared < 0 ? history.visits : history.visits.slice(0, firstCleared),
    jumpedOver: omit(history.jumpedOver, isCleared),
  };
  return visit(kept, moments, nextIndex(kept, moments, from - 1));
}

export const freshStart = (moments: Moment[], from = 0): History => startingFrom(NO_HISTORY, moments, from);
