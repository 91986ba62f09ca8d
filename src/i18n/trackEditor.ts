export const trackEditorText = {
  trim: {
    heading: 'Trim',
    start: 'Start trim',
    end: 'End trim',
    startHandle: 'Start handle',
    endHandle: 'End handle',
    timeForm: 'Type minutes and seconds with a colon, like 0:45, or whole seconds, like 45.',
    plays: (section: string, whole: string): string => `Plays ${section} of ${whole}`,
    reset: 'Use whole track',
  },
  preview: { start: 'Preview', stop: 'Stop preview' },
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
    message: 'This track’s trims and settings have not been saved.',
    confirmLabel: 'Discard',
  },
};
