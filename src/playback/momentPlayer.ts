import type { TrackRef } from '../domain/wedding/schemas';
import { Fader, type FadeOut } from './fader';
import { hasMoreToPlay, isJoinDue, isOver, isStandbyDue, needsFineTicks } from './joinTiming';
import type { Latency } from './latency';
import type { AudioOutput } from './output';
import { underFadeOut, withEndingOf, type Pass, type PlayableMoment } from './plan';
import { progressOf, type Progress } from './progress';
import { placeIn, Route, type Place } from './route';
import { Tails } from './tails';
import { Ticker } from './ticker';
import { Voice } from './voice';

const FINE_TICK_MS = 4;
const IDLE_TICK_MS = 100;
const SILENCE_NOW_MS = 200;

export type Ending = 'playedOut' | 'faded' | 'unplayable';

export interface MomentListener {
  onProgress(): void;
  /** The file would not open, and the next track has taken its place for this pass. */
  onTrackFailed(track: TrackRef, error: unknown): void;
  /** Something outside stopped the music, or a stall could not be recovered from. `place()` is still valid. */
  onInterrupted(): void;
  /** The player has already disposed of itself. */
  onEnd(ending: Ending): void;
}

/** Plays one moment once, from a place. To pause, keep its `place()` and stop it. */
export class MomentPlayer {
  /** In playing order: at most two that sound, then one on standby. */
  private voices: Voice[] = [];
  private isPlaying = false;
  /** The voice that was opened to recover from a stall. */
  private reopened: Voice | undefined;
  /**
   * The voice that was playing when a track last failed. Failed tracks are retried once another voice has followed
   * it.
   */
  private playingAtFailure: Voice | undefined;
  private readonly fader = new Fader();
  private readonly tails = new Tails();
  private readonly route: Route;
  private readonly ticker: Ticker;

  constructor(
    moment: PlayableMoment,
    from: Place | null,
    private readonly output: AudioOutput,
    private readonly latency: Latency,
    private listener: MomentListener,
  ) {
    this.route = new Route(moment);
    this.ticker = new Ticker(output, () => this.advance());
    this.openAt(from);
  }

  get fade(): FadeOut | null {
    return this.fader.fade;
  }

  play(): void {
    this.isPlaying = true;
    this.tick();
  }

  tick = (): void => {
    if (this.isPlaying) this.ticker.tick();
  };

  /** How long a fade that began now would take. A song's own ending, or the moment's, shortens it. */
  fadeLengthMs(wantedMs: number): number {
    const [now, lead] = [this.output.now(), this.lead()];
    const musicMs = lead ? this.route.msUnderFadeOut(lead.pass, lead.offsetAt(now), wantedMs) : 0;
    return Math.max(0, Math.min(wantedMs, musicMs, this.fade?.leftAt(now) ?? Infinity));
  }

  fadeOut(wantedMs: number): void {
    const [now, lead] = [this.output.now(), this.lead()];
    this.fader.fadeOut(now, this.fadeLengthMs(wantedMs), this.sounding());
    for (const voice of this.voices)
      if (voice === lead || !voice.hasStarted) voice.pass = underFadeOut(voice.pass, voice.offsetAt(now));
    const last = this.voices.findIndex(({ pass }) => pass.joinOutMs === null);
    if (last >= 0) this.drop(last + 1, Infinity);
    this.tick();
  }

  silenceNow(): void {
    this.fadeOut(SILENCE_NOW_MS);
  }

  bringBack(): void {
    this.fader.bringBack(this.output.now(), this.sounding());
    if (this.voices.at(-1)?.pass.joinOutMs === null) this.replan();
    this.tick();
  }

  setLowered(isLowered: boolean): void {
    this.fader.setLowered(isLowered, this.output.now(), this.isPlaying);
    this.tick();
  }

  keepPlaying(): void {
    this.route.keepPlaying();
    this.replan();
    this.tick();
  }

  /** Ramps to silence and disposes of itself. Its listener hears nothing more. */
  stop(rampMs: number, onSilent?: () => void): void {
    const finish = (): void => {
      this.dispose();
      onSilent?.();
    };
    const ignore = (): void => undefined;
    this.listener = { onProgress: ignore, onTrackFailed: ignore, onInterrupted: finish, onEnd: finish };
    if (this.sounding().length > 0) this.fadeOut(rampMs);
    else finish();
  }

  /** Where to carry on from. Null once nothing is left. */
  place(): Place | null {
    const now = this.output.now();
    const voice = this.voices.find((candidate) => hasMoreToPlay(candidate, now));
    if (voice) return voice.placeAt(now);
    const last = this.voices.at(-1);
    const next = last && this.route.after(last.pass);
    return next ? placeIn(next, 0) : null;
  }

  progress(): Progress | null {
    const lead = this.lead();
    return lead ? progressOf(lead, this.output.now()) : null;
  }

  /** How long the music goes on after this track, without those that failed. Infinity if the moment repeats. */
  msAfterTrack(): number {
    const lead = this.lead();
    return lead ? this.route.msAfter(lead.pass) : 0;
  }

  dispose(): void {
    this.isPlaying = false;
    this.ticker.stop();
    this.tails.disposeDue(Infinity);
    this.drop(0, Infinity);
  }

  private sounding(): Voice[] {
    return this.voices.filter((voice) => voice.hasStarted);
  }

  private lead(): Voice | undefined {
    return this.sounding().at(-1) ?? this.voices[0];
  }

  /** One step of playback. Everything follows from the clock, so a missed step does no lasting harm. */
  private advance(): number {
    for (const voice of [...this.voices]) {
      if (this.voices.includes(voice) && voice.pollIsStuck()) this.recover(voice, null);
    }
    const now = this.output.now();
    if (this.fade && this.fade.leftAt(now) <= 0) this.drop(0, Infinity);
    const last = this.voices.at(-1);
    if (!this.fade && last?.isSettled && last !== this.playingAtFailure && this.route.retryFailed())
      this.replan();
    this.openStandby(now);
    this.startIfDue(now);
    if (isOver(this.voices, now)) this.tails.add(this.voices.shift()!, now);
    this.setLevels(now);
    this.tails.disposeDue(now);

    const isSilent = this.voices.length === 0 && (this.fade || this.tails.isEmpty);
    if (this.isPlaying && isSilent) this.end(this.fade ? 'faded' : 'playedOut');
    if (this.isPlaying && this.voices.length > 0) this.listener.onProgress();
    const isBusy = this.sounding().some((voice) => needsFineTicks(voice, now, this.latency));
    return isBusy || this.fader.isMoving(now) ? FINE_TICK_MS : IDLE_TICK_MS;
  }

  private openAt(place: Place | null): void {
    const resumed = place && this.route.passOf(place.trackId, place);
    const pass = resumed ?? this.route.opening();
    if (pass) this.open(pass, resumed ? Math.min(place.offsetMs, pass.lengthMs) : 0);
    this.openStandby(this.output.now());
  }

  private open(pass: Pass, fromMs: number): void {
    this.voices.push(
      new Voice(this.fade ? underFadeOut(pass, fromMs) : pass, fromMs, this.output, this.latency, {
        onUpdate: this.tick,
        onFailed: (voice, error) => this.recover(voice, { error }),
        onInterrupted: () => this.listener.onInterrupted(),
      }),
    );
  }

  private openStandby(now: number): void {
    const last = this.voices.at(-1);
    if (!last || (!last.hasStarted && this.voices.length > 1) || !isStandbyDue(last, now)) return;
    const next = this.route.after(last.pass);
    // Resuming inside a crossfade brings both tracks back where they were.
    if (next) this.open(next, last.hasStarted ? 0 : Math.max(0, -last.untilJoinAt(now)));
  }

  private startIfDue(now: number): void {
    for (const [index, voice] of [...this.voices].entries()) {
      if (voice.hasStarted || !this.isPlaying) continue;
      const previous = this.voices[index - 1];
      if (!voice.isReady || (previous && !isJoinDue(previous, now, this.latency, this.ticker.gapMs))) return;
      if (index > 1) this.drop(0, 1);
      if (previous && !previous.pass.joinOutMs) voice.takeOverFrom(previous);
      voice.startClock(now);
      this.setLevels(now);
      voice.play();
    }
  }

  private setLevels(now: number): void {
    const sounding = this.sounding();
    const levels = this.fader.levelsAt(now, sounding);
    sounding.forEach((voice, index) => voice.setLevel(levels[index] ?? 0));
  }

  /** Reopens or skips a voice that has failed or, where `failure` is null, has stalled. */
  private recover(voice: Voice, failure: { error: unknown } | null): void {
    if (!this.voices.includes(voice)) return;
    if (voice === this.reopened && !voice.hasProgressed) return this.listener.onInterrupted();
    const hasOpenedBefore = failure ? voice.hasProgressed : voice.isReady || voice.fromMs > 0;
    if (!hasOpenedBefore) return this.skipFailed(voice, failure?.error ?? new Error('The file did not load'));
    const place = this.place();
    this.drop(0, Infinity);
    if (place) this.openAt(place);
    this.reopened = this.voices[0];
    this.tick();
  }

  private skipFailed(voice: Voice, error: unknown): void {
    const index = this.voices.indexOf(voice);
    const isLast = !this.voices[index + 1]?.hasStarted;
    this.route.avoid(voice.pass.track);
    this.drop(index, isLast ? Infinity : 1);
    this.playingAtFailure = this.voices.at(-1);
    this.listener.onTrackFailed(voice.pass.track, error);
    if (this.playingAtFailure) return isLast ? this.replan() : undefined;
    const replacement = this.route.insteadOf(voice.pass);
    if (!replacement) return this.end(this.fade ? 'faded' : 'unplayable');
    this.open(replacement, 0);
    this.listener.onProgress();
  }

  /** Replans how the last voice ends, after a change of route or a cancelled fade, with no jump in level. */
  private replan(): void {
    const now = this.output.now();
    const voice = this.voices.at(-1);
    const pass = voice && this.route.passOf(voice.pass.track.id, voice.pass);
    if (!pass) return;
    const level = this.fader.levelAt(now, this.sounding());
    voice.pass = withEndingOf(voice.pass, pass, voice.offsetAt(now));
    if (this.fader.levelAt(now, this.sounding()) !== level)
      this.fader.returnFrom(level, now, this.sounding());
  }

  private drop(index: number, count: number): void {
    for (const voice of this.voices.splice(index, count)) voice.dispose();
  }

  private end(ending: Ending): void {
    this.dispose();
    this.listener.onEnd(ending);
  }
}
