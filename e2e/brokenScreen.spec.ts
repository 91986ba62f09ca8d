import { addMoment, button, createWedding, goLive, importFiles } from './support/steps';
import { expect, test } from './support/test';
import { wavTone } from './support/tones';

test('the music plays on through a broken Live Mode, and its controls come back', async ({ page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      if (!this.loop) window.music = this;
      return play.call(this);
    };
  });
  await createWedding(page);
  await addMoment(page, 'Entrance');
  await importFiles(page, [wavTone({ title: 'Tone', seconds: 60 })]);
  await goLive(page);
  await button(page, 'Play Entrance').click();
  await expect(button(page, 'Pause')).toBeVisible();

  // The clock on screen pads its seconds, so this breaks the next render.
  await page.evaluate(() => {
    window.padStart = String.prototype.padStart;
    Object.assign(String.prototype, { padStart: undefined });
  });
  await expect(button(page, 'Try again')).toBeVisible();
  const position = () => page.evaluate(() => window.music.currentTime);
  const brokenAt = await position();
  await expect.poll(position).toBeGreaterThan(brokenAt + 1);

  await page.evaluate(() => void Object.assign(String.prototype, { padStart: window.padStart }));
  await button(page, 'Try again').click();
  await button(page, 'Pause').click();
  await expect.poll(() => page.evaluate(() => window.music.paused)).toBe(true);
});
