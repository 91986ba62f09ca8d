import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Slidable } from '../../../shared/components';
import { colors, radii, sizes, tones } from '../../../shared/constants';
import { formatTrim } from '../utils/trimText';

/** How far a handle's touch area reaches away from the section, so that two close handles can each be caught. */
export const HANDLE_REACH = 28;
const GRIP_WIDTH = 14;
const DRAG_STEP_MS = 100;
const KEY_STEP_MS = 1000;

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
  const grabbedAtMs = useRef(valueMs);
  const moveTo = (ms: number): void => onChange(Math.min(maxMs, Math.max(minMs, ms)));
  const dragBy = (distance: number): void => {
    const ms = grabbedAtMs.current + distance / pointsPerMs;
    moveTo(ms >= maxMs ? maxMs : Math.round(ms / DRAG_STEP_MS) * DRAG_STEP_MS);
  };
  const left = valueMs * pointsPerMs + (side === 'start' ? 0 : 2 * HANDLE_REACH - sizes.target);

  return (
    <Slidable
      label={label}
      range={{
        min: Math.floor(minMs / 1000),
        max: Math.ceil(maxMs / 1000),
        now: Math.round(valueMs / 1000),
        text: formatTrim(valueMs),
      }}
      disabled={disabled}
      onSlideStart={() => (grabbedAtMs.current = valueMs)}
      onSlide={({ distance }) => dragBy(distance)}
      onStep={(direction) => moveTo(valueMs + direction * KEY_STEP_MS)}
      style={[styles.area, inBrowser, { left }]}
    >
      <View style={[styles.grip, styles[side]]}>
        <View style={styles.notch} />
      </View>
    </Slidable>
  );
}

const inBrowser = Platform.select({ web: { cursor: 'ew-resize' } as object as ViewStyle });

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
