import { createMp3Encoder } from 'wasm-media-encoders';

import { performScore } from './performScore';
import { readVoices } from './readVoices';
import { peakOf, SAMPLE_RATE, synthesise, type Stereo } from './synthesise';
import { durationMsOf, TAIL_SECONDS } from './timing';

export type BitRate = 64 | 96 | 128 | 160 | 192 | 256 | 320;

/** The encoder lowers the level a little, which leaves the decoded peak near -2.5 dBFS. */
const PEAK_BEFORE_ENCODING_DBFS = -2.2;
const FADE_SECONDS = TAIL_SECONDS / 2;

/** Plays an ABC score into a constant-bit-rate MP3. It takes seconds of CPU, so a server calls it in a worker. */
export async function renderScore(
  abc: string,
  bitRate: BitRate = 160,
  peakDbfs = PEAK_BEFORE_ENCODING_DBFS,
): Promise<Buffer> {
  const voices = readVoices(abc);
  const sound = await synthesise(performScore(voices), durationMsOf(voices));
  master(sound, peakDbfs);
  return encode(sound, bitRate);
}

function master(sound: Stereo, peakDbfs: number): void {
  const peak = peakOf(sound);
  if (!(peak > 0)) throw new Error('The score makes no sound');
  const gain = 10 ** (peakDbfs / 20) / peak;
  for (const channel of sound) {
    for (let index = 0; index < channel.length; index++) {
      const fade = Math.min(1, (channel.length - index) / (FADE_SECONDS * SAMPLE_RATE));
      channel[index] = (channel[index] ?? 0) * gain * fade * fade;
    }
  }
}

async function encode(sound: Stereo, bitrate: BitRate): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  encoder.configure({ sampleRate: SAMPLE_RATE, channels: 2, bitrate });
  const parts: Buffer[] = [];
  // The encoder reuses the memory that it returns, so each part is copied.
  for (let start = 0; start < sound[0].length; start += SAMPLE_RATE) {
    parts.push(Buffer.from(encoder.encode(sound.map((side) => side.subarray(start, start + SAMPLE_RATE)))));
  }
  return Buffer.concat([...parts, encoder.finalize()]);
}
