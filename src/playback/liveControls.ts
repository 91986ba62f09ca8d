export type Phase = 'cued' | 'playing' | 'paused' | 'interrupted' | 'fading' | 'finished' | 'leaving';
export type Control = 'playPause' | 'fadeOut' | 'next' | 'previous' | 'restart' | 'exit';
export type ConfirmedControl = Exclude<Control, 'playPause'>;

export type Action =
  | 'play'
  | 'pause'
  | 'fadeThenCueNext'
  | 'cueNext'
  | 'cuePrevious'
  | 'cueAgain'
  | 'cueFirst'
  | 'fadeThenLeave'
  | 'leave';

const WHILE_PAUSED = {
  playPause: 'play',
  fadeOut: 'cueNext',
  next: 'cueNext',
  previous: 'cuePrevious',
  restart: 'cueAgain',
  exit: 'leave',
} as const;

/** What each control does in each phase. One that is left out is disabled. */
export const ACTIONS: Record<Phase, Partial<Record<Control, Action>>> = {
  cued: { playPause: 'play', next: 'cueNext', previous: 'cuePrevious', exit: 'leave' },
  playing: {
    playPause: 'pause',
    fadeOut: 'fadeThenCueNext',
    next: 'fadeThenCueNext',
    previous: 'cuePrevious',
    restart: 'cueAgain',
    exit: 'fadeThenLeave',
  },
  paused: WHILE_PAUSED,
  interrupted: WHILE_PAUSED,
  fading: { playPause: 'cueNext', exit: 'fadeThenLeave' },
  finished: { previous: 'cuePrevious', restart: 'cueFirst', exit: 'leave' },
  leaving: {},
};

export const DOUBLE_TAP_MS = 400;
