import { useEffect, useLayoutEffect, useRef, type RefObject } from 'react';
import { create } from 'zustand';

/** How to close each open sheet and dialog, the topmost last. */
export const useLayers = create<RefObject<() => void>[]>(() => []);

/** Registers the component as an open layer. Its depth is 0 for the lowest, and -1 until it is registered. */
export function useLayer(onClose: () => void): { depth: number; isCovered: boolean } {
  const layer = useRef(onClose);
  useEffect(() => {
    layer.current = onClose;
  });
  useLayoutEffect(() => {
    useLayers.setState((layers) => [...layers, layer], true);
    return () => useLayers.setState((layers) => layers.filter((other) => other !== layer), true);
  }, []);
  return {
    depth: useLayers((layers) => layers.indexOf(layer)),
    isCovered: useLayers((layers) => layers.slice(0, -1).includes(layer)),
  };
}
