import type { AudioHost } from './audioHost';

const POLL_INTERVAL_MS = 100;

/** Detects a speaker that disconnects while music plays. Android would switch to the phone's own, with no event. */
export class SpeakerWatch {
  private wasConnected = false;
  private polledAt = -Infinity;

  constructor(
    private readonly host: AudioHost,
    private readonly onLost: () => void,
  ) {}

  /** Called on each of a sounding deck's events, since a locked phone runs no timers. */
  check(): void {
    const polledAt = this.host.now();
    if (polledAt - this.polledAt < POLL_INTERVAL_MS) return;
    this.polledAt = polledAt;
    this.host.hasExternalSpeaker?.().then((isConnected) => {
      const isLost = this.wasConnected && !isConnected;
      this.wasConnected = isConnected;
      if (isLost) this.onLost();
    }, this.host.reportFailure);
  }

  /** A speaker that is unplugged between moments must not interrupt the next Play. */
  forget(): void {
    this.wasConnected = false;
  }
}
