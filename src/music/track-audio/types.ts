import type { AudioAddress } from '../../domain/audio/audioKey';
import type { OfflineState, TrackRef } from '../../domain/wedding/schemas';
import type { PlayableAudio } from '../import';

/** How the tracks of one source reach the player. */
export interface TrackSource {
  /** Must be quick and wait on no timer, since it runs on a locked phone. Rejects if the audio is not there. */
  open: (track: TrackRef, fromMs: number) => Promise<PlayableAudio>;
  check: (track: AudioAddress) => Promise<OfflineState>;
  /** Where import put the audio with this `sourceId`, or null if it is not in app storage. */
  storedPath: (sourceId: string) => Promise<string | null>;
}
