import { aMoment, aWedding } from '../src/__tests__/support/fixtures';
import { openWith } from './support/seed';
import { answerDialog, button, field, goLive, importFiles, openTab, row, shown } from './support/steps';
import { expect, test } from './support/test';
import { wavTone } from './support/tones';

test.beforeEach(({ page }) => openWith(page, [aWedding({ moments: [aMoment()] })]));

test('the browser’s Back goes back one screen or sheet at a time, and leaves only from the Timeline', async ({
  page,
}) => {
  await row(page, 'Entrance').click();
  await button(page, 'Add Tracks').click();
  await page.goBack();
  await expect(button(page, 'Delete moment')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Add moment')).toBeVisible();
  await button(page, 'Add moment').click();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('the browser’s Back asks before it loses typed text, each time', async ({ page }) => {
  await button(page, 'Change name or date').click();
  await field(page, 'Wedding name').fill('Unsaved');
  await page.goBack();
  await answerDialog(page, 'Cancel');
  await expect(field(page, 'Wedding name')).toHaveValue('Unsaved');
  await page.goBack();
  await answerDialog(page, 'Discard');
  await expect(button(page, 'Add moment')).toBeVisible();
});

test('the browser’s Back asks in Live Mode, and works as before after Exit and a reload', async ({
  page,
}) => {
  await row(page, 'Entrance').click();
  await importFiles(page, [wavTone({ title: 'Ours', seconds: 10 })]);
  await page.goBack();
  await goLive(page);
  for (const answer of ['Cancel', 'Cancel', 'Exit']) {
    await page.goBack();
    await answerDialog(page, answer);
  }
  await button(page, 'Add moment').waitFor();
  await page.reload();
  for (let count = 0; count < 3; count++) {
    await row(page, 'Entrance').click();
    await page.goBack();
    await expect(button(page, 'Add moment')).toBeVisible();
  }
});

test('a toast leaves the header’s Back in sight', async ({ page }) => {
  await openTab(page, 'Weddings');
  await button(page, 'Add wedding').click();
  const toast = await shown(page, /one wedding/i).boundingBox();
  const back = await button(page, 'Back').boundingBox();
  expect(toast.y).toBeGreaterThan(back.y + back.height);
});
