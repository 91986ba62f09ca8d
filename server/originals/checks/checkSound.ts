import { MPEGDecoder } from 'mpg123-decoder';

import { peakOf } from '../synthesise';
import { TAIL_SECONDS } from '../timing';

export interface Sound {
  channelData: Float32Array[];
  sampleRate: number;
}

interface SoundReport {
  peakDbfs: number;
  averageDbfs: number;
  problems: string[];
}

/** The app aims every track's peak at -3 dBFS, and can lower a track more cheaply than raise it. */
const PEAK_DBFS = { lowest: -3, highest: -1.5 };
/** An MP3 is padded to whole frames at both ends. */
const LENGTH_TOLERANCE_MS = 100;
const SILENCE_DBFS = -60;
const DROPOUT_SECONDS = 0.5;

const toDbfs = (level: number): number => 20 * Math.log10(level);

export async function decodeMp3(mp3: Uint8Array): Promise<Sound> {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const sound = decoder.decode(mp3);
  decoder.free();
  return sound;
}

export function checkSound(sound: Sound, listedMs: number): SoundReport {
  const [left = new Float32Array()] = sound.channelData;
  const peakDbfs = toDbfs(peakOf(sound.channelData));
  const averageDbfs = toDbfs(Math.sqrt(left.reduce((sum, sample) => sum + sample * sample, 0) / left.length));
  const durationMs = Math.round((left.length / sound.sampleRate) * 1000);
  const problems = findDropouts(left, sound.sampleRate).map(
    (seconds) => `drops out at ${seconds.toFixed(1)} s`,
  );
  if (peakDbfs >= 0) problems.push('clips');
  if (!(peakDbfs >= PEAK_DBFS.lowest && peakDbfs <= PEAK_DBFS.highest)) {
    problems.push(`peaks at ${peakDbfs.toFixed(1)} dBFS`);
  }
  if (Math.abs(durationMs - listedMs) > LENGTH_TOLERANCE_MS) {
    problems.push(`lasts ${durationMs} ms but is listed at ${listedMs} ms`);
  }
  return { peakDbfs, averageDbfs, problems };
}

/** Where each silence starts, in seconds, leaving out the last chord's decay. */
function findDropouts(samples: Float32Array, sampleRate: number): number[] {
  const silence = 10 ** (SILENCE_DBFS / 20);
  const longest = Math.round(DROPOUT_SECONDS * sampleRate);
  const starts: number[] = [];
  let quiet = 0;
  for (let index = 0; index < samples.length - TAIL_SECONDS * sampleRate; index++) {
    quiet = Math.abs(samples[index] ?? 0) < silence ? quiet + 1 : 0;
    if (quiet === longest) starts.push((index + 1 - quiet) / sampleRate);
  }
  return starts;
}
