import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { spacing } from '../../constants';
import { useReorderDrag } from '../../hooks/useReorderDrag';
import { useScrollToItem } from '../../hooks/useScrollToItem';
import { useBrowserDrag } from './ReorderBrowser';

/** What a card needs for its `DragHandle`. */
export interface DragState {
  isLifted: boolean;
  onDrag: () => void;
}

interface Props<Item> {
  items: Item[];
  renderItem: (item: Item, index: number, drag: DragState) => ReactElement;
  onMove: (item: Item, toIndex: number) => void;
  /** The list scrolls to this card, once. */
  scrollToId?: string;
  /** An estimate, which decides how many cards the first render draws. */
  cardHeight: number;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A virtualised list that is reordered by dragging. */
export function ReorderList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { onMove, scrollToId, cardHeight } = props;
  // The library cancels a drag when its items change, so a song that arrives meanwhile waits for the drop.
  const [atDragStart, setAtDragStart] = useState<Props<Item>>();
  const { items, renderItem, header, footer } = atDragStart ?? props;
  const list = useRef<FlatList<Item>>(null);
  const { height } = useWindowDimensions();
  const headerHeight = useSharedValue(0);
  const footerHeight = useSharedValue(0);
  const dragProps = useReorderDrag({
    list,
    count: items.length,
    headerHeight,
    footerHeight,
    dragging: atDragStart !== undefined,
    setDragging: (dragging) => setAtDragStart(dragging ? props : undefined),
    onDrop(from, to) {
      const item = items[from];
      const toIndex = props.items.findIndex(({ id }) => id === items[to]?.id);
      if (item) onMove(item, toIndex < 0 ? to : toIndex);
    },
  });

  return (
    <DraggableFlatList
      {...dragProps}
      {...useBrowserDrag(list, items)}
      onScrollToIndexFailed={useScrollToItem(list, items, scrollToId)}
      ref={list}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, getIndex, drag, isActive }) =>
        renderItem(item, getIndex() ?? 0, { isLifted: isActive, onDrag: drag })
      }
      initialNumToRender={Math.ceil(height / cardHeight)}
      windowSize={3}
      maxToRenderPerBatch={4}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View
          onLayout={({ nativeEvent }) => headerHeight.set(nativeEvent.layout.height)}
          style={[styles.stack, styles.header]}
        >
          {header}
        </View>
      }
      ListFooterComponent={
        <View
          onLayout={({ nativeEvent }) => footerHeight.set(nativeEvent.layout.height)}
          style={[styles.stack, styles.footer]}
        >
          {footer}
        </View>
      }
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
  stack: { gap: spacing.md },
  header: { paddingTop: spacing.xs },
  footer: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
