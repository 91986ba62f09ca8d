import type { Page } from '@playwright/test';

import { aMoment, aTrack, aWedding } from '../src/__tests__/support/fixtures';
import { sheetOf } from '../src/features/running-order-sheet/utils/sheet';
import { sheetHtml } from '../src/features/running-order-sheet/utils/sheetHtml';
import { axeViolations } from './support/access';
import { openWith } from './support/seed';
import { button, goBack } from './support/steps';
import { expect, test } from './support/test';

const SONGS = [
  ['Can’t Help Falling in Love', 'Elvis Presley'],
  ['At Last', 'Etta James'],
  ['(Your Love Keeps Lifting Me) Higher and Higher', 'Jackie Wilson'],
  ['דודי לי (2019)', 'נירה חן'],
  ['September', 'Earth, Wind & Fire'],
  ['<img src=x onerror=alert(1)>', ''],
];

function dayOf(songCounts: number[]) {
  let made = 0;
  const song = () => {
    const [title, artist] = SONGS[made++ % SONGS.length];
    return aTrack({ title, artist, trimStartMs: made % 7 === 0 ? 45_000 : 0 });
  };
  const moments = songCounts.map((count, index) =>
    aMoment({
      name: `Part ${index + 1} of the day`,
      note: 'Start when the registrar nods, and fade once everyone has sat down.',
      crossfadeSec: 4,
      loopMode: count > 5 ? 'moment' : 'off',
      tracks: Array.from({ length: count }, song),
    }),
  );
  return aWedding({ name: 'Maya & Tom', date: '2030-06-01', moments });
}

async function openSheet(page: Page, songCounts: number[]) {
  await openWith(page, [dayOf(songCounts)]);
  await button(page, 'Share').click();
  await button(page, 'Running order sheet').click();
  await expect(button(page, 'Print or save PDF')).toBeVisible();
}

async function printedPages(page: Page, format: string): Promise<number> {
  const pdf = await page.pdf({ format, path: test.info().outputPath(`${format}.pdf`) });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

for (const [name, songCounts, pages] of [
  ['a short ceremony', [6, 1, 2, 1], 1],
  ['a nine-moment day with 60 songs', [8, 1, 1, 3, 1, 10, 14, 1, 21], 1],
  ['a day of 180 songs', [60, 60, 60], 4],
] as const) {
  test(`${name} prints on ${pages} of either paper's pages`, async ({ page }) => {
    await openSheet(page, [...songCounts]);
    expect([await printedPages(page, 'A4'), await printedPages(page, 'Letter')]).toEqual([pages, pages]);
  });
}

for (const [script, phrase] of [
  ['long', 'The Wedding Procession Of Mr And Mrs Montgomery-Whitworth '],
  ['Chinese', '月亮代表我的心新娘新郎入场'],
]) {
  test(`a day with times and ${script} names fits one page, whatever its size`, async ({ page }) => {
    const words = (length: number) => phrase.repeat(20).slice(0, length);
    for (const songCounts of [
      [2, 1],
      [6, 1, 2, 1],
      [6, 1, 1, 3, 1, 8, 4],
      [8, 1, 1, 3, 1, 10, 14, 1, 21],
    ]) {
      const moments = dayOf(songCounts).moments.map((moment, index) => ({
        ...moment,
        name: words(40),
        note: words(70),
        startsAt: index === 0 ? '11:30' : null,
        lastsMin: 75,
        tracks: moment.tracks.map((track) => ({ ...track, title: words(60), artist: words(25) })),
      }));
      await page.setContent(sheetHtml(sheetOf(aWedding({ name: words(60), moments }))));
      expect([await printedPages(page, 'A4'), await printedPages(page, 'Letter')], `${songCounts}`).toEqual([
        1, 1,
      ]);
    }
  });
}

test('the sheet is printed in place of the app, with markup as text, until it is left', async ({ page }) => {
  await openSheet(page, [6]);
  await button(page, 'Print or save PDF').click();
  await page.emulateMedia({ media: 'print' });
  const printed = await page.locator('body').innerText();
  expect(printed).toMatch(/^Maya & Tom\n[^]*<img src=x onerror=alert\(1\)>[^]*Working Live Mode/);
  expect(printed).not.toContain('Copy as text');

  await page.emulateMedia({ media: 'screen' });
  await goBack(page);
  await page.emulateMedia({ media: 'print' });
  await expect(button(page, 'Add moment')).toBeVisible();
});

test('the sheet has no accessibility faults, and is copied as text', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSheet(page, [40]);
  expect(await axeViolations(page)).toEqual([]);
  await button(page, 'Copy as text').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('- At Last · Etta James (3 min)');
});
