import { memo, type ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors, tones } from '../../constants';

const BAR_PITCH = 4;
const BAR_WIDTH = 2.5;
const TALLEST_BAR = 0.84;
/** Limits how far `fillsHeight` scales up, so that near silence does not look like music. */
const FAINTEST_ENLARGED = 20;

/** Every time is from the start of the recording. */
interface Props {
  /** The whole recording's heights, from 0 to 100. With none, it is a plain line. */
  bars: number[];
  durationMs: number;
  /** The stretch that is drawn: all of it, unless given. */
  startMs?: number;
  endMs?: number;
  /** What lies before `untilMs` and after `fromMs` is shaded. */
  passedOver?: { untilMs: number; fromMs: number };
  shade?: string;
  /** From 0 to 1: how much of each played bar is heard. */
  levelAt?: (ms: number) => number;
  /** Enlarges a quiet stretch. */
  fillsHeight?: boolean;
  color?: string;
  width: number;
  height: number;
}

export const Waveform = memo(function Waveform(props: Props): ReactElement {
  const { bars, durationMs, startMs = 0, endMs = durationMs, color = colors.accent, width, height } = props;
  const { untilMs, fromMs } = props.passedOver ?? { untilMs: 0, fromMs: durationMs };
  const xOf = (ms: number): number =>
    Math.min(width, Math.max(0, ((ms - startMs) / (endMs - startMs)) * width));
  const [playedFrom, playedTo] = [xOf(untilMs), xOf(fromMs)];

  const count = Math.floor(width / BAR_PITCH);
  const barAt = (stroke: number): number =>
    Math.max(0, ((startMs + (stroke / count) * (endMs - startMs)) / durationMs) * bars.length);
  const heights = Array.from({ length: count }, (_, stroke) =>
    Math.max(0, ...bars.slice(Math.floor(barAt(stroke)), Math.ceil(barAt(stroke + 1)))),
  );
  const fullHeight = props.fillsHeight ? Math.max(FAINTEST_ENLARGED, ...heights) : 100;
  const strokes = { played: '', passed: '' };
  for (const [stroke, tallest] of heights.entries()) {
    const x = ((stroke + 0.5) * width) / count;
    const isPlayed = x >= playedFrom && x <= playedTo;
    const level = isPlayed ? (props.levelAt?.(startMs + (x / width) * (endMs - startMs)) ?? 1) : 1;
    const length = Math.max(2, (tallest / fullHeight) * height * TALLEST_BAR * level);
    strokes[isPlayed ? 'played' : 'passed'] += `M${x} ${(height - length) / 2}v${length}`;
  }

  const shade = (x: number, toX: number): ReactElement | null =>
    toX > x ? (
      <Rect
        x={x}
        width={toX - x}
        height={height}
        fill={props.shade ?? tones.neutral.tint}
        testID="passed-over"
      />
    ) : null;
  return (
    <Svg width={width} height={height} aria-hidden testID="waveform">
      {shade(0, playedFrom)}
      {shade(playedTo, width)}
      <Path d={strokes.played} stroke={color} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
      <Path
        d={strokes.passed}
        stroke={colors.faint}
        strokeOpacity={0.5}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
});
