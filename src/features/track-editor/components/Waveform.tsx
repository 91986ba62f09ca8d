import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../shared/constants';

const BAR_PITCH = 4;
const BAR_WIDTH = 2.5;

interface Props {
  /** Heights from 0 to 100. With none, it is a plain line to scrub along. */
  bars: number[];
  width: number;
  height: number;
}

export const Waveform = memo(function Waveform({ bars, width, height }: Props): ReactElement {
  const count = Math.floor(width / BAR_PITCH);
  const strokes = Array.from({ length: count }, (_, index) => {
    const from = Math.floor((index * bars.length) / count);
    const to = Math.ceil(((index + 1) * bars.length) / count);
    const length = Math.max(2, (Math.max(0, ...bars.slice(from, to)) / 100) * height * 0.84);
    return `M${((index + 0.5) * width) / count} ${(height - length) / 2}v${length}`;
  });
  return (
    <Svg width={width} height={height} aria-hidden testID="waveform">
      <Path d={strokes.join('')} stroke={colors.accent} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
    </Svg>
  );
});
