import type { HoldListener, NowPlaying } from '../../playback/output';
import type { AudioHost, Player, PlayerStatus } from './audioHost';
import { disposePlayer, isPausedNow, saysPaused } from './players';

/** On iOS each event rewrites Now Playing, so they are kept slow. */
const UPDATE_INTERVAL_MS = 500;
/** Longer than any pause in a ceremony. After it, Android's silent player is only using the battery. */
const LONGEST_SILENCE_MS = 60 * 60 * 1000;
const PLAY_AND_PAUSE_ONLY = { isLiveStream: true, showSeekForward: false, showSeekBackward: false };

/**
 * A player of silence that alone owns the lock screen. Decks come and go at every join; this keeps
 * Android's playback service and audio focus alive across them.
 */
export class Anchor {
  private player: Player | null = null;
  private listener: HoldListener | null = null;
  private isWanted = false;
  /** The library's own resume after a call looks like a remote Play, so one counts only after a remote Pause. */
  private awaitsRemotePlay = false;
  /**
   * Android only borrows audio focus, and whenever no player runs hands it back to the last music app, which
   * resumes. So there this one also plays through silences, until this time.
   */
  private keepsFocusUntil = -Infinity;

  constructor(
    private readonly host: AudioHost,
    private readonly isAnyDeckSounding: () => boolean,
  ) {}

  hold(nowPlaying: NowPlaying, listener: HoldListener): void {
    this.listener = listener;
    this.awaitsRemotePlay = false;
    if (this.host.os === 'android') this.keepsFocusUntil = Infinity;
    try {
      if (this.player) this.player.updateLockScreenMetadata(nowPlaying);
      else this.player = this.create(nowPlaying);
      this.player.play();
      this.isWanted = true;
    } catch (error) {
      // The music matters more than the lock screen.
      this.host.reportFailure(error);
    }
  }

  letGo(): void {
    this.awaitsRemotePlay = false;
    this.keepsFocusUntil = Math.min(this.keepsFocusUntil, this.host.now() + LONGEST_SILENCE_MS);
    if (!this.keepsFocus()) this.stop();
  }

  /** Every Android player has a media session of its own, so a headset's Pause may reach a deck instead. */
  takeRemotePause(): boolean {
    if (this.host.os !== 'android' || !this.isWanted || !this.player || isPausedNow(this.player))
      return false;
    this.player.pause();
    this.interrupt(true);
    return true;
  }

  /** And so may its Play. */
  takeRemotePlay(): void {
    if (this.awaitsRemotePlay) this.player?.play();
  }

  close(): void {
    this.awaitsRemotePlay = false;
    this.keepsFocusUntil = -Infinity;
    this.stop();
    this.listener = null;
    // iOS adds remote handlers at every activation and never removes them, so there it is kept for good.
    if (!this.player || this.host.os === 'ios') return;
    this.player.clearLockScreenControls();
    disposePlayer(this.player);
    this.player = null;
  }

  private keepsFocus(): boolean {
    return this.host.now() < this.keepsFocusUntil;
  }

  private interrupt(wasRemotePause: boolean): void {
    this.isWanted = false;
    this.listener?.onInterrupted();
    this.awaitsRemotePlay = wasRemotePause;
  }

  private stop(): void {
    this.isWanted = false;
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
      this.isWanted = false;
      return this.host.reportFailure(new Error(status.error));
    }
    if (this.isWanted) {
      // A call stops every player; the lock screen stops only this one.
      if (status.isLoaded && saysPaused(status) && isPausedNow(player))
        this.interrupt(this.isAnyDeckSounding());
      else if (this.host.os === 'android' && !this.keepsFocus()) this.stop();
      else this.listener?.onPulse();
    } else if (status.playing && !isPausedNow(player)) {
      if (this.awaitsRemotePlay) this.listener?.onRemotePlay();
      // After a call the library resumes this player, and with it the focus comes back.
      this.isWanted ||= this.keepsFocus();
      if (!this.isWanted) player.pause();
    }
  }
}
