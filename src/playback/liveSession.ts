import type { Moment, Wedding } from '../domain/wedding/schemas';
import { beforeEnding, placeAt } from './excerpts';
import type { Latency } from './latency';
import type { ConfirmedControl, Control, Phase } from './liveControls';
import { movedOn, NO_HISTORY, withPlace, withPlayed } from './liveHistory';
import type { Bookmark, History } from './liveHistory';
import { isListening } from './liveRests';
import { LiveSound } from './liveSound';
import { emptyBefore, FRESH_MOMENT, isAvailable, nextWithMusic, previousWithMusic } from './liveState';
import type { LiveState } from './liveState';
import { LiveView } from './liveView';
import type { Ending } from './momentPlayer';
import type { AudioOutput } from './output';
import { repeating } from './plan';
import type { Place } from './route';

const RAMP_MS = { jump: 120, pause: 300, stop: 1000 };
const ASKING: Control[] = ['next', 'previous', 'restart', 'choose', 'exit'];

export interface LiveOptions {
  wedding: Wedding;
  isRehearsal: boolean;
  askBeforeFading: boolean;
  from: Bookmark;
  output: AudioOutput;
  latency: Latency;
  onChange(state: LiveState, bookmark: Bookmark): void;
  onFailure(error: unknown): void;
  onLeft(): void;
}

export interface Press {
  /** The state's `step` when the finger came down. */
  beganAtStep?: number;
  /** For a control of the running order. */
  momentIndex?: number;
  /** For the seek bar. */
  momentMs?: number;
  /** It is aimed at nothing on the screen, so no rest holds it back. */
  isSystemBack?: boolean;
}

/** Runs one wedding in Live Mode or a rehearsal: turns presses into sound, and sound into the state on screen. */
export class LiveSession {
  private readonly moments: Moment[];
  private readonly view: LiveView;
  private readonly sound: LiveSound;
  /** The present moment's own place is in it from when it is paused, faded or left. */
  private history: History;
  private leftAt: Bookmark | null = null;

  constructor(private readonly options: LiveOptions) {
    const { wedding, from, output, latency } = options;
    const { momentIndex, isLowered, isRepeating, ...history } = from;
    this.moments = wedding.moments;
    this.history = history;
    this.view = new LiveView(options, (state) => options.onChange(state, this.leftAt ?? this.bookmark()));
    this.sound = new LiveSound(output, latency, {
      onProgress: () => this.view.showReading(this.sound.read()),
      onInterrupted: () => this.interrupt(),
      onRemotePlay: () => this.state.phase === 'interrupted' && this.play(),
      onEnd: (ending) => this.ended(ending),
      onTrackFailed: ({ title }, error) => {
        options.onFailure(error);
        this.view.show({ failedTitles: [...new Set([...this.state.failedTitles, title])] });
      },
    });
    this.cue(momentIndex, history.places[momentIndex] ? { isLowered, isRepeating } : {});
  }

  get state(): LiveState {
    return this.view.state;
  }

  /** False if the press was ignored. */
  press(control: Control, press: Press = {}): boolean {
    const { state } = this;
    const { beganAtStep = state.step, momentIndex = state.momentIndex, momentMs = 0 } = press;
    const isCovered = state.dialog && !(state.dialog === 'runningOrder' && 'momentIndex' in press);
    const listens = press.isSystemBack || isListening(control, this.view.rests.read());
    if (isCovered || beganAtStep !== state.step || !listens) return false;
    if (!isAvailable(control, state, this.moments, momentIndex)) return false;
    this.view.rests.settle();
    if (this.asks(control)) this.view.show({ dialog: control, chosen: momentIndex });
    else this.perform(control, momentIndex, momentMs);
    return true;
  }

  confirm(): void {
    const { dialog, chosen } = this.state;
    if (dialog) this.perform(dialog, chosen, 0);
  }

  cancel(): void {
    this.view.show({ dialog: null });
  }

  /** Ramps down and leaves, as a confirmed Exit does. */
  leave(): void {
    if (this.leftAt) return;
    this.leftAt = this.bookmark();
    this.sound.stop(RAMP_MS.stop);
    this.view.show({ phase: 'leaving', fadeMs: null, countdown: null, isEndingSoon: false });
    this.sound.whenSilent(() => {
      this.dispose();
      this.options.onLeft();
    });
  }

  dispose(): void {
    this.view.close();
    this.sound.cut();
    this.options.output.close();
  }

  /** A fade that is under way counts as done. */
  private bookmark(): Bookmark {
    const { phase, momentIndex, upNext, isLowered, isRepeating } = this.state;
    if (phase === 'fading') {
      const history = movedOn(this.history, momentIndex, this.history.places[momentIndex] ?? null);
      return { ...history, momentIndex: upNext, isLowered: false, isRepeating: false };
    }
    return { ...withPlace(this.history, momentIndex, this.place()), momentIndex, isLowered, isRepeating };
  }

  private asks(control: Control): control is ConfirmedControl {
    const { isRehearsal, askBeforeFading } = this.options;
    return !isRehearsal && (ASKING.includes(control) || (control === 'fadeOut' && askBeforeFading));
  }

  private perform(control: Control, index: number, momentMs: number): void {
    const { phase, momentIndex, upNext, isLowered, stopwatch } = this.state;
    const { player } = this.sound;
    const moment = this.moments[index];
    switch (control) {
      case 'playPause':
        return phase === 'playing' ? this.pause('paused') : this.play();
      case 'fadeOut':
      case 'next':
      case 'choose': {
        const target = control === 'choose' ? index : upNext;
        return phase === 'playing' ? this.fade(target) : this.goTo(target);
      }
      case 'previous':
        return this.goTo(previousWithMusic(this.moments, momentIndex));
      case 'restart':
        this.history = moment ? withPlace(this.history, index, null) : NO_HISTORY;
        return this.cue(moment ? index : 0);
      case 'bringBack':
        player?.bringBack();
        return this.show({ phase: 'playing', upNext: nextWithMusic(this.moments, momentIndex + 1) });
      case 'silenceNow':
        player?.silenceNow();
        return this.show({});
      case 'lower':
        player?.setLowered(!isLowered);
        return this.show({ isLowered: !isLowered });
      case 'keepPlaying':
        player?.keepPlaying();
        return this.show({ isRepeating: true });
      case 'runningOrder':
        return this.view.show({ dialog: 'runningOrder' });
      case 'exit':
        return this.leave();
      case 'again':
      case 'hearStart':
        return this.jump(control === 'again' ? (stopwatch?.momentIndex ?? index) : index, null);
      case 'hearEnding':
        return moment && this.jump(index, beforeEnding(moment));
      case 'nextTrack':
        return this.seek(player?.placeOfNext() ?? null);
      case 'seek':
        return moment && this.seek(placeAt(moment, momentMs));
    }
  }

  private play(): void {
    const { momentIndex, isUnplayable } = this.state;
    if (isUnplayable) this.cue(momentIndex);
    const nowPlaying = { title: this.moments[momentIndex]?.name ?? '', artist: this.options.wedding.name };
    this.view.showAfter({ phase: 'playing', countdown: null }, () => this.sound.play(nowPlaying));
  }

  private pause(phase: Phase): void {
    const place = this.place();
    if (!place) return this.ended('playedOut');
    if (phase === 'interrupted') this.sound.cut();
    this.load(this.state.momentIndex, place, RAMP_MS.pause, { phase });
  }

  private interrupt(): void {
    const { phase } = this.state;
    if (phase === 'playing') this.pause('interrupted');
    else if (phase === 'fading') this.ended('faded');
    else this.sound.endRamp();
  }

  private fade(upNext: number): void {
    const fadedIndex = this.state.momentIndex;
    const place = this.place();
    // With no place left, the music has just played to its end.
    this.history = withPlace(
      place ? this.history : withPlayed(this.history, fadedIndex, true),
      fadedIndex,
      place,
    );
    this.view.showAfter({ phase: 'fading', upNext, fadedIndex }, () => this.sound.fadeOut());
  }

  private ended(ending: Ending): void {
    const { phase, momentIndex, upNext, failedTitles } = this.state;
    const { history } = this;
    this.sound.cut();
    this.view.rests.afterEnding();
    if (phase === 'fading') {
      this.history = movedOn(history, momentIndex, history.places[momentIndex] ?? null);
      return this.cue(upNext, { countdown: 0 });
    }
    const isUnplayable = ending === 'unplayable';
    this.history = withPlace(withPlayed(history, momentIndex, !isUnplayable), momentIndex, null);
    if (isUnplayable) this.show({ ...FRESH_MOMENT, phase: 'cued', failedTitles, isUnplayable });
    else this.cue(upNext, { failedTitles });
  }

  /** Leaves the present moment waiting where it is. */
  private goTo(index: number): void {
    const { momentIndex } = this.state;
    this.history = (index > momentIndex ? movedOn : withPlace)(this.history, momentIndex, this.place());
    this.cue(index);
  }

  private seek(place: Place | null): void {
    const { phase, momentIndex } = this.state;
    const isSounding = phase === 'playing' || phase === 'fading';
    this.load(momentIndex, place, RAMP_MS.jump, {
      phase: isSounding ? 'playing' : 'paused',
      isUnplayable: false,
    });
    if (isSounding) this.play();
  }

  private jump(index: number, place: Place | null): void {
    this.history = withPlace(this.history, index, null);
    this.view.stopwatch.arm();
    this.load(index, place, RAMP_MS.jump, { ...FRESH_MOMENT, phase: 'playing' });
    this.play();
  }

  /** The first moment with music from `from` on, at its start or where it was left. */
  private cue(from: number, shown: Partial<LiveState> = {}): void {
    const index = nextWithMusic(this.moments, from);
    const place = this.history.places[index] ?? null;
    const phase = index === this.moments.length ? 'finished' : place ? 'paused' : 'cued';
    const passedOver = emptyBefore(this.moments, index);
    this.view.stopwatch.arm();
    this.load(index, place, RAMP_MS.stop, { ...FRESH_MOMENT, phase, passedOver, ...shown });
  }

  private load(momentIndex: number, place: Place | null, rampMs: number, shown: Partial<LiveState>): void {
    const { isLowered, isRepeating } = { ...this.state, ...shown };
    const moment = this.moments[momentIndex];
    this.sound.stop(rampMs);
    if (moment) this.sound.load(isRepeating ? repeating(moment) : moment, place, isLowered);
    // The day is over, and the phone need not be kept ready for hours.
    else this.sound.whenSilent(() => this.options.output.close());
    this.show({ momentIndex, upNext: nextWithMusic(this.moments, momentIndex + 1), ...shown });
  }

  private place(): Place | null {
    return this.state.phase === 'cued' ? null : (this.sound.player?.place() ?? null);
  }

  private show(fields: Partial<LiveState>): void {
    const { played, places } = this.history;
    this.view.show({ ...this.sound.read(), played, waiting: Object.keys(places).map(Number), ...fields });
  }
}
