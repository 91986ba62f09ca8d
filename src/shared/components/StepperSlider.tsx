import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, tones } from '../constants';
import { isSecondTap, tapOffsetX } from '../utils/taps';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Slidable } from './Slidable';

const THUMB = 20;

interface Props {
  label: string;
  value: number;
  /** The value in words, such as "5 s" or "Off". */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  decreaseLabel: string;
  increaseLabel: string;
  /** Called on every step, also while the thumb is held. */
  onChange: (value: number) => void;
  /** Called when the thumb is let go, and after each press of a button. */
  onCommit?: (value: number) => void;
  disabled?: boolean;
}

export function StepperSlider(props: Props): ReactElement {
  const {
    label,
    value,
    valueText,
    min,
    max,
    step = 1,
    decreaseLabel,
    increaseLabel,
    onChange,
    onCommit,
    disabled,
  } = props;
  const [width, setWidth] = useState(0);
  const slidTo = useRef(value);
  const within = (next: number): number => Math.min(max, Math.max(min, next));
  const valueAt = (x: number): number =>
    within(min + Math.round((((x - THUMB / 2) / (width - THUMB)) * (max - min)) / step) * step);
  const commit = (next: number): void => {
    if (next === value) return;
    onChange(next);
    onCommit?.(next);
  };
  const stepBy = (direction: number): void => commit(within(value + direction * step));
  const slideTo = (next: number): void => {
    if (next !== slidTo.current) onChange(next);
    slidTo.current = next;
  };
  return (
    <View style={styles.stack}>
      <View style={styles.line}>
        <AppText variant="subheading" style={styles.fill}>
          {label}
        </AppText>
        <AppText variant="heading" tone="accent" tabular aria-live="polite">
          {valueText}
        </AppText>
      </View>
      <View style={styles.line}>
        <IconButton
          filled
          repeats
          icon="remove"
          label={decreaseLabel}
          disabled={disabled || value <= min}
          onPress={() => stepBy(-1)}
        />
        <Slidable
          label={label}
          range={{ min, max, now: value, text: valueText }}
          disabled={disabled}
          onSlideStart={() => (slidTo.current = value)}
          onSlide={({ x }) => slideTo(valueAt(x))}
          onSlideEnd={() => onCommit?.(slidTo.current)}
          onStep={stepBy}
          style={styles.fill}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            disabled={disabled}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onPress={(event) => !isSecondTap(event) && commit(valueAt(tapOffsetX(event)))}
          >
            {/* It only draws: left to itself it takes every touch, a scroll's too. */}
            <View style={styles.untouchable}>
              <Slider
                value={value}
                minimumValue={min}
                maximumValue={max}
                step={step}
                disabled={disabled}
                minimumTrackTintColor={colors.accent}
                maximumTrackTintColor={colors.faint}
                thumbTintColor={tones.accent.text}
                style={styles.slider}
              />
            </View>
          </Pressable>
        </Slidable>
        <IconButton
          filled
          repeats
          icon="add"
          label={increaseLabel}
          disabled={disabled || value >= max}
          onPress={() => stepBy(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  slider: { height: sizes.target },
});
