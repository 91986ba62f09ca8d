import { useCallback, useMemo, useState } from 'react';
import type { TrackRef } from '../../../domain/wedding/schemas';

export interface Selection {
  /** Null unless tracks are being selected. */
  ids: ReadonlySet<string> | null;
  select: (ids: string[] | null) => void;
  toggle: (id: string) => void;
}

export function useTrackSelection(tracks: TrackRef[]): Selection {
  const [chosen, setChosen] = useState<ReadonlySet<string> | null>(null);
  // An Undo, or another device, may take a chosen track away.
  const ids = useMemo(
    () => chosen && new Set(tracks.map(({ id }) => id).filter((id) => chosen.has(id))),
    [chosen, tracks],
  );
  if (chosen && tracks.length === 0) setChosen(null);
  const toggle = useCallback(
    (id: string) =>
      setChosen((old) => {
        const next = new Set(old);
        return next.delete(id) ? next : next.add(id);
      }),
    [],
  );
  return { ids, toggle, select: (all) => setChosen(all && new Set(all)) };
}
