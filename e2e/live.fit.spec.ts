import type { Page } from '@playwright/test';
import { buildWedding } from './support/liveSteps';
import { answerDialog, button, field, goBack, goLive, row } from './support/steps';
import { expect, test } from './support/test';
import { wavTone } from './support/tones';

const NOTCH = { top: 44, bottom: 34, left: 0, right: 0 };
const NOTCH_ASIDE = { top: 0, bottom: 21, left: 47, right: 47 };
const CASES = [
  { width: 320, height: 568, insets: NOTCH },
  { width: 320, height: 568, isLarge: true },
  { width: 568, height: 320 },
  { width: 390, height: 844, insets: NOTCH },
  { width: 390, height: 844, isLarge: true },
  { width: 844, height: 390, insets: NOTCH_ASIDE },
  { width: 820, height: 1180 },
  { width: 1180, height: 820, isLarge: true },
];
const MAIN_CONTROLS = [/^(Play|Pause|Resume)|is next$/, 'Fade Out', /^(Next Moment|Bring it back)/];
const LONG_NAME = 'Entrance of the bride and her attendants';
const LONG_NOTE =
  'Wait until the registrar nods and the doors at the back are fully open, then start. Fade once everybody has reached the front and is still.';

/** Lets a test do to the playing element what a call would. */
const KEEP_LAST_DECK = `{
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    if (!this.loop) window.lastDeck = this;
    return play.call(this);
  };
}`;

/** The header then shows a warning. */
const REFUSE_WAKE_LOCK = `navigator.wakeLock.request = () => Promise.reject(new DOMException('', 'NotAllowedError'))`;

const music = (title: string, seconds = 60) => [wavTone({ title, seconds, rate: 8000 })];

/** A browser has no system text size, and react-native-web always reports 1. This reports a phone's largest. */
async function useLargeText(page: Page) {
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll('fontScale:1,', 'fontScale:2,'),
    });
  });
}

/** The texts that are off the screen or cut off. The next moment and the header's warning may end in an ellipsis. */
const clippedTexts = (page: Page) =>
  page.getByRole('main').evaluate((main) =>
    [...main.querySelectorAll('[dir=auto]')]
      .filter((text) => {
        const { bottom, right } = text.getBoundingClientRect();
        let limit = innerHeight;
        for (let box = text.parentElement; box; box = box.parentElement) {
          if (getComputedStyle(box).overflowY !== 'visible')
            limit = Math.min(limit, box.getBoundingClientRect().bottom);
        }
        const hasLostLines =
          getComputedStyle(text).overflowY !== 'visible' && text.scrollHeight > text.clientHeight + 8;
        const isShortened = hasLostLines && !text.closest('[data-testid=next], [role=alert], button');
        return bottom > limit + 1 || right > innerWidth || isShortened;
      })
      .map((text) => text.textContent),
  );

const smallestType = (page: Page) =>
  page
    .getByRole('main')
    .evaluate((main) =>
      Math.min(
        ...[...main.querySelectorAll('[dir=auto]')]
          .filter(({ textContent }) => /\w/.test(textContent))
          .map((text) => parseFloat(getComputedStyle(text).fontSize)),
      ),
    );

for (const { width, height, insets, isLarge } of CASES) {
  test(`at ${width}x${height}, ${insets ? 'with a notch, ' : ''}${isLarge ? 'in large text, ' : ''}with the longest words, every state fits and no button moves`, async ({
    page,
  }) => {
    await page.addInitScript(KEEP_LAST_DECK);
    await page.addInitScript(REFUSE_WAKE_LOCK);
    if (isLarge) await useLargeText(page);
    await buildWedding(page, [
      {
        name: LONG_NAME,
        files: [...music('Arrival of the Queen of Sheba, for string quartet'), ...music('Canon')],
        fadeOutSec: 4,
      },
      { name: 'Signing', files: music('Air') },
    ]);
    for (const name of [LONG_NAME, 'Signing']) {
      await row(page, name).click();
      await field(page, /note/i).fill(LONG_NOTE);
      await goBack(page);
    }
    await page.setViewportSize({ width, height });
    if (insets)
      await (
        await page.context().newCDPSession(page)
      ).send('Emulation.setSafeAreaInsetsOverride', { insets });
    // The app starts at this size, so nothing is measured while a resize is still arriving.
    await page.reload();
    await goLive(page);

    const boxes = () =>
      Promise.all(MAIN_CONTROLS.map((name) => button(page.getByRole('main'), name).boundingBox()));
    await expect(button(page, /^Play/)).toBeEnabled();
    const atFirst = await boxes();
    expect(Math.min(...atFirst.flatMap((box) => [box.width, box.height]))).toBeGreaterThanOrEqual(72);
    if (width === 320)
      await expect(page.getByText('Restart')).toHaveCSS('font-size', isLarge ? '16px' : '14px');
    async function check(state: string) {
      if (process.env.SCREENSHOTS)
        await page.screenshot({
          path: `${process.env.SCREENSHOTS}/${width}/live${isLarge ? ' large' : ''} ${state}.png`,
        });
      expect.soft(await clippedTexts(page), state).toEqual([]);
      await expect.poll(boxes, state).toEqual(atFirst);
      if (Math.min(width, height) >= 390) expect(await smallestType(page), state).toBeGreaterThanOrEqual(16);
    }

    await check('1-cued');
    await button(page, /^Play/).click();
    await expect(button(page, 'Keep playing')).toBeVisible();
    await check('2-playing');
    await button(page, 'Pause').click();
    await check('3-paused');
    await button(page, 'Resume').click();
    await button(page, 'Keep playing').click();
    await page.evaluate('lastDeck.pause()');
    await expect(page.getByText('Interrupted. Press Resume')).toBeVisible();
    await check('3-interrupted');
    await button(page, 'Resume').click();
    await button(page, 'Fade Out').click();
    await check('4-fading');
    await expect(button(page, 'Play Signing')).toBeEnabled();
    await check('5-faded');
    await button(page, 'Next Moment').click();
    await answerDialog(page, 'Next Moment');
    await check('6-finished');
  });
}
