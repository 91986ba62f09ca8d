import type { Moment, Wedding } from '../../domain/wedding/schemas';
import type { Latency } from '../latency';
import { asksFirst, type Control, type Mode, type Phase, type RehearsalControl } from './controls';
import { afterBack, afterChoice, afterNext, currentIndex, freshStart, nextIndex } from './history';
import { playedIndexes, restarted, startingFrom, withoutPlace, type History } from './history';
import { placeFor } from './rehearsal';
import { COOLDOWN_MS } from './cooldowns';
import { LiveSound } from './sound';
import { boldControl, emptyBefore, FRESH_MOMENT, isAvailable, practisedTrackId } from './state';
import type { LiveState } from './state';
import { LiveView } from './view';
import type { Ending } from '../momentPlayer';
import type { AudioOutput } from '../output';
import { repeating } from '../plan';
import type { Place } from '../route';

const RAMP_MS = { jump: 120, pause: 300, stop: 1000 };

export interface LiveOptions extends Mode {
  wedding: Wedding;
  from: History;
  output: AudioOutput;
  latency: Latency;
  /** `bookmark` is the history to save for a relaunch. It treats a fade in progress as finished. */
  onChange(state: LiveState, bookmark: History): void;
  onFailure(error: unknown): void;
  onLeft(): void;
}

export interface Press {
  /** The state on screen when the finger came down. */
  beganIn?: LiveState;
  /** For a control of the running order. */
  momentIndex?: number;
  /** For the seek bar. */
  momentMs?: number;
}

/** Runs one wedding in Live Mode or a rehearsal: turns presses into sound, and sound into the state on screen. */
export class LiveSession {
  private readonly moments: Moment[];
  private readonly view: LiveView;
  private readonly sound: LiveSound;
  private history: History;
  /** What the history becomes when the fade under way is over. */
  private afterFade: History | null = null;
  private clickedAt = -Infinity;

  constructor(private readonly options: LiveOptions) {
    this.moments = options.wedding.moments;
    this.history = options.from;
    this.view = new LiveView(options, (state) => options.onChange(state, this.afterFade ?? this.history));
    this.sound = new LiveSound(options.output, options.latency, {
      onProgress: () => (this.view.needsUpdate(this.sound.read()) ? this.show({}) : this.view.tick()),
      onInterrupted: () => this.interrupt(),
      onRemotePlay: () => this.state.phase === 'interrupted' && this.play(),
      onEnd: (ending) => this.ended(ending),
      onTrackFailed: ({ title }, error) => {
        options.onFailure(error);
        this.view.show({ failedTitles: [...new Set([...this.state.failedTitles, title])] });
      },
    });
    this.cue(options.from);
  }

  get state(): LiveState {
    return this.view.state;
  }

  /** False if the press was ignored. The state then says why. */
  press(control: Control, press: Press = {}): boolean {
    const { state, view } = this;
    const { beganIn, momentIndex = state.practised, momentMs = 0 } = press;
    if (state.dialog && !(state.dialog === 'runningOrder' && 'momentIndex' in press)) return false;
    if (!isAvailable(control, state, this.moments, momentIndex)) return view.ignore(control);
    const beganTooSoon = beganIn && (beganIn.step !== state.step || beganIn.coolingDown.includes(control));
    if (beganTooSoon || view.cooldowns.read().includes(control)) return view.ignore('tooSoon');
    if (asksFirst(control, this.options)) this.show({ dialog: control, chosen: momentIndex });
    else this.perform(control, momentIndex, momentMs);
    return true;
  }

  /** A press on one of the dialog's buttons. */
  answer(button: 'confirm' | 'cancel'): boolean {
    if (this.view.cooldowns.read().includes('dialog')) return this.view.ignore('tooSoon');
    this[button]();
    return true;
  }

  /**
   * A clicker's forward key presses whichever button is bold. As its meaning keeps changing, it has a cooldown
   * after each click, and shares that of Play and Pause.
   */
  click(): boolean {
    const { state, view, clickedAt } = this;
    this.clickedAt = this.options.output.now();
    if (state.dialog && state.dialog !== 'fadeOut') return view.ignore('clicker');
    const control = boldControl(state);
    if (!control) return view.ignore('playPause');
    const isCoolingDown =
      this.clickedAt - clickedAt < COOLDOWN_MS || view.cooldowns.read().includes('playPause');
    if (isCoolingDown) return view.ignore('tooSoon');
    return state.dialog ? this.answer('confirm') : this.press(control);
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
    if (this.state.phase === 'leaving') return;
    this.record();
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

  private perform(control: Control, index: number, momentMs: number): void {
    const { phase, isLowered, momentIndex } = this.state;
    const { moments, sound } = this;
    switch (control) {
      case 'playPause':
        return phase === 'playing' ? this.pause('paused') : this.play();
      case 'fadeOut':
      case 'next':
        return this.moveOn(afterNext(this.record(), moments), momentIndex);
      case 'choose':
        return this.moveOn(afterChoice(this.record(), moments, index), index);
      case 'previous':
        return this.cue(afterBack(this.record(), moments));
      case 'restart':
        return this.cue(phase === 'finished' ? freshStart(moments) : restarted(this.history));
      case 'bringBack':
        this.afterFade = null;
        sound.player?.bringBack();
        return this.show({
          phase: 'playing',
          upNext: nextIndex(this.history, moments),
          practised: momentIndex,
        });
      case 'silenceNow':
        sound.player?.silenceNow();
        return this.show({});
      case 'lower':
        sound.player?.setLowered(!isLowered);
        return this.show({ isLowered: !isLowered });
      case 'keepPlaying':
        sound.player?.keepPlaying();
        return this.show({ isRepeating: true });
      case 'runningOrder':
        return this.show({ dialog: 'runningOrder' });
      case 'exit':
        return this.leave();
      default:
        return this.rehearse(control, index, momentMs);
    }
  }

  private rehearse(control: RehearsalControl, index: number, momentMs: number): void {
    const { phase, momentIndex } = this.state;
    const isSeek = control === 'seek' || control === 'nextTrack';
    const plays = !isSeek || phase === 'playing' || phase === 'fading';
    const carriesOn = isSeek && index === momentIndex && phase !== 'fading';
    const place = placeFor(control, this.moments[index] as Moment, practisedTrackId(this.state), momentMs);
    if (control === 'again' || control === 'hearStart') this.view.stopwatch.arm();
    else if (!carriesOn) this.view.stopwatch.hold();
    this.history = startingFrom(this.history, this.moments, index);
    const fresh = carriesOn ? { isUnplayable: false } : FRESH_MOMENT;
    this.load(place, RAMP_MS.jump, { ...fresh, phase: plays ? 'playing' : 'paused' });
    if (plays) this.play();
  }

  private play(): void {
    const { momentIndex: practised, isUnplayable } = this.state;
    if (isUnplayable) this.cue(this.history);
    this.view.showAfter({ phase: 'playing', countdown: null, practised }, () => this.sound.play());
  }

  private pause(phase: Phase): void {
    const place = this.sound.player?.place();
    if (!place) return this.ended('playedOut');
    if (phase === 'interrupted') this.sound.cut();
    this.load(place, RAMP_MS.pause, { phase });
  }

  private interrupt(): void {
    const { phase } = this.state;
    if (phase === 'playing') this.pause('interrupted');
    else if (phase === 'fading') this.ended('faded');
    else this.sound.endRamp();
  }

  /** Leaves the current moment: with its Fade Out if it is playing, and otherwise at once. */
  private moveOn(after: History, practised: number): void {
    const { phase, momentIndex: fadedIndex } = this.state;
    if (phase !== 'playing') return this.cue(after);
    this.afterFade = after;
    const upNext = currentIndex(after);
    this.view.showAfter({ phase: 'fading', upNext, fadedIndex, practised }, () => this.sound.fadeOut());
  }

  private ended(ending: Ending): void {
    const { failedTitles, practised } = this.state;
    if (ending === 'playedOut') this.record();
    this.sound.cut();
    if (this.afterFade) return this.cue(this.afterFade, { countdown: 0, practised });
    if (ending !== 'unplayable')
      return this.cue(afterNext(this.history, this.moments), { failedTitles, practised });
    this.history = withoutPlace(this.history);
    this.show({ ...FRESH_MOMENT, phase: 'cued', failedTitles, isUnplayable: true });
  }

  /** Loads the history's current moment without playing it: at its start, or paused where it was left. */
  private cue(history: History, shown: Partial<LiveState> = {}): void {
    const index = currentIndex(history);
    const { place = null, ...settings } = history.waiting[index] ?? {};
    const phase = index === this.moments.length ? 'finished' : place ? 'paused' : 'cued';
    const passedOver = emptyBefore(this.moments, index).flatMap(({ name, noMusic }) => (noMusic ? [] : name));
    this.history = history;
    this.view.stopwatch.arm();
    this.load(place, RAMP_MS.stop, { ...FRESH_MOMENT, ...settings, phase, passedOver, ...shown });
  }

  private load(place: Place | null, rampMs: number, shown: Partial<LiveState>): void {
    const { isLowered, isRepeating } = { ...this.state, ...shown };
    const momentIndex = currentIndex(this.history);
    const moment = this.moments[momentIndex];
    this.afterFade = null;
    this.sound.stop(rampMs);
    const nowPlaying = { title: moment?.name ?? '', artist: this.options.wedding.name };
    if (moment) this.sound.load(isRepeating ? repeating(moment) : moment, place, isLowered, nowPlaying);
    // After the last moment, release the audio output to save the battery.
    else this.sound.whenSilent(() => this.options.output.close());
    this.show({
      momentIndex,
      practised: momentIndex,
      upNext: nextIndex(this.history, this.moments),
      ...shown,
    });
  }

  private record(state = this.state): History {
    return (this.history = this.sound.record(this.history, state));
  }

  private show(fields: Partial<LiveState>): void {
    const history = this.record({ ...this.state, ...fields });
    this.view.show({ ...this.sound.read(), history, played: playedIndexes(history), ...fields });
  }
}
