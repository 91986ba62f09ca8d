import type { Locator, Page } from '@playwright/test';

import { button, field, row, shown } from './support/steps';
import { expect, test } from './support/test';
import { wavTone } from './support/tones';

const MOST_TABS = 40;

async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeEnabled();
  for (let count = 0; count < MOST_TABS; count++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function activate(page: Page, control: Locator, key = 'Enter') {
  await tabTo(page, control);
  await expect(control, 'a focus ring').not.toHaveCSS('outline-style', 'none');
  await page.keyboard.press(key);
}

test('the keyboard alone leads from the first launch to a Fade Out', async ({ page }) => {
  const press = (name: string) => activate(page, button(page, name));
  const chooser = page.waitForEvent('filechooser', { timeout: 0 });
  await page.goto('/');
  await press('Start my wedding');
  await expect(field(page, 'Wedding name')).toBeFocused();
  await page.keyboard.type('Our Day');
  await press('Save');
  await press('Use a typical running order');
  await press('Ceremony');
  await activate(page, row(page, 'Prelude'));
  await press('Shorter fade-out');
  await press('Add Tracks');
  await activate(page, page.getByRole('tab', { name: 'Files' }), 'Space');
  await press('Choose files');
  await (await chooser).setFiles(wavTone({ title: 'Ours', seconds: 30 }));
  await expect(row(page, 'Ours')).toBeVisible();
  await press('Back');

  await press('Go Live');
  await page.getByRole('dialog').waitFor();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Start Live Mode')).toBeHidden();
  await activate(page, page.getByRole('tab', { name: 'Go Live' }));
  for (let count = 0; count < 12; count++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus'), 'focus stays in the sheet').toHaveCount(1);
  }
  await press('Start Live Mode');
  await press('Play Prelude');
  await expect(shown(page, '0:01')).toBeVisible();
  await activate(page, button(page, 'Fade Out'), 'Space');
  await expect(page.getByRole('timer', { name: 'Fade countdown' })).toHaveText('3');
  await expect(shown(page, 'End of the running order')).toBeVisible();
});
