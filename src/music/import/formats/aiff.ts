import type { ByteSource } from '../../../shared/services/files';
import { Refusal } from '../refusal';
import { markerAt, narrow, readChunks, refuseIfCutOff, viewOf } from './bytes';
import type { AudioStream } from './types';
import { WAV_CODEC, wavFormatChunk } from './wavHeader';
import { decodeWavSamples, swapByteOrder } from './wavSamples';

interface Encoding {
  codec: number;
  /** Left out where the header's depth decides. */
  sampleBytes?: number;
  /** The samples are laid out as in WAV already. */
  asInWav?: boolean;
  littleEndian?: boolean;
}

const { integer, float, aLaw, muLaw } = WAV_CODEC;
const ENCODINGS: Record<string, Encoding | undefined> = {
  none: { codec: integer },
  twos: { codec: integer },
  sowt: { codec: integer, littleEndian: true },
  'raw ': { codec: integer, sampleBytes: 1, asInWav: true },
  in24: { codec: integer, sampleBytes: 3 },
  in32: { codec: integer, sampleBytes: 4 },
  '42ni': { codec: integer, sampleBytes: 3, asInWav: true },
  '23ni': { codec: integer, sampleBytes: 4, asInWav: true },
  fl32: { codec: float, sampleBytes: 4 },
  fl64: { codec: float, sampleBytes: 8 },
  alaw: { codec: aLaw, sampleBytes: 1, asInWav: true },
  ulaw: { codec: muLaw, sampleBytes: 1, asInWav: true },
};

/** The sample rate is an 80-bit float, of which the exponent and the top of the fraction matter. */
const readRate = (view: DataView): number =>
  Math.round(view.getUint32(10) * 2 ** (view.getUint16(8) - 16383 - 31));

function makeUnsigned(bytes: Uint8Array): void {
  for (let index = 0; index < bytes.length; index += 1) bytes[index]! ^= 0x80;
}

export async function openAiff(source: ByteSource): Promise<AudioStream> {
  const chunks = await readChunks(source, false);
  const [common, sound] = [chunks.get('COMM'), chunks.get('SSND')];
  if (!common || !sound) throw new Refusal('cutOff');

  const header = await source.read(common.start, Math.min(common.size, 22));
  const view = viewOf(header);
  const isCompressed = markerAt(await source.read(8, 4), 0) === 'AIFC' && header.length === 22;
  const compression = isCompressed ? markerAt(header, 18).toLowerCase() : 'none';
  const [channelCount, sampleRate] = [view.getUint16(0), readRate(view)];
  const start = sound.start + 8 + viewOf(await source.read(sound.start, 4)).getUint32(0);
  const presentBytes = source.size - start;

  const encoding = ENCODINGS[compression];
  if (!encoding) throw new Refusal('otherFormat', 'compressed AIFF');

  const sampleBytes = encoding.sampleBytes ?? Math.ceil(view.getUint16(6) / 8);
  const blockBytes = sampleBytes * channelCount;
  // A writer that could not go back to its header leaves the count at zero.
  const declaredBytes = view.getUint32(2) * blockBytes || presentBytes;
  refuseIfCutOff(declaredBytes, presentBytes, sampleRate * blockBytes);
  const samples = narrow(source, { start, size: Math.min(declaredBytes, presentBytes) });
  const toWavOrder = (bytes: Uint8Array): void => {
    if (encoding.asInWav) return;
    if (sampleBytes === 1) makeUnsigned(bytes);
    else if (!encoding.littleEndian) swapByteOrder(bytes, sampleBytes);
  };
  const formatChunk = wavFormatChunk({ codec: encoding.codec, channelCount, sampleRate, sampleBytes });
  return {
    extension: 'aif',
    sampleRate,
    channelCount,
    plays: 'never',
    length: Math.floor(samples.size / blockBytes),
    decode: () => decodeWavSamples(samples, formatChunk, toWavOrder),
  };
}
