import { asksFirst } from './controls';
import type { Control, Mode } from './controls';
import type { LiveState } from './state';
import type { AudioOutput } from '../output';

/** How long a control ignores presses after its meaning changes: the time that a person may need to notice. */
export const COOLDOWN_MS = 1000;
/** For controls where a stray press does little harm, and for those that a dialog confirms. */
const SHORT_COOLDOWN_MS = 600;
const HARMLESS: Control[] = ['lower', 'bringBack'];

/** Controls that a closing dialog may uncover, where a late press on its buttons would land. */
const UNDER_DIALOG: Control[] = ['playPause', 'fadeOut', 'bringBack', 'silenceNow', 'lower', 'keepPlaying'];

type CoolingDown = LiveState['coolingDown'];

/** The controls whose button does something different in `after` than it did in `before`. */
function changedControls(before: LiveState, after: LiveState): Control[] {
  const wasFading = before.phase === 'fading';
  if (after.phase === 'fading') return wasFading ? [] : ['playPause', 'bringBack', 'silenceNow'];
  const moved: Control[] = ['next', 'previous', 'restart', 'again'];
  // Play has no cooldown after a fade, because the countdown has warned of the change.
  if (wasFading) return after.phase === 'playing' ? ['playPause', ...moved] : moved;
  if (before.momentIndex !== after.momentIndex) return ['playPause', ...moved];
  if (before.phase !== after.phase) return ['playPause'];
  return before.isLowered === after.isLowered ? [] : ['lower'];
}

/** Briefly disables controls after a change of state, so that a tap meant for the old state does nothing. */
export class Cooldowns {
  private readonly endTimes = new Map<CoolingDown[number], number>();
  private cancelWake: (() => void) | null = null;

  constructor(
    private readonly output: AudioOutput,
    private readonly mode: Mode,
    private readonly onOver: () => void,
  ) {}

  /** Compares with the clock instead of relying on timers, which may not run on a locked phone. */
  read(): CoolingDown {
    const now = this.output.now();
    return [...this.endTimes].filter(([, until]) => until > now).map(([control]) => control);
  }

  follow(before: LiveState, after: LiveState): void {
    const asks = (control: Control): boolean => asksFirst(control, this.mode);
    const uncovered = before.dialog && !after.dialog ? UNDER_DIALOG.filter((control) => !asks(control)) : [];
    for (const control of [...changedControls(before, after), ...uncovered]) {
      const isPause = control === 'playPause' && after.phase === 'playing';
      this.start(
        control,
        isPause || HARMLESS.includes(control) || asks(control) ? SHORT_COOLDOWN_MS : COOLDOWN_MS,
      );
    }
    if (after.dialog && after.dialog !== before.dialog) this.start('dialog', SHORT_COOLDOWN_MS);
  }

  stop(): void {
    this.cancelWake?.();
  }

  private start(what: CoolingDown[number], ms: number): void {
    this.endTimes.set(what, this.output.now() + ms);
    this.wakeAtNextChange();
  }

  private wakeAtNextChange(): void {
    this.stop();
    const now = this.output.now();
    const ends = [...this.endTimes.values()].filter((end) => end > now);
    if (ends.length === 0) return;
    this.cancelWake = this.output.wakeAfter(Math.ceil(Math.min(...ends) - now), () => {
      this.wakeAtNextChange();
      this.onOver();
    });
  }
}
