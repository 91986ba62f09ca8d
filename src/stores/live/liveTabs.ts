import { tabs } from '../../shared/services/tabs';
import { LIVE_NEWS } from '../liveGate';

const { asking, opened, runsHere, steppedAside, taken } = LIVE_NEWS;

interface Listener {
  /** Live Mode belongs to another tab. */
  onLost(): void;
  /** A tab that has stepped aside may have saved over this one's place. */
  onKept(): void;
}

export interface TabClaim {
  /** Makes this tab the one that runs Live Mode, whatever the others say. */
  take(): void;
  release(): void;
}

/**
 * Keeps Live Mode to one browser tab. A tab that has just opened it gives way to any that answers, until its own
 * first press. No step waits on a timer, so a busy tab never loses its music and a frozen one never blocks another.
 */
export function claimLiveTab(listener: Listener): TabClaim {
  let isTaken = false;
  const release = tabs.listen((news) => {
    if (news === opened || news === asking) tabs.announce(runsHere);
    if (news === steppedAside) listener.onKept();
    if (news !== taken && (news !== runsHere || isTaken)) return;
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
