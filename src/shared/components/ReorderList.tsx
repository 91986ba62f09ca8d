import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { spacing } from '../constants';
import { useEdgeScroll } from '../hooks/useEdgeScroll';
import { useIsWide } from '../hooks/useIsWide';
import { MoveActions } from './MoveActions';
import { ReorderCard } from './ReorderCard';
import { Sheet } from './Sheet';

/** Until a handle is held, the list's pan must lose to scrolling, which starts at about 10 points. */
const PAN_START = { idle: Platform.OS === 'web' ? 5 : 20, dragging: 5 };
const SETTLE = { damping: 30, mass: 0.3, stiffness: 400 };
/** A phone shares its height with the list's header, so fewer cards fill its first frame. */
const HEIGHT_PER_CARD = { phone: 170, wide: 90 };

interface Props<Item> {
  items: Item[];
  nameOf: (item: Item) => string;
  /** The card's content, between its handle and its options button. A new function redraws every card. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Further actions in an item's options sheet, below the moves. */
  renderOptions?: (item: Item) => ReactNode;
  onMove: (item: Item, toIndex: number) => void;
  editable: boolean;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A virtualised list that is reordered by dragging, or from each card's options. */
export function ReorderList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { items, nameOf, renderItem, renderOptions, onMove, editable, header, footer } = props;
  const list = useRef<FlatList<Item>>(null);
  const [dragging, setDragging] = useState(false);
  const edgeScroll = useEdgeScroll(list, dragging);
  const { height } = useWindowDimensions();
  const firstCards = Math.ceil(height / HEIGHT_PER_CARD[useIsWide() ? 'wide' : 'phone']);
  const [optionsId, setOptionsId] = useState<string | null>(null);
  const optionsIndex = items.findIndex(({ id }) => id === optionsId);
  const optionsItem = items[optionsIndex];

  // The library measures cards against its container. A browser subtracts the scroll from that, so a drag in
  // a scrolled list would land in the wrong place: have it measure against the scrolling content instead.
  const measureAgainstContent: ComponentProps<typeof DraggableFlatList>['onContainerLayout'] = ({
    containerRef,
  }) => {
    if (Platform.OS === 'web')
      Object.assign(containerRef, { current: list.current?.getScrollableNode().firstChild });
  };

  return (
    <>
      <DraggableFlatList
        {...edgeScroll}
        ref={list}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, getIndex, drag, isActive }) => (
          <ReorderCard
            item={item}
            name={nameOf(item)}
            index={getIndex() ?? 0}
            editable={editable}
            lifted={isActive}
            onDrag={drag}
            onOptions={setOptionsId}
            renderItem={renderItem}
          />
        )}
        onDragBegin={() => {
          setDragging(true);
          void impactAsync(ImpactFeedbackStyle.Light);
        }}
        onDragEnd={({ from, to }) => {
          setDragging(false);
          const item = items[from];
          if (item && to >= 0 && to !== from) onMove(item, to);
        }}
        onContainerLayout={measureAgainstContent}
        activationDistance={dragging ? PAN_START.dragging : PAN_START.idle}
        animationConfig={SETTLE}
        initialNumToRender={firstCards}
        windowSize={4}
        maxToRenderPerBatch={4}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<View style={styles.stack}>{header}</View>}
        ListFooterComponent={<View style={[styles.stack, styles.footer]}>{footer}</View>}
        containerStyle={styles.fill}
        style={styles.fill}
        contentContainerStyle={styles.content}
      />
      {optionsItem && (
        <Sheet title={nameOf(optionsItem)} onClose={() => setOptionsId(null)}>
          <MoveActions index={optionsIndex} count={items.length} onMove={(to) => onMove(optionsItem, to)} />
          {renderOptions?.(optionsItem)}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: spacing.lg },
  stack: { gap: spacing.md },
  footer: { marginTop: spacing.md },
});
