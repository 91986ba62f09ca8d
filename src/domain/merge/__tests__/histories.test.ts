import * as fc from 'fast-check';
import { rowAfterPut, updateSince } from '../../../../server/services/revisions';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { withoutAudioStates } from '../../audio/audioStates';
import { decodeManifest, encodeManifest } from '../../formats/weddingFile';
import { revertEdit } from '../../undo/undo';
import * as changes from '../../wedding/changes';
import { findEditProblem } from '../../wedding/editRules';
import { allTracks, indexById } from '../../wedding/records';
import { weddingSchema } from '../../wedding/schemas';
import { childRecords, shownRecords } from '../assemble';
import { changedIds, isSamePlan, partOf } from '../compare';
import { mergeWeddings } from '../merge';
import { stampChanges } from '../stamps';
import { fieldsOf, timeOf, valuesOf } from '../values';

const START = Date.UTC(2027, 5, 1);
const DAY = 86_400_000;
/** Three devices, of which the first has two tabs. */
const DEVICE_OF_TAB = [0, 0, 1, 2];
const SETTINGS = { seed: 20270601, numRuns: 250 };

const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const viaJson = (wedding) => JSON.parse(JSON.stringify(wedding));
const read = (wedding) => weddingSchema.parse(viaJson(wedding));
const songsOf = (wedding) => allTracks(wedding).map(({ id }) => id);

const first = aWedding(
  {
    moments: [900, 910, 920].map((id) =>
      aMoment({ id: idOf(id), tracks: [1, 2].map((n) => aTrack({ id: idOf(id + n) })) }),
    ),
  },
  new Date(START),
);

/** Turns a step's numbers into an edit that fits the wedding as its tab then has it. */
function changeFor({ moments }, { kind, pick, value }, step) {
  const moment = moments[pick % moments.length];
  const track = moment?.tracks[value % moment.tracks.length];
  if (kind === 'addMoment' || !moment) return changes.addMoments([aMoment({ id: idOf(step) })]);
  const selection = { momentId: moment.id, trackIds: new Set([track?.id]) };
  const editTrack = (fields) => changes.updateTrack(moment.id, track?.id, fields);
  return {
    rename: changes.updateWedding({ name: `Day ${step}` }),
    note: changes.updateMoment(moment.id, { note: `Note ${step}` }),
    time: changes.updateMoment(moment.id, { startsAt: value % 3 ? `1${value % 10}:30` : null }),
    moveMoment: changes.moveMoment(moment.id, value % 4),
    removeMoment: changes.removeMoment(moment.id),
    addTrack: changes.addTracks(moment.id, [aTrack({ id: idOf(step) })]),
    title: editTrack({ title: `Title ${step}` }),
    start: editTrack({ trimStartMs: (step * 37_000) % 170_000 }),
    end: editTrack({ trimEndMs: 10_000 + ((step * 53_000) % 170_000), fadeAtEnd: true }),
    recording: editTrack({ sourceId: `audio/${step % 2}.mp3`, trimStartMs: 0, trimEndMs: 180_000 }),
    reorder: changes.moveTrack(moment.id, track?.id, pick % 3),
    move: changes.moveTracks(selection, moments[(pick + 1 + value) % moments.length].id),
    removeTrack: changes.removeTracks(selection),
  }[kind];
}

const EDITS =
  'rename note time addMoment moveMoment removeMoment addTrack title start end recording reorder move move removeTrack';
const OTHERS = 'undo undo undo redo sync sync sync tab openFile replaceFromFile';

const history = fc.record({
  // A slow clock stamps just after the value that it replaces, which makes ties common.
  skews: fc.tuple(...Array(3).fill(fc.constantFrom(0, 0, -DAY, -400 * DAY, 7000, DAY))),
  steps: fc.array(
    fc.record({
      tab: fc.nat(3),
      kind: fc.constantFrom(...`${EDITS} ${OTHERS}`.split(' ')),
      pick: fc.nat(5),
      value: fc.nat(11),
    }),
    { minLength: 10, maxLength: 60, size: 'max' },
  ),
});

/** Each value of each record, with its time, as text. */
const versionsOf = (wedding) =>
  [wedding, ...childRecords(wedding)].flatMap((record) => {
    const asEdited = { ...record, ...record.crossedTrim };
    return valuesOf(record).map((value) =>
      JSON.stringify([record.id, timeOf(record, value.name), fieldsOf(asEdited, value)]),
    );
  });

function play({ skews, steps }) {
  let row = rowAfterPut(undefined, { id: first.id, json: viaJson(first) }, 1);
  const tabs = DEVICE_OF_TAB.map(() => ({ wedding: first, known: first, revision: 1, undo: [], redo: [] }));
  const [seen, overruled, removed] = [[first], new Set(), new Set()];

  /** As the app does it: only what has changed travels, both ways. */
  function sync(tab) {
    tab.known = mergeWeddings(tab.known, read(updateSince(row, tab.revision).wedding));
    tab.wedding = mergeWeddings(tab.wedding, tab.known);
    const part = partOf(tab.wedding, changedIds(tab.known, tab.wedding));
    row = rowAfterPut(row, { id: first.id, json: viaJson(part) }, row.changed_at + 1);
    Object.assign(tab, { known: mergeWeddings(tab.known, part), revision: row.changed_at });
  }

  function edit(tab, change, now, stack) {
    const before = tab.wedding;
    const plain = change(before);
    const after = stampChanges(before, plain, now);
    if (after === before || findEditProblem(before, after, true)) return;
    expect(isSamePlan(after, plain)).toBe(true);
    const [versions, songs] = [new Set(versionsOf(after)), new Set(songsOf(after))];
    for (const version of versionsOf(before)) if (!versions.has(version)) overruled.add(version);
    for (const id of songsOf(before)) if (!songs.has(id)) removed.add(id);
    tab.wedding = after;
    stack.push({ before, after });
  }

  steps.forEach((step, index) => {
    const { kind } = step;
    const tab = tabs[step.tab];
    const now = new Date(START + index * 1000 + skews[DEVICE_OF_TAB[step.tab]]);
    if (kind === 'sync') sync(tab);
    else if (kind === 'tab')
      tabs[step.tab % 2].wedding = mergeWeddings(
        tabs[step.tab % 2].wedding,
        read(tabs[1 - (step.tab % 2)].wedding),
      );
    else if (kind === 'undo' || kind === 'redo') {
      const last = tab[kind].pop();
      if (last)
        edit(
          tab,
          (wedding) => revertEdit(last, wedding, () => undefined),
          now,
          kind === 'undo' ? tab.redo : tab.undo,
        );
    } else if (kind.endsWith('File')) {
      const payload = withoutAudioStates(seen[(step.pick * 12 + step.value) % seen.length]);
      const file = decodeManifest(encodeManifest({ payload, songs: [] })).value.payload;
      tab.wedding = mergeWeddings(tab.wedding, file);
      if (kind === 'replaceFromFile')
        edit(tab, (wedding) => ({ ...wedding, name: file.name, moments: file.moments }), now, tab.undo);
    } else edit(tab, changeFor(tab.wedding, step, index), now, tab.undo);
    seen.push(tab.wedding);
  });
  [...tabs, ...tabs].forEach(sync);
  return {
    copies: tabs.map(({ wedding }) => wedding),
    server: read(JSON.parse(row.document)),
    seen,
    overruled,
    removed,
  };
}

const mergeAll = (copies) => copies.reduce((merged, copy) => mergeWeddings(merged, copy));

/** The seed gives every test the same histories, and playing them is most of the work. */
const outcomes = new Map();
function outcomeOf(story) {
  const key = JSON.stringify(story);
  if (!outcomes.has(key)) outcomes.set(key, play(story));
  return outcomes.get(key);
}

const holds = (check) =>
  fc.assert(
    fc.property(history, fc.gen(), (story, draw) => check(outcomeOf(story), draw)),
    SETTINGS,
  );

describe('with three devices, two tabs and wedding files, on skewed clocks', () => {
  test('all agree in the end, and any order or repeat of merges gives the same', () =>
    holds(({ copies, server, seen }, draw) => {
      const shuffled = draw(fc.shuffledSubarray, seen, { minLength: seen.length });
      const cut = draw(fc.integer, { min: 1, max: shuffled.length - 1 });
      const regrouped = mergeWeddings(mergeAll(shuffled.slice(cut)), mergeAll(shuffled.slice(0, cut)));
      for (const copy of [...copies, mergeAll(shuffled), regrouped])
        expect(read(copy)).toEqual(read(mergeWeddings(server, server)));
    }));

  test('an edit beats every edit that its device had seen', () =>
    holds(({ server, overruled }) => {
      expect(versionsOf(server).filter((version) => overruled.has(version))).toEqual([]);
    }));

  test('no song vanishes unless someone removed it, and nothing stands twice', () =>
    holds(({ server, seen, removed }) => {
      const kept = [...new Set(seen.flatMap(songsOf))].filter((id) => !removed.has(id));
      expect(songsOf(server)).toEqual(expect.arrayContaining(kept));
      for (const wedding of [server, ...seen])
        expect(indexById(shownRecords(wedding)).size).toBe(shownRecords(wedding).length);
    }));
});
