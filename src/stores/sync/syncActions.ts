import type { SyncGroup } from '../../domain/api/api';
import { api, failureCodeOf } from '../../shared/services/api';
import { readServerCopy } from './serverCopies';
import { stopTracking, useSyncMetadata } from './syncState';
import { syncNow } from './watchSync';

export const setSyncOn = (isOn: boolean): void => useSyncMetadata.setState({ isOn });

export async function joinGroup(code: string): Promise<SyncGroup> {
  const group = await api.syncGroup.join(code);
  await syncNow();
  return group;
}

/** Tries a last sync first, so that the other devices get this one's edits. */
export async function leaveGroup(): Promise<SyncGroup> {
  await syncNow();
  return api.syncGroup.leave();
}

/** For a server that no longer knows this device: it registers again, unpaired, and sends its weddings. */
export async function startAgain(): Promise<void> {
  await api.install.forget();
  await syncNow();
}

async function isBehindServer(): Promise<boolean> {
  const { weddings } = await api.weddings.revisions();
  for (const [id, revision] of Object.entries(weddings))
    if ((await readServerCopy(id))?.revision !== revision) return true;
  return false;
}

/**
 * Tries a last sync, erases this group's weddings from the server, and turns sync off. Unless forced, it erases
 * nothing and resolves false if the server holds edits that this device lacks, since they may exist nowhere else.
 */
export async function removeFromServer({ force = false } = {}): Promise<boolean> {
  await syncNow();
  const { isOn, agreed } = useSyncMetadata.getState();
  try {
    if (!force && (await isBehindServer())) return false;
    setSyncOn(false);
    await api.syncGroup.erase();
  } catch (error) {
    // `unknown_install` means that another device has already erased the group.
    if (failureCodeOf(error) !== 'unknown_install') {
      setSyncOn(isOn);
      throw error;
    }
  }
  await api.install.forget();
  await Promise.all(Object.keys(agreed).map(stopTracking));
  useSyncMetadata.setState(useSyncMetadata.getInitialState());
  return true;
}
