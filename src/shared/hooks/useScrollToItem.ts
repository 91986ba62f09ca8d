import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import type { FlatListProps } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';

/** Long enough for new rows to be drawn and measured. */
const LAYOUT_MS = 120;

/**
 * Brings an item into view, once. A virtualised list cannot jump to a row that it has not measured, so it goes
 * there in steps. Returns the list's `onScrollToIndexFailed`.
 */
export function useScrollToItem<Item extends { id: string }>(
  list: RefObject<FlatList<Item> | null>,
  items: Item[],
  itemId: string | undefined,
): FlatListProps<Item>['onScrollToIndexFailed'] {
  const navigation = useNavigation();
  const reachedId = useRef<string>(undefined);
  const index = itemId ? items.findIndex(({ id }) => id === itemId) : -1;
  useEffect(() => {
    if (index < 0) return undefined;
    const timer = setInterval(() => {
      if (reachedId.current === itemId) return clearInterval(timer);
      // A browser cannot scroll a list that another screen covers.
      if (!navigation.isFocused()) return;
      reachedId.current = itemId;
      list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }, LAYOUT_MS);
    return () => clearInterval(timer);
  }, [list, index, itemId, navigation]);

  return ({ averageItemLength }) => {
    reachedId.current = undefined;
    list.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
  };
}
