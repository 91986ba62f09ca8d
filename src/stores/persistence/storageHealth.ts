import { create } from 'zustand';
import type { Unreadable } from '../../domain/formats/storedFormat';

interface StorageHealth {
  /** Why each key's contents could not be read. Such a key is never written to. */
  unreadable: Record<string, Unreadable>;
  hasFailedWrite: boolean;
  hasFailedBackup: boolean;
  /** Storage could not be read at launch, so the app has not started. */
  hasFailedLoad: boolean;
}

export const useStorageHealth = create<StorageHealth>(() => ({
  unreadable: {},
  hasFailedWrite: false,
  hasFailedBackup: false,
  hasFailedLoad: false,
}));

export const isUnreadable = (key: string): boolean => key in useStorageHealth.getState().unreadable;

export function markUnreadable(key: string, reason: Unreadable): void {
  useStorageHealth.setState(({ unreadable }) => ({ unreadable: { ...unreadable, [key]: reason } }));
}

export function clearUnreadable(matches: (key: string) => boolean): void {
  const entries = Object.entries(useStorageHealth.getState().unreadable);
  const left = entries.filter(([key]) => !matches(key));
  if (left.length < entries.length) useStorageHealth.setState({ unreadable: Object.fromEntries(left) });
}
