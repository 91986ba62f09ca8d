// Finds which part of a song a recording holds, by cross-correlation with ffmpeg's decoding of the file.
import { execFileSync } from 'node:child_process';
import { SAMPLE_RATE, type Recording } from '../support/sound';

const SAMPLES_PER_MS = 8;
const STRIDE = SAMPLE_RATE / 1000 / SAMPLES_PER_MS;
const WINDOW_MS = 300;
const SEARCHED_SEC = 45;

const thinned = (samples: Float32Array): Float32Array =>
  Float32Array.from({ length: samples.length / STRIDE }, (_, index) =>
    samples.subarray(index * STRIDE, (index + 1) * STRIDE).reduce((sum, sample) => sum + sample),
  );

export function decodeSong(path: string): Float32Array {
  const options = [
    '-v',
    'error',
    '-i',
    path,
    '-t',
    `${SEARCHED_SEC}`,
    '-ac',
    '1',
    '-ar',
    `${SAMPLE_RATE}`,
    '-f',
    'f32le',
    '-',
  ];
  const bytes = execFileSync('ffmpeg', options, { maxBuffer: 2 ** 30 });
  return thinned(new Float32Array(new Uint8Array(bytes).buffer));
}

/** The time in the song of what is heard at `atMs` in the recording. NaN if that is not the song. */
export function songMsAt(song: Float32Array, { samples }: Recording, atMs: number): number {
  const from = Math.round((atMs * SAMPLE_RATE) / 1000);
  const heard = thinned(samples.subarray(from, from + (WINDOW_MS * SAMPLE_RATE) / 1000));
  const heardPower = heard.reduce((sum, sample) => sum + sample * sample, 0);
  let best = { likeness: 0.7, ms: NaN };
  for (let start = 0; start + heard.length <= song.length; start++) {
    let shared = 0;
    let power = 0;
    for (let index = 0; index < heard.length; index++) {
      shared += heard[index] * song[start + index];
      power += song[start + index] * song[start + index];
    }
    const likeness = shared / Math.sqrt(power * heardPower);
    if (likeness > best.likeness) best = { likeness, ms: start / SAMPLES_PER_MS };
  }
  return best.ms;
}
