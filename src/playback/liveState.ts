import type { Moment } from '../domain/schemas';
import { ACTIONS } from './liveControls';
import type { Action, ConfirmedControl, Control, Phase } from './liveControls';

/** Everything Live Mode shows. Times are whole seconds, so it changes about once a second. */
export interface LiveState {
  phase: Phase;
  /** One past the last moment when finished. */
  momentIndex: number;
  /** Counts changes of phase or moment, to tell a press that began before one. */
  step: number;
  dialog: ConfirmedControl | null;
  trackId: string | null;
  elapsedSec: number;
  leftSec: number;
  isEndingSoon: boolean;
  /** The length of the fade under way. */
  fadeMs: number | null;
  /** Seconds left of a fade, rounded up. The 0 lingers after it. */
  countdown: number | null;
  /** The empty moments just before this one. */
  passedOver: string[];
  failedTitles: string[];
  /** This moment has run out of tracks that play. */
  isUnplayable: boolean;
}

/** The first moment with music at or after `from`, or the number of moments if there is none. */
export function nextWithMusic(moments: Moment[], from: number): number {
  const index = moments.findIndex((moment, at) => at >= from && moment.tracks.length > 0);
  return index < 0 ? moments.length : index;
}

/** The last moment with music before `before`, or -1. */
export const previousWithMusic = (moments: Moment[], before: number): number =>
  moments
    .slice(0, before)
    .map((moment) => moment.tracks.length > 0)
    .lastIndexOf(true);

export function actionOf(
  control: Control,
  { phase, momentIndex }: Pick<LiveState, 'phase' | 'momentIndex'>,
  moments: Moment[],
): Action | undefined {
  const action = ACTIONS[phase][control];
  const goesBack = action === 'cuePrevious' || action === 'cueFirst';
  return goesBack && previousWithMusic(moments, momentIndex) < 0 ? undefined : action;
}
