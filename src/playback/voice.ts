import { DeckClock } from './deckClock';
import type { Latency } from './latency';
import type { AudioOutput, Deck } from './output';
import { passLevel } from './plan';
import type { Pass } from './plan';

/** For loading, and for the first movement: a wireless speaker can take seconds to wake. */
const START_LIMIT_MS = 5000;
const STALL_LIMIT_MS = 2000;
/** A player can find a file a little shorter than the importer did, by the encoder's padding. */
const LARGEST_SHORTFALL_MS = 500;
/** A level holds for a whole output buffer, so it is aimed at the buffer's middle. */
const HALF_BUFFER_MS = 10;

export interface VoiceListener {
  onNews(): void;
  onFailed(voice: Voice, error: unknown): void;
  onInterrupted(): void;
}

/** One pass on one deck. */
export class Voice {
  isReady = false;
  hasEnded = false;
  level = 0;
  private clock: DeckClock | null = null;
  private shortfallMs = 0;
  private awaitedSince: number | null = null;
  private readonly deck: Deck;

  constructor(
    public pass: Pass,
    readonly fromMs: number,
    private readonly output: AudioOutput,
    private readonly latency: Latency,
    listener: VoiceListener,
  ) {
    const { track } = pass;
    this.deck = output.openDeck(track, track.trimStartMs + fromMs, {
      onReady: (durationMs) => {
        const missingMs = track.trimEndMs - durationMs;
        this.shortfallMs = missingMs > 0 && missingMs < LARGEST_SHORTFALL_MS ? missingMs : 0;
        this.isReady = true;
        listener.onNews();
      },
      onPosition: (positionMs) => {
        this.clock?.observe(output.now(), positionMs - track.trimStartMs);
        listener.onNews();
      },
      onEnded: () => {
        this.hasEnded = true;
        listener.onNews();
      },
      onFailed: (error) => listener.onFailed(this, error),
      onInterrupted: () => listener.onInterrupted(),
    });
  }

  get hasStarted(): boolean {
    return this.clock !== null;
  }

  get isSettled(): boolean {
    return this.clock?.isSettled ?? false;
  }

  /** Whether the file itself ends with this pass, leaving nothing to cover a late join. */
  get runsOut(): boolean {
    return this.pass.track.trimEndMs >= this.pass.track.durationMs;
  }

  offsetAt(now: number): number {
    return this.hasEnded ? this.pass.lengthMs : (this.clock?.offsetAt(now) ?? this.fromMs);
  }

  leftAt(now: number): number {
    return this.pass.lengthMs - this.shortfallMs - this.offsetAt(now);
  }

  untilJoinAt(now: number): number {
    return this.leftAt(now) - (this.pass.joinOutMs ?? 0);
  }

  /** Until the join reaches the listener, which is what a new deck must aim at. */
  untilJoinIsHeardAt(now: number): number {
    return this.untilJoinAt(now) + (this.clock?.lagMs ?? 0);
  }

  plannedLevelAt(now: number): number {
    return passLevel(this.pass, this.offsetAt(now) + HALF_BUFFER_MS);
  }

  /** Comes before `play`, so that the first level can be set in between. */
  startClock(now: number): void {
    this.clock = new DeckClock(now, this.fromMs, this.latency);
  }

  play(): void {
    this.deck.play();
  }

  setLevel(level: number): void {
    if (level === this.level) return;
    this.level = level;
    this.deck.setLevel(level);
  }

  /** Asks the deck for its state, and tells whether it has stopped loading or moving. */
  pollIsStuck(): boolean {
    this.deck.poll();
    const now = this.output.now();
    this.awaitedSince ??= now;
    if (!this.isReady) return now - this.awaitedSince > START_LIMIT_MS;
    const limitMs = this.isSettled ? STALL_LIMIT_MS : START_LIMIT_MS;
    return this.clock !== null && !this.hasEnded && now - this.clock.advancedAt > limitMs;
  }

  dispose(): void {
    this.deck.dispose();
  }
}
