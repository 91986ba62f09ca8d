import type { AudioMetadata } from 'expo-audio';
import type { PlayerStatus } from '../audioHost';
import type { DeckPlayer } from '../players';
import type { Lease } from './elementPool';

const STATUS_EVENTS = ['canplay', 'play', 'pause', 'waiting', 'timeupdate', 'ended', 'error'] as const;
/** Undefined in an Android WebView. */
const lockScreen: MediaSession | undefined = navigator.mediaSession;

/** expo-audio's player interface on a pooled media element. Its own web player makes a new element for every track. */
export class ElementPlayer implements DeckPlayer {
  private isLoaded = false;
  private level = 1;
  private readonly element: HTMLAudioElement;
  private readonly listeners = new Set<(status: PlayerStatus) => void>();
  private readonly subscriptions = new AbortController();

  constructor(
    private readonly lease: Lease,
    uri: string,
  ) {
    this.element = lease.element;
    const { signal } = this.subscriptions;
    this.element.addEventListener('canplay', () => (this.isLoaded = true), { signal });
    for (const event of STATUS_EVENTS) this.element.addEventListener(event, this.report, { signal });
    this.element.src = uri;
    // An iPhone fetches nothing until asked.
    this.element.load();
  }

  get volume(): number {
    return this.level;
  }

  set volume(level: number) {
    this.level = level;
    this.lease.channel.setLevel(level);
  }

  get loop(): boolean {
    return this.element.loop;
  }

  set loop(loops: boolean) {
    this.element.loop = loops;
  }

  get paused(): boolean {
    return this.element.paused;
  }

  get currentTime(): number {
    return this.element.currentTime;
  }

  get currentStatus(): PlayerStatus {
    const { currentTime, duration, paused, ended, readyState, error } = this.element;
    const isBuffering = !paused && !ended && readyState < HTMLMediaElement.HAVE_FUTURE_DATA;
    return {
      currentTime,
      duration: Number.isFinite(duration) ? duration : 0,
      playing: !paused && !isBuffering,
      timeControlStatus: paused ? 'paused' : 'playing',
      isLoaded: this.isLoaded,
      isBuffering,
      didJustFinish: ended,
      error: error && `Media error ${error.code}: ${error.message}`,
    };
  }

  addListener(_event: 'playbackStatusUpdate', listener: (status: PlayerStatus) => void): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  duck(outgoing: ElementPlayer): boolean {
    const [gate, other] = [this.lease.channel.gate, outgoing.lease.channel.gate];
    if (other) gate?.duck(other);
    return gate !== undefined;
  }

  play(): void {
    this.lease.wake();
    this.lease.channel.setLevel(this.level);
    this.lease.channel.gate?.expectSound();
    // A refusal leaves the element paused, which the adapter takes for an interruption.
    this.element.play().catch(this.report);
  }

  pause(): void {
    this.element.pause();
  }

  /** Resolves once the player is there, so that a deck which is ready starts without delay. */
  seekTo(seconds: number): Promise<void> {
    return new Promise((resolve) => {
      this.element.addEventListener('seeked', () => resolve(), {
        once: true,
        signal: this.subscriptions.signal,
      });
      this.element.currentTime = seconds;
    });
  }

  setActiveForLockScreen(_isActive: boolean, metadata: AudioMetadata = {}): void {
    this.updateLockScreenMetadata(metadata);
    lockScreen?.setActionHandler('play', () => this.play());
    lockScreen?.setActionHandler('pause', () => this.pause());
  }

  updateLockScreenMetadata({ title, artist }: AudioMetadata): void {
    if (lockScreen) lockScreen.metadata = new MediaMetadata({ title, artist });
  }

  clearLockScreenControls(): void {
    if (lockScreen) lockScreen.metadata = null;
    lockScreen?.setActionHandler('play', null);
    lockScreen?.setActionHandler('pause', null);
  }

  remove(): void {
    this.subscriptions.abort();
    this.listeners.clear();
  }

  release(): void {
    this.lease.giveBack();
  }

  private readonly report = (): void => {
    const status = this.currentStatus;
    for (const listener of this.listeners) listener(status);
  };
}
