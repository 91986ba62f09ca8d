import type { ReactElement } from 'react';
import { markCopyOffered, useCopyToOffer } from '../../../stores/backups/restore';
import { useIsLive } from '../../../stores/liveGate';
import { CarryOnDialog } from './CarryOnDialog';

/**
 * Offers to switch to a copy that was restored on another device. Otherwise this one would stay on the faulty
 * original.
 */
export function ArrivedCopyOffer(): ReactElement | null {
  const copy = useCopyToOffer();
  const isLive = useIsLive();
  if (!copy || isLive) return null;
  return <CarryOnDialog key={copy.id} copy={copy} onClose={() => markCopyOffered(copy.id)} />;
}
