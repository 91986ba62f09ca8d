import AsyncStorage from '@react-native-async-storage/async-storage';
import { encodeEnvelope } from '../../../domain/formats/storedFormat';
import { localFiles } from '../../../shared/services/files/localFileStore';
import { loadEntitlement } from '../../billing/entitlementStore';
import { loadSettings } from '../../persistence/settingsStore';
import { loadSyncMetadata } from '../../sync/syncState';
import { loadWeddings } from '../../weddings/weddingsStore';

export const DISK_FULL = new Error('ENOSPC: no space left on device');

const asyncStorage = { ...AsyncStorage };
const files = { ...localFiles };

/** Everything that survives the app being killed. */
export interface Disk {
  values: Record<string, string>;
  files: Map<string, Uint8Array>;
}

export const copyDisk = (): Disk => ({
  values: {
    ...(AsyncStorage as unknown as { __INTERNAL_MOCK_STORAGE__: Disk['values'] }).__INTERNAL_MOCK_STORAGE__,
  },
  files: new Map(localFiles.stored),
});

/** Calls `hook` before every change to storage. What it throws fails that change. */
export function beforeEachWrite(hook: (target: string, kind: string) => void): void {
  for (const [store, real, methods] of [
    [AsyncStorage, asyncStorage, ['setItem', 'removeItem']],
    [localFiles, files, ['write', 'copyIn', 'remove']],
  ] as const) {
    for (const method of methods) {
      const hooked = async (target: string, ...rest: unknown[]) => {
        hook(target, method);
        return Reflect.get(real, method)(target, ...rest);
      };
      Reflect.set(store, method, hooked);
    }
  }
}

export const mendStorage = () => beforeEachWrite(() => undefined);

export function failWrites(targets = /./, error = new Error('I/O error')): void {
  beforeEachWrite((target) => {
    if (targets.test(target)) throw error;
  });
}

/** Loads the stores as a new launch does, on working storage that holds `disk`. */
export async function reopen(disk: Disk = copyDisk()): Promise<void> {
  mendStorage();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(disk.values));
  localFiles.stored.clear();
  disk.files.forEach((bytes, path) => localFiles.stored.set(path, bytes));
  await Promise.all([loadSettings(), loadEntitlement(), loadSyncMetadata(), loadWeddings()]);
}

/** A device that holds only these weddings. */
export const openWith = (...weddings: { id: string }[]) =>
  reopen({
    values: Object.fromEntries(weddings.map((wedding) => [`wedding:${wedding.id}`, encodeEnvelope(wedding)])),
    files: new Map(),
  });
