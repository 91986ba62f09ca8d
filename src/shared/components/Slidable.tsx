import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Whichever way a finger first goes this far decides between a slide and a scroll. */
const DECIDING_DISTANCE = 8;
const KEY_DIRECTIONS: Record<string, 1 | -1 | undefined> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
};

interface Slide {
  /** From this view's left edge. */
  x: number;
  /** From where the finger came down. */
  distance: number;
}

interface Props {
  label: string;
  range: { min: number; max: number; now: number; text: string };
  disabled?: boolean;
  onSlideStart?: () => void;
  onSlide: (slide: Slide) => void;
  onSlideEnd?: () => void;
  /** An arrow key, or a screen reader's swipe. */
  onStep: (direction: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every slider. It answers a sideways drag, and leaves one that goes up or down to the page. */
export function Slidable(props: Props): ReactElement {
  const {
    label,
    range,
    disabled = false,
    onSlideStart,
    onSlide,
    onSlideEnd,
    onStep,
    style,
    children,
  } = props;
  const downAtX = useRef(0);
  /* eslint-disable react-hooks/refs -- The gesture's builder keeps these callbacks; it does not call them. */
  const pan = Gesture.Pan()
    .withTestId(label)
    .enabled(!disabled)
    .runOnJS(true)
    .activeOffsetX([-DECIDING_DISTANCE, DECIDING_DISTANCE])
    .failOffsetY([-DECIDING_DISTANCE, DECIDING_DISTANCE])
    .onBegin(({ absoluteX }) => (downAtX.current = absoluteX))
    .onStart(() => onSlideStart?.())
    .onUpdate(({ x, absoluteX }) => onSlide({ x, distance: absoluteX - downAtX.current }))
    .onEnd(() => onSlideEnd?.());
  /* eslint-enable react-hooks/refs */
  const step = (direction: 1 | -1): void => {
    if (!disabled) onStep(direction);
  };
  const keyboard = {
    onKeyDown(event: KeyboardEvent) {
      const direction = KEY_DIRECTIONS[event.key];
      if (!direction) return;
      event.preventDefault();
      step(direction);
    },
  } as ViewProps;

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        accessible
        role="slider"
        tabIndex={disabled ? -1 : 0}
        aria-label={label}
        aria-disabled={disabled}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={range.now}
        aria-valuetext={range.text}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
        {...(Platform.OS === 'web' && keyboard)}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
