import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, tones, type Tone } from '../../constants';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Touchable } from '../buttons/Touchable';

interface Props {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** A line above the tabs about work in the background, which leads to the details. */
export function StatusStrip({ label, icon, tone, onPress }: Props): ReactElement {
  const { text, tint } = tones[tone];
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.strip, { backgroundColor: tint }]}>
      <Icon name={icon} size={18} color={text} />
      <AppText variant="label" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
