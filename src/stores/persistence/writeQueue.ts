import { tabs } from '../../shared/services/tabs';
import { isUnreadable, useStorageHealth } from './storageHealth';

const RETRY_MS = 5000;

/** Brings one key up to date with what is in memory. */
type Write = () => Promise<void>;

/** The latest write of each key, until it has succeeded. */
const waiting = new Map<string, Write>();
const running = new Map<string, Promise<void>>();
const failed = new Set<string>();

function showFailures(): void {
  const hasFailedWrite = failed.size > 0;
  if (hasFailedWrite !== useStorageHealth.getState().hasFailedWrite)
    useStorageHealth.setState({ hasFailedWrite });
}

async function drain(key: string): Promise<void> {
  // Lets the edits of one tap share a write.
  await Promise.resolve();
  for (let write = waiting.get(key); write && !isUnreadable(key); write = waiting.get(key)) {
    try {
      await write();
      tabs.announce(key);
      failed.delete(key);
      if (waiting.get(key) === write && !isUnreadable(key)) waiting.delete(key);
    } catch {
      if (waiting.get(key) !== write) continue;
      failed.add(key);
      break;
    }
  }
  running.delete(key);
  showFailures();
}

function start(key: string): void {
  if (!running.has(key)) running.set(key, drain(key));
}

/** A key's writes run one at a time, the latest wins, and one that fails is kept and tried again. */
export function queueWrite(key: string, write: Write): void {
  waiting.set(key, () => write());
  start(key);
}

export const isWaiting = (key: string): boolean => waiting.has(key);

/**
 * Tries every pending write now. True if none failed. Writes to an unreadable key stay pending, and do not count as
 * failures.
 */
export async function saveNow(): Promise<boolean> {
  for (const key of waiting.keys()) start(key);
  await Promise.all(running.values());
  return failed.size === 0;
}

/** Drops pending writes for keys that are about to be loaded from storage. */
export function forgetWrites(matches: (key: string) => boolean): void {
  for (const key of [...waiting.keys()].filter(matches)) {
    waiting.delete(key);
    failed.delete(key);
  }
  showFailures();
}

/** While a write is failing, keeps trying it and keeps a browser tab from closing unasked. */
export function retryFailedWrites(): () => void {
  let stopRetrying: (() => void) | undefined;
  function follow(): void {
    stopRetrying?.();
    stopRetrying = undefined;
    if (!useStorageHealth.getState().hasFailedWrite) return;
    const timer = setInterval(() => void saveNow(), RETRY_MS);
    const stopAsking = tabs.askBeforeClosing();
    stopRetrying = () => {
      clearInterval(timer);
      stopAsking();
    };
  }
  follow();
  const stopFollowing = useStorageHealth.subscribe(follow);
  return () => {
    stopFollowing();
    stopRetrying?.();
  };
}
