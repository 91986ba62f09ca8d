import type { TrackRef } from '../domain/schemas';
import { FadeOut } from './fadeOut';
import type { Latency } from './latency';
import type { AudioOutput } from './output';
import type { Pass, PlayableMoment } from './plan';
import { placeIn, Route } from './route';
import type { Place } from './route';
import { Ticker } from './ticker';
import { Voice } from './voice';

const FINE_TICK_MS = 4;
const IDLE_TICK_MS = 100;
const NEAR_JOIN_MS = 400;
/** The next deck opens this long before its join. Much sooner, and a browser would put it to sleep. */
const OPENING_MS = 8000;
/** Opening waits for the present deck to settle, unless the join is this near. */
const LATEST_OPENING_MS = 1500;
/** A start is heard up to one output buffer after it is asked for. */
const START_SPREAD_MS = 20;
/** At a gapless join the old track stays this long, so that the new one is surely there. */
const HANDOVER_MS = 8;
/** A file's own ending is left to play out, even if its end is never reported. */
const PLAY_OUT_MS = 300;

export type Ending = 'playedOut' | 'faded' | 'unplayable';

export interface MomentListener {
  onProgress(): void;
  onTrackFailed(track: TrackRef, error: unknown): void;
  onInterrupted(): void;
  /** The player has already disposed of itself. */
  onEnd(ending: Ending): void;
}

export interface Progress {
  track: TrackRef;
  elapsedMs: number;
  lengthMs: number;
  /** From the start of the moment. */
  momentMs: number;
}

/** Plays one moment once, from a place. To pause, keep its `place()` and dispose of it. */
export class MomentPlayer {
  fade: FadeOut | null = null;
  /** In playing order: at most two that sound, then one on standby. */
  private voices: Voice[] = [];
  private isPlaying = false;
  private readonly route: Route;
  private readonly ticker: Ticker;

  constructor(
    moment: PlayableMoment,
    from: Place | null,
    private readonly output: AudioOutput,
    private readonly latency: Latency,
    private readonly listener: MomentListener,
  ) {
    this.route = new Route(moment);
    this.ticker = new Ticker(output, () => this.advance());
    const resumed = from && this.route.passOf(from.trackId, from);
    const pass = resumed ?? this.route.opening();
    if (pass) this.open(pass, resumed ? from.offsetMs : 0);
    this.openStandby(output.now());
  }

  play(): void {
    this.isPlaying = true;
    this.tick();
  }

  tick = (): void => {
    if (this.isPlaying) this.ticker.tick();
  };

  /** Fades over `wantedMs`, or over the music left if that is less. No different track starts under it. */
  fadeOut(wantedMs: number): void {
    const now = this.output.now();
    const sounding = this.sounding();
    const lead = sounding.at(-1);
    const loops = lead !== undefined && this.route.after(lead.pass)?.track === lead.pass.track;
    const musicLeftMs = loops ? Infinity : (lead?.leftAt(now) ?? 0);
    const lengthMs = Math.max(0, Math.min(wantedMs, musicLeftMs, this.fade?.leftAt(now) ?? Infinity));
    this.fade = new FadeOut(now, lengthMs, sounding, loops ? lead.pass.track : null);
    if (!loops) this.drop(sounding.length, Infinity);
    this.tick();
  }

  /** Where to carry on from. Null once nothing is left. */
  place(): Place | null {
    const now = this.output.now();
    const voice = this.voices.find((candidate) => candidate.leftAt(now) > START_SPREAD_MS);
    if (voice) return placeIn(voice.pass, Math.max(voice.fromMs, voice.offsetAt(now)));
    const last = this.voices.at(-1);
    const next = last && this.route.after(last.pass);
    return next ? placeIn(next, 0) : null;
  }

  progress(): Progress | null {
    const lead = this.lead();
    if (!lead) return null;
    const { track, lengthMs, startMs } = lead.pass;
    const elapsedMs = Math.min(lengthMs, Math.max(lead.fromMs, lead.offsetAt(this.output.now())));
    return { track, elapsedMs, lengthMs, momentMs: startMs + elapsedMs };
  }

  endsWithin(ms: number): boolean {
    const lead = this.lead();
    return lead !== undefined && this.route.endsWithin(lead.pass, lead.offsetAt(this.output.now()) + ms);
  }

  dispose(): void {
    this.isPlaying = false;
    this.ticker.stop();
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
      if (this.voices.includes(voice) && voice.pollIsStuck()) this.fail(voice, new Error('Playback stalled'));
    }
    const now = this.output.now();
    if (this.fade && this.fade.leftAt(now) <= 0) this.drop(0, Infinity);
    this.openStandby(now);
    this.startIfDue(now);
    if (this.isOver(now)) this.drop(0, 1);
    this.setLevels(now);

    if (this.isPlaying && this.voices.length === 0) this.end(this.fade ? 'faded' : 'playedOut');
    if (this.isPlaying) this.listener.onProgress();
    return this.needsFineTicks(now) ? FINE_TICK_MS : IDLE_TICK_MS;
  }

  private open(pass: Pass, fromMs: number): void {
    this.voices.push(
      new Voice(pass, fromMs, this.output, this.latency, {
        onNews: this.tick,
        onFailed: (voice, error) => this.fail(voice, error),
        onInterrupted: () => this.listener.onInterrupted(),
      }),
    );
  }

  private openStandby(now: number): void {
    const last = this.voices.at(-1);
    if (!last || (!last.hasStarted && this.voices.length > 1)) return;
    const untilJoinMs = last.untilJoinAt(now);
    if (untilJoinMs > (last.isSettled ? OPENING_MS : LATEST_OPENING_MS) && !last.hasEnded) return;
    const next = this.route.after(last.pass);
    if (!next || (this.fade && next.track !== this.fade.loopingTrack)) return;
    // Resuming inside a crossfade brings both tracks back where they were.
    this.open(next, last.hasStarted ? 0 : Math.max(0, -untilJoinMs));
  }

  private startIfDue(now: number): void {
    for (const [index, voice] of [...this.voices].entries()) {
      if (voice.hasStarted || !this.isPlaying) continue;
      const previous = this.voices[index - 1];
      if (!voice.isReady || (previous && !this.isJoinDue(previous, now))) return;
      if (index > 1) this.drop(0, 1);
      voice.startClock(now);
      this.setLevels(now);
      voice.play();
    }
  }

  private isJoinDue(previous: Voice, now: number): boolean {
    const { gapMs } = this.ticker;
    const { usualStartMs, slowStartMs } = this.latency;
    // A crossfade starts on the nearest tick. A gapless join must not be late, so it takes the one before.
    const gaplessLeadMs = (previous.runsOut ? slowStartMs + START_SPREAD_MS : usualStartMs) + gapMs;
    const leadMs = previous.pass.joinOutMs ? usualStartMs + gapMs / 2 : gaplessLeadMs;
    return previous.hasStarted && previous.untilJoinIsHeardAt(now) <= leadMs;
  }

  /** Whether the oldest voice has nothing more to give. */
  private isOver(now: number): boolean {
    const [voice, next] = this.voices;
    if (!voice?.hasStarted) return false;
    if (voice.hasEnded) return true;
    if (next?.hasStarted && !voice.pass.joinOutMs) return next.offsetAt(now) >= next.fromMs + HANDOVER_MS;
    return voice.leftAt(now) <= (voice.runsOut && !next ? -PLAY_OUT_MS : 0);
  }

  private setLevels(now: number): void {
    const sounding = this.sounding();
    const faded = this.fade?.levelsAt(now, sounding);
    sounding.forEach((voice, index) => voice.setLevel(faded?.[index] ?? voice.plannedLevelAt(now)));
  }

  private needsFineTicks(now: number): boolean {
    const isBusy = (voice: Voice): boolean =>
      !voice.isSettled ||
      voice.level < 1 ||
      voice.untilJoinAt(now) < NEAR_JOIN_MS + this.latency.slowStartMs + voice.pass.closingFadeMs;
    return this.fade !== null || this.sounding().some(isBusy);
  }

  private fail(voice: Voice, error: unknown): void {
    const index = this.voices.indexOf(voice);
    if (index < 0) return;
    this.route.avoid(voice.pass.track);
    this.drop(index, this.voices[index + 1]?.hasStarted ? 1 : Infinity);
    this.listener.onTrackFailed(voice.pass.track, error);

    const previous = this.voices[index - 1];
    if (previous && !voice.hasStarted) this.replan(previous);
    if (this.voices.length > 0) return;
    const replacement = this.fade ? null : this.route.insteadOf(voice.pass);
    if (!replacement) return this.end(this.fade ? 'faded' : 'unplayable');
    this.open(replacement, 0);
    this.listener.onProgress();
  }

  /** Gives a voice a new ending, with ramps that fit the time left, so that its level does not jump. */
  private replan(voice: Voice): void {
    const now = this.output.now();
    const pass = this.route.passOf(voice.pass.track.id, voice.pass);
    if (!pass || voice.untilJoinAt(now) <= 0) return;
    const leftMs = voice.leftAt(now);
    const joinOutMs = pass.joinOutMs && Math.min(pass.joinOutMs, leftMs);
    voice.pass = { ...pass, joinOutMs, closingFadeMs: Math.min(pass.closingFadeMs, leftMs) };
  }

  private drop(index: number, count: number): void {
    for (const voice of this.voices.splice(index, count)) voice.dispose();
  }

  private end(ending: Ending): void {
    this.dispose();
    this.listener.onEnd(ending);
  }
}
