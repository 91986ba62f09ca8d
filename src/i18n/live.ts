const quoted = (name: string): string => `“${name}”`;
const thenCue = (next: string | undefined): string =>
  next ? `${quoted(next)} will be cued and wait for Play.` : 'This is the last moment.';

export const liveText = {
  exit: 'Exit',
  play: (moment: string): string => `Play ${moment}`.trim(),
  pause: 'Pause',
  resume: 'Resume',
  silenceNow: 'Silence now',
  fadeOut: 'Fade Out',
  fadeLength: (seconds: number): string => `${seconds} seconds`,
  fadingHint: 'Fading…',
  nextMoment: 'Next Moment',
  previousMoment: 'Previous Moment',
  restart: 'Restart',
  countdown: 'Fade countdown',
  phase: {
    cued: 'Ready to play',
    playing: 'Playing',
    paused: 'Paused',
    interrupted: 'Interrupted. Press Resume',
    fading: 'Fading out',
    finished: 'Finished',
    leaving: 'Leaving Live Mode',
  },
  /** Stands in for a moment's note. */
  guidance: {
    cued: 'Nothing plays until you press the green button.',
    playing: 'Press Fade Out when this moment is over.',
    paused: 'Resume carries on from here.',
    interrupted: 'A call or another app stopped the music.',
    fading: '',
    finished: 'Press Exit when you are done.',
    leaving: '',
  },
  silent: 'Silent',
  allPlayed: 'All moments played',
  nothingToPlay: 'No music to play',
  position: (number: number, count: number): string => `${number} of ${count}`,
  trackPosition: (number: number, count: number): string => `Track ${number} of ${count}`,
  repeats: 'Repeats',
  elapsed: (clock: string): string => `${clock} elapsed`,
  remaining: (clock: string): string => `${clock} remaining`,
  left: (clock: string): string => `-${clock}`,
  upNext: (moment: string): string => `Next: ${moment}`,
  lastMoment: 'This is the last moment',
  runningOrder: 'Running order, locked',
  noMusic: 'No music',
  endingSoon: 'The music is about to end.',
  passedOver: ([first = '', ...others]: string[]): string =>
    others.length === 0
      ? `Passed over ${quoted(first)}: it has no music.`
      : `Passed over ${quoted(first)} and ${others.length} more with no music.`,
  unplayable: 'No more of this moment’s music will play. Try again, or use Next Moment.',
  dialogs: {
    fadeTitle: (moment: string): string => `Fade out ${quoted(moment)}?`,
    nextTitle: 'Go to the next moment?',
    fadeThenCue: (seconds: number, next: string | undefined): string =>
      `The music will fade over ${seconds} seconds. ${thenCue(next)}`,
    cueSilently: (moment: string, next: string | undefined): string =>
      `${quoted(moment)} will end where it is paused. ${thenCue(next)}`,
    notPlayed: (moment: string, next: string | undefined): string =>
      `${quoted(moment)} has not played yet. ${thenCue(next)}`,
    thenCue,
    previousTitle: 'Go back a moment?',
    restartTitle: (moment: string): string => `Restart ${quoted(moment)}?`,
    restartAllTitle: 'Restart from the first moment?',
    cueFromStart: (moment: string, isSounding: boolean): string =>
      `${isSounding ? 'The music will stop. ' : ''}${quoted(moment)} will be cued from its start and wait for Play.`,
    exitTitle: 'Leave Live Mode?',
    exitMessage: (isSounding: boolean): string =>
      `${isSounding ? 'The music will stop. ' : ''}Going live again starts from the first moment.`,
  },
};

export const goLiveText = {
  title: 'Go Live',
  start: 'Start Live Mode',
  noWedding: 'Create or choose a wedding first.',
  openWeddings: 'Open Weddings',
  noMoments: 'This wedding has no moments yet.',
  ready: (wedding: string): string => `Every track of ${quoted(wedding)} is on this device.`,
  problems: (count: number): string => (count === 1 ? '1 problem' : `${count} problems`),
  moreProblems: (count: number): string => `And ${count} more.`,
  stillAllowed: 'You can still go live: anything that cannot play is passed over.',
  openReadiness: 'Open Readiness',
  cannotFadeTitle: 'This browser cannot fade',
  cannotFade:
    'It ignores volume changes, so fades will be cuts and crossfades will overlap at full volume. Use the app, or a browser on a computer or an Android device.',
  checklistTitle: 'Before you hand it over',
  checklist: {
    quiet: 'Do Not Disturb or airplane mode is on',
    otherApps: 'Other music apps are closed',
    volume: 'The volume is turned up',
    speaker: 'The speaker is connected, by cable if you can',
    battery: 'The battery is charged or plugged in',
  },
  soundCheck: 'Sound check',
  stopSoundCheck: 'Stop sound check',
  soundCheckPlays: (title: string): string => `Plays a few seconds of ${quoted(title)}.`,
};
