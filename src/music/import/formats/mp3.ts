import type { ByteSource } from '../../../shared/services/files';
import { Refusal } from '../refusal';
import { CUT_OFF_SEC, markerAt, readSpans, viewOf } from './bytes';
import { decodeFrames, findFrames, keepRange, lengthOf, type Frame, type HeaderReader } from './frames';
import type { AudioStream } from './types';

const MPEG1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG1_LAYER2_KBPS = [0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG1_RATES = [44100, 48000, 32000];
/** By the header's version bits: MPEG 2.5, reserved, 2 and 1. */
const RATE_DIVISORS = [4, 0, 2, 1];
const LAYER_BITS = { two: 2, three: 1 };
/** The samples by which every MP3 decoder runs late. */
const DECODER_DELAY = 529;
/** Room for closing tags. Players take anything longer for audio when they reckon the length. */
const LONGEST_TRAILER_BYTES = 1024;

const headerReader =
  (layer: number): HeaderReader =>
  (bytes, index, start) => {
    const [sync, kind = 0, speed = 0, mode = 0] = [
      bytes[index],
      bytes[index + 1],
      bytes[index + 2],
      bytes[index + 3],
    ];
    if (sync !== 0xff || kind >> 5 !== 7 || ((kind >> 1) & 3) !== layer) return null;
    const divisor = RATE_DIVISORS[(kind >> 3) & 3];
    const isLayer2 = layer === LAYER_BITS.two;
    const kbps = (divisor === 1 ? (isLayer2 ? MPEG1_LAYER2_KBPS : MPEG1_KBPS) : MPEG2_KBPS)[speed >> 4];
    const baseRate = MPEG1_RATES[(speed >> 2) & 3];
    if (!divisor || !kbps || !baseRate) return null;
    const sampleRate = baseRate / divisor;
    const length = divisor === 1 || isLayer2 ? 1152 : 576;
    const size = Math.floor((length * kbps * 125) / sampleRate) + ((speed >> 1) & 1);
    return { start, size, sampleRate, length, channelCount: mode >> 6 === 3 ? 1 : 2 };
  };

interface EncoderNote {
  frameCount: number | null;
  /** The silence that the encoder added before and after, in samples. */
  gap: { before: number; after: number } | null;
}

/** Most encoders fill the first frame with a note about the rest, in place of audio. */
function readEncoderNote(frame: Uint8Array): EncoderNote | null {
  const view = viewOf(frame);
  if (markerAt(frame, 36) === 'VBRI') return { frameCount: view.getUint32(50), gap: null };
  const start = [13, 21, 36].find((offset) => ['Xing', 'Info'].includes(markerAt(frame, offset)));
  if (start === undefined) return null;
  const flags = view.getUint32(start + 4);
  const encoder = [4, 4, 100, 4].reduce(
    (offset, size, bit) => offset + ((flags >> bit) & 1) * size,
    start + 8,
  );
  const gaps = /^(LAME|Lavf|Lavc)/.test(markerAt(frame, encoder)) ? view.getUint32(encoder + 20) : null;
  return {
    frameCount: flags & 1 ? view.getUint32(start + 8) : null,
    gap: gaps === null ? null : { before: (gaps >> 12) & 0xfff, after: gaps & 0xfff },
  };
}

/** Players work out length and seeks from the first frame, which is right only if all the others are like it. */
const isSteady = (frames: Frame[]): boolean =>
  frames.every(({ start, size }, index) => {
    const previous = frames[index - 1];
    return !previous || (start === previous.start + previous.size && Math.abs(size - previous.size) <= 1);
  });

/** Null if the source holds no MP3 frames. */
export async function openMp3(source: ByteSource): Promise<AudioStream | null> {
  const found = await findFrames(source, headerReader(LAYER_BITS.three));
  const [first] = found;
  if (!first) return null;
  const note = readEncoderNote(await source.read(first.start, first.size));
  const frames = found.slice(note ? 1 : 0).filter(({ start, size }) => start + size <= source.size);
  const { sampleRate, channelCount } = frames[0] ?? first;

  // An edited file may keep a stale note, but unlike a broken download it ends on a whole frame.
  const missingFrames = (note?.frameCount ?? frames.length) - frames.length;
  const last = found[found.length - 1] ?? first;
  const endsMidFrame = last.start + last.size > source.size;
  if (endsMidFrame && missingFrames * first.length > sampleRate * CUT_OFF_SEC) throw new Refusal('cutOff');

  const isAsNoted = Math.abs(missingFrames) <= 1;
  const isBare = first.start === 0 && source.size - (last.start + last.size) <= LONGEST_TRAILER_BYTES;
  const skip = note?.gap ? note.gap.before + DECODER_DELAY : 0;
  const tail = note?.gap && isAsNoted ? Math.max(0, note.gap.after - DECODER_DELAY) : 0;
  const length = lengthOf(frames, sampleRate) - skip - tail;
  return {
    extension: 'mp3',
    sampleRate,
    channelCount,
    length,
    plays: isBare && isAsNoted && isSteady(frames) ? 'exactly' : 'roughly',
    decode: () =>
      keepRange(
        decodeFrames(frames, sampleRate, (slice) => readSpans(source, slice)),
        skip,
        length,
      ),
  };
}

/** MP3's predecessor, which players cannot be relied on for. */
export async function holdsMp2(source: ByteSource): Promise<boolean> {
  return (await findFrames(source, headerReader(LAYER_BITS.two))).length > 0;
}
