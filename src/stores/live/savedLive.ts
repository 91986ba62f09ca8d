import { create } from 'zustand';
import type { Wedding } from '../../domain/wedding/schemas';
import { afterBack, currentIndex, nextIndex, playedIndexes, visit } from '../../playback/live/history';
import type { History } from '../../playback/live/history';
import { persistStore } from '../persistence/storage';
import { savedRunsSchema, toHistory, toSavedRun } from './savedRun';
import type { SavedRuns } from './savedRun';

export const SAVED_LIVE_KEY = 'live';
const HOUR_MS = 60 * 60 * 1000;
const KEPT_FOR_MS = 12 * HOUR_MS;
/** A run older than this is more likely to be last night's practice than the wedding itself. */
const UNDER_WAY_MS = 3 * HOUR_MS;

export const useSavedRuns = create<SavedRuns>(() => ({}));

export const loadSavedLive = persistStore(SAVED_LIVE_KEY, useSavedRuns, savedRunsSchema);

const keptRuns = (): SavedRuns =>
  Object.fromEntries(
    Object.entries(useSavedRuns.getState()).filter(([, { at }]) => Date.now() - at < KEPT_FOR_MS),
  );

export const saveLive = ({ id, moments }: Wedding, history: History, hasExited = false): void =>
  useSavedRuns.setState(
    { ...keptRuns(), [id]: { ...toSavedRun(history, moments, Date.now()), hasExited } },
    true,
  );

/** The wedding whose Live Mode the app was last killed in. */
export function interruptedWeddingId(): string | null {
  const [latest] = Object.entries(keptRuns()).sort(([, one], [, other]) => other.at - one.at);
  return latest && !latest[1].hasExited ? latest[0] : null;
}

export function savedHistory({ id, moments }: Wedding): History | null {
  const run = keptRuns()[id];
  return run ? toHistory(run, moments) : null;
}

export interface CarryOn {
  from: History;
  /** The run is recent and unfinished, so starting afresh would probably be a mistake. */
  isUnderWay: boolean;
}

/** Null where carrying on would be the same as starting, or there is nothing left to play. */
export function carryOn(wedding: Wedding): CarryOn | null {
  const { id, moments } = wedding;
  const run = keptRuns()[id];
  if (!run) return null;
  const history = toHistory(run, moments);
  const isUnderWay = Date.now() - run.at < UNDER_WAY_MS;
  const firstUnplayed = nextIndex(history, moments, -1);
  const from = currentIndex(history) < moments.length ? history : visit(history, moments, firstUnplayed);
  if (playedIndexes(from).length === 0 && currentIndex(from) === firstUnplayed) return null;
  if (currentIndex(from) < moments.length) return { from, isUnderWay };
  const last = afterBack(history, moments);
  return currentIndex(last) in last.waiting ? { from: last, isUnderWay: false } : null;
}
