import { trackNames } from '../../../music/import/metadata/names';

/** "03 - ", "03. " and "1-03 ", but not the "99 " of "99 Luftballons". */
const TRACK_NUMBER = /^(?:(?:\d-)?\d{1,3}\s*[.)–-]\s+|(?:\d-\d|0)\d\s+)(?=\S)/;
const DASH = / [–—-] /;

/** Reads "03 - Artist - Title.mp3" and its simpler forms. A name with no artist gives none. */
export function namesFromFile(fileName: string): { title: string; artist?: string } {
  const name = trackNames({}, fileName.replaceAll('_', ' ')).title.replace(TRACK_NUMBER, '');
  const [first = name, ...rest] = name.split(DASH);
  return rest.length > 0 ? { artist: first, title: rest.join(' - ') } : { title: name };
}
