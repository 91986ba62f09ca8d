import { useEffect, useRef, type RefObject } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

export const isMouse = ({ nativeEvent }: GestureResponderEvent): boolean =>
  'type' in nativeEvent && nativeEvent.type === 'mousedown';

/** A browser reports a card's layout when its size changes, not when it moves. So change every width by a hair. */
function measureCards<Item>(list: FlatList<Item> | null): void {
  if (!list) return;
  const { style }: HTMLElement = list.getScrollableNode().firstChild;
  style.marginRight = `${((parseFloat(style.marginRight) || 0) + 1 / 32) % 0.25}px`;
}

/** What the drag library takes for granted on a phone. */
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

  const height = useRef(0);
  return {
    onContentSizeChange(_width, newHeight) {
      if (newHeight !== height.current) measureCards(list.current);
      height.current = newHeight;
    },
    onContainerLayout({ containerRef }) {
      const scroller: HTMLElement | undefined = list.current?.getScrollableNode();
      // Measured against the container, a card's place would lack what has scrolled by.
      Object.assign(containerRef, { current: scroller?.firstChild });
      // A scroll that ends under another screen is reported as 0, and the list would come back with the wrong rows.
      scroller?.dispatchEvent(new Event('scroll'));
    },
  };
}
