import type { OfflineState, TrackRef } from '../../domain/wedding/schemas';
import type { OpenedUri } from '../../shared/services/files';

export type AuthorisationStatus = 'undetermined' | 'granted' | 'denied';

/** `peakDbfs` is null if the library gives no level for the track. */
export type LibraryTrack = Pick<
  TrackRef,
  'sourceId' | 'title' | 'artist' | 'durationMs' | 'peakDbfs' | 'offlineState'
>;

/**
 * The user's music library. It has no player of its own, since fades and crossfades need two under the app's
 * control. The engine calls `prepareNext` as it cues a track, some seconds before any join, and `play` to start it.
 */
export interface StreamingLibrary {
  kind: 'device' | 'sample';
  authorisationStatus: () => Promise<AuthorisationStatus>;
  requestAuthorisation: () => Promise<void>;
  /** Only where the app, and not the system, holds the permission. */
  revokeAuthorisation?: () => Promise<void>;
  /** The tracks whose title or artist holds every word of the query. */
  search: (query: string) => Promise<LibraryTrack[]>;
  availability: (sourceId: string) => Promise<Exclude<OfflineState, 'unauthorised'>>;
  download: (sourceId: string) => Promise<void>;
  /** Gives the audio for a player to load. Rejects if the track cannot be played now. */
  prepareNext: (sourceId: string) => Promise<OpenedUri>;
  /** Starts a prepared track on the player that loaded it, at once: a join is timed from this call. */
  play: (sourceId: string, player: { play(): void }) => void;
}
