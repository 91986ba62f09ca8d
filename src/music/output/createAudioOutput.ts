import type { AudioOutput } from '../../playback/output';
import { Anchor } from './anchor';
import type { AudioHost } from './audioHost';
import { ExpoDeck } from './expoDeck';
import { SpeakerWatch } from './speakerWatch';

/** expo-audio resets any field that is left out. Only `doNotMix` pauses for a call. */
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
} as const;

/** The one adapter between the engine and expo-audio, on iOS, Android and in the browser. */
export function createAudioOutput(host: AudioHost): AudioOutput {
  const decks = new Set<ExpoDeck>();
  const anchor = new Anchor(host, () => [...decks].some((deck) => deck.isSounding));
  const speaker = new SpeakerWatch(host, () => [...decks].forEach((deck) => deck.interrupt()));
  let modeSet: Promise<void> | undefined;
  // Set once and not for each deck, because on Android each call also resets the speakerphone.
  const setMode = (): Promise<void> =>
    (modeSet ??= host.setAudioModeAsync(AUDIO_MODE).catch(host.reportFailure));

  return {
    now: host.now,
    wakeAfter: host.wakeAfter,
    openDeck(track, fromMs, listener) {
      const opening = setMode().then(() => host.openTrackAudio(track, fromMs));
      const deck: ExpoDeck = new ExpoDeck(host, opening, fromMs, listener, {
        takeRemotePause: () => anchor.takeRemotePause(),
        takeRemotePlay: () => anchor.takeRemotePlay(),
        onSounding: () => speaker.check(),
        onDisposed: () => decks.delete(deck),
      });
      decks.add(deck);
      return deck;
    },
    open: (nowPlaying) => void anchor.open(nowPlaying, setMode()),
    hold: (nowPlaying, listener) => anchor.hold(nowPlaying, listener),
    letGo() {
      speaker.forget();
      anchor.letGo();
    },
    close() {
      speaker.forget();
      anchor.close();
      // On iOS a tutorial's video changes the app's audio session, so the mode must be set again next time.
      if (host.os === 'ios') modeSet = undefined;
    },
  };
}
