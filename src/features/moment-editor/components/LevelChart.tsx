import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { colors, tones, type Tone } from '../../../shared/constants';

const WIDTH = 1000;
const TOP_MARGIN = 2;

const RAMP_STEPS = 48;

/** Both run from 0 to 1. */
interface Point {
  x: number;
  level: number;
}

export const sampleRamp = (pointAt: (progress: number) => Point): Point[] =>
  Array.from({ length: RAMP_STEPS + 1 }, (_, step) => pointAt(step / RAMP_STEPS));

interface Props {
  shapes: { outline: Point[]; tone: Tone }[];
  height: number;
}

/** Loudness over time, stretched to the width that it is given. */
export function LevelChart({ shapes, height }: Props): ReactElement {
  return (
    <View aria-hidden style={styles.baseline}>
      <Svg width="100%" height={height} viewBox={`0 0 ${WIDTH} ${height}`} preserveAspectRatio="none">
        {shapes.map(({ outline, tone }, index) => (
          <Polyline
            key={index}
            points={outline
              .map(({ x, level }) => `${x * WIDTH},${height - level * (height - TOP_MARGIN)}`)
              .join(' ')}
            fill={tones[tone].solid}
            fillOpacity={0.28}
            stroke={tones[tone].text}
            strokeWidth={2}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ baseline: { borderBottomWidth: 1, borderColor: colors.faint } });
