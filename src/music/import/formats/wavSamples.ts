import { decoder as createWavDecoder } from '@audio/decode-wav';
import type { ByteSource } from '../../../shared/services/files';
import { viewOf } from './bytes';
import type { Samples } from './types';
import { wavHeader } from './wavHeader';

const SLICE_BYTES = 1024 ** 2;

/** Turns big-endian samples into the little-endian ones of WAV, in place. */
export function swapByteOrder(bytes: Uint8Array, sampleBytes: number): void {
  for (let low = 0, high = sampleBytes - 1; low < high; low += 1, high -= 1) {
    const distance = high - low;
    for (let index = low, end = bytes.length - distance; index < end; index += sampleBytes) {
      const byte = bytes[index]!;
      bytes[index] = bytes[index + distance]!;
      bytes[index + distance] = byte;
    }
  }
}

/** Decodes bare sample data as a WAV format chunk describes it, after `toWavOrder` has rewritten each slice. */
export async function* decodeWavSamples(
  data: ByteSource,
  formatChunk: Uint8Array,
  toWavOrder?: (bytes: Uint8Array) => void,
): AsyncIterable<Samples> {
  const decoder = createWavDecoder();
  decoder.decode(wavHeader(formatChunk, data.size));
  const blockBytes = viewOf(formatChunk).getUint16(12, true);
  const sliceBytes = SLICE_BYTES - (SLICE_BYTES % blockBytes);
  for (let start = 0; start < data.size; start += sliceBytes) {
    const bytes = await data.read(start, sliceBytes);
    toWavOrder?.(bytes);
    yield decoder.decode(bytes).channelData;
  }
}
