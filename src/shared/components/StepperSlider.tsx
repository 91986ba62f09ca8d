import Slider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, tones } from '../constants';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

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
  const thumbHeld = useRef(false);
  const stepBy = (delta: number): void => {
    const next = Math.min(max, Math.max(min, value + delta));
    onChange(next);
    onCommit?.(next);
  };
  const slide = (next: number): void => {
    if (next === value) return;
    onChange(next);
    // A screen reader moves the slider without ever holding or releasing it.
    if (!thumbHeld.current) onCommit?.(next);
  };
  const release = (next: number): void => {
    thumbHeld.current = false;
    onCommit?.(next);
  };
  return (
    <View style={styles.stack}>
      <View style={styles.line}>
        <AppText variant="subheading" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="heading" tone="accent" tabular aria-live="polite">
          {valueText}
        </AppText>
      </View>
      <View style={styles.line}>
        <IconButton
          filled
          icon="remove"
          label={decreaseLabel}
          disabled={disabled || value <= min}
          onPress={() => stepBy(-step)}
        />
        <Slider
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          disabled={disabled}
          tapToSeek
          onSlidingStart={() => (thumbHeld.current = true)}
          onValueChange={slide}
          onSlidingComplete={release}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.faint}
          thumbTintColor={tones.accent.text}
          style={styles.slider}
        />
        <IconButton
          filled
          icon="add"
          label={increaseLabel}
          disabled={disabled || value >= max}
          onPress={() => stepBy(step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  slider: { flex: 1, height: sizes.target },
});
