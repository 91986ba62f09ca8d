import { addTracks } from '../../../domain/wedding/changes';
import { newTrack, type TrackDetails } from '../../../domain/wedding/records';
import { audioKey } from '../../../domain/audio/audioKey';
import { newId } from '../../../shared/utils/newId';
import { editOrTell } from '../../../stores/weddings/editOrTell';
import { startDownload } from '../../../stores/music/downloads';
import { recheckReadiness } from '../../../stores/music/readiness';
import { useMoment } from '../../../stores/weddings/weddingsStore';
import type { TabProps } from '../types';

export interface TrackChoice {
  add: (track: TrackDetails) => void;
  /** How often the moment holds it already. */
  usesOf: (track: TrackDetails) => number;
}

/** Adding a library's tracks to a moment. */
export function useTrackChoice({ weddingId, momentId }: TabProps): TrackChoice {
  const tracks = useMoment(weddingId, momentId)?.tracks ?? [];
  return {
    add(track) {
      if (!editOrTell(weddingId, addTracks(momentId, [newTrack(newId(), track)]))) return;
      // Neither the library's word that a track is here nor another wedding's is taken on trust.
      if (track.source !== 'original') void recheckReadiness(weddingId);
      else if (track.offlineState !== 'ready') void startDownload(track);
    },
    usesOf: (track) => tracks.filter((used) => audioKey(used) === audioKey(track)).length,
  };
}
