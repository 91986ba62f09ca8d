import { amplitudeOf } from '../../domain/gain';
import type { Sound } from '../../domain/sound';
import { findSound } from './findSound';
import type { AudioStream, Samples } from './formats/types';
import { inSteps, type Checkpoint } from './pacing';
import { Refusal } from './refusal';
import { peakBetween, powerBetween, weightingAt } from './sampleLoops';

/** Each hop gives one bar of the waveform and one reading of the level. */
const HOPS_A_SECOND = 20;
const SILENCE = amplitudeOf(-60);
/** 128 MB, or six minutes of stereo. A shorter track's samples are kept for its copy; a longer one is decoded again. */
const MOST_SAMPLES_KEPT = 32_000_000;
/** BS.1770's weights, in WAV's order of channels. Mono counts twice, since both speakers play it. */
const CHANNEL_WEIGHTS: Record<number, number[] | undefined> = {
  1: [2],
  4: [1, 1, 1.41, 1.41],
  5: [1, 1, 1, 1.41, 1.41],
};
const SURROUND_WEIGHTS = [1, 1, 1, 0, 1.41, 1.41, 1.41, 1.41];

export interface Measurement {
  /** Samples per channel that the decoder really gave. */
  length: number;
  channelCount: number;
  /** The largest sample of any channel, with full scale at 1. */
  peak: number;
  sound: Sound;
  /** Each bar's peak, from 0 to 100 of the track's. */
  waveform: Uint8Array;
  samples: () => AsyncIterable<Samples> | Iterable<Samples>;
}

/** Follows a recording's peak and power, hop by hop. */
class Meter {
  length = 0;
  readonly peaks: number[] = [];
  readonly powers: number[] = [];
  readonly hopLength: number;
  /** In samples. Null while there has been only silence. */
  sounding: { first: number; end: number } | null = null;
  private readonly weighting;

  constructor(sampleRate: number) {
    this.hopLength = Math.round(sampleRate / HOPS_A_SECOND);
    this.weighting = weightingAt(sampleRate);
  }

  add(step: Samples): void {
    const stepLength = step[0]?.length ?? 0;
    const weights = CHANNEL_WEIGHTS[step.length] ?? SURROUND_WEIGHTS;
    for (let start = 0; start < stepLength;) {
      const hop = Math.floor((this.length + start) / this.hopLength);
      const end = Math.min(stepLength, (hop + 1) * this.hopLength - this.length);
      let peak = 0;
      let power = 0;
      for (let channel = 0; channel < step.length; channel++) {
        peak = Math.max(peak, peakBetween(step[channel]!, start, end));
        power += weights[channel]! * powerBetween(step[channel]!, start, end, this.weighting, hop);
      }
      this.peaks[hop] = Math.max(this.peaks[hop] ?? 0, peak);
      // A float file can hold a sample that is not a number.
      this.powers[hop] = (this.powers[hop] ?? 0) + ((power || 0) * (end - start)) / this.hopLength;
      if (peak > SILENCE) {
        this.sounding ??= { first: this.length + firstSoundIn(step, start), end: 0 };
        this.sounding.end = this.length + end;
      }
      start = end;
    }
    this.length += stepLength;
  }
}

function firstSoundIn(step: Samples, start: number): number {
  const isSilentAt = (index: number): boolean => !step.some((channel) => Math.abs(channel[index]!) > SILENCE);
  let index = start;
  while (isSilentAt(index)) index++;
  return index;
}

export async function measure(
  stream: Pick<AudioStream, 'length' | 'channelCount' | 'sampleRate' | 'decode' | 'mp3'>,
  checkpoint: Checkpoint,
): Promise<Measurement> {
  const meter = new Meter(stream.sampleRate);
  const isWorthKeeping = !stream.mp3 && stream.length * stream.channelCount <= MOST_SAMPLES_KEPT;
  const kept: Samples[] | null = isWorthKeeping ? [] : null;
  let channelCount = 0;
  for await (const step of inSteps(stream.decode(), stream.length, checkpoint)) {
    meter.add(step);
    channelCount = Math.max(channelCount, step.length);
    kept?.push(step);
  }
  const { length, peaks, powers, sounding } = meter;
  const peak = peaks.reduce((highest, one) => Math.max(highest, one), 0);
  if (length === 0 || !Number.isFinite(peak)) throw new Refusal('damaged');
  const msOf = (samples: number): number => (samples * 1000) / stream.sampleRate;
  return {
    length,
    channelCount,
    peak,
    sound: findSound({
      hopMs: msOf(meter.hopLength),
      powers,
      firstSoundMs: Math.floor(msOf(sounding?.first ?? 0)),
      lastSoundMs: Math.floor(msOf(sounding?.end ?? length)),
    }),
    waveform: new Uint8Array(peaks.map((bar) => (peak > 0 ? Math.round((bar / peak) * 100) : 0))),
    samples: () => kept ?? stream.decode(),
  };
}
