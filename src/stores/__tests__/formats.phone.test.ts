import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { decodeBackup } from '../../domain/backups';
import { readIndex } from '../backups/backupFiles';
import { findLatestBackup } from '../backups/restore';
import { useEntitlement } from '../billing/entitlementStore';
import { useSettings } from '../persistence/settingsStore';
import { useStorageHealth } from '../persistence/storageHealth';
import { getWeddings } from '../weddings/weddingsStore';
import { reopen } from './support/device';

// These files stand for what users already have. Never edit them: a new format gets new ones.
const fixture = (name: string) => readFileSync(join(__dirname, 'fixtures', name), 'utf8');
const device = JSON.parse(fixture('device-v1.json'));
const { format: _format, version: _version, ...backup } = JSON.parse(fixture('backup-v1.json'));

test('a version 1 device store opens whole', async () => {
  await reopen({
    values: Object.fromEntries(
      Object.entries(device.asyncStorage).map(([key, value]) => [key, JSON.stringify(value)]),
    ),
    files: new Map(
      Object.entries<string>(device.files).map(([path, name]) => [path, Buffer.from(fixture(name))]),
    ),
  });
  const stored = (key: string) => device.asyncStorage[key].data;
  expect(useStorageHealth.getState().unreadable).toEqual({});
  expect(useSettings.getState()).toMatchObject(stored('settings'));
  expect(useEntitlement.getState()).toMatchObject(stored('entitlement'));
  expect(getWeddings()).toMatchObject([stored(`wedding:${backup.weddingId}`)]);
  expect(await readIndex(backup.weddingId)).toMatchObject(stored(`backups:${backup.weddingId}`));
  expect(await findLatestBackup(backup.weddingId)).toMatchObject(backup);
});

test('a version 1 backup file opens whole', () => {
  expect(decodeBackup(fixture('backup-v1.json'))).toMatchObject({ ok: true, value: backup });
});
