import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, tones, type Tone } from '../constants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
  size?: number;
  /** Every tap of a quick run acts. */
  repeats?: boolean;
}

export function IconButton({ icon, label, tone, filled, size = 22, ...control }: Props): ReactElement {
  return (
    <Touchable aria-label={label} {...control} style={[styles.button, filled && styles.filled]}>
      <Icon name={icon} size={size} color={tone ? tones[tone].text : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  filled: { backgroundColor: colors.input },
});
