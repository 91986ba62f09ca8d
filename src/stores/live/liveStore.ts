import { z } from 'zod';
import { create } from 'zustand';
import { idSchema } from '../../domain/schemas';
import type { Wedding } from '../../domain/schemas';
import { LiveSession } from '../../playback/liveSession';
import type { Bookmark } from '../../playback/liveSession';
import type { LiveState } from '../../playback/liveState';
import { audioLatency, audioOutput } from '../../music/output';
import { reportFailure } from '../../shared/services/crash-reports';
import { keepAwake } from '../../shared/services/keep-awake';
import { useIsLive } from './liveGate';
import { stopPreview } from '../music/previewStore';
import { useSettings } from '../persistence/settingsStore';
import { persistStore } from '../persistence/storage';
import { getWedding } from '../weddings/weddingsStore';

const REOPEN_WITHIN_MS = 12 * 60 * 60 * 1000;

export interface Live {
  /** As it was on going live. Later edits and syncs do not reach it. */
  wedding: Wedding;
  session: LiveSession;
  state: LiveState;
}

export const useLive = create<{ live: Live | null }>(() => ({ live: null }));

const placeSchema = z.object({
  trackId: idSchema,
  startMs: z.number(),
  joinInMs: z.number(),
  isRepeat: z.boolean(),
  offsetMs: z.number(),
});
const savedSchema = z.object({
  saved: z
    .object({
      weddingId: idSchema,
      momentId: idSchema.nullable(),
      place: placeSchema.nullable(),
      at: z.number(),
    })
    .nullable(),
});
const savedLive = create<z.infer<typeof savedSchema>>(() => ({ saved: null }));

export const loadSavedLive = persistStore('live', savedLive, savedSchema);

let allowSleep: (() => void) | null = null;

export function closeLive(): void {
  allowSleep?.();
  allowSleep = null;
  useLive.getState().live?.session.dispose();
  useLive.setState({ live: null });
  useIsLive.setState(false, true);
}

export function startLive(wedding: Wedding, from: Bookmark | null = null): void {
  if (useLive.getState().live) return;
  stopPreview();
  allowSleep = keepAwake('live');
  const session = new LiveSession({
    wedding,
    from,
    askBeforeFading: useSettings.getState().askBeforeFading,
    output: audioOutput,
    latency: audioLatency,
    onChange: (state, { momentIndex, place }) => {
      useLive.setState(({ live }) => ({ live: live && { ...live, state } }));
      const momentId = wedding.moments[momentIndex]?.id ?? null;
      savedLive.setState({ saved: { weddingId: wedding.id, momentId, place, at: Date.now() } });
    },
    onFailure: (error) => reportFailure('audio', error),
    onLeft: () => {
      savedLive.setState({ saved: null });
      closeLive();
    },
  });
  useLive.setState({ live: { wedding, session, state: session.state } });
  useIsLive.setState(true, true);
}

/**
 * At launch: goes back into a Live Mode that the app was killed in, paused where it was. One that is still running
 * is left alone, since Android can rebuild the screens around music that never stopped.
 */
export function reopenLive(): void {
  const { saved } = savedLive.getState();
  const wedding = saved && Date.now() - saved.at < REOPEN_WITHIN_MS && getWedding(saved.weddingId);
  if (!wedding) return;
  const index = wedding.moments.findIndex((moment) => moment.id === saved.momentId);
  const momentIndex = saved.momentId === null ? wedding.moments.length : Math.max(0, index);
  startLive(wedding, { momentIndex, place: index < 0 ? null : saved.place });
}
