import { useEffect } from 'react';
import { useLayers } from '../shared/hooks/useLayer';
import { useIsLive } from '../stores/liveGate';
import { navigationRef } from './navigationRef';

/** What Back would do now: close the topmost sheet or dialog, or else the screen. */
function findStepBack(): (() => void) | undefined {
  const layer = useLayers.getState().at(-1);
  if (layer) return layer.current;
  return navigationRef.isReady() && navigationRef.canGoBack() ? navigationRef.goBack : undefined;
}

function keepSpareEntry(): void {
  if (history.state === null && findStepBack()) history.pushState('screen', '');
}

function onPopState({ state }: PopStateEvent): void {
  // Live Mode answers Back with its Exit dialog.
  if (useIsLive.getState()) return;
  const stepBack = findStepBack();
  if (stepBack) {
    stepBack();
    keepSpareEntry();
  } else if (state === null) history.back();
}

/**
 * Makes the browser's Back act like Android's. An extra history entry is kept, so that Back fires `popstate` and
 * does not leave the page. Screens have no URLs, so Forward can never reopen an ended Live Mode or a deleted
 * moment.
 */
export function useBrowserBack(): void {
  useEffect(() => {
    const stops = [navigationRef.addListener('state', keepSpareEntry), useLayers.subscribe(keepSpareEntry)];
    window.addEventListener('popstate', onPopState);
    return () => {
      stops.forEach((stop) => stop());
      window.removeEventListener('popstate', onPopState);
    };
  }, []);
}
