import AsyncStorage from '@react-native-async-storage/async-storage';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { addTracks, removeTrack } from '../../../domain/wedding/changes';
import { withCleanUpPaused } from '../../../music/import';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { tabs } from '../../../shared/services/tabs';
import { cleanUpAudio } from '../audioCleanUp';
import { findLatestBackup, restoreAsCopy } from '../restore';
import { measureStorage, removeMusic } from '../storageUse';
import { backUpWedding } from '../../persistence/backupFiles';
import { deleteWedding } from '../../weddings/deletions';
import { setAside } from '../../persistence/storage';
import { useHistories } from '../../weddings/editHistory';
import { undoOrRedo } from '../../weddings/undo';
import { putWedding } from '../../weddings/weddingsStore';
import { editWedding } from '../../weddings/weddingEdits';
import { saveNow } from '../../persistence/writeQueue';
import { openWith, reopen } from '../../__tests__/support/device';

const USED = `audio/${'a'.repeat(32)}.wav`;
const UNUSED = `audio/${'b'.repeat(32)}.wav`;
const track = aTrack({ sourceId: USED });
const moment = aMoment({ tracks: [track] });
const wedding = aWedding({ moments: [moment] });
const KEY = `wedding:${wedding.id}`;

async function audioAfterCleanUp() {
  await cleanUpAudio();
  return localFiles.list('audio');
}

beforeEach(async () => {
  await openWith(wedding);
  useHistories.setState({}, true);
  await localFiles.write(USED, 'music');
  await localFiles.write(UNUSED, 'music');
});

test('audio that no wedding or backup plays is removed', async () => {
  expect(await audioAfterCleanUp()).toEqual([USED]);
});

test("a deleted wedding's audio is kept for its backup", async () => {
  await deleteWedding(wedding.id);
  await saveNow();
  await reopen();
  expect(await audioAfterCleanUp()).toEqual([USED]);
});

test("a removed track's audio is kept until the last backup that plays it has gone", async () => {
  await backUpWedding(wedding, 'daily');
  editWedding(wedding.id, removeTrack(moment.id, track.id));
  await saveNow();
  await reopen();
  useHistories.setState({}, true);
  const without = { ...wedding, moments: [] };
  for (let count = 0; count < 29; count++) await backUpWedding(without, 'daily');
  expect(await audioAfterCleanUp()).toEqual([USED]);
  await backUpWedding(without, 'daily');
  expect(await audioAfterCleanUp()).toEqual([]);
});

async function damageWedding() {
  await AsyncStorage.setItem(KEY, 'damaged');
  await reopen();
}

test('clean-up runs again once a damaged wedding has been restored', async () => {
  await backUpWedding(wedding, 'daily');
  await damageWedding();
  restoreAsCopy(await findLatestBackup(wedding.id));
  await setAside(KEY);
  expect(await audioAfterCleanUp()).toEqual([USED]);
});

test.each<[string, () => unknown]>([
  ['a wedding cannot be read', damageWedding],
  ['a backup cannot be read', () => localFiles.write(`backups/${wedding.id}/1-1-daily.json`, 'damaged')],
  ['another tab is open', () => jest.spyOn(tabs, 'isAlone').mockResolvedValueOnce(false)],
  ['other tabs cannot be seen', () => jest.spyOn(tabs, 'isAlone').mockResolvedValueOnce(null)],
])('nothing is removed when %s', async (_, arrange) => {
  await arrange();
  expect(await audioAfterCleanUp()).toEqual([USED, UNUSED]);
});

test('Storage removes nothing while songs come in or another tab is open, and says why', async () => {
  const { unused } = await measureStorage();
  expect(await withCleanUpPaused(() => removeMusic(unused))).toBe('busy');
  jest.spyOn(tabs, 'isAlone').mockResolvedValueOnce(false);
  expect(await removeMusic(unused)).toBe('otherTab');
  expect(await localFiles.list('audio')).toEqual([USED, UNUSED]);
});

test('Storage keeps a song that Redo would bring back', async () => {
  editWedding(wedding.id, addTracks(moment.id, [aTrack({ sourceId: UNUSED })]));
  await undoOrRedo(wedding.id, 'undo');
  const { unused } = await measureStorage();
  expect([unused.bytes, await removeMusic(unused)]).toEqual([0, null]);
  expect(await localFiles.list('audio')).toEqual([USED, UNUSED]);
});

test("removing a deleted wedding's music spares what another deleted wedding plays", async () => {
  const tracks = [USED, UNUSED].map((sourceId) => aTrack({ sourceId }));
  const other = aWedding({ moments: [aMoment({ tracks })] });
  putWedding(other);
  for (const { id } of [wedding, other]) await deleteWedding(id);
  await removeMusic((await measureStorage()).weddings.find(({ id }) => id === other.id).music);
  expect(await localFiles.list('audio')).toEqual([USED]);
});
