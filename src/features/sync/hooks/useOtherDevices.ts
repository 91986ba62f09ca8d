import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { api } from '../../../shared/services/api';

/** How often to poll while a pairing code is shown, to notice that it has been used. */
const WATCH_MS = 2000;

interface OtherDevices {
  /** How many are paired; undefined until the server has said. */
  count?: number;
  recount: () => Promise<number | undefined>;
}

export function useOtherDevices(isWatching = false): OtherDevices {
  const { data, refetch } = useQuery({
    queryKey: ['otherDevices'],
    queryFn: async () => (await api.syncGroup.read()).deviceCount - 1,
    refetchInterval: isWatching && WATCH_MS,
  });
  return { count: data, recount: useCallback(async () => (await refetch()).data, [refetch]) };
}
