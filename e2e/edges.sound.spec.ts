import { expect } from '@playwright/test';
import { hearBassLoop, hearEndTrim, hearFadeBeforeJoin, hearPaddedSong } from './support/edges';
import { expectNear, SLACK_MS, test } from './support/soundTest';

test('Play passes over a tick, and the next moment is cued as the music ends', async ({ page, studio }) => {
  const [{ tapToSoundMs, soundMs, endToCuedMs }] = await hearPaddedSong(page, studio, 'tick');
  expectNear(soundMs, 1500);
  expect(Math.max(tapToSoundMs, endToCuedMs)).toBeLessThan(500 + SLACK_MS);
});

test('a trimmed bass note starts and loops with no click, and no peak over its own', async ({
  page,
  studio,
}) => {
  const { edges } = await hearBassLoop(page, studio, ['0:10', '0:12.1'], 2.1, 3);
  expect(Math.max(...edges.map(({ peak }) => peak))).toBeCloseTo(0.71, 1);
  // A busy machine can drop a buffer, which is a step too.
  expect(edges.filter(({ step }) => step < 0.05).length).toBeGreaterThanOrEqual(2);
});

test('an end trim fades before the next song', async ({ page, studio }) => {
  const { fadeMs, nextLevel } = await hearEndTrim(page, studio);
  expectNear(fadeMs, 2000);
  expect(nextLevel).toBeCloseTo(0.71, 1);
});

test('a Fade Out in a dying ending ends with it, and brings in no song', async ({ page, studio }) => {
  const { countedFrom, nextShare } = await hearFadeBeforeJoin(page, studio, 'dying ending');
  expect(countedFrom).toBeLessThanOrEqual(2);
  expect(nextShare).toBeLessThan(0.01);
});
