import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Control } from '../../../playback/liveControls';
import { actionOf } from '../../../playback/liveState';
import { Icon, Touchable, type IconName } from '../../../shared/components';
import { colors, radii, spacing } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { confirmPress } from '../utils/haptics';
import { LiveText } from './LiveText';

interface Props {
  live: Live;
  control: Control;
  label: string;
  hint?: string;
  icon?: IconName;
  textSize: number;
  /** Only the one button that the operator most likely needs has a fill. */
  fill?: string | false;
  /** A press does nothing, but it keeps keyboard focus and stays legible. */
  isIgnored?: boolean;
  isMinor?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function LiveButton(props: Props): ReactElement {
  const { live, control, label, hint, icon, textSize, fill, isIgnored, isMinor, style } = props;
  const { scale } = useLiveLayout();
  const beganAtStep = useRef<number>(undefined);
  const ink = fill ? colors.page : isIgnored ? colors.textSoft : colors.text;
  const isEnabled = isIgnored || actionOf(control, live.state, live.wedding.moments) !== undefined;

  return (
    <Touchable
      aria-label={label}
      disabled={!isEnabled}
      // A browser would otherwise wait 50 ms before it reports the press.
      {...{ delayPressIn: 0 }}
      onPressIn={() => (beganAtStep.current = live.state.step)}
      onPress={() => {
        if (live.session.press(control, beganAtStep.current)) confirmPress();
        beganAtStep.current = undefined;
      }}
      style={[
        styles.button,
        !!fill && { backgroundColor: fill, borderColor: fill },
        (isIgnored || isMinor) && styles.hollow,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={Math.round(textSize * 1.15 * scale)} color={ink} />}
      <View style={styles.words}>
        <LiveText size={textSize} weight="700" color={ink} numberOfLines={2} style={styles.centered}>
          {label}
        </LiveText>
        {!!hint && (
          <LiveText size={13} color={fill ? ink : colors.textSoft}>
            {hint}
          </LiveText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.faint,
    backgroundColor: colors.input,
    overflow: 'hidden',
    userSelect: 'none',
  },
  hollow: { backgroundColor: 'transparent', borderColor: colors.border },
  words: { flexShrink: 1, alignItems: 'center' },
  centered: { textAlign: 'center' },
});
