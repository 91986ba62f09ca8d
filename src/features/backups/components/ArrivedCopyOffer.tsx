import type { ReactElement } from 'react';
import { noteCopyOffered, useCopyToOffer } from '../../../stores/backups/restore';
import { useIsLive } from '../../../stores/liveGate';
import { CarryOnDialog } from './CarryOnDialog';

/** Without it, a paired tablet or a friend would stay on the wedding that the copy was restored to repair. */
export function ArrivedCopyOffer(): ReactElement | null {
  const copy = useCopyToOffer();
  const isLive = useIsLive();
  if (!copy || isLive) return null;
  return <CarryOnDialog key={copy.id} copy={copy} onClose={() => noteCopyOffered(copy.id)} />;
}
