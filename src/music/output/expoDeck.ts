import type { Deck, DeckListener } from '../../playback/output';
import type { AudioHost, OpenedAudio, Player, PlayerStatus } from './audioHost';
import { disposePlayer, isPausedNow, saysPaused, type DeckPlayer } from './players';

/** With a phone locked, these events are the only clock. */
const UPDATE_INTERVAL_MS = 50;
const OVERDUE_MS = 250;
const END_MARGIN_MS = 150;
const UNDER_WAY_MS = 50;
/** A larger move than this was a headset's or a car's seek, not playback. */
const JUMP_MS = 700;

/** What a deck shares with the rest of the adapter. */
export interface DeckOwner {
  /** Called when something outside paused the player. True if that was a remote Pause, and has been handled. */
  takeRemotePause(): boolean;
  /** Called when something outside started a cued player, after the deck has paused it again. */
  takeRemotePlay(): void;
  onSounding(): void;
  onDisposed(): void;
}

/** A deck on one expo-audio player. It undoes whatever the app did not ask for. */
export class ExpoDeck implements Deck {
  isBuffering = false;
  private phase: 'opening' | 'loading' | 'seeking' | 'ready' | 'playing' | 'disposed' = 'opening';
  private player: DeckPlayer | null = null;
  private audio: OpenedAudio | null = null;
  private subscription: { remove(): void } | null = null;
  private statusAt = 0;
  private playedAt = 0;
  /** This class counts positions in the player's file. Add this for the position in the track. */
  private startsAtMs = 0;
  private last = { positionMs: 0, at: 0 };

  constructor(
    private readonly host: AudioHost,
    opening: Promise<OpenedAudio>,
    private fromMs: number,
    private readonly listener: DeckListener,
    private readonly owner: DeckOwner,
  ) {
    opening.then((audio) => this.load(audio)).catch((error: unknown) => this.fail(error));
  }

  get isOpening(): boolean {
    return this.phase === 'opening';
  }

  get isSounding(): boolean {
    return this.phase === 'playing' && this.player !== null && !isPausedNow(this.player);
  }

  duck(outgoing: ExpoDeck): boolean {
    return Boolean(outgoing.player && this.player?.duck?.(outgoing.player));
  }

  play(): void {
    this.phase = 'playing';
    this.playedAt = this.statusAt = this.last.at = this.host.now();
    try {
      if (this.player && this.audio?.start) this.audio.start(this.player);
      else this.player?.play();
    } catch {
      // iOS refuses to start during a call.
      this.interrupt();
    }
  }

  interrupt(): void {
    if (this.phase === 'playing') this.listener.onInterrupted();
  }

  setLevel(level: number): void {
    if (this.player && this.audio) this.player.volume = level * this.audio.volume;
  }

  poll(): void {
    // A browser reports only four times a second, but costs nothing to ask.
    const isOverdue = this.host.os === 'web' || this.host.now() - this.statusAt > OVERDUE_MS;
    if (this.player && isOverdue && this.phase !== 'ready') this.read(this.player, this.player.currentStatus);
  }

  dispose(): void {
    this.phase = 'disposed';
    this.subscription?.remove();
    if (this.player) disposePlayer(this.player);
    this.audio?.close();
    this.player = this.audio = this.subscription = null;
    this.owner.onDisposed();
  }

  private load(audio: OpenedAudio): void {
    if (this.phase === 'disposed') return audio.close();
    this.audio = audio;
    this.startsAtMs = audio.startsAtMs ?? 0;
    this.fromMs -= this.startsAtMs;
    this.last.positionMs = this.fromMs;
    const options = { updateInterval: UPDATE_INTERVAL_MS, keepAudioSessionActive: true };
    const player = (this.player = this.host.createAudioPlayer({ uri: audio.uri }, options));
    player.volume = 0;
    this.phase = 'loading';
    this.statusAt = this.host.now();
    this.subscription = player.addListener('playbackStatusUpdate', (status) => this.read(player, status));
  }

  private read(player: Player, status: PlayerStatus): void {
    if (this.phase === 'disposed') return;
    this.statusAt = this.host.now();
    this.isBuffering = status.isBuffering;
    if (status.error) return this.fail(new Error(status.error));
    if (this.phase === 'playing') return this.readPlaying(player, status);
    if (this.phase === 'loading' && status.isLoaded) this.cue(player, status.duration * 1000);
    if (this.phase === 'ready' && (status.playing || this.isFarFrom(this.fromMs, status))) {
      player.pause();
      if (player.currentTime * 1000 !== this.fromMs) this.seek(player, this.fromMs);
      if (status.playing) this.owner.takeRemotePlay();
    }
  }

  private cue(player: Player, durationMs: number): void {
    this.phase = 'seeking';
    const announce = (): void => {
      if (this.phase !== 'seeking') return;
      this.phase = 'ready';
      this.listener.onReady(durationMs && this.startsAtMs + durationMs);
    };
    if (this.fromMs === 0) announce();
    else this.seek(player, this.fromMs, announce);
  }

  private readPlaying(player: Player, status: PlayerStatus): void {
    const positionMs = status.currentTime * 1000;
    const isAtEnd = status.duration > 0 && positionMs >= status.duration * 1000 - END_MARGIN_MS;
    if (status.didJustFinish || (isAtEnd && saysPaused(status))) return this.listener.onEnded();
    if (status.mediaServicesDidReset) return this.interrupt();
    if (this.wasPaused(player, status)) {
      if (!isPausedNow(player) || !this.owner.takeRemotePause()) this.interrupt();
      return;
    }
    this.owner.onSounding();
    if (!this.isJump(positionMs)) {
      if (positionMs > this.last.positionMs) this.last = { positionMs, at: this.statusAt };
      return this.listener.onPosition(this.startsAtMs + positionMs);
    }
    if (this.isJump(player.currentTime * 1000))
      this.seek(player, this.last.positionMs + this.statusAt - this.last.at);
  }

  private wasPaused(player: Player, status: PlayerStatus): boolean {
    if (!saysPaused(status)) return false;
    // Once playback has begun, trust the pause event: expo-audio may already have resumed the player.
    const isUnderWay = status.currentTime * 1000 > this.fromMs + UNDER_WAY_MS;
    return isUnderWay || isPausedNow(player);
  }

  private isJump(positionMs: number): boolean {
    const furthestMs = this.fromMs + (this.statusAt - this.playedAt) * 1.001;
    return positionMs < this.last.positionMs - JUMP_MS || positionMs > furthestMs + JUMP_MS;
  }

  private isFarFrom(positionMs: number, status: PlayerStatus): boolean {
    return Math.abs(status.currentTime * 1000 - positionMs) > JUMP_MS;
  }

  private seek(player: Player, positionMs: number, onDone?: () => void): void {
    // Without these tolerances iOS lands wherever is quickest.
    player.seekTo(positionMs / 1000, 0, 0).then(onDone, (error: unknown) => this.fail(error));
  }

  private fail(error: unknown): void {
    if (this.phase !== 'disposed') this.listener.onFailed(error);
  }
}
