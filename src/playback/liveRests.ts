import { DOUBLE_TAP_MS } from './liveControls';
import type { Control } from './liveControls';
import { firstButton } from './liveState';
import type { LiveState } from './liveState';
import type { AudioOutput } from './output';

/** A finger can be this far behind the screen. */
const REST_MS = 1000;
/** With the new dialog's own wait this makes a whole rest, so a late double tap cannot both ask and confirm. */
const AFTER_ENDING_MS = REST_MS - DOUBLE_TAP_MS;

type Resting = Pick<LiveState, 'resting' | 'isSettling'>;

/** Keeps a tap that was meant for one state from acting on the next. */
export class Rests {
  private readonly restsUntil = new Map<Control, number>();
  private settlesAt = 0;
  private cancelWake: (() => void) | null = null;

  constructor(
    private readonly output: AudioOutput,
    private readonly askBeforeFading: boolean,
    private readonly onOver: () => void,
  ) {}

  /** It follows the clock, since a locked phone's timers may not run. */
  read(): Resting {
    const now = this.output.now();
    return {
      resting: [...this.restsUntil].filter(([, until]) => until > now).map(([control]) => control),
      isSettling: this.settlesAt > now,
    };
  }

  /** The tap that opened Live Mode may have a second half. */
  begin(): void {
    this.rest(['playPause']);
    this.settle();
  }

  follow(before: LiveState, after: LiveState): void {
    const [was, is] = [firstButton(before), firstButton(after)];
    if (was.does !== is.does || was.momentIndex !== is.momentIndex) this.rest(['playPause']);
    if (before.phase !== 'fading' && after.phase === 'fading') this.rest(['silenceNow']);
    // Whatever lay under the dialog's buttons and would act without asking.
    if (before.dialog && !after.dialog) {
      this.rest(['playPause', 'bringBack', 'silenceNow']);
      if (!this.askBeforeFading) this.rest(['fadeOut']);
    }
    if (before.step !== after.step || before.dialog !== after.dialog) this.settle();
  }

  afterEnding(): void {
    this.settle(AFTER_ENDING_MS);
  }

  settle(ms = DOUBLE_TAP_MS): void {
    this.settlesAt = Math.max(this.settlesAt, this.output.now() + ms);
    this.wakeAtNextChange();
  }

  stop(): void {
    this.cancelWake?.();
  }

  private rest(controls: Control[]): void {
    for (const control of controls) this.restsUntil.set(control, this.output.now() + REST_MS);
    this.wakeAtNextChange();
  }

  private wakeAtNextChange(): void {
    this.stop();
    const now = this.output.now();
    const ends = [this.settlesAt, ...this.restsUntil.values()].filter((end) => end > now);
    if (ends.length === 0) return;
    this.cancelWake = this.output.wakeAfter(Math.ceil(Math.min(...ends) - now), () => {
      this.wakeAtNextChange();
      this.onOver();
    });
  }
}

export const isListening = (control: Control, { resting, isSettling }: Resting): boolean =>
  !resting.includes(control) && (!isSettling || control === 'playPause' || control === 'seek');
