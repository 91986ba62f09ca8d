import Slider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, sizes, tones } from '../../constants';
import { Slidable } from './Slidable';

const THUMB = 20;

export interface SliderSetting {
  label: string;
  value: number;
  /** The value in words, such as "5 s" or "Off". */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  /** Called on every step, also while the thumb is held. */
  onChange: (value: number) => void;
  /** Called when the thumb is let go, and after each tap or single step. */
  onCommit?: (value: number) => void;
  disabled?: boolean;
}

const within = ({ min, max }: SliderSetting, value: number): number => Math.min(max, Math.max(min, value));

function commit({ value, onChange, onCommit }: SliderSetting, next: number): void {
  if (next === value) return;
  onChange(next);
  onCommit?.(next);
}

export const stepSlider = (setting: SliderSetting, direction: 1 | -1): void =>
  commit(setting, within(setting, setting.value + direction * (setting.step ?? 1)));

/** A track and a thumb. A tap or a sideways drag sets the value, and a scroll does not. */
export function SliderBar({
  style,
  ...setting
}: SliderSetting & { style: StyleProp<ViewStyle> }): ReactElement {
  const { label, value, valueText, min, max, step = 1, onChange, onCommit, disabled } = setting;
  const width = useRef(0);
  const slidTo = useRef(value);
  const valueAt = (x: number): number =>
    within(
      setting,
      min + Math.round((((x - THUMB / 2) / (width.current - THUMB)) * (max - min)) / step) * step,
    );
  const slideTo = (next: number): void => {
    if (next !== slidTo.current) onChange(next);
    slidTo.current = next;
  };
  return (
    <Slidable
      label={label}
      range={{ min, max, now: value, text: valueText }}
      disabled={disabled}
      onSlideStart={() => (slidTo.current = value)}
      onSlide={({ x }) => slideTo(valueAt(x))}
      onSlideEnd={() => onCommit?.(slidTo.current)}
      onStep={(direction) => stepSlider(setting, direction)}
      onTap={(x) => commit(setting, valueAt(x))}
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      style={[styles.bar, style]}
    >
      {/* Only for its looks: if it handled touches, it would also capture scrolling. */}
      <Slider
        // Given as a fraction, because the library treats a value of 0 as unset.
        value={(within(setting, value) - min) / (max - min)}
        minimumValue={0}
        maximumValue={1}
        step={0}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.faint}
        thumbTintColor={tones.accent.text}
        style={styles.fill}
      />
    </Slidable>
  );
}

const styles = StyleSheet.create({ bar: { height: sizes.target }, fill: { flex: 1 } });
