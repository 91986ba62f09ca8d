import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../constants';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  main: { ink: colors.onFill, backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  quiet: { ink: colors.text, backgroundColor: colors.input, borderColor: colors.border },
  destructive: { ink: tones.error.text, backgroundColor: tones.error.tint, borderColor: tones.error.border },
  fade: { ink: colors.page, backgroundColor: tones.warning.text, borderColor: tones.warning.text },
};

export type ButtonVariant = keyof typeof VARIANTS;

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Turns off the double-tap guard, so that each of several quick taps counts. */
  repeats?: boolean;
  /** Live Mode's size. */
  large?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props): ReactElement {
  const { label, onPress, variant = 'main', icon, busy, disabled, large, accessibilityLabel, style } = props;
  const { ink, ...surface } = VARIANTS[variant];
  const iconSize = large ? 24 : 18;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      repeats={props.repeats}
      style={[styles.button, surface, large && styles.large, style]}
    >
      {variant === 'main' && (
        <LinearGradient
          colors={
            large ? [colors.accentDarkest, colors.accentDarkest] : [colors.accentFill, colors.accentDeep]
          }
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
      )}
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && (
          // Holds the icon's place until its font has loaded, so that no button moves under a finger.
          <View style={{ minWidth: iconSize }}>
            <Icon name={icon} color={ink} size={iconSize} />
          </View>
        )
      )}
      <AppText variant={large ? 'heading' : 'label'} centered style={[styles.label, { color: ink }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    overflow: 'hidden',
  },
  large: { minHeight: sizes.liveTarget, borderRadius: radii.lg },
  gradient: { position: 'absolute', inset: 0 },
  label: { flexShrink: 1 },
});
