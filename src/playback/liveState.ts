import type { Moment } from '../domain/wedding/schemas';
import { CONTROLS, REHEARSAL_CONTROLS } from './liveControls';
import type { ConfirmedControl, Control, Phase } from './liveControls';

/** Everything Live Mode shows. Times are whole seconds, so it changes about once a second. */
export interface LiveState {
  isRehearsal: boolean;
  phase: Phase;
  /** One past the last moment when finished. */
  momentIndex: number;
  /** What will be cued when this moment ends. */
  upNext: number;
  /** Counts changes of phase or moment, to tell a press that began before one. */
  step: number;
  dialog: ConfirmedControl | 'runningOrder' | null;
  /** The moment that the `choose` dialog asks about. */
  chosen: number;
  /** Controls that visibly ignore presses for now. */
  resting: Control[];
  /** For an instant, every control but the first ignores presses. */
  isSettling: boolean;

  trackId: string | null;
  hasNextTrack: boolean;
  elapsedSec: number;
  leftSec: number;
  isEndingSoon: boolean;
  /** Keep playing was pressed. */
  isRepeating: boolean;
  isLowered: boolean;

  /** How long a Fade Out begun now would take. */
  fadeSec: number;
  /** The length of the fade under way. */
  fadeMs: number | null;
  /** Seconds left of a fade, rounded up. The 0 lingers after it. */
  countdown: number | null;
  /** The moment that the countdown belongs to. */
  fadedIndex: number;

  played: number[];
  /** The moments that were left part-way, and wait there. */
  waiting: number[];
  /** The empty moments just before this one. */
  passedOver: string[];
  failedTitles: string[];
  /** This moment has run out of tracks that play. */
  isUnplayable: boolean;
  /** From the last Play to its Fade Out. */
  stopwatch: { momentIndex: number; seconds: number } | null;
}

/** What a moment starts without, each time that it is cued. */
export const FRESH_MOMENT = {
  dialog: null,
  isRepeating: false,
  isLowered: false,
  passedOver: [],
  failedTitles: [],
  isUnplayable: false,
} satisfies Partial<LiveState>;

export const NOTHING_LOADED = {
  trackId: null,
  hasNextTrack: false,
  elapsedSec: 0,
  leftSec: 0,
  isEndingSoon: false,
  fadeSec: 0,
  fadeMs: null,
  countdown: null,
} satisfies Partial<LiveState>;

export const firstState = (isRehearsal: boolean): LiveState => ({
  ...FRESH_MOMENT,
  ...NOTHING_LOADED,
  isRehearsal,
  phase: 'cued',
  momentIndex: 0,
  upNext: 0,
  step: 0,
  chosen: 0,
  resting: [],
  isSettling: false,
  fadedIndex: 0,
  played: [],
  waiting: [],
  stopwatch: null,
});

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

/** The names of the empty moments just before `index`. */
export const emptyBefore = (moments: Moment[], index: number): string[] =>
  moments.slice(previousWithMusic(moments, index) + 1, index).map(({ name }) => name);

/** `index` is the moment that a control of the running order stands for. */
export function isAvailable(
  control: Control,
  state: LiveState,
  moments: Moment[],
  index = state.momentIndex,
): boolean {
  const { phase, momentIndex } = state;
  const isForRehearsal = state.isRehearsal && phase !== 'leaving' && REHEARSAL_CONTROLS.includes(control);
  if (!isForRehearsal && !CONTROLS[phase].includes(control)) return false;
  const hasMusic = !!moments[index]?.tracks.length;
  switch (control) {
    case 'previous':
      return previousWithMusic(moments, momentIndex) >= 0;
    case 'restart':
      return nextWithMusic(moments, 0) < moments.length;
    case 'choose':
      return hasMusic && index !== momentIndex;
    case 'keepPlaying':
      return state.isEndingSoon;
    case 'again':
      return state.stopwatch !== null;
    case 'nextTrack':
      return state.hasNextTrack;
    case 'hearStart':
    case 'hearEnding':
    case 'seek':
      return hasMusic;
    default:
      return true;
  }
}

/** The one control that the operator most likely needs. */
export function boldControl({ phase, isUnplayable }: LiveState): Control | null {
  if (phase === 'playing') return 'fadeOut';
  if (isUnplayable) return 'next';
  return CONTROLS[phase].includes('playPause') ? 'playPause' : null;
}

export interface FirstButton {
  does: 'play' | 'pause' | 'resume';
  momentIndex: number;
}

/** What the first button says. Under a fade that is already what it will say afterwards. */
export function firstButton({ phase, momentIndex, upNext, waiting }: LiveState): FirstButton {
  if (phase === 'fading') return { does: waiting.includes(upNext) ? 'resume' : 'play', momentIndex: upNext };
  if (phase === 'playing' || phase === 'leaving') return { does: 'pause', momentIndex };
  return { does: phase === 'paused' || phase === 'interrupted' ? 'resume' : 'play', momentIndex };
}
