import type { Page } from '@playwright/test';
import { buildWedding } from './support/liveSteps';
import { addMoment, answerDialog, button, goLive, openTab } from './support/steps';
import { expect, test } from './support/test';
import { wavTone } from './support/tones';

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
    /1 of 2/,
    /Pause/,
    /Fade Out/,
    /Next Moment/,
    /Back to/,
    /Lower music/,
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

test('a slow double tap on a dialog’s button does not reach the controls beneath it', async ({ page }) => {
  await page.clock.install();
  await twoMoments(page);
  await goLive(page);
  const play = await button(page, 'Play Entrance').boundingBox();
  await button(page, 'Next Moment').click();
  await page.clock.pauseAt(Date.now() + 5000);
  await button(page.getByRole('alertdialog'), 'Next Moment').click();
  await page.clock.runFor(550);
  await page.mouse.click(play.x + 20, play.y + 20);
  await page.clock.resume();
  await expect(button(page, 'Play Signing')).toBeEnabled();
});

test('a clicker’s keys press the bold button, whatever was last tapped', async ({ page }) => {
  await twoMoments(page);
  await goLive(page);
  await button(page, 'Play Entrance').click();
  await expect(button(page, 'Pause')).toBeEnabled();
  await page.keyboard.press('Space');
  await expect(page.getByText('Fading out')).toBeVisible();
  await expect(button(page, 'Play Signing')).toBeEnabled();
  await page.keyboard.press('PageDown');
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeEnabled();
  await page.keyboard.press('ArrowDown');
  await expect(button(page, 'Pause')).toBeVisible();
});

test('a clicker confirms and cancels Ask before fading, and its other keys stop nothing', async ({
  page,
}) => {
  const dialog = page.getByRole('alertdialog');
  const click = (key: string) => page.clock.runFor(1100).then(() => page.keyboard.press(key));
  await page.clock.install();
  await twoMoments(page);
  await openTab(page, 'Go Live');
  await page.getByRole('switch', { name: 'Ask before fading' }).click();
  await button(page, 'Start Live Mode').click();
  await button(page, 'Play Entrance').click();
  // The browser acts on a key, as it does on F5 by reloading, unless the page has cancelled it.
  const reachesBrowser = (key: string) =>
    dispatchEvent(new KeyboardEvent('keydown', { key, cancelable: true }));
  for (const key of ['F5', '.', 'b']) expect(await page.evaluate(reachesBrowser, key), key).toBe(false);
  for (const back of ['PageUp', 'ArrowLeft', 'ArrowUp', 'Escape']) {
    await click('ArrowRight');
    await expect(button(dialog, 'Fade Out')).toHaveCSS('background-color', 'rgb(251, 191, 36)');
    await click(back);
    await expect(dialog).toBeHidden();
  }
  await click('Space');
  await click('Space');
  await expect(page.getByText('Fading out')).toBeVisible();
});

test('a press on the first button during a fade is answered, and starts nothing', async ({ page }) => {
  await twoMoments(page);
  await goLive(page);
  const first = await button(page, 'Play Entrance').boundingBox();
  await button(page, 'Play Entrance').click();
  await button(page, 'Fade Out').click();
  await page.mouse.click(first.x + first.width / 2, first.y + first.height / 2, { clickCount: 3 });
  await expect(page.getByText('Still fading. Wait for 0, or press Silence now.')).toBeVisible();
  await expect(page.getByText('Ready to play')).toBeVisible();
});

test('a wake lock that is refused at a tap too is reported, until it is given', async ({ page }) => {
  await page.addInitScript(`navigator.wakeLock.request = async () => {
    if (!window.allowsLock || !window.event) throw new DOMException('', 'NotAllowedError');
    return { release() {} };
  }`);
  await twoMoments(page);
  await goLive(page);
  await page.reload();
  await button(page, 'Play Entrance').click();
  await expect(page.getByText(/^Screen may lock/)).toBeVisible();
  await page.evaluate('allowsLock = true');
  await button(page, 'Pause').click();
  await expect(page.getByText(/^Screen may lock/)).toBeHidden();
});

test('two moments that are swapped are each played once', async ({ page }) => {
  await twoMoments(page);
  await goLive(page);
  for (const name of ['Signing', 'Entrance']) {
    await button(page, 'Running order').click();
    await button(page, name).click();
    await answerDialog(page, 'Go to moment');
    await button(page, `Play ${name}`).click();
    await expect(page.getByTestId('elapsed')).not.toHaveText('0:00');
    await button(page, 'Fade Out').click();
  }
  await expect(page.getByText('All moments played')).toBeVisible();
});

test('a second tab leaves the first one playing, and can take over', async ({ page, context }) => {
  const notice = 'Live Mode is open in another tab';
  await twoMoments(page);
  await goLive(page);
  await button(page, 'Play Entrance').click();
  await expect(page.getByTestId('elapsed')).toHaveText(/0:0[2-9]/);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(notice)).toBeVisible();
  await button(second, 'Leave it there').click();
  await button(second, 'Rehearse').first().click();
  await expect(second.getByText(notice)).toBeVisible();
  await button(second, 'Leave it there').click();
  await openTab(second, 'Go Live');
  await button(second, 'Sound check').click();
  await expect(second.getByRole('status').getByText(notice)).toBeVisible();
  await expect(button(second, 'Sound check')).toBeVisible();
  await button(second, 'Start Live Mode').click();
  await answerDialog(second, 'Start again');
  await expect(second.getByText(notice)).toBeVisible();
  await expect(button(page, 'Pause')).toBeEnabled();

  await button(second, 'Take over').click();
  await expect(page.getByText(notice)).toBeVisible();
  await expect(button(second, 'Resume')).toBeEnabled();
  await expect(second.getByTestId('elapsed')).toHaveText(/0:(0[2-9]|[1-5]\d)/);
  await button(page, 'Leave it there').click();
  await second.reload();
  await expect(button(second, 'Resume')).toBeEnabled();
});

test('a rehearsal’s seek bar moves the music', async ({ page }) => {
  await twoMoments(page);
  await button(page, 'Rehearse').first().click();
  await button(page, 'Play Entrance').click();
  await page.getByRole('slider', { name: 'Position in the moment' }).click();
  await expect(page.getByTestId('elapsed')).toHaveText(/0:3\d/);
  await button(page, 'Exit').click();
  await expect(button(page, 'Add moment')).toBeVisible();
});

test('a reload in Live Mode asks first, and comes back paused where it was', async ({ page }) => {
  await twoMoments(page);
  await goLive(page);
  await button(page, 'Play Entrance').click();
  await expect(page.getByTestId('elapsed')).toHaveText(/0:0[3-9]/);
  await Promise.all([page.waitForEvent('dialog').then((question) => question.accept()), page.reload()]);
  await expect(page.getByTestId('elapsed')).toHaveText(/0:0[2-9]/);
  await button(page, 'Resume').click();
  await expect(page.getByTestId('elapsed')).toHaveText(/0:1\d/);
});

test('Go Live names its wedding, and lists problems without blocking', async ({ page }) => {
  await twoMoments(page);
  await addMoment(page, 'Vows');
  await openTab(page, 'Go Live');
  const sheet = page.getByRole('dialog', { name: 'Go Live' });
  await expect(sheet).toContainText('Our Day');
  await expect(sheet).toContainText('“Vows” has no music.');
  await expect(button(page, 'Sound check')).toBeInViewport({ ratio: 1 });
  await button(page, 'Sound check').click();
  await expect(button(page, 'Stop sound check')).toBeVisible();
  await button(page, 'Start Live Mode').click();
  await expect(button(page, 'Play Entrance')).toBeEnabled();
});
