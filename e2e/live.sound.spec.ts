import type { Page } from '@playwright/test';
import { PHONE } from './support/browser';
import { buildWedding, timedPress, watchCountdown } from './support/liveSteps';
import { openStudio, type Studio } from './support/recorder';
import { findRamp, fullLevel, lastSoundMs, levelsOf, toDbfs } from './support/sound';
import { answerDialog, button, goLive, openTab, row } from './support/steps';
import { expect, test as base } from './support/test';
import { mp3Tone, wavTone } from './support/tones';

/** Wide enough for a busy machine. `npm run bench` holds the close tolerances. */
const SLACK_MS = 250;

const test = base.extend<{ studio: Studio }>({
  studio: async ({}, provide) => {
    const studio = await openStudio();
    await provide(studio);
    await studio.close();
  },
  page: async ({ studio, baseURL, watchErrors }, provide) => {
    const page = await studio.browser.newPage({ baseURL, viewport: PHONE });
    watchErrors(page.context());
    await provide(page);
  },
});

async function buildCeremony(page: Page) {
  const quietWav = wavTone({ title: 'Quiet', seconds: 7, hz: 1000, peakDbfs: -12 });
  const loudMp3 = await mp3Tone({ title: 'Loud', seconds: 40, hz: 2000, peakDbfs: -1 });
  await buildWedding(page, [
    { name: 'Entrance', files: [quietWav, loudMp3], crossfadeSec: 4, fadeOutSec: 8 },
    { name: 'Signing', files: [wavTone({ title: 'Next', seconds: 10, hz: 3000 })] },
  ]);
}

const expectNear = (actualMs: number, expectedMs: number) =>
  expect(Math.abs(actualMs - expectedMs)).toBeLessThan(SLACK_MS);

test('after a reload, both tracks peak at -3 dBFS, cross over 4 s, and fade out in 8 s to a silent cue', async ({
  page,
  studio,
}) => {
  await buildCeremony(page);
  await page.reload();
  await goLive(page);
  let shown = [];
  const recording = await studio.record(async () => {
    await button(page, 'Play Entrance').click();
    await page.waitForTimeout(9000);
    const countdown = await watchCountdown(page);
    await timedPress(page, 'Fade Out');
    shown = await countdown();
    await page.waitForTimeout(1500);
  });

  const [first, second, next] = [1000, 2000, 3000].map((hz) => levelsOf(recording, hz));
  expect(Math.abs(toDbfs(fullLevel(first)) + 3)).toBeLessThan(0.3);
  expect(Math.abs(toDbfs(fullLevel(second)) + 3)).toBeLessThan(0.3);
  const [fall, rise, fade] = [findRamp(first, 'fall'), findRamp(second, 'rise'), findRamp(second, 'fade')];
  expectNear(fall.endMs - rise.startMs, 4000);
  expectNear(fall.lengthMs, 4000);
  expectNear(rise.lengthMs, 4000);
  expectNear(fade.lengthMs, 8000);
  expect(shown.map((figure) => figure.shown).join('')).toBe('876543210');
  expectNear(shown.at(-1).at - recording.startedAt, fade.endMs);
  expect(lastSoundMs(recording)).toBeLessThan(fade.endMs + SLACK_MS);
  expect(next.filter((level) => level > 0.3)).toEqual([]);
  await expect(button(page, 'Play Signing')).toBeEnabled();
});

test('with Ask before fading on, the music is untouched under the dialog and after Cancel', async ({
  page,
  studio,
}) => {
  await buildWedding(page, [
    { name: 'Entrance', files: [wavTone({ title: 'Tone', seconds: 40 })], fadeOutSec: 2 },
  ]);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Ask before fading' }).click();
  await goLive(page);
  await button(page, 'Play Entrance').click();
  await page.waitForTimeout(1000);
  const recording = await studio.record(async () => {
    await button(page, 'Fade Out').click();
    await page.waitForTimeout(1000);
    await answerDialog(page, 'Cancel');
    await page.waitForTimeout(2000);
  });
  const levels = levelsOf(recording, 1000);
  const steady = levels.filter((level) => Math.abs(toDbfs(level) + 3) < 0.1);
  expect(steady.length / levels.length).toBeGreaterThan(0.95);
});

test('"Hear the crossfade" and "Hear the fade" play what Live Mode will', async ({ page, studio }) => {
  await buildCeremony(page);
  await row(page, 'Entrance').click();
  const hear = (name: string) =>
    studio.record(async () => {
      await button(page, name).click();
      await page.waitForTimeout(12_000);
    });
  expectNear(findRamp(levelsOf(await hear('Hear the crossfade'), 2000), 'rise').lengthMs, 4000);
  expectNear(findRamp(levelsOf(await hear('Hear the fade'), 2000), 'fade').lengthMs, 8000);
});
