import * as fc from 'fast-check';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { moveMoment, removeTrack, updateMoment, updateTrack, updateWedding } from '../../wedding/changes';
import { mergeWeddings } from '../merge';
import { losesEdit, reconcile } from '../reconcile';
import { allRecords, indexById } from '../../wedding/records';
import { weddingSchema } from '../../wedding/schemas';
import { editTimeOf, stampChanges } from '../stamps';
import { changedIds, isSameVersion, partOf } from '../syncCopies';

const START = Date.UTC(2027, 5, 1);
const YEAR = 365 * 86_400_000;
const SETTINGS = { seed: 20270602, numRuns: 200 };

const first = aWedding(
  { moments: [0, 1].map(() => aMoment({ tracks: [aTrack({ durationMs: 60_000 }), aTrack()] })) },
  new Date(START),
);
const [moment] = first.moments;
const [track] = moment.tracks;

/** Each sets one field to a value that no other step gives it: `[record, field, change]`. */
const FIELD_EDITS = [
  (step) => [first.id, 'name', updateWedding({ name: `Day ${step}` })],
  (step) => [first.id, 'date', updateWedding({ date: `${2100 + step}-01-01` })],
  (step) => [moment.id, 'name', updateMoment(moment.id, { name: `Moment ${step}` })],
  (step) => [moment.id, 'note', updateMoment(moment.id, { note: `Note ${step}` })],
  (step) => [track.id, 'title', updateTrack(moment.id, track.id, { title: `Title ${step}` })],
  (step) => [track.id, 'trimStartMs', updateTrack(moment.id, track.id, { trimStartMs: step + 1 })],
];
const OTHER_EDITS = [
  (step) => [null, null, moveMoment(moment.id, step % 2)],
  () => [null, null, removeTrack(moment.id, track.id)],
];

const histories = (edits) =>
  fc.record({
    skews: fc.tuple(...Array(3).fill(fc.constantFrom(0, 0, YEAR, -YEAR))),
    steps: fc.array(fc.record({ device: fc.nat(2), edit: fc.constantFrom(null, null, null, ...edits) }), {
      maxLength: 30,
      size: 'max',
    }),
  });

/** Three devices edit and sync through a server that keeps the last write of each record. */
function play({ skews, steps }, deviceFor = (device, _edit) => device) {
  let server = first;
  const devices = skews.map(() => ({ ours: first, base: first }));
  const [backups, made] = [[], []];
  function sync(device) {
    const { ours, base } = device;
    const merged = reconcile({ ours, theirs: server, base, ourTime: editTimeOf, theirTime: editTimeOf });
    backups.push(...[ours, server].filter((side) => losesEdit(side, merged, base)));
    server = mergeWeddings(server, partOf(merged, changedIds(server, merged)));
    expect(isSameVersion(server, merged)).toBe(true);
    Object.assign(device, { ours: merged, base: server });
  }
  steps.forEach(({ device, edit }, step) => {
    if (!edit) return sync(devices[device]);
    const own = devices[deviceFor(device, edit)];
    const [id, field, change] = edit(step);
    const valueIn = (wedding) => indexById(allRecords(wedding)).get(id)?.[field];
    const replaced = valueIn(own.ours);
    own.ours = stampChanges(
      own.ours,
      change(own.ours),
      new Date(START + step * 5000 + skews[devices.indexOf(own)]),
    );
    made.push({ valueIn, replaced, value: valueIn(own.ours) });
  });
  [...devices, ...devices].forEach(sync);
  for (const { ours } of devices) expect(isSameVersion(ours, server)).toBe(true);
  expect(weddingSchema.safeParse(server).success).toBe(true);
  // An edit that was knowingly replaced is not lost.
  const standing = made.filter(
    ({ value }) => value !== undefined && !made.some(({ replaced }) => replaced === value),
  );
  return { server, backups, standing };
}

test('edits to different fields all survive, with no backup, whatever the clocks say', () => {
  fc.assert(
    fc.property(histories(FIELD_EDITS), (history) => {
      const { server, backups, standing } = play(history, (_device, edit) => FIELD_EDITS.indexOf(edit) % 3);
      for (const { valueIn, value } of standing) expect(valueIn(server)).toBe(value);
      expect(backups).toEqual([]);
    }),
    SETTINGS,
  );
});

test('every device ends the same, and every edit is in the wedding or in a backup', () => {
  fc.assert(
    fc.property(histories([...FIELD_EDITS, OTHER_EDITS[0]]), (history) => {
      const { server, backups, standing } = play(history);
      for (const { valueIn, value } of standing) expect([server, ...backups].map(valueIn)).toContain(value);
    }),
    SETTINGS,
  );
});

test('a removed track stays removed on every device, whatever is done to it elsewhere', () => {
  fc.assert(
    fc.property(histories([...FIELD_EDITS, ...OTHER_EDITS]), (history) => {
      const wasRemoved = history.steps.some(({ edit }) => edit === OTHER_EDITS[1]);
      expect(indexById(allRecords(play(history).server)).has(track.id)).toBe(!wasRemoved);
    }),
    SETTINGS,
  );
});
