import { create } from 'zustand';
import type { Wedding } from '../../domain/wedding/schemas';
import { audioLatency, audioOutput } from '../../music/output';
import { freshStart, type History } from '../../playback/live/history';
import { LiveSession } from '../../playback/live/session';
import type { LiveOptions } from '../../playback/live/session';
import type { LiveState } from '../../playback/live/state';
import { reportFailure } from '../../shared/services/crash-reports';
import { keepAwake } from '../../shared/services/keep-awake';
import { tabs } from '../../shared/services/tabs';
import { hideToast } from '../../shared/services/toast';
import { stopPreview } from '../music/previewStore';
import { useSettings } from '../persistence/settingsStore';
import { getWedding } from '../weddings/weddingsStore';
import { useIsLive, yieldToLiveTab } from '../liveGate';
import { claimLiveTab } from './liveTabs';
import type { TabClaim } from './liveTabs';
import { interruptedWeddingId, loadSavedLive, SAVED_LIVE_KEY, savedHistory, saveLive } from './savedLive';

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
  /** The system will not keep the screen on. */
  mayLock: boolean;
}

export const useLive = create<LiveStore>(() => ({ live: null, isElsewhere: false, mayLock: false }));

/** Run when the open session ends. */
const cleanUps: (() => void)[] = [];
let claim: TabClaim | null = null;

const isElsewhere = (): boolean => useLive.getState().isElsewhere;

function endSession(): void {
  cleanUps.splice(0).forEach((cleanUp) => cleanUp());
  claim?.release();
  claim = null;
  useLive.getState().live?.session.dispose();
  useLive.setState({ live: null });
}

export function closeLive(): void {
  endSession();
  useLive.setState({ isElsewhere: false });
  useIsLive.setState(false, true);
}

function stepAside(): void {
  useLive.setState({ isElsewhere: true });
  useLive.getState().live?.session.leave();
}

type Opening = Pick<LiveOptions, 'wedding' | 'from' | 'isRehearsal'> & Partial<Pick<LiveOptions, 'onChange'>>;

function openSession({ onChange, ...opening }: Opening): void {
  stopPreview();
  hideToast();
  cleanUps.push(keepAwake('live', (mayLock) => useLive.setState({ mayLock })));
  const session = new LiveSession({
    ...opening,
    askBeforeFading: useSettings.getState().askBeforeFading,
    output: audioOutput,
    latency: audioLatency,
    onChange: (state, bookmark) => {
      useLive.setState(({ live }) => ({ live: live && { ...live, state } }));
      onChange?.(state, bookmark);
    },
    onFailure: (error) => reportFailure('audio', error),
    onLeft: () => (isElsewhere() ? endSession() : closeLive()),
  });
  useLive.setState({ live: { wedding: opening.wedding, session, state: session.state }, isElsewhere: false });
  useIsLive.setState(true, true);
}

export function startLive(wedding: Wedding, from: History): void {
  if (useLive.getState().live) return;
  let saved = { bookmark: from, hasExited: false };
  const save = (): void => saveLive(wedding, saved.bookmark, saved.hasExited);
  save();
  openSession({
    wedding,
    from,
    isRehearsal: false,
    onChange: ({ phase, dialog }, bookmark) => {
      if (isElsewhere()) return;
      if (phase === 'playing' || dialog) claim?.take();
      if (bookmark === saved.bookmark && phase !== 'leaving') return;
      saved = { bookmark, hasExited: phase === 'leaving' };
      save();
    },
  });
  cleanUps.push(tabs.askBeforeClosing());
  claim = claimLiveTab({ onLost: stepAside, onKept: save });
}

/** The same screen and engine as Live Mode, with nothing saved. */
export function startRehearsal(wedding: Wedding, momentIndex: number): void {
  if (useLive.getState().live) return;
  openSession({ wedding, from: freshStart(wedding.moments, momentIndex), isRehearsal: true });
  cleanUps.push(yieldToLiveTab(stepAside));
}

/**
 * At launch, reopens Live Mode, paused, if the app was killed in it. A session that is still running is left
 * alone: Android can recreate the screens while the music plays on.
 */
export function reopenLive(): void {
  const wedding = getWedding(interruptedWeddingId() ?? '');
  const history = wedding && savedHistory(wedding);
  if (history) startLive(wedding, history);
}

/** Moves Live Mode from another tab to this one, paused where that one has got to. */
export async function takeOverLive(): Promise<void> {
  await loadSavedLive();
  if (!isElsewhere()) return;
  endSession();
  reopenLive();
  if (claim) claim.take();
  else closeLive();
}

/** Reloads the saved run when another tab writes it, so that this tab's "Carry on from…" stays up to date. */
export const followSavedLive = (): (() => void) =>
  tabs.listen((key) => key === SAVED_LIVE_KEY && !claim && void loadSavedLive());
