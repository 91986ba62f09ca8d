import { changedIds } from '../../../domain/merge/compare';
import { LIMITS } from '../../../domain/wedding/limits';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { standIn } from '../../../__tests__/support/standInServer';
import {
  addTracks,
  removeMoment,
  updateMoment,
  updateTrack,
  updateWedding,
} from '../../../domain/wedding/changes';
import { allTracks } from '../../../domain/wedding/records';
import { files } from '../../../shared/services/files';
import { checkTrackAudio } from '../../../music/track-audio';
import { watchReadiness } from '../../music/readiness';
import { deleteWedding } from '../../weddings/deletions';
import { useSettings } from '../../persistence/settingsStore';
import { editWedding } from '../../weddings/weddingEdits';
import { getWedding } from '../../weddings/weddingsStore';
import { setSyncOn } from '../syncActions';
import { syncNow } from '../watchSync';
import {
  addSyncedWedding,
  addWedding,
  backupsOf,
  duringNext,
  editElsewhere,
  momentNames,
  pass,
  problem,
  puts,
} from './device';

jest.mock('../../../music/track-audio', () => ({
  checkTrackAudio: jest.fn(async ({ source }) => (source === 'original' ? 'needsDownload' : 'missing')),
  findCopyInUse: async () => null,
  readTrackSound: async () => null,
}));

const statesOf = (id) => allTracks(getWedding(id)).map(({ offlineState }) => offlineState);

const latestBackup = async (id) => (await backupsOf(id)).at(-1);

test('another device’s weddings arrive, and the first becomes the active one', async () => {
  const weddings = Array.from({ length: 60 }, () => standIn.put(aWedding({ moments: [aMoment()] })));
  setSyncOn(true);
  await pass();
  expect(weddings.map(({ id }) => getWedding(id))).toEqual(weddings);
  expect(useSettings.getState().activeWeddingId).toBe(weddings[0].id);
  expect(puts()).toEqual([]);
});

test.each(['GET /weddings', 'PUT'])('an edit made during a %s is kept and sent', async (call) => {
  const { id, moments } = await addSyncedWedding();
  editElsewhere(id, updateMoment(moments[0].id, { name: 'Theirs' }));
  editWedding(id, updateMoment(moments[1].id, { name: 'First' }));
  duringNext(call, () => editWedding(id, updateMoment(moments[2].id, { name: 'In flight' })));
  await pass(3000);
  expect(momentNames(getWedding(id))).toEqual(['Theirs', 'First', 'In flight']);
  expect(momentNames(standIn.wedding(id))).toEqual(['Theirs', 'First', 'In flight']);
});

test('an edit made while a merge waits for its backup is kept, and is backed up too', async () => {
  const { id, moments } = await addSyncedWedding();
  editElsewhere(id, removeMoment(moments[0].id));
  const { write } = files;
  jest.spyOn(files, 'write').mockImplementationOnce((...written) => {
    editWedding(id, updateMoment(moments[0].id, { note: 'Doomed' }));
    editWedding(id, updateMoment(moments[1].id, { name: 'Meanwhile' }));
    return write(...written);
  });
  await syncNow();
  expect(momentNames(getWedding(id))).toEqual(['Meanwhile', 'Exit']);
  expect((await latestBackup(id)).payload.moments[0].note).toBe('Doomed');
});

test('a full wedding with as many deleted tracks syncs in requests that fit', async () => {
  const tracks = () => Array.from({ length: 3000 }, (_, index) => aTrack({ title: `Song number ${index}` }));
  const { id, moments } = addWedding({ moments: [aMoment({ tracks: tracks() })] });
  editWedding(id, (wedding) => ({ ...wedding, moments: [{ ...moments[0], tracks: tracks() }] }));
  setSyncOn(true);
  await syncNow();
  expect([problem(), changedIds(standIn.wedding(id), getWedding(id))]).toEqual([null, []]);
  expect(puts().map(({ body }) => JSON.stringify(body).length < LIMITS.requestBytes)).toEqual([true, true]);
});

test('an edit is sent even when a later one from elsewhere arrives first', async () => {
  const { id, moments } = await addSyncedWedding();
  editWedding(id, updateMoment(moments[0].id, { name: 'Ours' }));
  await pass(1000);
  editElsewhere(id, updateMoment(moments[1].id, { name: 'Theirs' }));
  await syncNow();
  expect(momentNames(standIn.wedding(id))).toEqual(['Ours', 'Theirs', 'Exit']);
});

test.each([
  ['Aisle', 'Walk'],
  ['Walk', 'Aisle'],
])('edits stamped in the same millisecond end the same on both sides (%s, %s)', async (ours, theirs) => {
  const { id } = await addSyncedWedding();
  editWedding(id, updateWedding({ name: ours }));
  editElsewhere(id, updateWedding({ name: theirs }));
  await syncNow();
  expect([getWedding(id).name, standIn.wedding(id).name]).toEqual(['Walk', 'Walk']);
});

describe('offline state', () => {
  test('is neither sent nor taken', async () => {
    const { id, moments } = await addSyncedWedding();
    expect(JSON.stringify(standIn.wedding(id))).not.toContain('ready');
    editElsewhere(id, updateTrack(moments[0].id, moments[0].tracks[0].id, { trimStartMs: 5000 }));
    await syncNow();
    expect(getWedding(id).moments[0].tracks[0].trimStartMs).toBe(5000);
    expect(statesOf(id)).toEqual(['ready', 'ready', 'ready']);
  });

  test('is checked on this device for a new track, and for one that now points at another file', async () => {
    const { id, moments } = await addSyncedWedding();
    checkTrackAudio.mockClear();
    editElsewhere(id, addTracks(moments[2].id, [aTrack({ title: 'New' }), aTrack({ source: 'original' })]));
    editElsewhere(id, updateTrack(moments[0].id, moments[0].tracks[0].id, { sourceId: 'audio/other.wav' }));
    useSettings.setState({ activeWeddingId: id });
    const stopWatching = watchReadiness();
    await syncNow();
    stopWatching();
    expect(statesOf(id)).toEqual(['missing', 'ready', 'ready', 'missing', 'needsDownload']);
    expect(checkTrackAudio).toHaveBeenCalledTimes(3);
  });
});

test('what a device measured is never sent or taken, and goes when the track gets other audio', async () => {
  const sound = { loudnessLufs: -14, firstSoundMs: 1, musicStartMs: 2, musicEndMs: 3000 };
  const tracks = [aTrack({ sound }), aTrack({ sound })];
  const { id, moments } = await addSyncedWedding({ moments: [aMoment({ tracks })] });
  expect(JSON.stringify(standIn.wedding(id))).not.toContain('loudnessLufs');
  editElsewhere(id, updateTrack(moments[0].id, tracks[0].id, { title: 'Renamed' }));
  editElsewhere(id, updateTrack(moments[0].id, tracks[1].id, { sourceId: 'audio/other.wav' }));
  editElsewhere(id, addTracks(moments[0].id, [aTrack({ title: 'New', sound })]));
  await syncNow();
  expect(allTracks(getWedding(id)).map((track) => track.sound)).toEqual([sound, null, null]);
});

test('a wedding that is over a limit on the server is named, is fetched once, and is not taken', async () => {
  const large = aWedding({ moments: Array.from({ length: 101 }, () => aMoment()) });
  const { id } = large;
  standIn.stored.set(id, { document: JSON.stringify(large), changed_at: Date.now(), history: null });
  setSyncOn(true);
  await pass(100_000);
  expect(getWedding(id)).toBeUndefined();
  expect(problem()).toEqual({ code: 'wedding_too_large', weddingName: 'Our Day', limit: 'moments' });
  expect(standIn.calls().filter((call) => call.endsWith(id))).toHaveLength(1);
});

describe('a delete from another device', () => {
  test('backs up the moment first, with its unsent edit', async () => {
    const { id, moments } = await addSyncedWedding();
    editElsewhere(id, removeMoment(moments[1].id));
    editWedding(id, updateMoment(moments[1].id, { name: 'Unsent' }));
    await syncNow();
    const { trigger, payload } = await latestBackup(id);
    expect([trigger, momentNames(payload)]).toEqual(['preDeleteMoment', ['Prelude', 'Unsent', 'Exit']]);
    expect(momentNames(getWedding(id))).toEqual(['Prelude', 'Exit']);
  });

  test('backs up the wedding first, also when it happens between our read and our write', async () => {
    const { id } = await addSyncedWedding();
    editWedding(id, updateWedding({ name: 'Unsent' }));
    duringNext('GET /weddings', () => standIn.remove(id));
    await syncNow();
    expect(await latestBackup(id)).toMatchObject({
      trigger: 'preDeleteWedding',
      payload: { name: 'Unsent' },
    });
    expect([getWedding(id), problem()]).toEqual([undefined, null]);
  });

  test.each([
    ['moment', ({ id, moments }) => editElsewhere(id, removeMoment(moments[0].id))],
    ['wedding', ({ id }) => standIn.remove(id)],
  ])('leaves the %s until its backup can be written', async (_what, deleteElsewhere) => {
    const wedding = await addSyncedWedding();
    deleteElsewhere(wedding);
    jest.spyOn(files, 'write').mockRejectedValueOnce(new Error('Disk full'));
    await syncNow();
    expect([getWedding(wedding.id), problem()]).toEqual([wedding, { code: 'device' }]);
    await pass(5000);
    expect(getWedding(wedding.id)?.moments[0].name).not.toBe('Prelude');
  });
});

describe('a wedding deleted on this device', () => {
  test('is not brought back by a reply that was on its way', async () => {
    const { id } = await addSyncedWedding();
    editElsewhere(id, updateWedding({ name: 'Theirs' }));
    duringNext('GET /weddings', () => deleteWedding(id));
    await syncNow();
    expect(getWedding(id)).toBeUndefined();
    await pass(1500);
    expect(standIn.wedding(id)).toBeNull();
  });

  test('while sync was off stays deleted when it is turned on again', async () => {
    const { id } = await addSyncedWedding();
    setSyncOn(false);
    await deleteWedding(id);
    setSyncOn(true);
    await pass();
    expect([getWedding(id), standIn.wedding(id)]).toEqual([undefined, null]);
  });
});

test('a merge that would pass the track limit is not stored', async () => {
  const { id, moments } = await addSyncedWedding();
  const manyTracks = () =>
    addTracks(
      moments[0].id,
      Array.from({ length: 1600 }, () => aTrack()),
    );
  editElsewhere(id, manyTracks());
  editWedding(id, manyTracks());
  await syncNow();
  expect(getWedding(id).moments[0].tracks).toHaveLength(1601);
  expect(problem()).toEqual({ code: 'wedding_too_large', weddingName: 'Our Day', limit: 'tracks' });
});

test('a wedding whose own sync is off trades no edits, and merges them when it is on again', async () => {
  const { id, moments } = await addSyncedWedding();
  editWedding(id, updateWedding({ syncEnabled: false }));
  editWedding(id, updateMoment(moments[0].id, { name: 'Ours' }));
  editElsewhere(id, updateMoment(moments[1].id, { name: 'Theirs' }));
  await syncNow();
  expect(puts()).toEqual([]);
  expect(momentNames(getWedding(id))).toEqual(['Ours', 'Entrance', 'Exit']);

  editWedding(id, updateWedding({ syncEnabled: true }));
  await syncNow();
  expect(momentNames(getWedding(id))).toEqual(['Ours', 'Theirs', 'Exit']);
  expect(momentNames(standIn.wedding(id))).toEqual(['Ours', 'Theirs', 'Exit']);
});

test('deleting a wedding whose own sync is off leaves the shared copy, and does not fetch it again', async () => {
  const { id } = await addSyncedWedding();
  editWedding(id, updateWedding({ syncEnabled: false }));
  await deleteWedding(id);
  await syncNow();
  expect(getWedding(id)).toBeUndefined();
  expect(standIn.wedding(id).syncEnabled).toBe(true);
});
