import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, tones, type Tone } from '../../constants';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** A word of the label, shown under an icon that does not explain itself. */
  caption?: string;
  onPress?: () => void;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
  size?: number;
  /** Turns off the double-tap guard, so that each of several quick taps counts. */
  repeats?: boolean;
}

export function IconButton({
  icon,
  label,
  caption,
  tone,
  filled,
  size = 22,
  ...control
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} {...control} style={[styles.button, filled && styles.filled]}>
      <Icon name={icon} size={size} color={tone ? tones[tone].text : colors.text} />
      {caption !== undefined && (
        <AppText variant="caption" maxFontSizeMultiplier={1.2}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  filled: { backgroundColor: colors.input },
});
