import { audioKey, type AudioAddress } from './audioKey';
import type { WeddingChange } from '../wedding/changes';
import type { TrackRecord, TrackRef } from '../wedding/schemas';

export type TrackAudio = AudioAddress &
  Pick<TrackRef, 'durationMs' | 'peakDbfs' | 'gainDb'> &
  Partial<Pick<TrackRef, 'sound'>>;

/** The track with other audio and its own title, fades and trims. An end that was not trimmed stays untrimmed. */
export function withAudio<Track extends TrackRecord>(track: Track, audio: TrackAudio): Track {
  const { source, sourceId, durationMs, peakDbfs, gainDb, sound = null } = audio;
  const trimEndMs = track.trimEndMs < track.durationMs ? Math.min(track.trimEndMs, durationMs) : durationMs;
  return { ...track, source, sourceId, durationMs, peakDbfs, gainDb, sound, trimEndMs };
}

/** Gives new audio to every track that played the old. */
export const replaceAudio =
  (old: AudioAddress, audio: TrackAudio): WeddingChange =>
  (wedding) => ({
    ...wedding,
    moments: wedding.moments.map((moment) => ({
      ...moment,
      tracks: moment.tracks.map((track) =>
        audioKey(track) === audioKey(old) ? withAudio(track, audio) : track,
      ),
    })),
  });
