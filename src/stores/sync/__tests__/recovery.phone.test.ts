import AsyncStorage from '@react-native-async-storage/async-storage';
import { allTracks } from '../../../domain/wedding/records';
import { aWedding } from '../../../__tests__/support/fixtures';
import { standIn } from '../../../__tests__/support/standInServer';
import { removeMoment, updateMoment, updateWedding } from '../../../domain/wedding/changes';
import { latestStamp } from '../../../domain/merge/stamps';
import { api } from '../../../shared/services/api';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { keyValue } from '../../../shared/services/key-value';
import { deleteWedding } from '../../weddings/deletions';
import { editWedding } from '../../weddings/weddingEdits';
import { getWedding, getWeddings } from '../../weddings/weddingsStore';
import { saveNow } from '../../persistence/writeQueue';
import { leaveGroup, removeFromServer, setSyncOn, startAgain } from '../syncActions';
import { useSyncMetadata } from '../syncState';
import { syncNow } from '../watchSync';
import { addSyncedWedding, editElsewhere, momentNames, pass, problem, relaunch } from './device';

const storedNow = () => ({ ...AsyncStorage.__INTERNAL_MOCK_STORAGE__ });
const namesOf = (weddings) => weddings.map(({ name }) => name).sort();

afterEach(() => jest.restoreAllMocks());

test.each(['wedding:', 'sync'])(
  'a kill at any point of a round loses nothing (slow writes: %s)',
  async (slowKey) => {
    const { id, moments } = await addSyncedWedding();
    const deletedHere = await addSyncedWedding({ name: 'Deleted here' });
    const deletedThere = await addSyncedWedding({ name: 'Deleted there' });
    editWedding(id, updateMoment(moments[0].id, { name: 'Ours' }));
    await deleteWedding(deletedHere.id);
    await saveNow();
    editElsewhere(id, updateMoment(moments[1].id, { name: 'Theirs' }));
    editElsewhere(id, removeMoment(moments[2].id));
    standIn.remove(deletedThere.id);
    standIn.put(aWedding({ name: 'New' }));

    // What the device and the server hold after each write of either.
    const kills = [];
    const noteKill = async () =>
      void kills.push([storedNow(), new Map(localFiles.stored), new Map(standIn.stored)]);
    standIn.beforeReply = noteKill;
    for (const method of ['set', 'remove']) {
      const write = keyValue[method];
      jest.spyOn(keyValue, method).mockImplementation(async (key, text) => {
        if (key.startsWith(slowKey)) await new Promise((resolve) => setTimeout(resolve, 100));
        await write(key, text);
        await noteKill();
      });
    }
    await pass(10_000);
    jest.restoreAllMocks();
    expect(kills.length).toBeGreaterThan(8);

    for (const [device, files, server] of kills.splice(0)) {
      localFiles.stored.clear();
      files.forEach((bytes, path) => localFiles.stored.set(path, bytes));
      standIn.stored = server;
      await relaunch(device);
      const onServer = standIn.weddings();
      expect([namesOf(getWeddings()), namesOf(onServer)]).toEqual(Array(2).fill(['New', 'Our Day']));
      expect([getWedding(id), standIn.wedding(id)].map(momentNames)).toEqual(
        Array(2).fill(['Ours', 'Theirs']),
      );
    }
  },
);

test('a change that could not be stored is read again after a relaunch', async () => {
  const { id } = await addSyncedWedding();
  editElsewhere(id, updateWedding({ name: 'Theirs' }));
  const { set } = keyValue;
  jest
    .spyOn(keyValue, 'set')
    .mockImplementation((key, text) =>
      key === 'sync' ? set(key, text) : Promise.reject(new Error('Disk full')),
    );
  await syncNow();
  await pass();
  expect(problem()).toEqual({ code: 'device' });
  jest.restoreAllMocks();
  await relaunch(storedNow());
  expect(getWedding(id).name).toBe('Theirs');
});

test('a wedding that storage lost is fetched again, not deleted elsewhere', async () => {
  const { id } = await addSyncedWedding();
  await saveNow();
  const { [`wedding:${id}`]: _lost, ...rest } = storedNow();
  await relaunch(rest);
  expect(momentNames(getWedding(id))).toEqual(['Prelude', 'Entrance', 'Exit']);
});

test('a device restored without its keychain sends its weddings as a new install', async () => {
  const { id } = await addSyncedWedding();
  await api.install.forget();
  standIn.reset();
  await relaunch();
  expect(standIn.wedding(id).name).toBe('Our Day');
});

test('a server that has lost the install pauses sync until the user starts again', async () => {
  const { id } = await addSyncedWedding();
  standIn.reset();
  await syncNow();
  expect([problem(), getWedding(id).name]).toEqual([{ code: 'unknown_install' }, 'Our Day']);
  await startAgain();
  expect([problem(), standIn.wedding(id).name]).toEqual([null, 'Our Day']);
});

test('unpairing sends the last edits first', async () => {
  const { id } = await addSyncedWedding();
  editWedding(id, updateWedding({ name: 'Ours' }));
  await leaveGroup();
  expect(standIn.calls().slice(-2)).toEqual([`PUT /weddings/${id}`, 'POST /sync-group/leave']);
});

describe('a server restored from an older copy', () => {
  test('gets back the edits, weddings and deletes that it lost', async () => {
    const { id, moments } = await addSyncedWedding();
    const deleted = await addSyncedWedding({ name: 'Deleted' });
    const older = new Map(standIn.stored);
    await pass(5000);
    editElsewhere(id, updateMoment(moments[0].id, { name: 'Theirs' }));
    editWedding(id, removeMoment(moments[2].id));
    await deleteWedding(deleted.id);
    await addSyncedWedding({ name: 'New' });

    standIn.stored = older;
    await pass(5000);
    editElsewhere(id, updateMoment(moments[1].id, { name: 'Since' }));
    await pass(30_000);
    const onServer = standIn.weddings();
    expect([namesOf(getWeddings()), namesOf(onServer)]).toEqual(Array(2).fill(['New', 'Our Day']));
    expect([getWedding(id), standIn.wedding(id)].map(momentNames)).toEqual(
      Array(2).fill(['Theirs', 'Since']),
    );
  });

  test('is not confused with a pairing that brings a deleted wedding back', async () => {
    const wedding = await addSyncedWedding();
    await deleteWedding(wedding.id);
    await pass(5000);
    standIn.put(wedding);
    await syncNow();
    expect(getWedding(wedding.id).name).toBe('Our Day');
  });
});

test('a device that last synced in format 1 takes the fields that it could not see', async () => {
  const { id, moments } = await addSyncedWedding();
  editElsewhere(id, updateMoment(moments[0].id, { volumeDb: -6 }));
  editElsewhere(id, updateMoment(moments[1].id, { matchLoudness: true }));
  await syncNow();
  const agreed = { [id]: latestStamp(getWedding(id)) };
  await pass(2000);
  editWedding(id, updateMoment(moments[1].id, { note: 'Unsent' }));
  await saveNow();
  const { data } = JSON.parse(storedNow()[`wedding:${id}`], (key, value) =>
    /^(volumeDb|matchLoudness|closeGaps|fileName|sound|times|tombstones|localVersion|audio)$/.test(key)
      ? undefined
      : value,
  );
  for (const track of allTracks(data)) track.offlineState = 'ready';
  const metadata = {
    isOn: true,
    installId: 'old',
    cursor: new Date().toISOString(),
    agreed,
    unsentDeletes: [],
  };
  localFiles.reset();
  await relaunch({
    [`wedding:${id}`]: JSON.stringify({ version: 1, data }),
    sync: JSON.stringify({ version: 1, data: metadata }),
  });
  for (const wedding of [getWedding(id), standIn.wedding(id)])
    expect(wedding.moments).toMatchObject([{ volumeDb: -6 }, { matchLoudness: true, note: 'Unsent' }, {}]);
});

describe('removing the weddings from the server', () => {
  test('takes their last edits first, keeps them here, and sends nothing more', async () => {
    const { id } = await addSyncedWedding();
    editElsewhere(id, updateWedding({ name: 'Theirs' }));
    await removeFromServer();
    editWedding(id, updateWedding({ date: '2030-06-01' }));
    await pass(120_000);
    expect([standIn.calls().at(-1), standIn.stored.size]).toEqual(['DELETE /sync-group', 0]);
    expect([getWedding(id).name, await localFiles.list('sync')]).toEqual(['Theirs', []]);
  });

  test.each([
    ['the last sync fails', () => jest.spyOn(api.weddings, 'read').mockRejectedValue(new Error('Lost'))],
    ['sync is off', () => setSyncOn(false)],
    ['that wedding does not sync', (id) => editWedding(id, updateWedding({ syncEnabled: false }))],
  ])('spares an edit that has not arrived because %s', async (_cause, holdBack) => {
    const { id } = await addSyncedWedding();
    holdBack(id);
    editElsewhere(id, updateWedding({ name: 'Theirs' }));
    const { isOn } = useSyncMetadata.getState();
    const isRemoved = await removeFromServer();
    expect(namesOf(standIn.weddings())).toEqual(['Theirs']);
    expect([isRemoved, useSyncMetadata.getState().isOn]).toEqual([false, isOn]);
  });

  test('changes nothing if the server does not answer', async () => {
    await addSyncedWedding();
    standIn.failure = 'network';
    await expect(removeFromServer()).rejects.toMatchObject({ code: 'unreachable' });
    expect([useSyncMetadata.getState().isOn, standIn.stored.size]).toEqual([true, 1]);
  });
});
