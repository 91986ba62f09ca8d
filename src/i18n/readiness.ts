import { counted } from './common';
import { isolated, quoted } from './names';

export const readinessText = {
  title: 'Readiness',
  checking: 'Checking every track',
  ready: { title: 'No issues', hint: 'Every moment has music, and every track plays offline.' },
  noMoments: { title: 'No moments yet', hint: 'Add the moments of your day, then their music.' },
  openTimeline: 'Open Timeline',
  noWedding: { title: 'No wedding to check', hint: 'Create or choose a wedding first.' },
  openWeddings: 'Open Weddings',
  toFix: (count: number): string => `${counted(count, 'problem')} to fix`,
  inMoment: (moment: string): string => `In ${isolated(moment)}`,
  downloadAll: 'Download all',
  addTracks: 'Add tracks',
  addTracksTo: (moment: string): string => `Add tracks to ${moment}`,
  grantAccess: 'Grant access',
  grantAccessFor: (title: string): string => `Grant access for ${title}`,
  findFile: 'Find file',
  findFileFor: (title: string): string => `Find file for ${title}`,
  warnings: {
    only: (count: number): string => `Ready to play, with ${counted(count, 'warning')}`,
    toCheck: (count: number): string => `${counted(count, 'warning')} to check`,
    neverPlay: (count: number, moment: string): string =>
      `${counted(count, 'track')} in ${quoted(moment)} never ${count === 1 ? 'plays' : 'play'}.`,
    repeats: 'An earlier track repeats until it is faded.',
    openMoment: 'Open moment',
    openMomentNamed: (moment: string): string => `Open moment ${moment}`,
    unboosted: (title: string): string => `${quoted(title)} plays quieter than the others.`,
    inexact: (title: string): string => `The trims of ${quoted(title)} may be a little off.`,
    noRoom: 'There was no room for its playback copy. Free some space in Settings, under Storage.',
    retry: 'Try again',
    retryFor: (title: string): string => `Try again for ${title}`,
  },
  findAll: 'Find all files',
  replace: 'Replace',
  replaceTrack: (title: string): string => `Replace ${title}`,
  remove: 'Remove',
  removeTrack: (title: string): string => `Remove ${title}`,
  confirmRemove: (title: string, moment: string): string => `Remove ${quoted(title)} from ${quoted(moment)}?`,
  confirmReplace: {
    title: (title: string, newTitle: string): string => `Replace ${quoted(title)} with ${quoted(newTitle)}?`,
    message:
      'The new song plays in its place, under its own title and untrimmed, on every device that has this wedding.',
    was: (song: string): string => `Before: ${song}`,
    chosen: (song: string): string => `Chosen: ${song}`,
    same: 'It is the same song',
  },
  lookAlikes: {
    title: (count: number): string => (count === 1 ? 'Is this the same song?' : 'Are these the same songs?'),
    message:
      'A file with a similar name and length may be another version, such as an instrumental. Turn on each that you are sure of. It plays on this device only, until the true file arrives.',
    inPlaceOf: (song: string): string => `In place of ${song}`,
    use: (count: number): string => (count === 0 ? 'Use none' : `Use ${counted(count, 'file')}`),
  },
  filesDoNotSync: {
    title: 'Were these songs added on another device?',
    message:
      'Sync does not copy music files. On that device, tap Share on the Timeline, then Send with music, and open the file here.',
  },
  importing: 'Checking what you chose',
  full: 'The storage is full. Free some space in Settings, under Storage, and try again.',
  found: (title: string): string => `${quoted(title)} is back, with its trims.`,
  replaced: (title: string, newTitle: string): string => `${quoted(newTitle)} has replaced ${quoted(title)}.`,
  foundAll: (count: number): string => `Found ${counted(count, 'song')}.`,
  foundSome: (count: number, wanted: number): string => `Found ${count} of ${counted(wanted, 'song')}`,
  leftOver: ([file, ...otherFiles]: string[], [failure, ...otherFailures]: string[]): string =>
    [
      file &&
        `${quoted(file)}${otherFiles.length > 0 ? ` and ${otherFiles.length} more` : ''} matched nothing that is missing.`,
      failure,
      otherFailures.length > 0 && `${counted(otherFailures.length, 'other file')} could not be read.`,
      'The rest are listed below.',
    ]
      .filter(Boolean)
      .join(' '),
};
