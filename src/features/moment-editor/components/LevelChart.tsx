import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { colors, tones, type Tone } from '../../../shared/constants';
import type { Point } from '../utils/stripLayout';

const WIDTH = 1000;
const TOP_MARGIN = 2;

interface Props {
  /** Each outline's x runs from 0 to 1 across the chart. */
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
