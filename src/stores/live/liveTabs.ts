import { tabs } from '../../shared/services/tabs';

const OPENED = 'live-mode/opened';
const RUNS_HERE = 'live-mode/runs-here';
const STEPPED_ASIDE = 'live-mode/stepped-aside';
const TAKEN = 'live-mode/taken';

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
    if (news === OPENED) tabs.announce(RUNS_HERE);
    if (news === STEPPED_ASIDE) listener.onKept();
    if (news !== TAKEN && (news !== RUNS_HERE || isTaken)) return;
    release();
    listener.onLost();
    tabs.announce(STEPPED_ASIDE);
  });
  tabs.announce(OPENED);
  return {
    take() {
      if (!isTaken) tabs.announce(TAKEN);
      isTaken = true;
    },
    release,
  };
}
