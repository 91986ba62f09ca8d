import { useEffect, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { liveText } from '../../../i18n/live';
import { colors, tones } from '../../../shared/constants';
import { SpareSquare } from './SpareSquare';

const RING = { cx: 50, cy: 50, r: 46, strokeWidth: 6, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const digitSize = (size: number): TextStyle => ({
  fontSize: Math.max(24, size),
  lineHeight: Math.max(24, size) * 1.1,
});

interface Props {
  seconds: number;
  /** Null once the fade is over. */
  fadeMs: number | null;
}

/** The ring is animated outside React, so that drawing it never delays the fade itself. */
export function FadeCountdown({ seconds, fadeMs }: Props): ReactElement {
  const drained = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: fadeMs ?? 0, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    drained.set(withTiming(1, timing));
  }, [drained, fadeMs]);
  const ringProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * drained.get() }));

  return (
    <SpareSquare>
      {(side) => (
        <>
          <View aria-hidden style={styles.ring}>
            <Svg width={side} height={side} viewBox="0 0 100 100">
              <Circle {...RING} stroke={colors.input} />
              <AnimatedCircle
                {...RING}
                stroke={tones.warning.text}
                strokeDasharray={CIRCUMFERENCE}
                animatedProps={ringProps}
              />
            </Svg>
          </View>
          <View accessible role="timer" aria-label={liveText.countdown} accessibilityHint={String(seconds)}>
            <Text
              allowFontScaling={false}
              style={[styles.digits, digitSize(side * (fadeMs === null ? 0.4 : 0.54))]}
            >
              {seconds}
            </Text>
          </View>
          {fadeMs === null && (
            <Text allowFontScaling={false} style={[styles.over, { fontSize: Math.max(16, side * 0.11) }]}>
              {liveText.fadeOver}
            </Text>
          )}
        </>
      )}
    </SpareSquare>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  over: { color: colors.textSoft, fontWeight: '700' },
  digits: { color: colors.onFill, fontWeight: '800', fontVariant: ['tabular-nums'] },
});
