import type { AudioPlayer, AudioPlayerOptions, AudioSource, AudioMode, AudioStatus } from 'expo-audio';
import type { TrackRef } from '../../domain/wedding/schemas';
import type { AudioOutput } from '../../playback/output';

export interface OpenedAudio {
  uri: string;
  /** The part of the track's gain that is left to the player. */
  volume: number;
  /** Where in the track the audio at `uri` begins, if it is a cut. */
  startsAtMs?: number;
  /** For a source that starts its own tracks. */
  start?(player: Player): void;
  close(): void;
}

/** The part of expo-audio's status that the adapter reads. */
export type PlayerStatus = Pick<
  AudioStatus,
  | 'currentTime'
  | 'duration'
  | 'playing'
  | 'timeControlStatus'
  | 'isLoaded'
  | 'isBuffering'
  | 'didJustFinish'
  | 'mediaServicesDidReset'
  | 'error'
>;

/** The part of expo-audio's player that the adapter uses, and so all that the browser's player must have. */
export interface Player extends Pick<
  AudioPlayer,
  | 'play'
  | 'pause'
  | 'seekTo'
  | 'volume'
  | 'loop'
  | 'paused'
  | 'currentTime'
  | 'setActiveForLockScreen'
  | 'updateLockScreenMetadata'
  | 'clearLockScreenControls'
  | 'remove'
  | 'release'
> {
  readonly currentStatus: PlayerStatus;
  addListener(event: 'playbackStatusUpdate', listener: (status: PlayerStatus) => void): { remove(): void };
}

/** expo-audio on a phone, and in the browser our own player in its shape. */
export interface PlayerLibrary {
  createAudioPlayer(source: AudioSource, options: AudioPlayerOptions): Player;
  setAudioModeAsync(mode: Partial<AudioMode>): Promise<void>;
}

/** What the adapter runs on: the players, the device's clocks and its stored music. */
export interface AudioHost extends PlayerLibrary, Pick<AudioOutput, 'now' | 'wakeAfter'> {
  os: string;
  /** Not quite silence: a Bluetooth speaker sleeps on zeros. */
  silence: AudioSource;
  isOnScreen?(): boolean;
  openTrackAudio(track: TrackRef, fromMs: number): Promise<OpenedAudio>;
  /** Whether a Bluetooth or wired output is connected. Only where the players do not pause when it goes. */
  hasExternalSpeaker?(): Promise<boolean>;
  reportFailure(error: unknown): void;
}
