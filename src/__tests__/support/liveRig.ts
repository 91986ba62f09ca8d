import { allTracks } from '../../domain/wedding/records';
import type { Moment } from '../../domain/wedding/schemas';
import { Latency } from '../../playback/latency';
import type { Control } from '../../playback/live/controls';
import { freshStart, type History } from '../../playback/live/history';
import { LiveSession, type Press } from '../../playback/live/session';
import { isAvailable } from '../../playback/live/state';
import { createAudioOutput } from '../../music/output/createAudioOutput';
import { FakeAudioDevice, type DeviceOptions } from './fakeAudioDevice';
import { aMoment, aTrack, aWedding } from './fixtures';

export const PLATFORMS = ['ios', 'android', 'web'] as const;
/** React Native runs its timers on frames. */
const PHONE_TIMER_MS = 16;
const PROMISE_HOPS = 8;

/** Time that passes only when a test says so. */
class VirtualClock {
  private time = 1000;
  private queue: { at: number; run: () => void }[] = [];

  now = () => this.time;

  after = (delayMs: number, run: () => void) => {
    const entry = { at: this.time + delayMs, run };
    this.queue.splice(this.queue.findLastIndex(({ at }) => at <= entry.at) + 1, 0, entry);
    return () => {
      const index = this.queue.indexOf(entry);
      if (index >= 0) this.queue.splice(index, 1);
    };
  };

  /** Runs the next thing due by `until`. False if there is none, with the clock moved there. */
  step(until: number): boolean {
    const entry = this.queue[0]?.at <= until ? this.queue.shift() : null;
    this.time = Math.max(this.time, entry?.at ?? until);
    entry?.run();
    return entry !== null;
  }
}

export const tone = (title: string, seconds: number, fields = {}) =>
  aTrack({ title, durationMs: seconds * 1000, ...fields });
export const moment = (name: string, tracks, fields: Partial<Moment> = {}) =>
  aMoment({ name, tracks, ...fields });

interface RigOptions extends Partial<Omit<DeviceOptions, 'clock'>> {
  askBeforeFading?: boolean;
  isRehearsal?: boolean;
  from?: History;
  broken?: string[];
}

/** The real session, engine and adapter on a fake device. A track's file is named by its title. */
export async function liveRig(moments: Moment[], options: RigOptions = {}) {
  const {
    os = 'ios',
    askBeforeFading = false,
    isRehearsal = false,
    from = freshStart(moments),
    broken = [],
  } = options;
  const clock = new VirtualClock();
  const device = new FakeAudioDevice({ ...options, os, clock });
  const wedding = aWedding({ moments });
  allTracks(wedding).forEach(({ title, durationMs }) => device.durations.set(title, durationMs));
  broken.forEach((title) => device.brokenFiles.add(title));

  let hasPromises = true;
  const seen = {
    failures: [],
    states: [],
    bookmark: null as History,
    hasLeft: false,
    openFiles: 0,
    isLocked: false,
  };
  const output = createAudioOutput({
    os,
    silence: null,
    isOnScreen: () => !seen.isLocked,
    now: clock.now,
    wakeAfter: (delayMs, wake) =>
      clock.after(Math.max(delayMs, os === 'web' ? 0 : PHONE_TIMER_MS), () => seen.isLocked || wake()),
    createAudioPlayer: device.createAudioPlayer,
    setAudioModeAsync: device.setAudioModeAsync,
    reportFailure: (error) => seen.failures.push(error),
    async openTrackAudio({ title, gainDb }) {
      seen.openFiles++;
      return { uri: title, volume: 10 ** (Math.min(0, gainDb) / 20), close: () => seen.openFiles-- };
    },
  });
  const { openDeck } = output;
  output.openDeck = (track, fromMs, listener) => ((hasPromises = true), openDeck(track, fromMs, listener));
  device.onSeek = () => (hasPromises = true);

  const session = new LiveSession({
    wedding,
    askBeforeFading,
    isRehearsal,
    from,
    output,
    latency: new Latency(),
    onChange: (state, bookmark) => Object.assign(seen, { bookmark }).states.push(state),
    onFailure: (error) => seen.failures.push(error),
    onLeft: () => (seen.hasLeft = true),
  });

  /** Lets time pass, calling `watch` after everything that happens. */
  async function wait(ms: number, watch?: () => void) {
    const until = clock.now() + ms;
    do {
      watch?.();
      if (!hasPromises) continue;
      hasPromises = false;
      for (let hop = 0; hop < PROMISE_HOPS; hop++) await null;
    } while (clock.step(until));
  }

  /** Waits out a control's cooldown, as an operator who is looking does. */
  async function press(control: Control, details: Press = {}) {
    const isCoolingDown = () =>
      isAvailable(control, session.state, wedding.moments, details.momentIndex) &&
      session.state.coolingDown.includes(control);
    // On a locked phone the state still shows a cooldown that is over.
    for (let waited = 0; isCoolingDown() && waited < 1000; waited += 4) await wait(4);
    return session.press(control, details);
  }

  /** Presses a control, confirms it if asked, and lets time pass. */
  async function tap(control: Control, thenMs = 0, details: Press = {}) {
    await press(control, details);
    if (session.state.dialog) session.confirm();
    await wait(thenMs);
  }

  await wait(1020);
  return {
    wedding,
    session,
    output,
    device,
    seen,
    wait,
    press,
    tap,
    now: clock.now,
    /** Android stops the app's timers while the screen is locked. */
    lock: () => (seen.isLocked = true),
    /** Each sounding track's volume, by title. Two passes of one track add up. */
    levels: (): Record<string, number> =>
      device.sounding().reduce((all, { uri, volume }) => ({ ...all, [uri]: (all[uri] ?? 0) + volume }), {}),
    positionOf: (title: string) =>
      device.decks().find(({ uri, isRunning }) => uri === title && isRunning)?.currentTime,
    /** The phase and the moment, such as "cued Signing". */
    status: () => `${session.state.phase} ${wedding.moments[session.state.momentIndex]?.name ?? ''}`.trim(),
  };
}
