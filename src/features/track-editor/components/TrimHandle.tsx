import { useRef, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes, tones } from '../../../shared/constants';
import { formatTrim } from '../utils/trimText';

/** How far a handle's touch area reaches away from the section, so that two close handles can each be caught. */
export const HANDLE_REACH = 28;
const GRIP_WIDTH = 14;
const DRAG_STEP_MS = 100;
const KEY_STEP_MS = 1000;
const KEY_DIRECTIONS: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
};

interface Props {
  label: string;
  side: 'start' | 'end';
  valueMs: number;
  minMs: number;
  maxMs: number;
  pointsPerMs: number;
  disabled: boolean;
  onChange: (ms: number) => void;
}

export function TrimHandle({
  label,
  side,
  valueMs,
  minMs,
  maxMs,
  pointsPerMs,
  disabled,
  onChange,
}: Props): ReactElement {
  const grabbed = useRef({ pageX: 0, valueMs });
  const moveTo = (ms: number): void => {
    if (!disabled) onChange(Math.min(maxMs, Math.max(minMs, ms)));
  };
  const grab = ({ nativeEvent }: GestureResponderEvent): boolean => {
    grabbed.current = { pageX: nativeEvent.pageX, valueMs };
    // True keeps Android's scroll view from taking the drag.
    return true;
  };
  const drag = ({ nativeEvent }: GestureResponderEvent): void => {
    const distance = nativeEvent.pageX - grabbed.current.pageX;
    const ms = grabbed.current.valueMs + distance / pointsPerMs;
    if (distance !== 0) moveTo(ms >= maxMs ? maxMs : Math.round(ms / DRAG_STEP_MS) * DRAG_STEP_MS);
  };
  const keyboard = {
    onKeyDown(event: KeyboardEvent) {
      const direction = KEY_DIRECTIONS[event.key];
      if (!direction) return;
      event.preventDefault();
      moveTo(valueMs + direction * KEY_STEP_MS);
    },
  } as ViewProps;
  const left = valueMs * pointsPerMs + (side === 'start' ? 0 : 2 * HANDLE_REACH - sizes.target);

  return (
    <View
      accessible
      role="slider"
      tabIndex={disabled ? -1 : 0}
      aria-label={label}
      aria-disabled={disabled}
      aria-valuemin={Math.floor(minMs / 1000)}
      aria-valuemax={Math.ceil(maxMs / 1000)}
      aria-valuenow={Math.round(valueMs / 1000)}
      aria-valuetext={formatTrim(valueMs)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        moveTo(valueMs + (nativeEvent.actionName === 'increment' ? KEY_STEP_MS : -KEY_STEP_MS))
      }
      onStartShouldSetResponder={() => !disabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={drag}
      {...(Platform.OS === 'web' && keyboard)}
      style={[styles.area, inBrowser, { left }]}
    >
      <View style={[styles.grip, styles[side]]}>
        <View style={styles.notch} />
      </View>
    </View>
  );
}

const inBrowser = Platform.select({
  web: { touchAction: 'none', userSelect: 'none', cursor: 'ew-resize' } as object as ViewStyle,
});

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, bottom: 0, width: sizes.target },
  grip: {
    flex: 1,
    width: GRIP_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.accent.text,
  },
  start: {
    marginLeft: HANDLE_REACH - GRIP_WIDTH,
    borderTopLeftRadius: radii.md,
    borderBottomLeftRadius: radii.md,
  },
  end: {
    marginLeft: sizes.target - HANDLE_REACH,
    borderTopRightRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
  notch: { width: 2, height: 24, borderRadius: 1, backgroundColor: colors.page },
});
