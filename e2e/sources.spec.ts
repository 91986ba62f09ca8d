import type { Page } from '@playwright/test';

import { aMoment, aTrack, aWedding } from '../src/__tests__/support/fixtures';
import { savedTracks, watchPlayers, whatPlays } from './support/importing';
import { addOriginal, openSource, publish } from './support/originals';
import { pickFiles } from './support/picker';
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
  shown,
} from './support/steps';
import { expect, offlineTest, test } from './support/test';
import { mp3Tone, wavTone } from './support/tones';

async function hear(page: Page, title: string, seconds: number) {
  await expect(shown(page.getByTestId('stage'), title)).toBeVisible();
  await expect
    .poll(async () => {
      const { durationMs, peakDbfs } = await whatPlays(page);
      return [Math.round(durationMs / 1000), Math.round(peakDbfs)];
    })
    .toEqual([seconds, -3]);
}

test.beforeEach(({ page }) => watchPlayers(page));

offlineTest(
  'acceptance 8: offline and reloaded, every file and downloaded Original plays',
  async ({ page, server }) => {
    publish(server, await mp3Tone({ title: 'Aisle Tone', seconds: 6, peakDbfs: -10 }));
    publish(server, wavTone({ title: 'Bell Tone', seconds: 7, peakDbfs: -1 }));
    await createWedding(page);
    await addMoment(page, 'Entrance');
    await importFiles(page, [wavTone({ title: 'Ours', seconds: 5 })]);
    await addOriginal(page, 'Aisle Tone');
    await goBack(page);
    await addMoment(page, 'Recessional');
    await addOriginal(page, 'Bell Tone');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await server.stop();
    await page.context().setOffline(true);
    await page.reload();

    await openTab(page, 'Readiness');
    await expect(shown(page, 'No issues')).toBeVisible();
    await goLive(page);
    await button(page, 'Play Entrance').click();
    await hear(page, 'Ours', 5);
    await hear(page, 'Aisle Tone', 6);
    await button(page, 'Play Recessional').click();
    await hear(page, 'Bell Tone', 7);
    await expect(shown(page, 'All moments played')).toBeVisible();
  },
);

test('one playlist plays a file, an Original and a streaming track', async ({ page, server }) => {
  publish(server, wavTone({ title: 'Aisle Tone', seconds: 6 }));
  await createWedding(page);
  await addMoment(page, 'Entrance');
  await importFiles(page, [wavTone({ title: 'Ours', seconds: 5 })]);
  await addOriginal(page, 'Aisle Tone');
  await openSource(page, 'Streaming library');
  await button(page, 'Allow access').click();
  await button(page, 'Add Canon in D').click();
  await goBack(page);
  await goLive(page);
  await button(page, 'Play Entrance').click();
  await hear(page, 'Ours', 5);
  await hear(page, 'Aisle Tone', 6);
  await hear(page, 'Canon in D', 179);
});

test('an Original plays from the server before it is downloaded, with Stop in sight', async ({
  page,
  server,
}) => {
  publish(server, await mp3Tone({ title: 'Aisle Tone', seconds: 60, peakDbfs: -3 }));
  await createWedding(page);
  await addMoment(page, 'Entrance');
  await openSource(page, 'Originals');
  await button(page, 'Preview Aisle Tone').click();
  expect((await whatPlays(page)).peakDbfs).toBeCloseTo(-3, 0);
  await expect(button(page, 'Download Aisle Tone')).toBeVisible();
  await button(page, "Preview Trumpet Voluntary (The Prince of Denmark's March)").scrollIntoViewIfNeeded();
  await expect(button(page, 'Stop preview')).toBeInViewport();
  await button(page, 'Stop preview').click();
  await expect(button(page, 'Preview Aisle Tone')).toBeVisible();
});

offlineTest(
  'the catalogue shows a new track on the next opening, and cached entries offline',
  async ({ page, server }) => {
    await createWedding(page);
    await addMoment(page, 'Entrance');
    await openSource(page, 'Originals');
    await page.getByRole('radio', { name: 'All' }).click();
    await expect(shown(page, /^7\d tracks/)).toBeVisible();
    publish(server, wavTone({ title: 'Brand New', seconds: 2 }));
    await goBack(page);
    await openSource(page, 'Originals');
    await expect(button(page, 'Download Brand New')).toBeVisible();
    await goBack(page);
    await page.context().setOffline(true);
    await openSource(page, 'Originals');
    await expect(shown(page, "Can't reach library")).toBeVisible();
    await button(page, 'Download Brand New').click();
    await expect(shown(page, /could not be downloaded/)).toBeVisible();
    await page.context().setOffline(false);
    await expect(shown(page, "Can't reach library")).toBeHidden();
  },
);

test('each kind of readiness problem has a fix that clears it', async ({ page }) => {
  // The server renders the Original when it is first asked for.
  test.slow();
  const trims = { trimStartMs: 2000, trimEndMs: 9000 };
  const tracks = [
    aTrack({ title: 'Lost', offlineState: 'missing', durationMs: 12_000, ...trims }),
    aTrack({ title: 'Mood', source: 'original', sourceId: 'morning-mood' }),
    aTrack({ title: 'March', source: 'streaming', sourceId: 'sample-library:wedding-march' }),
  ];
  await openWith(page, [aWedding({ moments: [aMoment({ tracks }), aMoment({ name: 'Signing' })] })]);
  await openTab(page, 'Readiness');
  await expect(shown(page, '4 problems to fix')).toBeVisible();

  await button(page, 'Grant access for March').click();
  await button(page, 'Download March').click();
  await button(page, 'Download Mood').click();
  await pickFiles(button(page, 'Find file for Lost'), wavTone({ title: 'Lost', seconds: 12 }));
  await answerDialog(page, 'It is the same song');
  await button(page, 'Add tracks to Signing').click();
  await pickFiles(button(page, 'Choose files'), wavTone({ title: 'Ours', seconds: 6 }));
  await expect(shown(page, 'No issues')).toBeVisible({ timeout: 180_000 });
  expect((await savedTracks(page))[0]).toMatchObject({ title: 'Lost', durationMs: 12_000, ...trims });
});
