import { joinBytes } from '../../../shared/services/files/joinBytes';
import { marker, viewOf } from './bytes';

export const WAV_CODEC = { integer: 1, float: 3, aLaw: 6, muLaw: 7 } as const;

interface WavLayout {
  codec: number;
  channelCount: number;
  sampleRate: number;
  sampleBytes: number;
}

const uint32 = (value: number): Uint8Array => new Uint8Array(Uint32Array.of(value).buffer);

export function wavFormatChunk({ codec, channelCount, sampleRate, sampleBytes }: WavLayout): Uint8Array {
  const chunk = new Uint8Array(16);
  const view = viewOf(chunk);
  view.setUint16(0, codec, true);
  view.setUint16(2, channelCount, true);
  view.setUint32(4, sampleRate, true);
  view.setUint32(8, sampleRate * channelCount * sampleBytes, true);
  view.setUint16(12, channelCount * sampleBytes, true);
  view.setUint16(14, sampleBytes * 8, true);
  return chunk;
}

/** Everything in a plain WAV file that comes before its samples. */
export function wavHeader(formatChunk: Uint8Array, dataBytes: number): Uint8Array {
  return joinBytes([
    marker('RIFF'),
    uint32(20 + formatChunk.length + dataBytes),
    marker('WAVEfmt '),
    uint32(formatChunk.length),
    formatChunk,
    marker('data'),
    uint32(dataBytes),
  ]);
}
