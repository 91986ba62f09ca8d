import AsyncStorage from '@react-native-async-storage/async-storage';
import { aWedding } from '../../../__tests__/support/fixtures';
import { standIn } from '../../../__tests__/support/standInServer';
import { removeMoment, updateMoment, updateWedding } from '../../../domain/changes';
import { api } from '../../../shared/services/api';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { keyValue } from '../../../shared/services/key-value';
import { deleteWedding } from '../../weddings/deletions';
import { editWedding } from '../../weddings/weddingEdits';
import { getWedding, getWeddings } from '../../weddings/weddingsStore';
import { saveNow } from '../../persistence/writeQueue';
import { leaveGroup, startAgain } from '../syncActions';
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
      const onServer = [...standIn.stored.values()].flatMap(({ wedding }) => wedding ?? []);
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
