import { create } from 'zustand';
import { tabs } from '../shared/services/tabs';

/** The messages that browser tabs send each other about Live Mode. */
export const LIVE_MESSAGES = {
  asking: 'live-mode/asking',
  opened: 'live-mode/opened',
  runsHere: 'live-mode/runs-here',
  steppedAside: 'live-mode/stepped-aside',
  taken: 'live-mode/taken',
};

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

/** For a rehearsal or a preview: calls back if another browser tab runs Live Mode, until the returned function is called. */
export function yieldToLiveTab(onLiveElsewhere: () => void): () => void {
  const stop = tabs.listen((message) => {
    if (message !== LIVE_MESSAGES.runsHere && message !== LIVE_MESSAGES.opened) return;
    stop();
    onLiveElsewhere();
  });
  tabs.announce(LIVE_MESSAGES.asking);
  return stop;
}
