import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { allTracks } from '../../domain/wedding/records';
import { decodeBackup } from '../../domain/backups/backups';
import { readIndex } from '../persistence/backupFiles';
import { findLatestBackup } from '../backups/restore';
import { useEntitlement } from '../billing/entitlementStore';
import { useSettings } from '../persistence/settingsStore';
import { useStorageHealth } from '../persistence/storageHealth';
import { readServerCopy } from '../sync/serverCopies';
import { useSyncMetadata } from '../sync/syncState';
import { getWeddings } from '../weddings/weddingsStore';
import { reopen } from './support/device';

// These files stand for what users already have. Never edit them: a new format gets new ones.
const fixture = (name: string) => readFileSync(join(__dirname, 'fixtures', name), 'utf8');

/** Opens the app on one version's device, and returns what that holds under a key. */
async function openDevice(version: number) {
  const { asyncStorage, files } = JSON.parse(fixture(`device-v${version}.json`));
  await reopen({
    values: Object.fromEntries(
      Object.entries(asyncStorage).map(([key, value]) => [key, JSON.stringify(value)]),
    ),
    files: new Map(Object.entries<string>(files).map(([path, name]) => [path, Buffer.from(fixture(name))])),
  });
  return (key: string) => asyncStorage[key].data;
}

/** The fields that the records no longer hold. A device keeps the last two by audio, and no backup needs any. */
const [RETIRED, BY_AUDIO] = [
  ['editedAt', 'localVersion', 'audio'],
  ['offlineState', 'sound'],
];
const without = (fields: string[], data: unknown) =>
  JSON.parse(JSON.stringify(data), (key, value) => (fields.includes(key) ? undefined : value));

describe.each([1, 2, 3])('version %i', (version) => {
  const backupText = fixture(`backup-v${version}.json`);
  const {
    format: _format,
    version: _version,
    ...backup
  } = without([...RETIRED, ...BY_AUDIO], JSON.parse(backupText));

  test('a device store opens whole', async () => {
    const stored = await openDevice(version);
    expect(useStorageHealth.getState().unreadable).toEqual({});
    expect(useSettings.getState()).toMatchObject(stored('settings'));
    expect(useEntitlement.getState()).toMatchObject(stored('entitlement'));
    expect(getWeddings()).toMatchObject([without(RETIRED, stored(`wedding:${backup.weddingId}`))]);
    expect(allTracks(getWeddings()[0]).map(({ offlineState }) => offlineState)).toEqual([
      'ready',
      'needsDownload',
      'unauthorised',
    ]);
    expect(await readIndex(backup.weddingId)).toMatchObject(stored(`backups:${backup.weddingId}`));
    expect(await findLatestBackup(backup.weddingId)).toMatchObject(backup);
  });

  test('a backup file opens whole', () => {
    expect(decodeBackup(backupText)).toMatchObject({ ok: true, value: backup });
  });
});

test('what sync keeps in version 2 opens whole', async () => {
  const stored = await openDevice(2);
  const { data } = JSON.parse(fixture('server-copy-v2.json'));
  expect(useSyncMetadata.getState()).toMatchObject(stored('sync'));
  expect(await readServerCopy(data.wedding.id)).toMatchObject(without([...RETIRED, ...BY_AUDIO], data));
});
