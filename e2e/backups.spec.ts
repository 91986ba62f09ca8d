import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { pickFiles } from './support/picker';
import {
  addMoment,
  answerDialog,
  button,
  createWedding,
  goBack,
  goLive,
  importFiles,
  openBackups,
  row,
} from './support/steps';
import { expect, test } from './support/test';
import { wavTone } from './support/tones';

async function createTwoMoments(page: Page, name: string) {
  await createWedding(page, name);
  await addMoment(page, 'Entrance');
  await goBack(page);
  await addMoment(page, 'Signing');
}

async function deleteOpenMoment(page: Page) {
  await button(page, 'Delete moment').click();
  await answerDialog(page, 'Delete moment');
  await expect(button(page, 'Add moment')).toBeVisible();
}

const backupMarked = (page: Page, trigger: string) => page.getByRole('group').filter({ hasText: trigger });

const restoreFromFile = (page: Page, buffer: Buffer) =>
  pickFiles(button(page, 'Restore from a file'), { name: 'backup.txt', buffer });

test('deleting a moment adds a preDeleteMoment backup, which restores as a copy with both moments', async ({
  page,
}) => {
  await createTwoMoments(page, 'Our Day');
  await deleteOpenMoment(page);
  await expect(row(page, 'Signing')).toBeHidden();

  await openBackups(page);
  await button(backupMarked(page, 'preDeleteMoment'), 'Restore as copy').click();
  await answerDialog(page, 'Carry on with the copy');
  await row(page, 'Our Day (restored)').click();
  await expect(row(page, 'Entrance')).toBeVisible();
  await expect(row(page, 'Signing')).toBeVisible();
});

test('a downloaded backup restores on another device after an editor re-saved it', async ({
  page,
  newDevice,
}) => {
  await createTwoMoments(page, 'Zoë / Sam');
  await importFiles(page, [wavTone({ title: 'Canon', seconds: 10 })]);
  await deleteOpenMoment(page);
  await openBackups(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(backupMarked(page, 'preDeleteMoment'), 'Save to Files').click(),
  ]);
  const text = readFileSync(await download.path(), 'utf8');

  const other = await newDevice();
  await createWedding(other);
  await openBackups(other);
  await restoreFromFile(other, Buffer.from(text.slice(0, -100)));
  await expect(other.getByText("This backup can't be read.")).toBeVisible();
  await restoreFromFile(other, Buffer.from(`\uFEFF${text.replace(/\n/g, '\r\n')}`, 'utf16le'));
  await answerDialog(other, 'Carry on with the copy');
  await row(other, 'Zoë / Sam (restored)').click();
  await row(other, 'Signing').click();
  await expect(row(other, 'Canon')).toContainText('File missing');
});

const storedAudio = (page: Page) =>
  page.evaluate(async () => {
    const opening = indexedDB.open('wedding-music-files');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const listing = opening.result.transaction('files-v1').objectStore('files-v1').getAllKeys();
    await new Promise((resolve) => (listing.onsuccess = resolve));
    return listing.result.map(String).filter((path) => /^audio\/\w+\.wav$/.test(path));
  });

test("clean-up removes unused audio, and a deleted moment's music plays again after a restore", async ({
  page,
}) => {
  await createWedding(page);
  await addMoment(page, 'Entrance');
  await importFiles(page, [
    wavTone({ title: 'Kept', seconds: 20, peakDbfs: -1 }),
    wavTone({ title: 'Unused', seconds: 10, peakDbfs: -1 }),
  ]);
  await button(page, 'Options for Unused').click();
  await button(page, 'Remove track').click();
  await deleteOpenMoment(page);
  expect(await storedAudio(page)).toHaveLength(2);

  await page.reload();
  await expect.poll(() => storedAudio(page)).toHaveLength(1);
  await openBackups(page);
  await button(backupMarked(page, 'preDeleteMoment'), 'Restore as copy').click();
  await answerDialog(page, 'Carry on with the copy');
  await row(page, 'Our Day (restored)').click();
  await goLive(page);
  await button(page, 'Play Entrance').click();
  await expect(page.getByText('0:02', { exact: true })).toBeVisible();
  await expect(button(page, 'Pause')).toBeVisible();
});
