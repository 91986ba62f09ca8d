import { counted } from './common';
import { isolated, quoted } from './names';

const added = (count: number): string =>
  count === 0 ? 'Nothing was added' : `Added ${counted(count, 'track')}`;

export const addTracksText = {
  title: 'Add Tracks',
  sources: 'Music source',
  tabs: { streaming: 'Streaming library', files: 'Files', originals: 'Originals' },
  replace: {
    title: 'Replace track',
    where: (title: string): string => `Where should ${quoted(title)} be replaced?`,
    places: (count: number): string => `This song plays in ${count} places.`,
    place: (position: number, title: string): string => `Track ${position}: ${isolated(title)}`,
    hint: 'One MP3, M4A, WAV or AIFF file. It plays under its own title, untrimmed.',
    chooseSong: 'Choose a song',
    use: 'Use',
    useTrack: (title: string): string => `Use ${title}`,
    done: (title: string): string => `Replaced with ${quoted(title)}.`,
  },
  files: {
    title: 'Your own music',
    hint: 'MP3, M4A, WAV or AIFF, or a zip of them. Each song is copied into the app, so it plays with no connection.',
    choose: 'Choose files',
    onDevice: 'Already on this device',
    search: 'Search this device',
    searchPlaceholder: 'Title, artist, moment or wedding',
    importing: (position: number, count: number): string =>
      count === 1 ? 'Adding your file' : `Adding file ${position} of ${count}`,
    sorting: 'Putting the files in order…',
    carriesOn: 'You can carry on planning meanwhile. Keep the app open.',
    stop: 'Stop',
    added: (count: number): string => `${added(count)}.`,
    addedTo: (count: number, moments: string[]): string =>
      `${added(count)} to ${moments.map(quoted).join(' and ')}.`,
    stopped: (count: number): string => `Import stopped. ${added(count)}.`,
    refused: (count: number): string => `${counted(count, 'file')} did not come in`,
    notAdded: (fileName: string, reason: string): string => `${quoted(fileName)} was not added. ${reason}`,
    unfinished: 'Your last import did not finish.',
    notReached: (fileName: string, moment: string): string =>
      `${quoted(fileName)} was not added to ${quoted(moment)}. Choose it again.`,
    momentGone: 'Its moment has been deleted.',
    pickerFailed:
      'The files could not be opened. Check that they are on this device and that it has free space.',
    done: 'Done',
  },
};
