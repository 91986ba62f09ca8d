import { isolated } from './names';

export const trackEditorText = {
  trim: {
    trimStartMs: {
      field: 'Start trim',
      handle: 'Start handle',
      here: 'Start here',
      earlier: 'Start 0.1 s earlier',
      later: 'Start 0.1 s later',
    },
    trimEndMs: {
      field: 'End trim',
      handle: 'End handle',
      here: 'End here',
      earlier: 'End 0.1 s earlier',
      later: 'End 0.1 s later',
    },
    tapHint: 'Tap the waveform to play from there.',
    timeForm: 'Type minutes and seconds with a colon, like 0:45, or whole seconds, like 45.',
    plays: (section: string): string => `Plays ${section}`,
    outOf: (whole: string): string => ` of ${whole}`,
    reset: 'Use whole track',
  },
  start: {
    plain: 'Starts at once',
    fade: (seconds: number): string => `Fades in over ${seconds} s`,
    crossfade: (seconds: number): string => `Blends in over ${seconds} s`,
  },
  ending: {
    playsOut: 'Plays to its end',
    cut: 'Stops with no fade',
    repeat: 'Starts over',
    fade: (seconds: number): string => `Fades out over ${seconds} s`,
    crossfade: (seconds: number): string => `Blends out over ${seconds} s`,
  },
  passedOver: {
    silentOpening: (seconds: number): string =>
      `We leave out the ${seconds} s of silence at its start, so Play is heard at once.`,
    quietOpening: (seconds: number): string =>
      `We leave out its first ${seconds} s, so there is no lull after the song before.`,
    silentEnding: (seconds: number): string =>
      `Its last ${seconds} s are silent, and nobody has to wait for them.`,
    quietEnding: (seconds: number): string =>
      `Its last ${seconds} s give way to the next song, to keep the music going.`,
    toKeep: 'Move a handle to choose for yourself.',
  },
  arrive: {
    here: 'Arrive here',
    title: (time: string): string => `Arrive at ${time}`,
    explanation: 'The song will start just early enough to reach this point as you arrive.',
    field: 'Seconds to walk',
    hint: 'Not sure? Rehearse has a stopwatch.',
    startsAt: (time: string): string => `The song will start at ${time}.`,
    unreadable: 'Type how many seconds the walk takes, like 30.',
    tooLong: (seconds: number): string =>
      `This point is only ${seconds} s into the song. Give a shorter walk, or arrive later in the song.`,
    afterEnd: (time: string): string =>
      `The song is trimmed to end at ${time}, before you arrive. Move its end later too.`,
    confirm: 'Set the start',
    mark: (seconds: number): string => `Arrive after ${seconds} s`,
  },
  preview: { start: 'Preview', stop: 'Stop preview', ending: 'Hear the ending' },
  names: {
    title: 'Title',
    artist: 'Artist',
    titlePrompt: 'A title is needed',
    titleNeeded: 'Give the track a title: Live Mode shows it.',
    file: (name: string): string => `File: ${isolated(name)}`,
    useFile: 'Use the file’s name',
  },
  fadeIn: {
    label: 'Fade in',
    detail: 'Rises from silence as the track starts.',
    length: 'Fade-in length',
    shorter: 'Shorter fade-in',
    longer: 'Longer fade-in',
    seconds: (value: number): string => `${value} s`,
  },
  fadeAtEnd: {
    label: 'Fade at the end',
    none: 'For a trimmed end. This song plays its own ending.',
    fade: 'Ends softly, over this moment’s fade-out.',
    cut: 'Off, the song stops suddenly at its end trim.',
    crossfade: 'Not needed while the crossfade covers the end.',
    repeat: 'Not used while the track repeats.',
    gapless: 'Not used between two streaming tracks, which join with no gap.',
  },
  loop: {
    label: 'Loop this track',
    detail: 'Repeats the trimmed section until someone fades out.',
    byMoment: 'This moment repeats its track whether or not this is on.',
    hidesLater: 'While this track loops, the tracks after it never play.',
  },
  gain: {
    label: 'Normalisation gain',
    normalised: (peak: string): string => `Brings its peak of ${peak} dBFS to -3 dBFS.`,
    limit: (peak: string): string => `Its peak of ${peak} dBFS is too far from -3 dBFS to reach it.`,
    silent: (): string => 'This track is silent from start to end.',
    unmeasured: (): string => 'Its peak is not known, so it plays at its own level.',
    unboosted: (peak: string): string =>
      `A louder copy of it can’t be made, so it keeps its peak of ${peak} dBFS.`,
  },
  discard: {
    title: 'Discard your changes?',
    message: 'Your changes to this track have not been saved.',
    confirmLabel: 'Discard',
  },
};
