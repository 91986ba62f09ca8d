import { DeckClock } from './deckClock';
import type { Latency } from './latency';
import type { AudioOutput, Deck } from './output';
import { passLevel, clamp01 } from './plan';
import type { Pass } from './plan';
import { placeIn, type Place } from './route';

/** The time allowed for loading, and again for starting: a wireless speaker can take seconds to wake. */
const START_LIMIT_MS = 5000;
/** The time allowed for preparing the audio, before the player gets it. */
const OPENING_LIMIT_MS = 20_000;
/** Longer than any wait between two reports of a deck that is moving. */
const STANDSTILL_MS = 600;
const STALL_LIMIT_MS = 2000;
const BUFFERING_LIMIT_MS = 10_000;
/** A deck must play for this long before it counts as working. */
const MIN_PROGRESS_MS = 2000;
/** The fade-in for music that starts part-way through a pass, as after Resume. */
const SOFT_START_MS = 300;
/** A player can find a file a little shorter than the importer did, by the encoder's padding. */
const LARGEST_SHORTFALL_MS = 500;
/** A level lasts for a whole output buffer, so it is computed for the buffer's middle. */
const HALF_BUFFER_MS = 10;

export interface VoiceListener {
  onUpdate(): void;
  onFailed(voice: Voice, error: unknown): void;
  onInterrupted(): void;
}

/** One pass on one deck. */
export class Voice {
  isReady = false;
  hasEnded = false;
  level = 0;
  private clock: DeckClock | null = null;
  private fileMs = 0;
  private openingSince: number | null = null;
  private loadingSince: number | null = null;
  private deck: Deck;
  private hasRetried = false;
  /** The outgoing voice of a gapless join. This voice stays muted until that one is cut. */
  private waitsFor: Voice | null = null;
  /** Copied from the pass once, so that replanning cannot make the level jump. */
  private readonly volume: number;

  constructor(
    public pass: Pass,
    readonly fromMs: number,
    private readonly output: AudioOutput,
    private readonly latency: Latency,
    private readonly listener: VoiceListener,
  ) {
    this.volume = pass.volume;
    this.deck = this.openDeck();
  }

  get hasStarted(): boolean {
    return this.clock !== null;
  }

  get isSettled(): boolean {
    return this.clock?.isSettled ?? false;
  }

  get isLate(): boolean {
    return this.clock?.isLate ?? false;
  }

  /** Whether the file itself ends with this pass, leaving nothing to cover a late join. */
  get runsOut(): boolean {
    return this.pass.fromMs + this.pass.lengthMs >= this.pass.track.durationMs;
  }

  /** How far the deck says that it has got, with no guess at what it has played since. */
  get reportedMs(): number {
    return this.clock?.reportedMs ?? this.fromMs;
  }

  get hasProgressed(): boolean {
    return this.reportedMs - this.fromMs > MIN_PROGRESS_MS;
  }

  offsetAt(now: number): number {
    return this.hasEnded ? this.pass.lengthMs : (this.clock?.offsetAt(now) ?? this.fromMs);
  }

  leftAt(now: number): number {
    const missingMs = this.pass.fromMs + this.pass.lengthMs - this.fileMs;
    const shortfallMs = missingMs > 0 && missingMs < LARGEST_SHORTFALL_MS ? missingMs : 0;
    return this.pass.lengthMs - shortfallMs - this.offsetAt(now);
  }

  untilJoinAt(now: number): number {
    return this.leftAt(now) - (this.pass.joinOutMs ?? 0);
  }

  /** Where to carry on from. A deck that has stopped moving is where it last said it was. */
  placeAt(now: number): Place {
    const hasStalled = this.clock !== null && now - this.clock.advancedAt > STANDSTILL_MS;
    return placeIn(this.pass, Math.max(this.fromMs, hasStalled ? this.reportedMs : this.offsetAt(now)));
  }

  plannedLevelAt(now: number): number {
    return passLevel(this.pass, this.offsetAt(now) + HALF_BUFFER_MS);
  }

  softStartAt(now: number): number {
    return this.fromMs > 0 ? clamp01((this.offsetAt(now) + HALF_BUFFER_MS - this.fromMs) / SOFT_START_MS) : 1;
  }

  /** Call before `play`, so that the first level can be set in between. */
  startClock(now: number): void {
    this.clock = new DeckClock(now, this.fromMs, this.latency);
  }

  play(): void {
    this.deck.play();
  }

  /** Keeps the two sides of a gapless join from sounding at once. Call before `play`. */
  takeOverFrom(outgoing: Voice): void {
    const isDucked = this.deck.duck(outgoing.deck);
    // Waiting for a file that is about to run out would open a gap.
    if (!isDucked && !outgoing.runsOut && outgoing.pass.silentAtMs === null) this.waitsFor = outgoing;
  }

  setLevel(wanted: number): void {
    if (this.waitsFor?.level === 0) this.waitsFor = null;
    const level = this.waitsFor ? 0 : wanted;
    if (level === this.level) return;
    this.level = level;
    this.deck.setLevel(level * this.volume);
  }

  /** Asks the deck for its state, and tells whether it has stopped loading or moving. */
  pollIsStuck(): boolean {
    this.deck.poll();
    const now = this.output.now();
    if (this.deck.isOpening) return now - (this.openingSince ??= now) > OPENING_LIMIT_MS;
    this.loadingSince ??= now;
    if (!this.isReady) return now - this.loadingSince > START_LIMIT_MS;
    const usualLimitMs = this.isSettled ? STALL_LIMIT_MS : START_LIMIT_MS;
    const limitMs = this.deck.isBuffering ? BUFFERING_LIMIT_MS : usualLimitMs;
    return this.clock !== null && !this.hasEnded && now - this.clock.advancedAt > limitMs;
  }

  dispose(): void {
    this.level = 0;
    this.deck.dispose();
  }

  private openDeck(): Deck {
    const { track, fromMs } = this.pass;
    return this.output.openDeck(track, fromMs + this.fromMs, {
      onReady: (durationMs) => {
        this.fileMs = durationMs;
        this.isReady = true;
        this.listener.onUpdate();
      },
      onPosition: (positionMs) => {
        this.clock?.observe(this.output.now(), positionMs - fromMs);
        this.listener.onUpdate();
      },
      onEnded: () => {
        this.hasEnded = true;
        this.listener.onUpdate();
      },
      onFailed: (error) => this.fail(error),
      onInterrupted: () => this.listener.onInterrupted(),
    });
  }

  /** A player sometimes refuses a good file, so one that fails at its start is opened once more. */
  private fail(error: unknown): void {
    if (this.hasRetried || this.hasProgressed) return this.listener.onFailed(this, error);
    this.dispose();
    this.hasRetried = true;
    this.isReady = false;
    this.clock = this.openingSince = this.loadingSince = null;
    this.deck = this.openDeck();
  }
}
