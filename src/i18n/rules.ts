import { quoted } from './names';

const seconds = (value: number): string => `${Number(value.toFixed(1))} s`;

/** Words for the product's rules, which several features show. */
export const rulesText = {
  countdown: (days: number | null): string => {
    if (days === null) return 'No date set';
    if (days === 0) return 'Today is the day';
    if (days > 0) return days === 1 ? '1 day to go' : `${days} days to go`;
    return days === -1 ? 'Yesterday' : `${-days} days ago`;
  },
  gain: {
    normalised: (db: number): string => {
      const size = Math.abs(db).toFixed(1);
      return `${size === '0.0' ? '' : db > 0 ? '+' : '-'}${size} dB`;
    },
    limit: (db: number): string => `${db > 0 ? '+' : ''}${db} dB (limit)`,
    silent: (): string => '0 dB (silent)',
    unmeasured: (): string => '0 dB (not measured)',
    unboosted: (): string => '0 dB (cannot be boosted)',
  },
  readiness: {
    emptyMoment: (moment: string): string => `${quoted(moment)} has no music.`,
    needsDownload: (title: string): string => `${quoted(title)} is not downloaded.`,
    missing: (title: string): string => `The file for ${quoted(title)} is missing.`,
    unauthorised: (title: string): string => `${quoted(title)} needs access to the streaming library.`,
  },
  cannotPlay: ([first = '', ...others]: string[]): string =>
    `${quoted(first)}${others.length > 0 ? ` and ${others.length} more` : ''} could not be played.`,
  downloadToPlay: 'It is not downloaded. Download it in Readiness.',
  playsCopy: (fileName: string): string =>
    fileName ? `Plays the copy ${quoted(fileName)}` : 'Plays another copy',
  weddingGone: 'This wedding no longer exists.',
  readOnly: 'This wedding is read-only. Make it the editable one in Weddings, or get a Professional Licence.',
  weddingCap: 'More than one wedding needs a Professional Licence.',
  tooManyMoments: (limit: number): string => `A wedding can hold up to ${limit} moments.`,
  tooManyTracks: (limit: number): string => `A wedding can hold up to ${limit.toLocaleString('en')} tracks.`,
  trimOrder: 'The start trim must come before the end trim.',
  trimOutside: (length: string): string => `The trims must lie within the track, which is ${length} long.`,
  trimTooShort: 'The trimmed section must be at least 1 second long.',
  fadesTooLong: (title: string, lengthSec: number): string =>
    `Fade-in plus fade-out must not exceed the trimmed length of ${quoted(title)} (${seconds(lengthSec)}).`,
  longestFadeOut: (value: number): string => `The longest fade-out it allows is ${seconds(value)}.`,
  longestFadeIn: (value: number): string => `The longest fade-in it allows is ${seconds(value)}.`,
  shortestSection: (value: number): string => `These fades need at least ${seconds(value)} of it.`,
  invalid: (field: string): string => `That is not a valid ${field}.`,
  unreadable: 'Some saved data could not be read. It has been left untouched.',
  saveFailed: 'Your last change could not be saved to this device.',
};
