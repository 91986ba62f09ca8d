// The loops that touch every sample. Phones interpret them, so they use locals and plain indexing only.

/** The largest absolute value from `start` up to `end`. Squares, four to a turn, save a third of a phone's time. */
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
  /** How far each stage's estimate of the rumble moves towards a sample, and towards one of the run-up's. */
  pull: number;
  runUpPull: number;
  runUpStride: number;
  shelf: [b0: number, b1: number, b2: number, a1: number, a2: number];
}

const RUMBLE_HZ = 38.135;
const SHELF = { hz: 1681.974, q: 0.70718, gain: 1.58486, bandGain: 1.25872 };
const RUN_UP_HZ = 2600;
/** 12 ms, in which the high-pass all but settles. */
const RUN_UP_STEPS = 32;

export function weightingAt(sampleRate: number): Weighting {
  const runUpStride = Math.round(sampleRate / RUN_UP_HZ) | 1;
  const pullAt = (rate: number): number => 1 - Math.exp((-2 * Math.PI * RUMBLE_HZ) / rate);
  const warp = Math.tan(Math.PI * Math.min(0.45, SHELF.hz / sampleRate));
  const [band, low] = [warp / SHELF.q, warp * warp];
  const scale = 1 + band + low;
  // The standard's high-pass gains 0.04 dB; ours gains the more, the lower the rate.
  const level = (1.005 * (1 - pullAt(sampleRate) / 2) ** 2) / scale;
  return {
    pull: pullAt(sampleRate),
    runUpPull: pullAt(sampleRate / runUpStride),
    runUpStride,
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
  const { pull, runUpPull, runUpStride, shelf } = weighting;
  const b0 = shelf[0];
  const b1 = shelf[1];
  const b2 = shelf[2];
  const a1 = shelf[3];
  const a2 = shelf[4];
  let rumble = 0;
  let rest = 0;
  let index = Math.max(start % runUpStride, start - runUpStride * RUN_UP_STEPS);
  // It starts from the run-up's mean, or a DC offset would pass for a faint sound.
  for (let at = index; at < start; at += runUpStride) rumble += samples[at]! / RUN_UP_STEPS;
  for (; index < start; index += runUpStride) {
    const sample = samples[index]! - rumble;
    rumble += runUpPull * sample;
    rest += runUpPull * (sample - rest);
  }
  let next = 0;
  let afterNext = 0;
  let energy = 0;
  for (; index < end; index++) {
    let sample = samples[index]! - rumble;
    rumble += pull * sample;
    sample -= rest;
    rest += pull * sample;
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

/** The weighted power from `start` up to `end`, from a part that moves with `turn`, so as to follow no beat. */
export function powerBetween(
  samples: Float32Array,
  start: number,
  end: number,
  weighting: Weighting,
  turn: number,
): number {
  const length = Math.ceil((end - start) * SHARE_WEIGHTED);
  const from = start + Math.floor(((turn * GOLDEN_RATIO) % 1) * (end - start - length));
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
