import type { Page } from '@playwright/test';

import { axeViolations } from './support/access';
import { savedTracks, watchPlayers, whatPlays } from './support/importing';
import { addMoment, button, createWedding, field, importFiles, row } from './support/steps';
import { expect, test } from './support/test';
import { wavTone } from './support/tones';

test.beforeEach(async ({ page }) => {
  await watchPlayers(page);
  await createWedding(page);
  await addMoment(page, 'Entrance');
  await importFiles(page, [wavTone({ title: 'Canon', seconds: 180 })]);
  await row(page, 'Canon').click();
});

/** Drags a handle by a share of the waveform's width. */
async function drag(page: Page, name: string, share: number) {
  const handle = page.getByRole('slider', { name });
  await handle.hover();
  const [{ x, y, width, height }, wave] = [
    await handle.boundingBox(),
    await page.getByTestId('scrubber').boundingBox(),
  ];
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + wave.width * share, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

test('a start trim of 0:45 with an end trim of 0:30 blocks saving with the trim error', async ({ page }) => {
  await field(page, 'Start trim').fill('0:45');
  await field(page, 'End trim').fill('0:30');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/The start trim must come before the end trim/);
  expect(await savedTracks(page)).toMatchObject([{ trimStartMs: 0, trimEndMs: 180_000 }]);

  await field(page, 'End trim').fill('1:30');
  await button(page, 'Save').click();
  await expect(row(page, 'Canon')).toHaveAccessibleName(/^Canon, 0:45, .*Trimmed/);
});

test('the handles follow a drag and the arrow keys, and cannot cross', async ({ page }) => {
  await drag(page, 'Start handle', 0.25);
  await expect(field(page, 'Start trim')).toHaveValue('0:45');
  await drag(page, 'End handle', -0.9);
  await expect(field(page, 'End trim')).toHaveValue('0:46');
  await page.getByRole('slider', { name: 'End handle' }).press('ArrowRight');
  await expect(field(page, 'End trim')).toHaveValue('0:47');
  await button(page, 'Use whole track').click();
  await expect(field(page, 'End trim')).toHaveValue('3:00');
});

test('the preview plays the unsaved section, and stops at its end', async ({ page }) => {
  await field(page, 'Start trim').fill('1:00');
  await field(page, 'End trim').fill('1:06');
  await button(page, 'Preview').click();
  const { positionMs } = await whatPlays(page);
  expect(positionMs).toBeGreaterThanOrEqual(60_000);
  expect(positionMs).toBeLessThan(66_000);
  await expect(button(page, 'Preview')).toBeVisible();
});

test('the editor has no accessibility faults', async ({ page }) => {
  await page.getByRole('switch', { name: 'Fade in' }).click();
  expect(await axeViolations(page)).toEqual([]);
});

test('a click on the waveform plays from there, also where a handle covers it', async ({ page }) => {
  const wave = await page.getByTestId('scrubber').boundingBox();
  await page.getByTestId('scrubber').click();
  expect(Math.abs((await whatPlays(page)).positionMs - 91_000)).toBeLessThan(2500);
  await expect(page.getByTestId('playhead')).toHaveText(/^1:3\d\.\d$/);
  await button(page, 'Stop preview').click();
  await button(page, 'Start here').click();
  await expect(field(page, 'Start trim')).toHaveValue(/^1:3\d/);

  await page.mouse.click(wave.x + wave.width - 10, wave.y + 40);
  await expect(page.getByTestId('playhead')).toHaveText(/^2:5\d/);
});

test('the waveform, its ending, the play button and the times are all in sight, at every size', async ({
  page,
}) => {
  await field(page, 'End trim').fill('1:30');
  for (const [width, height] of [
    [320, 568],
    [390, 763],
    [844, 390],
    [1180, 820],
  ]) {
    await page.setViewportSize({ width, height });
    const parts = [
      page.getByTestId('scrubber'),
      page.getByText('Fades out over 5 s'),
      button(page, 'Preview'),
    ];
    for (const part of [...parts, field(page, 'End trim')]) await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test('Save with a blank title says why, wherever the page is scrolled to', async ({ page }) => {
  await field(page, 'Title').fill('');
  await page.getByTestId('scrubber').scrollIntoViewIfNeeded();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Give the track a title' })).toBeInViewport();
});
