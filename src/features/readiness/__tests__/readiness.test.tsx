import { seeText, tracksNow, willPick } from '../../../__tests__/support/sourceSteps';
import { act } from '@testing-library/react-native';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { answerDialog, buttonNames, press, renderApp } from '../../../__tests__/support/renderApp';
import { standIn } from '../../../__tests__/support/standInServer';
import { storedApp } from '../../../__tests__/support/stored';
import { pass } from '../../../__tests__/support/tiers';
import { latestStamp } from '../../../domain/merge/stamps';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { useIsLive } from '../../../stores/liveGate';
import { recheckReadiness } from '../../../stores/music/readiness';
import { setSyncOn } from '../../../stores/sync/syncActions';
import { getWedding, useWeddings } from '../../../stores/weddings/weddingsStore';

jest.useFakeTimers();

const exists = jest.spyOn(localFiles, 'exists');

const weddingOf = (...tracks) => aWedding({ moments: [aMoment({ tracks })] });
const lost = (fields = {}) =>
  aTrack({ sourceId: `audio/${'0'.repeat(32)}.wav`, durationMs: 20_000, ...fields });
const original = (sourceId, title) => aTrack({ source: 'original', sourceId, title });

async function launchWith(weddings, options) {
  await renderApp(storedApp(weddings, options));
  await pass(10);
}

async function openReadiness(...tracks) {
  await launchWith([weddingOf(...tracks)]);
  await press('Readiness', 'tab');
}

test('Add tracks fills an empty moment', async () => {
  await openReadiness();
  await seeText('“Entrance” has no music.');
  await press('Add tracks to Entrance');
  willPick({ title: 'Ours', seconds: 6 });
  await press('Choose files');
  await seeText('No issues');
});

test('tracks that a loop cuts off are a warning, which opens their moment', async () => {
  await openReadiness(aTrack({ loop: true }), aTrack(), aTrack());
  await seeText('2 tracks in “Entrance” never play.');
  await seeText('Ready to play, with 1 warning');
  await press('Open moment Entrance');
  expect(buttonNames('Add Tracks')).toHaveLength(1);
});

test('a moment that is short of music is a warning with its fix, and one with no music here is none', async () => {
  const moments = [aMoment({ name: 'Vows', noMusic: true }), aMoment({ lastsMin: 120, tracks: [aTrack()] })];
  await launchWith([aWedding({ moments })]);
  await press('Readiness', 'tab');
  await seeText('1 warning to check');
  await press('Repeat the music');
  await seeText('No issues');
});

test('a paired device is told how to get the files that sync does not bring', async () => {
  await openReadiness(lost());
  expect(buttonNames('Open a wedding file')).toEqual([]);
  await act(async () => setSyncOn(true));
  await seeText(/Sync does not copy music files.*Send with music/);
  expect(buttonNames('Open a wedding file')).toHaveLength(1);
});

test("every wedding's card drops its count when the song arrives", async () => {
  await launchWith([weddingOf(lost()), weddingOf(lost())]);
  await press('Weddings', 'tab');
  expect(buttonNames(/1 moment.*1 to fix/)).toHaveLength(2);
  await press('Readiness', 'tab');
  willPick({ title: 'Canon', seconds: 20, rate: 8000 });
  await press('Find file for Canon');
  await answerDialog('It is the same song');
  await seeText('No issues');
  await press('Weddings', 'tab');
  expect(buttonNames(/to fix/)).toEqual([]);
});

test('Download all fetches each Original, fits its track to the audio and names one that was withdrawn', async () => {
  await openReadiness(original('orig_012', 'In'), original('orig_014', 'Out'), original('../gone', 'Old'));
  await press('Download all');
  await pass(3000);
  await seeText('1 problem to fix');
  await seeText(/“Old” is no longer in the library/);
  expect(buttonNames(/^Download/)).toEqual(['Download Old']);
  expect(tracksNow()[0]).toMatchObject({ offlineState: 'ready', durationMs: 6000, trimEndMs: 6000 });
});

test('a download that fails offline says so and leaves the problem listed', async () => {
  standIn.failure = 'network';
  await openReadiness(original('orig_012', 'In'));
  await press('Download In');
  await seeText(/“In” could not be downloaded/);
  await seeText('“In” is not downloaded.');
});

test.each(['Readiness', 'Go Live'])('opening %s notices a file that went after launch', async (tab) => {
  await launchWith([weddingOf(aTrack())]);
  await localFiles.remove(tracksNow()[0].sourceId);
  await press(tab, 'tab');
  await seeText(/The file for “Canon” is missing/);
});

test('the check at launch reaches read-only weddings, and is not an edit', async () => {
  const weddings = [weddingOf(lost()), weddingOf(lost())];
  await launchWith(weddings);
  expect(tracksNow().map(({ offlineState }) => offlineState)).toEqual(['missing', 'missing']);
  expect(weddings.map(({ id }) => latestStamp(getWedding(id)))).toEqual(weddings.map(latestStamp));
});

test('opening another wedding checks it', async () => {
  const other = { ...weddingOf(aTrack()), name: 'Other' };
  await launchWith([weddingOf(), other]);
  await localFiles.remove(tracksNow()[0].sourceId);
  await press('Weddings', 'tab');
  await press(/^Other/);
  await pass(10);
  expect(tracksNow()[0].offlineState).toBe('missing');
});

test('200 weddings that share a file cost one look at it, and no write when nothing changed', async () => {
  await launchWith(Array.from({ length: 200 }, () => weddingOf(aTrack())));
  const before = useWeddings.getState();
  exists.mockClear();
  await recheckReadiness();
  expect(exists.mock.calls.filter(([path]) => path.startsWith('audio/'))).toHaveLength(1);
  expect(useWeddings.getState()).toBe(before);
});

test('a check waits for Live Mode to end', async () => {
  await launchWith([weddingOf(aTrack())]);
  await localFiles.remove(tracksNow()[0].sourceId);
  act(() => useIsLive.setState(true, true));
  void recheckReadiness();
  await pass(1000);
  expect(tracksNow()[0].offlineState).toBe('ready');
  await act(async () => useIsLive.setState(false, true));
  await pass(10);
  expect(tracksNow()[0].offlineState).toBe('missing');
});

test('a slow check does not undo a later one', async () => {
  await launchWith([weddingOf(aTrack())]);
  let answerLate;
  exists.mockReturnValueOnce(new Promise((resolve) => (answerLate = resolve)));
  const slow = recheckReadiness();
  await pass(10);
  await recheckReadiness();
  answerLate(false);
  await act(() => slow);
  expect(tracksNow()[0].offlineState).toBe('ready');
});
