import type { ByteSource } from '../../../shared/services/files';
import { Refusal } from '../refusal';
import { markerAt, narrow, readChunks, refuseIfCutOff, viewOf } from './bytes';
import { openMp3 } from './mp3';
import type { AudioStream, Span } from './types';
import { WAV_CODEC, wavFormatChunk } from './wavHeader';
import { decodeWavSamples, swapByteOrder } from './wavSamples';

const EXTENSIBLE = 0xfffe;
const MP3_IN_WAV = 0x55;
const ADPCM = [0x02, 0x11];
/** A recorder that could not go back to its header leaves zero there, or a size near 2 or 4 GB. */
const isUnknownSize = (size: number): boolean => size === 0 || size >= 0x7ff00000;

async function declaredDataBytes(source: ByteSource, data: Span, longSizes?: Span): Promise<number | null> {
  // RF64 keeps 64-bit sizes in its ds64 chunk. Files are limited to 1 GB, so the low 32 bits are enough.
  const size = longSizes ? viewOf(await source.read(longSizes.start + 8, 4)).getUint32(0, true) : data.size;
  return isUnknownSize(size) ? null : size;
}

export async function openWav(source: ByteSource): Promise<AudioStream> {
  const container = markerAt(await source.read(0, 4), 0);
  const littleEndian = container !== 'RIFX';
  const chunks = await readChunks(source, littleEndian);
  const [format, data] = [chunks.get('fmt '), chunks.get('data')];
  if (!format || !data) throw new Refusal('cutOff');

  const formatChunk = await source.read(format.start, Math.min(format.size, 256));
  const view = viewOf(formatChunk);
  const field = (offset: number): number => view.getUint16(offset, littleEndian);
  const codec = field(0) === EXTENSIBLE ? field(24) : field(0);
  const [channelCount, sampleRate, blockBytes] = [field(2), view.getUint32(4, littleEndian), field(12)];
  const presentBytes = source.size - data.start;
  const declaredBytes = await declaredDataBytes(source, data, chunks.get('ds64'));
  const samples = narrow(source, {
    start: data.start,
    size: Math.min(declaredBytes ?? Infinity, presentBytes),
  });
  refuseIfCutOff(declaredBytes ?? 0, presentBytes, view.getUint32(8, littleEndian));

  const blockCount = Math.floor(samples.size / blockBytes);
  const stream = { extension: 'wav', sampleRate, channelCount, plays: 'never' } as const;
  if (codec === MP3_IN_WAV) {
    const mp3 = await openMp3(samples);
    if (mp3) return { ...mp3, extension: 'wav', plays: 'never' };
  }
  if (ADPCM.includes(codec)) {
    return {
      ...stream,
      length: blockCount * field(18),
      decode: () => decodeWavSamples(samples, formatChunk),
    };
  }
  if (!Object.values<number>(WAV_CODEC).includes(codec)) throw new Refusal('otherFormat', 'compressed WAV');

  // The width of the container counts, not the declared depth: 20-bit samples fill the top of 24.
  const sampleBytes = blockBytes / channelCount;
  const usesWholeWidth =
    field(14) === sampleBytes * 8 && (field(0) !== EXTENSIBLE || field(18) === field(14));
  const isWellFormed =
    container === 'RIFF' && declaredBytes === samples.size && format.start < data.start && usesWholeWidth;
  const isPlayable =
    isWellFormed &&
    channelCount <= 2 &&
    (codec === WAV_CODEC.integer || (codec === WAV_CODEC.float && sampleBytes === 4));
  const isEveryday = [2, 3].includes(sampleBytes);
  return {
    ...stream,
    length: blockCount,
    plays: isPlayable ? (isEveryday ? 'exactly' : 'roughly') : 'never',
    decode: () =>
      decodeWavSamples(
        samples,
        wavFormatChunk({ codec, channelCount, sampleRate, sampleBytes }),
        littleEndian ? undefined : (bytes) => swapByteOrder(bytes, sampleBytes),
      ),
  };
}
