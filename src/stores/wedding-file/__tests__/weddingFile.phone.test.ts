import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import { createHash, randomUUID } from 'node:crypto';
import { withoutAudioStates } from '../../../domain/audio/audioStates';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { addTracks, removeMoment, removeTrack, updateMoment } from '../../../domain/wedding/changes';
import { mergeWeddings } from '../../../domain/merge/merge';
import { allTracks } from '../../../domain/wedding/records';
import type { Wedding } from '../../../domain/wedding/schemas';
import { latestStamp, stampChanges } from '../../../domain/merge/stamps';
import { isSamePlan } from '../../../domain/merge/compare';
import { Meter } from '../../../music/import/measuring/meter';
import { storedPathOf } from '../../../music/track-audio';
import { joinBytes } from '../../../shared/services/files';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { copyDisk, DISK_FULL, failWrites, openWith } from '../../__tests__/support/device';
import { cleanUpAudio } from '../../backups/audioCleanUp';
import { findLatestBackup } from '../../backups/restore';
import { recheckReadiness } from '../../music/readiness';
import { saveNow } from '../../persistence/writeQueue';
import { deleteWedding } from '../../weddings/deletions';
import { undoOrRedo } from '../../weddings/undo';
import { editWedding } from '../../weddings/weddingEdits';
import { getWedding, getWeddings } from '../../weddings/weddingsStore';
import { findEditedCopy } from '../open';
import { planWeddingFile } from '../send';
import { importedTrack, open, read, sent } from './transfer';

// As on Hermes. The preset has already installed Expo's streams.
Reflect.deleteProperty(globalThis, 'DecompressionStream');

const NAMES = ['01 Entrée - Zoë AC DC - Sam.wav', '02 Entrée - Air.wav', '03 Signing - Joy.wav'];
const states = () =>
  getWeddings()
    .flatMap(allTracks)
    .map(({ offlineState }) => offlineState);
const ALL_READY = ['ready', 'ready', 'ready', 'ready'];

let wedding: Wedding;
let zip: Uint8Array;
let sendersAudio;
const storedAudio = () =>
  [...localFiles.stored]
    .flatMap(([path, bytes]) =>
      path.startsWith('audio/') ? `${path} ${createHash('md5').update(bytes).digest('hex')}` : [],
    )
    .sort();

beforeAll(async () => {
  await openWith();
  const ours = await importedTrack({ title: 'Zoë AC/DC', hz: 400 }, { artist: 'Sam', trimStartMs: 100 });
  const [air, joy] = [
    await importedTrack({ title: 'Air', hz: 600 }),
    await importedTrack({ title: 'Joy', hz: 800 }),
  ];
  const download = { id: 'joy', path: joy.sourceId, durationMs: joy.durationMs, peakDbfs: -9, gainDb: 6 };
  await localFiles.write('originals/joy.json', JSON.stringify({ version: 1, data: download }));
  const original = { ...joy, source: 'original', sourceId: 'joy' } as const;
  wedding = aWedding({
    moments: [
      aMoment({ name: 'Entrée', tracks: [ours, air] }),
      aMoment({ name: 'Signing', crossfadeSec: 4, tracks: [original, { ...air, id: randomUUID() }] }),
    ],
  });
  zip = await sent(wedding);
  sendersAudio = storedAudio();
});

beforeEach(() => openWith());

const withMembers = (change: (members: Record<string, Uint8Array>) => void) => {
  const members = unzipSync(zip);
  change(members);
  return zipSync(members, { level: 0 });
};

const withManifest = (change: (manifest) => void) =>
  withMembers((members) => {
    const manifest = JSON.parse(strFromU8(members['wedding.json']));
    change(manifest);
    members['wedding.json'] = strToU8(JSON.stringify(manifest));
  });

/** Deflated, with data descriptors. */
function zippedAgain(namesOf: (name: string) => string[]) {
  const parts = [];
  const again = new Zip((_, part) => parts.push(part));
  for (const [name, bytes] of Object.entries(unzipSync(zip)).reverse()) {
    for (const newName of namesOf(name)) {
      const entry = new ZipDeflate(newName);
      again.add(entry);
      entry.push(newName.includes('._') ? strToU8('attributes') : bytes, true);
    }
  }
  again.end();
  return joinBytes(parts);
}

/** Sets a field of a member's entry in the list at the zip's end. */
function withListed(name: string, offset: number, value: number, bytes: number) {
  const changed = Buffer.from(zippedAgain((same) => [same]));
  changed.writeUIntLE(value, changed.lastIndexOf(name) - 46 + offset, bytes);
  return Uint8Array.from(changed);
}

const withChangedByte = (at: number) => zip.map((byte, index) => (index === at ? byte ^ 1 : byte));

test('the file is a plain zip with each song once, named in playing order', () => {
  const names = Object.keys(unzipSync(zip)).filter((name) => !name.startsWith('measurements/'));
  expect(names).toEqual(['wedding.json', ...NAMES]);
});

const withRecords = (change) =>
  withMembers((members) => {
    for (const name of Object.keys(members).filter((other) => /^measurements.*json$/.test(other))) {
      if (change)
        members[name] = strToU8(JSON.stringify({ ...JSON.parse(strFromU8(members[name])), ...change }));
      else delete members[name];
    }
  });

test.each([
  ['as they were sent', 0, () => zip],
  ['missing, as in format 2', 3, () => withRecords(null)],
  ['of another version', 3, () => withRecords({ version: 2 })],
  ['of another length', 3, () => withRecords({ durationMs: 5000 })],
  ['invalid', 3, () => withRecords({ sound: {} })],
])(
  "with measurements %s, %d songs are measured, and the stored audio is the sender's",
  async (_, count, make) => {
    const measure = jest.spyOn(Meter.prototype, 'sound').mockClear();
    await open(make());
    expect(measure).toHaveBeenCalledTimes(count);
    expect(storedAudio()).toEqual(sendersAudio);
  },
);

test.each([
  ['as it was sent', () => zip],
  [
    'zipped again on a Mac',
    () => zippedAgain((name) => [`Día/${name}`.normalize('NFD'), `__MACOSX/Día/._${name}`]),
  ],
  [
    'zipped again on Windows, with backslashes and a legacy code page',
    () => {
      const again = Buffer.from(zippedAgain((name) => [`2027 Day\\${name.replace(/[éë]/g, '~')}`]));
      return Uint8Array.from(
        Buffer.from(again.toString('latin1').replaceAll('Entr~e', 'Entr\x82e'), 'latin1'),
      );
    },
  ],
])('it opens ready to play %s, and survives the clean-up', async (_, make) => {
  expect(await open(make())).toEqual({ id: wedding.id, damaged: [] });
  expect(isSamePlan(getWedding(wedding.id), wedding)).toBe(true);
  await cleanUpAudio();
  await recheckReadiness();
  expect(states()).toEqual(ALL_READY);
  expect(await localFiles.list('unpacking')).toEqual([]);
});

test('an opened wedding can be sent on whole', async () => {
  await open(zip);
  const onward = await sent(getWedding(wedding.id));
  await openWith();
  await open(onward);
  expect(states()).toEqual(ALL_READY);
});

test('the tracks that cannot travel are known beforehand', async () => {
  const tracks = [
    aTrack({ source: 'streaming', sourceId: 'sample-library:canon-in-d' }),
    aTrack({ source: 'original', sourceId: 'joy' }),
    aTrack({ sourceId: 'backups/private.json' }),
  ];
  await localFiles.write('backups/private.json', 'Not music');
  const plan = await planWeddingFile(aWedding({ moments: [aMoment({ tracks })] }));
  expect(plan).toMatchObject({ songs: [], leftBehind: tracks.map(({ id }) => ({ id })) });
});

test.each([
  ['cut off', () => zip.slice(0, -30), /end was cut off/],
  ['empty', () => new Uint8Array(0), /end was cut off/],
  ['no zip', () => strToU8('{"version":2}'), /not a wedding file/],
  [
    'a zip of something else',
    () => withMembers((members) => delete members['wedding.json']),
    /holds no wedding/,
  ],
  ...['../a.wav', 'a\\..\\..\\b', '/etc/a', 'C:\\a'].map((path) => [
    `holding ${path}`,
    () => withMembers((members) => (members[path] = strToU8('x'))),
    /lead outside itself/,
  ]),
  ['from a newer version', () => withManifest((manifest) => (manifest.version = 999)), /newer version/],
  [
    'damaged in its wedding',
    () => withManifest(({ payload }) => (payload.name = '')),
    /wedding in this file is damaged/,
  ],
  [
    '101 moments',
    () => withManifest(({ payload }) => (payload.moments = Array(101).fill(payload.moments[0]))),
    /up to 100 moments/,
  ],
  [
    '3,001 tracks',
    () =>
      withManifest(
        ({ payload: { moments } }) => (moments[0].tracks = Array(3001).fill(moments[0].tracks[0])),
      ),
    /up to 3,000 tracks/,
  ],
  [
    'holding a song of over 1 GB',
    () => withListed(NAMES[2], 24, 1024 ** 3 + 1, 4),
    /Joy.wav” is too large.*1 GB/,
  ],
  ['holding a running order of over 10 MB', () => withListed('wedding.json', 24, 11 * 1024 ** 2, 4), /10 MB/],
  [
    'changed under its checksum',
    () => withChangedByte(Buffer.from(zip).indexOf('Signing')),
    /wedding in this file is damaged/,
  ],
  ['locked', () => withListed(NAMES[2], 8, 1, 2), /needs a password/],
])('a file that is %s is refused by cause, and leaves nothing', async (_, make, message) => {
  const before = copyDisk();
  await expect(open(make())).rejects.toThrow(message);
  expect([copyDisk(), getWeddings()]).toEqual([before, []]);
});

test.each([
  ['damaged', () => withChangedByte(Buffer.from(zip).lastIndexOf('RIFF') + 5000)],
  ['taken out', () => withMembers((members) => delete members[NAMES[2]])],
  ['longer than its entry says', () => withListed(NAMES[2], 24, 100, 4)],
])('a song that is %s is named and never played, and the rest opens', async (_, make) => {
  expect((await open(make())).damaged).toMatchObject([{ title: 'Joy' }]);
  expect(states()).toEqual(['ready', 'ready', 'needsDownload', 'ready']);
  expect((await localFiles.list('audio')).filter((path) => /^audio\/\w+\.wav$/.test(path))).toHaveLength(2);
});

test('a song that was changed in the folder plays only if confirmed, and gives way to the true one', async () => {
  const tag = strToU8('LIST\x04\0\0\0INFO');
  const changed = withMembers((members) => (members[NAMES[1]] = joinBytes([members[NAMES[1]], tag])));
  await open(changed, { confirmCopies: async () => null });
  expect(states()).toEqual(['ready', 'missing', 'ready', 'missing']);
  await open(changed, { confirmCopies: async (all) => all });
  expect(states()).toEqual(ALL_READY);
  const onward = await sent(getWedding(wedding.id));

  await open(zip);
  const air = wedding.moments[0].tracks[1];
  expect(await storedPathOf(air)).toBe(air.sourceId);

  await openWith();
  await expect(open(onward)).rejects.toThrow('It asked about copies');
});

test('a cancel or a full disk after the first song leaves nothing', async () => {
  const before = copyDisk();
  const controller = new AbortController();
  const onProgress = (done: number) => done > 0.3 && controller.abort();
  await expect(open(zip, { signal: controller.signal, onProgress })).rejects.toThrow('stopped');
  expect(copyDisk()).toEqual(before);

  failWrites(new RegExp(wedding.moments[0].tracks[1].sourceId), DISK_FULL);
  await expect(open(zip)).rejects.toThrow('storage is full');
  expect([copyDisk(), getWeddings()]).toEqual([before, []]);
});

test('on a paired device it fills in the audio, and is no edit', async () => {
  await openWith(wedding);
  expect(findEditedCopy(await read(zip))).toBeNull();
  await open(zip);
  expect(states()).toEqual(ALL_READY);
  expect(latestStamp(getWedding(wedding.id))).toBe(latestStamp(wedding));
  expect(await storedPathOf(wedding.moments[1].tracks[0])).toMatch(/^audio\//);
});

const withoutDeleted = (copy) =>
  JSON.parse(JSON.stringify({ ...withoutAudioStates(copy), tombstones: undefined }));

describe('a second opening', () => {
  let changed: Wedding;
  beforeEach(async () => {
    await open(zip);
    const [first, second] = wedding.moments;
    editWedding(wedding.id, removeMoment(second.id));
    editWedding(wedding.id, removeTrack(first.id, first.tracks[0].id));
    editWedding(wedding.id, addTracks(first.id, [aTrack()]));
    editWedding(wedding.id, updateMoment(first.id, { note: 'Mine' }));
    await recheckReadiness();
    changed = getWedding(wedding.id);
  });

  test('replaces the earlier copy after a backup, and wins on a paired device', async () => {
    expect(findEditedCopy(await read(zip))).toBe(changed);
    await open(zip, { replaces: true });
    expect(states()).toEqual(ALL_READY);
    expect(isSamePlan(mergeWeddings(changed, getWedding(wedding.id)), wedding)).toBe(true);
    expect(await findLatestBackup(wedding.id)).toMatchObject({
      trigger: 'preReplace',
      payload: withoutDeleted(changed),
    });
    expect(findEditedCopy(await read(zip))).toBeNull();
  });

  test('keeps the earlier copy when told to, or when its backup fails', async () => {
    await open(zip);
    failWrites(/^backups\//);
    await expect(open(zip, { replaces: true })).rejects.toThrow('Nothing was replaced');
    expect(getWeddings()).toEqual([changed]);
  });

  test('is taken back by Undo, with no moment twice', async () => {
    await open(zip, { replaces: true });
    await undoOrRedo(wedding.id, 'undo');
    expect(isSamePlan(getWedding(wedding.id), changed)).toBe(true);
    await undoOrRedo(wedding.id, 'undo');
    expect(getWedding(wedding.id).moments).toMatchObject([{ note: '' }]);
  });

  test('after a delete brings the wedding back under its own id', async () => {
    await deleteWedding(wedding.id);
    await saveNow();
    expect((await open(zip)).id).toBe(wedding.id);
    expect(states()).toEqual(ALL_READY);
  });
});

describe('a later version of the file', () => {
  const edited = (earlier, change) => stampChanges(earlier, change(earlier), new Date());
  const fileOf = (version) => withManifest((manifest) => (manifest.payload = version));

  test('updates a copy that has no edits of its own, with no question', async () => {
    const second = edited(wedding, removeMoment(wedding.moments[1].id));
    const third = edited(second, updateMoment(wedding.moments[0].id, { note: 'Third' }));
    for (const version of [wedding, second, third]) {
      expect(findEditedCopy(await read(fileOf(version)))).toBeNull();
      await open(fileOf(version));
    }
    expect(isSamePlan(getWedding(wedding.id), third)).toBe(true);
  });

  test('can be combined with the edits of this copy, whose sync stays on', async () => {
    await open(zip);
    const { id } = wedding.moments[0];
    editWedding(wedding.id, updateMoment(id, { note: 'Mine' }));
    const file = fileOf({
      ...edited(wedding, updateMoment(id, { fadeOutSec: 2 })),
      syncEnabled: false,
      times: undefined,
      updatedAt: new Date().toISOString(),
    });
    expect(findEditedCopy(await read(file))).toBe(getWedding(wedding.id));
    await open(file);
    expect(getWedding(wedding.id)).toMatchObject({
      syncEnabled: true,
      moments: [{ note: 'Mine', fadeOutSec: 2 }, {}],
    });
  });
});
