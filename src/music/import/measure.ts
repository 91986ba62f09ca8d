import type { AudioStream, Samples } from './formats/types';
import { inSteps, type Checkpoint } from './pacing';
import { Refusal } from './refusal';
import { peakBetween } from './sampleLoops';

const WAVEFORM_BARS = 240;
/** 128 MB, or six minutes of stereo. A shorter track's samples are kept for its copy; a longer one is decoded again. */
const MOST_SAMPLES_KEPT = 32_000_000;

export interface Measurement {
  /** Samples per channel that the decoder really gave. */
  length: number;
  channelCount: number;
  /** The largest sample of any channel, with full scale at 1. */
  peak: number;
  /** Each bar's peak, from 0 to 100 of the track's. */
  waveform: number[];
  samples: () => AsyncIterable<Samples> | Iterable<Samples>;
}

export async function measure(
  stream: Pick<AudioStream, 'length' | 'channelCount' | 'decode'>,
  checkpoint: Checkpoint,
): Promise<Measurement> {
  const barLength = Math.ceil(stream.length / WAVEFORM_BARS);
  const bars: number[] = [];
  const kept: Samples[] | null = stream.length * stream.channelCount <= MOST_SAMPLES_KEPT ? [] : null;
  let length = 0;
  let channelCount = 0;
  for await (const step of inSteps(stream.decode(), stream.length, checkpoint)) {
    const stepLength = step[0]?.length ?? 0;
    for (let start = 0; start < stepLength;) {
      const bar = Math.floor((length + start) / barLength);
      const end = Math.min(stepLength, (bar + 1) * barLength - length);
      bars[bar] = Math.max(bars[bar] ?? 0, ...step.map((channel) => peakBetween(channel, start, end)));
      start = end;
    }
    length += stepLength;
    channelCount = Math.max(channelCount, step.length);
    kept?.push(step);
  }
  const peak = Math.max(0, ...bars);
  if (length === 0 || !Number.isFinite(peak)) throw new Refusal('damaged');
  const waveform = bars.map((bar) => (peak > 0 ? Math.round((bar / peak) * 100) : 0));
  return { length, channelCount, peak, waveform, samples: () => kept ?? stream.decode() };
}
