import { useNavigation } from '@react-navigation/native';
import { replaceSong } from '../../../domain/audio/replaceAudio';
import { addTracks } from '../../../domain/wedding/changes';
import { newTrack, type TrackDetails } from '../../../domain/wedding/records';
import { audioKey } from '../../../domain/audio/audioKey';
import { addTracksText } from '../../../i18n/addTracks';
import { showToast } from '../../../shared/services/toast';
import { newId } from '../../../shared/utils/newId';
import { editOrToast } from '../../../stores/weddings/editOrToast';
import { startDownload } from '../../../stores/music/downloads';
import { recheckReadiness } from '../../../stores/music/readiness';
import { useMoment } from '../../../stores/weddings/weddingsStore';
import type { TabProps } from '../types';

export interface TrackChoice {
  isReplacing: boolean;
  choose: (track: TrackDetails) => void;
  /** How often the moment holds it already. */
  usesOf: (track: TrackDetails) => number;
}

/** Adds a chosen track to the moment, or replaces `replacedIds` with it. */
export function useTrackChoice({ weddingId, momentId, replacedIds }: TabProps): TrackChoice {
  const { goBack } = useNavigation();
  const tracks = useMoment(weddingId, momentId)?.tracks ?? [];
  return {
    isReplacing: !!replacedIds,
    choose(track) {
      const change = replacedIds
        ? replaceSong(replacedIds, track)
        : addTracks(momentId, [newTrack(newId(), track)]);
      if (!editOrToast(weddingId, change)) return;
      // The track's `offlineState` came from the library or another wedding and may be stale, so it is checked again.
      if (track.source !== 'original') void recheckReadiness(weddingId);
      else if (track.offlineState !== 'ready') void startDownload(track);
      if (!replacedIds) return;
      showToast(addTracksText.replace.done(track.title), 'success');
      goBack();
    },
    usesOf: (track) => tracks.filter((used) => audioKey(used) === audioKey(track)).length,
  };
}
