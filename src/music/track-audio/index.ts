import type { AudioAddress } from '../../domain/audio/audioKey';
import type { OfflineState, TrackRecord, TrackRef } from '../../domain/wedding/schemas';
import type { Sound } from '../../domain/audio/sound';
import { bundledSound, bundledWaveform } from '../bundled';
import { readStoredSound, readStoredWaveform, removeStoredAudioExcept, type PlayableAudio } from '../import';
import { withOwnCopy } from '../own-copies';
import { fileSource } from './fileSource';
import { originalSource } from './originalSource';
import { streamingSource } from './streamingSource';
import type { TrackSource } from './types';

const SOURCES: Record<TrackRef['source'], TrackSource> = {
  file: fileSource,
  original: originalSource,
  streaming: streamingSource,
};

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

/**
 * Removes the stored audio, with its copies and waveforms, that none of the tracks in use refers to. It asks for
 * them itself, so that it can tell when an import has made the answer stale; then it removes nothing more.
 */
export function removeAudioExcept(findTracksInUse: () => Promise<AudioAddress[]>): Promise<void> {
  return removeStoredAudioExcept(async () => {
    const used = await Promise.all((await findTracksInUse()).map(storedPathOf));
    const kept = await Promise.all(Object.values(SOURCES).map((source) => source.keptPaths?.() ?? []));
    return [...used, ...kept.flat()].filter((path) => path !== null);
  });
}
