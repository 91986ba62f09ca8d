import AsyncStorage from '@react-native-async-storage/async-storage';
import { aMoment, aTrack, aWedding } from '../../__tests__/support/fixtures';
import { addMoments, updateWedding } from '../../domain/wedding/changes';
import { stampChanges } from '../../domain/merge/stamps';
import { encodeEnvelope } from '../../domain/formats/storedFormat';
import { localFiles } from '../../shared/services/files/localFileStore';
import { deleteWedding } from '../weddings/deletions';
import { updateSettings, useSettings } from '../persistence/settingsStore';
import { setAside } from '../persistence/storage';
import { useStorageHealth } from '../persistence/storageHealth';
import { editWedding } from '../weddings/weddingEdits';
import { getWedding, getWeddings, putWedding } from '../weddings/weddingsStore';
import { retryFailedWrites, saveNow } from '../persistence/writeQueue';
import {
  beforeEachWrite,
  copyDisk,
  DISK_FULL,
  failWrites,
  mendStorage,
  openWith,
  reopen,
} from './support/device';

jest.useFakeTimers();

const wedding = aWedding({ moments: [aMoment({ tracks: [aTrack()] })] });
const KEY = `wedding:${wedding.id}`;
const rename = (name: string) => editWedding(wedding.id, updateWedding({ name }));

beforeEach(() => openWith(wedding));

test('an edit writes only its own wedding, once', async () => {
  await openWith(wedding, aWedding({ createdAt: '2999-01-01T00:00:00.000Z' }));
  const written: string[] = [];
  beforeEachWrite((target) => written.push(target));
  rename('First');
  rename('Second');
  await saveNow();
  expect(written).toEqual([KEY]);
});

test('a failed write is reported, kept in memory and retried until it is stored', async () => {
  const stop = retryFailedWrites();
  failWrites();
  rename('Kept');
  await jest.advanceTimersByTimeAsync(20_000);
  expect(useStorageHealth.getState().hasFailedWrite).toBe(true);
  expect(getWedding(wedding.id)?.name).toBe('Kept');

  mendStorage();
  await jest.advanceTimersByTimeAsync(5000);
  stop();
  expect(useStorageHealth.getState().hasFailedWrite).toBe(false);
  await reopen();
  expect(getWedding(wedding.id)?.name).toBe('Kept');
});

test('a wedding that AsyncStorage has no room for is kept in a file, until it fits again or is deleted', async () => {
  beforeEachWrite((_, kind) => {
    if (kind === 'setItem') throw DISK_FULL;
  });
  rename('In a file');
  expect(await saveNow()).toBe(true);
  await reopen();
  expect(getWedding(wedding.id)?.name).toBe('In a file');

  rename('Back again');
  await saveNow();
  await reopen();
  expect(getWedding(wedding.id)?.name).toBe('Back again');

  await deleteWedding(wedding.id);
  await saveNow();
  await reopen();
  expect(getWeddings()).toEqual([]);
});

test('a wedding of 3,000 tracks never becomes a value too large for Android to read', async () => {
  const tracks = Array.from({ length: 3000 }, () => aTrack({ title: '曲'.repeat(200) }));
  const large = aWedding({ moments: [aMoment({ tracks })] });
  putWedding(large);
  await saveNow();
  const sizes = Object.values(copyDisk().values).map((text) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  await reopen();
  expect(getWedding(large.id)).toEqual(large);
});

test.each([
  ['cut short', encodeEnvelope(wedding).slice(0, 200), 'damaged'],
  ['blank', ' ', 'damaged'],
  ['out of range', encodeEnvelope({ ...wedding, name: '' }), 'damaged'],
  ["another wedding's", encodeEnvelope(aWedding()), 'damaged'],
  ['from a newer version', JSON.stringify({ version: 999, data: wedding }), 'newer'],
])('a stored wedding that is %s is reported and never overwritten', async (_, text, reason) => {
  await AsyncStorage.setItem(KEY, text);
  await reopen();
  expect(getWeddings()).toEqual([]);
  expect(useStorageHealth.getState().unreadable).toEqual({ [KEY]: reason });
  putWedding(wedding);
  await saveNow();
  expect(copyDisk().values[KEY]).toBe(text);
});

test('a wedding that a newer version rewrites while this one is open is not overwritten', async () => {
  const text = JSON.stringify({ version: 999, data: {} });
  await AsyncStorage.setItem(KEY, text);
  rename('Too late');
  await saveNow();
  expect(copyDisk().values[KEY]).toBe(text);
  expect(useStorageHealth.getState().unreadable).toEqual({ [KEY]: 'newer' });
});

test('damaged settings are kept when set aside, and the changes made meanwhile are then saved', async () => {
  await AsyncStorage.setItem('settings', '{"vers');
  await reopen();
  updateSettings({ askBeforeFading: true });
  await saveNow();
  expect(copyDisk().values.settings).toBe('{"vers');

  await setAside('settings');
  await reopen();
  expect(useSettings.getState().askBeforeFading).toBe(true);
  expect(await Promise.all((await localFiles.list('set-aside')).map(localFiles.readText))).toEqual([
    '{"vers',
  ]);
});

test("an edit keeps another tab's edit of the same wedding", async () => {
  const theirs = stampChanges(wedding, addMoments([aMoment({ name: 'Signing' })])(wedding), new Date());
  await AsyncStorage.setItem(KEY, encodeEnvelope(theirs));
  rename('Ours');
  await saveNow();
  await reopen();
  expect(getWedding(wedding.id)).toMatchObject({
    name: 'Ours',
    moments: [{ name: 'Entrance' }, { name: 'Signing' }],
  });
});

test("changing one setting keeps another tab's change to a different one", async () => {
  await AsyncStorage.setItem(
    'settings',
    encodeEnvelope({ ...useSettings.getState(), askBeforeFading: true }),
  );
  updateSettings({ demoSeen: true });
  await saveNow();
  updateSettings({ activeWeddingId: wedding.id });
  await saveNow();
  await reopen();
  expect(useSettings.getState()).toMatchObject({
    askBeforeFading: true,
    demoSeen: true,
    activeWeddingId: wedding.id,
  });
});
