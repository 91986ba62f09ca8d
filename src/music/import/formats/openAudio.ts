import type { ByteSource } from '../../../shared/services/files';
import { refuseAsDamaged, Refusal } from '../refusal';
import { openBareAac } from './aac';
import { openAiff } from './aiff';
import { markerAt, narrow } from './bytes';
import { openM4a } from './m4a';
import { holdsMp2, openMp3 } from './mp3';
import type { AudioStream } from './types';
import { openWav } from './wav';

const OPENING_BYTES = 512;
const CONTAINERS: [RegExp, (source: ByteSource) => Promise<AudioStream>, AudioStream['extension']][] = [
  [/^(RIFF|RIFX|RF64|BW64)[^]{4}WAVE/, openWav, 'wav'],
  [/^FORM[^]{4}AIF[FC]/, openAiff, 'aif'],
  [/^[^]{4}(ftyp|moov|mdat)/, openM4a, 'm4a'],
];
const OTHER_FORMATS: [RegExp, string][] = [
  [/^fLaC/, 'FLAC'],
  [/^OggS/, 'Ogg'],
  [/^\x1aE\xdf\xa3/, 'WebM'],
  [/^0&\xb2u/, 'Windows Media'],
  [/^caff/, 'Core Audio'],
  [/^MThd/, 'MIDI'],
  [/^#!AMR/, 'AMR'],
  [/^RIFF[^]{4}AVI /, 'AVI'],
];
const WEB_PAGE = /<(!doctype html|html|head|body|script|meta)\b/i;
const MOST_TAGS = 8;
const LIMITS = { channels: 8, lowestRate: 3000, highestRate: 384_000 };

/** Taggers put ID3 in front of any kind of file, and sometimes more than one. */
async function skipLeadingTags(source: ByteSource): Promise<ByteSource> {
  let start = 0;
  for (let count = 0; count < MOST_TAGS; count += 1) {
    const header = await source.read(start, 10);
    if (markerAt(header, 0, 3) !== 'ID3') break;
    const hasFooter = ((header[5] ?? 0) & 0x10) !== 0;
    start += (hasFooter ? 20 : 10) + header.subarray(6).reduce((size, byte) => size * 128 + (byte & 0x7f), 0);
    if (start >= source.size) throw new Refusal('cutOff');
  }
  return narrow(source, { start, size: source.size - start });
}

const readOpening = async (source: ByteSource): Promise<string> =>
  markerAt(await source.read(0, OPENING_BYTES), 0, OPENING_BYTES);

async function identify(file: ByteSource): Promise<AudioStream> {
  const source = await skipLeadingTags(file);
  const opening = await readOpening(source);
  const openContainer = CONTAINERS.find(([signature]) => signature.test(opening))?.[1];
  if (openContainer) {
    const stream = await openContainer(source);
    return source.size === file.size ? stream : { ...stream, plays: 'never' };
  }
  if (opening.startsWith('PK\x03\x04')) throw new Refusal('zip');
  const otherFormat = OTHER_FORMATS.find(([signature]) => signature.test(opening))?.[1];
  if (otherFormat) throw new Refusal('otherFormat', otherFormat);

  const stream = (await openMp3(source, file.size - source.size)) ?? (await openBareAac(source));
  if (stream) return stream;
  if (await holdsMp2(source)) throw new Refusal('otherFormat', 'MP2');
  throw new Refusal(WEB_PAGE.test(opening) ? 'webPage' : 'notAudio');
}

/**
 * Guesses the format from the first bytes. A file with no known container counts as MP3, since finding frames is
 * slow.
 */
export async function guessExtension(file: ByteSource): Promise<AudioStream['extension']> {
  const opening = await readOpening(await skipLeadingTags(file));
  return CONTAINERS.find(([signature]) => signature.test(opening))?.[2] ?? 'mp3';
}

/** Finds the audio in a file by its content, or refuses the file with the reason. */
export async function openAudio(file: ByteSource): Promise<AudioStream> {
  if (file.size === 0) throw new Refusal('empty');
  const stream = await identify(file).catch(refuseAsDamaged);
  const { channelCount, sampleRate, length } = stream;
  if (!(channelCount >= 1 && sampleRate >= 1 && Number.isFinite(length))) throw new Refusal('damaged');
  if (channelCount > LIMITS.channels) throw new Refusal('otherFormat', `${channelCount} channels`);
  if (sampleRate < LIMITS.lowestRate || sampleRate > LIMITS.highestRate)
    throw new Refusal('otherFormat', `${sampleRate} Hz`);
  return stream;
}
