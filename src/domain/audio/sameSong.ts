import type { TrackRecord } from '../wedding/schemas';
import { plain, withoutExtension } from '../text/text';

/** Allows for encoder padding. With a larger difference, a track's trims would fall in the wrong places. */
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
  [bare(title), bare(withoutExtension(fileName))].filter(Boolean);

/** Whether a title or file name of one is a title or file name of the other. */
export function sharesName(first: Pick<SongDetails, 'title' | 'fileName'>, second: typeof first): boolean {
  return namesOf(first).some((name) => namesOf(second).includes(name));
}

/** Whether two files may be the same song. Only the user can be sure: an instrumental has the same name and length. */
export const looksAlike = (first: SongDetails, second: SongDetails): boolean =>
  isSameLength(first, second) && sharesName(first, second);

/** A file that resembles a track's missing one. It is used only if the user confirms it. */
export interface LookAlike {
  track: TrackRecord;
  song: SongDetails;
  /** Whether it is preselected in the dialog. */
  isSuggested: boolean;
}

/** Shows all the look-alikes in one dialog. Resolves to those that the user confirms, at most one for each track. */
export type ConfirmCopies = (lookAlikes: LookAlike[]) => Promise<LookAlike[] | null>;
