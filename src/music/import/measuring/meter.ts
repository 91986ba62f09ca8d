import { amplitudeOf } from '../../../domain/audio/gain';
import type { Sound } from '../../../domain/audio/sound';
import { findSound } from './findSound';
import type { Samples } from '../formats/types';
import { peakBetween, powerBetween, weightingAt, type Weighting } from './sampleLoops';

/** A hop is one step of the analysis. Each gives one bar of the waveform and one reading of the level. */
const HOPS_A_SECOND = 20;
const SILENCE = amplitudeOf(-60);
/** BS.1770's weights, in WAV's order of channels. Mono counts twice, since both speakers play it. */
const CHANNEL_WEIGHTS: Record<number, number[] | undefined> = {
  1: [2],
  4: [1, 1, 1.41, 1.41],
  5: [1, 1, 1, 1.41, 1.41],
};
const SURROUND_WEIGHTS = [1, 1, 1, 0, 1.41, 1.41, 1.41, 1.41];

/** Follows a recording's peak and power, hop by hop. */
export class Meter {
  length = 0;
  readonly peaks: number[] = [];
  private readonly powers: number[] = [];
  private readonly hopLength: number;
  /** In samples. Null while there has been only silence. */
  private sounding: { first: number; end: number } | null = null;
  private readonly weighting: Weighting;

  constructor(private readonly sampleRate: number) {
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

  sound(): Sound {
    const msOf = (samples: number): number => (samples * 1000) / this.sampleRate;
    return findSound({
      hopMs: msOf(this.hopLength),
      powers: this.powers,
      peaks: this.peaks,
      signalFromMs: Math.floor(msOf(this.sounding?.first ?? 0)),
      signalUntilMs: Math.floor(msOf(this.sounding?.end ?? this.length)),
    });
  }
}

function firstSoundIn(step: Samples, start: number): number {
  const isSilentAt = (index: number): boolean => !step.some((channel) => Math.abs(channel[index]!) > SILENCE);
  let index = start;
  while (isSilentAt(index)) index++;
  return index;
}
