import type { SyncGroup } from '../../domain/api';
import { api } from '../../shared/services/api';
import { distrustLedger, useLedger } from './syncState';
import { syncNow } from './watchSync';

/** Turning sync on compares everything afresh, which also repairs a server that has lost data. */
export function setSyncOn(isOn: boolean): void {
  if (isOn) distrustLedger();
  useLedger.setState({ isOn });
}

export async function joinGroup(code: string): Promise<SyncGroup> {
  const group = await api.syncGroup.join(code);
  await syncNow();
  return group;
}

/** The other devices get this one's last edits before it goes. */
export async function leaveGroup(): Promise<SyncGroup> {
  await syncNow();
  return api.syncGroup.leave();
}

/** For a server that no longer knows this device: it registers again, unpaired, and sends its weddings. */
export async function startAgain(): Promise<void> {
  await api.install.forget();
  await syncNow();
}
