// Imports every file that an expected.json lists through the real screen, compares the result, and plays it.
// Usage: npm run check:audio-files -- FOLDER
import { chromium, expect, type Page } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, parse, resolve } from 'node:path';

import { sectionOf } from '../../src/playback/section';
import { launchOptions, PHONE } from '../support/browser';
import { chooseFiles, savedTracks, storedAudioPaths, watchPlayers, whatPlays } from '../support/importing';
import { startServer } from '../support/server';
import { addMoment, button, createWedding, goBack, row } from '../support/steps';

interface Expected {
  file: string;
  outcome: 'import' | 'refuse';
  cause?: string;
  durationMs: number;
  peakDbfs: number | null;
  gainDb: number;
  title: string | null;
  artist: string | null;
  sampleRate?: number;
}

const TOLERANCE = { durationMs: 200, gainDb: 0.3, playedMs: 5 };
/** Below this, a step of the 16-bit copy is more than the tolerance. */
const QUIETEST_COMPARED_DBFS = -60;
const CAUSES: Record<string, RegExp> = {
  empty: /” is empty/,
  'not-audio': /” is .*not audio/,
  'too-short': /at least 1 second/,
  incomplete: /” is incomplete/,
  protected: /” is copy-protected/,
  'other-format': /not supported/,
};

function expectNear(what: string, actual: number, expected: number, tolerance: number): void {
  if (!(Math.abs(actual - expected) <= tolerance)) throw new Error(`${what} is ${actual}, not ${expected}`);
}

async function checkRefusal(page: Page, expected: Expected): Promise<string> {
  const message = await page.getByRole('alert').innerText();
  expect(message).toContain(expected.file);
  expect(message).toMatch(CAUSES[expected.cause ?? ''] ?? /./);
  expect(await savedTracks(page)).toEqual([]);
  expect(await storedAudioPaths(page)).toEqual([]);
  return message.replace(/^[^“]*/, '');
}

async function checkImport(page: Page, expected: Expected): Promise<string> {
  const [refusal] = await page.getByRole('alert').allInnerTexts();
  if (refusal) throw new Error(`refused: ${refusal}`);
  await expect.poll(() => savedTracks(page)).toHaveLength(1);
  const [track] = await savedTracks(page);
  expect(track.title).toBe((expected.title ?? parse(expected.file).name).normalize().replace(/\s+/g, ' '));
  expect(track.artist).toBe(expected.artist ?? '');
  expectNear('the duration', track.durationMs, expected.durationMs, TOLERANCE.durationMs);
  const shownGain = /, ([+-]?[\d.]+) dB/.exec(await row(page, track.title).getAttribute('aria-label'))?.[1];
  expectNear('the gain shown', Number(shownGain), expected.gainDb, TOLERANCE.gainDb);

  await row(page, track.title).click();
  await button(page, 'Preview').click();
  const playing = await whatPlays(page, { sampleRate: expected.sampleRate });
  // The player is given a cut of an MP3, which begins at its first sound.
  const isCut = (await storedAudioPaths(page)).some((stored) => stored.endsWith('.frames'));
  if (isCut) playing.durationMs += sectionOf(track, 'firstSound', 'file').fromMs;
  if (playing.durationMs < track.durationMs - TOLERANCE.playedMs) {
    throw new Error(`the player has ${playing.durationMs} ms of a track listed as ${track.durationMs} ms`);
  }
  expectNear('the player’s duration', playing.durationMs, track.durationMs, TOLERANCE.durationMs);
  if (expected.peakDbfs !== null && expected.peakDbfs > QUIETEST_COMPARED_DBFS) {
    expectNear('the peak played', playing.peakDbfs, expected.peakDbfs + expected.gainDb, TOLERANCE.gainDb);
  }
  await goBack(page);
  return `${track.durationMs} ms (the player has ${Math.round(playing.durationMs)}), ${track.gainDb} dB`;
}

async function checkFile(page: Page, path: string, expected: Expected): Promise<string> {
  await watchPlayers(page);
  await createWedding(page);
  await addMoment(page, 'Entrance');
  await button(page, 'Add Tracks').click();
  await chooseFiles(page, path);
  await page.getByRole('alert').or(button(page, 'Add Tracks')).first().waitFor({ timeout: 120_000 });
  return expected.outcome === 'refuse' ? checkRefusal(page, expected) : checkImport(page, expected);
}

async function main(folder: string): Promise<boolean> {
  const cases = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => basename(name) === 'expected.json')
    .flatMap((name) =>
      (JSON.parse(readFileSync(join(folder, name), 'utf8')) as Expected[]).map((expected) => ({
        expected,
        path: join(folder, dirname(name), expected.file),
      })),
    );
  const [server, browser] = await Promise.all([startServer(), chromium.launch(launchOptions)]);
  let passed = 0;
  for (const { expected, path } of cases) {
    const page = await browser.newPage({ baseURL: server.url, viewport: PHONE });
    page.setDefaultTimeout(20_000);
    try {
      console.log(`ok    ${expected.file}: ${await checkFile(page, path, expected)}`);
      passed += 1;
    } catch (error) {
      console.log(`WRONG ${expected.file}: ${error.message.replace(/\s+/g, ' ')}`);
    }
    await page.close();
  }
  await Promise.all([browser.close(), server.dispose()]);
  console.log(`\n${passed} of ${cases.length} files gave their expected outcome.`);
  return passed === cases.length && passed > 0;
}

if (process.argv.length !== 3) {
  console.error('Give one folder that holds audio files and their expected.json.');
  process.exit(2);
}
void main(resolve(process.argv[2])).then((isRight) => process.exit(isRight ? 0 : 1));
