import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../../constants';
import { AppText } from '../display/AppText';
import { Icon, type IconName } from '../display/Icon';
import { Touchable } from '../buttons/Touchable';

interface Props {
  label: string;
  detail?: string;
  /** For rows of a list, whose labels may repeat: the detail is part of the name, not a hint. */
  namedWithDetail?: boolean;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
  /** Makes the row a button. */
  onPress?: () => void;
  /** False for a button that acts in place rather than opening a screen. */
  chevron?: boolean;
  /** Makes the whole row a switch, named by its label. */
  toggle?: { value: boolean; onChange: (value: boolean) => void };
  /** Controls at the end of a row that is neither a button nor a switch. */
  trailing?: ReactNode;
}

export function Row(props: Props): ReactElement {
  const {
    label,
    detail,
    namedWithDetail,
    value,
    icon,
    tone = 'accent',
    disabled,
    onPress,
    chevron = true,
    toggle,
    trailing,
  } = props;
  const detailId = useId();
  const content = (
    <>
      {icon && (
        <View style={[styles.icon, { backgroundColor: tones[tone].tint }]}>
          <Icon name={icon} color={tones[tone].text} />
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="label">{label}</AppText>
        {!!detail && (
          <AppText variant="detail" tone="neutral" id={detailId}>
            {detail}
          </AppText>
        )}
      </View>
      {!!value && (
        <AppText variant="detail" tone="neutral" style={styles.value}>
          {value}
        </AppText>
      )}
    </>
  );
  const name = [label, value, namedWithDetail && detail?.replaceAll('\n', ', ')].filter(Boolean).join(', ');
  // A phone reads the hint, and a browser the description.
  const hint = !!detail && !namedWithDetail && { accessibilityHint: detail, 'aria-describedby': detailId };
  const control = { 'aria-label': name, ...hint, disabled, style: styles.row };

  if (toggle) {
    const flip = (): void => {
      void impactAsync(ImpactFeedbackStyle.Light);
      toggle.onChange(!toggle.value);
    };
    return (
      <Touchable {...control} role="switch" aria-checked={toggle.value} onPress={flip}>
        {content}
        <View style={[styles.track, toggle.value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
    );
  }
  if (onPress) {
    return (
      <Touchable {...control} onPress={onPress}>
        {content}
        {chevron && <Icon name="chevron-forward" size={18} />}
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      {content}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  icon: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: '40%', textAlign: 'right' },
  track: { width: 50, padding: 2, borderRadius: radii.round, backgroundColor: colors.faint },
  trackOn: { backgroundColor: colors.accentFill, alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: radii.round, backgroundColor: colors.onFill },
});
