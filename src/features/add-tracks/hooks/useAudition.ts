import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { FADE_OUT_SEC } from '../../../domain/wedding/limits';
import { newTrack, type TrackDetails } from '../../../domain/wedding/records';
import { audioKey } from '../../../domain/audio/audioKey';
import { sourcesText as text } from '../../../i18n/sources';
import { allowAudition, whenServed } from '../../../music/originals';
import { singleTrack } from '../../../playback/excerpts';
import { showToast } from '../../../shared/services/toast';
import { newId } from '../../../shared/utils/newId';
import { describeKnownFailure } from '../../../stores/music/downloads';
import { usePreview } from '../../../stores/music/previewStore';

export interface SourceTrack extends TrackDetails {
  /** Extra detail for its card, such as its instrument. */
  tags?: string;
  /** The address to preview it from, until it is downloaded. */
  previewUrl?: string;
}

export interface Audition {
  /** The track that plays, or that the server is getting ready. */
  track: SourceTrack | null;
  isWaiting: boolean;
  start: (track: SourceTrack) => void;
  stop: () => void;
}

/** Previews a library's tracks, one at a time. */
export function useAudition(): Audition {
  const preview = usePreview();
  const [chosen, setChosen] = useState<SourceTrack | null>(null);
  const [isWaiting, setIsWaiting] = useState(false);
  const wait = useRef<AbortController>(null);
  const stopWaiting = useCallback(() => {
    wait.current?.abort();
    setIsWaiting(false);
  }, []);
  useFocusEffect(useCallback(() => stopWaiting, [stopWaiting]));

  function stop(): void {
    stopWaiting();
    preview.stop();
  }

  function start(track: SourceTrack): void {
    stop();
    setChosen(track);
    const id = newId();
    const play = (): void =>
      preview.play(audioKey(track), singleTrack(newTrack(id, track), FADE_OUT_SEC.min));
    if (!track.previewUrl) return play();

    const { signal } = (wait.current = new AbortController());
    setIsWaiting(true);
    allowAudition(id, track.previewUrl);
    whenServed(track.previewUrl, signal)
      .then(play)
      .catch((error: unknown) => {
        if (!signal.aborted)
          showToast(describeKnownFailure(track, error) ?? text.previewFailed(track.title), 'error');
      })
      .finally(() => signal.aborted || setIsWaiting(false));
  }

  const isOn = chosen && (isWaiting || preview.playing === audioKey(chosen));
  return { track: isOn ? chosen : null, isWaiting, start, stop };
}
