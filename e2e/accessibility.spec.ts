import type { Page } from '@playwright/test';
import { addDays, format } from 'date-fns';

import { aMoment, aTrack, aWedding } from '../src/__tests__/support/fixtures';
import { axeViolations, expectUsable } from './support/access';
import { PHONE, TABLET } from './support/browser';
import { openWith } from './support/seed';
import { answerDialog, button, field, goBack, importFiles, openTab, row, shown } from './support/steps';
import { expect, test } from './support/test';
import { wavTone } from './support/tones';

const inDays = (days: number) => format(addDays(new Date(), days), 'yyyy-MM-dd');
const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true }).click();

async function checkDialog(page: Page, opener: string, name: string, options = {}) {
  await button(page, opener).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await expectUsable(page, name, options);
  await answerDialog(page, 'Cancel');
}

async function checkScreen(page: Page, opener: string, name: string) {
  await row(page, opener).click();
  await expectUsable(page, name);
  await goBack(page);
}

async function planAsACouple(page: Page) {
  const check = (name: string) => expectUsable(page, `couple ${name}`);
  await page.goto('/');
  await button(page, 'Start my wedding').waitFor();
  await check('welcome');
  await button(page, 'Start my wedding').click();
  await button(page, 'Save').click();
  await check('form with an error');
  await field(page, 'Wedding name').fill('Our Day');
  await field(page, 'Wedding date').fill(inDays(41));
  await checkDialog(page, 'Cancel', 'couple discard');
  await button(page, 'Save').click();
  await button(page, 'Add moment').waitFor();
  await check('empty timeline');
  await button(page, 'Add moment').click();
  await check('new moment');
  await button(page, 'Cancel').click();
  await button(page, 'Use a typical running order').click();
  await check('typical running orders');
  await button(page, 'Ceremony').click();
  await row(page, 'Options for Entrance').click();
  await check('move a moment');
  await button(page, 'Close').click();

  await row(page, 'Prelude').click();
  await check('empty moment');
  await button(page, 'Add Tracks').click();
  await check('files');
  await openTab(page, 'Originals');
  await shown(page, /free to download/).waitFor();
  await check('originals');
  await openTab(page, 'Streaming library');
  await check('library permission');
  await button(page, 'Allow access').click();
  await button(page, 'Add Canon in D').waitFor();
  await check('library');
  await goBack(page);
  await importFiles(
    page,
    ['First song', 'Second song'].map((title) => wavTone({ title, seconds: 20 })),
  );
  await button(page, 'Longer crossfade').click({ clickCount: 4 });
  await check('moment');
  await checkDialog(page, 'Delete moment', 'couple delete moment');
  await row(page, 'First song').click();
  await toggle(page, 'Fade in');
  await check('track');
  await field(page, 'Start trim').fill('0:45');
  await button(page, 'Save').click();
  await check('track with an error');
  await goBack(page);
  await answerDialog(page, 'Discard');
  await goBack(page);
  await check('timeline');

  await openTab(page, 'Go Live');
  await check('go live with problems');
  await button(page, 'Close').click();
  await openTab(page, 'Settings');
  await check('settings');
  for (const name of ['Backups', 'Storage', 'Reminders', 'Sync', 'Purchase'])
    await checkScreen(page, name, `couple ${name}`);
  await row(page, 'Tutorials').click();
  await check('tutorials');
  await row(page, 'Set a crossfade').click();
  await page.locator('video').waitFor();
  await check('tutorial');
  await goBack(page);
  await openTab(page, 'Weddings');
  await check('weddings');
  await button(page, 'Add wedding').click();
  await check('over the cap');
}

async function runAsAnOperator(page: Page) {
  const live = { enhancedContrast: true };
  const check = (name: string) => expectUsable(page, `operator ${name}`, live);
  await page.goto('/');
  await button(page, 'Try demo').click();
  await expectUsable(page, 'operator walkthrough');
  await button(page, 'Close walkthrough').click();
  await openTab(page, 'Readiness');
  await shown(page, 'No issues').waitFor();
  await expectUsable(page, 'operator no issues');
  await openTab(page, 'Settings');
  await toggle(page, 'Ask before fading');
  await openTab(page, 'Go Live');
  await expectUsable(page, 'operator go live');
  await button(page, 'Start Live Mode').click();
  await check('cued');
  await button(page, 'Next Moment').click();
  await answerDialog(page, 'Next Moment');
  await button(page, 'Play Entrance').click();
  await shown(page, '0:01').waitFor();
  await check('playing');
  for (const name of ['Fade Out', 'Next Moment', /^Back to/, 'Restart', 'Exit'])
    await checkDialog(page, name, `operator asks ${name}`, live);
  await button(page, 'Pause').click();
  await button(page, 'Resume').click({ trial: true });
  await check('paused');
  await button(page, 'Resume').click();
  await button(page, 'Fade Out').click();
  await answerDialog(page, 'Fade Out');
  await check('fading');
  for (const name of ['Signing', 'Recessional']) {
    await button(page, `Play ${name}`).click({ trial: true });
    await button(page, 'Next Moment').click();
    await answerDialog(page, 'Next Moment');
  }
  await check('finished');
  await button(page, 'Exit').click();
  await answerDialog(page, 'Exit');
  await button(page, 'Exit demo').click();
  await button(page, 'Cancel').click();
  await expectUsable(page, 'operator no weddings');
  await openTab(page, 'Timeline');
  await expectUsable(page, 'operator no timeline');
}

function clientWedding(_: unknown, index: number) {
  const troubled = [
    aTrack({ title: 'Lost song', offlineState: 'missing' }),
    aTrack({ title: 'Joy', source: 'original', sourceId: 'jesu-joy' }),
    aTrack({ title: 'March', source: 'streaming', sourceId: 'sample-library:wedding-march' }),
  ];
  const moments = [aMoment({ name: 'Prelude', tracks: [aTrack()] })];
  if (index % 7 === 0) moments.push(aMoment({ tracks: troubled }), aMoment({ name: 'Signing' }));
  return aWedding({ name: `Client ${index + 1}`, date: inDays(3 + index * 9), moments });
}

async function workAsACelebrant(page: Page) {
  const check = (name: string) => expectUsable(page, `celebrant ${name}`);
  await openWith(page, Array.from({ length: 60 }, clientWedding), { tier: 'pro' });
  await openTab(page, 'Readiness');
  await shown(page, '4 problems to fix').waitFor();
  await check('problems');
  await openTab(page, 'Weddings');
  await check('weddings');
  await checkScreen(page, 'Pro Summary', 'celebrant summary');
  await button(page, 'Options for Client 2').click();
  await check('options');
  await checkDialog(page, 'Delete', 'celebrant delete');
  await button(page, 'Close').click();
  await openTab(page, 'Settings');
  for (const name of ['Backups', 'Reminders', 'Purchase']) await checkScreen(page, name, `celebrant ${name}`);
  await toggle(page, 'Sync');
  await row(page, 'Paired devices').click();
  await button(page, 'Show pairing code').click();
  await shown(page, /^\w{4}-\w{4}$/).waitFor();
  await check('pairing');
  await page.context().setOffline(true);
  await openTab(page, 'Timeline');
  await button(page, 'Sync paused').waitFor();
  await check('sync paused');
}

test('axe reports a fault that is put in the page', async ({ page }) => {
  await page.setContent('<button></button>');
  expect(await axeViolations(page)).toContain('button-name: <button></button>');
});

for (const viewport of [PHONE, TABLET]) {
  test.describe(`at ${viewport.width} points, axe passes and every control fits`, () => {
    test.use({ viewport });
    test.setTimeout(300_000);
    test('on a couple’s screens', ({ page }) => planAsACouple(page));
    test('on an operator’s screens, with Live Mode at 7:1', ({ page }) => runAsAnOperator(page));
    test('on the screens of a celebrant with 60 weddings', ({ page }) => workAsACelebrant(page));
  });
}
