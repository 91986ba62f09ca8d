import { chooseFiles, savedTracks, storedAudioPaths, watchPlayers, whatPlays } from './support/importing';
import { addMoment, button, createWedding, goBack, importFiles, row } from './support/steps';
import { expect, test } from './support/test';
import { mp3Tone, wavTone } from './support/tones';

test.beforeEach(async ({ page }) => {
  await watchPlayers(page);
  await createWedding(page);
  await addMoment(page, 'Entrance');
});

test('a WAV and an MP3 are listed with their durations, and the gain shown brings each peak to -3 dBFS', async ({
  page,
}) => {
  await importFiles(page, [
    wavTone({ title: 'Air', seconds: 7, peakDbfs: -9 }),
    await mp3Tone({ title: 'Canon', seconds: 6, peakDbfs: -1 }),
  ]);
  await expect(row(page, 'Air')).toHaveAccessibleName('Air, 0:07, +6.0 dB');
  await expect(row(page, 'Canon')).toHaveAccessibleName('Canon, 0:06, -2.0 dB');

  await page.reload();
  await row(page, 'Entrance').click();
  for (const title of ['Air', 'Canon']) {
    await row(page, title).click();
    await button(page, 'Preview').click();
    expect((await whatPlays(page)).peakDbfs).toBeCloseTo(-3, 1);
    await goBack(page);
  }
});

test('each bad file is named with its cause and leaves nothing behind, while the good one goes in', async ({
  page,
}) => {
  const good = wavTone({ title: 'Air', seconds: 3, peakDbfs: -1, channels: 2 });
  await button(page, 'Add Tracks').click();
  await chooseFiles(page, [
    { ...good, name: '<b>Page<b>.mp3', buffer: Buffer.from('<html>Sign in to download</html>') },
    good,
    { ...good, name: 'Half.wav', buffer: good.buffer.subarray(0, good.buffer.length / 2) },
  ]);
  await expect(page.getByRole('alert')).toHaveText([
    /“<b>Page<b>.mp3” is a web page/,
    /“Half.wav” is incomplete/,
  ]);
  const [track, ...others] = await savedTracks(page);
  expect([track.title, others]).toEqual(['Air', []]);
  expect(await storedAudioPaths(page)).toEqual([
    track.sourceId.replace('.wav', '.bars'),
    track.sourceId.replace('.wav', '.info.json'),
    track.sourceId,
  ]);
  await button(page, 'Done').click();
  await expect(row(page, 'Air')).toBeVisible();
});

test('a browser that is out of storage says so and keeps nothing', async ({ page, context, server }) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', {
    origin: new URL(server.url).origin,
    quotaSize: 100_000,
  });
  await button(page, 'Add Tracks').click();
  await chooseFiles(page, wavTone({ title: 'Long', seconds: 100, peakDbfs: -1 }));
  await expect(page.getByRole('alert')).toHaveText(
    /“Long.wav” could not be saved because the storage is full/,
  );
  expect(await storedAudioPaths(page)).toEqual([]);
});
