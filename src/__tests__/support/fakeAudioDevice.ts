import { FakePlayer } from './fakeAudioPlayer';

export interface FakeClock {
  now(): number;
  /** The device's own clock, which runs whether or not the app's timers do. */
  after(delayMs: number, run: () => void): () => void;
}

export interface DeviceOptions {
  os: 'ios' | 'android' | 'web';
  clock: FakeClock;
  startDelayMs?: number;
  /** The delay of each copy of an event: [] loses it, [0, 5] doubles it. */
  deliver?: () => number[];
}

/** A device with expo-audio on it, behaving as that library's source does on each platform. */
export class FakeAudioDevice {
  os: DeviceOptions['os'];
  clock: FakeClock;
  startDelayMs: number;
  deliver: () => number[];
  /** Created and not yet released. */
  players = new Set<FakePlayer>();
  /** Not yet removed. Only these are paused and resumed by the library. */
  registered = new Set<FakePlayer>();
  /** Files' lengths by address. Any other file lasts a day. */
  durations = new Map<string, number>();
  brokenFiles = new Set<string>();
  /** Good files that fail the next time they are opened. */
  refusedOnce = new Set<string>();
  modes = [];
  lockScreen = { owner: null, activations: 0, options: null, metadata: null };
  /** Every player that was ever started. */
  history: FakePlayer[] = [];
  isInCall = false;
  stalledUntil = 0;
  isSpeakerConnected = true;
  /** Android's audio focus. The library only borrows it, so a music app that it silenced resumes when it is given up. */
  focus: 'otherApp' | 'ours' | 'call' = 'otherApp';
  onSeek = () => {};
  private pausedByCall: FakePlayer[] = [];

  constructor(options: DeviceOptions) {
    this.os = options.os;
    this.clock = options.clock;
    this.startDelayMs = options.startDelayMs ?? 80;
    this.deliver = options.deliver ?? (() => [1]);
  }

  createAudioPlayer = (source, options) => new FakePlayer(this, source, options);

  setAudioModeAsync = async (mode) => void this.modes.push(mode);

  /** The music players, without the silent one that holds the lock screen. */
  decks() {
    return [...this.players].filter((player) => !player.loop);
  }

  sounding() {
    return this.decks().filter((player) => player.isRunning && player.volume > 0);
  }

  /** The speaker takes no sound for a while, as in a handover: no player moves, old or new. */
  stallOutput(ms: number) {
    this.stalledUntil = this.clock.now() + ms;
    for (const player of this.decks()) if (player.isRunning) player.holdStill(ms);
  }

  startCall() {
    this.isInCall = true;
    this.focus = 'call';
    const running = [...this.registered].filter((player) => player.isRunning);
    this.pausedByCall.push(...running);
    running.forEach((player) => player.pause());
  }

  /** The library resumes whatever the call paused, and calling pause() meanwhile does not stop it. */
  endCall() {
    this.isInCall = false;
    this.focus = this.pausedByCall.length > 0 ? 'ours' : 'otherApp';
    for (const player of this.pausedByCall.splice(0)) if (this.registered.has(player)) player.play();
  }

  /** The library asks for the focus at each play(), and gives it up whenever its last player stops. */
  onRunningChanged() {
    if (this.isInCall) return;
    this.focus = [...this.players].some((player) => player.isRunning) ? 'ours' : 'otherApp';
  }

  /** iOS pauses every player. Android carries on through the phone's own speaker. */
  dropSpeaker() {
    this.isSpeakerConnected = false;
    if (this.os === 'ios') for (const player of this.registered) player.pause();
  }

  remotePause() {
    this.lockScreen.owner?.pause();
  }

  remotePlay() {
    if (!this.isInCall) this.lockScreen.owner?.play();
  }
}
