import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { isMouse } from './ReorderBrowser';

/** The long press that starts a drag. A finger that moves sooner scrolls the list. */
const HOLD_MS = 250;

interface Props {
  name: string;
  isLifted: boolean;
  /** Left out where the card cannot be moved. */
  onDrag?: () => void;
  onPress?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The part of a card by which it is dragged. Keyboards and screen readers use `MoveActions` instead. */
export function DragHandle({ name, isLifted, onDrag, onPress, style, children }: Props): ReactElement {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID={`drag-${name}`}
      disabled={!onDrag && !onPress}
      delayLongPress={HOLD_MS}
      onPressIn={(event) => isMouse(event) && onDrag?.()}
      onLongPress={onDrag && (() => !isLifted && onDrag())}
      onPress={onPress}
      style={[style, onDrag && browserGrip]}
    >
      {children}
    </Pressable>
  );
}

const browserGrip: object | null = Platform.OS === 'web' ? { cursor: 'grab', userSelect: 'none' } : null;
