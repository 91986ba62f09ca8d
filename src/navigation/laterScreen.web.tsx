import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import type { LaterScreens } from './laterScreens';

/** Long enough for the first screen to be drawn, and shorter than any tap takes to come. */
const FETCH_AFTER_MS = 100;

/** Not `React.lazy`, which holds a screen back for 300 ms even when its script has come. */
const script = queryOptions({
  queryKey: ['laterScreens'],
  queryFn: async () => (await import('./laterScreens')).LATER_SCREENS,
  staleTime: 'static',
  gcTime: Infinity,
});

const standIns = new Map<keyof LaterScreens, ComponentType<object>>();

/** A screen whose script is kept out of the first one. */
export function laterScreen(name: keyof LaterScreens): ComponentType<object> {
  function LaterScreen(props: object): ReactElement | null {
    const { data, error, isFetching } = useQuery(script);
    if (error && !isFetching) throw error;
    const Screen = data?.[name] as ComponentType<object> | undefined;
    return Screen ? <Screen {...props} /> : null;
  }
  const standIn = standIns.get(name) ?? LaterScreen;
  standIns.set(name, standIn);
  return standIn;
}

/** Fetches their script once the first screen is up. */
export function useLaterScreens(): void {
  const client = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(() => void client.prefetchQuery(script), FETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [client]);
}
