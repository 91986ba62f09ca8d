import { LATER_SCREENS, type LaterScreens } from './laterScreens';

/** Phones load the whole bundle at launch, so nothing is lazy there. */
export const laterScreen = <Name extends keyof LaterScreens>(name: Name): LaterScreens[Name] =>
  LATER_SCREENS[name];

export function useLaterScreens(): void {}
