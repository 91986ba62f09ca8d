const LOAD_MS = 30;
const DAY_MS = 86_400_000;
const WEB_EVENT_MS = 250;

/** One expo-audio player on a FakeAudioDevice. */
export class FakePlayer {
  uri: string;
  loop = false;
  isLoaded = false;
  /** Asked to play, and neither paused nor finished since. */
  isRunning = false;
  /** When its sound began and stopped, and its position at the beginning. */
  heard = { from: null, until: null, fromPositionMs: 0 };
  private level = 1;
  private mutedAt: number | null = null;
  private positionMs = 0;
  private movingSince: number | null = null;
  private hasEnded = false;
  private isBuffering = false;
  private isReleased = false;
  private listeners = new Set<(status) => void>();
  private cancels = { beat: null, end: null };
  private lastDeliveryAt = 0;
  private durationMs: number;

  constructor(
    private device,
    source,
    readonly options,
  ) {
    this.uri = source?.uri ?? 'silence';
    this.durationMs = device.durations.get(this.uri) ?? DAY_MS;
    device.players.add(this);
    device.registered.add(this);
    device.clock.after(LOAD_MS, () => {
      this.isLoaded = !device.brokenFiles.has(this.uri) && !device.refusedOnce.delete(this.uri);
      this.emit(this.isLoaded ? {} : { error: 'Source error' });
    });
  }

  get volume() {
    return this.level;
  }

  set volume(value: number) {
    this.assertAlive();
    const isInRange = value >= 0 && value <= 1;
    if (!isInRange && (this.device.os === 'web' || Number.isNaN(value)))
      throw new RangeError(`Volume ${value}`);
    if (value > 0) this.mutedAt = null;
    else if (this.level > 0 && this.isRunning) this.mutedAt = this.device.clock.now();
    this.level = Math.min(1, Math.max(0, value));
  }

  get currentTime() {
    const movedMs = this.movingSince === null ? 0 : Math.max(0, this.device.clock.now() - this.movingSince);
    return Math.min(this.durationMs, this.positionMs + movedMs) / 1000;
  }

  get paused() {
    return !this.isRunning;
  }

  get currentStatus() {
    const isWeb = this.device.os === 'web';
    const playing = this.isRunning && !this.isBuffering;
    const waiting = this.isBuffering && this.device.os === 'ios' ? 'waitingToPlayAtSpecifiedRate' : 'paused';
    return {
      currentTime: this.currentTime,
      duration: this.isLoaded ? this.durationMs / 1000 : 0,
      playing,
      timeControlStatus: playing ? 'playing' : waiting,
      isLoaded: this.isLoaded,
      isBuffering: this.isBuffering || (!isWeb && !this.isLoaded),
      didJustFinish: isWeb && this.hasEnded,
      error: null,
    };
  }

  addListener(_event, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play() {
    this.assertAlive();
    const { device } = this;
    if (device.isInCall && device.os === 'ios') throw new Error('Session activation failed');
    if (this.isRunning) return;
    this.isRunning = true;
    device.onRunningChanged();
    this.move(device.startDelayMs + Math.max(0, device.stalledUntil - device.clock.now()));
    this.heard = { from: this.movingSince, until: null, fromPositionMs: this.positionMs };
    if (!this.loop) device.history.push(this);
    this.beat();
  }

  pause() {
    this.assertAlive();
    if (this.isRunning) this.stop({});
  }

  async seekTo(seconds: number, before = Infinity, after = Infinity) {
    this.assertAlive();
    this.device.onSeek();
    const isSloppy = this.device.os === 'ios' && (before > 0 || after > 0);
    this.positionMs = (isSloppy ? Math.floor(seconds / 2) * 2 : seconds) * 1000;
    if (this.isRunning) this.move(0);
    this.emit({});
  }

  /** Stops moving without a word, as a player does on a damaged file. */
  stall() {
    this.positionMs = this.currentTime * 1000;
    this.movingSince = null;
    this.cancels.end?.();
  }

  /** Stands still for a while, and then carries on by itself. */
  holdStill(ms: number) {
    if (this.movingSince === null) return;
    this.stall();
    this.move(ms);
  }

  /** The same, but a phone's player says so. A browser's, on a file that it holds, does not. */
  buffer(ms: number) {
    this.holdStill(ms);
    this.isBuffering = this.device.os !== 'web';
    this.emit({});
    this.device.clock.after(ms, () => (this.isBuffering = false));
  }

  breakDown() {
    if (this.device.os !== 'web') return this.stop({ error: 'Decoder error' });
    this.stall();
    this.emit({ error: 'Playback error (code 3)' });
  }

  resetMediaServices() {
    this.level = 1;
    this.emit({ mediaServicesDidReset: true });
  }

  /** On a phone this only unregisters it: the sound goes on. */
  remove() {
    this.device.registered.delete(this);
  }

  release() {
    this.pause();
    this.isReleased = true;
    this.device.players.delete(this);
  }

  setActiveForLockScreen(_active, metadata, options) {
    const { lockScreen } = this.device;
    Object.assign(lockScreen, { owner: this, metadata, options, activations: lockScreen.activations + 1 });
  }

  updateLockScreenMetadata(metadata) {
    this.device.lockScreen.metadata = metadata;
  }

  clearLockScreenControls() {
    this.device.lockScreen.owner = null;
  }

  private move(delayMs: number) {
    const { clock } = this.device;
    this.movingSince = clock.now() + delayMs;
    this.cancels.end?.();
    if (this.loop) return;
    this.cancels.end = clock.after(delayMs + this.durationMs - this.positionMs, () => {
      this.hasEnded = true;
      this.stop({ didJustFinish: true });
    });
  }

  private stop(news) {
    this.heard.until = this.mutedAt ?? this.device.clock.now();
    this.stall();
    this.isRunning = false;
    this.device.onRunningChanged();
    this.cancels.beat?.();
    this.emit(news);
  }

  private beat() {
    this.emit({});
    const everyMs = Math.max(this.options.updateInterval, this.device.os === 'web' ? WEB_EVENT_MS : 0);
    this.cancels.beat = this.device.clock.after(everyMs, () => this.beat());
  }

  /** Events may be late, doubled or lost, but they keep their order. */
  private emit(news) {
    const { clock, deliver } = this.device;
    const status = { ...this.currentStatus, ...news };
    for (const delayMs of deliver()) {
      this.lastDeliveryAt = Math.max(this.lastDeliveryAt, clock.now() + delayMs);
      clock.after(this.lastDeliveryAt - clock.now(), () => {
        if (!this.isReleased) this.listeners.forEach((listener) => listener(status));
      });
    }
  }

  private assertAlive() {
    if (this.isReleased) throw new Error('The player has been released');
  }
}
