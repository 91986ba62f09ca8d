import type { Page } from '@playwright/test';

import { aMoment, aTrack, aWedding } from '../src/__tests__/support/fixtures';
import { TABLET } from './support/browser';
import { centre, DRAG_STEPS, handle } from './support/dragging';
import { doubleTap, TOUCH_PHONE } from './support/finger';
import { savedTracks } from './support/importing';
import { openWith } from './support/seed';
import { addMoment, button, field, goBack, row, shown } from './support/steps';
import { expect, test } from './support/test';

test.use(TOUCH_PHONE);

const songs = (count: number) =>
  Array.from({ length: count }, (_, index) => aTrack({ title: `Song ${index + 1}`, durationMs: 240_000 }));
const parts = (count: number, fields = {}) =>
  Array.from({ length: count }, (_, index) =>
    aMoment({ name: `Part ${index + 1}`, tracks: songs(4), ...fields }),
  );
const titles = async (page: Page) => (await savedTracks(page)).map(({ title }) => title);

async function openParty(page: Page, count: number) {
  await openWith(page, [aWedding({ moments: [aMoment({ name: 'Party', tracks: songs(count) })] })]);
  await row(page, 'Party').tap();
}

/** Gives a function that adds a song to the party from a second tab. */
async function secondTab(page: Page) {
  const other = await page.context().newPage();
  await other.goto('/');
  await row(other, 'Party').tap();
  await button(other, 'Options for Song 2').tap();
  await button(other, 'Copy to a moment').tap();
  await page.bringToFront();
  return () => button(other, 'Party, This moment').dispatchEvent('click');
}

test.describe('on a device with a 24-hour clock', () => {
  test.use({ locale: 'en-GB' });

  test('the countdown and five full cards with their times are on the first screen', async ({ page }) => {
    const moments = parts(8, {
      lastsMin: 90,
      loopMode: 'moment',
      crossfadeSec: 4,
      matchLoudness: true,
      volumeDb: -6,
    });
    moments[0].startsAt = '18:30';
    await openWith(page, [aWedding({ date: '2099-09-23', moments })]);
    for (const part of [
      shown(page, /days to go$/),
      shown(page, '18:30'),
      shown(page, '00:30'),
      row(page, 'Part 5'),
    ])
      await expect(part).toBeInViewport({ ratio: 1 });
    await expect(row(page, 'Part 5')).toHaveAccessibleName(/about 00:30, After midnight/);
  });
});

test('a new card comes into view, after its neighbour or at the end of a long day', async ({ page }) => {
  await openWith(page, [aWedding({ moments: parts(40) })]);
  await button(page, 'Options for Part 6').tap();
  await button(page, 'Add after this').tap();
  await field(page, 'Moment name').fill('Reading');
  await page.getByRole('switch', { name: 'No music here' }).tap();
  await doubleTap(page, button(page, 'Save'));
  await expect(button(page, 'Reading, No music here')).toBeInViewport({ ratio: 1 });

  await addMoment(page, 'Last song');
  await goBack(page);
  await expect(row(page, 'Last song')).toBeInViewport({ ratio: 1 });
});

test('a tap on a toast dismisses it, and does not reach Shuffle', async ({ page }) => {
  await openParty(page, 4);
  const shuffle = await centre(button(page, 'Shuffle'));
  await button(page, 'Options for Song 4').tap();
  await button(page, 'Remove track').tap();
  await shown(page, 'Removed “Song 4”.').waitFor();
  await page.touchscreen.tap(shuffle.x, shuffle.y);
  await expect(shown(page, 'Removed “Song 4”.')).toBeHidden({ timeout: 1500 });
  await button(page, 'Undo').tap();
  await expect(shown(page, 'Undid removing “Song 4”.')).toBeVisible();
});

test('typing goes on through a ninth song and a turn of the tablet', async ({ page }) => {
  const upright = { width: TABLET.height, height: TABLET.width };
  await page.setViewportSize(upright);
  await openParty(page, 8);
  const addSong = await secondTab(page);
  await field(page, 'Note for Live Mode').tap();
  await page.keyboard.type('After ');
  await addSong();
  await shown(page.getByRole('main'), /^9 tracks/).waitFor();
  await page.keyboard.type('the cake');
  await expect(field(page, 'Note for Live Mode')).toHaveValue('After the cake');

  for (const [name, size, begun, rest] of [
    ['Starts at', TABLET, '9.3', '0pm'],
    ['Moment name', upright, 'Dan', 'cing'],
  ] as const) {
    await field(page, name).clear();
    await page.keyboard.type(begun, { delay: 50 });
    await page.setViewportSize(size);
    await expect(page.getByRole('tab', { name: 'Moment settings' })).toBeVisible({
      visible: size === upright,
    });
    await page.keyboard.type(rest);
  }
  await expect(row(page, 'Dancing')).toHaveAccessibleName(/9:30 PM/);
  await goBack(page);
  await expect(page.getByRole('img', { name: 'The day to scale. Dancing: 36 min' })).toBeVisible();
});

test('a drag goes on when a song arrives', async ({ page }) => {
  await openParty(page, 3);
  const addSong = await secondTab(page);
  const to = await centre(handle(page, 'Song 3'));
  await handle(page, 'Song 1').hover();
  await page.mouse.down();
  await page.mouse.move(to.x, to.y - 80, { steps: DRAG_STEPS });
  await addSong();
  await shown(page, /^4 tracks/).waitFor();
  await page.mouse.move(to.x, to.y, { steps: DRAG_STEPS });
  await page.mouse.up();
  await expect.poll(() => titles(page)).toEqual(['Song 2', 'Song 3', 'Song 1', 'Song 2']);
  await expect(button(page, 'Options for Song 2')).toHaveCount(2);
});

test('two whole songs show on a small phone, and on a phone held sideways', async ({ page }) => {
  await openParty(page, 9);
  for (const [width, height] of [
    [320, 568],
    [844, 390],
  ]) {
    await page.setViewportSize({ width, height });
    for (const part of [field(page, 'Starts at'), row(page, 'Song 2'), button(page, 'Add Tracks')])
      await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test('the Timeline keeps its cards and its place under each editor, to the end of the day', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openWith(page, [aWedding({ moments: parts(16) })]);
  for (let number = 8; number <= 16; number += 2) {
    const card = await row(page, `Part ${number},`).elementHandle();
    await card.tap();
    await field(page, 'Lasts about').fill('90');
    await goBack(page);
    await expect(row(page, `Part ${number},`)).toBeInViewport();
    expect(await card.isVisible(), `card ${number} was not drawn afresh`).toBe(true);
  }
});
