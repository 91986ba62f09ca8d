import { isolated } from './names';

export const trackEditorText = {
  trim: {
    heading: 'Trim',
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
    earlier: '−0.1 s',
    later: '+0.1 s',
    tapHint: 'Tap the waveform to play from there.',
    timeForm: 'Type minutes and seconds with a colon, like 0:45, or whole seconds, like 45.',
    plays: (section: string, whole: string): string => `Plays ${section} of ${whole}`,
    passedOver: (seconds: string): string =>
      `The shaded ${seconds} s of silence or faint sound is passed over. A trim at that end overrules this.`,
    reset: 'Use whole track',
  },
  preview: { start: 'Preview', stop: 'Stop preview', ending: 'Hear the ending' },
  names: {
    title: 'Title',
    artist: 'Artist',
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
