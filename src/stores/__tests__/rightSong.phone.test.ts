import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { wavTone } from '../../../e2e/support/tones';
import { aMoment, aWedding } from '../../__tests__/support/fixtures';
import { removeTrack } from '../../domain/wedding/changes';
import { allTracks } from '../../domain/wedding/records';
import { localFiles } from '../../shared/services/files/localFileStore';
import { importedTrack, sent } from '../wedding-file/__tests__/transfer';
import { beforeEachWrite, openWith } from './support/device';

// With the clock still, no work waits on a timer, so a seed always gives the same interleaving.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

/** A browser tab: its own stores and work, on the storage that all tabs share. */
function loadTab() {
  const storage = AsyncStorage;
  const files = localFiles;
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  jest.doMock('../../shared/services/files/localFileStore', () => ({ localFiles: files }));
  const modules = [
    '../../music/track-audio',
    '../../shared/services/tabs',
    '../backups/audioCleanUp',
    '../backups/storageUse',
    '../billing/entitlementStore',
    '../music/fileImport',
    '../music/findFiles',
    '../music/readiness',
    '../persistence/writeQueue',
    '../wedding-file/__tests__/transfer',
    '../weddings/deletions',
    '../weddings/editHistory',
    '../weddings/undo',
    '../weddings/weddingEdits',
    '../weddings/weddingsStore',
  ];
  return Object.assign({ isOpen: false, work: [] }, ...modules.map((path) => jest.requireActual(path)));
}

const [first, second] = [loadTab(), loadTab()];
const openTabs = () => [first, second].filter(({ isOpen }) => isOpen);
for (const [tab, other] of [
  [first, second],
  [second, first],
]) {
  tab.tabs.isAlone = async () => !other.isOpen;
  tab.tabs.listen = (listener) => (tab.hear = listener);
  tab.tabs.announce = (key) => other.isOpen && other.hear(key);
  tab.followOtherTabs();
  tab.useEntitlement.setState({ tier: 'pro' });
}

/** All have one name and length, so each looks like every other. */
const TONES = [300, 400, 500, 600, 700, 800].map((hz) => ({
  title: 'Perfect',
  seconds: 1.1,
  rate: 3000,
  peakDbfs: -3,
  hz,
}));
const pick = (number) => ({
  name: 'Perfect.wav',
  uri: localFiles.placeOutside('Perfect.wav', Uint8Array.from(wavTone(at(TONES, number)).buffer)),
});
const at = (items, number) => items[number % items.length];
const ours = aWedding({ moments: [aMoment()] });
let zips;
let lostTrack;
let confirmed;
let faults;
const seen = { removals: 0, copiesPlayed: 0 };

async function openTab(tab) {
  tab.isOpen = true;
  tab.useWeddings.setState({ byId: {} });
  tab.useHistories.setState({}, true);
  await tab.loadWeddings();
}

async function finishWork(tab) {
  await Promise.all(tab.work.splice(0));
  await tab.recheckReadiness();
  await tab.saveNow();
}

const inWedding = (act) => (tab, number) => {
  const wedding = at(tab.getWeddings(), number);
  return (
    wedding &&
    act(
      tab,
      { weddingId: wedding.id, momentId: wedding.moments[0].id },
      at(allTracks(wedding), number >> 2),
      number,
    )
  );
};

const ACTIONS = {
  import: inWedding((tab, target, _, number) =>
    tab.importFiles({ ...target, picked: [pick(number), pick(number >> 3)] }),
  ),
  replace: inWedding(
    (tab, target, track, number) =>
      track && tab.importFiles({ ...target, picked: [pick(number)], replacedIds: [track.id] }),
  ),
  removeTrack: inWedding(
    (tab, { weddingId, momentId }, track) =>
      track && tab.editWedding(weddingId, removeTrack(momentId, track.id)),
  ),
  undo: inWedding((tab, { weddingId }) => tab.undoOrRedo(weddingId, 'undo')),
  redo: inWedding((tab, { weddingId }) => tab.undoOrRedo(weddingId, 'redo')),
  deleteWedding: inWedding((tab, { weddingId }) => tab.deleteWedding(weddingId)),
  openFile: (tab, number) => tab.open(at(zips, number), { replaces: number % 3 === 0 }),
  async cancelFile(tab, number) {
    const cancel = new AbortController();
    const onProgress = (done) => done > 0.4 && cancel.abort();
    await expect(tab.open(at(zips, number), { signal: cancel.signal, onProgress })).rejects.toThrow();
  },
  findFiles(tab, number) {
    async function confirm([offered]) {
      if (number % 3 === 0) return null;
      confirmed.add(offered.song.sourceId);
      return [offered];
    }
    return tab.matchFiles([lostTrack], [pick(number), pick(number >> 3)], confirm, {
      signal: new AbortController().signal,
      onProgress() {},
    });
  },
  async freeSpace(tab, number) {
    const { unused, weddings } = await tab.measureStorage();
    await tab.removeMusic(
      at([unused, ...weddings.flatMap(({ isDeleted, music }) => (isDeleted ? music : []))], number),
    );
  },
  cleanUp: (tab) => tab.cleanUpAudio(),
};

/** The tracks of the open tabs' weddings, and of their steps for Undo and Redo. */
const reachableTracks = () =>
  openTabs().flatMap((tab) =>
    tab.getWeddings().flatMap((wedding) => {
      const steps = Object.values(tab.useHistories.getState()[wedding.id] ?? {}).flat();
      return [wedding, ...steps.flatMap(({ edits }) => edits.flatMap(Object.values))].flatMap(allTracks);
    }),
  );

function watchRemovals(path, kind) {
  if (kind !== 'remove' || !/^audio\/\w+\.wav$/.test(path) || !localFiles.stored.has(path)) return;
  seen.removals += 1;
  if (reachableTracks().some(({ sourceId }) => sourceId === path)) faults.push(`Removed ${path}`);
}

async function checkWhatPlays() {
  for (const track of reachableTracks()) {
    const path = await first.storedPathOf(track);
    if (track.sourceId !== lostTrack.sourceId)
      expect([path, localFiles.stored.has(path)]).toEqual([track.sourceId, true]);
    else if (path !== track.sourceId) {
      seen.copiesPlayed += 1;
      expect(confirmed).toContain(path);
    }
  }
}

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), 'freeSpace', 'openOrCloseTab', 'reload'),
    number: fc.nat(1000),
    isInSecondTab: fc.boolean(),
    /** How far its work gets before the next step, in microtasks. Null lets all work end. */
    turns: fc.option(fc.nat(600), { freq: 2 }),
  }),
  { minLength: 25, maxLength: 25 },
);

test('no mix of imports, wedding files, undo, Storage and a second tab loses a song or plays the wrong one', async () => {
  await openWith();
  lostTrack = await importedTrack({ ...TONES[0], hz: 900 });
  await openWith();
  zips = [];
  for (const start of [0, 2]) {
    const tracks = await Promise.all(TONES.slice(start, start + 3).map((tone) => importedTrack(tone)));
    zips.push(await sent(aWedding({ moments: [aMoment({ tracks: [...tracks, lostTrack] })] })));
  }

  const property = fc.asyncProperty(steps, async (sequence) => {
    await openWith(ours);
    [confirmed, faults, second.isOpen] = [new Set(), [], false];
    beforeEachWrite(watchRemovals);
    await openTab(first);
    for (const { action, number, isInSecondTab, turns } of [
      ...sequence,
      { action: 'cleanUp', turns: null },
    ]) {
      const tab = isInSecondTab && second.isOpen ? second : first;
      if (action in ACTIONS) tab.work.push(ACTIONS[action](tab, number));
      else if (action === 'reload') await finishWork(tab).then(() => openTab(tab));
      else if (second.isOpen) await finishWork(second).then(() => (second.isOpen = false));
      else await openTab(second);

      for (let turn = 0; turn < turns; turn++) await undefined;
      if (turns !== null) continue;
      await Promise.all(openTabs().map(finishWork));
      await checkWhatPlays();
    }
    expect(faults).toEqual([]);
  });
  await fc.assert(property, { seed: 7, numRuns: 50, endOnFailure: true });
  expect(Math.min(seen.removals, seen.copiesPlayed)).toBeGreaterThan(10);
});
