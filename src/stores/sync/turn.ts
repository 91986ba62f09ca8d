import { whenNotLive } from '../liveGate';
import { isSyncActive } from './syncState';

/**
 * Awaited before each request and each change to a wedding. It waits during Live Mode, and rejects once sync has
 * stopped.
 */
export type Turn = () => Promise<void>;

export class SyncStopped extends Error {}

export const turnWhile =
  (isRunning: () => boolean): Turn =>
  async () => {
    await whenNotLive();
    if (!isRunning() || !isSyncActive()) throw new SyncStopped();
  };
