import { LAZY_SCREENS, type LazyScreens } from './lazyScreens';

/** Phones load the whole bundle at launch, so nothing is lazy there. */
export const lazyScreen = <Name extends keyof LazyScreens>(name: Name): LazyScreens[Name] =>
  LAZY_SCREENS[name];

export function usePrefetchLazyScreens(): void {}
