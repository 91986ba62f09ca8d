import { LIMITS } from '../../../domain/wedding/limits';
import type { Sound } from '../../../domain/audio/sound';
import type { AudioStream, Samples } from '../formats/types';
import { Meter } from './meter';
import { inSteps, type Checkpoint } from '../pacing';
import { Refusal } from '../refusal';

/** 128 MB, or six minutes of stereo. A shorter track's samples are kept for its copy; a longer one is decoded again. */
const MOST_SAMPLES_KEPT = 32_000_000;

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

export function checkedDurationMs(length: number, sampleRate: number): number {
  // Rounded down, so that the player always reaches it.
  const durationMs = Math.floor((length * 1000) / sampleRate);
  if (durationMs < LIMITS.shortestSectionMs) throw new Refusal('tooShort');
  return durationMs;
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
  const { length, peaks } = meter;
  const peak = peaks.reduce((highest, one) => Math.max(highest, one), 0);
  if (length === 0 || !Number.isFinite(peak)) throw new Refusal('damaged');
  return {
    length,
    channelCount,
    peak,
    sound: meter.sound(),
    waveform: new Uint8Array(peaks.map((bar) => (peak > 0 ? Math.round((bar / peak) * 100) : 0))),
    samples: () => kept ?? stream.decode(),
  };
}
