import type { Locator, Page } from '@playwright/test';

import { centre } from './dragging';

interface Point {
  x: number;
  y: number;
}

/** What a phone's bars leave of its screen, with a finger for a pointer. Give it to `test.use`. */
export const TOUCH_PHONE = { hasTouch: true, isMobile: true, viewport: { width: 390, height: 763 } };

const SWIPE_STEPS = 12;

/** Real touch events, which the browser itself turns into scrolls and clicks. */
async function fingerOn(page: Page) {
  const browser = await page.context().newCDPSession(page);
  return (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
}

/** Puts a finger down on a control or a point, moves it, and lifts it once it has come to rest. */
export async function swipe(page: Page, start: Locator | Point, by: Point, holdMs = 0): Promise<void> {
  if ('hover' in start) await start.click({ trial: true });
  const from = 'hover' in start ? await centre(start) : start;
  const touch = await fingerOn(page);
  await touch('touchStart', from);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= SWIPE_STEPS; step++) {
    const share = step / SWIPE_STEPS;
    await touch('touchMove', { x: from.x + by.x * share, y: from.y + by.y * share });
    await page.waitForTimeout(20);
  }
  await page.waitForTimeout(150);
  await touch('touchEnd');
}

/** Two taps in quick succession, the second a little off, on whatever lies there by then. */
export async function doubleTap(page: Page, control: Locator): Promise<void> {
  await control.click({ trial: true });
  const { x, y } = await centre(control);
  const touch = await fingerOn(page);
  // Sent without waiting for the page, whose slowness would otherwise stretch the time between them.
  const sent = [touch('touchStart', { x, y }), touch('touchEnd')];
  await new Promise((resolve) => setTimeout(resolve, 120));
  await Promise.all([...sent, touch('touchStart', { x: x + 5, y: y - 4 }), touch('touchEnd')]);
}
