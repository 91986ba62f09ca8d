import { asksFirst } from './liveControls';
import type { Control, Mode } from './liveControls';
import type { LiveState } from './liveState';
import type { AudioOutput } from './output';

/** A finger can be this far behind the screen. */
export const REST_MS = 1000;
/** Enough where a stray press does little harm, and for each of the two presses that a dialog needs. */
const SHORT_REST_MS = 600;
const HARMLESS: Control[] = ['lower', 'bringBack'];

/** They may lie beneath a dialog's buttons. */
const UNDER_DIALOG: Control[] = ['playPause', 'fadeOut', 'bringBack', 'silenceNow', 'lower', 'keepPlaying'];

type Resting = LiveState['resting'];

/** The controls that would now do something else than their place on the screen did before. */
function changedControls(before: LiveState, after: LiveState): Control[] {
  const wasFading = before.phase === 'fading';
  if (after.phase === 'fading') return wasFading ? [] : ['playPause', 'bringBack', 'silenceNow'];
  const moved: Control[] = ['next', 'previous', 'restart', 'again'];
  // The countdown has announced Play, so that answers at once.
  if (wasFading) return after.phase === 'playing' ? ['playPause', ...moved] : moved;
  if (before.momentIndex !== after.momentIndex) return ['playPause', ...moved];
  if (before.phase !== after.phase) return ['playPause'];
  return before.isLowered === after.isLowered ? [] : ['lower'];
}

/** Keeps a tap that was meant for one state from acting on the next. */
export class Rests {
  private readonly restsUntil = new Map<Resting[number], number>();
  private cancelWake: (() => void) | null = null;

  constructor(
    private readonly output: AudioOutput,
    private readonly mode: Mode,
    private readonly onOver: () => void,
  ) {}

  /** It follows the clock, since a locked phone's timers may not run. */
  read(): Resting {
    const now = this.output.now();
    return [...this.restsUntil].filter(([, until]) => until > now).map(([control]) => control);
  }

  follow(before: LiveState, after: LiveState): void {
    const asks = (control: Control): boolean => asksFirst(control, this.mode);
    const uncovered = before.dialog && !after.dialog ? UNDER_DIALOG.filter((control) => !asks(control)) : [];
    for (const control of [...changedControls(before, after), ...uncovered]) {
      const isPause = control === 'playPause' && after.phase === 'playing';
      this.rest(control, isPause || HARMLESS.includes(control) || asks(control) ? SHORT_REST_MS : REST_MS);
    }
    if (after.dialog && after.dialog !== before.dialog) this.rest('dialog', SHORT_REST_MS);
  }

  stop(): void {
    this.cancelWake?.();
  }

  private rest(what: Resting[number], ms: number): void {
    this.restsUntil.set(what, this.output.now() + ms);
    this.wakeAtNextChange();
  }

  private wakeAtNextChange(): void {
    this.stop();
    const now = this.output.now();
    const ends = [...this.restsUntil.values()].filter((end) => end > now);
    if (ends.length === 0) return;
    this.cancelWake = this.output.wakeAfter(Math.ceil(Math.min(...ends) - now), () => {
      this.wakeAtNextChange();
      this.onOver();
    });
  }
}
