import { useEffect, useRef, type RefObject } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useDebouncedCallback } from 'use-debounce';

/** Longer than the pause between two batches of cards, and shorter than the press that lifts one. */
const SETTLE_MS = 120;

export const isMouse = ({ nativeEvent }: GestureResponderEvent): boolean =>
  'type' in nativeEvent && nativeEvent.type === 'mousedown';

/** In a browser `onLayout` fires on a resize but not on a move, so resize the cards by a fraction of a pixel. */
function measureCards<Item>(list: FlatList<Item> | null): void {
  if (!list) return;
  const { style }: HTMLElement = list.getScrollableNode().firstChild;
  style.marginRight = `${((parseFloat(style.marginRight) || 0) + 1 / 32) % 0.25}px`;
}

/** Workarounds that the drag library needs in a browser. */
export function useBrowserDrag<Item>(
  list: RefObject<FlatList<Item> | null>,
  items: Item[],
): Partial<DraggableFlatListProps<Item>> {
  useEffect(() => measureCards(list.current), [list, items]);

  // The library turns scrolling off under a lifted card, but a finger that is already down would scroll on.
  useEffect(() => {
    const scroller: HTMLElement = list.current?.getScrollableNode();
    const holdStill = (event: TouchEvent): void => {
      if (event.cancelable && getComputedStyle(scroller).overflowY === 'hidden') event.preventDefault();
    };
    scroller.addEventListener('touchmove', holdStill, { passive: false });
    return () => scroller.removeEventListener('touchmove', holdStill);
  }, [list]);

  // A list grows a few cards at a time as it opens, and measuring them all again each time would delay the next tap.
  const measureWhenSettled = useDebouncedCallback(() => measureCards(list.current), SETTLE_MS);
  const height = useRef(0);
  return {
    onContentSizeChange(_width, newHeight) {
      if (newHeight !== height.current) measureWhenSettled();
      height.current = newHeight;
    },
    onContainerLayout({ containerRef }) {
      const scroller: HTMLElement | undefined = list.current?.getScrollableNode();
      // Measure cards against the scrolled content. Against the container, the scroll offset would be missing.
      Object.assign(containerRef, { current: scroller?.firstChild });
      // A list that another screen covers reports an offset of 0. Report it again, or the wrong rows are rendered.
      scroller?.dispatchEvent(new Event('scroll'));
    },
  };
}
