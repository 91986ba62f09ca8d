import type { Page } from '@playwright/test';
import { addDays, addMonths, format } from 'date-fns';

import { addMoment, button, createWedding, field, goBack, openTab, row } from './support/steps';
import { expect, test } from './support/test';
import { upgrade } from './support/upgrade';

const day = (date: Date) => format(date, 'yyyy-MM-dd');
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

async function runReminderCheck(page: Page) {
  await openTab(page, 'Settings');
  await row(page, 'Reminders').click();
  await button(page, 'Check now').click();
  await expect(shown(page, 'Reminders are up to date.')).toBeVisible();
}

async function addWeddingWithEmptyMoment(page: Page, name: string, date: Date) {
  await openTab(page, 'Weddings');
  await button(page, 'Add wedding').click();
  await field(page, 'Wedding name').fill(name);
  await field(page, 'Wedding date').fill(day(date));
  await button(page, 'Save').click();
  await addMoment(page, 'Entrance');
  await goBack(page);
}

test('an empty moment is reminded of only after the upgrade', async ({ page }) => {
  await createWedding(page, 'Our Day', day(addDays(new Date(), 10)));
  await addMoment(page, 'Entrance');
  await runReminderCheck(page);
  await expect(shown(page, /· Countdown/)).toHaveCount(2);
  await expect(shown(page, /· (\w+ check|Day-before summary)/)).toHaveCount(0);

  await goBack(page);
  await upgrade(page);
  await runReminderCheck(page);
  await expect(shown(page, /9:00 AM · Music check/)).toHaveCount(7);
  await expect(shown(page, /6:00 PM · Day-before summary/)).toHaveCount(1);

  await row(page, 'Our Day').click();
  await expect(button(page, 'Add moment')).toBeVisible();
});

test('the Pro Summary leaves out a wedding that is 25 months away', async ({ page }) => {
  await createWedding(page, 'Client later', day(addMonths(new Date(), 23)));
  await upgrade(page, 'pro');
  await addWeddingWithEmptyMoment(page, 'Client far', addMonths(new Date(), 25));
  await addWeddingWithEmptyMoment(page, 'Client soon', addDays(new Date(), 20));
  await page.reload();
  await openTab(page, 'Weddings');
  await row(page, 'Pro Summary').click();
  await expect(button(page, /^Client/)).toHaveText([
    /Client soon[^]*1 moment has no music/,
    /Client later[^]*no moments/,
  ]);
});

test.describe('in New York, as the clocks go forward', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('reminders keep their local times', async ({ page }) => {
    await page.clock.install({ time: '2027-03-09T03:00:00Z' });
    await createWedding(page, 'Our Day', '2027-03-16');
    await upgrade(page);
    await runReminderCheck(page);
    await expect(shown(page, / · /)).toHaveText([
      /Tue 9 Mar 2027, 9:00 AM · Countdown/,
      ...[9, 10, 11, 12, 13, 14].map((day) => new RegExp(` ${day} Mar 2027, 9:00 AM · Music check`)),
      /Mon 15 Mar 2027, 9:00 AM · Countdown/,
      /Mon 15 Mar 2027, 9:00 AM · Music check/,
      /Mon 15 Mar 2027, 6:00 PM · Day-before summary/,
    ]);
  });
});
