import type { AudioAddress } from '../../domain/audio/audioKey';
import type { OfflineState, TrackRecord, TrackRef } from '../../domain/wedding/schemas';
import type { Sound } from '../../domain/audio/sound';
import { files } from '../../shared/services/files';
import { bundledSound, bundledWaveform } from '../bundled';
import { readStoredSound, readStoredWaveform, type PlayableAudio } from '../import';
import { readOwnCopy, type OwnCopy } from '../own-copies';
import { fileSource } from './fileSource';
import { originalSource } from './originalSource';
import { streamingSource } from './streamingSource';
import type { TrackSource } from './types';

const SOURCES: Record<TrackRef['source'], TrackSource> = {
  file: fileSource,
  original: originalSource,
  streaming: streamingSource,
};

/** The own copy that plays for a track. Null if there is none, or if the track's real audio is on this device. */
export async function findCopyInUse(track: AudioAddress): Promise<OwnCopy | null> {
  const copy = await readOwnCopy(track);
  if (!copy) return null;
  const source = SOURCES[track.source];
  const path = await source.storedPath(track.sourceId);
  const hasTrueAudio = path
    ? await files.exists(path).catch(() => false)
    : (await source.check(track)) === 'ready';
  return hasTrueAudio ? null : copy;
}

async function withOwnCopy<Track extends AudioAddress>(track: Track): Promise<Track> {
  const copy = await findCopyInUse(track);
  return copy ? { ...track, source: 'file', sourceId: copy.path, gainDb: copy.gainDb } : track;
}

/** Where import put the audio that the track plays on this device. Null if that is not in app storage. */
export async function storedPathOf(track: AudioAddress): Promise<string | null> {
  const { source, sourceId } = await withOwnCopy(track);
  return SOURCES[source].storedPath(sourceId);
}

/** What to give a player that is to start at `fromMs`, and how loud. Rejects if the audio is not there. */
export async function openTrackAudio(track: TrackRef, fromMs = 0): Promise<PlayableAudio> {
  const played = await withOwnCopy(track);
  return SOURCES[played.source].open(played, fromMs);
}

/** Whether the track would play offline now. A lost playback copy is made again on the way. */
export async function checkTrackAudio(track: TrackRecord): Promise<OfflineState> {
  const played = await withOwnCopy(track);
  return SOURCES[played.source].check(played);
}

/** Null for audio that has not been measured on this device. */
export async function readTrackSound(track: AudioAddress): Promise<Sound | null> {
  const path = await storedPathOf(track);
  return path ? readStoredSound(path) : bundledSound(track.sourceId);
}

/** Heights from 0 to 100, spread evenly over the track, one for each 50 ms. Empty for audio never measured here. */
export async function readTrackWaveform(track: AudioAddress): Promise<number[]> {
  const path = await storedPathOf(track);
  return path ? readStoredWaveform(path) : bundledWaveform(track.sourceId);
}
