import type { AudioPlayer, AudioPlayerOptions, AudioSource, AudioMode, AudioStatus } from 'expo-audio';
import type { TrackRef } from '../../domain/wedding/schemas';
import type { AudioOutput } from '../../playback/output';

export interface OpenedAudio {
  uri: string;
  /** The part of the track's gain that the player's `volume` must apply. */
  volume: number;
  /** Where in the track the audio at `uri` begins, if it holds only a part of the track. */
  startsAtMs?: number;
  /** Replaces `player.play()`, for a source that must start playback itself. */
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

/** expo-audio on a phone, and in the browser our own player with the same interface. */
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
  /** Whether a Bluetooth or wired output is connected. Only for platforms that play on when it disconnects. */
  hasExternalSpeaker?(): Promise<boolean>;
  reportFailure(error: unknown): void;
}
