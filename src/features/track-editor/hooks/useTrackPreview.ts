import { useEffect } from 'react';
import type { TrackRef } from '../../../domain/schemas';
import { singleTrack } from '../../../playback/excerpts';
import { usePreview } from '../../../stores/music/previewStore';

export function useTrackPreview(
  track: TrackRef,
  fadeOutSec: number,
): { isPlaying: boolean; toggle: () => void } {
  const { playing, toggle, stop } = usePreview();
  // What is heard must be what is on screen.
  useEffect(() => stop, [stop, track.trimStartMs, track.trimEndMs, track.fadeInSec, track.loop]);
  return { isPlaying: playing === track.id, toggle: () => toggle(track.id, singleTrack(track, fadeOutSec)) };
}
