import type { ByteSource } from '../../../shared/services/files';
import { Refusal } from '../refusal';
import { decodeWithSystem, SYSTEM_DECODES_LOSSLESS } from './systemDecoder';
import { readSpans, viewOf } from './bytes';
import { addUp, BitReader, predict, readResiduals, signed, type ResidualCoding } from './losslessCoding';
import { mp4Slice } from './mp4Slice';
import type { Mp4Track } from './mp4Track';
import type { Samples } from './types';

const SETTINGS_BYTES = 24;
const LONGEST_PACKET = 65536;
const PACKETS_A_READ = 64;
const ELEMENT = { single: 0, pair: 1, lowFrequency: 3 };

export interface LosslessSettings {
  packetLength: number;
  depth: number;
  coding: ResidualCoding;
  channelCount: number;
  sampleRate: number;
}

export function readLosslessSettings(bytes: Uint8Array): LosslessSettings {
  const view = viewOf(bytes.subarray(0, SETTINGS_BYTES));
  return {
    packetLength: view.getUint32(0),
    depth: view.getUint8(5),
    coding: { rate: view.getUint8(6), mean: view.getUint8(7), limit: view.getUint8(8) },
    channelCount: view.getUint8(9),
    sampleRate: view.getUint32(20),
  };
}

function readVerbatim(bits: BitReader, channels: Int32Array[], length: number, depth: number): void {
  for (let index = 0; index < length; index += 1) {
    for (const channel of channels) channel[index] = signed(bits.read(depth), depth);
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
  const [mixShift, mixWeight] = [bits.read(8), signed(bits.read(8), 8)];
  const filters = channels.map((channel) => {
    const [mode, shift, rateFactor, order] = [bits.read(4), bits.read(4), bits.read(3), bits.read(5)];
    const coefficients = Int16Array.from({ length: order }, () => bits.read(16));
    return { channel, mode, shift, rateFactor, coefficients };
  });
  // The low bits of deep samples are stored as they are, ahead of the rest.
  const lowBitsStart = bits.position;
  bits.position += lowBits * channels.length * length;

  for (const { channel, mode, shift, rateFactor, coefficients } of filters) {
    readResiduals(bits, channel, depth, {
      ...settings.coding,
      rate: (settings.coding.rate * rateFactor) >> 2,
    });
    if (mode !== 0) addUp(channel, length, depth);
    predict(channel, coefficients, shift, depth);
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
    bits.position += 16;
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

/** A phone's system decodes each batch of packets. Browsers cannot, so there it is done here. */
export async function* decodeLosslessPackets(
  source: ByteSource,
  { packets, description }: Mp4Track,
  settings: LosslessSettings,
): AsyncIterable<Samples> {
  for (let first = 0; first < packets.length; first += PACKETS_A_READ) {
    const batch = packets.slice(first, first + PACKETS_A_READ);
    const bytes = await readSpans(source, batch);
    const sizes = batch.map(({ size }) => size);
    if (SYSTEM_DECODES_LOSSLESS) {
      yield await decodeWithSystem(mp4Slice(bytes, sizes, { ...settings, description }), settings.sampleRate);
    } else {
      let offset = 0;
      for (const size of sizes) yield decodePacket(bytes.subarray(offset, (offset += size)), settings);
    }
  }
}
