import type { Page } from '@playwright/test';
import { zipSync } from 'fflate';

import { storedAudioPaths } from './support/importing';
import {
  addMoment,
  answerDialog,
  button,
  createWedding,
  goBack,
  importFiles,
  openBackups,
  openTab,
  row,
} from './support/steps';
import { expect, test } from './support/test';
import { wavTone } from './support/tones';

async function addMomentAndReturn(page: Page, name: string) {
  await addMoment(page, name);
  await goBack(page);
}

/** Leaves localStorage without room for one more character. */
const fillLocalStorage = (page: Page) =>
  page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch {
        // Too much: half of it is tried next.
      }
    }
  });

for (const isFull of [false, true]) {
  test(`two tabs keep each other's edits${isFull ? ' when localStorage is full' : ''}`, async ({
    page,
    context,
  }) => {
    await createWedding(page);
    if (isFull) await fillLocalStorage(page);
    const second = await context.newPage();
    await second.goto('/');
    await expect(button(second, 'Add moment')).toBeVisible();

    await Promise.all([addMomentAndReturn(page, 'Entrance'), addMomentAndReturn(second, 'Signing')]);
    await expect(row(page, 'Signing')).toBeVisible();
    await expect(row(second, 'Entrance')).toBeVisible();

    await second.close();
    await page.reload();
    await expect(row(page, 'Entrance')).toBeVisible();
    await expect(row(page, 'Signing')).toBeVisible();
  });
}

test('a failed write is shown, and the edit is saved once storage works again', async ({ page }) => {
  await createWedding(page);
  const mend = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new Error('I/O error');
    };
    return () => (Storage.prototype.setItem = setItem);
  });
  await addMomentAndReturn(page, 'Entrance');
  const banner = page.getByText('Your last change is not saved yet');
  await expect(banner).toBeVisible();

  await mend.evaluate((run) => void run());
  await expect(banner).toBeHidden();
  await page.reload();
  await expect(row(page, 'Entrance')).toBeVisible();
});

test('a wedding that cannot be read offers its latest backup', async ({ page }) => {
  await createWedding(page);
  await addMomentAndReturn(page, 'Entrance');
  await page.reload();
  await openBackups(page);
  await expect(button(page, 'Restore as copy').first()).toBeVisible();
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('wedding:')) localStorage.setItem(key, '{"ver');
  });

  await page.reload();
  await expect(page.getByText("“Our Day” can't be read")).toBeVisible();
  await button(page, 'Restore latest backup').click();
  await expect(row(page, 'Entrance')).toBeVisible();
});

test("a song that another tab's Redo needs outlives this tab's launch and Storage", async ({
  page,
  context,
}) => {
  await createWedding(page);
  await addMoment(page, 'Entrance');
  const { name, buffer } = wavTone({ title: 'Canon', seconds: 6 });
  await importFiles(page, [
    { name: 'Album.zip', mimeType: 'application/zip', buffer: Buffer.from(zipSync({ [name]: buffer })) },
  ]);
  await button(page, 'Undo').click();

  const second = await context.newPage();
  await second.goto('/');
  await openTab(second, 'Settings');
  await button(second, 'Storage').click();
  async function removeUnused() {
    await button(second, 'Remove unused music').click();
    await answerDialog(second, 'Remove unused music');
  }
  await removeUnused();
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  expect(await storedAudioPaths(second)).not.toEqual([]);

  await page.close();
  await removeUnused();
  await expect.poll(() => storedAudioPaths(second)).toEqual([]);
});
