import type { SyncGroup } from '../../domain/api/api';
import { api, failureCodeOf } from '../../shared/services/api';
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

/** Tries a last sync, erases this group's weddings from the server, and turns sync off. */
export async function removeFromServer(): Promise<void> {
  await syncNow();
  const { isOn, agreed } = useSyncMetadata.getState();
  setSyncOn(false);
  try {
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
}
