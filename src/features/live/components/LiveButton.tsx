import { useContext, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Control } from '../../../playback/live/controls';
import { boldControl, isAvailable, type LiveState } from '../../../playback/live/state';
import { Icon, Touchable, type IconName } from '../../../shared/components';
import { colors, opacity, radii, spacing, tones } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { confirmPress } from '../utils/haptics';
import { LiveText, Zoom } from './LiveText';

interface Props {
  live: Live;
  control: Control;
  label: string;
  /** For screen readers, where the label alone says too little. */
  name?: string;
  hint?: string;
  icon?: IconName;
  textSize: number;
  /** The most lines that the label may wrap to. */
  lines?: number;
  isMinor?: boolean;
  /** A blue outline draws the eye, without rivalling the bold button. */
  isRescue?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function LiveButton({ live, control, label, name = label, lines = 2, ...props }: Props): ReactElement {
  const { hint, icon, textSize, isMinor, isRescue, style } = props;
  const { state, session, wedding } = live;
  const zoom = useContext(Zoom);
  const beganIn = useRef<LiveState>(undefined);
  const isEnabled = isAvailable(control, state, wedding.moments);
  const isCoolingDown = isEnabled && state.coolingDown.includes(control);
  const fill = boldControl(state) === control && tones[control === 'fadeOut' ? 'warning' : 'success'].text;
  const ink = fill ? colors.page : colors.onFill;
  const begin = (): void => void (beganIn.current = state);
  const press = (): void => {
    if (session.press(control, { beganIn: beganIn.current })) confirmPress();
    beganIn.current = undefined;
  };

  return (
    // A cooldown disables this wrapper and not the button, which in a browser would lose the keyboard's focus. The
    // wrapper also catches presses on a disabled button, so that the screen can say why they are ignored.
    <View
      collapsable={false}
      aria-disabled={!isEnabled || isCoolingDown}
      onStartShouldSetResponder={() => true}
      onResponderGrant={begin}
      onResponderRelease={press}
      style={[style, isCoolingDown && styles.dimmed]}
    >
      <Touchable
        aria-label={name}
        accessibilityHint={hint}
        disabled={!isEnabled}
        // A browser would otherwise wait 50 ms before it reports the press.
        {...{ delayPressIn: 0 }}
        onPressIn={begin}
        onPress={press}
        style={[
          styles.button,
          isMinor && styles.minor,
          isMinor && !icon && styles.tight,
          isRescue && styles.rescue,
          !!fill && { backgroundColor: fill, borderColor: fill },
        ]}
      >
        {icon && <Icon name={icon} size={Math.round(textSize * 1.1 * zoom)} color={ink} />}
        <View style={styles.words}>
          <LiveText size={textSize} weight="700" color={ink} numberOfLines={lines} style={styles.line}>
            {label}
          </LiveText>
          {!!hint && (
            <LiveText size={isMinor ? textSize : 13} weight="700" color={ink} style={styles.line}>
              {hint}
            </LiveText>
          )}
        </View>
      </Touchable>
      {!isEnabled && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.textSecondary,
    backgroundColor: colors.input,
    overflow: 'hidden',
    userSelect: 'none',
  },
  minor: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
    borderColor: colors.faint,
  },
  tight: { paddingHorizontal: spacing.xs },
  rescue: { borderWidth: 3, borderColor: tones.info.text, backgroundColor: tones.info.tint },
  dimmed: { opacity: opacity.disabled },
  words: { flexShrink: 1, alignItems: 'center' },
  line: { maxWidth: '100%', textAlign: 'center' },
});
