// The loops that touch every sample. Phones interpret them, so they use locals and plain indexing only.

/**
 * The largest absolute value from `start` up to `end`. Comparing squares, four to an iteration, saves a third of
 * the time on a phone.
 */
export function peakBetween(samples: Float32Array, start: number, end: number): number {
  let square = 0;
  let index = start;
  for (const last = end - 3; index < last; index += 4) {
    const a = samples[index]!;
    const b = samples[index + 1]!;
    const c = samples[index + 2]!;
    const d = samples[index + 3]!;
    if (a * a > square) square = a * a;
    if (b * b > square) square = b * b;
    if (c * c > square) square = c * c;
    if (d * d > square) square = d * d;
  }
  for (; index < end; index++) if (samples[index]! ** 2 > square) square = samples[index]! ** 2;
  return Math.sqrt(square);
}

/** ITU-R BS.1770's K-weighting: a high-pass, here as two like stages, and a shelf that raises the treble. */
export interface Weighting {
  /**
   * Each high-pass stage subtracts a running average. These are its smoothing factors, at the full rate and during
   * the warm-up.
   */
  smoothing: number;
  warmUpSmoothing: number;
  warmUpStride: number;
  shelf: [b0: number, b1: number, b2: number, a1: number, a2: number];
}

const RUMBLE_HZ = 38.135;
const SHELF = { hz: 1681.974, q: 0.70718, gain: 1.58486, bandGain: 1.25872 };
const WARM_UP_HZ = 2600;
/** The filter's warm-up lasts 12 ms, in which the high-pass nearly settles. */
const WARM_UP_STEPS = 32;

export function weightingAt(sampleRate: number): Weighting {
  const warmUpStride = Math.round(sampleRate / WARM_UP_HZ) | 1;
  const smoothingAt = (rate: number): number => 1 - Math.exp((-2 * Math.PI * RUMBLE_HZ) / rate);
  const warp = Math.tan(Math.PI * Math.min(0.45, SHELF.hz / sampleRate));
  const [band, low] = [warp / SHELF.q, warp * warp];
  const scale = 1 + band + low;
  // Matches the gain of the standard's high-pass (0.04 dB). Ours has more, especially at low sample rates.
  const level = (1.005 * (1 - smoothingAt(sampleRate) / 2) ** 2) / scale;
  return {
    smoothing: smoothingAt(sampleRate),
    warmUpSmoothing: smoothingAt(sampleRate / warmUpStride),
    warmUpStride,
    shelf: [
      (SHELF.gain + SHELF.bandGain * band + low) * level,
      2 * (low - SHELF.gain) * level,
      (SHELF.gain - SHELF.bandGain * band + low) * level,
      (2 * (low - 1)) / scale,
      (1 - band + low) / scale,
    ],
  };
}

/** The mean square of the weighted samples from `start` up to `end`. It needs only a few of those before. */
function weightedPower(samples: Float32Array, start: number, end: number, weighting: Weighting): number {
  const { smoothing, warmUpSmoothing, warmUpStride, shelf } = weighting;
  const b0 = shelf[0];
  const b1 = shelf[1];
  const b2 = shelf[2];
  const a1 = shelf[3];
  const a2 = shelf[4];
  let rumble = 0;
  let rest = 0;
  let index = Math.max(start % warmUpStride, start - warmUpStride * WARM_UP_STEPS);
  // The filter starts from the warm-up's mean, or a DC offset would be measured as a faint sound.
  for (let at = index; at < start; at += warmUpStride) rumble += samples[at]! / WARM_UP_STEPS;
  for (; index < start; index += warmUpStride) {
    const sample = samples[index]! - rumble;
    rumble += warmUpSmoothing * sample;
    rest += warmUpSmoothing * (sample - rest);
  }
  let next = 0;
  let afterNext = 0;
  let energy = 0;
  for (; index < end; index++) {
    let sample = samples[index]! - rumble;
    rumble += smoothing * sample;
    sample -= rest;
    rest += smoothing * sample;
    const weighted = b0 * sample + next;
    next = b1 * sample - a1 * weighted + afterNext;
    afterNext = b2 * sample - a2 * weighted;
    energy += weighted * weighted;
  }
  return energy / (end - start);
}

/** Weighting every sample would triple a phone's time. This share gives a song's loudness to about half an LU. */
const SHARE_WEIGHTED = 1 / 8;
const GOLDEN_RATIO = 0.618034;

/**
 * Estimates the weighted power from `start` up to `end` from one part of that range. The part moves with `hop`, so
 * that it cannot fall in step with a beat.
 */
export function powerBetween(
  samples: Float32Array,
  start: number,
  end: number,
  weighting: Weighting,
  hop: number,
): number {
  const length = Math.ceil((end - start) * SHARE_WEIGHTED);
  const from = start + Math.floor(((hop * GOLDEN_RATIO) % 1) * (end - start - length));
  return weightedPower(samples, from, from + length, weighting);
}

/** Interleaved 16-bit samples, multiplied by `amplitude`, which must not take any past full scale. */
export function toPcm16(channels: Float32Array[], amplitude: number): Uint8Array {
  const stride = channels.length;
  const length = channels[0]?.length ?? 0;
  const output = new Int16Array(length * stride);
  const scale = amplitude * 32767;
  for (let channel = 0; channel < stride; channel++) {
    const samples = channels[channel]!;
    // Storing truncates and wraps at 65536, so this offset rounds to the nearest without a call.
    for (let index = 0, slot = channel; index < length; index++, slot += stride)
      output[slot] = samples[index]! * scale + 65536.5;
  }
  return new Uint8Array(output.buffer);
}
