import { aMoment, aTrack, aWedding } from '../src/__tests__/support/fixtures';
import { expectUsable } from './support/access';
import { TABLET } from './support/browser';
import { openWith } from './support/seed';
import { answerDialog, button, createWedding, field, openTab, row } from './support/steps';
import { expect, test } from './support/test';

test.describe('west of Greenwich, late in the evening', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('acceptance 1: a wedding 10 local days ahead shows its countdown and no moments', async ({ page }) => {
    await page.clock.install({ time: new Date('2030-05-01T23:00:00-07:00') });
    await createWedding(page, 'Our Day', '2030-05-11');
    await expect(page.getByText('10 days to go')).toBeVisible();
    await expect(page.getByText('No moments yet')).toBeVisible();
    await page.reload();
    await expect(page.getByText('10 days to go')).toBeVisible();
    await expect(page.getByText('Saturday 11 May 2030')).toBeVisible();
  });
});

for (const [kind, keys, problem] of [
  ['half typed', '06', 'unfinished'],
  ['typed with a two-digit year', '061130', 'four-digit year'],
  ['31 February', '02312030', 'no such day'],
  ['29 February in a common year', '02292030', 'no such day'],
]) {
  test(`a date that is ${kind} is refused, not dropped or misread`, async ({ page }) => {
    await page.goto('/');
    await button(page, 'Start my wedding').click();
    await field(page, 'Wedding name').fill('Our Day');
    await field(page, 'Wedding date').pressSequentially(keys);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText(problem);
  });
}

test('a professional duplicates, switches and deletes weddings', async ({ page }) => {
  await openWith(page, [aWedding({ name: 'Template', moments: [aMoment()] })], { tier: 'pro' });
  await openTab(page, 'Weddings');
  await button(page, 'Options for Template').click();
  await button(page, 'Duplicate').click();
  await field(page, 'Wedding name').fill('<b>June</b> & co');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '<b>June</b> & co' })).toBeVisible();
  await row(page, 'Entrance').click();

  await openTab(page, 'Weddings');
  await row(page, 'Template').click();
  await expect(page.getByRole('heading', { name: 'Template' })).toBeVisible();

  await openTab(page, 'Weddings');
  await button(page, 'Options for Template').click();
  await button(page, 'Delete').click();
  await answerDialog(page, 'Delete wedding');
  await expect(row(page, 'Template')).toBeHidden();
  await page.reload();
  await expect(page.getByRole('heading', { name: '<b>June</b> & co' })).toBeVisible();
});

for (const viewport of [{ width: 320, height: 568 }, TABLET]) {
  test(`the planning screens pass axe and fit ${viewport.width} points with the longest names`, async ({
    page,
  }) => {
    const tracks = [aTrack({ title: 'M'.repeat(200) }), aTrack({ durationMs: 4000 })];
    const moments = [aMoment({ name: 'W'.repeat(40), note: 'n'.repeat(140), crossfadeSec: 8, tracks })];
    await page.setViewportSize(viewport);
    await openWith(page, [aWedding({ name: 'O'.repeat(60), date: '2030-06-11', moments })]);
    for (const step of [
      () => row(page, 'WWW').waitFor(),
      () => row(page, 'WWW').click(),
      () => button(page, 'Delete moment').click(),
      () => answerDialog(page, 'Cancel').then(() => openTab(page, 'Settings')),
      () => openTab(page, 'Weddings'),
      () => row(page, 'Options for OOO').click(),
      () => button(page, 'Rename').click(),
    ]) {
      await step();
      await expectUsable(page, 'the longest names');
    }
  });
}
