import { counted } from './common';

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
    remove: 'Remove track',
    confirmRemove: (title: string): string => `Remove “${title}”?`,
    removeMessage: 'It leaves this moment, with its trims and fade-in.',
  },
  crossfade: {
    label: 'Crossfade',
    off: 'Off',
    decreaseLabel: 'Shorter crossfade',
    increaseLabel: 'Longer crossfade',
    hear: 'Hear the crossfade',
    noJoin: 'A crossfade blends one track into the next. Add two tracks, or loop one, to hear it.',
    join: (place: number, count: number): string => `Join ${place} of ${count}`,
    previousJoin: 'Previous join',
    nextJoin: 'Next join',
    gapless: 'No gap',
    again: (title: string): string => `${title}, again`,
    picture: (from: string, to: string, overlapMs: number): string =>
      overlapMs > 0
        ? `${from} blends into ${to} over ${seconds(overlapMs)}`
        : `${to} follows ${from} with no gap`,
    shortened: (from: string, to: string, overlapMs: number, others: number): string =>
      `The crossfade from “${from}” to “${to}” is shortened to ${seconds(overlapMs)} to fit the tracks.` +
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
      `“${title}”${others > 0 ? ` and ${counted(others, 'other track')} are` : ' is'} shorter than the fade-in plus this fade-out, so the fades will be shortened to fit.`,
  },
  loop: {
    label: 'Loop',
    modes: { off: 'Off', track: 'Track', moment: 'Moment' },
    meanings: {
      off: 'After the last track the music stops, and the next moment waits for a tap.',
      track: 'The first track repeats until someone fades it out.',
      moment: 'After the last track the moment starts again, until someone fades it out.',
    },
    trackRepeats: (title: string): string => `“${title}” repeats until someone fades it out.`,
    unreachable: (title: string, count: number): string =>
      `“${title}” repeats, so the ${count === 1 ? 'track after it never plays' : `${count} tracks after it never play`}.`,
  },
  note: {
    label: 'Note for Live Mode',
    placeholder: 'e.g. Start when the doors open',
    hint: (used: number, limit: number): string => `${used} of ${limit} characters`,
  },
  play: 'Play moment',
  stop: 'Stop',
  delete: {
    action: 'Delete moment',
    title: (name: string): string => `Delete “${name}”?`,
    message: 'Its tracks and settings go with it. A backup is made first.',
    demoMessage: 'Its tracks and settings go with it.',
  },
};
