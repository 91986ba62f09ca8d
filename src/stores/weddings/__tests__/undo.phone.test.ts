import * as fc from 'fast-check';
import { replaceAudio } from '../../../domain/audio/replaceAudio';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import * as changes from '../../../domain/wedding/changes';
import { mergeWeddings } from '../../../domain/merge/merge';
import { allTracks } from '../../../domain/wedding/records';
import { stampChanges } from '../../../domain/merge/stamps';
import { useToast } from '../../../shared/services/toast';
import { newId } from '../../../shared/utils/newId';
import { failWrites, mendStorage, openWith } from '../../__tests__/support/device';
import { findLatestBackup } from '../../backups/restore';
import { useHistories } from '../editHistory';
import { undoOrRedo } from '../undo';
import { editWedding } from '../weddingEdits';
import { getWeddings, putWedding } from '../weddingsStore';

jest.useFakeTimers();

const now = () => getWeddings()[0];
const edit = (change, options?) => editWedding(now().id, change, options);
const undo = () => undoOrRedo(now().id, 'undo');
const redo = () => undoOrRedo(now().id, 'redo');
const moment = (name) => now().moments.find((each) => each.name === name);
const track = (title) => allTracks(now()).find((each) => each.title === title);
const only = (title) => ({ momentId: track(title).momentId, trackIds: new Set([track(title).id]) });
const titles = () => now().moments.map(({ tracks }) => tracks.map(({ title }) => title).join(''));
const toast = () => useToast.getState().toast.message;
const tracksOf = (letters) => [...letters].map((title) => aTrack({ title }));

const BOOKKEEPING = ['updatedAt', 'times', 'tombstones', 'isDeleted', 'deletedWith', 'offlineState', 'sound'];
const planOf = (wedding) =>
  JSON.parse(JSON.stringify(wedding, (key, value) => (BOOKKEEPING.includes(key) ? undefined : value)));

/** Another device's edit, made on the wedding as it is and then merged in. */
const arrives = (change) => putWedding(mergeWeddings(now(), stampChanges(now(), change(now()), new Date())));

const start = aWedding({
  moments: [
    aMoment({ name: 'Prelude', tracks: tracksOf('ABCD') }),
    aMoment({ name: 'Entrance', tracks: tracksOf('EF') }),
    aMoment({ name: 'Exit' }),
  ],
});

beforeEach(async () => {
  await openWith(start);
  useHistories.setState({}, true);
});

function changeFor({ kind, pick, value }) {
  const { moments } = now();
  const [{ id, tracks }, other] = [moments[pick % moments.length], moments[value % moments.length]];
  const trackId = tracks[value % tracks.length]?.id;
  const some = {
    momentId: id,
    trackIds: new Set(tracks.filter((_, i) => (value >> (i % 4)) & 1).map((t) => t.id)),
  };
  return {
    rename: changes.updateWedding({ name: `Day ${value}` }),
    addMoment: changes.addMoments([aMoment({ name: `New ${value}` })]),
    duplicate: changes.duplicateMoment(id, 'Copy', newId),
    fade: changes.updateMoment(id, { fadeOutSec: 2 + (value % 13) }),
    moveMoment: changes.moveMoment(id, value % 5),
    removeMoment: changes.removeMoment(moments.length > 1 ? id : ''),
    addTrack: changes.addTracks(id, [aTrack({ title: `Song ${value}` })]),
    trim: changes.updateTrack(id, trackId, { trimStartMs: pick * 1000 }),
    moveTrack: changes.moveTrack(id, trackId, pick % 5),
    shuffle: changes.shuffleTracks(id, Math.random),
    remove: changes.removeTracks(some),
    copy: changes.copyTracks(some, other.id, newId),
    send: changes.moveTracks(some, other.id === id ? '' : other.id),
  }[kind];
}

test('any run of edits, undos and redos passes back through every state, and another device follows', async () => {
  const edits =
    'rename addMoment duplicate fade moveMoment removeMoment addTrack trim moveTrack shuffle remove copy send';
  const step = fc.record({
    kind: fc.constantFrom('undo', 'undo', 'undo', 'redo', 'redo', ...edits.split(' ')),
    pick: fc.nat(11),
    value: fc.nat(15),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
    putWedding(start);
    useHistories.setState({}, true);
    const states = [planOf(start)];
    let [at, elsewhere] = [0, start];
    for (const each of [...steps, ...steps.map(() => ({ kind: 'undo' }))]) {
      const before = now();
      if (each.kind === 'undo') {
        await undo();
        at = Math.max(0, at - 1);
      } else if (each.kind === 'redo') {
        await redo();
        at = Math.min(states.length - 1, at + 1);
      } else if (edit(changeFor(each)).wedding !== before) states.splice(++at, Infinity, planOf(now()));
      elsewhere = mergeWeddings(elsewhere, now());
      expect([planOf(now()), planOf(elsewhere)]).toEqual([states[at], states[at]]);
    }
    expect(at).toBe(0);
  });
  await fc.assert(property, { seed: 13, numRuns: 80 });
});

describe('with an edit from another device between a step and its undo', () => {
  test('its other fields and its tracks stay', async () => {
    edit(changes.updateMoment(moment('Prelude').id, { fadeOutSec: 9 }));
    edit(changes.removeTracks(only('B')));
    arrives(changes.updateMoment(moment('Prelude').id, { note: 'Wait' }));
    arrives(changes.addTracks(moment('Prelude').id, tracksOf('X')));
    arrives(changes.removeTracks(only('A')));
    await undo();
    await undo();
    expect(moment('Prelude')).toMatchObject({ fadeOutSec: 5, note: 'Wait' });
    expect(titles()[0]).toBe('BCDX');
  });

  test('its later value of the same field stays, and the step before can still be undone', async () => {
    edit(changes.removeTracks(only('A')));
    edit(changes.updateMoment(moment('Prelude').id, { fadeOutSec: 9 }));
    arrives(changes.updateMoment(moment('Prelude').id, { fadeOutSec: 12 }));
    await undo();
    expect(toast()).toMatch(/^Could not undo the change to the fade-out of “Prelude”.*changed elsewhere/);
    await undo();
    expect([moment('Prelude').fadeOutSec, titles()[0]]).toEqual([12, 'ABCD']);
  });

  test('a moved track goes back with the trim that it was given', async () => {
    edit(changes.moveTracks(only('B'), moment('Exit').id));
    arrives(changes.updateTrack(moment('Exit').id, track('B').id, { trimStartMs: 9000 }));
    await undo();
    expect([titles(), track('B').trimStartMs]).toEqual([['ABCD', 'EF', ''], 9000]);
  });

  test('a moved track stays where it is if its old moment has gone', async () => {
    edit(changes.moveTracks(only('B'), moment('Exit').id));
    arrives(changes.removeMoment(moment('Prelude').id));
    await undo();
    expect(titles()).toEqual(['EF', 'B']);
  });

  test('a new moment that it has put music in stays', async () => {
    edit(changes.addMoments([aMoment({ name: 'Cake' })]));
    arrives(changes.addTracks(moment('Cake').id, tracksOf('X')));
    await undo();
    expect(titles()).toEqual(['ABCD', 'EF', '', 'X']);
  });

  test.each([
    [
      'song',
      () => changes.addTracks(moment('Exit').id, tracksOf('X')),
      () => changes.updateTrack(moment('Exit').id, track('X').id, { trimStartMs: 9000 }),
    ],
    [
      'moment',
      () => changes.addMoments([aMoment({ name: 'X', tracks: tracksOf('Y') })]),
      () => changes.updateMoment(moment('X').id, { note: 'Wait' }),
    ],
  ])('a new %s that it has edited stays, and Undo says why', async (_what, add, editElsewhere) => {
    edit(add());
    arrives(editElsewhere());
    const before = now();
    await undo();
    expect(now()).toBe(before);
    expect(toast()).toBe('Could not undo adding “X”. It has since been changed elsewhere.');
  });

  test('of several new songs, only the one that it has edited stays', async () => {
    edit(changes.addTracks(moment('Exit').id, tracksOf('XYZ')));
    arrives(changes.updateTrack(moment('Exit').id, track('Y').id, { loop: true }));
    await undo();
    expect([titles()[2], toast()]).toEqual(['Y', expect.stringMatching(/^Undid adding 3 tracks, except/)]);
  });

  test('a trim that it made for a new recording does not pass to the old one', async () => {
    edit(
      changes.updateTrack(moment('Entrance').id, track('E').id, { sourceId: 'audio/new.wav', title: 'N' }),
    );
    arrives(changes.updateTrack(moment('Entrance').id, track('N').id, { trimStartMs: 9000 }));
    await undo();
    expect(track('N')).toMatchObject({ sourceId: 'audio/new.wav', trimStartMs: 9000 });
  });

  test('a song that it removed does not come back with its moment', async () => {
    const elsewhere = stampChanges(now(), changes.removeTracks(only('E'))(now()), new Date());
    edit(changes.removeMoment(moment('Entrance').id));
    putWedding(mergeWeddings(now(), elsewhere));
    await undo();
    expect(titles()).toEqual(['ABCD', 'F', '']);
  });
});

test('edits of one group are one step, whatever arrives between them', async () => {
  const group = {};
  edit(changes.addTracks(moment('Exit').id, tracksOf('X')), { group });
  arrives(changes.addTracks(moment('Exit').id, tracksOf('Y')));
  edit(changes.addTracks(moment('Exit').id, tracksOf('Z')), { group });
  await undo();
  expect(titles()[2]).toBe('Y');
});

test("the sync switch and the app's own upkeep are no steps", async () => {
  edit(changes.removeTracks(only('A')));
  edit(changes.updateWedding({ syncEnabled: false }));
  edit(changes.updateTrack(moment('Prelude').id, track('B').id, { gainDb: -1 }), { kind: 'automatic' });
  await undo();
  expect([titles()[0], now().syncEnabled, track('B').gainDb]).toEqual(['ABCD', false, -1]);
});

test('a fade-out that was too long for its track can be brought back', async () => {
  edit(changes.addTracks(moment('Exit').id, [aTrack({ durationMs: 4000 })]));
  edit(changes.updateMoment(moment('Exit').id, { fadeOutSec: 4 }));
  await undo();
  expect(moment('Exit').fadeOutSec).toBe(5);
});

test('the limits hold for a copy, a duplicate and an undo, and a full wedding can still move tracks', async () => {
  const fill = (count) => changes.addTracks(moment('Exit').id, tracksOf('x'.repeat(count)));
  edit(changes.removeTracks(only('A')));
  arrives(fill(2995));
  await undo();
  expect(toast()).toMatch(/3,000 tracks/);
  expect(edit(changes.copyTracks(only('B'), moment('Exit').id, newId)).message).toMatch(/3,000 tracks/);
  expect(edit(changes.duplicateMoment(moment('Entrance').id, 'Copy', newId)).message).toMatch(/3,000 tracks/);
  expect(edit(changes.moveTracks(only('B'), moment('Exit').id)).ok).toBe(true);
  edit(changes.addMoments(Array.from({ length: 97 }, () => aMoment({ name: 'Spare' }))));
  expect(edit(changes.duplicateMoment(moment('Spare').id, 'Copy', newId)).message).toMatch(/100 moments/);
});

test('an Original that was measured after it was added can still be taken back', async () => {
  edit(changes.addTracks(moment('Exit').id, [aTrack({ title: 'X', peakDbfs: null })]));
  const measured = { ...track('X'), durationMs: 181_000, peakDbfs: -1, gainDb: -2 };
  edit(replaceAudio(measured, measured), { kind: 'automatic' });
  await undo();
  expect(titles()[2]).toBe('');
});

test('an undo that removes a moment waits for its backup, and can be tried again if that fails', async () => {
  edit(changes.addMoments([aMoment({ name: 'Cake' })]));
  failWrites(/^backups/);
  await undo();
  expect([titles().length, toast()]).toEqual([4, expect.stringContaining('Could not undo')]);
  mendStorage();
  await undo();
  expect(titles()).toHaveLength(3);
  expect(await findLatestBackup(now().id)).toMatchObject({
    trigger: 'preDeleteMoment',
    payload: { moments: [{}, {}, {}, { name: 'Cake' }] },
  });
});

test('more removed tracks than keep a tombstone all come back, here and on another device', async () => {
  edit(changes.addTracks(moment('Exit').id, tracksOf('x'.repeat(700))));
  const [full, { id, tracks }] = [now(), moment('Exit')];
  edit(changes.removeTracks({ momentId: id, trackIds: new Set(tracks.map((each) => each.id)) }));
  const elsewhere = mergeWeddings(full, now());
  expect([allTracks(elsewhere).length, elsewhere.tombstones.tracks.length]).toEqual([6, 500]);
  await undo();
  expect([planOf(now()), planOf(mergeWeddings(elsewhere, now()))]).toEqual([planOf(full), planOf(full)]);
});
