import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { findFfmpeg } from '../scripts/support/programs';
import { aMoment, aTrack, aWedding } from '../src/__tests__/support/fixtures';
import { watchPlayers, whatPlays } from './support/importing';
import { addOriginal, publish } from './support/originals';
import { openWith } from './support/seed';
import {
  addMoment,
  answerDialog,
  button,
  createWedding,
  goBack,
  goLive,
  importFiles,
  openTab,
  row,
  shown,
} from './support/steps';
import { expect, offlineTest, test } from './support/test';
import { wavTone } from './support/tones';
import { openWeddingFile, sendWithMusic } from './support/weddingFile';

const ffmpegPath = findFfmpeg();

function song(title: string, extension: string, seconds: number) {
  const path = test.info().outputPath(`${title}.${extension}`);
  execFileSync(ffmpegPath, [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    `sine=${seconds}00:d=${seconds}`,
    '-af',
    'volume=4',
    path,
  ]);
  return { name: `${title}.${extension}`, mimeType: '', buffer: readFileSync(path) };
}

offlineTest(
  'a wedding of MP3, M4A, WAV, AIFF and an Original plays whole on a fresh, offline device',
  async ({ page, server, newDevice }) => {
    test.skip(!ffmpegPath, 'needs FFmpeg');
    test.slow();
    const titles = ['1 Zoë', '2 Air', '3 Joy', '4 Vows', 'Aisle Tone'];
    publish(server, wavTone({ title: titles[4], seconds: 7 }));
    await createWedding(page, 'Zoë & Sam');
    await addMoment(page, 'Entrance');
    await importFiles(
      page,
      ['mp3', 'm4a', 'wav', 'aiff'].map((extension, index) => song(titles[index], extension, 3 + index)),
    );
    await addOriginal(page, titles[4]);
    await goBack(page);
    const download = await sendWithMusic(page);
    expect(download.suggestedFilename()).toBe('Zoë & Sam - wedding.zip');
    const path = await download.path();

    const friend = await newDevice();
    await watchPlayers(friend);
    await friend.goto('/');
    await friend.waitForFunction(() => navigator.serviceWorker.controller);
    await server.stop();
    await friend.context().setOffline(true);
    await openWeddingFile(friend, path);
    await expect(row(friend, 'Entrance')).toBeVisible({ timeout: 30_000 });
    await friend.reload();
    await openTab(friend, 'Readiness');
    await expect(shown(friend, 'No issues')).toBeVisible();
    await goLive(friend);
    await button(friend, 'Play Entrance').click();
    for (const [index, title] of titles.entries()) {
      await expect(shown(friend.getByTestId('stage'), title)).toBeVisible({ timeout: 15_000 });
      const { durationMs, peakDbfs } = await whatPlays(friend, { fromMs: 500 });
      expect(durationMs / 1000).toBeCloseTo(3 + index, 0);
      expect(peakDbfs).toBeCloseTo(-3, 0);
    }
  },
);

test('streaming tracks are named beforehand, and a second opening offers to replace', async ({ page }) => {
  const tracks = [aTrack({ title: 'March', source: 'streaming', sourceId: 'sample-library:wedding-march' })];
  await openWith(page, [aWedding({ moments: [aMoment({ tracks })] })]);
  await button(page, 'Share').click();
  await button(page, 'Send with music').click();
  await expect(shown(page, '1 track cannot travel')).toBeVisible();
  await expect(shown(page, 'March').last()).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Send without them').click(),
  ]);
  await button(page, 'Done').click();

  await addMoment(page, 'Added later');
  await openTab(page, 'Weddings');
  await openWeddingFile(page, await download.path());
  await expect(page.getByText(/has changes that the file lacks/)).toBeVisible();
  await answerDialog(page, 'Replace wedding');
  await expect(shown(page, '1 problem to fix')).toBeVisible();
});

offlineTest(
  'with the quota full, a wedding is deleted and Storage frees its music',
  async ({ page, server }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Storage.overrideQuotaForOrigin', {
      origin: new URL(server.url).origin,
      quotaSize: 2 ** 26,
    });
    await createWedding(page);
    await addMoment(page, 'Entrance');
    await importFiles(page, [wavTone({ title: 'Canon', seconds: 30, channels: 2, peakDbfs: -1 })]);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.evaluate(async () => {
      const opening = indexedDB.open('wedding-music-files');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const fits = (size: number) => {
        const writing = opening.result.transaction('files-v1', 'readwrite');
        writing.objectStore('files-v1').put(new Blob([new Uint8Array(size)]), `filler/${Math.random()}`);
        return new Promise(
          (resolve) => (writing.onabort = writing.oncomplete = ({ type }) => resolve(type === 'complete')),
        );
      };
      for (let size = 2 ** 24; size >= 64;) if (!(await fits(size))) size /= 4;
    });

    await openTab(page, 'Weddings');
    await button(page, 'Options for Our Day').click();
    await button(page, 'Delete').click();
    await answerDialog(page, 'Delete wedding');
    await expect(shown(page, 'No weddings yet')).toBeVisible();
    expect(
      await page.evaluate(() => JSON.stringify(localStorage)),
      'a backup that found no room as a file',
    ).toContain('payload');
    await openTab(page, 'Settings');
    await button(page, 'Storage').click();
    await button(page, 'Remove music of Our Day').click();
    await answerDialog(page, 'Remove music');
    await expect(shown(page, '5.5 MB was freed.')).toBeVisible();
  },
);
