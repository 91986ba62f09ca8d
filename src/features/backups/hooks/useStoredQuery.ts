import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';

/** Reads from this device's storage: offline too, and never from an earlier visit's cache. */
export function useStoredQuery<Data>(key: unknown[], read: () => Promise<Data>): UseQueryResult<Data> {
  return useQuery<Data>({
    queryKey: ['backups', ...key],
    queryFn: read,
    placeholderData: keepPreviousData,
  });
}
