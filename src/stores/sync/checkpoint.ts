import { whenNotLive } from '../liveGate';
import { isSyncActive } from './syncState';

/**
 * Awaited before each request and each change to a wedding. It waits during Live Mode, and rejects once sync has
 * stopped.
 */
export type SyncCheckpoint = () => Promise<void>;

export class SyncStopped extends Error {}

export const createSyncCheckpoint =
  (isRunning: () => boolean): SyncCheckpoint =>
  async () => {
    await whenNotLive();
    if (!isRunning() || !isSyncActive()) throw new SyncStopped();
  };
