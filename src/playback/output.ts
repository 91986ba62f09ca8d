import type { TrackRef } from '../domain/wedding/schemas';

/** One track, loaded at a position and played once from there. It is silent until given a level. */
export interface Deck {
  /** Its audio is still being prepared. For a long MP3 that can mean writing a copy of the file. */
  readonly isOpening: boolean;
  /** The player says that it is waiting for data, and will carry on by itself. */
  readonly isBuffering: boolean;
  /** Ramps `outgoing` out exactly as this deck's first sound ramps in. False if the player cannot do that. */
  duck(outgoing: Deck): boolean;
  play(): void;
  /** From 0 to 1, on top of the track's own gain. */
  setLevel(level: number): void;
  /** Reads the player's state now, in case its events are slow or lost. */
  poll(): void;
  dispose(): void;
}

export interface DeckListener {
  /** `durationMs` is the player's own idea of the file's length, or 0 if it has none. */
  onReady(durationMs: number): void;
  onPosition(positionMs: number): void;
  onEnded(): void;
  onFailed(error: unknown): void;
  /** Something outside the app paused it. */
  onInterrupted(): void;
}

export interface HoldListener {
  /** Arrives about twice a second, even where timers have stopped. */
  onTick(): void;
  onInterrupted(): void;
  /** Play was pressed on the lock screen, after Pause was. */
  onRemotePlay(): void;
}

export interface NowPlaying {
  title: string;
  artist: string;
}

/** All that the engine needs from a platform. */
export interface AudioOutput {
  /** A clock that never goes back, in milliseconds. */
  now(): number;
  /** May run late, or not at all on a locked phone. Returns the function that cancels it. */
  wakeAfter(delayMs: number, wake: () => void): () => void;
  openDeck(track: TrackRef, fromMs: number, listener: DeckListener): Deck;
  /** Keeps the speaker awake through every silence, until `close`. */
  open(nowPlaying: NowPlaying): void;
  /** Call as music starts. Shows it on the lock screen, and keeps the audio session across changes of deck. */
  hold(nowPlaying: NowPlaying, listener: HoldListener): void;
  letGo(): void;
  /** At the end of Live Mode or a preview. Gives up the lock screen too. */
  close(): void;
}
