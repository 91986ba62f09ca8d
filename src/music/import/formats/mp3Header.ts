import type { HeaderReader } from './frames';
import type { Frame } from './types';

const MPEG1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG1_LAYER2_KBPS = [0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG1_RATES = [44100, 48000, 32000];
/** By the header's version bits: MPEG 2.5, reserved, 2 and 1. */
const RATE_DIVISORS = [4, 0, 2, 1];
const LAYER_BITS = { two: 2, three: 1 };
export const HEADER_BYTES = 4;
/** The samples by which every MP3 decoder runs late. */
export const DECODER_DELAY = 529;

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

export const readMp3Header = headerReader(LAYER_BITS.three);
export const readMp2Header = headerReader(LAYER_BITS.two);

export const isMpeg1 = ({ length }: Frame): boolean => length === 1152;

const CHECKSUM_BYTES = 2;

/** Where the header of the frame at `start` ends, with its checksum if it has one. */
export const sideInfoStart = (bytes: Uint8Array, start: number): number =>
  start + HEADER_BYTES + (bytes[start + 1]! & 1 ? 0 : CHECKSUM_BYTES);

/** The part after a frame's header that says how to read the rest. */
export const sideInfoBytes = (frame: Frame): number =>
  (isMpeg1(frame) ? [17, 32] : [9, 17])[frame.channelCount - 1]!;
