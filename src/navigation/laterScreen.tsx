import { LATER_SCREENS, type LaterScreens } from './laterScreens';

/** A phone has all of its script from the start. */
export const laterScreen = <Name extends keyof LaterScreens>(name: Name): LaterScreens[Name] =>
  LATER_SCREENS[name];

export function useLaterScreens(): void {}
