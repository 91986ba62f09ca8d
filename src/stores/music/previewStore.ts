import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { create } from 'zustand';
import { rulesText } from '../../i18n/rules';
import type { Excerpt } from '../../playback/excerpts';
import { MomentPlayer } from '../../playback/momentPlayer';
import { audioLatency, audioOutput } from '../../music/output';
import { reportFailure } from '../../shared/services/crash-reports';
import { keepAwake } from '../../shared/services/keep-awake';
import { showToast } from '../../shared/services/toast';

/** Fine enough for a playhead, and far coarser than the engine's ticks. */
const PLAYHEAD_STEP_MS = 250;

interface PreviewState {
  /** The name given to the preview that is playing. */
  playing: string | null;
  /** From the start of the moment; for a single track, from its start trim. */
  playheadMs: number | null;
}

const IDLE: PreviewState = { playing: null, playheadMs: null };
const usePreviewState = create<PreviewState>(() => IDLE);
let endPreview: (() => void) | null = null;
let previewCount = 0;

export function stopPreview(): void {
  endPreview?.();
  endPreview = null;
  usePreviewState.setState(IDLE);
}

function startPreview(name: string, { moment, from, fade }: Excerpt): void {
  stopPreview();
  if (moment.tracks.length === 0) return;
  const fadeAtMs = (from ? from.startMs + from.offsetMs : 0) + (fade?.afterMs ?? Infinity);
  const player: MomentPlayer = new MomentPlayer(moment, from, audioOutput, audioLatency, {
    onProgress() {
      const momentMs = player.progress()?.momentMs ?? 0;
      if (fade && !player.fade && momentMs >= fadeAtMs) player.fadeOut(fade.lengthMs);
      const playheadMs = Math.floor(momentMs / PLAYHEAD_STEP_MS) * PLAYHEAD_STEP_MS;
      if (playheadMs !== usePreviewState.getState().playheadMs) usePreviewState.setState({ playheadMs });
    },
    onTrackFailed({ title }, error) {
      reportFailure('audio', error);
      showToast(rulesText.cannotPlay([title]), 'error');
    },
    onInterrupted: stopPreview,
    onEnd: stopPreview,
  });
  const allowSleep = keepAwake(`preview-${++previewCount}`);
  endPreview = () => {
    player.dispose();
    audioOutput.close();
    allowSleep();
  };
  usePreviewState.setState({ playing: name });
  player.play();
}

function togglePreview(name: string, excerpt: Excerpt | null): void {
  if (excerpt && usePreviewState.getState().playing !== name) startPreview(name, excerpt);
  else stopPreview();
}

interface Preview {
  playing: string | null;
  /** Plays an excerpt (see `playback/excerpts`) under a name, or stops it if that one is playing. */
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
  return { playing: usePreviewState((state) => state.playing), toggle: togglePreview, stop: stopPreview };
}

/** A preview plays the music as it was, so it must not outlast an edit of what it sounds like. */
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
