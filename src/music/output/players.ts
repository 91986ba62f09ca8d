import type { Player, PlayerStatus } from './audioHost';

/** Only the browser's player can duck another: see `Deck`. */
export interface DeckPlayer extends Player {
  duck?(outgoing: Player): boolean;
}

/** `playing` alone will not do: iOS turns it off while waiting, and Android says paused while buffering. */
export const saysPaused = (status: PlayerStatus): boolean =>
  status.timeControlStatus === 'paused' && !status.isBuffering;

/** Asks the player itself, as an event may be stale. On Android this blocks, so call it sparingly. */
export const isPausedNow = (player: Player): boolean => player.paused && saysPaused(player.currentStatus);

/** `remove` stops the library resuming it but frees nothing; `release` frees it but leaves it registered. */
export function disposePlayer(player: Player): void {
  player.volume = 0;
  player.pause();
  player.remove();
  player.release();
}
