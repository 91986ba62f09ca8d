import { z } from 'zod';
import { audioKey } from '../audio/audioKey';
import { withoutAudioStates, type AudioStates } from '../audio/audioStates';
import { allTracks } from '../wedding/records';
import { audioStateSchema, TRACK_VALUES, weddingSchema } from '../wedding/schemas';
import type { AudioState, Wedding, WeddingRecord } from '../wedding/schemas';
import { encodeEnvelope } from './storedFormat';

/** A wedding on one device. */
export interface StoredWedding {
  wedding: WeddingRecord;
  /** Changes whenever the records do, and is saved in the same write, so sync finds unsent edits even after a crash. */
  localVersion: string;
  /** The results of the last readiness check, so that a launch need not wait for the next. */
  audio: AudioStates;
}

const { source, sourceId } = TRACK_VALUES.plan;

const deviceSchema = z.union([
  z
    .object({ localVersion: z.string(), audio: z.record(z.string(), audioStateSchema) })
    .transform(({ localVersion, audio }) => ({ localVersion, audio: new Map(Object.entries(audio)) })),
  // Formats 1 and 2 have the state of the audio in each track.
  z
    .object({
      moments: z.array(z.object({ tracks: z.array(audioStateSchema.extend({ source, sourceId })) })),
    })
    .transform((wedding) => ({
      localVersion: '',
      audio: new Map(
        allTracks(wedding).map(({ offlineState, sound, ...address }) => [
          audioKey(address),
          { offlineState, sound },
        ]),
      ),
    })),
]);

/** Throws, as `decodeEnvelope` expects, where the data is damaged. */
export const storedWeddingSchema = z
  .unknown()
  .transform((data): StoredWedding => ({ wedding: weddingSchema.parse(data), ...deviceSchema.parse(data) }));

export function encodeStoredWedding(wedding: Wedding, localVersion: string): string {
  const audio: Record<string, AudioState> = {};
  for (const { tracks } of wedding.moments)
    for (const track of tracks)
      audio[audioKey(track)] = {
        offlineState: track.offlineState,
        sound: track.sound,
        copyName: track.copyName,
      };
  return encodeEnvelope({ ...withoutAudioStates(wedding), localVersion, audio });
}
