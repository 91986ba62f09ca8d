import { counted } from './common';
import { isolated, quoted } from './names';
import { namedOrCounted } from './undo';

const seconds = (ms: number): string => `${Number((ms / 1000).toFixed(1))} s`;

export const momentEditorText = {
  seconds,
  tracks: (count: number, length: string): string => `${counted(count, 'track')} · ${length}`,
  noTracks: {
    title: 'No music yet',
    hint: 'Add tracks from your files, your streaming library or the Originals.',
  },
  addTracks: 'Add Tracks',
  track: {
    trimmed: 'Trimmed',
    fadeIn: (value: number): string => `Fade-in ${value} s`,
    loops: 'Loops',
    unreachable: 'Never plays',
    tooShort: 'Shorter than its fades',
    states: { needsDownload: 'Not downloaded', missing: 'File missing', unauthorised: 'No library access' },
    playing: (elapsed: string, length: string): string => `Playing · ${elapsed} of ${length}`,
    playFrom: 'Play from here',
    replace: 'Replace',
    move: 'Move to another moment',
    copy: 'Copy to a moment',
    remove: 'Remove track',
  },
  views: {
    label: 'Parts of the moment',
    tracks: 'Music',
    settings: 'Settings',
    settingsName: 'Moment settings',
  },
  shuffle: 'Shuffle',
  selection: {
    start: 'Select',
    count: (count: number): string =>
      count === 0 ? 'Choose tracks' : `${count.toLocaleString('en')} selected`,
    all: 'Select all',
    none: 'Select none',
    done: 'Done',
    shorten: 'Shorten',
    move: 'Move',
    copy: 'Copy',
    remove: 'Remove',
    removed: (titles: string[]): string => `Removed ${namedOrCounted(titles, 'track')}.`,
  },
  shorten: {
    title: (titles: string[]): string => `Shorten ${namedOrCounted(titles, 'track')}`,
    label: 'Length',
    action: 'Shorten',
    unreadable: 'Enter minutes and seconds, such as 2:30.',
    effect: (longer: number, all: number, length: string): string =>
      longer === 0
        ? `Nothing here is longer than ${length}.`
        : `${counted(longer, 'track')} will fade and end after ${length}.${longer < all ? ' The rest are short enough.' : ''}`,
    done: (titles: string[], length: string): string =>
      `Shortened ${namedOrCounted(titles, 'track')} to ${length}.`,
  },
  send: {
    move: {
      title: (titles: string[]): string => `Move ${namedOrCounted(titles, 'track')} to`,
      done: (titles: string[], moment: string): string =>
        `Moved ${namedOrCounted(titles, 'track')} to ${quoted(moment)}.`,
    },
    copy: {
      title: (titles: string[]): string => `Copy ${namedOrCounted(titles, 'track')} to`,
      done: (titles: string[], moment: string): string =>
        `Copied ${namedOrCounted(titles, 'track')} to ${quoted(moment)}.`,
    },
    size: (count: number): string => counted(count, 'track'),
    here: 'This moment',
  },
  closeGaps: {
    label: 'Close the gaps',
    on: 'Passes over the silence between one song and the next.',
    off: 'Songs keep their silent openings and endings.',
    noCrossfade: 'Takes effect with a crossfade. Without one, songs play whole.',
  },
  volume: {
    label: 'Volume',
    decreaseLabel: 'Quieter',
    increaseLabel: 'Louder',
    value: (db: number): string => (db === 0 ? 'Full' : `${db} dB`),
    meaning: (db: number): string => {
      if (db === 0) return 'Turn it down for music that people will talk over.';
      if (db > -7) return 'A little quieter than the rest of the day.';
      return db > -14 ? 'About half as loud: easy to talk over.' : 'Soft, in the background.';
    },
  },
  matchLoudness: {
    label: 'Match loudness',
    meaning: 'Turns the louder songs down to the level of the quietest.',
    suggestion: 'Suggested: one song here is much louder than the one beside it.',
  },
  crossfade: {
    label: 'Crossfade',
    off: 'Off',
    decreaseLabel: 'Shorter crossfade',
    increaseLabel: 'Longer crossfade',
    hear: 'Hear the crossfade',
    join: (place: number, count: number): string => `Join ${place} of ${count}`,
    previousJoin: 'Previous join',
    nextJoin: 'Next join',
    gapless: 'No gap',
    again: (title: string): string => `${isolated(title)}, again`,
    passedOver: (ms: number): string => `${seconds(ms)} passed over`,
    picture: (from: string, to: string, overlapMs: number): string =>
      overlapMs > 0
        ? `${from} blends into ${to} over ${seconds(overlapMs)}`
        : `${to} follows ${from} with no gap`,
    shortened: (from: string, to: string, overlapMs: number, others: number): string =>
      `The crossfade from ${quoted(from)} to ${quoted(to)} is shortened to ${seconds(overlapMs)} to fit the tracks.` +
      (others > 0 ? ` It is also shortened at ${counted(others, 'other join')}.` : ''),
  },
  fadeOut: {
    label: 'Fade-out',
    decreaseLabel: 'Shorter fade-out',
    increaseLabel: 'Longer fade-out',
    hear: 'Hear the fade',
    tap: 'Your tap',
    silent: (value: number): string => `Silent after ${value} s`,
    breach: (title: string, others: number): string =>
      `${quoted(title)}${others > 0 ? ` and ${counted(others, 'other track')} are` : ' is'} shorter than the fade-in plus this fade-out, so the fades will be shortened to fit.`,
  },
  loop: {
    label: 'Loop',
    modes: { off: 'Off', track: 'Track', moment: 'Moment' },
    meanings: {
      off: 'After the last track the music stops, and the next moment waits for a tap.',
      track: 'The first track repeats until someone fades it out.',
      moment: 'After the last track the moment starts again, until someone fades it out.',
    },
    playCount: (count: number, length: string): string =>
      `In ${length} it plays through ${count === 1 ? 'about once' : `about ${count.toLocaleString('en')} times`}.`,
    trackRepeats: (title: string): string => `${quoted(title)} repeats until someone fades it out.`,
    unreachable: (title: string, count: number): string =>
      `${quoted(title)} repeats, so the ${count === 1 ? 'track after it never plays' : `${count} tracks after it never play`}.`,
  },
  startsAt: {
    label: 'Starts at',
    placeholder: (time: string): string => `e.g. ${time}`,
    unreadable: 'That start was not saved. Enter a time of day, such as 1.30pm or 13:30.',
    outOfOrder: 'This time is out of order: a moment before this one starts later.',
  },
  lastsMin: {
    label: 'Lasts about',
    placeholder: 'e.g. 45 min',
    unreadable: 'That length was not saved. Enter 1 minute to 24 hours, such as 45 or 1h30.',
  },
  ambiguous: (typed: string, saved: string): string =>
    `${quoted(typed)} is saved as ${saved}. Which did you mean?`,
  shortage: (amount: string): string => `There is music for ${amount}.`,
  note: {
    label: 'Note for Live Mode',
    placeholder: 'e.g. Start as the doors open',
    used: (used: number, limit: number): string => `${used} of ${limit}`,
  },
  play: { label: 'Play', name: 'Play moment' },
  rehearse: 'Rehearse',
  stop: 'Stop',
  delete: {
    action: 'Delete moment',
    title: (name: string): string => `Delete ${quoted(name)}?`,
    message: 'Its tracks and settings go with it. A backup is made first.',
    demoMessage: 'Its tracks and settings go with it.',
  },
};
