import { useEffect } from 'react';

const GUARD = 'live-mode';

/** Keeps one spare history entry, so that the browser's Back lands on this page instead of leaving it. */
export function useSystemBack(onBack: () => void): void {
  useEffect(() => {
    const guard = (): void => {
      if (history.state !== GUARD) history.pushState(GUARD, '');
    };
    const onPopState = (): void => {
      guard();
      onBack();
    };
    guard();
    window.addEventListener('popstate', onPopState);
    return () => window.removeEventListener('popstate', onPopState);
  }, [onBack]);
}
