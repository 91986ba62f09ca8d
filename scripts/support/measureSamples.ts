import { measure, type Measurement } from '../../src/music/import/measuring/measure';
import { createCheckpoint } from '../../src/music/import/pacing';

/** Import's own measuring, of audio that is decoded already. */
export function measureSamples(channels: Float32Array[], sampleRate: number): Promise<Measurement> {
  async function* decode(): AsyncIterable<Float32Array[]> {
    yield channels;
  }
  const length = channels[0]?.length ?? 0;
  return measure({ length, channelCount: channels.length, sampleRate, decode }, createCheckpoint());
}
