import { useEffect, useState, type RefObject } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

const EDGE = 24;
const FASTEST_STEP = 10;
const FRAME_MS = 16;

type EdgeScrollProps = Required<
  Pick<DraggableFlatListProps<unknown>, 'onAnimValInit' | 'autoscrollThreshold'>
>;
type DragValues = Parameters<EdgeScrollProps['onAnimValInit']>[0];
type Scrollable = { scrollToOffset: (to: { offset: number; animated: boolean }) => void };

/** From 0 away from an edge to 1 against it. */
const closeness = (distance: number): number => Math.min(1, Math.max(0, 1 - distance / EDGE));

/**
 * Scrolls a list while a card is dragged against its top or bottom. This replaces the library's own scrolling,
 * which under Reanimated 4 reads a stale offset and jumps as soon as a card of a scrolled list is picked up.
 */
export function useEdgeScroll(list: RefObject<Scrollable | null>, dragging: boolean): EdgeScrollProps {
  const [values, setValues] = useState<DragValues>();
  useEffect(() => {
    if (!dragging || !values) return undefined;
    const timer = setInterval(() => {
      const pull = values.touchTranslate.value;
      if (!values.isDraggingCell.value || pull === 0) return;
      const scrolled = values.scrollOffset.value;
      const above = values.hoverOffset.value - scrolled;
      const below = values.containerSize.value - above - values.activeCellSize.value;
      const step = Math.round(FASTEST_STEP * (pull < 0 ? -closeness(above) : closeness(below)));
      const end = values.scrollViewSize.value - values.containerSize.value;
      if (step !== 0)
        list.current?.scrollToOffset({
          offset: Math.max(0, Math.min(end, scrolled + step)),
          animated: false,
        });
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [dragging, values, list]);
  return { onAnimValInit: setValues, autoscrollThreshold: -1 };
}
