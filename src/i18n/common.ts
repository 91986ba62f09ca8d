export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const commonText = {
  appName: 'Wedding Music Playlist',
  back: 'Back',
  cancel: 'Cancel',
  save: 'Save',
  close: 'Close',
  chooseDate: 'Choose a date',
  clearDate: 'Clear date',
  previewStopped: 'The preview stopped: the sound was interrupted, or would not start. Try it again.',
  optionsFor: (name: string): string => `Options for ${name}`,
  nameRule: (limit: number): string => `Enter a name of 1 to ${limit} characters.`,
  momentName: 'Moment name',
  makeEditable: 'Make this the editable wedding',
  reorder: {
    position: (place: number, count: number): string => `Position ${place} of ${count}`,
    up: 'Move up',
    down: 'Move down',
    first: 'Move to start',
    last: 'Move to end',
  },
  tabs: {
    bar: 'Main',
    Weddings: 'Weddings',
    Timeline: 'Timeline',
    GoLive: 'Go Live',
    Readiness: 'Readiness',
    Settings: 'Settings',
  },
};
