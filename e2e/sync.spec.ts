import type { Page } from '@playwright/test';

import { aMoment, aTrack, aWedding } from '../src/__tests__/support/fixtures';
import { openWith } from './support/seed';
import { answerDialog, button, field, goBack, openBackups, openTab, row } from './support/steps';
import { expect, test } from './support/test';
import { upgrade } from './support/upgrade';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

async function openDevices(page: Page) {
  await upgrade(page);
  await page.getByRole('switch', { name: 'Sync' }).click();
  await row(page, 'Paired devices').click();
  await expect(shown(page, 'No other device is paired')).toBeVisible();
}

/** The phone has a wedding of three moments and the tablet has none. Both end on that wedding's Timeline. */
async function pair(phone: Page, tablet: Page) {
  const moments = ['Prelude', 'Entrance', 'Signing'].map((name) => aMoment({ name, tracks: [aTrack()] }));
  await Promise.all([openWith(phone, [aWedding({ moments })]), tablet.goto('/')]);
  await button(tablet, 'Already planned on another device?').click();
  await Promise.all([phone, tablet].map(openDevices));
  await button(phone, 'Show pairing code').click();
  const code = await shown(phone, /^\w{4}-\w{4}$/).innerText();
  await field(tablet, 'Pairing code').fill(` ${code.toLowerCase().replace('-', ' ')} `);
  await button(tablet, 'Pair devices').click();
  for (const page of [phone, tablet]) {
    await expect(shown(page, 'Paired with 1 other device')).toBeVisible();
    await goBack(page);
    await openTab(page, 'Timeline');
    await expect(row(page, 'Signing')).toBeVisible();
  }
}

async function renameMoment(page: Page, from: string, to: string) {
  await row(page, from).click();
  await field(page, 'Moment name').fill(to);
  await goBack(page);
}

async function expectStatus(page: Page, status: string) {
  await openTab(page, 'Settings');
  await expect(shown(page, status)).toBeVisible();
}

test('two devices edit offline, reconnect and end with both edits, and a deleted moment stays deleted', async ({
  page: phone,
  newDevice,
}) => {
  const tablet = await newDevice();
  await pair(phone, tablet);
  for (const page of [phone, tablet]) {
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.context().setOffline(true);
  }

  await renameMoment(phone, 'Prelude', 'Guests arrive');
  await row(phone, 'Signing').click();
  await button(phone, 'Delete moment').click();
  await answerDialog(phone, 'Delete moment');
  await renameMoment(tablet, 'Entrance', 'Down the aisle');
  await renameMoment(tablet, 'Signing', 'The register');
  await tablet.reload();
  for (const page of [phone, tablet]) await expectStatus(page, 'Sync paused');

  for (const page of [phone, tablet]) {
    await page.context().setOffline(false);
    await expectStatus(page, 'Up to date');
  }
  await phone.reload();
  for (const page of [phone, tablet]) {
    await openTab(page, 'Timeline');
    await expect(row(page, 'Guests arrive')).toBeVisible();
    await expect(row(page, 'Down the aisle')).toBeVisible();
    await expect(row(page, 'Signing').or(row(page, 'The register'))).toBeHidden();
  }
  await openBackups(tablet);
  await expect(shown(tablet, 'preDeleteMoment')).toBeVisible();
});

test('an edit made while the server is down arrives after its restart, and none after unpairing', async ({
  page: phone,
  newDevice,
  server,
}) => {
  const tablet = await newDevice();
  await pair(phone, tablet);
  await server.stop('SIGKILL');
  await renameMoment(phone, 'Prelude', 'Guests arrive');
  await expectStatus(phone, 'Sync paused');
  await server.restart();
  await row(phone, 'Paired devices').click();
  await button(phone, /^(Try again|Sync now)$/).click();
  await expect(shown(phone, 'Up to date').last()).toBeVisible();
  await tablet.reload();
  await expect(row(tablet, 'Guests arrive')).toBeVisible();

  await button(phone, 'Unpair this device').click();
  await answerDialog(phone, 'Unpair');
  await expect(shown(phone, 'No other device is paired')).toBeVisible();
  await goBack(phone);
  await openTab(phone, 'Timeline');
  await renameMoment(phone, 'Entrance', 'Private');
  await expectStatus(phone, 'Up to date');
  await tablet.reload();
  await expectStatus(tablet, 'Up to date');
  await openTab(tablet, 'Timeline');
  await expect(row(tablet, 'Entrance')).toBeVisible();
});
