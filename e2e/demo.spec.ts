import type { Page } from '@playwright/test';

import { axeViolations, expectUsable } from './support/access';
import { storedAudioPaths, watchPlayers, whatPlays } from './support/importing';
import { addMoment, answerDialog, button, field, goLive, openTab, shown } from './support/steps';
import { expect, offlineTest, test } from './support/test';

const demoFiles = (page: Page) => expect.poll(async () => (await storedAudioPaths(page, 'demo')).length);

async function tryDemo(page: Page) {
  await page.goto('/');
  await button(page, 'Try demo').click();
  await expect(shown(page, 'Demo wedding')).toBeVisible();
}

for (const [width, height] of [
  [320, 568],
  [568, 320],
]) {
  test(`at ${width}x${height} the walkthrough leads to a Fade Out and hides no control`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await tryDemo(page);
    expect(await axeViolations(page)).toEqual([]);
    await button(page, 'Next tip').click();
    await expect(shown(page, /crossfade can last/)).toBeVisible();
    await button(page, 'Next tip').click();
    await goLive(page);
    await button(page, 'Play Prelude').click();
    await expect(shown(page, /then tap Fade Out/)).toBeVisible();
    await expect(shown(page, '0:01')).toBeVisible();
    const before = await button(page, 'Fade Out').boundingBox();
    await button(page, 'Fade Out').click();

    const tip = await page.getByRole('complementary').boundingBox();
    const names = ['Exit', 'Entrance is next', 'Fade Out', 'Bring it back', 'Back to…', 'Silence now'];
    for (const control of [page.getByRole('timer'), ...names.map((name) => button(page, name))]) {
      await expect(control).toBeInViewport({ ratio: 0.99 });
      expect((await control.boundingBox()).y).toBeGreaterThanOrEqual(tip.y + tip.height);
    }
    expect(await button(page, 'Fade Out').boundingBox()).toEqual(before);
    await expect(button(page, 'Play Entrance')).toBeEnabled();
    await button(page, 'Exit').click();
    await answerDialog(page, 'Exit');
    await expect(shown(page, /Ask before fading/)).toBeVisible();
  });
}

offlineTest('once opened, the demo plays at -3 dBFS with the server stopped', async ({ page, server }) => {
  await watchPlayers(page);
  await tryDemo(page);
  await demoFiles(page).toBe(5);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await server.stop();
  await page.reload();
  await openTab(page, 'Readiness');
  await expect(shown(page, 'No issues')).toBeVisible();
  await goLive(page);
  await button(page, 'Play Prelude').click();
  expect((await whatPlays(page, { sampleRate: 24_000 })).peakDbfs).toBeCloseTo(-3, 0);
});

test('acceptance 12: exiting the demo removes its tracks and opens an empty form', async ({ page }) => {
  await tryDemo(page);
  await demoFiles(page).toBe(5);
  await button(page, 'Exit demo').click();
  await expect(field(page, 'Wedding name')).toHaveValue('');
  await expect(field(page, 'Wedding date')).toHaveValue('');
  await demoFiles(page).toBe(0);
  await page.reload();
  await openTab(page, 'Weddings');
  await expect(shown(page, 'No weddings yet')).toBeVisible();
});

test('an edited demo is kept as a wedding, and Settings opens a new one', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await tryDemo(page);
  await button(page, 'Close walkthrough').click();
  await addMoment(page, 'First dance');
  await button(page, 'Exit demo').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await expectUsable(page, 'keep the demo');
  await answerDialog(page, 'Keep my work');
  await field(page, 'Wedding name').fill('Ana & Bo');
  await button(page, 'Save').click();

  await openTab(page, 'Settings');
  await button(page, 'Practise with the demo').click();
  await expect(shown(page, 'Demo wedding')).toBeVisible();
  await button(page, 'Exit demo').click();
  await expect(button(page, /^Ana & Bo.*6 moments.*Active/)).toBeVisible();
  await demoFiles(page).toBe(5);
});
