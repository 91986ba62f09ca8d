import type { Page } from '@playwright/test';

import { aMoment, aTrack, aWedding } from '../src/__tests__/support/fixtures';
import { centre } from './support/dragging';
import { doubleTap, swipe, TOUCH_PHONE } from './support/finger';
import { savedTracks } from './support/importing';
import { buildWedding } from './support/liveSteps';
import { openSource, publish } from './support/originals';
import { openWith } from './support/seed';
import { addMoment, button, createWedding, field, importFiles, row } from './support/steps';
import { expect, test } from './support/test';
import { wavTone } from './support/tones';

test.use(TOUCH_PHONE);

const slider = (page: Page, name: string) => page.getByRole('slider', { name });

async function openTrack(page: Page) {
  const tracks = [aTrack({ fadeInSec: 8, trimStartMs: 30_000 })];
  await openWith(page, [aWedding({ moments: [aMoment({ tracks })] })]);
  await row(page, 'Entrance').tap();
  await row(page, 'Canon').tap();
}

test.describe('a double tap', () => {
  test('on Save does not act on the next screen', async ({ page }) => {
    await openTrack(page);
    await field(page, 'Start trim').fill('0:45');
    await doubleTap(page, button(page, 'Save'));
    await expect(row(page, 'Canon')).toHaveAccessibleName(/^Canon, 2:15/);
    await expect(button(page, 'Add Tracks')).toBeVisible();
  });

  test('on Add adds the song once', async ({ page }) => {
    await openWith(page, [aWedding({ moments: [aMoment()] })]);
    await row(page, 'Entrance').tap();
    await openSource(page, 'Streaming library');
    await button(page, /^Allow/).tap();
    await doubleTap(page, button(page, /^Add (?!Tracks)/).first());
    await button(page, /^Add (?!Tracks)/)
      .nth(1)
      .tap();
    await expect.poll(async () => new Set((await savedTracks(page)).map(({ title }) => title)).size).toBe(2);
    expect(await savedTracks(page)).toHaveLength(2);
  });

  test('on Download does not cancel the download', async ({ page, server }) => {
    publish(server, wavTone({ title: 'Aisle Tone', seconds: 60 }));
    await openWith(page, [aWedding({ moments: [aMoment()] })]);
    await row(page, 'Entrance').tap();
    await openSource(page, 'Originals');
    await doubleTap(page, button(page, 'Download Aisle Tone'));
    await expect(button(page, 'Add Aisle Tone')).toBeVisible();
    expect(await savedTracks(page)).toEqual([]);
  });

  test('on Try demo opens its Timeline and nothing more', async ({ page }) => {
    await page.goto('/');
    await doubleTap(page, button(page, 'Try demo'));
    await expect(button(page, 'Close walkthrough')).toBeVisible();
    await expect(button(page, 'Add moment')).toBeVisible();
  });

  test('on a confirmation does not reach what lay beneath it', async ({ page }) => {
    await openTrack(page);
    await field(page, 'Start trim').fill('0:45');
    await button(page, 'Cancel').tap();
    await doubleTap(page, button(page, 'Discard'));
    await expect(row(page, 'Canon')).toHaveAccessibleName(/^Canon, 2:30/);
    await expect(button(page, 'Undo')).toBeDisabled();
  });

  test('that opens a sheet leaves it open, with the keyboard in its field', async ({ page }) => {
    await createWedding(page);
    await doubleTap(page, button(page, 'Add moment'));
    await expect(field(page, 'Moment name')).toBeFocused();
  });

  test('flips a switch once, and steps a stepper twice', async ({ page }) => {
    await openTrack(page);
    await doubleTap(page, button(page, 'Shorter fade-in'));
    await expect(slider(page, 'Fade-in length')).toHaveAttribute('aria-valuenow', '7');
    await doubleTap(page, page.getByRole('switch', { name: 'Loop this track' }));
    await expect(page.getByRole('switch', { name: 'Loop this track' })).toBeChecked();
  });
});

for (const [name, before, after] of [
  ['Fade-in length', '8', '2.5'],
  ['Start handle', '30', '0'],
]) {
  test(`a scroll that begins on "${name}" only moves the page, and a slide moves it`, async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 480 });
    await openTrack(page);
    const control = slider(page, name);
    await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const top = (await centre(control)).y;
    await swipe(page, control, { x: -25, y: -80 });
    expect((await centre(control)).y).toBeLessThan(top - 30);
    await expect(control).toHaveAttribute('aria-valuenow', before);

    await swipe(page, control, { x: -62, y: 12 });
    await expect(control).toHaveAttribute('aria-valuenow', after);
  });
}

test('a rehearsal’s seek bar ignores a scroll, and follows a slide', async ({ page }) => {
  await buildWedding(page, [
    { name: 'Entrance', files: [wavTone({ title: 'Canon', seconds: 300, rate: 8000 })] },
  ]);
  await button(page, 'Rehearse').first().click();
  await button(page, 'Play Entrance').click();
  const bar = slider(page, 'Position in the moment');
  await swipe(page, bar, { x: 3, y: -120 });
  await page.waitForTimeout(500);
  await expect(page.getByTestId('elapsed')).toHaveText(/^0:/);
  await swipe(page, bar, { x: 60, y: 0 });
  await expect(page.getByTestId('elapsed')).toHaveText(/^3:/);
});

test('a tap on a slider sets it', async ({ page }) => {
  await openTrack(page);
  await slider(page, 'Fade-in length').tap({ position: { x: 8, y: 22 } });
  await expect(slider(page, 'Fade-in length')).toHaveAttribute('aria-valuenow', '0.5');
});

test('rotation keeps typed text and a running preview', async ({ page }) => {
  const turn = () =>
    page.setViewportSize({ width: page.viewportSize().height, height: page.viewportSize().width });
  await page.setViewportSize({ width: 390, height: 844 });
  await createWedding(page);
  await addMoment(page, 'Entrance');
  await importFiles(page, [wavTone({ title: 'Canon', seconds: 90 })]);
  await row(page, 'Canon').tap();
  await field(page, 'Start trim').fill('0:0');
  await turn();
  await expect(field(page, 'Start trim')).toHaveValue('0:0');
  await field(page, 'Start trim').fill('0:05');
  await button(page, 'Preview').tap();
  await turn();
  await turn();
  await button(page, 'Stop preview').tap();
});
