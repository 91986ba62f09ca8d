import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { listScores, readScoreFile } from '../server/originals/catalogue';
import { checkSound, decodeMp3 } from '../server/originals/checks/checkSound';
import { renderScore } from '../server/originals/renderScore';
import { normalisationGainDb } from '../src/domain/audio/gain';
import { measureSamples } from './support/measureSamples';
import { ROOT } from './support/run';

const IDS = ['air-on-the-g-string', 'bridal-chorus', 'canon-in-d', 'jesu-joy', 'wedding-march'];
const BIT_RATE = 64;
/** At this bit rate the encoder lowers the peak by up to 1 dB. */
const PEAK_BEFORE_ENCODING_DBFS = -1.5;
const FOLDER = join(ROOT, 'assets/demo');

async function renderDemo(): Promise<void> {
  const tracks: Record<string, object> = {};
  const waveforms: Record<string, number[]> = {};
  mkdirSync(FOLDER, { recursive: true });
  for (const { id, path, title, composer, durationMs } of listScores().filter(({ id }) => IDS.includes(id))) {
    const mp3 = await renderScore(readScoreFile(path).abc, BIT_RATE, PEAK_BEFORE_ENCODING_DBFS);
    const decoded = await decodeMp3(mp3);
    const peakDbfs = Number(checkSound(decoded, durationMs).peakDbfs.toFixed(2));
    // These files play as they are, with no boosted copy.
    if (normalisationGainDb(peakDbfs) > 0) throw new Error(`${id} peaks too low, at ${peakDbfs} dBFS`);
    writeFileSync(join(FOLDER, `${id}.mp3`), mp3);
    const { sound, waveform } = await measureSamples(decoded.channelData, decoded.sampleRate);
    tracks[id] = { title, artist: composer, durationMs, peakDbfs, sound };
    waveforms[id] = [...waveform];
    console.log(`${id}: ${mp3.length} bytes, peak ${peakDbfs} dBFS`);
  }
  writeFileSync(join(FOLDER, 'tracks.json'), `${JSON.stringify(tracks, null, 2)}\n`);
  writeFileSync(join(FOLDER, 'waveforms.json'), `${JSON.stringify(waveforms)}\n`);
}

void renderDemo();
