import { create } from 'zustand';
import type { Wedding } from '../../domain/wedding/schemas';
import { audioLatency, audioOutput } from '../../music/output';
import { startingAt } from '../../playback/liveHistory';
import type { Bookmark } from '../../playback/liveHistory';
import { LiveSession } from '../../playback/liveSession';
import type { LiveOptions } from '../../playback/liveSession';
import type { LiveState } from '../../playback/liveState';
import { reportFailure } from '../../shared/services/crash-reports';
import { keepAwake } from '../../shared/services/keep-awake';
import { hideToast } from '../../shared/services/toast';
import { stopPreview } from '../music/previewStore';
import { useSettings } from '../persistence/settingsStore';
import { getWedding } from '../weddings/weddingsStore';
import { useIsLive } from '../liveGate';
import { claimLiveTab } from './liveTabs';
import type { TabClaim } from './liveTabs';
import { loadSavedLive, recentLive, resaveLive, savedBookmark, saveLive } from './savedLive';

export interface Live {
  /** As it was on going live. Later edits and syncs do not reach it. */
  wedding: Wedding;
  session: LiveSession;
  state: LiveState;
}

interface LiveStore {
  live: Live | null;
  /** Another browser tab runs Live Mode. */
  isElsewhere: boolean;
}

export const useLive = create<LiveStore>(() => ({ live: null, isElsewhere: false }));

let allowSleep: (() => void) | null = null;
let claim: TabClaim | null = null;

function endSession(): void {
  allowSleep?.();
  claim?.release();
  allowSleep = claim = null;
  useLive.getState().live?.session.dispose();
}

export function closeLive(): void {
  endSession();
  useLive.setState({ live: null, isElsewhere: false });
  useIsLive.setState(false, true);
}

type Opening = Pick<LiveOptions, 'wedding' | 'from' | 'isRehearsal' | 'onChange' | 'onLeft'>;

function openSession({ onChange, ...opening }: Opening): void {
  stopPreview();
  hideToast();
  allowSleep = keepAwake('live');
  const session = new LiveSession({
    ...opening,
    askBeforeFading: useSettings.getState().askBeforeFading,
    output: audioOutput,
    latency: audioLatency,
    onChange: (state, bookmark) => {
      useLive.setState(({ live }) => ({ live: live && { ...live, state } }));
      onChange(state, bookmark);
    },
    onFailure: (error) => reportFailure('audio', error),
  });
  useLive.setState({ live: { wedding: opening.wedding, session, state: session.state }, isElsewhere: false });
  useIsLive.setState(true, true);
}

export function startLive(wedding: Wedding, from: Bookmark): void {
  if (useLive.getState().live) return;
  const isElsewhere = (): boolean => useLive.getState().isElsewhere;
  let savedAs = '';
  openSession({
    wedding,
    from,
    isRehearsal: false,
    onChange: ({ phase, dialog }, bookmark) => {
      if (claim && isElsewhere()) return;
      if (phase === 'playing' || dialog) claim?.take();
      if (savedAs !== JSON.stringify(bookmark)) saveLive(wedding, bookmark);
      savedAs = JSON.stringify(bookmark);
    },
    onLeft: () => {
      if (!isElsewhere()) {
        resaveLive({ hasExited: true });
        return closeLive();
      }
      endSession();
      useLive.setState({ live: null });
    },
  });
  claim = claimLiveTab({
    onLost: () => {
      useLive.setState({ isElsewhere: true });
      useLive.getState().live?.session.leave();
    },
    onKept: resaveLive,
  });
}

/** The same screen and engine as Live Mode, with nothing saved. */
export function startRehearsal(wedding: Wedding, momentIndex: number): void {
  if (useLive.getState().live) return;
  const from = startingAt(momentIndex);
  openSession({ wedding, from, isRehearsal: true, onChange: () => undefined, onLeft: closeLive });
}

function openSaved(): void {
  const wedding = getWedding(recentLive()?.weddingId ?? '');
  const bookmark = wedding && savedBookmark(wedding);
  if (bookmark) startLive(wedding, bookmark);
}

/**
 * At launch: goes back into a Live Mode that the app was killed in, paused where it was. One that is still running
 * is left alone, since Android can rebuild the screens around music that never stopped.
 */
export function reopenLive(): void {
  if (!recentLive()?.hasExited) openSaved();
}

/** Moves Live Mode from another tab to this one, paused where that one has got to. */
export async function takeOverLive(): Promise<void> {
  await loadSavedLive();
  if (!useLive.getState().isElsewhere) return;
  endSession();
  useLive.setState({ live: null });
  openSaved();
  if (claim) claim.take();
  else closeLive();
}
