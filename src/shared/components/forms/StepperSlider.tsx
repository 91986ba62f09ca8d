import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, tones } from '../../constants';
import { AppText } from '../display/AppText';
import { IconButton } from '../buttons/IconButton';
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
          onTap={(x) => commit(valueAt(x))}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          {/* Only for its looks: if it handled touches, it would also capture scrolling. */}
          <Slider
            // Given as a fraction, because the library treats a value of 0 as unset.
            value={(value - min) / (max - min)}
            minimumValue={0}
            maximumValue={1}
            step={0}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.faint}
            thumbTintColor={tones.accent.text}
            style={styles.fill}
          />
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
  slider: { flex: 1, height: sizes.target },
});
