import type { HoldListener, NowPlaying } from '../../playback/output';
import type { AudioHost, Player, PlayerStatus } from './audioHost';
import { disposePlayer, isPausedNow, saysPaused } from './players';

/** On iOS each event rewrites Now Playing, so they are kept slow. */
const UPDATE_INTERVAL_MS = 500;
/** Longer than any silence in a ceremony. After it the anchor stops to save battery, if the app is off screen. */
const IDLE_TIMEOUT_MS = 60 * 60 * 1000;
const RESTART_AFTER_MS = 1000;
const PLAY_AND_PAUSE_ONLY = { isLiveStream: true, showSeekForward: false, showSeekBackward: false };

/**
 * A player that loops an inaudible signal for all of Live Mode, and alone owns the lock screen. It keeps a Bluetooth
 * speaker awake between moments. On Android it also keeps the playback service and the audio focus, which would
 * otherwise go back to the last music app.
 */
export class Anchor {
  private player: Player | null = null;
  private listener: HoldListener | null = null;
  private isOpen = false;
  /** Started, and not known to have stopped since. */
  private isRunning = false;
  /** The library's own resume after a call looks like a remote Play, so one counts only after a remote Pause. */
  private awaitsRemotePlay = false;
  /** Infinity while music plays. */
  private silentSince = Infinity;
  private cancelRestart: (() => void) | null = null;

  constructor(
    private readonly host: AudioHost,
    private readonly isAnyDeckSounding: () => boolean,
  ) {}

  /** Starts the anchor before any music plays, once the audio mode has been set. */
  async open(nowPlaying: NowPlaying, modeSet: Promise<void>): Promise<void> {
    if (this.isOpen) return;
    this.isOpen = true;
    this.silentSince = this.host.now();
    await modeSet;
    if (this.isOpen && !this.isRunning) this.start(nowPlaying);
  }

  hold(nowPlaying: NowPlaying, listener: HoldListener): void {
    this.listener = listener;
    this.isOpen = true;
    this.awaitsRemotePlay = false;
    this.silentSince = Infinity;
    this.start(nowPlaying);
  }

  letGo(): void {
    this.awaitsRemotePlay = false;
    this.silentSince = Math.min(this.silentSince, this.host.now());
  }

  /** Every Android player has a media session of its own, so a headset's Pause may reach a deck instead. */
  takeRemotePause(): boolean {
    if (this.host.os !== 'android' || !this.isRunning || !this.player || isPausedNow(this.player))
      return false;
    this.player.pause();
    this.interrupt(true);
    return true;
  }

  /** A headset's Play may also reach a deck, which passes it on here. */
  takeRemotePlay(): void {
    if (this.awaitsRemotePlay) this.player?.play();
  }

  close(): void {
    this.awaitsRemotePlay = false;
    this.isOpen = false;
    this.cancelRestart?.();
    this.stop();
    this.listener = null;
    // iOS adds remote handlers at every activation and never removes them, so there the player is reused.
    if (!this.player || this.host.os === 'ios') return;
    this.player.clearLockScreenControls();
    disposePlayer(this.player);
    this.player = null;
  }

  private isNeeded(): boolean {
    const isLongSilence = this.host.now() - this.silentSince > IDLE_TIMEOUT_MS;
    return this.isOpen && (!isLongSilence || !!this.host.isOnScreen?.());
  }

  private start(nowPlaying: NowPlaying): void {
    try {
      if (this.player) this.player.updateLockScreenMetadata(nowPlaying);
      else this.player = this.create(nowPlaying);
      this.player.play();
      this.isRunning = true;
    } catch (error) {
      // The music matters more than the lock screen.
      this.host.reportFailure(error);
      this.restartSoon();
    }
  }

  /**
   * A restart is needed because iOS pauses every player when a speaker disconnects, and a browser refuses to play
   * before the first tap. It is not tried off screen or on Android, where it might silence another music app that
   * has taken over.
   */
  private restartSoon(): void {
    if (this.host.os === 'android') return;
    this.cancelRestart?.();
    this.cancelRestart = this.host.wakeAfter(RESTART_AFTER_MS, () => {
      // The lock screen offers Play only while this player is paused.
      if (!this.isOpen || this.isRunning || this.awaitsRemotePlay || !this.host.isOnScreen?.()) return;
      try {
        this.player?.play();
        this.isRunning = true;
      } catch {
        // iOS refuses during a call.
        this.restartSoon();
      }
    });
  }

  private interrupt(wasRemotePause: boolean): void {
    this.isRunning = false;
    this.listener?.onInterrupted();
    this.awaitsRemotePlay = wasRemotePause;
    this.restartSoon();
  }

  private stop(): void {
    this.isRunning = false;
    this.player?.pause();
  }

  private create(nowPlaying: NowPlaying): Player {
    const options = { updateInterval: UPDATE_INTERVAL_MS, keepAudioSessionActive: true };
    const player = this.host.createAudioPlayer(this.host.silence, options);
    player.loop = true;
    player.addListener(
      'playbackStatusUpdate',
      (status) => this.player === player && this.read(player, status),
    );
    player.setActiveForLockScreen(true, nowPlaying, PLAY_AND_PAUSE_ONLY);
    return player;
  }

  private read(player: Player, status: PlayerStatus): void {
    if (status.error) {
      this.isRunning = false;
      return this.host.reportFailure(new Error(status.error));
    }
    if (this.isRunning) {
      // A call stops every player; the lock screen stops only this one.
      if (status.isLoaded && saysPaused(status) && isPausedNow(player))
        this.interrupt(this.isAnyDeckSounding());
      else if (!this.isNeeded()) this.stop();
      else this.listener?.onTick();
    } else if (status.playing && !isPausedNow(player)) {
      if (this.awaitsRemotePlay) this.listener?.onRemotePlay();
      // After a call the library resumes this player, and with it the focus comes back.
      this.isRunning ||= this.isNeeded();
      if (!this.isRunning) player.pause();
    }
  }
}
