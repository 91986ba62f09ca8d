import type { RefObject } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

/** Only a browser tells a mouse from a finger. */
export const isMouse = (_event: GestureResponderEvent): boolean => false;

/** The drag library needs no workarounds on a phone. */
export const useBrowserDrag = <Item>(
  _list: RefObject<FlatList<Item> | null>,
  _items: Item[],
): Partial<DraggableFlatListProps<Item>> => ({});
