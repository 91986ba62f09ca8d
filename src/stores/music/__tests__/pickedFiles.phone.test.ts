import { strToU8, zipSync } from 'fflate';
import { wavTone } from '../../../../e2e/support/tones';
import { aMoment, aWedding } from '../../../__tests__/support/fixtures';
import { removeTrack } from '../../../domain/wedding/changes';
import { listSongs } from '../../../music/import';
import { storedPathOf } from '../../../music/track-audio';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { copyDisk, openWith, reopen } from '../../__tests__/support/device';
import { editWedding } from '../../weddings/weddingEdits';
import { getWedding } from '../../weddings/weddingsStore';
import { dismissImportReport, importFiles, loadImportReport, useFileImport } from '../fileImport';
import { matchFiles } from '../findFiles';
import { recheckReadiness } from '../readiness';

// As on Hermes.
Reflect.deleteProperty(globalThis, 'DecompressionStream');

const wedding = aWedding({ moments: [aMoment()] });
const target = { weddingId: wedding.id, momentId: wedding.moments[0].id };
const tracks = () => getWedding(wedding.id).moments[0].tracks;
const titles = () => tracks().map(({ title }) => title);
const failures = () => useFileImport.getState().report?.failures.map(({ message }) => message) ?? [];

const tone = (hz) => Uint8Array.from(wavTone({ title: '', seconds: 1.2, rate: 8000, hz }).buffer);
const pick = (bytesByName) =>
  Object.entries(bytesByName).map(([name, bytes]) => ({ name, uri: localFiles.placeOutside(name, bytes) }));
const choose = (bytesByName, more = {}) => importFiles({ ...target, picked: pick(bytesByName), ...more });

async function importAndLose(bytesByName) {
  await choose(bytesByName);
  await recheckReadiness();
  for (const path of await localFiles.list('audio')) await localFiles.remove(path);
}

async function findAll(bytesByName, confirm) {
  const options = { signal: new AbortController().signal, onProgress: () => undefined };
  await matchFiles(tracks(), (await listSongs(pick(bytesByName))).songs, confirm, options);
  await recheckReadiness();
}

beforeEach(() => openWith(wedding));

describe.each([
  ['Perfect.wav', 'Perfect (Instrumental).wav'],
  ['Song (Clean).wav', 'Song (Explicit).wav'],
])('with %s lost and %s at hand', (name, otherName) => {
  beforeEach(() => importAndLose({ [name]: tone(400) }));

  test('the very same file wins with no question, also from a zip', async () => {
    const confirm = jest.fn();
    await findAll({ [otherName]: tone(600), 'Album.zip': zipSync({ 'Renamed.wav': tone(400) }) }, confirm);
    expect(confirm).not.toHaveBeenCalled();
    expect(tracks()).toMatchObject([{ offlineState: 'ready', sourceId: await storedPathOf(tracks()[0]) }]);
  });

  test('the other is asked about, and is not stored unless confirmed', async () => {
    const confirm = jest.fn(async () => null);
    await findAll({ [otherName]: tone(600) }, confirm);
    expect(confirm.mock.calls).toMatchObject([[[{ song: { fileName: otherName }, isSuggested: false }]]]);
    expect([tracks()[0].offlineState, await localFiles.list('audio')]).toEqual(['missing', []]);
  });

  test('a confirmed copy gives way when the true file is imported', async () => {
    await findAll({ [otherName]: tone(600) }, async (all) => all);
    expect(tracks()).toMatchObject([{ offlineState: 'ready', copyName: otherName }]);
    editWedding(wedding.id, removeTrack(target.momentId, tracks()[0].id));
    await choose({ [name]: tone(400) });
    await recheckReadiness();
    expect([await storedPathOf(tracks()[0]), tracks()[0].copyName]).toEqual([
      tracks()[0].sourceId,
      undefined,
    ]);
  });
});

test("a zip's songs come in by folder and number, and music that cannot is named", async () => {
  const album = zipSync({
    'Día/Disc 2/01 Last.wav': tone(400),
    'Día/Disc 1/10 Second.WAV': tone(500),
    'Día\\Disc 1\\01 Première.wav': tone(600),
    'Día/Disc 2/02 Bonus.flac': strToU8('fLaC'),
    'Día/cover.jpg': strToU8('A picture'),
    '__MACOSX/Día/Disc 2/._01 Last.wav': strToU8('Attributes'),
  });
  await choose({ 'Album.zip': album });
  expect(titles()).toEqual(['01 Première', '10 Second', '01 Last']);
  expect(failures()).toEqual([expect.stringMatching(/^“02 Bonus.flac” .*FLAC/)]);
  expect(await localFiles.list('unpacking')).toEqual([]);
});

const oneSong = () => zipSync({ 'Air.wav': tone(400) }, { level: 0 });

/** Sets a field of the song's entry in the list at the zip's end. */
function withListed(offset, value, bytes) {
  const zip = Buffer.from(oneSong());
  zip.writeUIntLE(value, zip.lastIndexOf('Air.wav') - 46 + offset, bytes);
  return Uint8Array.from(zip);
}

test.each([
  ['no songs', () => zipSync({ 'notes.txt': strToU8('x') }), /“Album.zip” holds no MP3/],
  ['its end cut off', () => oneSong().slice(0, -30), /“Album.zip” is incomplete/],
  ['an unusual compression', () => withListed(10, 9, 2), /“Album.zip” needs a password, or/],
  ['a wrong checksum', () => withListed(16, 1, 4), /“Air.wav” is damaged/],
  [
    '3,001 songs',
    () =>
      zipSync(Object.fromEntries(Array.from({ length: 3001 }, (_, n) => [`${n}.mp3`, strToU8('x')])), {
        level: 0,
      }),
    /limit is 3,000/,
  ],
])('a zip with %s is refused by cause, and the other files go in', async (_, make, message) => {
  await choose({ 'Album.zip': make(), 'Ours.wav': tone(800) });
  expect([titles(), failures()]).toEqual([['Ours'], [expect.stringMatching(message)]]);
});

test('a zip cannot replace a track', async () => {
  await choose({ 'Ours.wav': tone(800) });
  await choose({ 'Album.zip': oneSong() }, { replacedIds: [tracks()[0].id] });
  expect([titles(), failures()]).toEqual([['Ours'], [expect.stringMatching(/is a zip, not one song/)]]);
});

test('an app that is closed at file 4 of 9 names the other six at each launch, until that is read', async () => {
  let disk;
  const stopWatching = useFileImport.subscribe(
    ({ progress }) => progress?.index === 3 && (disk ??= copyDisk()),
  );
  await choose(Object.fromEntries([1, 2, 3, 4, 5, 6, 7, 8, 9].map((n) => [`${n}.wav`, tone(100 * n)])));
  stopWatching();
  await loadImportReport();
  expect(failures()).toEqual([]);

  await reopen(disk);
  await loadImportReport();
  await loadImportReport();
  expect(titles()).toEqual(['1', '2', '3']);
  expect(failures()).toEqual(
    [4, 5, 6, 7, 8, 9].map((n) => `“${n}.wav” was not added to “Entrance”. Choose it again.`),
  );
  expect(useFileImport.getState().report.failures[0].weddingId).toBe(wedding.id);
  dismissImportReport();
  await loadImportReport();
  expect(failures()).toEqual([]);
});
