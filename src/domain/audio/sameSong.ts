import type { TrackRecord } from '../wedding/schemas';
import { plain } from '../text/text';

/** Encoders pad a recording a little. Any more, and its trims would fall in the wrong places. */
const SAME_LENGTH_MS = 1000;

export type SongDetails = Pick<TrackRecord, 'title' | 'artist' | 'fileName' | 'durationMs'>;

export const isSameLength = (first: { durationMs: number }, second: { durationMs: number }): boolean =>
  Math.abs(first.durationMs - second.durationMs) <= SAME_LENGTH_MS;

/** Without case, accents, punctuation, or a remark in brackets such as "(Remastered)" or a download's "(1)". */
const bare = (name: string): string =>
  plain(name)
    .replace(/\s[([][^)\]]*[)\]]/g, '')
    .replace(/[\s!-/:-@[-`{-~\u2010-\u2027]+/g, '');

const namesOf = ({ title, fileName }: Pick<SongDetails, 'title' | 'fileName'>): string[] =>
  [bare(title), bare(fileName.replace(/\.\w+$/, ''))].filter(Boolean);

/** Whether a title or file name of one is a title or file name of the other. */
export function sharesName(first: Pick<SongDetails, 'title' | 'fileName'>, second: typeof first): boolean {
  return namesOf(first).some((name) => namesOf(second).includes(name));
}

/** Whether two files are worth asking about. An instrumental has its song's name and length too. */
export const looksAlike = (first: SongDetails, second: SongDetails): boolean =>
  isSameLength(first, second) && sharesName(first, second);

/** A file that is not a track's own, and plays for it only if the user says so. */
export interface LookAlike {
  track: TrackRecord;
  song: SongDetails;
  /** Whether the question starts with it chosen. */
  isSuggested: boolean;
}

/** Asks once about them all. Resolves to those that the user confirms, at most one for each track. */
export type ConfirmCopies = (lookAlikes: LookAlike[]) => Promise<LookAlike[] | null>;
