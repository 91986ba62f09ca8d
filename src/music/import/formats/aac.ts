import type { ByteSource } from '../../../shared/services/files';
import { joinBytes } from '../../../shared/services/files/joinBytes';
import { readSpans } from './bytes';
import { decodeFrames, findFrames, lengthOf, type HeaderReader } from './frames';
import type { AudioStream, Frame, Samples, Span } from './types';

const RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350];
const FRAME_LENGTH = 1024;
const ADTS_HEADER_BYTES = 7;
/** High-efficiency AAC is coded at half its playing rate. */
const HIGH_EFFICIENCY_TYPES = [5, 29];
const HIGHEST_HALVED_RATE = 24000;

const rateIndexOf = ([first = 0, second = 0]: Uint8Array): number => ((first & 7) << 1) | (second >> 7);

/** The rate at which an M4A's AAC plays, from its decoder settings and the rate that its container states. */
export function aacPlayingRate(settings: Uint8Array, statedRate: number): number {
  const [first = 0, , , , extension = 0] = settings;
  const codedRate = RATES[rateIndexOf(settings)] ?? statedRate;
  const isHalved =
    HIGH_EFFICIENCY_TYPES.includes(first >> 3) || extension >> 7 === 1 || statedRate === codedRate * 2;
  return isHalved && codedRate <= HIGHEST_HALVED_RATE ? codedRate * 2 : codedRate;
}

/** Decodes an M4A's packets in slices. Each packet gets an ADTS header, so that it decodes without the container. */
export function decodeAacPackets(
  source: ByteSource,
  packets: Span[],
  settings: Uint8Array,
  sampleRate: number,
): AsyncIterable<Samples> {
  const [rateIndex, channelCount] = [rateIndexOf(settings), ((settings[1] ?? 0) >> 3) & 15];
  const format = { sampleRate: RATES[rateIndex] ?? sampleRate, channelCount, length: FRAME_LENGTH };
  const headerFor = (total: number): Uint8Array =>
    Uint8Array.of(
      0xff,
      0xf1,
      0x40 | (rateIndex << 2) | (channelCount >> 2),
      (channelCount << 6) | (total >> 11),
      total >> 3,
      (total << 5) | 0x1f,
      0xfc,
    );

  async function readAsAdts(frames: Frame[]): Promise<Uint8Array> {
    const bytes = await readSpans(source, frames);
    let offset = 0;
    return joinBytes(
      frames.flatMap(({ size }) => [
        headerFor(size + ADTS_HEADER_BYTES),
        bytes.subarray(offset, (offset += size)),
      ]),
    );
  }
  return decodeFrames(
    packets.map((packet) => ({ ...packet, ...format })),
    sampleRate,
    readAsAdts,
  );
}

const readAdtsHeader: HeaderReader = (bytes, index, start) => {
  if (bytes[index] !== 0xff || index + ADTS_HEADER_BYTES > bytes.length) return null;
  const at = (offset: number): number => bytes[index + offset]!;
  const sampleRate = RATES[(at(2) >> 2) & 15];
  const size = ((at(3) & 3) << 11) | (at(4) << 3) | (at(5) >> 5);
  if ((at(1) & 0xf6) !== 0xf0 || !sampleRate || size <= ADTS_HEADER_BYTES) return null;
  const channelCount = ((at(2) & 1) << 2) | (at(3) >> 6) || 2;
  return { start, size, sampleRate, channelCount, length: FRAME_LENGTH * ((at(6) & 3) + 1) };
};

/** AAC with no container, which downloaders often save as ".m4a" or ".mp3". Null if the source holds none. */
export async function openBareAac(source: ByteSource): Promise<AudioStream | null> {
  const frames = (await findFrames(source, readAdtsHeader)).filter(
    ({ start, size }) => start + size <= source.size,
  );
  const [first] = frames;
  if (!first) return null;
  // Nothing in the header tells high-efficiency AAC from the plain kind at a low rate.
  const sampleRate = first.sampleRate * (first.sampleRate <= HIGHEST_HALVED_RATE ? 2 : 1);
  return {
    extension: 'aac',
    sampleRate,
    channelCount: first.channelCount,
    length: lengthOf(frames, sampleRate),
    plays: 'roughly',
    decode: () => decodeFrames(frames, sampleRate, (slice) => readSpans(source, slice)),
  };
}
