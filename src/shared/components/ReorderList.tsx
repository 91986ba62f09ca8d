import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { spacing } from '../constants';
import { useReorderDrag } from '../hooks/useReorderDrag';
import { useBrowserDrag } from './ReorderBrowser';
import { ReorderCard, type CardActions } from './ReorderCard';

interface Props<Item> extends CardActions<Item> {
  items: Item[];
  nameOf: (item: Item) => string;
  onMove: (item: Item, toIndex: number) => void;
  /** The ids of the cards that stand out: those selected, or the one that is open. */
  marked?: ReadonlySet<string>;
  /** A card's usual height, by which the first frame draws no more cards than fill it. */
  cardHeight: number;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A virtualised list that is reordered by dragging. */
export function ReorderList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { items, nameOf, onMove, marked, cardHeight, header, footer, ...actions } = props;
  const list = useRef<FlatList<Item>>(null);
  const { height } = useWindowDimensions();
  const [margins, setMargins] = useState({ header: 0, footer: 0 });
  const measure =
    (part: keyof typeof margins) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
      setMargins((old) => (old[part] === layout.height ? old : { ...old, [part]: layout.height }));
  const onDrop = (from: number, to: number): void => {
    const item = items[from];
    if (item) onMove(item, to);
  };

  return (
    <DraggableFlatList
      {...useReorderDrag({ list, count: items.length, margins, onDrop })}
      {...useBrowserDrag(list, items)}
      ref={list}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, getIndex, drag, isActive }) => (
        <ReorderCard
          {...actions}
          item={item}
          name={nameOf(item)}
          index={getIndex() ?? 0}
          lifted={isActive}
          marked={marked?.has(item.id) ?? false}
          onDrag={drag}
        />
      )}
      initialNumToRender={Math.ceil(height / cardHeight)}
      windowSize={4}
      maxToRenderPerBatch={4}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View onLayout={measure('header')} style={[styles.stack, styles.header]}>
          {header}
        </View>
      }
      ListFooterComponent={
        <View onLayout={measure('footer')} style={[styles.stack, styles.footer]}>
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
