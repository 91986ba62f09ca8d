import { expect } from '@playwright/test';
import { buildWedding } from './support/liveSteps';
import { countChanges, findRamp, fullLevel, levelsOf, toDbfs } from './support/sound';
import { expectNear, test } from './support/soundTest';
import { button, goLive } from './support/steps';
import { wavTone } from './support/tones';

/** Makes Chromium as strict as an iPhone, without the few seconds' grace that WebKit allows after a tap. */
const IPHONE_RULES = `{
  const media = HTMLMediaElement.prototype;
  const { load, play } = media;
  const unlocked = new WeakSet();
  const noteTap = (element) => window.event?.isTrusted && event.type === 'click' && unlocked.add(element);
  media.load = function () {
    noteTap(this);
    load.call(this);
  };
  media.play = function () {
    noteTap(this);
    return unlocked.has(this) ? play.call(this) : Promise.reject(new DOMException('No tap', 'NotAllowedError'));
  };
  Object.defineProperty(media, 'volume', { get: () => 1, set() {} });
  Object.defineProperty(navigator, 'vendor', { value: 'Apple Computer, Inc.' });
  Object.defineProperty(navigator, 'audioSession', { value: { type: 'auto' } });
}`;

test.beforeEach(({ page }) => page.addInitScript(IPHONE_RULES));

test('where volume is ignored, tracks peak at -3 dBFS, cross over 2 s and fade out in 3 s', async ({
  page,
  studio,
}) => {
  const files = [
    wavTone({ title: 'First', seconds: 4, hz: 1000, peakDbfs: -0.5 }),
    wavTone({ title: 'Second', seconds: 30, hz: 2000, peakDbfs: -1 }),
  ];
  await buildWedding(page, [{ name: 'Entrance', files, crossfadeSec: 2, fadeOutSec: 3 }]);
  await goLive(page);
  const recording = await studio.record(async () => {
    await button(page, 'Play Entrance').click();
    await page.waitForTimeout(5500);
    await button(page, 'Fade Out').click();
    await page.waitForTimeout(3500);
  });

  const [first, second] = [1000, 2000].map((hz) => levelsOf(recording, hz));
  for (const levels of [first, second]) expect(toDbfs(fullLevel(levels))).toBeCloseTo(-3, 0);
  expectNear(findRamp(first, 'fall').lengthMs, 2000);
  expectNear(findRamp(second, 'rise').lengthMs, 2000);
  expectNear(findRamp(second, 'fade').lengthMs, 3000);
  expect(await page.evaluate('navigator.audioSession.type')).toBe('playback');
});

test('a loop plays on untouched, also when Resume after a reload was the only tap', async ({
  page,
  studio,
}) => {
  const files = [wavTone({ title: 'Loop', seconds: 1.2, hz: 1000, endHz: 2000 })];
  await buildWedding(page, [{ name: 'Dinner', files, loops: true, fadeOutSec: 2 }]);
  await goLive(page);
  await button(page, 'Play Dinner').click();
  await page.waitForTimeout(2000);
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeEnabled();
  await page.reload();
  const recording = await studio.record(async () => {
    await button(page, 'Resume').click();
    await page.waitForTimeout(12_000);
  });

  // Nine seams, which is more than there are elements.
  expect(countChanges(levelsOf(recording, 1000), levelsOf(recording, 2000))).toBeGreaterThanOrEqual(18);
  await expect(button(page, 'Pause')).toBeVisible();
});
