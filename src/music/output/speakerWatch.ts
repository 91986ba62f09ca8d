import type { AudioHost } from './audioHost';

const ASK_EVERY_MS = 100;

/** Notices a speaker that goes while music plays. Android would carry on through the phone's own, and not say. */
export class SpeakerWatch {
  private wasConnected = false;
  private askedAt = -Infinity;

  constructor(
    private readonly host: AudioHost,
    private readonly onLost: () => void,
  ) {}

  /** Called on each of a sounding deck's events, since a locked phone runs no timers. */
  check(): void {
    const askedAt = this.host.now();
    if (askedAt - this.askedAt < ASK_EVERY_MS) return;
    this.askedAt = askedAt;
    this.host.hasExternalSpeaker?.().then((isConnected) => {
      const isLost = this.wasConnected && !isConnected;
      this.wasConnected = isConnected;
      if (isLost) this.onLost();
    }, this.host.reportFailure);
  }

  /** After a silence, whichever speaker is there at Play is the one that was meant. */
  forget(): void {
    this.wasConnected = false;
  }
}
