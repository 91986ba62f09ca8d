import {
  download,
  downloadFile,
  leaveForReadiness,
  openSource,
  playLive,
  seeText,
  tracksNow,
  willPick,
} from '../../../__tests__/support/sourceSteps';
import { act, screen } from '@testing-library/react-native';
import { audioDevice } from '../../../__tests__/support/audioDevice';
import { buttonNames, press, relaunchApp, typeInto } from '../../../__tests__/support/renderApp';
import { CATALOGUE, standIn } from '../../../__tests__/support/standInServer';
import { pass } from '../../../__tests__/support/tiers';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { openTrackAudio } from '../../../music/track-audio';
import { removeUnusedAudio } from '../../../stores/backups/audioCleanUp';

jest.useFakeTimers();

async function reopenTab() {
  await press('Files', 'tab');
  await pass(10);
  await press('Originals', 'tab');
  await pass(10);
}

async function addOriginalAndFile() {
  await openSource('Originals');
  await press('Add Signing Air');
  await pass(2000);
  await press('Files', 'tab');
  willPick({ title: 'Ours', seconds: 4 });
  await press('Choose files');
  await press('Add Tracks');
}

test('a track published since the last visit heads the list, and search narrows it', async () => {
  await openSource('Originals');
  await seeText('Signing Air');
  standIn.catalogue.push({ ...CATALOGUE[0], id: 'new', title: 'Rêverie', addedAt: '2026-01-01T00:00:00Z' });
  await reopenTab();
  await seeText('Rêverie');
  expect(buttonNames(/^Download/)).toHaveLength(4);
  expect(buttonNames(/^Download/)[0]).toBe('Download Rêverie');
  await typeInto('Search Originals', ' REVERIE ');
  expect(buttonNames(/^Download/)).toEqual(['Download Rêverie']);
});

test.each([
  ['down', { failure: 'network' }],
  ['slower than 15 s', { delayMs: 20_000 }],
  ['refusing every token', { refusesTokens: true }],
])('with the server %s, the cached entries show with a warning', async (_, trouble) => {
  await openSource('Originals');
  await seeText('Signing Air');
  Object.assign(standIn, trouble);
  await reopenTab();
  await seeText('Signing Air');
  await pass(15_000);
  await seeText("Can't reach library");
  expect(buttonNames(/^Download/)).toHaveLength(3);
});

test('a server that has lost its installs is registered with again', async () => {
  await openSource('Originals');
  await seeText('Signing Air');
  standIn.reset();
  standIn.catalogue.pop();
  await reopenTab();
  await seeText(/^2 tracks/);
});

test('a download shows its progress, then previews and adds at its measured gain', async () => {
  await openSource('Originals');
  await press('Download Signing Air');
  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 35 });
  await pass(2000);
  await press('Preview Signing Air');
  await pass(1000);
  expect(audioDevice.sounding()).toMatchObject([{ uri: expect.stringMatching(/play\.wav$/), volume: 1 }]);
  await press('Add Signing Air');
  await seeText('In this moment');
  expect(tracksNow()).toMatchObject([
    { source: 'original', sourceId: 'orig_013', durationMs: 6000, gainDb: expect.closeTo(6, 1) },
  ]);
});

test('Add alone puts a track in the moment at once, then downloads and measures it, as one step for Undo', async () => {
  await openSource('Originals');
  await press('Add Signing Air');
  expect(tracksNow()).toMatchObject([{ sourceId: 'orig_013', offlineState: 'needsDownload' }]);
  await press('Back');
  await pass(2000);
  expect(tracksNow()).toMatchObject([
    { offlineState: 'ready', durationMs: 6000, trimEndMs: 6000, gainDb: expect.closeTo(6, 1) },
  ]);
  await press('Undo');
  expect(tracksNow()).toEqual([]);
});

test('a track that was undone while it downloaded has its gain after Redo', async () => {
  await openSource('Originals');
  await press('Add Signing Air');
  await press('Back');
  await press('Undo');
  await pass(2000);
  await press('Redo');
  await pass(100);
  expect(tracksNow()).toMatchObject([{ offlineState: 'ready', gainDb: expect.closeTo(6, 1) }]);
});

test('a download that the library has withdrawn can still be added', async () => {
  await openSource('Originals');
  await download('Signing Air');
  standIn.catalogue.length = 1;
  await reopenTab();
  await seeText(/^2 tracks/);
  await press('Add Signing Air');
  expect(tracksNow()).toMatchObject([{ offlineState: 'ready' }]);
});

test("Replace, among a track's options, takes an Original and returns to the moment", async () => {
  await openSource('Originals');
  await press('Add Signing Air');
  await pass(2000);
  await press('Back');
  const [{ id }] = tracksNow();
  await press('Options for Signing Air');
  await press('Replace');
  await press('Originals', 'tab');
  await press('Use Processional in D');
  await pass(2000);
  expect(tracksNow()).toMatchObject([{ id, sourceId: 'orig_012', offlineState: 'ready' }]);
  await press('Undo');
  expect(tracksNow()).toMatchObject([{ id, title: 'Signing Air' }]);
});

test('a moment that cannot be heard for want of a download says so', async () => {
  await openSource('Originals');
  await press('Add Signing Air');
  await press('Cancel download of Signing Air');
  await press('Back');
  await press(buttonNames(/^Play/).at(-1));
  await pass(2000);
  await seeText(/could not be played. It is not downloaded/);
});

test('a change of tab stops a preview', async () => {
  await openSource('Originals');
  await press('Preview Signing Air');
  await pass(1000);
  expect(audioDevice.sounding()).toHaveLength(1);
  await press('Files', 'tab');
  await pass(1000);
  expect(audioDevice.sounding()).toEqual([]);
});

test('a preview waits out a render, plays from the server, and can be stopped with its track out of sight', async () => {
  await openSource('Originals');
  standIn.rendersUntil = Date.now() + 30_000;
  await press('Preview Signing Air');
  await pass(25_000);
  await seeText('Getting “Signing Air” ready…');
  await pass(10_000);
  expect(audioDevice.sounding()).toMatchObject([{ uri: CATALOGUE[1].fileUrl }]);
  expect(downloadFile).not.toHaveBeenCalled();
  await typeInto('Search Originals', 'bells');
  await press('Stop preview');
  await pass(1000);
  expect(audioDevice.sounding()).toEqual([]);
  expect(buttonNames(/^Stop/)).toEqual([]);
});

test.each(['Stop preview', 'Back'])('a preview that still waits never starts after %s', async (name) => {
  await openSource('Originals');
  standIn.rendersUntil = Date.now() + 3000;
  await press('Preview Signing Air');
  await press(name);
  await pass(8000);
  expect(audioDevice.sounding()).toEqual([]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a preview with no connection says so', async () => {
  await openSource('Originals');
  await seeText('Signing Air');
  standIn.failure = 'network';
  await press('Preview Signing Air');
  await seeText(/“Signing Air” needs a connection/);
  await pass(15_000);
  expect(buttonNames(/^Stop/)).toEqual([]);
});

test('a track that was heard from the server is not streamed in Live Mode', async () => {
  await openSource('Originals');
  await press('Preview Signing Air');
  await pass(1000);
  await press('Add Signing Air');
  await press('Cancel download of Signing Air');
  await expect(openTrackAudio(tracksNow()[0])).rejects.toThrow('not downloaded');
});

test('the list starts on the occasion of the moment, and a search looks past that until one is chosen', async () => {
  const occasions = ['processional', 'signing', 'recessional'];
  standIn.catalogue = CATALOGUE.map((record, index) => ({ ...record, occasion: occasions[index] }));
  await openSource('Originals');
  await seeText('Processional in D');
  expect(buttonNames(/^Preview/)).toEqual(['Preview Processional in D']);
  await typeInto('Search Originals', 'register');
  expect(buttonNames(/^Preview/)).toEqual(['Preview Signing Air']);
  await press('Recessional', 'radio');
  await seeText('No tracks match');
  await press('Look in all occasions');
  expect(buttonNames(/^Preview/)).toEqual(['Preview Signing Air']);
});

test('a wifi sign-in page in place of the catalogue is named', async () => {
  standIn.isBehindSignIn = true;
  await openSource('Originals');
  await seeText(/wifi seems to want you to sign in/);
});

test.each([
  ['a withdrawal', () => standIn.catalogue.splice(1, 1), /no longer in the library/],
  ['a sign-in page', () => (standIn.isBehindSignIn = true), /web page came in place.*sign in/],
  ['a fault of the server', () => (standIn.failure = 'database_unreachable'), /could not send/],
  ['no connection', () => (standIn.failure = 'network'), /could not be downloaded/],
  ['a full disk', () => localFiles.failWrites(/^audio/), /storage is full/],
])('a download stopped by %s says so, leaves nothing and can be tried again', async (_, trouble, message) => {
  await openSource('Originals');
  await seeText('Signing Air');
  trouble();
  await download('Signing Air');
  await seeText(message);
  expect([...(await localFiles.list('audio')), ...(await localFiles.list('originals'))]).toEqual([]);
  standIn.failure = null;
  Object.assign(standIn, { isBehindSignIn: false, catalogue: [...CATALOGUE] });
  localFiles.failWrites(null);
  await download('Signing Air');
  expect(await localFiles.list('originals')).toHaveLength(1);
});

test('a cancelled download stops without complaint', async () => {
  await openSource('Originals');
  await press('Download Signing Air');
  await press('Cancel download of Signing Air');
  await pass(2000);
  expect(downloadFile.mock.lastCall[2].signal.aborted).toBe(true);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(buttonNames(/^(Download|Cancel).*Signing Air/)).toEqual(['Download Signing Air']);
});

test('a download outlives the clean-up of unused audio, and shows as not downloaded if its audio goes', async () => {
  await openSource('Originals');
  await download('Signing Air');
  await act(async () => expect(await removeUnusedAudio()).toBeNull());
  await reopenTab();
  await seeText('Signing Air');
  expect(buttonNames(/^Download Signing/)).toEqual([]);
  for (const path of await localFiles.list('audio')) await localFiles.remove(path);
  await reopenTab();
  expect(await screen.findByRole('button', { name: 'Download Signing Air' })).toBeVisible();
});

test('acceptance 8: offline, files and downloaded Originals all play and Readiness has no issues', async () => {
  await addOriginalAndFile();
  standIn.failure = 'network';
  await relaunchApp();
  await press('Readiness', 'tab');
  await seeText('No issues');
  audioDevice.history.length = 0;
  await playLive();
  await pass(10_000);
  await seeText('All moments played');
  expect(new Set(audioDevice.history.map(({ uri }) => uri)).size).toBe(2);
});

test('one playlist plays an Original, a file and a streaming track in turn', async () => {
  await addOriginalAndFile();
  await press('Streaming library', 'tab');
  await press('Allow access');
  await press('Add Canon in D');
  await leaveForReadiness();
  await seeText('No issues');

  await playLive();
  const heard = new Set();
  for (const [title, waitMs] of Object.entries({ 'Signing Air': 6000, Ours: 4000, 'Canon in D': 0 })) {
    await seeText(title);
    audioDevice.sounding().forEach(({ uri }) => heard.add(uri));
    await pass(waitMs);
  }
  expect(tracksNow().map(({ source }) => source)).toEqual(['original', 'file', 'streaming']);
  expect(heard.size).toBe(3);
});
