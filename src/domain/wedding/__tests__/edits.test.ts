import * as fc from 'fast-check';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { addMoments, addTracks, moveMoment, removeMoment, updateMoment, updateTrack } from '../changes';
import { findEditProblem } from '../editRules';
import { stampChanges } from '../../merge/stamps';

const MONDAY = new Date('2027-03-01T10:00:00Z');
const TUESDAY = new Date('2027-03-02T10:00:00Z');
const edited = (wedding, change, now = TUESDAY) => stampChanges(wedding, change(wedding), now);
const problemOf = (wedding, change) => findEditProblem(wedding, edited(wedding, change));
const withMoments = (count: number) =>
  aWedding({ moments: Array.from({ length: count }, () => aMoment()) }, MONDAY);
const restamped = ({ moments }) => moments.filter(({ updatedAt }) => updatedAt === TUESDAY.toISOString());

describe('stamping an edit', () => {
  test('touches only the record that changed', () => {
    const before = withMoments(3);
    const after = edited(before, updateMoment(before.moments[1].id, { name: 'Vows' }));
    expect(restamped(after)).toMatchObject([{ name: 'Vows' }]);
    expect(after.moments[0]).toBe(before.moments[0]);
    expect(after.updatedAt).toBe(before.updatedAt);
  });

  test('gives back the same wedding when nothing changed', () => {
    const before = withMoments(2);
    expect(edited(before, updateMoment(before.moments[0].id, { crossfadeSec: 0 }))).toBe(before);
  });

  test('leaves a tombstone for a delete, and moves no other moment', () => {
    const before = withMoments(3);
    const after = edited(before, removeMoment(before.moments[0].id));
    expect([after.tombstones.moments, restamped(after)]).toMatchObject([
      [{ id: before.moments[0].id, isDeleted: true, updatedAt: TUESDAY.toISOString() }],
      [],
    ]);
  });

  test('never goes back in time on a slow clock', () => {
    const before = withMoments(1);
    const after = edited(before, updateMoment(before.moments[0].id, { name: 'Vows' }), new Date(0));
    expect(after.moments[0].updatedAt > before.moments[0].updatedAt).toBe(true);
  });

  test('keeps positions in order through any moves, and a single move rewrites one moment', () => {
    const move = fc.tuple(fc.nat(5), fc.nat(5));
    const property = fc.property(fc.array(move, { minLength: 1, maxLength: 60 }), (moves) => {
      let wedding = withMoments(6);
      for (const [count, [from, to]] of moves.entries()) {
        const { id } = wedding.moments[from];
        wedding = edited(wedding, moveMoment(id, to));
        expect(wedding.moments[to].id).toBe(id);
        expect(
          wedding.moments.every(({ position }, i) => i === 0 || position > wedding.moments[i - 1].position),
        ).toBe(true);
        if (count === 0) expect(restamped(wedding)).toHaveLength(from === to ? 0 : 1);
      }
    });
    fc.assert(property, { seed: 7 });
  });
});

describe('the rules of an edit', () => {
  const short = (fields = {}) =>
    aWedding({ moments: [aMoment({ tracks: [aTrack({ durationMs: 10_000, ...fields })] })] });

  test('block a fade-out or a fade-in that would overrun a track', () => {
    const wedding = short({ fadeInSec: 3 });
    const [{ id, tracks }] = wedding.moments;
    expect(problemOf(wedding, updateMoment(id, { fadeOutSec: 7 }))).toBeNull();
    expect(problemOf(wedding, updateMoment(id, { fadeOutSec: 8 }))).toMatchObject({
      kind: 'fadesTooLong',
      edited: 'fadeOut',
    });
    expect(problemOf(wedding, updateTrack(id, tracks[0].id, { fadeInSec: 5.5 }))).toMatchObject({
      kind: 'fadesTooLong',
      edited: 'track',
    });
  });

  test('accept a track that arrives too short, and any edit that does not make it worse', () => {
    const wedding = short({ durationMs: 2000 });
    const [{ id }] = wedding.moments;
    expect(problemOf(wedding, addTracks(id, [aTrack({ durationMs: 1500 })]))).toBeNull();
    expect(problemOf(wedding, updateMoment(id, { fadeOutSec: 4, name: 'Kiss' }))).toBeNull();
    expect(problemOf(wedding, updateMoment(id, { fadeOutSec: 6 }))).toMatchObject({ kind: 'fadesTooLong' });
  });

  test('refuse the 101st moment, the 3,001st track and a value out of range', () => {
    expect(problemOf(withMoments(100), addMoments([aMoment()]))).toEqual({
      kind: 'overLimit',
      limit: 'moments',
    });
    const wedding = short();
    const [{ id }] = wedding.moments;
    expect(
      problemOf(
        wedding,
        addTracks(
          id,
          Array.from({ length: 3000 }, () => aTrack()),
        ),
      ),
    ).toEqual({ kind: 'overLimit', limit: 'tracks' });
    expect(problemOf(wedding, updateMoment(id, { crossfadeSec: 11 }))).toEqual({
      kind: 'invalid',
      field: 'crossfadeSec',
    });
  });
});
