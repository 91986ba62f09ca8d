import { seeText, tracksNow, willPick } from '../../../__tests__/support/sourceSteps';
import { getDocumentAsync } from 'expo-document-picker';
import { wavTone } from '../../../../e2e/support/tones';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { answerDialog, press, relaunchApp, renderApp } from '../../../__tests__/support/renderApp';
import { storedApp } from '../../../__tests__/support/stored';
import { pass } from '../../../__tests__/support/tiers';
import { changedIds } from '../../../domain/merge/compare';
import { openTrackAudio } from '../../../music/track-audio';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { importedTrack } from '../../../stores/wedding-file/__tests__/transfer';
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

test('another copy of the song mends every use here, at its own gain, and changes nothing that syncs', async () => {
  const { sourceId } = lost();
  const isUnchanged = await openReadiness(lost({ trimStartMs: 2000 }), lost({ title: 'Reprise', sourceId }));
  await pick('Find file for Canon', { title: 'canon (1)', seconds: 6.05, peakDbfs: -1, channels: 2 });
  await seeText('No issues');
  await relaunchApp();
  await pass(1000);
  expect(isUnchanged()).toBe(true);
  expect(tracksNow()).toMatchObject([{ offlineState: 'ready', gainDb: 0 }, { offlineState: 'ready' }]);
  expect(20 * Math.log10((await openTrackAudio(tracksNow()[0])).volume)).toBeCloseTo(-2, 1);
});

test.each([
  ['name', { title: 'Other' }],
  ['length', { title: 'Canon', seconds: 9 }],
])('a file of another %s asks first, and Cancel keeps nothing', async (_, tone) => {
  const isUnchanged = await openReadiness(lost());
  await pick('Find file for Canon', tone);
  await seeText(`Replace “Canon” with “${tone.title}”?`);
  await answerDialog('Cancel');
  await pass(100);
  expect([isUnchanged(), tracksNow()[0].offlineState, await originals()]).toEqual([true, 'missing', []]);
});

test.each(['Find file for Canon', 'Replace Canon'])(
  '"%s" with another song takes its title and drops the trims',
  async (name) => {
    await openReadiness(lost({ artist: 'Pachelbel', trimStartMs: 4000, fadeInSec: 0.5 }));
    await pick(name, { title: 'Air', seconds: 3 });
    await answerDialog('Replace');
    await seeText('No issues');
    expect(tracksNow()).toMatchObject([
      { title: 'Air', artist: '', fileName: 'Air.wav', trimStartMs: 0, trimEndMs: 3000, fadeInSec: 0.5 },
    ]);
  },
);

test('a file of the right length under another name can be declared the same song', async () => {
  const isUnchanged = await openReadiness(lost());
  await pick('Find file for Canon', { title: 'Track 03' });
  await answerDialog('It is the same song');
  await seeText('No issues');
  expect(isUnchanged()).toBe(true);
});

test('Remove takes the track out', async () => {
  await openReadiness(lost(), aTrack({ title: 'Kept' }));
  await press('Remove Canon');
  await answerDialog('Remove');
  expect(tracksNow()).toMatchObject([{ title: 'Kept' }]);
});

test('Find all files matches by content, title or file name, and keeps no other file', async () => {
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
  await seeText('Found 3 of 4 songs');
  await seeText(/“Unrelated.wav” matched nothing.*“cover.jpg” is not audio/);
  expect(tracksNow().map(({ offlineState }) => offlineState)).toEqual(['ready', 'ready', 'ready', 'missing']);
  expect(await originals()).toHaveLength(3);
  expect(isUnchanged()).toBe(true);
});
