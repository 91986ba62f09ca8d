import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { create } from 'zustand';
import { commonText } from '../../i18n/common';
import { liveText } from '../../i18n/live';
import { rulesText } from '../../i18n/rules';
import type { Excerpt } from '../../playback/excerpts';
import { MomentPlayer } from '../../playback/momentPlayer';
import { audioLatency, audioOutput } from '../../music/output';
import { reportFailure } from '../../shared/services/crash-reports';
import { keepAwake } from '../../shared/services/keep-awake';
import { showToast } from '../../shared/services/toast';
import { useIsLive, yieldToLiveTab } from '../liveGate';

/** Fine enough for a playhead, and far coarser than the engine's ticks. */
const PLAYHEAD_STEP_MS = 250;
/** The same step as a trim, since a trim can be set from this position. */
const PLACE_STEP_MS = 100;
const STOP_RAMP_MS = 300;

interface PreviewState {
  /** The name given to the preview that is playing. */
  playing: string | null;
  /** From the start of the moment. */
  playheadMs: number | null;
  /** The track that sounds, and the time in its file. Both stay where the last preview stopped. */
  trackId: string | null;
  fileMs: number;
}

const usePreviewState = create<PreviewState>(() => ({
  playing: null,
  playheadMs: null,
  trackId: null,
  fileMs: 0,
}));
let endPreview: (() => void) | null = null;
let previewCount = 0;
/** Counts the playing preview and any that are still fading out. */
let playersOpen = 0;

const floorTo = (ms: number, stepMs: number): number => Math.floor(ms / stepMs) * stepMs;

export function stopPreview(): void {
  const end = endPreview;
  endPreview = null;
  end?.();
  usePreviewState.setState({ playing: null, playheadMs: null });
}

function showProgress(player: MomentPlayer): void {
  const progress = player.progress();
  if (!progress) return;
  const shown = usePreviewState.getState();
  const playheadMs = floorTo(progress.momentMs, PLAYHEAD_STEP_MS);
  const fileMs = floorTo(progress.fileMs, PLACE_STEP_MS);
  if (playheadMs !== shown.playheadMs || fileMs !== shown.fileMs)
    usePreviewState.setState({ playheadMs, fileMs, trackId: progress.track.id });
}

function startPreview(name: string, { moment, from, fade }: Excerpt): void {
  stopPreview();
  if (moment.tracks.length === 0) return;
  const fadeAtMs = (from ? from.startMs + from.offsetMs : 0) + (fade?.afterMs ?? Infinity);
  const player: MomentPlayer = new MomentPlayer(moment, from, audioOutput, audioLatency, {
    onProgress() {
      showProgress(player);
      if (fade && !player.fade && (player.progress()?.momentMs ?? 0) >= fadeAtMs)
        player.fadeOut(fade.lengthMs);
    },
    onTrackFailed({ title, offlineState }, error) {
      reportFailure('audio', error);
      const advice = offlineState === 'needsDownload' ? ` ${rulesText.downloadToPlay}` : '';
      showToast(rulesText.cannotPlay([title]) + advice, 'error');
    },
    onInterrupted: () => cutOff(commonText.previewStopped),
    onEnd: stopPreview,
  });
  function cutOff(reason: string): void {
    player.dispose();
    stopPreview();
    showToast(reason, 'warning');
  }
  const stopYielding = yieldToLiveTab(() => cutOff(liveText.elsewhere.title));
  const allowSleep = keepAwake(`preview-${++previewCount}`);
  playersOpen += 1;
  endPreview = () => {
    stopYielding();
    player.stop(STOP_RAMP_MS, () => {
      playersOpen -= 1;
      allowSleep();
      // By now the output may be another preview's, or Live Mode's.
      if (playersOpen === 0 && !useIsLive.getState()) audioOutput.close();
    });
  };
  usePreviewState.setState({ playing: name });
  showProgress(player);
  player.play();
}

function togglePreview(name: string, excerpt: Excerpt | null): void {
  if (excerpt && usePreviewState.getState().playing !== name) startPreview(name, excerpt);
  else stopPreview();
}

interface Preview {
  playing: string | null;
  /** Plays an excerpt (see `playback/excerpts`) under a name, in place of whatever plays. */
  play(name: string, excerpt: Excerpt): void;
  /** The same, but stops it if that one is playing. */
  toggle(name: string, excerpt: Excerpt | null): void;
  stop(): void;
}

let controlsOnScreen = 0;

/**
 * One preview at a time, through the same engine as Live Mode. It stops when the screen is left, or when no control
 * for it remains. A rotation may draw the controls anew, and it plays on through that.
 */
export function usePreview(): Preview {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      controlsOnScreen += 1;
      return () => {
        controlsOnScreen -= 1;
        if (!navigation.isFocused()) stopPreview();
        else queueMicrotask(() => controlsOnScreen === 0 && stopPreview());
      };
    }, [navigation]),
  );
  return {
    playing: usePreviewState((state) => state.playing),
    play: startPreview,
    toggle: togglePreview,
    stop: stopPreview,
  };
}

/** Stops the preview when any of `values` changes, since it would go on playing the music as it was before the edit. */
export function useStopPreviewOnChange(...values: unknown[]): void {
  const navigation = useNavigation();
  const before = useRef(values);
  useEffect(() => {
    const hasChanged = values.some((value, index) => value !== before.current[index]);
    if (hasChanged && navigation.isFocused()) stopPreview();
    before.current = values;
  });
}

/** Changes four times a second, so only the playhead itself should use it. */
export const usePreviewPlayheadMs = (): number | null => usePreviewState((state) => state.playheadMs);

const fileMsOf = (state: PreviewState, trackId: string): number | null =>
  state.trackId === trackId ? state.fileMs : null;

/** Where in a track's file a preview is, or last stopped. Null unless the last sound was this track's. */
export const previewFileMs = (trackId: string): number | null =>
  fileMsOf(usePreviewState.getState(), trackId);

/** The same, changing ten times a second. */
export const usePreviewFileMs = (trackId: string): number | null =>
  usePreviewState((state) => fileMsOf(state, trackId));

export const useWasPreviewed = (trackId: string): boolean =>
  usePreviewState((state) => state.trackId === trackId);
