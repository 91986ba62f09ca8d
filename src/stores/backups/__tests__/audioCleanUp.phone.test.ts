import AsyncStorage from '@react-native-async-storage/async-storage';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { removeTrack } from '../../../domain/wedding/changes';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { tabs } from '../../../shared/services/tabs';
import { cleanUpAudio } from '../audioCleanUp';
import { backUpWedding } from '../../persistence/backupFiles';
import { deleteWedding } from '../../weddings/deletions';
import { setAside } from '../../persistence/storage';
import { editWedding } from '../../weddings/weddingEdits';
import { saveNow } from '../../persistence/writeQueue';
import { failWrites, openWith, reopen } from '../../__tests__/support/device';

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

test.each<[string, () => unknown]>([
  ['a wedding cannot be read', damageWedding],
  ['a damaged wedding has been set aside', () => damageWedding().then(() => setAside(KEY))],
  ['a backup cannot be read', () => localFiles.write(`backups/${wedding.id}/1-1-daily.json`, 'damaged')],
  ['another tab is open', () => jest.spyOn(tabs, 'isAlone').mockResolvedValueOnce(false)],
  [
    'an edit is not saved yet',
    () => {
      failWrites(/^wedding:/);
      editWedding(wedding.id, removeTrack(moment.id, track.id));
    },
  ],
])('nothing is removed when %s', async (_, arrange) => {
  await arrange();
  expect(await audioAfterCleanUp()).toEqual([USED, UNUSED]);
});
