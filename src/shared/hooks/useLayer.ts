import { useEffect, useRef, type RefObject } from 'react';
import { create } from 'zustand';

/** How to close each open sheet and dialog, the topmost last. */
export const useLayers = create<RefObject<() => void>[]>(() => []);

/** Counts the component as an open layer, and says whether another lies over it. */
export function useLayer(onClose: () => void): { isCovered: boolean } {
  const layer = useRef(onClose);
  useEffect(() => {
    layer.current = onClose;
  });
  useEffect(() => {
    useLayers.setState((layers) => [...layers, layer], true);
    return () => useLayers.setState((layers) => layers.filter((other) => other !== layer), true);
  }, []);
  return { isCovered: useLayers((layers) => layers.slice(0, -1).includes(layer)) };
}
