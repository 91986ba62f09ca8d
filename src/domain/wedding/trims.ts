import { LIMITS } from './limits';
import type { TrackRef } from './schemas';

type Trim = Pick<TrackRef, 'trimStartMs' | 'trimEndMs'>;

export type TrimProblem = 'trimOrder' | 'trimOutside' | 'trimTooShort';

export const trimmedMs = (track: Trim): number => track.trimEndMs - track.trimStartMs;

export function findTrimProblem(track: Trim & Pick<TrackRef, 'durationMs'>): TrimProblem | null {
  if (track.trimStartMs >= track.trimEndMs) return 'trimOrder';
  if (track.trimStartMs < 0 || track.trimEndMs > track.durationMs) return 'trimOutside';
  return trimmedMs(track) < LIMITS.shortestSectionMs ? 'trimTooShort' : null;
}

/** By how much the track's fade-in and its moment's fade-out overrun the trimmed section. */
export function fadeExcessMs(track: Trim & Pick<TrackRef, 'fadeInSec'>, fadeOutSec: number): number {
  return Math.max(0, Math.round((track.fadeInSec + fadeOutSec) * 1000) - trimmedMs(track));
}
