import { counted } from './common';
import { dayText } from './day';
import { isolated, quoted } from './names';

const seconds = (count: number): string => counted(count, 'second');

const andOthers = ([first = '', ...others]: string[]): string =>
  others.length === 0 ? quoted(first) : `${quoted(first)} and ${others.length} more`;

const roughly = (count: number): string => (count < 90 ? `${count} s` : dayText.length(count * 1000));

const listed = (names: string[]): string => names.map(isolated).join(', ');

export const liveText = {
  exit: 'Exit',
  play: (moment: string): string => `Play ${isolated(moment)}`.trim(),
  pause: 'Pause',
  resume: 'Resume',
  fadeOut: 'Fade Out',
  fadeHint: (count: number, next?: string): string =>
    next ? `${count} s, then ${isolated(next)}` : seconds(count),
  isNext: (moment: string): string => `${isolated(moment)} is next`,
  nothingNext: 'Nothing is next',
  fadingHint: 'Fading…',
  bringBack: 'Bring it back',
  silenceNow: 'Silence now',
  nextMoment: 'Next Moment',
  backTo: 'Back to',
  backToName: (moment?: string): string => (moment ? `Back to ${isolated(moment)}` : 'Back to…'),
  restart: 'Restart',
  keepPlaying: 'Keep playing',
  lower: 'Lower music',
  raise: 'Raise music',
  countdown: 'Fade countdown',
  status: {
    cued: 'Ready to play',
    playing: 'Playing',
    paused: 'Paused',
    interrupted: 'Interrupted. Press Resume',
    fading: 'Fading out',
    finished: 'Finished',
    leaving: 'Stopping the music',
    lowered: (status: string): string => `${status}, music lowered`,
    faded: 'Faded out',
    unplayable: 'Silent',
  },
  /** Stands in for a moment's note. */
  guidance: {
    cued: 'Nothing plays until you press the green button.',
    playing: 'Press Fade Out when this moment is over.',
    paused: 'Resume carries on from here. Restart goes back to the start.',
    interrupted: 'A call, another app or the speaker stopped the music.',
    fading: '',
    finished: 'Press Exit when you are done.',
    leaving: '',
  },
  fadeOver: 'Silent',
  allPlayed: 'All moments played',
  endReached: 'End of the running order',
  notPlayed: (moments: string[]): string => `Not played: ${andOthers(moments)}.`,
  nothingToPlay: 'No music to play',
  position: (number: number, count: number): string => `${number} of ${count}`,
  trackPosition: (number: number, count: number): string => `Track ${number} of ${count}`,
  repeats: 'Repeats until you fade it',
  elapsed: (clock: string): string => `${clock} elapsed`,
  remaining: (clock: string): string => `${clock} remaining`,
  left: (clock: string): string => `-${clock}`,
  upNext: (moment: string): string => `Next: ${isolated(moment)}`,
  lastMoment: 'This is the last moment',
  noMusicAfter: 'Nothing after this has music',
  nothingLeft: 'Everything after this has played',
  after: (moments: string[]): string => `After ${listed(moments)}`,
  stillToCome: (moment: string): string => `Still to come: ${isolated(moment)}`,
  musicLasts: (count: number): string => `Music lasts ${roughly(count)}`,
  musicEndsIn: (count: number): string => `Music ends in ${roughly(count)}`,
  forSpeech: 'A speech? Lower music, not Fade Out.',
  afterSpeech: 'After the speech, press Raise music.',
  endingSoon: 'The music is about to end.',
  jumpedOver: (moments: string[]): string => `Not played yet: ${andOthers(moments)}.`,
  mayLock: 'Screen may lock.\nTurn off auto-lock.',
  /** The answers to a press that did nothing. */
  ignored: {
    tooSoon: 'Too quick. Wait a second, then press again.',
    clicker: 'Answer this one on the screen.',
    fading: 'Still fading. Wait for 0, or press Silence now.',
    cued: 'Nothing is playing yet. Press Play first.',
    paused: 'The music is paused. Press Resume, or Next Moment.',
    finished: 'Nothing is left to play. Go back, or press Exit.',
    previous: 'This is the first moment.',
    nextTrack: 'No track follows in this moment.',
  },
  passedOver: (moments: string[]): string =>
    `Passed over ${andOthers(moments)}${moments.length === 1 ? ': it has no music' : ' with no music'}.`,
  unplayable: 'This moment’s music won’t play. Press Play to try again, or Next Moment.',
  runningOrder: {
    title: 'Running order',
    end: 'End',
    now: 'Now',
    played: 'Played',
    noMusic: 'No music',
  },
  dialogs: {
    fadeTitle: (moment: string): string => `Fade out ${quoted(moment)}?`,
    nextTitle: 'Go to the next moment?',
    chooseTitle: (moment: string): string => `Go to ${quoted(moment)}?`,
    choose: 'Go to moment',
    backTitle: (moment: string): string => `Go back to ${quoted(moment)}?`,
    restartTitle: (moment: string): string => `Restart ${quoted(moment)}?`,
    restartAllTitle: 'Restart from the first moment?',
    exitTitle: 'Leave Live Mode?',
    willFade: (count: number): string => `The music will fade over ${seconds(count)}.`,
    willStop: 'The music will stop.',
    hasNotPlayed: (moment: string): string => `${quoted(moment)} has not played yet.`,
    hasPlayed: (moment: string): string => `${quoted(moment)} has already played.`,
    staysPlayed: (moment: string): string => `${quoted(moment)} counts as played.`,
    falseStart: (moments: string[]): string => `${andOthers(moments)} will count as not played.`,
    thenNext: (moment: string): string => `Then ${quoted(moment)} is next, from its start.`,
    clearsTicks: 'Every tick and place is cleared.',
    keepsPlace: (moment: string): string => `${quoted(moment)} will keep its place.`,
    willCue: (moment: string): string => `${quoted(moment)} will be cued and wait for Play.`,
    willWait: (moment: string): string => `${quoted(moment)} will wait, paused, where it was left.`,
    willRestart: (moment: string): string =>
      `${quoted(moment)} will be cued from its start and wait for Play.`,
    nothingFollows: 'No more music follows.',
    canCarryOn: 'Go Live can carry on from here.',
  },
  elsewhere: {
    title: 'Live Mode is open in another tab',
    hint: 'Taking over stops any music there. It then waits here, paused at the same place.',
    takeOver: 'Take over',
    leave: 'Leave it there',
  },
};

export const rehearsalText = {
  mark: 'Rehearsal',
  again: 'Again',
  againName: (moment: string): string => `Again from the start of ${moment}`,
  justWalked: (moment: string): string => `Just rehearsed: ${isolated(moment)}`,
  nextTrack: 'Next track',
  hearEnding: 'Hear the ending',
  start: 'Start',
  ending: 'Ending',
  hearStartOf: (moment: string): string => `Hear the start of ${moment}`,
  hearEndingOf: (moment: string): string => `Hear the ending of ${moment}`,
  seek: 'Position in the moment',
  stopwatch: 'Stopwatch',
};

export const goLiveText = {
  title: 'Go Live',
  start: 'Start Live Mode',
  carryOn: (moment: string): string => `Carry on from ${isolated(moment)}`,
  afresh: {
    title: 'Start again from the beginning?',
    message: (moment: string): string =>
      `Live Mode had reached ${quoted(moment)}. Starting again clears its ticks and places.`,
    confirm: 'Start again',
  },
  startFrom: 'Start from…',
  noWedding: 'Create or choose a wedding first.',
  openWeddings: 'Open Weddings',
  noMoments: 'This wedding has no moments yet.',
  ready: 'Every track is on this device.',
  problems: (count: number): string => counted(count, 'problem'),
  moreProblems: (count: number): string => `And ${count} more.`,
  stillAllowed: 'You can still go live: anything that cannot play is passed over.',
  openReadiness: 'Open Readiness',
  checklistTitle: 'Before you hand it over',
  checklist: {
    quiet: 'Do Not Disturb or airplane mode is on',
    otherApps: 'Other music apps are closed',
    cables: 'Speaker and charger are plugged in',
    speaker: 'Volume is up, and the speaker’s auto-off is turned off',
  },
  soundCheck: 'Sound check',
  stopSoundCheck: 'Stop sound check',
};
