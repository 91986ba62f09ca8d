import { whenNotLive } from '../liveGate';
import { isSyncActive } from './syncState';

/** Awaited before each request and each change to a wedding. Rejects once the round should end. */
export type Turn = () => Promise<void>;

export class SyncStopped extends Error {}

export const turnWhile =
  (isRunning: () => boolean): Turn =>
  async () => {
    await whenNotLive();
    if (!isRunning() || !isSyncActive()) throw new SyncStopped();
  };
