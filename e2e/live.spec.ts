import type { Page } from '@playwright/test';
import { buildWedding } from './support/liveSteps';
import { addMoment, answerDialog, button, field, goBack, goLive, openTab, row } from './support/steps';
import { expect, test } from './support/test';
import { wavTone } from './support/tones';

const SIZES = [
  [320, 568],
  [568, 320],
  [390, 844],
  [844, 390],
  [820, 1180],
  [1180, 820],
];
const MAIN_CONTROLS = [/^(Play|Pause|Resume)/, 'Fade Out', 'Next Moment'];
const LONG_NAME = 'Entrance of the bride and her attendants';
const LONG_NOTE =
  'Wait until the registrar nods and the doors at the back are fully open, then start. Fade once everybody has reached the front and is still.';

/** Lets a test do to the playing element what a call or a damaged file would. */
const KEEP_LAST_DECK = `{
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    if (!this.loop) window.lastDeck = this;
    return play.call(this);
  };
}`;

const music = (title: string, seconds = 60) => [wavTone({ title, seconds, rate: 8000 })];

async function twoMoments(page: Page) {
  await buildWedding(page, [
    { name: 'Entrance', files: music('Canon'), fadeOutSec: 3 },
    { name: 'Signing', files: music('Air') },
  ]);
}

test('Live Mode has no skip control, and Exit and the browser’s Back both ask first', async ({ page }) => {
  await twoMoments(page);
  await goLive(page);
  await button(page, 'Play Entrance').click();
  await expect(page.getByRole('button')).toHaveText([
    /Exit/,
    /Pause/,
    /Fade Out/,
    /Next Moment/,
    /Previous Moment/,
    /Restart/,
  ]);
  await expect(page.getByText(/skip/i)).toHaveCount(0);
  await page.goBack();
  await answerDialog(page, 'Cancel');
  await expect(button(page, 'Pause')).toBeVisible();
  await button(page, 'Exit').click();
  await answerDialog(page, 'Exit');
  await expect(button(page, 'Add moment')).toBeVisible();
});

test('a double tap on a dialog’s button does not reach the controls beneath it', async ({ page }) => {
  await twoMoments(page);
  await goLive(page);
  const play = await button(page, 'Play Entrance').boundingBox();
  await button(page, 'Next Moment').click();
  await page.waitForTimeout(500);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);
  await button(page.getByRole('alertdialog'), 'Next Moment').click();
  await page.mouse.click(play.x + 20, play.y + 20);
  await page.clock.resume();
  await expect(button(page, 'Play Signing')).toBeVisible();
});

test('a reload in Live Mode comes back paused where it was', async ({ page }) => {
  await twoMoments(page);
  await goLive(page);
  await button(page, 'Play Entrance').click();
  await expect(page.getByTestId('elapsed')).toHaveText(/0:0[3-9]/);
  await page.reload();
  await expect(page.getByTestId('elapsed')).toHaveText(/0:0[2-9]/);
  await button(page, 'Resume').click();
  await expect(page.getByTestId('elapsed')).toHaveText(/0:1\d/);
});

test('Go Live lists problems without blocking, and warns where the browser ignores volume', async ({
  page,
}) => {
  await page.addInitScript(
    'Object.defineProperty(HTMLMediaElement.prototype, "volume", { get: () => 1, set() {} })',
  );
  await twoMoments(page);
  await addMoment(page, 'Vows');
  await openTab(page, 'Go Live');
  const sheet = page.getByRole('dialog', { name: 'Go Live' });
  await expect(sheet).toContainText('This browser cannot fade');
  await expect(sheet).toContainText('“Vows” has no music.');
  await button(page, 'Sound check').click();
  await expect(button(page, 'Stop sound check')).toBeVisible();
  await button(page, 'Start Live Mode').click();
  await expect(button(page, 'Play Entrance')).toBeEnabled();
});

/** The texts that are off the screen or cut off from below. */
const clippedTexts = (page: Page) =>
  page.getByRole('main').evaluate((main) =>
    [...main.querySelectorAll('[dir=auto]')]
      .filter((text) => {
        const { bottom, right } = text.getBoundingClientRect();
        let limit = innerHeight;
        for (let box = text.parentElement; box; box = box.parentElement) {
          if (getComputedStyle(box).overflowY === 'hidden')
            limit = Math.min(limit, box.getBoundingClientRect().bottom);
        }
        return bottom > limit + 1 || right > innerWidth || text.scrollHeight > text.clientHeight + 8;
      })
      .map((text) => text.textContent),
  );

for (const [width, height] of SIZES) {
  test(`at ${width}x${height} every state fits, with the longest words, and no button moves`, async ({
    page,
  }, info) => {
    await page.addInitScript(KEEP_LAST_DECK);
    await buildWedding(page, [
      {
        name: LONG_NAME,
        files: music('Arrival of the Queen of Sheba, for string quartet', 28),
        fadeOutSec: 4,
      },
      { name: 'Signing', files: music('Air') },
    ]);
    await row(page, LONG_NAME).click();
    await field(page, /note/i).fill(LONG_NOTE);
    await goBack(page);
    await page.setViewportSize({ width, height });
    await goLive(page);

    const boxes = () =>
      Promise.all(MAIN_CONTROLS.map((name) => button(page.getByRole('main'), name).boundingBox()));
    await page.waitForTimeout(500);
    const atFirst = await boxes();
    expect(Math.min(...atFirst.flatMap((box) => [box.width, box.height]))).toBeGreaterThanOrEqual(72);
    async function check(state: string) {
      await page.waitForTimeout(500);
      await page.screenshot({ path: info.outputPath(`${state}.png`) });
      expect.soft(await clippedTexts(page), state).toEqual([]);
      expect(await boxes(), state).toEqual(atFirst);
    }

    await check('1-cued');
    await button(page, /^Play/).click();
    await check('2-playing');
    await button(page, 'Pause').click();
    await check('3-paused');
    await button(page, 'Resume').click();
    await page.waitForTimeout(500);
    await page.evaluate('lastDeck.pause()');
    await expect(page.getByText('Interrupted. Press Resume')).toBeVisible();
    await check('3-interrupted');
    await button(page, 'Resume').click();
    await page.waitForTimeout(500);
    await page.evaluate('lastDeck.dispatchEvent(new Event("error"))');
    await expect(page.getByText(/No more of this moment’s music will play/)).toBeVisible();
    await check('3-unplayable');
    await button(page, /^Play/).click();
    await page.waitForTimeout(500);
    await button(page, 'Fade Out').click();
    await check('4-fading');
    await expect(button(page, 'Play Signing')).toBeVisible();
    await check('5-faded');
    await button(page, 'Next Moment').click();
    await page.screenshot({ path: info.outputPath('6-dialog.png') });
    await answerDialog(page, 'Next Moment');
    await check('7-finished');
  });
}
