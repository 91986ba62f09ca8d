import { importText } from '../../../i18n/audioImport';

const AUDIO_EXTENSION = /(\.(mp3|m4[abr]|mp4|mov|aac|wave?|bwf|aif[fc]?))+$/i;

/** Tags come padded with zeros, broken over lines and led by byte-order marks. */
const tidy = (text = ''): string =>
  text
    .normalize('NFC')
    .replace(/[\s\x00-\x1f\x7f]+/g, ' ')
    .trim();

export function trackNames(
  tags: { title?: string; artist?: string },
  fileName: string,
): { title: string; artist: string } {
  const title = tidy(tags.title) || tidy(fileName.replace(AUDIO_EXTENSION, '')) || importText.untitled;
  return { title, artist: tidy(tags.artist) };
}
