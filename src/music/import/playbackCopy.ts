import { amplitudeOf, normalisationGainDb, peakDbfsOf } from '../../domain/gain';
import type { AudioStream } from './formats/types';
import { WAV_CODEC, wavFormatChunk, wavHeader } from './formats/wavHeader';
import type { Measurement } from './measure';
import { inSteps, type Checkpoint } from './pacing';
import { Refusal } from './refusal';
import { toPcm16 } from './sampleLoops';

/** About 25 minutes of CD-quality stereo. Past it, a file that can play as it is does so. */
const LARGEST_OPTIONAL_COPY_BYTES = 256 * 1024 ** 2;
/** Players read a WAV's size as a signed number. */
const LARGEST_COPY_BYTES = 2 ** 31 - 1024;

/** Mono is doubled: Chromium gives it an output stream of its own, whose delay would open a gap at a join. */
const copyChannelsOf = ({ channelCount }: Measurement): number => Math.max(2, channelCount);

const dataBytesOf = (measured: Measurement): number => measured.length * copyChannelsOf(measured) * 2;

/** The gain that a track will have, and how much of it goes into a playback copy (null for no copy). */
export function planGain(
  stream: AudioStream,
  measured: Measurement,
): { gainDb: number; copyGainDb: number | null } {
  const gainDb = normalisationGainDb(peakDbfsOf(measured.peak));
  const wouldHelp = gainDb > 0 || stream.plays === 'roughly' || measured.channelCount === 1;
  if (stream.plays !== 'never' && !(wouldHelp && dataBytesOf(measured) <= LARGEST_OPTIONAL_COPY_BYTES)) {
    // A player's volume can only turn down.
    return { gainDb: Math.min(0, gainDb), copyGainDb: null };
  }
  if (dataBytesOf(measured) > LARGEST_COPY_BYTES) throw new Refusal('tooLarge');
  // Float samples can lie so far over full scale that the largest cut would still leave them clipping.
  return { gainDb, copyGainDb: Math.min(gainDb, -20 * Math.log10(measured.peak)) };
}

/** A 16-bit WAV with the gain in its samples, which every player plays and seeks exactly. */
export async function* renderPlaybackCopy(
  { sampleRate }: AudioStream,
  measured: Measurement,
  gainDb: number,
  checkpoint: Checkpoint,
): AsyncIterable<Uint8Array> {
  const channelCount = copyChannelsOf(measured);
  yield wavHeader(
    wavFormatChunk({ codec: WAV_CODEC.integer, channelCount, sampleRate, sampleBytes: 2 }),
    dataBytesOf(measured),
  );
  for await (const step of inSteps(measured.samples(), measured.length, checkpoint)) {
    // A mix of joined MP3s can turn from stereo to mono on the way.
    const channels = Array.from({ length: channelCount }, (_, channel) => step[channel] ?? step[0]!);
    yield toPcm16(channels, amplitudeOf(gainDb));
  }
}
