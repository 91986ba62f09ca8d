import type { Mode } from './controls';
import { Cooldowns } from './cooldowns';
import { initialState } from './state';
import type { LiveState } from './state';
import { Stopwatch } from './stopwatch';
import type { AudioOutput } from '../output';

const ZERO_LINGERS_MS = 1500;
const IGNORED_NOTICE_MS = 3000;

interface Options extends Mode {
  output: AudioOutput;
}

const isSame = (one: unknown, other: unknown): boolean =>
  one === other || (typeof one === 'object' && JSON.stringify(one) === JSON.stringify(other));

/**
 * Holds the state on screen. As that changes, it closes dialogs, starts cooldowns, runs the stopwatch and briefly
 * keeps the countdown's 0 in view.
 */
export class LiveView {
  state: LiveState;
  readonly cooldowns: Cooldowns;
  readonly stopwatch = new Stopwatch();
  private published: LiveState | null = null;
  private isClosed = false;
  private cancelLinger: (() => void) | null = null;
  private cancelNotice: (() => void) | null = null;

  constructor(
    private readonly options: Options,
    private readonly onChange: (state: LiveState) => void,
  ) {
    this.state = initialState(options.isRehearsal);
    this.cooldowns = new Cooldowns(options.output, options, () => this.show({}));
  }

  show(fields: Partial<LiveState>): void {
    if (this.isClosed) return;
    this.change(fields);
    if (this.state === this.published) return;
    this.published = this.state;
    this.onChange(this.state);
  }

  /** Most of the engine's ticks change nothing on screen. */
  needsUpdate(reading: Partial<LiveState>): boolean {
    const { state } = this;
    let differs = false;
    for (const key in reading) differs ||= reading[key as keyof LiveState] !== state[key as keyof LiveState];
    return differs;
  }

  /** Engine ticks run the stopwatch and end cooldowns, since a locked phone's timers may not run. */
  tick(): void {
    if (this.state.isRehearsal || this.state.coolingDown.length > 0) this.show({});
  }

  /** Shows for a few seconds why a press did nothing. */
  ignore(ignored: LiveState['ignored']): false {
    this.cancelNotice?.();
    this.cancelNotice = this.options.output.wakeAfter(IGNORED_NOTICE_MS, () => this.show({ ignored: null }));
    this.show({ ignored });
    return false;
  }

  /** Runs `sound` before publishing the new state, so that rendering never delays the audio. */
  showAfter(fields: Partial<LiveState>, sound: () => void): void {
    this.change(fields);
    sound();
    this.show({});
  }

  close(): void {
    this.isClosed = true;
    this.cooldowns.stop();
    this.cancelLinger?.();
    this.cancelNotice?.();
  }

  private change(fields: Partial<LiveState>): void {
    const before = this.state;
    let next: LiveState = { ...before, ...fields };
    if (next.phase !== before.phase || next.momentIndex !== before.momentIndex) {
      next = { ...next, step: before.step + 1, dialog: null };
      this.cancelLinger?.();
      if (before.phase === 'fading' && next.countdown === 0) this.linger();
    }
    const hasActed = (['step', 'dialog', 'isLowered'] as const).some((key) => next[key] !== before[key]);
    if (hasActed) next.ignored = null;
    this.cooldowns.follow(before, next);
    const stopwatch = next.isRehearsal ? this.stopwatch.follow(next, this.options.output.now()) : null;
    next = { ...next, coolingDown: this.cooldowns.read(), stopwatch };
    const changes = Object.entries(next).filter(
      ([key, value]) => !isSame(value, before[key as keyof LiveState]),
    );
    if (changes.length > 0) this.state = { ...before, ...Object.fromEntries(changes) };
  }

  private linger(): void {
    this.cancelLinger = this.options.output.wakeAfter(ZERO_LINGERS_MS, () => this.show({ countdown: null }));
  }
}
