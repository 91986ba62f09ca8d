import { cpSync, rmSync } from 'node:fs';
import { randomBytes } from 'node:crypto';
import type { Page } from '@playwright/test';

import { aMoment, aTrack, aWedding } from '../src/__tests__/support/fixtures';
import { openWith } from './support/seed';
import { answerDialog, button, field, goBack, openBackups, openTab, row } from './support/steps';
import { expect, offlineTest, test } from './support/test';
import { upgrade } from './support/upgrade';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

async function openDevices(page: Page) {
  await upgrade(page);
  await page.getByRole('switch', { name: 'Sync' }).click();
  await row(page, 'Paired devices').click();
  await expect(shown(page, 'No other device is paired')).toBeVisible();
}

const threeMoments = () =>
  ['Prelude', 'Entrance', 'Signing'].map((name) => aMoment({ name, tracks: [aTrack()] }));

/** A slow line, as at a venue. */
async function throttle(page: Page, kilobitsPerSecond: number) {
  const bytes = (kilobitsPerSecond * 1000) / 8;
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  const line = { offline: false, latency: 100, downloadThroughput: bytes, uploadThroughput: bytes };
  await session.send('Network.emulateNetworkConditions', line);
}

/** The phone has a wedding and the tablet has none. Both end on that wedding's Timeline. */
async function pair(
  phone: Page,
  tablet: Page,
  moments = threeMoments(),
  beforeSync = async (_page: Page) => {},
) {
  await Promise.all([openWith(phone, [aWedding({ moments })]), tablet.goto('/')]);
  await button(tablet, 'Already planned on another device?').click();
  await Promise.all([phone, tablet].map(beforeSync));
  await Promise.all([phone, tablet].map(openDevices));
  await expect(shown(phone, 'Up to date').last()).toBeVisible({ timeout: 40_000 });
  await button(phone, 'Show pairing code').click();
  const code = await shown(phone, /^\w{4}-\w{4}$/).innerText();
  await field(tablet, 'Pairing code').fill(` ${code.toLowerCase().replace('-', ' ')} `);
  await button(tablet, 'Pair devices').click();
  for (const page of [phone, tablet]) {
    await expect(shown(page, 'Paired with 1 other device')).toBeVisible({ timeout: 40_000 });
    await goBack(page);
    await openTab(page, 'Timeline');
    await expect(row(page, 'Signing')).toBeVisible();
  }
}

async function syncByHand(page: Page) {
  await openTab(page, 'Settings');
  await row(page, 'Paired devices').click();
  const listed = page.waitForResponse('**/weddings/revisions');
  await button(page, /^(Try again|Sync now)$/).click();
  await listed;
  await expect(button(page, 'Sync now')).toBeEnabled();
  await goBack(page);
  await openTab(page, 'Timeline');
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

offlineTest(
  'two devices edit offline, reconnect and end with both edits, and a deleted moment stays deleted',
  async ({ page: phone, newDevice }) => {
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
  },
);

offlineTest(
  'an edit made while the server is down arrives after its restart, and none after unpairing',
  async ({ page: phone, newDevice, server }) => {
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
  },
);

test('a server restored from an older copy heals, and removing the weddings from it stops both devices', async ({
  page: phone,
  newDevice,
  server,
}, { outputDir }) => {
  const tablet = await newDevice();
  await pair(phone, tablet);
  await server.stop();
  cpSync(server.dataDir, outputDir, { recursive: true });
  await server.restart();
  await renameMoment(phone, 'Prelude', 'Guests arrive');
  await syncByHand(phone);
  await server.stop();
  rmSync(server.dataDir, { recursive: true });
  cpSync(outputDir, server.dataDir, { recursive: true });
  await server.restart();

  await renameMoment(tablet, 'Entrance', 'Down the aisle');
  for (const page of [tablet, phone, tablet]) await syncByHand(page);
  for (const page of [phone, tablet])
    for (const name of ['Guests arrive', 'Down the aisle']) await expect(row(page, name)).toBeVisible();

  await openTab(phone, 'Settings');
  await row(phone, 'Paired devices').click();
  await button(phone, 'Remove weddings from the server').click();
  await answerDialog(phone, 'Remove');
  await expect(shown(phone, 'Sync is off')).toBeVisible();
  await tablet.reload();
  await expect(row(tablet, 'Guests arrive')).toBeVisible();
  await button(tablet, 'Sync paused').click();
  await expect(shown(tablet, /were removed from the server/)).toBeVisible();
});

offlineTest(
  'a wedding of 3,000 tracks syncs at 400 kbit/s, and one fade then costs under 2 KB each way',
  async ({ page: phone, newDevice }) => {
    test.slow();
    const tablet = await newDevice();
    // Every hash differs, as real ones do, so the wedding compresses no better than a real one.
    const aSong = () => aTrack({ source: 'file', sourceId: `audio/${randomBytes(32).toString('hex')}.mp3` });
    const dancing = Array.from({ length: 9 }, () => aMoment({ tracks: Array.from({ length: 333 }, aSong) }));
    await pair(phone, tablet, [...threeMoments(), ...dancing], async (page) => {
      await page.evaluate(() => navigator.serviceWorker.ready);
      await throttle(page, 400);
    });
    await syncByHand(phone);

    const sent = phone.waitForResponse((response) => response.request().method() === 'PUT');
    await row(phone, 'Prelude').click();
    await button(phone, 'Longer fade-out').click();
    expect((await sent).request().postData()?.length).toBeLessThan(2000);
    const fetched = tablet.waitForResponse(/\/weddings\/[\da-f-]{36}/);
    await openTab(tablet, 'Go Live');
    const update = await (await fetched).text();
    expect(update).toContain('"fadeOutSec":6');
    expect(update.length).toBeLessThan(2000);
  },
);
