import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { AppText } from '../display/AppText';
import { IconButton } from '../buttons/IconButton';
import { SliderBar, stepSlider, type SliderSetting } from './SliderBar';

interface Props extends SliderSetting {
  decreaseLabel: string;
  increaseLabel: string;
}

export function StepperSlider({ decreaseLabel, increaseLabel, ...setting }: Props): ReactElement {
  const { label, value, valueText, min, max, disabled } = setting;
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
          onPress={() => stepSlider(setting, -1)}
        />
        <SliderBar {...setting} style={styles.fill} />
        <IconButton
          filled
          repeats
          icon="add"
          label={increaseLabel}
          disabled={disabled || value >= max}
          onPress={() => stepSlider(setting, 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
