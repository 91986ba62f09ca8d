import { create } from 'zustand';

export const useIsLive = create<boolean>(() => false);

/** Resolves at once, or on leaving Live Mode. Background work awaits it, so nothing disturbs a ceremony. */
export function whenNotLive(): Promise<void> {
  return new Promise((resolve) => {
    if (!useIsLive.getState()) return resolve();
    const stopWaiting = useIsLive.subscribe(() => {
      stopWaiting();
      resolve();
    });
  });
}
