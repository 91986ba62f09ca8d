import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import type { LazyScreens } from './lazyScreens';

/** Late enough for the first screen to be drawn, and early enough to come before the first tap. */
const FETCH_AFTER_MS = 100;

/** Loaded as a query, because `React.lazy` delays a screen by 300 ms even when its chunk has arrived. */
const chunkQuery = queryOptions({
  queryKey: ['laterScreens'],
  queryFn: async () => (await import('./lazyScreens')).LAZY_SCREENS,
  staleTime: 'static',
  gcTime: Infinity,
});

const wrappers = new Map<keyof LazyScreens, ComponentType<object>>();

/** A screen that is loaded from a separate chunk. */
export function lazyScreen(name: keyof LazyScreens): ComponentType<object> {
  function LazyScreen(props: object): ReactElement | null {
    const { data, error, isFetching } = useQuery(chunkQuery);
    if (error && !isFetching) throw error;
    const Screen = data?.[name] as ComponentType<object> | undefined;
    return Screen ? <Screen {...props} /> : null;
  }
  const wrapper = wrappers.get(name) ?? LazyScreen;
  wrappers.set(name, wrapper);
  return wrapper;
}

/** Prefetches the lazy screens' chunk once the first screen is shown. */
export function usePrefetchLazyScreens(): void {
  const client = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(() => void client.prefetchQuery(chunkQuery), FETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, [client]);
}
