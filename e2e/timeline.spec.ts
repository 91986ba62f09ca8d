import type { Page } from '@playwright/test';

import { aMoment, aTrack, aWedding } from '../src/__tests__/support/fixtures';
import { PHONE, TABLET } from './support/browser';
import { centre, DRAG_STEPS, dragByMouse, handle } from './support/dragging';
import { swipe, TOUCH_PHONE } from './support/finger';
import { openWith } from './support/seed';
import {
  addMoment,
  button,
  chooseTypicalOrder,
  createWedding,
  field,
  goBack,
  openTab,
  row,
} from './support/steps';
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

test.describe('with a finger', () => {
  test.use(TOUCH_PHONE);
  const HOLD_MS = 600;

  const scrollToEnd = async (page: Page, last: string) =>
    expect(async () => {
      await swipe(page, { x: 200, y: 540 }, { x: 0, y: -380 });
      await expect(row(page, last)).toBeInViewport({ ratio: 1, timeout: 100 });
    }).toPass();

  async function drag(page: Page, name: string, onto: string) {
    await handle(page, name).click({ trial: true });
    const [from, to] = [await centre(handle(page, name)), await centre(handle(page, onto))];
    await swipe(page, from, { x: 0, y: to.y - from.y }, HOLD_MS);
  }

  test('a flick scrolls, even from a number, and a card that is only held stays put', async ({ page }) => {
    await openWith(page, [weddingOf(numbered('Part', 12))]);
    await swipe(page, handle(page, 'Part 3'), { x: 0, y: -300 });
    await expect(row(page, 'Part 6')).toBeInViewport();
    await swipe(page, handle(page, 'Part 5'), { x: 0, y: 0 }, HOLD_MS);
    await expect(button(page, 'Undo')).toBeDisabled();
    await row(page, 'Part 5').tap();
    await expect(button(page, 'Add Tracks')).toBeVisible();
  });

  test('a card lands where it is dropped, after an earlier drag and a scroll', async ({ page }) => {
    await createWedding(page);
    await chooseTypicalOrder(page, 'Ceremony and reception');
    await drag(page, 'Prelude', 'Processional');
    await expect.poll(async () => (await order(page)).slice(0, 2)).toEqual(['Processional', 'Prelude']);
    await scrollToEnd(page, 'Last song');
    expect((await order(page)).slice(0, 2)).toEqual(['Processional', 'Prelude']);
    await drag(page, 'Party', 'Speeches');
    const end = async () => (await order(page)).slice(8, 11);
    await expect.poll(end).toEqual(['Party', 'Speeches', 'First dance']);
    await button(page, 'Undo').tap();
    await expect.poll(end).toEqual(['Speeches', 'First dance', 'Party']);
  });

  test('a track lands where it is dropped far down a long list, after the rows above it have changed height', async ({
    page,
  }) => {
    const tracks = numbered('Song', 40).map((title) => aTrack({ title }));
    await openWith(page, [aWedding({ moments: [aMoment({ tracks })] })]);
    await row(page, 'Entrance').tap();
    await drag(page, 'Song 1', 'Song 4');
    await expect.poll(async () => (await order(page))[3]).toBe('Song 1');
    await row(page, 'Song 2,').tap();
    await field(page, 'Start trim').fill('0:45');
    await button(page, 'Save').tap();
    await drag(page, 'Song 3', 'Song 4');
    await expect.poll(async () => (await order(page)).slice(1, 4)).toEqual(['Song 4', 'Song 3', 'Song 1']);
    await scrollToEnd(page, 'Song 40');
    await drag(page, 'Song 40', 'Song 38');
    await expect.poll(async () => (await order(page)).slice(-3)).toEqual(['Song 40', 'Song 38', 'Song 39']);
  });
});

test('a sweep over the list after a drop moves nothing, on a page too busy to be idle', async ({ page }) => {
  await page.addInitScript('window.requestIdleCallback = () => 0');
  await openWith(page, [weddingOf(numbered('Part', 4))]);
  await dragByMouse(page, 'Part 1', 'Part 2');
  await expect.poll(async () => (await order(page))[0]).toBe('Part 2');
  await page.mouse.move(200, 100);
  await page.mouse.down();
  await page.mouse.move(200, 400, { steps: DRAG_STEPS });
  await page.mouse.up();
  await page.waitForTimeout(1500);
  expect((await order(page))[0]).toBe('Part 2');
});

test('a card thrown past the first lands first', async ({ page }) => {
  await openWith(page, [weddingOf(numbered('Part', 4))]);
  await handle(page, 'Part 3').hover();
  await page.mouse.down();
  await page.waitForTimeout(300);
  const { x, y } = await centre(handle(page, 'Part 3'));
  for (const to of [y - 10, y - 20, 120]) await page.mouse.move(x, to);
  await page.waitForTimeout(300);
  await page.mouse.up();
  await expect.poll(async () => (await order(page))[0]).toBe('Part 3');
});

test('a name stops at 40 characters, and is kept', async ({ page }) => {
  await openWith(page, [weddingOf(['Entrance'])]);
  await row(page, 'Entrance').click();
  await field(page, 'Moment name').clear();
  await field(page, 'Moment name').pressSequentially('x'.repeat(45));
  await goBack(page);
  expect(await order(page)).toEqual(['x'.repeat(40)]);
});

test('a tablet keeps the running order beside the open moment, and typing outlasts a rotation', async ({
  page,
}) => {
  await page.setViewportSize(TABLET);
  await openWith(page, [weddingOf(['Prelude', 'Entrance'])]);
  for (const name of ['Prelude', 'Entrance']) {
    await row(page, name).click();
    await expect(field(page, 'Moment name')).toHaveValue(name);
  }
  await field(page, 'Moment name').fill('Vows');
  await expect(row(page, 'Vows')).toBeInViewport();
  await button(page, 'Add moment').click();
  await field(page, 'Moment name').fill('Cake');
  await page.setViewportSize(PHONE);
  await button(page, 'Save').click();
  await goBack(page);
  expect(await order(page)).toEqual(['Prelude', 'Vows', 'Cake']);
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

test('a moment of 3,000 tracks draws only the rows near the screen, with its settings a tap away', async ({
  page,
}) => {
  const tracks = numbered('Song', 3000).map((title) => aTrack({ title }));
  await openWith(page, [aWedding({ moments: [aMoment({ tracks })] })]);
  await row(page, 'Entrance').click();
  await expect(row(page, 'Song 1,')).toBeInViewport();
  expect((await order(page)).length).toBeLessThan(100);
  await openTab(page, 'Moment settings');
  await expect(button(page, 'Longer crossfade')).toBeInViewport();
  await button(page, 'Longer crossfade').click();
  await expect(page.getByRole('img', { name: 'Song 1 blends into Song 2 over 1 s' })).toBeVisible();
});
