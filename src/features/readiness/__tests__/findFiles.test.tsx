import { seeText, tracksNow, willPick } from '../../../__tests__/support/sourceSteps';
import { act } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { wavTone } from '../../../../e2e/support/tones';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import {
  answerDialog,
  buttonNames,
  press,
  relaunchApp,
  renderApp,
} from '../../../__tests__/support/renderApp';
import { storedApp } from '../../../__tests__/support/stored';
import { pass } from '../../../__tests__/support/tiers';
import { changedIds } from '../../../domain/merge/compare';
import { openTrackAudio } from '../../../music/track-audio';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { importedTrack } from '../../../stores/wedding-file/__tests__/transfer';
import { undoOrRedo } from '../../../stores/weddings/undo';
import { getWeddings } from '../../../stores/weddings/weddingsStore';

jest.useFakeTimers();

const lost = (fields = {}) => aTrack({ durationMs: 6000, offlineState: 'missing', ...fields });
const originals = async () =>
  (await localFiles.list('audio')).filter((path) => /^audio\/\w+\.wav$/.test(path));

/** Gives a check that the wedding is still what a paired device has. */
async function openReadiness(...tracks) {
  const wedding = aWedding({ moments: [aMoment({ tracks })] });
  await renderApp(storedApp([wedding]));
  await press('Readiness', 'tab');
  return () => changedIds(wedding, getWeddings()[0]).length === 0;
}

async function pick(button, tone) {
  willPick({ seconds: 6, rate: 8000, ...tone });
  await press(button);
  await pass(1000);
}

test('a problem names its file, artist and length', async () => {
  await openReadiness(lost({ fileName: '03 canon.mp3', artist: 'Pachelbel' }));
  await seeText('03 canon.mp3 · Pachelbel · 0:06');
});

test('a confirmed copy mends every use here, at its own gain, and changes nothing that syncs', async () => {
  const { sourceId } = lost();
  const isUnchanged = await openReadiness(lost({ trimStartMs: 2000 }), lost({ title: 'Reprise', sourceId }));
  await pick('Find file for Canon', { title: 'canon (1)', seconds: 6.05, peakDbfs: -1, channels: 2 });
  await answerDialog('It is the same song');
  await seeText('No issues');
  await relaunchApp();
  await pass(1000);
  expect(isUnchanged()).toBe(true);
  expect(tracksNow()).toMatchObject([{ offlineState: 'ready', gainDb: 0 }, { offlineState: 'ready' }]);
  expect(20 * Math.log10((await openTrackAudio(tracksNow()[0])).volume)).toBeCloseTo(-2, 1);
  await press(/^Entrance/);
  expect(buttonNames(/Plays the copy “canon \(1\).wav”/)).toHaveLength(2);
});

test.each([
  ['name', { title: 'Other' }],
  ['version', { title: 'Canon (Instrumental)' }],
  ['length', { title: 'Canon', seconds: 9 }],
])('a file of another %s asks first, and Cancel keeps nothing', async (_, tone) => {
  const isUnchanged = await openReadiness(lost());
  await pick('Find file for Canon', tone);
  await seeText(`Replace “Canon” with “${tone.title}”?`);
  await answerDialog('Cancel');
  await pass(100);
  expect([isUnchanged(), tracksNow()[0].offlineState, await originals()]).toEqual([true, 'missing', []]);
});

test('Replace takes a file, under its title and untrimmed', async () => {
  await openReadiness(lost({ artist: 'Pachelbel', trimStartMs: 4000, fadeInSec: 0.5 }));
  const [{ id }] = tracksNow();
  await press('Replace Canon');
  await pick('Choose files', { title: 'Air', seconds: 3 });
  await seeText('No issues');
  expect(tracksNow()).toMatchObject([
    { id, title: 'Air', artist: '', fileName: 'Air.wav', trimStartMs: 0, trimEndMs: 3000, fadeInSec: 0.5 },
  ]);
});

test('Replace asks about a song that is in several places, takes an Original, and is undone in one step', async () => {
  const moments = ['Entrance', 'Signing', 'Dinner'].map((name) =>
    aMoment({
      name,
      tracks: [lost({ title: `${name} song`, sourceId: lost().sourceId, trimStartMs: 2000 })],
    }),
  );
  const wedding = aWedding({ moments });
  const songs = () => tracksNow().map(({ title, trimStartMs }) => `${title} from ${trimStartMs}`);
  await renderApp(storedApp([wedding]));
  const before = songs();
  await press('Readiness', 'tab');
  await press('Replace Entrance song');
  await press('Dinner', 'switch');
  await answerDialog('Choose a song');
  await press('Originals', 'tab');
  await press('Use Processional in D');
  await pass(3000);
  await seeText('1 problem to fix');
  expect(songs()).toEqual(['Processional in D from 0', 'Signing song from 2000', 'Processional in D from 0']);
  await act(() => undoOrRedo(wedding.id, 'undo'));
  expect(songs()).toEqual(before);
});

test('Remove takes the track out', async () => {
  await openReadiness(lost(), aTrack({ title: 'Kept' }));
  await press('Remove Canon');
  await answerDialog('Remove');
  expect(tracksNow()).toMatchObject([{ title: 'Kept' }]);
});

test('Find all files takes the very same file, asks once about look-alikes, and keeps no other file', async () => {
  const importing = importedTrack({ title: 'Anything', seconds: 6, hz: 300, peakDbfs: -6 });
  await pass(1000);
  const { sourceId } = await importing;
  const isUnchanged = await openReadiness(
    lost({ title: 'Renamed', sourceId }),
    lost({ title: 'Clair de Lune' }),
    lost({ title: 'Our song', fileName: '07_final.mp3' }),
    lost({ title: 'Nowhere' }),
  );
  const assets = ['Unrelated', '07_final', 'clair-de-lune', 'Anything'].map((title, index) => {
    const { name, buffer } = wavTone({ title, seconds: 6, rate: 8000, hz: 600 - 100 * index });
    return { name, uri: localFiles.placeOutside(name, buffer) };
  });
  assets.push({
    name: 'cover.jpg',
    uri: localFiles.placeOutside('cover.jpg', Buffer.from('A picture of the album')),
  });
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  await press('Find all files');
  await pass(3000);
  await press('clair-de-lune.wav', 'switch');
  await answerDialog('Use 2 files');
  await pass(1000);
  await seeText('Found 3 of 4 songs');
  await seeText(/“Unrelated.wav” matched nothing.*“cover.jpg” is not audio/);
  expect(tracksNow().map(({ offlineState }) => offlineState)).toEqual(['ready', 'ready', 'ready', 'missing']);
  expect(await originals()).toHaveLength(3);
  expect(isUnchanged()).toBe(true);
});
