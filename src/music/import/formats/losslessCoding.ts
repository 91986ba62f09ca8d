// Apple Lossless stores what is left of each sample once a filter has predicted it from those before.
import { Refusal } from '../refusal';

/** A code with this many leading ones is followed by its value in full. */
const ESCAPE_ONES = 9;
const RUN_BITS = 16;
/** The running mean of the codes is kept with this many bits after the point. */
const MEAN_BITS = 9;
const LARGEST_MEAN = 0xffff;
/** Under this mean, a count of zeros follows each code. */
const QUIET_MEAN = 128;
/** The filter order that stands for "add each residual to the sample before". */
const RUNNING_SUM = 31;

export class BitReader {
  position = 0;

  constructor(private readonly bytes: Uint8Array) {}

  peek(count: number): number {
    const { bytes } = this;
    const index = this.position >> 3;
    const offset = this.position & 7;
    const word =
      (bytes[index]! << 24) | (bytes[index + 1]! << 16) | (bytes[index + 2]! << 8) | bytes[index + 3]!;
    return ((word << offset) | (bytes[index + 4]! >> (8 - offset))) >>> (32 - count);
  }

  read(count: number): number {
    const value = this.peek(count);
    this.position += count;
    return value;
  }
}

export const signed = (value: number, depth: number): number => (value << (32 - depth)) >> (32 - depth);

/** A quotient in ones, then a remainder of `width` bits, or of one fewer if it is zero. */
function readCode(bits: BitReader, width: number, escapeBits: number): number {
  const ones = Math.min(ESCAPE_ONES, Math.clz32(~bits.peek(32)));
  bits.position += ones;
  if (ones === ESCAPE_ONES) return bits.read(escapeBits);
  bits.position += 1;
  const remainder = bits.peek(width);
  bits.position += remainder > 1 ? width : width - 1;
  return ones * ((1 << width) - 1) + (remainder > 1 ? remainder - 1 : 0);
}

export interface ResidualCoding {
  /** The mean to begin with, how fast it follows the codes, and the widest remainder. */
  mean: number;
  rate: number;
  limit: number;
}

export function readResiduals(
  bits: BitReader,
  output: Int32Array,
  depth: number,
  coding: ResidualCoding,
): void {
  const { rate, limit } = coding;
  let { mean } = coding;
  // The code after a run of zeros cannot be zero, so it is stored less one.
  let least = 0;
  for (let index = 0; index < output.length;) {
    const code = least + readCode(bits, Math.min(limit, 31 - Math.clz32((mean >> MEAN_BITS) + 3)), depth);
    output[index++] = (code >>> 1) ^ -(code & 1);
    mean = code > LARGEST_MEAN ? LARGEST_MEAN : mean + code * rate - ((mean * rate) >>> MEAN_BITS);
    least = 0;
    if (mean >= QUIET_MEAN || index === output.length) continue;
    index += readCode(bits, Math.min(limit, Math.clz32(mean) - 24 + ((mean + 16) >> 6)), RUN_BITS);
    if (index > output.length) throw new Refusal('damaged');
    least = 1;
    mean = 0;
  }
}

export function addUp(samples: Int32Array, end: number, depth: number): void {
  for (let index = 1; index < end; index++)
    samples[index] = signed(samples[index]! + samples[index - 1]!, depth);
}

/** Turns residuals into samples, in place. The filter learns from each residual, as the encoder's did. */
export function predict(samples: Int32Array, filter: Int16Array, shift: number, depth: number): void {
  const order = filter.length;
  if (order === 0) return;
  const first = order === RUNNING_SUM ? samples.length : Math.min(samples.length, order + 1);
  addUp(samples, first, depth);
  for (let index = first; index < samples.length; index++) {
    const base = samples[index - order - 1]!;
    let residual = samples[index]!;
    let sum = (1 << shift) >> 1;
    for (let tap = 0; tap < order; tap++) sum += filter[tap]! * (samples[index - 1 - tap]! - base);
    samples[index] = signed((sum >> shift) + base + residual, depth);
    const direction = residual < 0 ? -1 : 1;
    for (let tap = order - 1; tap >= 0 && residual * direction > 0; tap--) {
      const difference = base - samples[index - 1 - tap]!;
      const nudge = difference > 0 ? direction : difference < 0 ? -direction : 0;
      filter[tap]! -= nudge;
      residual -= (order - tap) * ((nudge * difference) >> shift);
    }
  }
}
