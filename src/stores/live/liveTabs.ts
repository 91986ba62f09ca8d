import { tabs } from '../../shared/services/tabs';
import { LIVE_MESSAGES } from '../liveGate';

const { asking, opened, runsHere, steppedAside, taken } = LIVE_MESSAGES;

interface Listener {
  /** Live Mode belongs to another tab. */
  onLost(): void;
  /** Another tab has given way to this one. It may have overwritten the saved run, so save again. */
  onKept(): void;
}

export interface TabClaim {
  /** Makes this tab the one that runs Live Mode, whatever the others say. */
  take(): void;
  release(): void;
}

/**
 * Keeps Live Mode to one browser tab. A tab that has just opened it gives way to any other that runs it, until
 * `take` is called. There are no timeouts, so a busy tab never loses its music and a frozen one never blocks
 * another.
 */
export function claimLiveTab(listener: Listener): TabClaim {
  let isTaken = false;
  const release = tabs.listen((message) => {
    if (message === opened || message === asking) tabs.announce(runsHere);
    if (message === steppedAside) listener.onKept();
    if (message !== taken && (message !== runsHere || isTaken)) return;
    release();
    listener.onLost();
    tabs.announce(steppedAside);
  });
  tabs.announce(opened);
  return {
    take() {
      if (!isTaken) tabs.announce(taken);
      isTaken = true;
    },
    release,
  };
}
