import type { AudioPlayer, AudioPlayerOptions, AudioSource, AudioMode } from 'expo-audio';
import type { TrackRef } from '../../domain/schemas';
import type { AudioOutput } from '../../playback/output';

export interface OpenedAudio {
  uri: string;
  /** The part of the track's gain that is left to the player. */
  volume: number;
  close(): void;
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
