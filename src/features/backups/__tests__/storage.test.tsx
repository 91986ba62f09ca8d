import { act, screen, within } from '@testing-library/react-native';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { answerDialog, buttonNames, press, renderApp } from '../../../__tests__/support/renderApp';
import { storedApp } from '../../../__tests__/support/stored';
import { openSetting, pass } from '../../../__tests__/support/tiers';
import { addTracks, removeTrack } from '../../../domain/wedding/changes';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { beforeEachWrite, DISK_FULL, mendStorage } from '../../../stores/__tests__/support/device';
import { backUpWedding, listBackedUpWeddings, readIndex } from '../../../stores/persistence/backupFiles';
import { findLatestBackup } from '../../../stores/backups/restore';
import { measureStorage, removeMusic } from '../../../stores/backups/storageUse';
import { deleteMoment, deleteWedding } from '../../../stores/weddings/deletions';
import { useHistories } from '../../../stores/weddings/editHistory';
import { editWedding } from '../../../stores/weddings/weddingEdits';
import { getWedding } from '../../../stores/weddings/weddingsStore';

jest.useFakeTimers();
afterEach(mendStorage);

const [shared, own, old] = ['Shared', 'Own', 'Old'].map((title) => aTrack({ title }));
const joy = aTrack({ title: 'Joy', source: 'original', sourceId: 'joy' });
const ours = aWedding({ name: 'Ours', moments: [aMoment({ tracks: [shared, own, joy] }), aMoment()] });
const past = aWedding({ name: 'Past', moments: [aMoment({ tracks: [aTrack({ title: 'Shared' }), old] })] });
const pathOfDownload = (id: string) => `audio/${Buffer.from(id).toString('hex').padEnd(32, '0')}.mp3`;

const fillUp = (kinds: RegExp) =>
  beforeEachWrite((_, kind) => {
    if (kinds.test(kind)) throw DISK_FULL;
  });
const isStored = (...paths: string[]) => paths.map((path) => localFiles.stored.has(path));

/** As after the next launch, when Undo no longer has the track. */
function removeOwnForGood() {
  editWedding(ours.id, removeTrack(ours.moments[0].id, own.id));
  useHistories.setState({}, true);
}

async function remove(label: string, name = '') {
  await press(name ? `${label} of ${name}` : label);
  await answerDialog(label);
  await pass(500);
}

/** Storage, on a device where nothing more can be written. */
async function openStorage() {
  fillUp(/write|copyIn|setItem/);
  await openSetting('Storage');
}

beforeEach(async () => {
  await renderApp(storedApp([ours, past], { tier: 'pro' }));
  await pass(100);
  await localFiles.write(old.sourceId, new Uint8Array(3 * 1024 ** 2));
  for (const id of ['joy', 'air']) {
    const data = { id, path: pathOfDownload(id), durationMs: 9000, peakDbfs: -3, gainDb: 0 };
    await localFiles.write(data.path, 'Not real sound');
    await localFiles.write(`originals/${id}.json`, JSON.stringify({ version: 1, data }));
  }
});

test('with no room for files, moments and weddings are still backed up and deleted', async () => {
  fillUp(/write|copyIn/);
  await act(async () => {
    expect((await deleteMoment(ours.id, ours.moments[1].id)).ok).toBe(true);
    expect((await deleteWedding(past.id)).ok).toBe(true);
  });
  expect(await findLatestBackup(ours.id)).toMatchObject({
    trigger: 'preDeleteMoment',
    payload: { moments: [{}, {}] },
  });
  expect(await findLatestBackup(past.id)).toMatchObject({ trigger: 'preDeleteWedding' });

  mendStorage();
  for (let count = 0; count < 31; count++) await backUpWedding(past, 'manual');
  expect((await readIndex(past.id)).entries.map(({ trigger }) => trigger)).toEqual(Array(30).fill('manual'));
});

test("a deleted wedding's music goes, but for what another plays, and then its backups", async () => {
  await act(() => deleteWedding(past.id));
  await openStorage();
  expect(within(await screen.findByLabelText('Past')).getByText(/^1 song, 3 MB · 2 backups/)).toBeVisible();
  await remove('Remove music', 'Past');
  expect(screen.getByText('3 MB was freed.')).toBeVisible();
  expect(isStored(old.sourceId, old.sourceId.replace('wav', 'info.json'), shared.sourceId)).toEqual([
    false,
    false,
    true,
  ]);

  await remove('Remove backups', 'Past');
  expect(await listBackedUpWeddings()).toEqual([{ id: ours.id, name: 'Ours' }]);
  expect(await localFiles.list(`backups/${past.id}`)).toEqual([]);
  expect(screen.queryByLabelText('Past')).toBeNull();
});

test('unused downloads go alone, and the rest with a warning', async () => {
  await openStorage();
  await remove('Remove unused downloads');
  expect(isStored(pathOfDownload('air'), pathOfDownload('joy'))).toEqual([false, true]);
  await remove('Remove all downloads');
  expect(getWedding(ours.id).moments[0].tracks.map(({ offlineState }) => offlineState)).toEqual([
    'ready',
    'ready',
    'needsDownload',
  ]);
  expect(buttonNames(/downloads/)).toEqual([]);
  expect(screen.queryByText('Downloaded Originals')).toBeNull();
});

test('music that only backups play, and older backups, can go', async () => {
  await act(async () => {
    removeOwnForGood();
    await backUpWedding(getWedding(ours.id), 'manual');
  });
  await openStorage();
  await remove('Remove unused music');
  expect(isStored(own.sourceId, shared.sourceId, old.sourceId, pathOfDownload('air'))).toEqual([
    false,
    true,
    true,
    true,
  ]);
  await remove('Remove older backups', 'Ours');
  expect(screen.getByText(/was freed/)).toBeVisible();
  expect((await readIndex(ours.id)).entries).toMatchObject([{ trigger: 'manual' }]);
});

test('music that a wedding has taken up since it was listed as unused stays', async () => {
  await act(async () => removeOwnForGood());
  const { unused } = await measureStorage();
  expect(unused.hashes).toHaveLength(1);
  await act(async () => {
    editWedding(past.id, addTracks(past.moments[0].id, [aTrack({ title: 'Own' })]));
    await removeMusic(unused);
  });
  expect(isStored(own.sourceId)).toEqual([true]);
});
