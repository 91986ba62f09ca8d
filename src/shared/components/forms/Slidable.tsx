import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Touchable } from '../buttons/Touchable';

/** A finger that first moves this far sideways slides. One that first moves this far up or down scrolls. */
const TOUCH_SLOP = 8;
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
  /** From this view's left edge. */
  onTap: (x: number) => void;
  /** An arrow key, or a screen reader's swipe. */
  onStep: (direction: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
  onLayout?: ViewProps['onLayout'];
  /** What is drawn. It receives no touches. */
  children: ReactNode;
}

/** The base of a slider. It handles a sideways drag, and leaves a vertical one to scroll the page. */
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
  // A browser follows a mouse's drag with a click.
  const hasSlid = useRef(false);
  /* eslint-disable react-hooks/refs -- The gesture's builder keeps these callbacks; it does not call them. */
  const pan = Gesture.Pan()
    .withTestId(label)
    .enabled(!disabled)
    .runOnJS(true)
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onBegin(({ absoluteX }) => {
      downAtX.current = absoluteX;
      hasSlid.current = false;
    })
    .onStart(() => {
      hasSlid.current = true;
      onSlideStart?.();
    })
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
      <Touchable
        repeats
        role="slider"
        aria-label={label}
        disabled={disabled}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={range.now}
        aria-valuetext={range.text}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
        {...(Platform.OS === 'web' && keyboard)}
        // VoiceOver would otherwise tap its middle.
        onAccessibilityTap={() => undefined}
        onTapAt={(x) => !hasSlid.current && props.onTap(x)}
        onLayout={props.onLayout}
        style={style}
      >
        <View aria-hidden style={styles.picture}>
          {children}
        </View>
      </Touchable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1, pointerEvents: 'none' } });
