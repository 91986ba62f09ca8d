import { useContext, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Control } from '../../../playback/liveControls';
import { isListening } from '../../../playback/liveRests';
import { boldControl, isAvailable } from '../../../playback/liveState';
import { Icon, Touchable, type IconName } from '../../../shared/components';
import { colors, opacity, radii, spacing, tones } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { confirmPress } from '../utils/haptics';
import { LiveText, Zoom } from './LiveText';

const NO_STEP = -1;

interface Props {
  live: Live;
  control: Control;
  label: string;
  /** For screen readers, where the label alone says too little. */
  name?: string;
  hint?: string;
  icon?: IconName;
  textSize: number;
  /** The most that the label may take. */
  lines?: number;
  isMinor?: boolean;
  /** An outline in this colour draws the eye, without rivalling the bold button. */
  accent?: string | false;
  style?: StyleProp<ViewStyle>;
}

export function LiveButton(props: Props): ReactElement {
  const {
    live,
    control,
    label,
    name = label,
    hint,
    icon,
    textSize,
    lines = 2,
    isMinor,
    accent,
    style,
  } = props;
  const { state, session, wedding } = live;
  const zoom = useContext(Zoom);
  const beganAtStep = useRef<number>(undefined);
  const isEnabled = isAvailable(control, state, wedding.moments);
  const isResting = isEnabled && state.resting.includes(control);
  const listens = isEnabled && isListening(control, state);
  const fill = boldControl(state) === control && tones[control === 'fadeOut' ? 'warning' : 'success'].text;
  const ink = fill ? colors.page : accent || colors.text;
  const begin = (): void => void (beganAtStep.current = listens ? state.step : NO_STEP);

  return (
    // A rest is marked here and not on the button, which a browser would rob of the keyboard's focus.
    <View
      collapsable={false}
      aria-disabled={!listens}
      onPointerDown={begin}
      style={[style, isResting && styles.resting]}
    >
      <Touchable
        aria-label={name}
        accessibilityHint={hint}
        disabled={!isEnabled}
        // A browser would otherwise wait 50 ms before it reports the press.
        {...{ delayPressIn: 0 }}
        onPressIn={begin}
        onPress={() => {
          if (session.press(control, { beganAtStep: beganAtStep.current })) confirmPress();
          beganAtStep.current = undefined;
        }}
        style={[
          styles.button,
          isMinor && styles.minor,
          !!accent && { borderColor: accent },
          !!fill && { backgroundColor: fill, borderColor: fill },
        ]}
      >
        {icon && <Icon name={icon} size={Math.round(textSize * 1.1 * zoom)} color={ink} />}
        <View style={styles.words}>
          <LiveText size={textSize} weight="700" color={ink} numberOfLines={lines} style={styles.centered}>
            {label}
          </LiveText>
          {!!hint && (
            <LiveText size={13} color={fill ? ink : colors.textSoft}>
              {hint}
            </LiveText>
          )}
        </View>
      </Touchable>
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
    borderColor: colors.faint,
    backgroundColor: colors.input,
    overflow: 'hidden',
    userSelect: 'none',
  },
  minor: {
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.page,
    borderColor: colors.border,
  },
  resting: { opacity: opacity.disabled },
  words: { flexShrink: 1, alignItems: 'center' },
  centered: { textAlign: 'center' },
});
