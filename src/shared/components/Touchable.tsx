import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacity, sizes } from '../constants';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target, and pressed and disabled looks. */
export function Touchable({ role = 'button', style, onPress, disabled, ...rest }: Props): ReactElement {
  // In a browser only buttons answer the space bar by themselves.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown: (event: KeyboardEvent) => {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress?.();
      },
    };
  return (
    <Pressable
      {...rest}
      {...spaceBar}
      role={role}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
