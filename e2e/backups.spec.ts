import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { addMoment, answerDialog, button, createWedding, goBack, openBackups, row } from './support/steps';
import { expect, test } from './support/test';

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

async function restoreFromFile(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Restore from a file').click(),
  ]);
  await chooser.setFiles({ name: 'backup.txt', mimeType: 'text/plain', buffer });
}

test('deleting a moment adds a preDeleteMoment backup, which restores as a copy with both moments', async ({
  page,
}) => {
  await createTwoMoments(page, 'Our Day');
  await deleteOpenMoment(page);
  await expect(row(page, 'Signing')).toBeHidden();

  await openBackups(page);
  await button(backupMarked(page, 'preDeleteMoment'), 'Restore as copy').click();
  await row(page, 'Our Day (restored)').click();
  await expect(row(page, 'Entrance')).toBeVisible();
  await expect(row(page, 'Signing')).toBeVisible();
});

test('a downloaded backup restores on another device after an editor re-saved it', async ({
  page,
  newDevice,
}) => {
  await createTwoMoments(page, 'Zoë / Sam');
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
  await row(other, 'Zoë / Sam (restored)').click();
  await expect(row(other, 'Signing')).toBeVisible();
});
