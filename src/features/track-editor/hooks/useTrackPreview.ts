import type { TrackRef } from '../../../domain/schemas';
import { singleTrack } from '../../../playback/excerpts';
import { usePreview, useStopPreviewOnChange } from '../../../stores/music/previewStore';

export function useTrackPreview(
  track: TrackRef,
  fadeOutSec: number,
): { isPlaying: boolean; toggle: () => void } {
  const { playing, toggle } = usePreview();
  useStopPreviewOnChange(track.trimStartMs, track.trimEndMs, track.fadeInSec, track.loop);
  return { isPlaying: playing === track.id, toggle: () => toggle(track.id, singleTrack(track, fadeOutSec)) };
}
