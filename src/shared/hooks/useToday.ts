import { startOfToday } from 'date-fns/startOfToday';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 60_000;

function watchClock(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const appState = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** The start of today, so that a countdown left open overnight moves on. */
export function useToday(): Date {
  const time = useSyncExternalStore(watchClock, () => startOfToday().getTime());
  return useMemo(() => new Date(time), [time]);
}
