import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import * as changes from '../../wedding/changes';
import { allTracks } from '../../wedding/records';
import { weddingSchema } from '../../wedding/schemas';
import { mergeWeddings } from '../merge';
import { stampChanges } from '../stamps';

const START = Date.UTC(2027, 5, 1);
const DAY = 86_400_000;

const base = aWedding(
  { moments: ['Prelude', 'Entrance', 'Exit'].map((name) => aMoment({ name, tracks: [aTrack(), aTrack()] })) },
  new Date(START),
);
const [prelude, entrance, exit] = base.moments;
const [song] = prelude.tracks;

const edit = (wedding, change, seconds) =>
  stampChanges(wedding, change(wedding), new Date(START + seconds * 1000));
const editSong = (wedding, fields, seconds) =>
  edit(wedding, changes.updateTrack(prelude.id, song.id, fields), seconds);
const names = (wedding) => wedding.moments.map(({ name }) => name);
const stamp = (seconds) => new Date(START + seconds * 1000).toISOString();

/** The merge, which must be the same from either side. */
function merged(first, second) {
  const read = (wedding) => weddingSchema.parse(JSON.parse(JSON.stringify(wedding)));
  const result = read(mergeWeddings(first, second));
  expect(read(mergeWeddings(second, first))).toEqual(result);
  return result;
}

test('the later of two edits to one value wins', () => {
  const rename = (name, seconds) => edit(base, changes.updateMoment(prelude.id, { name }), seconds);
  expect(names(merged(rename('Zither', 1), rename('Arrival', 2)))[0]).toBe('Arrival');
});

test('an edit on a slow clock wins over the value that it replaced', () => {
  const fast = edit(base, changes.updateWedding({ name: 'Fast' }), (365 * DAY) / 1000);
  expect(merged(fast, edit(fast, changes.updateWedding({ name: 'Corrected' }), -DAY / 1000)).name).toBe(
    'Corrected',
  );
});

test('a deleted moment stays deleted, even after a later edit of it or its songs', () => {
  const deleted = edit(base, changes.removeMoment(prelude.id), 1);
  const renamed = edit(base, changes.updateMoment(prelude.id, { name: 'Aisle' }), 2);
  const edited = edit(editSong(renamed, { loop: true }, 3), changes.moveTrack(prelude.id, song.id, 1), 4);
  expect(names(merged(edited, deleted))).toEqual(['Entrance', 'Exit']);
});

test('a deleted moment that stayed for a new song outlasts that song', () => {
  const added = aTrack();
  const stayed = merged(
    edit(base, changes.addTracks(prelude.id, [added]), 1),
    edit(base, changes.removeMoment(prelude.id), 2),
  );
  expect(stayed.moments[0].tracks).toMatchObject([{ id: added.id }]);
  expect(edit(stayed, changes.removeTrack(prelude.id, added.id), 3).moments[0]).toMatchObject({
    name: 'Prelude',
    tracks: [],
  });
});

test('moving one moment keeps another device’s earlier edit of its neighbour', () => {
  const renamed = edit(base, changes.updateMoment(entrance.id, { name: 'Aisle' }), 1);
  expect(names(merged(renamed, edit(base, changes.moveMoment(exit.id, 0), 2)))).toEqual([
    'Exit',
    'Prelude',
    'Aisle',
  ]);
});

test.each([
  [{ trimStartMs: 9000 }, { trimEndMs: 90_000 }, { trimStartMs: 9000, trimEndMs: 90_000 }],
  [{ trimStartMs: 99_000 }, { trimEndMs: 90_000 }, { trimStartMs: 0, trimEndMs: 90_000 }],
  [{ trimEndMs: 90_000 }, { trimStartMs: 99_000 }, { trimStartMs: 99_000, trimEndMs: 180_000 }],
])('the trim %j and then %j on another device give %j', (earlier, later, result) => {
  expect(allTracks(merged(editSong(base, earlier, 1), editSong(base, later, 2)))[0]).toMatchObject(result);
});

test('a later recording takes the title and trims, even from a later edit, and leaves the fade-in', () => {
  const replaced = editSong(base, { sourceId: 'audio/new.mp3', title: 'New' }, 1);
  const edited = editSong(base, { title: 'Old', trimStartMs: 9000, fadeInSec: 2 }, 2);
  expect(allTracks(merged(replaced, edited))[0]).toMatchObject({
    title: 'New',
    trimStartMs: 0,
    fadeInSec: 2,
  });
});

describe('a write with no value times of its own', () => {
  const written = (fields, moment = {}) =>
    weddingSchema.parse({ ...base, moments: [{ ...prelude, ...moment, tracks: [{ ...song, ...fields }] }] });

  test.each([undefined, song.times])('edits all that it holds at its updatedAt (times: %j)', (times) => {
    const ours = editSong(editSong(base, { fadeInSec: 2 }, 1), { title: 'Later' }, 3);
    const result = merged(ours, written({ loop: true, times, updatedAt: stamp(2) }));
    expect(allTracks(result)[0]).toMatchObject({
      loop: true,
      fadeInSec: 0,
      title: 'Later',
      updatedAt: stamp(3),
    });
  });

  test('does not edit a field that it leaves out', () => {
    const ours = edit(
      editSong(base, { fadeAtEnd: true, fileName: 'a.mp3' }, 1),
      changes.updateMoment(prelude.id, { volumeDb: -6, startsAt: '13:30' }),
      1,
    );
    const later = { times: undefined, updatedAt: stamp(2) };
    const theirs = written(
      { ...later, fileName: undefined },
      { ...later, note: 'New', volumeDb: undefined, startsAt: undefined },
    );
    expect(merged(ours, theirs).moments[0]).toMatchObject({
      note: 'New',
      volumeDb: -6,
      startsAt: '13:30',
      tracks: [{ fadeAtEnd: true, fileName: 'a.mp3' }, {}],
    });
  });

  test.each([changes.removeMoment(prelude.id), changes.removeTrack(prelude.id, song.id)])(
    'never undeletes',
    (remove) => {
      const later = { updatedAt: stamp(2), isDeleted: false };
      const result = merged(edit(base, remove, 1), written(later, later));
      expect(allTracks(result).map(({ id }) => id)).not.toContain(song.id);
    },
  );

  test('deletes a moment by a marker, with all its songs but one that is known to have come later', () => {
    const marked = weddingSchema.parse({ ...base, moments: [], deletions: { [prelude.id]: stamp(2) } });
    const added = aTrack();
    expect(names(merged(marked, editSong(base, { loop: true }, 3)))).toEqual(['Entrance', 'Exit']);
    const stayed = merged(marked, edit(base, changes.addTracks(prelude.id, [added]), 3));
    for (const wedding of [stayed, edit(stayed, changes.updateMoment(prelude.id, { note: 'Kept' }), 4)])
      expect(merged(wedding, base).moments[0].tracks).toMatchObject([{ id: added.id }]);
  });
});
