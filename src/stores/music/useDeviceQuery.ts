import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../../shared/services/queries';
import { onForeground } from '../../shared/utils/onForeground';

const DEVICE_MUSIC = 'deviceMusic';

/** Call it after a download or a change of library access. */
export function refreshDeviceQueries(): void {
  const filter = { queryKey: [DEVICE_MUSIC] };
  // Cancels first, because invalidating does not restart a query's first fetch, which may have begun before the change.
  void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter));
}

/** Reads what music this device holds, and again whenever that may have changed. */
export function useDeviceQuery<Data>(key: string[], read: () => Promise<Data>): UseQueryResult<Data> {
  useEffect(() => onForeground(refreshDeviceQueries), []);
  return useQuery({ queryKey: [DEVICE_MUSIC, ...key], queryFn: read, placeholderData: keepPreviousData });
}
