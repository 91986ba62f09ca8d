import { stampChanges } from '../../../domain/merge/stamps';
import { aMoment, aTrack } from '../../../__tests__/support/fixtures';
import { standIn } from '../../../__tests__/support/standInServer';
import {
  moveMoment,
  moveTracks,
  removeMoment,
  removeTrack,
  updateMoment,
  updateTrack,
  updateWedding,
} from '../../../domain/wedding/changes';
import { useToast } from '../../../shared/services/toast';
import { undoOrRedo } from '../../weddings/undo';
import { editWedding } from '../../weddings/weddingEdits';
import { getWedding } from '../../weddings/weddingsStore';
import { setSyncOn } from '../syncActions';
import { syncNow } from '../watchSync';
import { addSyncedWedding, backupsOf, duringNext, editElsewhere, momentNames, pass, puts } from './device';

const YEAR = 365 * 86_400_000;

const bothSides = (id) => [getWedding(id), standIn.wedding(id)];
const expectFirstMoment = (id, fields) =>
  expect(bothSides(id).map(({ moments }) => moments[0])).toMatchObject([fields, fields]);

/** Makes the edits 5 s apart while this device is away from the server, then syncs. */
async function apart(...edits) {
  setSyncOn(false);
  for (const edit of edits) {
    await pass(5000);
    await edit();
  }
  await pass(5000);
  setSyncOn(true);
  await syncNow();
}

describe.each([
  ['this device', editWedding, editElsewhere],
  ['the other device', editElsewhere, editWedding],
])('when %s edits first', (_who, first, second) => {
  /** The other device's edit had been sent before it lost. */
  const ifUnsent = (backups) => (first === editWedding ? backups : []);
  const tracksOf = (wedding) => wedding.moments.map(({ tracks }) => tracks.map(({ id }) => id));
  const toExit = ([from, , to]) =>
    moveTracks({ momentId: from.id, trackIds: new Set([from.tracks[0].id]) }, to.id);

  test('a song that one moves and the other trims is moved and trimmed', async () => {
    const { id, moments } = await addSyncedWedding();
    const [song] = moments[0].tracks;
    await apart(
      () => first(id, toExit(moments)),
      () => second(id, updateTrack(moments[0].id, song.id, { trimStartMs: 4000 })),
    );
    const moved = { moments: [{ tracks: [] }, {}, { tracks: [{}, { id: song.id, trimStartMs: 4000 }] }] };
    expect(bothSides(id)).toMatchObject([moved, moved]);
  });

  test('a song that both move is there once', async () => {
    const wedding = await addSyncedWedding();
    const { id, moments } = wedding;
    await apart(
      () => first(id, toExit(moments)),
      () => second(id, toExit(moments)),
    );
    const [[song], entrance, [exit]] = tracksOf(wedding);
    expect(bothSides(id).map(tracksOf)).toEqual(Array(2).fill([[], entrance, [exit, song]]));
    expect(await backupsOf(id)).toEqual([]);
  });

  test('a later change of Volume does not bring back an older note', async () => {
    const { id, moments } = await addSyncedWedding();
    await apart(
      () => first(id, updateMoment(moments[0].id, { note: 'Older' })),
      () => second(id, updateMoment(moments[0].id, { note: 'Newer' })),
      () => first(id, updateMoment(moments[0].id, { volumeDb: -6 })),
    );
    expectFirstMoment(id, { note: 'Newer', volumeDb: -6 });
  });

  test('a deleted moment stays with the song that was put there, and a song that was moved out stays', async () => {
    const wedding = await addSyncedWedding();
    const { id, moments } = wedding;
    const [[prelude], [entrance], [exit]] = tracksOf(wedding);
    const toPrelude = moveTracks({ momentId: moments[1].id, trackIds: new Set([entrance]) }, moments[0].id);
    await apart(
      () => [toExit(moments), toPrelude].forEach((move) => first(id, move)),
      () => second(id, removeMoment(moments[0].id)),
    );
    expect(bothSides(id).map(tracksOf)).toEqual(Array(2).fill([[entrance], [], [exit, prelude]]));
  });

  test('a note and a fade of one moment both stay, and nothing needs a backup', async () => {
    const { id, moments } = await addSyncedWedding();
    await apart(
      () => first(id, updateMoment(moments[0].id, { note: 'Wait for the nod' })),
      () => second(id, updateMoment(moments[0].id, { fadeOutSec: 9 })),
    );
    expectFirstMoment(id, { note: 'Wait for the nod', fadeOutSec: 9 });
    expect(await backupsOf(id)).toEqual([]);
  });

  test('a move and an edit of the moved moment both stay', async () => {
    const { id, moments } = await addSyncedWedding();
    await apart(
      () => first(id, moveMoment(moments[2].id, 0)),
      () => second(id, updateMoment(moments[2].id, { name: 'Leaving' })),
    );
    expect(bothSides(id).map(momentNames)).toEqual(Array(2).fill(['Leaving', 'Prelude', 'Entrance']));
  });

  test('of two notes the later stays, and one that lost unsent is in a backup and is told of', async () => {
    const { id, moments } = await addSyncedWedding();
    const toasts = [];
    useToast.subscribe(({ toast }) => toasts.push(toast.message));
    await apart(
      () => first(id, updateMoment(moments[0].id, { note: 'Earlier', fadeOutSec: 9 })),
      () => second(id, updateMoment(moments[0].id, { note: 'Later' })),
    );
    expectFirstMoment(id, { note: 'Later', fadeOutSec: 9 });
    expect(await backupsOf(id)).toMatchObject(
      ifUnsent([{ trigger: 'syncConflict', payload: { moments: [{ note: 'Earlier' }, {}, {}] } }]),
    );
    await syncNow();
    expect(toasts).toEqual(ifUnsent([expect.stringContaining('replaced one made here')]));
  });

  test.each([
    ['trims that would cross', { trimStartMs: 50_000 }, { trimEndMs: 40_000 }],
    ['a trim and another recording', { trimStartMs: 50_000 }, { sourceId: 'audio/other.wav' }],
  ])('%s are not combined, and an unsent one is in a backup', async (_what, earlier, later) => {
    const track = aTrack({ durationMs: 60_000 });
    const { id, moments } = await addSyncedWedding({ moments: [aMoment({ tracks: [track] })] });
    await apart(
      () => first(id, updateTrack(moments[0].id, track.id, earlier)),
      () => second(id, updateTrack(moments[0].id, track.id, later)),
    );
    expectFirstMoment(id, { tracks: [{ trimStartMs: 0, ...later }] });
    expect(await backupsOf(id)).toMatchObject(ifUnsent([{ payload: { moments: [{ tracks: [earlier] }] } }]));
  });

  test('a trim of a track that is then removed does not bring it back, and is in a backup if it was unsent', async () => {
    const { id, moments } = await addSyncedWedding();
    const [{ id: momentId, tracks }] = moments;
    await apart(
      () => first(id, updateTrack(momentId, tracks[0].id, { trimStartMs: 4000 })),
      () => second(id, removeTrack(momentId, tracks[0].id)),
    );
    expectFirstMoment(id, { tracks: [] });
    expect((await backupsOf(id)).map(({ payload }) => payload.moments[0].tracks[0].trimStartMs)).toEqual(
      ifUnsent([4000]),
    );
  });

  test('a stamp from a clock a year fast does not decide between edits of another value', async () => {
    const { id, moments } = await addSyncedWedding();
    const note = (text) => updateMoment(moments[0].id, { note: text });
    editElsewhere(id, updateMoment(moments[0].id, { name: 'Fast' }), Date.now() + YEAR);
    await syncNow();
    await apart(
      () => ['A', 'AB', 'ABC'].forEach((text) => first(id, note(text))),
      () => second(id, note('Later')),
      () => second(id, updateMoment(moments[0].id, { name: 'Corrected' })),
    );
    expectFirstMoment(id, { name: 'Corrected', note: 'Later' });
  });
});

test('a note typed offline stays when another device deletes its moment and undoes that', async () => {
  const { id, moments } = await addSyncedWedding();
  const offline = stampChanges(
    getWedding(id),
    updateMoment(moments[0].id, { note: 'Typed' })(getWedding(id)),
    new Date(),
  );
  await pass(5000);
  editWedding(id, removeMoment(moments[0].id));
  await syncNow();
  standIn.put(offline);
  await syncNow();
  expect(bothSides(id).map(momentNames)).toEqual(Array(2).fill(['Entrance', 'Exit']));
  await undoOrRedo(id, 'undo');
  await syncNow();
  expectFirstMoment(id, { id: moments[0].id, note: 'Typed', tracks: [{ id: moments[0].tracks[0].id }] });
});

describe('this device’s own wrong clock', () => {
  test.each([
    ['fast', YEAR, [editWedding, editElsewhere]],
    ['slow', -YEAR, [editElsewhere, editWedding]],
  ])(
    'a year %s does not decide which edit is later, once it has heard the server’s',
    async (_how, errorMs, [first, second]) => {
      const { id } = await addSyncedWedding();
      jest.setSystemTime(Date.now() + errorMs);
      standIn.clockLeadMs = -errorMs;
      await syncNow();
      await apart(
        () => first(id, updateWedding({ name: 'Was earlier' })),
        () => second(id, updateWedding({ name: 'Later' })),
      );
      expect(bothSides(id).map(({ name }) => name)).toEqual(['Later', 'Later']);
    },
  );

  test('is corrected in its stamps', async () => {
    const { id } = await addSyncedWedding();
    const realTime = new Date().toISOString();
    jest.setSystemTime(Date.now() + YEAR);
    standIn.clockLeadMs = -YEAR;
    await syncNow();
    editWedding(id, updateWedding({ name: 'Fast' }));
    await syncNow();
    expect(standIn.wedding(id).updatedAt.slice(0, 16)).toBe(realTime.slice(0, 16));
  });
});

test('an edit that reaches the server between our read and our write is kept', async () => {
  const { id, moments } = await addSyncedWedding();
  editWedding(id, updateMoment(moments[0].id, { note: 'Ours' }));
  duringNext('GET /weddings', () => editElsewhere(id, updateMoment(moments[0].id, { fadeOutSec: 9 })));
  await syncNow();
  expectFirstMoment(id, { note: 'Ours', fadeOutSec: 9 });
});

test('an edit that is undone after its reply was lost stays undone', async () => {
  const { id, moments } = await addSyncedWedding();
  editWedding(id, updateMoment(moments[0].id, { note: 'Oops' }));
  duringNext('PUT', () => Promise.reject(new Error('Network Error')));
  await syncNow();
  editWedding(id, updateMoment(moments[0].id, { note: '' }));
  await syncNow();
  expectFirstMoment(id, { note: '' });
});

test.each([
  ['changes nothing', () => undefined, 'Our Day'],
  ['is renamed', (id) => editWedding(id, updateWedding({ name: 'Ours' })), 'Ours'],
  [
    'gets an earlier date of its own',
    (id) => editWedding(id, updateWedding({ date: '2031-01-01' })),
    'Our Day',
  ],
])('a wedding that %s while its sync is off takes the date set elsewhere', async (_what, editHere, name) => {
  const { id } = await addSyncedWedding();
  editWedding(id, updateWedding({ syncEnabled: false }));
  editHere(id);
  await pass(5000);
  editElsewhere(id, updateWedding({ date: '2030-06-01' }));
  await pass(60_000);
  editWedding(id, updateWedding({ syncEnabled: true }));
  await syncNow();
  expect(bothSides(id)).toMatchObject(Array(2).fill({ name, date: '2030-06-01', syncEnabled: true }));
});

test('one fade in a large wedding travels alone, both ways', async () => {
  const tracks = () => Array.from({ length: 25 }, () => aTrack());
  const { id, moments } = await addSyncedWedding({
    moments: Array.from({ length: 20 }, () => aMoment({ tracks: tracks() })),
  });
  editElsewhere(id, updateMoment(moments[1].id, { fadeOutSec: 7 }));
  editWedding(id, updateMoment(moments[0].id, { fadeOutSec: 9 }));
  await syncNow();
  expect(puts().map(({ body }) => body.moments)).toMatchObject([[{ fadeOutSec: 9, tracks: [] }]]);
  for (const wedding of bothSides(id)) {
    expect(wedding.moments.slice(0, 2).map(({ fadeOutSec }) => fadeOutSec)).toEqual([9, 7]);
    expect(wedding.moments.flatMap((moment) => moment.tracks)).toHaveLength(500);
  }
});
