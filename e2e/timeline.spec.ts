import type { Page } from '@playwright/test';

import { aMoment, aTrack, aWedding } from '../src/__tests__/support/fixtures';
import { centre, DRAG_STEPS, dragByMouse, handle } from './support/dragging';
import { openWith } from './support/seed';
import { addMoment, button, createWedding, goBack, row } from './support/steps';
import { expect, test } from './support/test';

const numbered = (noun: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${noun} ${index + 1}`);
const weddingOf = (names: string[]) => aWedding({ moments: names.map((name) => aMoment({ name })) });

/** The cards' names, top to bottom. */
function order(page: Page): Promise<string[]> {
  return button(page, /^Options for /).evaluateAll((buttons) =>
    buttons.map((each) => each.ariaLabel!.replace('Options for ', '')),
  );
}

async function swipe(page: Page, from: { x: number; y: number }, distance: number) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 0; step <= DRAG_STEPS; step++) {
    await page.waitForTimeout(step === 0 ? 200 : 20);
    const touchPoints = [{ x: from.x, y: from.y + (distance * step) / DRAG_STEPS }];
    await browser.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('moments that are added and dragged keep their order after a reload', async ({ page }) => {
  await createWedding(page);
  for (const name of ['Prelude', 'Entrance', 'Signing']) {
    await addMoment(page, name);
    await goBack(page);
  }
  await dragByMouse(page, 'Signing', 'Prelude');
  await expect.poll(() => order(page)).toEqual(['Signing', 'Prelude', 'Entrance']);
  await page.reload();
  await expect.poll(() => order(page)).toEqual(['Signing', 'Prelude', 'Entrance']);
});

test('drags land where they are dropped in a list that is scrolled', async ({ page }) => {
  await openWith(page, [weddingOf(numbered('Part', 12))]);
  await row(page, 'Part 8').evaluate((card) => card.scrollIntoView({ block: 'center' }));
  const middle = async () => (await order(page)).slice(5, 10).map((name) => Number(name.slice(5)));
  await dragByMouse(page, 'Part 7', 'Part 8');
  await expect.poll(middle).toEqual([6, 8, 7, 9, 10]);
  await dragByMouse(page, 'Part 7', 'Part 9');
  await expect.poll(middle).toEqual([6, 8, 9, 7, 10]);
  await dragByMouse(page, 'Part 7', 'Part 8');
  await expect.poll(middle).toEqual([6, 7, 8, 9, 10]);
});

test('a card held against the bottom edge scrolls the list and can be dropped at its end', async ({
  page,
}) => {
  await openWith(page, [weddingOf(numbered('Part', 12))]);
  await handle(page, 'Part 1').hover();
  await page.mouse.down();
  await page.waitForTimeout(200);
  const edge = await centre(button(page, 'Add moment'));
  await page.mouse.move(40, edge.y - 50, { steps: DRAG_STEPS });
  await expect(row(page, 'Part 12')).toBeInViewport({ ratio: 1 });
  await page.waitForTimeout(500);
  await page.mouse.up();
  await expect.poll(async () => (await order(page)).at(-1)).toBe('Part 1');
});

test('a click on a handle moves nothing and leaves the list usable', async ({ page }) => {
  await openWith(page, [weddingOf(numbered('Part', 12))]);
  await row(page, 'Part 6').evaluate((card) => card.scrollIntoView({ block: 'center' }));
  await handle(page, 'Part 5').click({ delay: 300 });
  await handle(page, 'Part 6').click();
  await row(page, 'Part 6').click();
  await goBack(page);
  await expect.poll(() => order(page)).toEqual(numbered('Part', 12));
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a finger drags from a handle, and scrolls from anywhere else', async ({ page }) => {
    await openWith(page, [weddingOf(numbered('Part', 12))]);
    const [first, second] = [await centre(handle(page, 'Part 1')), await centre(handle(page, 'Part 2'))];
    await swipe(page, first, second.y - first.y);
    await expect.poll(async () => (await order(page)).slice(0, 3)).toEqual(['Part 2', 'Part 1', 'Part 3']);
    await swipe(page, await centre(row(page, 'Part 3')), -400);
    await expect(row(page, 'Part 7')).toBeInViewport();
    expect((await order(page)).slice(0, 3)).toEqual(['Part 2', 'Part 1', 'Part 3']);
  });
});

test('a moment is reordered by keyboard alone', async ({ page }) => {
  await openWith(page, [weddingOf(['Prelude', 'Entrance'])]);
  await button(page, 'Options for Prelude').press('Enter');
  await button(page, 'Move down').press('Space');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await order(page)).toEqual(['Entrance', 'Prelude']);
});

test('dragged tracks and a dragged crossfade survive a reload', async ({ page }) => {
  const tracks = ['Air', 'Canon'].map((title) => aTrack({ title }));
  await openWith(page, [aWedding({ moments: [aMoment({ tracks })] })]);
  await row(page, 'Entrance').click();
  await dragByMouse(page, 'Air', 'Canon');
  await expect.poll(() => order(page)).toEqual(['Canon', 'Air']);

  const slider = page.getByRole('slider', { name: 'Crossfade' });
  await slider.hover({ position: { x: 10, y: 20 } });
  const middle = await centre(slider);
  await page.mouse.down();
  await page.mouse.move(middle.x, middle.y, { steps: 10 });
  await expect(page.getByRole('img', { name: 'Canon blends into Air over 5 s' })).toBeVisible();
  await page.mouse.up();
  await goBack(page);
  await expect(row(page, 'Entrance')).toHaveAccessibleName(/5:55.*Crossfade 5 s/);
  await page.reload();
  await row(page, 'Entrance').click();
  await expect(page.getByRole('img', { name: 'Canon blends into Air over 5 s' })).toBeVisible();
});

test('a moment of 3,000 tracks draws only the rows near the screen, with its settings on top', async ({
  page,
}) => {
  const tracks = numbered('Song', 3000).map((title) => aTrack({ title }));
  await openWith(page, [aWedding({ moments: [aMoment({ tracks })] })]);
  await row(page, 'Entrance').click();
  await expect(button(page, 'Longer crossfade')).toBeInViewport();
  await button(page, 'Longer crossfade').click();
  await expect(page.getByRole('img', { name: 'Song 1 blends into Song 2 over 1 s' })).toBeVisible();
  expect((await order(page)).length).toBeLessThan(100);
});
