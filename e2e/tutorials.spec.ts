import type { Page } from '@playwright/test';

import seconds from '../assets/tutorials/seconds.json';
import { aWedding } from '../src/__tests__/support/fixtures';
import { tutorialsText as text } from '../src/i18n/tutorials';
import { openWith } from './support/seed';
import { goBack, openTab, row, shown } from './support/steps';
import { expect, offlineTest, test } from './support/test';

async function openTutorials(page: Page) {
  await openWith(page, [aWedding()]);
  await openTab(page, 'Settings');
  await row(page, 'Tutorials').click();
}

offlineTest(
  'every tutorial plays, is under a minute and 1.5 MB, and has its captions as text',
  async ({ page }) => {
    await openTutorials(page);
    const video = page.locator('video');
    for (const [id, { title, captions }] of Object.entries(text.tutorials)) {
      await row(page, title).click();
      await expect
        .poll(() => video.evaluate((player: HTMLVideoElement) => player.currentTime))
        .toBeGreaterThan(0.5);
      const facts = await video.evaluate(async (player: HTMLVideoElement) => ({
        duration: player.duration,
        frames: player.getVideoPlaybackQuality().totalVideoFrames,
        bytes: (await (await fetch(player.src)).blob()).size,
      }));
      expect(Math.abs(facts.duration - seconds[id])).toBeLessThan(1);
      expect(facts.duration).toBeLessThan(60);
      expect(facts.frames).toBeGreaterThan(0);
      expect(facts.bytes).toBeLessThan(1_500_000);
      for (const caption of captions) await expect(shown(page, caption)).toBeVisible();

      const player = await video.elementHandle();
      await goBack(page);
      await expect.poll(() => player.evaluate(({ paused }: HTMLVideoElement) => paused)).toBe(true);
    }
  },
);

test.describe('with nothing stored for offline use', () => {
  for (const [lost, pattern] of [
    ['video', '**/*.mp4'],
    ['player', '**/TutorialVideo-*.js'],
  ]) {
    test(`a tutorial whose ${lost} cannot be fetched says so, and keeps its captions`, async ({ page }) => {
      await page.route(pattern, (route) => route.abort());
      await openTutorials(page);
      await row(page, text.tutorials.live.title).click();
      await expect(shown(page, text.failed)).toBeVisible();
      await expect(shown(page, text.tutorials.live.captions[0])).toBeVisible();
    });
  }
});
