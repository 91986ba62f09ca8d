import { addTracks } from '../../../domain/changes';
import { FADE_OUT_SEC } from '../../../domain/limits';
import { newTrack, type TrackDetails } from '../../../domain/records';
import { audioKey } from '../../../domain/replaceAudio';
import { singleTrack } from '../../../playback/excerpts';
import { newId } from '../../../shared/utils/newId';
import { editOrTell } from '../../../stores/weddings/editOrTell';
import { usePreview } from '../../../stores/music/previewStore';
import { recheckReadiness } from '../../../stores/music/readiness';
import { useMoment } from '../../../stores/weddings/weddingsStore';
import type { TabProps } from '../types';

export interface TrackChoice {
  add: (track: TrackDetails) => void;
  /** How often the moment holds it already. */
  usesOf: (track: TrackDetails) => number;
  isPreviewing: (track: TrackDetails) => boolean;
  togglePreview: (track: TrackDetails) => void;
}

/** Hearing a library's tracks and adding them to a moment. */
export function useTrackChoice({ weddingId, momentId }: TabProps): TrackChoice {
  const tracks = useMoment(weddingId, momentId)?.tracks ?? [];
  const preview = usePreview();
  return {
    add(track) {
      editOrTell(weddingId, addTracks(momentId, [newTrack(newId(), track)]));
      // Neither the library's word that a track is here nor another wedding's is taken on trust.
      if (track.source !== 'original') void recheckReadiness(weddingId);
    },
    usesOf: (track) => tracks.filter((used) => audioKey(used) === audioKey(track)).length,
    isPreviewing: (track) => preview.playing === audioKey(track),
    togglePreview: (track) =>
      preview.toggle(audioKey(track), singleTrack(newTrack(newId(), track), FADE_OUT_SEC.min)),
  };
}
