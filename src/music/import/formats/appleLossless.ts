import rice from 'alac/src/ag_dec';
import predictor from 'alac/src/dp_dec';
import type { ByteSource } from '../../../shared/services/files';
import { Refusal } from '../refusal';
import { readSpans, viewOf } from './bytes';
import type { Samples, Span } from './types';

// The alac package's own packet reader stops at 16 bits and needs a player framework. Its entropy decoder and
// predictor have neither limit, so packets are read here and handed to them.

const SETTINGS_BYTES = 24;
const LONGEST_PACKET = 65536;
const PACKETS_A_READ = 64;
const ELEMENT = { single: 0, pair: 1, lowFrequency: 3 };
/** The predictor's code for "add each residual to the sample before". */
const RUNNING_SUM = 31;

export interface LosslessSettings {
  packetLength: number;
  depth: number;
  rice: { rate: number; mean: number; limit: number; maxRun: number };
  channelCount: number;
  sampleRate: number;
}

export function readLosslessSettings(bytes: Uint8Array): LosslessSettings {
  const view = viewOf(bytes.subarray(0, SETTINGS_BYTES));
  return {
    packetLength: view.getUint32(0),
    depth: view.getUint8(5),
    rice: {
      rate: view.getUint8(6),
      mean: view.getUint8(7),
      limit: view.getUint8(8),
      maxRun: view.getUint16(10),
    },
    channelCount: view.getUint8(9),
    sampleRate: view.getUint32(20),
  };
}

class BitReader {
  /** The entropy decoder asks how far into a byte it is only to keep its peeks within 32 bits. */
  readonly bitPosition = 0;

  constructor(
    private readonly bytes: Uint8Array,
    public position = 0,
  ) {}

  peek(count: number): number {
    const { bytes } = this;
    const [index, offset] = [this.position >> 3, this.position & 7];
    const word =
      (bytes[index]! << 24) | (bytes[index + 1]! << 16) | (bytes[index + 2]! << 8) | bytes[index + 3]!;
    return ((word << offset) | (bytes[index + 4]! >> (8 - offset))) >>> (32 - count);
  }

  read(count: number): number {
    const value = this.peek(count);
    this.position += count;
    return value;
  }

  advance(count: number): void {
    this.position += count;
  }
}

function readVerbatim(bits: BitReader, channels: Int32Array[], length: number, depth: number): void {
  for (let index = 0; index < length; index += 1) {
    for (const channel of channels) channel[index] = (bits.read(depth) << (32 - depth)) >> (32 - depth);
  }
}

function readPredicted(
  bits: BitReader,
  channels: Int32Array[],
  lowBits: number,
  settings: LosslessSettings,
): void {
  const [left = new Int32Array(0), right] = channels;
  const { length } = left;
  const depth = settings.depth - lowBits + channels.length - 1;
  const [mixShift, mixWeight] = [bits.read(8), (bits.read(8) << 24) >> 24];
  const filters = channels.map((channel) => {
    const [mode, shift, rateFactor, order] = [bits.read(4), bits.read(4), bits.read(3), bits.read(5)];
    const coefficients = Int16Array.from({ length: order }, () => bits.read(16));
    return { channel, mode, shift, rateFactor, coefficients };
  });
  // The low bits of deep samples are stored as they are, ahead of the rest.
  const lowBitsStart = bits.position;
  bits.advance(lowBits * channels.length * length);

  const { rate, mean, limit, maxRun } = settings.rice;
  for (const { channel, mode, shift, rateFactor, coefficients } of filters) {
    const residuals = new Int32Array(length);
    const params = rice.ag_params(mean, (rate * rateFactor) >> 2, limit, length, length, maxRun);
    if (!rice.dyn_decomp(params, bits, residuals, length, depth)) throw new Refusal('damaged');
    if (mode !== 0) predictor.unpc_block(residuals, residuals, length, null, RUNNING_SUM, depth, 0);
    if (coefficients.length === 0) channel.set(residuals);
    else predictor.unpc_block(residuals, channel, length, coefficients, coefficients.length, depth, shift);
  }
  for (let index = 0; right && mixWeight !== 0 && index < length; index += 1) {
    const difference = right[index]!;
    right[index] = left[index]! - ((mixWeight * difference) >> mixShift);
    left[index] = right[index]! + difference;
  }
  const end = bits.position;
  bits.position = lowBitsStart;
  for (let index = 0; lowBits > 0 && index < length; index += 1) {
    for (const channel of channels) channel[index] = (channel[index]! << lowBits) | bits.read(lowBits);
  }
  bits.position = end;
}

function decodePacket(packet: Uint8Array, settings: LosslessSettings): Samples {
  const bits = new BitReader(packet);
  const decoded: Int32Array[] = [];
  while (decoded.length < settings.channelCount) {
    const element = bits.read(3);
    bits.advance(16);
    const [hasOwnLength, lowBytes, isVerbatim] = [bits.read(1), bits.read(2), bits.read(1)];
    const length = hasOwnLength ? bits.read(32) : settings.packetLength;
    if (!Object.values(ELEMENT).includes(element) || length > LONGEST_PACKET) throw new Refusal('damaged');
    const channels = Array.from({ length: element === ELEMENT.pair ? 2 : 1 }, () => new Int32Array(length));
    if (isVerbatim) readVerbatim(bits, channels, length, settings.depth);
    else readPredicted(bits, channels, lowBytes * 8, settings);
    decoded.push(...channels);
  }
  if (bits.position > packet.length * 8) throw new Refusal('damaged');
  const scale = 2 ** (1 - settings.depth);
  return toWavOrder(decoded).map((channel) => {
    const samples = new Float32Array(channel.length);
    for (let index = 0; index < channel.length; index += 1) samples[index] = channel[index]! * scale;
    return samples;
  });
}

/** Surround sound leads with the centre and ends on the bass; WAV wants left, right, centre, bass. */
function toWavOrder(channels: Int32Array[]): Int32Array[] {
  if (channels.length < 3) return channels;
  const [centre, left, right, ...rest] = channels;
  const bass = channels.length >= 6 ? rest.splice(-1) : [];
  return [left!, right!, centre!, ...bass, ...rest];
}

export async function* decodeLosslessPackets(
  source: ByteSource,
  packets: Span[],
  settings: LosslessSettings,
): AsyncIterable<Samples> {
  for (let first = 0; first < packets.length; first += PACKETS_A_READ) {
    const batch = packets.slice(first, first + PACKETS_A_READ);
    const bytes = await readSpans(source, batch);
    let offset = 0;
    for (const { size } of batch) yield decodePacket(bytes.subarray(offset, (offset += size)), settings);
  }
}
