import { importText } from '../../../i18n/audioImport';
import type { Tags } from './tags';

const UNDECODABLE = '\ufffd';
export const AUDIO_EXTENSION = /(\.(mp3|m4[abr]|mp4|mov|aac|wave?|bwf|aif[fc]?))+$/i;

/** Tags may contain NUL padding, line breaks and byte-order marks. */
const tidy = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\s\x00-\x1f\x7f]+/g, ' ')
    .trim();

const tidyTag = (text = ''): string => (text.includes(UNDECODABLE) ? '' : tidy(text));

export function trackNames(tags: Tags, fileName: string): { title: string; artist: string } {
  const title = tidyTag(tags.title) || tidy(fileName.replace(AUDIO_EXTENSION, '')) || importText.untitled;
  return { title, artist: tidyTag(tags.artist) };
}
