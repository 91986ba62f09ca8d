import type { Page } from '@playwright/test';
import { buildWedding, timedPress, watchCountdown, type MomentSetup } from './support/liveSteps';
import { findRamp, fullLevel, lastSoundMs, levelsOf, toDbfs, type Recording } from './support/sound';
import { answerDialog, button, goLive, openTab, row } from './support/steps';
import { expectNear, SLACK_MS, test } from './support/soundTest';
import { expect } from './support/test';
import { mp3Tone, wavTone } from './support/tones';

async function buildCeremony(page: Page) {
  const quietWav = wavTone({ title: 'First', seconds: 7, hz: 1000, peakDbfs: -12 });
  const loudMp3 = await mp3Tone({ title: 'Second', seconds: 40, hz: 2000, peakDbfs: -1 });
  await buildWedding(page, [
    { name: 'Entrance', files: [quietWav, loudMp3], crossfadeSec: 4, fadeOutSec: 8 },
    { name: 'Signing', files: [wavTone({ title: 'Next', seconds: 10, hz: 3000 })] },
  ]);
}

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
      await button(page, name).waitFor({ state: 'hidden' });
      await button(page, name).waitFor();
    });
  expectNear(findRamp(levelsOf(await hear('Hear the crossfade'), 2000), 'rise').lengthMs, 4000);
  expectNear(findRamp(levelsOf(await hear('Hear the fade'), 2000), 'fade').lengthMs, 8000);
});

/** A tone's level as a share of full, in steps of 100 ms, each the middle one of its frames. */
function sharesOf(recording: Recording, hz: number): number[] {
  const levels = levelsOf(recording, hz);
  return Array.from({ length: Math.floor(levels.length / 20) }, (_, step) => {
    const middle = levels.slice(step * 20, (step + 1) * 20).sort((a, b) => a - b)[10];
    return middle / 10 ** (-3 / 20);
  });
}

const largestStep = (shares: number[]) =>
  Math.max(...shares.slice(1).map((share, index) => Math.abs(share - shares[index])));

async function play(page: Page, setup: Omit<MomentSetup, 'name'>) {
  await buildWedding(page, [{ name: 'Entrance', ...setup }]);
  await goLive(page);
  await button(page, 'Play Entrance').click();
  await expect(button(page, 'Pause')).toBeEnabled();
}

test('Bring it back and Lower music move the level smoothly, in an unbroken song', async ({
  page,
  studio,
}) => {
  await play(page, { files: [wavTone({ title: 'Tone', seconds: 60 })], fadeOutSec: 6 });
  const hear = async (there: string, ms: number, back: string) => {
    const recording = await studio.record(async () => {
      await button(page, there).click();
      await page.waitForTimeout(ms);
      await button(page, back).click();
      await page.waitForTimeout(2000);
    });
    const shares = sharesOf(recording, 1000);
    expect(shares.at(-1)).toBeCloseTo(1, 1);
    expect(largestStep(shares)).toBeLessThan(0.35);
    return Math.min(...shares);
  };
  const deepest = await hear('Fade Out', 3000, 'Bring it back');
  expect(deepest).toBeGreaterThan(0.15);
  expect(deepest).toBeLessThan(0.55);
  expect(toDbfs(await hear('Lower music', 1600, 'Raise music'))).toBeCloseTo(-15, 0);
});

test('a Fade Out takes its whole length across a crossfade', async ({ page, studio }) => {
  const files = [
    wavTone({ title: 'First', seconds: 6 }),
    wavTone({ title: 'Second', seconds: 40, hz: 2000 }),
  ];
  await play(page, { files, crossfadeSec: 2, fadeOutSec: 8 });
  const recording = await studio.record(async () => {
    await button(page, 'Fade Out').click();
    await page.getByText('All moments played').waitFor();
  });
  const [first, second] = [1000, 2000].map((hz) => levelsOf(recording, hz));
  expect(Math.max(...sharesOf(recording, 2000))).toBeGreaterThan(0.15);
  expectNear(
    findRamp(
      first.map((level, frame) => level + second[frame]),
      'fade',
    ).lengthMs,
    8000,
  );
});

test('Keep playing brings the song round with no hole', async ({ page, studio }) => {
  // Two pitches, since a tone that is crossfaded with itself can cancel out.
  const pitches = [1000, 2000];
  await play(page, { files: pitches.map((hz) => wavTone({ title: `${hz} Hz`, seconds: 4, hz })) });
  const recording = await studio.record(async () => {
    await button(page, 'Keep playing').click();
    await page.waitForTimeout(8000);
  });
  const [first, second] = pitches.map((hz) => sharesOf(recording, hz));
  expect(Math.min(...first.map((share, step) => share + second[step]))).toBeGreaterThan(0.5);
  await expect(button(page, 'Fade Out')).toBeEnabled();
});

test('the song carries on by itself after the browser’s audio process stops for 3 s', async ({
  page,
  studio,
}) => {
  await play(page, { files: [wavTone({ title: 'Tone', seconds: 60 })] });
  await expect(page.getByTestId('elapsed')).toHaveText('0:04');
  const devTools = await studio.browser.newBrowserCDPSession();
  const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
  const audio = processInfo.find(({ type }) => type.includes('Audio'));
  const recording = await studio.record(async () => {
    process.kill(audio.id, 'SIGSTOP');
    await page.waitForTimeout(3000).finally(() => process.kill(audio.id, 'SIGCONT'));
    await page.waitForTimeout(2500);
  });
  const shares = sharesOf(recording, 1000);
  expect([shares[15], shares.at(-1)]).toEqual([expect.closeTo(0, 1), expect.closeTo(1, 1)]);
  await expect(page.getByTestId('elapsed')).toHaveText(/0:(0[6-9]|1\d)/);
  await expect(button(page, 'Pause')).toBeEnabled();
});
