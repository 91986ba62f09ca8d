import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Platform } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';

/** Until a card is lifted, the list's pan must lose to scrolling, which starts at about 10 points. */
const PAN_START = { idle: Platform.OS === 'web' ? 5 : 20, dragging: 5 };
const DROP_SPRING = { damping: 30, mass: 0.3, stiffness: 400 };
const AUTOSCROLL_ZONE = 32;
const MAX_SCROLL_STEP = 12;
const FRAME_MS = 16;

type DragProps<Item> = Partial<DraggableFlatListProps<Item>>;
type DragValues = Parameters<NonNullable<DragProps<unknown>['onAnimValInit']>>[0];

interface Options<Item> {
  list: RefObject<FlatList<Item> | null>;
  count: number;
  /** The heights of what stands above the first card and below the last. */
  headerHeight: SharedValue<number>;
  footerHeight: SharedValue<number>;
  dragging: boolean;
  setDragging: (dragging: boolean) => void;
  onDrop: (from: number, to: number) => void;
}

/** From 0 away from an edge to 1 against it. */
const closeness = (distance: number): number => Math.min(1, Math.max(0, 1 - distance / AUTOSCROLL_ZONE));

/** Where the list scrolls to in this frame, if a card is held against its top or bottom. */
function edgeScrollOffset(values: DragValues): number | null {
  const pull = values.touchTranslate.get();
  if (!values.isDraggingCell.value || pull === 0) return null;
  const scrolled = values.scrollOffset.get();
  const above = values.hoverOffset.value - scrolled;
  const below = values.containerSize.get() - above - values.activeCellSize.get();
  const step = Math.round(MAX_SCROLL_STEP * (pull < 0 ? -closeness(above) : closeness(below)));
  const end = values.scrollViewSize.get() - values.containerSize.get();
  return step === 0 ? null : Math.max(0, Math.min(end, scrolled + step));
}

/** The props that make the drag library put a card where it is dropped. */
export function useReorderDrag<Item>(options: Options<Item>): DragProps<Item> {
  const { list, count, headerHeight, footerHeight, dragging, setDragging, onDrop } = options;
  // They become state only at the first drag, or every list would render twice as it opens.
  const libraryValues = useRef<DragValues>(undefined);
  const [values, setValues] = useState<DragValues>();
  const { hoverOffset, activeCellSize, scrollViewSize, spacerIndexAnim, isDraggingCell } = values ?? {};

  // The library clears its active card late or never, and until then treats the next scroll as a second drop.
  useEffect(() => {
    if (!dragging) values?.activeIndexAnim.set(-1);
  }, [dragging, values]);

  // The library's own edge scrolling reads a stale offset under Reanimated 4, and jumps.
  useEffect(() => {
    if (!dragging || !values) return undefined;
    const timer = setInterval(() => {
      const offset = edgeScrollOffset(values);
      if (offset !== null) list.current?.scrollToOffset({ offset, animated: false });
    }, FRAME_MS);
    return () => clearInterval(timer);
  }, [dragging, values, list]);

  // The library finds the drop index from the card underneath. Past either end there is none, so set it here.
  useAnimatedReaction(
    () => {
      if (!isDraggingCell?.value || !hoverOffset || !activeCellSize || !scrollViewSize) return null;
      if (hoverOffset.value <= headerHeight.value) return 0;
      return hoverOffset.value + activeCellSize.value >= scrollViewSize.value - footerHeight.value
        ? count - 1
        : null;
    },
    (index) => {
      if (index !== null && spacerIndexAnim) spacerIndexAnim.set(index);
    },
    [values, headerHeight, footerHeight, count],
  );

  // The library shifts only the cards last reported as viewable, and after a reorder the list reports none.
  const letEveryCardMove = (): void => {
    libraryValues.current?.viewableIndexMin.set(0);
    libraryValues.current?.viewableIndexMax.set(count);
  };

  return {
    onAnimValInit: (given) => (libraryValues.current = given),
    autoscrollThreshold: -1,
    activationDistance: dragging ? PAN_START.dragging : PAN_START.idle,
    animationConfig: DROP_SPRING,
    onViewableItemsChanged: letEveryCardMove,
    onDragBegin() {
      setValues(libraryValues.current);
      // Clear the distance left over from the last scroll.
      libraryValues.current?.touchTranslate.set(0);
      letEveryCardMove();
      setDragging(true);
      void impactAsync(ImpactFeedbackStyle.Light);
    },
    onDragEnd({ from, to }) {
      setDragging(false);
      if (dragging && to >= 0 && to !== from) onDrop(from, to);
    },
  };
}
