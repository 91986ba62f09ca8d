import type { AudioPlayer, AudioPlayerOptions, AudioSource, AudioMode, AudioStatus } from 'expo-audio';
import type { TrackRef } from '../../domain/schemas';
import type { AudioOutput } from '../../playback/output';

export interface OpenedAudio {
  uri: string;
  /** The part of the track's gain that is left to the player. */
  volume: number;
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
  | 'isLoaded'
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

/** What the adapter runs on: expo-audio, the device's clocks and its stored music. */
export interface AudioHost extends Pick<AudioOutput, 'now' | 'wakeAfter'> {
  os: string;
  silence: AudioSource;
  createAudioPlayer(source: AudioSource, options: AudioPlayerOptions): AudioPlayer;
  setAudioModeAsync(mode: Partial<AudioMode>): Promise<void>;
  openTrackAudio(track: TrackRef): Promise<OpenedAudio>;
  reportFailure(error: unknown): void;
}
