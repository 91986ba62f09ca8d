// Compressed files made by FFmpeg. What the player is given must match FFmpeg's own decoding, sample for sample.
import { execFileSync } from 'node:child_process';
import { readFileSync, truncateSync, statSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';

import { findFfmpeg } from '../scripts/support/programs';
import { chooseFiles, savedTracks, storedAudioPaths, storedBytes } from './support/importing';
import { addMoment, button, createWedding, row } from './support/steps';
import { expect, test } from './support/test';

const ffmpegPath = findFfmpeg();
test.skip(!ffmpegPath, 'needs FFmpeg');

const ffmpeg = (...args: string[]) =>
  execFileSync(ffmpegPath, ['-v', 'fatal', ...args], { maxBuffer: 2 ** 28 });
const decode = (path: string) =>
  new Float32Array(Uint8Array.from(ffmpeg('-i', path, '-f', 'f32le', '-')).buffer);
const peakOf = (samples: Float32Array) =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
const MP3_STEP_DB = 20 * Math.log10(2 ** 0.25);
const MUSIC = 'aevalsrc=0.3*sin(2*PI*440*t)*sin(t)+0.02*random(0)|0.25*sin(2*PI*441*t)*gt(sin(t)\\,0)';

function makeFile(name: string, options: string, seconds = 3): string {
  const path = test.info().outputPath(name);
  ffmpeg('-f', 'lavfi', '-i', `${MUSIC}:d=${seconds}`, '-metadata', 'title=Air', ...options.split(' '), path);
  return path;
}

test.beforeEach(async ({ page }) => {
  await createWedding(page);
  await addMoment(page, 'Entrance');
  await button(page, 'Add Tracks').click();
});

const KINDS: [kind: string, name: string, options: string, seconds?: number][] = [
  ['variable-rate MP3 long enough for three slices', 'a.mp3', '-q:a 4', 45],
  ['MP3 of the lowest rate, whose frames lean far back', 'a.mp3', '-ar 8000 -ac 1 -b:a 8k', 70],
  ['AAC named as an MP3', 'a.mp3', '-f ipod -aac_pns 0'],
  ['AAC too long to decode at once', 'a.m4a', '-aac_coder fast -aac_pns 0 -ar 96000', 170],
  ['16-bit Apple Lossless', 'a.m4a', '-c:a alac -sample_fmt s16p'],
  ['24-bit Apple Lossless', 'a.m4a', '-c:a alac -sample_fmt s32p -ar 96000'],
  ['uncompressed Apple Lossless', 'a.m4a', '-c:a alac -compression_level 0'],
  ['5.1 Apple Lossless in fragments', 'a.m4a', '-c:a alac -ac 6 -movflags empty_moov -frag_duration 1000000'],
  ['ADPCM WAV', 'a.wav', '-c:a adpcm_ms'],
  ['µ-law AIFF-C', 'a.aiff', '-c:a pcm_mulaw'],
];

for (const [kind, name, options, seconds] of KINDS) {
  test(`${kind} plays as FFmpeg decodes it, at -3 dBFS`, async ({ page }) => {
    const path = makeFile(name, options, seconds);
    await chooseFiles(page, path);
    await expect(row(page, 'Air')).toBeVisible({ timeout: 60_000 });
    const [{ durationMs, gainDb }] = await savedTracks(page);
    expect(Math.abs(durationMs - (seconds ?? 3) * 1000)).toBeLessThan(25);

    const copyPath = (await storedAudioPaths(page)).find((stored) => stored.includes('.play.'));
    const copy = test.info().outputPath(basename(copyPath));
    writeFileSync(copy, await storedBytes(page, copyPath, 8_000_044));
    const [played, decoded] = [copy, path].map(decode);
    // An MP3 is raised in whole steps, and the player turns down what is over.
    const inCopyDb = copyPath.endsWith('.mp3') ? Math.ceil(gainDb / MP3_STEP_DB) * MP3_STEP_DB : gainDb;
    const gain = 10 ** (inCopyDb / 20);
    expect(played.length).toBeGreaterThan(100_000);
    expect(peakOf(played.map((sample, index) => sample - decoded[index] * gain))).toBeLessThan(0.0005);
    expect(20 * Math.log10(peakOf(decoded)) + gainDb).toBeCloseTo(-3, 1);
  });
}

test('cut-off and copy-protected files are refused by name', async ({ page }) => {
  const paths = [
    makeFile('cut.mp3', '-b:a 128k'),
    makeFile('cut.m4a', '-movflags faststart'),
    makeFile('bought.m4a', '-c:a aac'),
  ];
  for (const path of paths.slice(0, 2)) truncateSync(path, statSync(path).size >> 1);
  writeFileSync(paths[2], readFileSync(paths[2], 'latin1').replace('mp4a', 'drms'), 'latin1');
  await chooseFiles(page, paths);
  await expect(page.getByRole('alert')).toHaveText([
    /“bought.m4a” is copy-protected/,
    /“cut.mp3” is incomplete/,
    /“cut.m4a” is incomplete/,
  ]);
});
