import { amplitudeOf } from '../../../domain/audio/gain';
import { WAV_CODEC, wavFormatChunk, wavHeader } from '../formats/wavHeader';
import type { Measurement } from '../measuring/measure';
import { inSteps, type Checkpoint } from '../pacing';
import { Refusal } from '../refusal';
import { toPcm16 } from '../measuring/sampleLoops';

/** Players read a WAV's size as a signed number. */
const LARGEST_COPY_BYTES = 2 ** 31 - 1024;

/** A 16-bit WAV with the gain in its samples, which every player plays and seeks exactly. */
export async function* renderWavCopy(
  sampleRate: number,
  { length, channelCount, samples }: Measurement,
  gainDb: number,
  checkpoint: Checkpoint,
): AsyncIterable<Uint8Array> {
  const dataBytes = length * channelCount * 2;
  if (dataBytes > LARGEST_COPY_BYTES) throw new Refusal('tooLarge');
  yield wavHeader(
    wavFormatChunk({ codec: WAV_CODEC.integer, channelCount, sampleRate, sampleBytes: 2 }),
    dataBytes,
  );
  for await (const step of inSteps(samples(), length, checkpoint)) {
    // A mix of joined MP3s can turn from stereo to mono on the way.
    const channels = Array.from({ length: channelCount }, (_, channel) => step[channel] ?? step[0]!);
    yield toPcm16(channels, amplitudeOf(gainDb));
  }
}
