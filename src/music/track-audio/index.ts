import type { OfflineState, TrackRef } from '../../domain/schemas';
import { readStoredWaveform, removeStoredAudioExcept, type PlayableAudio } from '../import';
import { bundledWaveform } from '../bundled';
import { fileSource } from './fileSource';
import { originalSource } from './originalSource';
import { streamingSource } from './streamingSource';
import type { TrackSource } from './types';

type TrackAddress = Pick<TrackRef, 'source' | 'sourceId'>;

const SOURCES: Record<TrackRef['source'], TrackSource> = {
  file: fileSource,
  original: originalSource,
  streaming: streamingSource,
};

const storedPathOf = ({ source, sourceId }: TrackAddress): Promise<string | null> =>
  SOURCES[source].storedPath(sourceId);

/** What to give a player, and how loud. Rejects if the audio is not there. */
export function openTrackAudio(track: TrackRef): Promise<PlayableAudio> {
  return SOURCES[track.source].open(track);
}

/** Whether the track would play offline now. A lost playback copy is made again on the way. */
export function checkTrackAudio(track: TrackRef): Promise<OfflineState> {
  return SOURCES[track.source].check(track);
}

/** Each bar's height from 0 to 100. Empty for audio that has not been measured on this device. */
export async function readTrackWaveform(track: TrackAddress): Promise<number[]> {
  const path = await storedPathOf(track);
  return path ? readStoredWaveform(path) : bundledWaveform(track.sourceId);
}

/**
 * Removes the stored audio, with its copies and waveforms, that none of the tracks in use refers to. It asks for
 * them itself, so that it can tell when an import has made the answer stale; then it removes nothing more.
 */
export function removeAudioExcept(findTracksInUse: () => Promise<TrackAddress[]>): Promise<void> {
  return removeStoredAudioExcept(async () => {
    const used = await Promise.all((await findTracksInUse()).map(storedPathOf));
    const kept = await Promise.all(Object.values(SOURCES).map((source) => source.keptPaths?.() ?? []));
    return [...used, ...kept.flat()].filter((path) => path !== null);
  });
}
