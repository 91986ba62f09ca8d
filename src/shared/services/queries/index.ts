import { QueryClient } from '@tanstack/react-query';

/**
 * Most queries read local storage, so they run offline too. They are not retried, and nothing is cached once a
 * screen closes.
 */
const DEFAULTS = { networkMode: 'always', retry: false, gcTime: 0 } as const;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { ...DEFAULTS, refetchOnReconnect: true },
    mutations: DEFAULTS,
  },
});
