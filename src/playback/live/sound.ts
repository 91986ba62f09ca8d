import type { Latency } from '../latency';
import { playedOut, withPlace } from './history';
import type { History } from './history';
import { NOTHING_LOADED } from './state';
import type { LiveState } from './state';
import { MomentPlayer } from '../momentPlayer';
import type { MomentListener } from '../momentPlayer';
import type { AudioOutput, NowPlaying } from '../output';
import { planMoment } from '../plan';
import type { PlayableMoment } from '../plan';
import type { Place } from '../route';

const ENDING_SOON_MS = 30_000;

interface Listener extends MomentListener {
  onRemotePlay(): void;
}

/** The loaded moment's player, and the one before it while that ramps down. The two never sound together. */
export class LiveSound {
  player: MomentPlayer | null = null;
  private outgoing: MomentPlayer | null = null;
  private afterSilence: (() => void) | null = null;
  private isPlaying = false;
  private nowPlaying: NowPlaying = { title: '', artist: '' };
  private moment: PlayableMoment | null = null;

  constructor(
    private readonly output: AudioOutput,
    private readonly latency: Latency,
    private readonly listener: Listener,
  ) {}

  private get fadeOutMs(): number {
    return (this.moment?.fadeOutSec ?? 0) * 1000;
  }

  /** Always opens new decks, because expo-audio resumes paused ones by itself after a call. */
  load(moment: PlayableMoment, place: Place | null, isLowered: boolean, nowPlaying: NowPlaying): void {
    this.output.open(nowPlaying);
    this.nowPlaying = nowPlaying;
    this.moment = moment;
    this.player = new MomentPlayer(moment, place, this.output, this.latency, this.listener);
    this.player.setLowered(isLowered);
  }

  play(): void {
    const { player, nowPlaying } = this;
    this.whenSilent(() => {
      this.isPlaying = true;
      player?.play();
      if (!this.isPlaying) return;
      this.output.hold(nowPlaying, {
        onTick: () => (this.outgoing ?? this.player)?.tick(),
        onInterrupted: () => this.listener.onInterrupted(),
        onRemotePlay: () => this.listener.onRemotePlay(),
      });
    });
  }

  /** Unloads the moment, with a ramp if it is sounding. */
  stop(rampMs: number): void {
    const { player, isPlaying } = this;
    this.player = this.afterSilence = null;
    this.isPlaying = false;
    if (!player || !isPlaying) return player?.dispose();
    this.outgoing = player;
    player.stop(rampMs, () => this.endRamp());
  }

  /** For music that has ended, or that the system has stopped already. */
  cut(): void {
    this.player?.dispose();
    this.player = this.afterSilence = null;
    this.isPlaying = false;
    this.endRamp();
  }

  endRamp(): void {
    const { afterSilence } = this;
    this.outgoing?.dispose();
    this.outgoing = this.afterSilence = null;
    this.output.letGo();
    afterSilence?.();
  }

  whenSilent(run: () => void): void {
    if (this.outgoing) this.afterSilence = run;
    else run();
  }

  fadeOut(): void {
    this.player?.fadeOut(this.fadeOutMs);
  }

  /**
   * The history, updated with the loaded moment's position. During a fade it keeps the position where the fade
   * began.
   */
  record(history: History, { phase, isLowered, isRepeating }: LiveState): History {
    const { player, moment } = this;
    if (!player || !moment || phase === 'cued' || phase === 'fading') return history;
    const place = player.place();
    return place
      ? withPlace(history, { place, isLowered, isRepeating })
      : playedOut(history, planMoment(moment).durationMs);
  }

  read(): Partial<LiveState> {
    const { player } = this;
    const progress = player?.progress();
    if (!player || !progress) return NOTHING_LOADED;
    const { fade } = player;
    // During a fade the screen shows the countdown in place of the track's times.
    if (fade) {
      const countdown = Math.ceil(Math.max(0, fade.leftAt(this.output.now())) / 1000);
      return { isEndingSoon: false, fadeMs: fade.lengthMs, countdown };
    }
    const elapsedSec = Math.floor(progress.elapsedMs / 1000);
    const afterMs = player.msAfterTrack();
    return {
      trackId: progress.track.id,
      elapsedSec,
      // Derived from the elapsed seconds, so that both figures change on the same tick.
      leftSec: Math.max(0, Math.round(progress.lengthMs / 1000) - elapsedSec),
      afterTrackSec: Math.round(afterMs / 1000),
      isEndingSoon: progress.lengthMs - progress.elapsedMs + afterMs <= ENDING_SOON_MS,
      fadeSec: Math.ceil(player.fadeLengthMs(this.fadeOutMs) / 1000),
      fadeMs: null,
      countdown: null,
    };
  }
}
