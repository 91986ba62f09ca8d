import { audioKey, type AudioAddress } from './audioKey';
import type { WeddingChange } from '../wedding/changes';
import { newTrack, type TrackDetails } from '../wedding/records';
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

const withEachTrack =
  (change: (track: TrackRef) => TrackRef): WeddingChange =>
  (wedding) => ({
    ...wedding,
    moments: wedding.moments.map((moment) => ({ ...moment, tracks: moment.tracks.map(change) })),
  });

/** Gives new audio to every track that played the old. */
export const replaceAudio = (old: AudioAddress, audio: TrackAudio): WeddingChange =>
  withEachTrack((track) => (audioKey(track) === audioKey(old) ? withAudio(track, audio) : track));

/** Replaces these tracks' song. They take the new song's title, and their trims are reset. */
export const replaceSong = (trackIds: string[], song: TrackDetails): WeddingChange =>
  withEachTrack((track) => {
    if (!trackIds.includes(track.id) || audioKey(track) === audioKey(song)) return track;
    const { id, momentId, position, updatedAt, fadeInSec, fadeAtEnd, loop } = track;
    return { ...newTrack(id, song), momentId, position, updatedAt, fadeInSec, fadeAtEnd, loop };
  });
