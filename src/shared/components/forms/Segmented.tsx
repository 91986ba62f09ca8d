import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../../constants';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Touchable } from '../buttons/Touchable';

interface Props<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  role?: 'radio' | 'tab';
  disabled?: boolean;
  /** Three to a row, for more options than one row holds. */
  wraps?: boolean;
}

export function Segmented<Value extends string>(props: Props<Value>): ReactElement {
  const { label, options, value, onChange, role = 'radio', disabled, wraps } = props;
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, wraps && styles.wrapping]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'accent' : 'neutral';
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.label}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.tile, wraps && styles.third, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} color={tones[tone].text} />}
            <AppText variant="detail" tone={tone} centered style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  wrapping: { flexWrap: 'wrap' },
  third: { flexBasis: '30%' },
  chosen: { borderColor: colors.accent, backgroundColor: tones.accent.tint },
  label: { fontWeight: '600' },
});
