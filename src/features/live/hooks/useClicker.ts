import type { LiveSession } from '../../../playback/liveSession';

/** Clickers work in a browser. React Native hands an app no keys. */
export const useClicker: (session: LiveSession) => void = () => undefined;
