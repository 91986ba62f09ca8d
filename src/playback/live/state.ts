import type { Moment } from '../../domain/wedding/schemas';
import { CONTROLS, REHEARSAL_CONTROLS } from './controls';
import type { ConfirmedControl, Control, Phase } from './controls';
import { backIndex, hasMusic, NO_HISTORY, previousWithMusic } from './history';
import type { History } from './history';
import { trackAfter } from './rehearsal';
import { timingOf } from '../schedule';

/** Everything Live Mode shows. Times are whole seconds, so it changes about once a second. */
export interface LiveState {
  isRehearsal: boolean;
  phase: Phase;
  /** One past the last moment when finished. */
  momentIndex: number;
  /** What will be cued when this moment ends. */
  upNext: number;
  /** Goes up at each change of phase or moment, so that a press which began before the change can be ignored. */
  step: number;
  dialog: ConfirmedControl | 'runningOrder' | null;
  /** The moment that the `choose` dialog asks about. */
  chosen: number;
  /** The controls in a cooldown, which are dimmed and ignore presses. */
  coolingDown: (Control | 'dialog')[];
  /** The press that was just ignored: a dimmed control, one that came too soon, or a clicker's in a dialog. */
  ignored: Control | 'tooSoon' | 'clicker' | null;

  trackId: string | null;
  elapsedSec: number;
  leftSec: number;
  /** The music that follows this track. Infinity if the moment repeats. */
  afterTrackSec: number;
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

  history: History;
  played: number[];
  /** The names of the empty moments just before this one, except those marked "No music here". */
  passedOver: string[];
  failedTitles: string[];
  /** This moment has run out of tracks that play. */
  isUnplayable: boolean;
  /** The seconds from the last Play to its Fade Out. */
  stopwatch: number | null;
  /** The moment that the rehearsal controls act on: the one last played, until another is played or chosen. */
  practised: number;
}

/** The fields that are reset each time a moment is cued. */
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
  elapsedSec: 0,
  leftSec: 0,
  afterTrackSec: 0,
  isEndingSoon: false,
  fadeSec: 0,
  fadeMs: null,
  countdown: null,
} satisfies Partial<LiveState>;

export const initialState = (isRehearsal: boolean): LiveState => ({
  ...FRESH_MOMENT,
  ...NOTHING_LOADED,
  isRehearsal,
  phase: 'cued',
  momentIndex: -1,
  upNext: 0,
  step: 0,
  chosen: 0,
  coolingDown: [],
  ignored: null,
  fadedIndex: 0,
  played: [],
  history: NO_HISTORY,
  practised: 0,
  stopwatch: null,
});

/** The moments with no tracks that lie just before `index`. */
export const emptyBefore = (moments: Moment[], index: number): Moment[] =>
  moments.slice(previousWithMusic(moments, index) + 1, index);

export const practisedTrackId = ({ practised, momentIndex, trackId, history }: LiveState): string | null =>
  practised === momentIndex ? trackId : (history.waiting[practised]?.place.trackId ?? null);

/** `index` is the moment that the control would act on, such as a row of the running order. */
export function isAvailable(
  control: Control,
  state: LiveState,
  moments: Moment[],
  index = state.practised,
): boolean {
  const { phase, momentIndex, history } = state;
  const isForRehearsal = state.isRehearsal && phase !== 'leaving' && REHEARSAL_CONTROLS.includes(control);
  if (!isForRehearsal && !CONTROLS[phase].includes(control)) return false;
  switch (control) {
    case 'previous':
      return backIndex(history, moments) >= 0;
    case 'restart':
      return moments.some(hasMusic);
    case 'choose':
      return hasMusic(moments[index]) && index !== momentIndex;
    case 'keepPlaying': {
      const moment = moments[momentIndex];
      const runsOut = !!moment && !state.isRepeating && !timingOf(moment).loops;
      return state.isEndingSoon || (runsOut && moment.tracks.length > 1);
    }
    case 'nextTrack':
      return trackAfter(moments[index], practisedTrackId(state)) !== null;
    default:
      return !isForRehearsal || hasMusic(moments[index]);
  }
}

/** The one control that the operator most likely needs. */
export function boldControl({ phase, isUnplayable }: LiveState): Control | null {
  if (phase === 'playing') return 'fadeOut';
  if (isUnplayable) return 'next';
  return CONTROLS[phase].includes('playPause') ? 'playPause' : null;
}
