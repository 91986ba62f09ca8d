import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { onForeground } from '../../shared/utils/onForeground';

/** Runs offline too, and fails at once rather than pausing or retrying. */
export const ON_EACH_OPENING = {
  networkMode: 'always',
  retry: false,
  gcTime: 0,
  refetchOnReconnect: true,
} as const;

const useChangeCount = create<number>(() => 0);

/** Call it after a download or a change of library access. */
export const refreshDeviceQueries = (): void => useChangeCount.setState((count) => count + 1, true);

/** Reads what music this device holds, and again whenever that may have changed. */
export function useDeviceQuery<Data>(key: string[], read: () => Promise<Data>): UseQueryResult<Data> {
  useEffect(() => onForeground(refreshDeviceQueries), []);
  const queryKey = [...key, useChangeCount()];
  return useQuery({ ...ON_EACH_OPENING, queryKey, queryFn: read, placeholderData: keepPreviousData });
}
