export const commonText = {
  appName: 'Wedding Music Playlist',
  back: 'Back',
  cancel: 'Cancel',
  save: 'Save',
  close: 'Close',
  chooseDate: 'Choose a date',
  clearDate: 'Clear date',
  tabs: {
    bar: 'Main',
    Weddings: 'Weddings',
    Timeline: 'Timeline',
    GoLive: 'Go Live',
    Readiness: 'Readiness',
    Settings: 'Settings',
  },
};
