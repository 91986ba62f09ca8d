import * as fc from 'fast-check';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import * as changes from '../../wedding/changes';
import { mergeWeddings } from '../merge';
import { allTracks } from '../../wedding/records';
import { weddingSchema } from '../../wedding/schemas';
import { stampChanges } from '../stamps';
import { isSameVersion } from '../syncCopies';

const START = Date.UTC(2027, 5, 1);
const DAY = 86_400_000;
const DEVICES = 3;
const SETTINGS = { seed: 20270601, numRuns: 300 };

const edit = (wedding, change, time) => stampChanges(wedding, change(wedding), new Date(time));
const idsOf = (wedding) => [...wedding.moments, ...allTracks(wedding)].map(({ id }) => id);
const names = (wedding) => wedding.moments.map(({ name }) => name);

const threeMoments = () =>
  aWedding(
    {
      moments: ['Prelude', 'Entrance', 'Exit'].map((name) => aMoment({ name, tracks: [aTrack(), aTrack()] })),
    },
    new Date(START),
  );

/** Turns a step's numbers into an edit that fits the wedding as its device then has it. */
function changeFor(wedding, { kind, pick, value }, id) {
  const moment = wedding.moments[pick % wedding.moments.length];
  const track = moment?.tracks[value % moment.tracks.length];
  if (kind === 'rename') return changes.updateWedding({ name: `Day ${value}` });
  if (kind === 'addMoment' || !moment) return changes.addMoments([aMoment({ id })]);
  if (kind === 'fade') return changes.updateMoment(moment.id, { fadeOutSec: 2 + value });
  if (kind === 'moveMoment') return changes.moveMoment(moment.id, value % 4);
  if (kind === 'removeMoment') return changes.removeMoment(moment.id);
  if (kind === 'addTrack' || !track) return changes.addTracks(moment.id, [aTrack({ id })]);
  if (kind === 'trim') return changes.updateTrack(moment.id, track.id, { trimStartMs: pick * 1000 });
  if (kind === 'moveTrack') return changes.moveTrack(moment.id, track.id, pick % 3);
  return changes.removeTrack(moment.id, track.id);
}

const EDITS = 'rename addMoment fade moveMoment removeMoment addTrack trim moveTrack removeTrack'.split(' ');

const history = fc.record({
  // Slow clocks all stamp just after the latest time seen, which makes ties common.
  skews: fc.array(fc.constantFrom(0, 0, -DAY, -400 * DAY, 7000, DAY), {
    minLength: DEVICES,
    maxLength: DEVICES,
  }),
  steps: fc.array(
    fc.record({
      device: fc.nat(DEVICES - 1),
      kind: fc.constantFrom('receive', 'receive', ...EDITS),
      pick: fc.nat(11),
      value: fc.nat(13),
    }),
    { maxLength: 40, size: 'max' },
  ),
});

/** Each device's last copy, and every copy that any of them held on the way. */
function play({ skews, steps }) {
  const copies = Array(DEVICES).fill(threeMoments());
  const seen = [copies[0]];
  steps.forEach((step, index) => {
    const own = copies[step.device];
    const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
    copies[step.device] =
      step.kind === 'receive'
        ? mergeWeddings(own, copies[step.pick % DEVICES])
        : edit(own, changeFor(own, step, id), START + index * 1000 + skews[step.device]);
    seen.push(copies[step.device]);
  });
  return { copies, seen };
}

const mergeAll = (copies) => copies.reduce((merged, copy) => mergeWeddings(merged, copy));

describe('with three devices on skewed clocks', () => {
  test('merges converge in any order, with late and repeated deliveries', () => {
    fc.assert(
      fc.property(history, fc.gen(), (story, draw) => {
        const { copies, seen } = play(story);
        const expected = mergeAll(copies);
        const deliveries = [...copies, ...seen];
        const shuffled = draw(fc.shuffledSubarray, deliveries, { minLength: deliveries.length });
        const cut = draw(fc.integer, { min: 1, max: shuffled.length - 1 });
        expect(mergeAll(shuffled)).toEqual(expected);
        expect(mergeWeddings(mergeAll(shuffled.slice(cut)), mergeAll(shuffled.slice(0, cut)))).toEqual(
          expected,
        );
        expect(weddingSchema.safeParse(expected).success).toBe(true);
      }),
      SETTINGS,
    );
  });

  test('the result holds every record that nobody deleted, and no other', () => {
    fc.assert(
      fc.property(history, (story) => {
        const { copies, seen } = play(story);
        const deleted = new Set(seen.flatMap(({ deletions }) => Object.keys(deletions)));
        const kept = seen
          .flatMap(({ moments }) => moments.filter(({ id }) => !deleted.has(id)))
          .flatMap((moment) => [moment, ...moment.tracks].map(({ id }) => id))
          .filter((id) => !deleted.has(id));
        expect(new Set(idsOf(mergeAll(copies)))).toEqual(new Set(kept));
      }),
      SETTINGS,
    );
  });

  test('two copies count as the same version exactly when they are equal', () => {
    fc.assert(
      fc.property(history, (story) => {
        const [first, second] = play(story).copies;
        const merged = mergeWeddings(first, second);
        const toEqualSecond = expect(merged);
        (isSameVersion(merged, second) ? toEqualSecond : toEqualSecond.not).toEqual(second);
      }),
      SETTINGS,
    );
  });
});

test('the later of two edits to one moment wins', () => {
  const base = threeMoments();
  const rename = (name, time) => edit(base, changes.updateMoment(base.moments[0].id, { name }), time);
  const [earlier, later] = [rename('Zither', START + 1000), rename('Arrival', START + 2000)];
  expect(names(mergeWeddings(earlier, later))[0]).toBe('Arrival');
  expect(names(mergeWeddings(later, earlier))[0]).toBe('Arrival');
});

test('an edit on a slow clock wins over the version that it replaced', () => {
  const base = threeMoments();
  const fast = edit(base, changes.updateWedding({ name: 'Fast' }), START + 365 * DAY);
  const slow = edit(fast, changes.updateWedding({ name: 'Corrected' }), START - DAY);
  expect(mergeWeddings(fast, slow).name).toBe('Corrected');
});

test('a deleted moment stays deleted, even after a later edit elsewhere', () => {
  const base = threeMoments();
  const { id } = base.moments[1];
  const deleted = edit(base, changes.removeMoment(id), START + 1000);
  const edited = edit(base, changes.updateMoment(id, { name: 'Aisle' }), START + DAY);
  expect(names(mergeWeddings(edited, deleted))).toEqual(['Prelude', 'Exit']);
});

test('moving one moment keeps another device’s earlier edit of its neighbour', () => {
  const base = threeMoments();
  const renamed = edit(base, changes.updateMoment(base.moments[1].id, { name: 'Aisle' }), START + 1000);
  const moved = edit(base, changes.moveMoment(base.moments[2].id, 0), START + 2000);
  expect(names(mergeWeddings(renamed, moved))).toEqual(['Exit', 'Prelude', 'Aisle']);
});
