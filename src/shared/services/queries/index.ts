import { QueryClient } from '@tanstack/react-query';

/** Most reads are of this device, so they run offline too. A failure shows at once, and no screen opens on old data. */
const DEFAULTS = { networkMode: 'always', retry: false, gcTime: 0 } as const;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { ...DEFAULTS, refetchOnReconnect: true },
    mutations: DEFAULTS,
  },
});
