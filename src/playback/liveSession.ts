import type { Moment, Wedding } from '../domain/schemas';
import type { Latency } from './latency';
import { DOUBLE_TAP_MS } from './liveControls';
import type { Action, Control, Phase } from './liveControls';
import { actionOf, nextWithMusic, previousWithMusic } from './liveState';
import type { LiveState } from './liveState';
import { MomentPlayer } from './momentPlayer';
import type { Ending } from './momentPlayer';
import type { AudioOutput } from './output';
import type { Place } from './route';

const EXIT_FADE_MS = 1000;
const ZERO_LINGERS_MS = 1500;
const ENDING_SOON_MS = 30_000;

/** Enough to reopen Live Mode where it was. A null place is the start of the moment. */
export interface Bookmark {
  momentIndex: number;
  place: Place | null;
}

export interface LiveOptions {
  wedding: Wedding;
  askBeforeFading: boolean;
  from: Bookmark | null;
  output: AudioOutput;
  latency: Latency;
  onChange(state: LiveState, bookmark: Bookmark): void;
  onFailure(error: unknown): void;
  onLeft(): void;
}

const UNTROUBLED = { passedOver: [], failedTitles: [], isUnplayable: false };

/** Runs one wedding in Live Mode: turns presses into sound, and sound into the state on screen. */
export class LiveSession {
  state: LiveState = {
    ...UNTROUBLED,
    phase: 'cued',
    momentIndex: 0,
    step: 0,
    dialog: null,
    trackId: null,
    elapsedSec: 0,
    leftSec: 0,
    isEndingSoon: false,
    fadeMs: null,
    countdown: null,
  };
  private player: MomentPlayer | null = null;
  private isDisposed = false;
  private cancelLinger: (() => void) | null = null;
  private readonly pressedAt = new Map<Control, number>();
  private readonly moments: Moment[];

  constructor(private readonly options: LiveOptions) {
    const { wedding, from } = options;
    this.moments = wedding.moments;
    if (from?.place) this.load('paused', from.momentIndex, from.place, {});
    else this.cue(from?.momentIndex ?? 0);
    this.publish();
  }

  /** `beganAtStep` is the state's `step` when the finger came down. False if the press was ignored. */
  press(control: Control, beganAtStep = this.state.step): boolean {
    const now = this.options.output.now();
    const action = actionOf(control, this.state, this.moments);
    const isDoubleTap = now - (this.pressedAt.get(control) ?? -Infinity) < DOUBLE_TAP_MS;
    if (!action || isDoubleTap || beganAtStep !== this.state.step || this.state.dialog) return false;
    this.pressedAt.set(control, now);
    if (control === 'playPause' || (control === 'fadeOut' && !this.options.askBeforeFading))
      this.perform(action);
    else this.update({ dialog: control });
    return true;
  }

  confirm(): void {
    const { dialog } = this.state;
    const action = dialog && actionOf(dialog, this.state, this.moments);
    if (action) this.perform(action);
    this.cancel();
  }

  cancel(): void {
    this.update({ dialog: null });
  }

  private bookmark(): Bookmark {
    const { phase, momentIndex } = this.state;
    if (phase === 'fading') return { momentIndex: momentIndex + 1, place: null };
    return { momentIndex, place: phase === 'cued' ? null : (this.player?.place() ?? null) };
  }

  dispose(): void {
    this.isDisposed = true;
    this.silence();
    this.options.output.close();
  }

  private silence(): void {
    this.cancelLinger?.();
    this.player?.dispose();
    this.player = null;
    this.options.output.letGo();
  }

  private perform(action: Action): void {
    const { momentIndex } = this.state;
    switch (action) {
      case 'play':
        return this.play();
      case 'pause':
        return this.pause('paused');
      case 'fadeThenCueNext':
        return this.fade('fading', (this.moments[momentIndex]?.fadeOutSec ?? 0) * 1000);
      case 'cueNext':
        return this.cue(momentIndex + 1);
      case 'cuePrevious':
        return this.cue(previousWithMusic(this.moments, momentIndex));
      case 'cueAgain':
        return this.cue(momentIndex);
      case 'cueFirst':
        return this.cue(0);
      case 'fadeThenLeave':
        return this.fade('leaving', EXIT_FADE_MS);
      case 'leave':
        return this.leave();
    }
  }

  private play(): void {
    const { momentIndex, isUnplayable } = this.state;
    if (isUnplayable) this.cue(momentIndex);
    // The state is shown only after the sound has been asked for.
    this.state = this.changed({ phase: 'playing', countdown: null });
    this.player?.play();
    if (this.state.phase !== 'playing') return;
    const nowPlaying = { title: this.moments[momentIndex]?.name ?? '', artist: this.options.wedding.name };
    this.options.output.hold(nowPlaying, {
      onPulse: () => this.player?.tick(),
      onInterrupted: () => this.interrupt(),
      onRemotePlay: () => this.state.phase === 'interrupted' && this.play(),
    });
    this.publish();
  }

  private pause(phase: Phase): void {
    const place = this.player?.place();
    if (place) this.load(phase, this.state.momentIndex, place, {});
    else this.cue(this.state.momentIndex + 1);
  }

  private interrupt(): void {
    const { phase } = this.state;
    if (phase === 'playing') this.pause('interrupted');
    else if (phase === 'fading' || phase === 'leaving') this.ended('faded');
  }

  private fade(phase: Phase, lengthMs: number): void {
    this.state = this.changed({ phase, dialog: null });
    this.player?.fadeOut(lengthMs);
    this.publish();
  }

  private ended(ending: Ending): void {
    const { phase, momentIndex, failedTitles } = this.state;
    if (phase === 'leaving') return this.leave();
    if (ending === 'unplayable') {
      this.silence();
      return this.update({ ...this.reading(), phase: 'cued', dialog: null, isUnplayable: true });
    }
    this.cue(momentIndex + 1, ending === 'faded' ? { countdown: 0 } : { failedTitles });
    this.cancelLinger = this.options.output.wakeAfter(ZERO_LINGERS_MS, () => {
      if (this.state.countdown === 0) this.update({ countdown: null });
    });
  }

  private leave(): void {
    this.dispose();
    this.state = this.changed({ phase: 'leaving', dialog: null });
    this.options.onLeft();
  }

  private cue(from: number, shown: Partial<LiveState> = {}): void {
    const index = nextWithMusic(this.moments, from);
    const passedOver = this.moments
      .slice(previousWithMusic(this.moments, index) + 1, index)
      .map(({ name }) => name);
    const phase = index < this.moments.length ? 'cued' : 'finished';
    this.load(phase, index, null, { ...UNTROUBLED, dialog: null, passedOver, ...shown });
  }

  /** Falls silent and loads fresh decks, which the system cannot resume behind our back. */
  private load(phase: Phase, momentIndex: number, place: Place | null, shown: Partial<LiveState>): void {
    this.silence();
    const moment = this.moments[momentIndex];
    if (moment) {
      this.player = new MomentPlayer(moment, place, this.options.output, this.options.latency, {
        onProgress: () => this.update(this.reading()),
        onInterrupted: () => this.interrupt(),
        onEnd: (ending) => this.ended(ending),
        onTrackFailed: ({ title }, error) => {
          this.options.onFailure(error);
          this.update({ failedTitles: [...new Set([...this.state.failedTitles, title])] });
        },
      });
    }
    this.update({ ...this.reading(), phase, momentIndex, ...shown });
  }

  private reading(): Partial<LiveState> {
    const progress = this.player?.progress();
    const fade = this.player?.fade;
    const elapsedSec = Math.floor((progress?.elapsedMs ?? 0) / 1000);
    return {
      trackId: progress?.track.id ?? null,
      elapsedSec,
      // Derived from the elapsed seconds, so that both figures change on the same tick.
      leftSec: Math.max(0, Math.round((progress?.lengthMs ?? 0) / 1000) - elapsedSec),
      isEndingSoon: !fade && (this.player?.endsWithin(ENDING_SOON_MS) ?? false),
      fadeMs: fade?.lengthMs ?? null,
      countdown: fade ? Math.ceil(Math.max(0, fade.leftAt(this.options.output.now())) / 1000) : null,
      // Under a fade the countdown is the only clock.
      ...(fade && { elapsedSec: this.state.elapsedSec, leftSec: this.state.leftSec }),
    };
  }

  private publish(): void {
    if (!this.isDisposed) this.options.onChange(this.state, this.bookmark());
  }

  private changed(fields: Partial<LiveState>): LiveState {
    const { state } = this;
    const next = { ...state, ...fields };
    if ((Object.keys(fields) as (keyof LiveState)[]).every((key) => next[key] === state[key])) return state;
    const hasMoved = next.phase !== state.phase || next.momentIndex !== state.momentIndex;
    return hasMoved ? { ...next, step: state.step + 1 } : next;
  }

  private update(fields: Partial<LiveState>): void {
    const before = this.state;
    this.state = this.changed(fields);
    if (this.state !== before) this.publish();
  }
}
