export type Phase = 'cued' | 'playing' | 'paused' | 'interrupted' | 'fading' | 'finished' | 'leaving';

export type ConfirmedControl = 'fadeOut' | 'next' | 'previous' | 'restart' | 'choose' | 'exit';
export type RehearsalControl = 'again' | 'nextTrack' | 'hearStart' | 'hearEnding' | 'seek';
export type Control =
  | ConfirmedControl
  | RehearsalControl
  | 'playPause'
  | 'bringBack'
  | 'silenceNow'
  | 'lower'
  | 'keepPlaying'
  | 'runningOrder';

const WHILE_SILENT: Control[] = ['previous', 'runningOrder', 'choose', 'exit'];
const PART_WAY: Control[] = [...WHILE_SILENT, 'playPause', 'next', 'restart', 'lower', 'keepPlaying'];

/** The controls of each phase. One that is left out is dimmed. */
export const CONTROLS: Record<Phase, Control[]> = {
  cued: [...WHILE_SILENT, 'playPause', 'next'],
  playing: [...PART_WAY, 'fadeOut'],
  paused: PART_WAY,
  interrupted: PART_WAY,
  fading: ['bringBack', 'silenceNow', 'exit'],
  finished: [...WHILE_SILENT, 'restart'],
  leaving: [],
};

/** The extra controls of a rehearsal, available in every phase but `leaving`. */
export const REHEARSAL_CONTROLS: Control[] = ['again', 'nextTrack', 'hearStart', 'hearEnding', 'seek'];

const ALWAYS_CONFIRMED: Control[] = ['next', 'previous', 'restart', 'choose', 'exit'];

export interface Mode {
  isRehearsal: boolean;
  askBeforeFading: boolean;
}

export const asksFirst = (control: Control, mode: Mode): control is ConfirmedControl =>
  !mode.isRehearsal &&
  (ALWAYS_CONFIRMED.includes(control) || (control === 'fadeOut' && mode.askBeforeFading));
