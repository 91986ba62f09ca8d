const tracks = (count: number): string => (count === 1 ? '1 track' : `${count} tracks`);

export const addTracksText = {
  title: 'Add Tracks',
  sources: 'Music source',
  tabs: { streaming: 'Streaming library', files: 'Files', originals: 'Originals' },
  files: {
    title: 'Your own music',
    hint: 'MP3, M4A, WAV or AIFF. Each file is copied into the app, so it plays with no connection.',
    choose: 'Choose files',
    importing: (position: number, count: number): string =>
      count === 1 ? 'Adding your file' : `Adding file ${position} of ${count}`,
    progress: 'Import progress',
    stop: 'Stop',
    added: (count: number): string => `Added ${tracks(count)}.`,
    stopped: (count: number): string => `Import stopped. Added ${tracks(count)}.`,
    notAdded: (fileName: string, reason: string): string => `“${fileName}” was not added. ${reason}`,
    pickerFailed:
      'The files could not be opened. Check that they are on this device and that it has free space.',
    done: 'Done',
  },
};
