import { useIsShort } from '../../../shared/hooks/useIsShort';
import { useIsWide } from '../../../shared/hooks/useIsWide';

/** Whether the running order stands beside the open screen, as it does on a tablet. */
export function useHasSidebar(): boolean {
  const isShort = useIsShort();
  return useIsWide() && !isShort;
}
