import type { LiveSession } from '../../../playback/live/session';

/** Clickers work only in a browser, since React Native has no global key events. */
export const useClicker: (session: LiveSession) => void = () => undefined;
