import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacity, sizes } from '../../constants';
import { isSecondTap, rememberTap, tapOf } from '../../utils/taps';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  /**
   * Receives the tap's distance from the left edge. The children must not receive touches, or it is measured from
   * theirs.
   */
  onTapAt?: (x: number) => void;
  /** For a control that is meant to be tapped in quick succession, such as a stepper. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, pressed and disabled looks, and one action for a double tap. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  onTapAt,
  repeats,
  disabled,
  ...rest
}: Props): ReactElement {
  const press = (event?: GestureResponderEvent): void => {
    const tap = tapOf(event);
    // A phone can send the second tap before it has drawn the TapShield.
    if (tap && isSecondTap(tap)) return;
    if (tap && !repeats) rememberTap(tap);
    onPress?.();
    if (tap) onTapAt?.(tap.offsetX);
  };
  // In a browser only buttons answer the space bar by themselves.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' &&
    onPress && {
      onKeyDown: (event: KeyboardEvent) => {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      {...rest}
      {...spaceBar}
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
