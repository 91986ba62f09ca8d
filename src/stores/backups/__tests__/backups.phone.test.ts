import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { updateTrack, updateWedding } from '../../../domain/wedding/changes';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { backUpWedding, listBackedUpWeddings, readIndex } from '../../persistence/backupFiles';
import { findLatestBackup } from '../restore';
import { useAutomaticBackups } from '../useAutomaticBackups';
import { deleteMoment, deleteWedding, onWeddingDeleted } from '../../weddings/deletions';
import { useIsLive } from '../../liveGate';
import { useStorageHealth } from '../../persistence/storageHealth';
import { editWedding } from '../../weddings/weddingEdits';
import { getWedding } from '../../weddings/weddingsStore';
import { saveNow } from '../../persistence/writeQueue';
import { failWrites, mendStorage, openWith, reopen } from '../../__tests__/support/device';

const MORNING = new Date(2027, 2, 1, 9);
jest.useFakeTimers({ now: MORNING });

const track = aTrack();
const moment = aMoment({ tracks: [track] });
const wedding = aWedding({ moments: [moment, aMoment({ name: 'Exit' })] });

const wait = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);
const rename = (name: string) => editWedding(wedding.id, updateWedding({ name }));
const triggers = async () => (await readIndex(wedding.id)).entries.map(({ trigger }) => trigger);
const latestName = async () => (await findLatestBackup(wedding.id))?.payload.name;

async function launch() {
  const app = renderHook(() => useAutomaticBackups(true));
  await wait(0);
  return app;
}

async function moveApp(state: 'active' | 'background') {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
  await wait(0);
}

beforeEach(() => {
  jest.setSystemTime(MORNING);
  return openWith(wedding);
});

describe('automatic backups', () => {
  test('the first launch of each day makes one, and so does coming back to the app on a new day', async () => {
    (await launch()).unmount();
    await launch();
    await moveApp('active');
    expect(await triggers()).toEqual(['daily']);
    jest.setSystemTime(new Date(2027, 2, 2, 0, 1));
    await moveApp('active');
    expect(await triggers()).toEqual(['daily', 'daily']);
  });

  test('a run of edits makes one, 60 s after the last', async () => {
    await launch();
    rename('First');
    await wait(45);
    rename('Second');
    await wait(59);
    expect(await triggers()).toEqual(['daily']);
    await wait(1);
    expect(await triggers()).toEqual(['change', 'daily']);
    expect(await latestName()).toBe('Second');
  });

  test('leaving the app makes the waiting one at once, and only once', async () => {
    await launch();
    rename('Changed');
    await moveApp('background');
    expect(await latestName()).toBe('Changed');
    await wait(120);
    expect(await triggers()).toEqual(['change', 'daily']);
  });

  test('the one that a killed app missed is made at the next launch', async () => {
    const app = await launch();
    rename('Changed');
    await saveNow();
    app.unmount();
    await reopen();
    await launch();
    expect(await triggers()).toEqual(['change', 'daily']);
  });

  test('an edit that is undone makes none', async () => {
    await launch();
    rename('Changed');
    rename(wedding.name);
    await wait(120);
    expect(await triggers()).toEqual(['daily']);
  });

  test('a change of offline state makes none and delays none', async () => {
    await launch();
    rename('Changed');
    await wait(50);
    editWedding(wedding.id, updateTrack(moment.id, track.id, { offlineState: 'missing' }));
    await wait(10);
    expect(await triggers()).toEqual(['change', 'daily']);
    editWedding(wedding.id, updateTrack(moment.id, track.id, { offlineState: 'ready' }));
    await wait(120);
    expect(await triggers()).toEqual(['change', 'daily']);
  });

  test('none is made during Live Mode', async () => {
    await launch();
    rename('Changed');
    useIsLive.setState(true);
    await wait(600);
    expect(await triggers()).toEqual(['daily']);
    useIsLive.setState(false);
    await wait(0);
    expect(await triggers()).toEqual(['change', 'daily']);
  });

  test('one that fails is reported and tried again', async () => {
    failWrites(/^backups\//);
    await launch();
    expect(useStorageHealth.getState().hasFailedBackup).toBe(true);
    mendStorage();
    await wait(60);
    expect(useStorageHealth.getState().hasFailedBackup).toBe(false);
    expect(await triggers()).toEqual(['daily']);
  });

  test('the demo gets none', async () => {
    await openWith({ ...wedding, isDemo: true } as typeof wedding);
    await launch();
    rename('Changed');
    await wait(120);
    await deleteMoment(wedding.id, moment.id);
    expect((await deleteWedding(wedding.id)).ok).toBe(true);
    expect(await listBackedUpWeddings()).toEqual([]);
  });
});

describe('deleting', () => {
  test.each([
    ['a moment', () => deleteMoment(wedding.id, moment.id)],
    ['a wedding', () => deleteWedding(wedding.id)],
  ])('%s is refused when its backup fails', async (_, remove) => {
    const heard = jest.fn();
    const stop = onWeddingDeleted(heard);
    failWrites(/^backups\//);
    expect(await remove()).toMatchObject({
      ok: false,
      message: expect.stringContaining('Nothing was deleted'),
    });
    stop();
    expect(getWedding(wedding.id)).toEqual(wedding);
    expect(heard).not.toHaveBeenCalled();
  });

  test('a wedding backs up an edit that arrives during the backup, and tells its listeners', async () => {
    const heard = jest.fn();
    const stop = onWeddingDeleted(heard);
    const deleting = deleteWedding(wedding.id);
    rename('Last word');
    await deleting;
    stop();
    expect(await listBackedUpWeddings()).toEqual([{ id: wedding.id, name: 'Last word' }]);
    expect(await latestName()).toBe('Last word');
    expect(heard.mock.calls).toEqual([[expect.objectContaining({ id: wedding.id })]]);
  });
});

describe('the backups kept', () => {
  test('are the latest 30, even on a clock that runs backwards', async () => {
    for (let count = 1; count <= 33; count++) {
      jest.setSystemTime(MORNING.getTime() - count * 3_600_000);
      await backUpWedding({ ...wedding, name: `Version ${count}` }, 'change');
    }
    const names = [...localFiles.stored.values()].map(
      (bytes) => JSON.parse(Buffer.from(bytes).toString()).payload.name,
    );
    expect(names).toEqual(Array.from({ length: 30 }, (_, index) => `Version ${index + 4}`));
    expect(await latestName()).toBe('Version 33');
  });

  test('are all found again when their index is damaged', async () => {
    await backUpWedding(wedding, 'daily');
    await backUpWedding({ ...wedding, name: 'Renamed', moments: [] }, 'change');
    const index = await readIndex(wedding.id);
    await AsyncStorage.setItem(`backups:${wedding.id}`, '{"version":1,"da');
    expect(await readIndex(wedding.id)).toEqual(index);
  });

  test('give the newest that can be read as the latest', async () => {
    await backUpWedding(wedding, 'daily');
    await backUpWedding({ ...wedding, name: 'Renamed' }, 'change');
    await localFiles.write([...localFiles.stored.keys()].at(-1) ?? '', 'damaged');
    expect(await latestName()).toBe(wedding.name);
  });
});
