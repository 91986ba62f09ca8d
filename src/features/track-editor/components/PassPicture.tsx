import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { TrackRef } from '../../../domain/wedding/schemas';
import { passLevel, type Pass } from '../../../playback/plan';
import { Waveform } from '../../../shared/components';
import { tones } from '../../../shared/constants';
import { useWaveform } from '../../../stores/music/useWaveform';
import { rampOutMs } from '../utils/describePass';

/** As in Live Mode: green starts, and amber fades. */
export const FADE_TONES = { in: 'success', out: 'warning' } as const;
const SEGMENTS = 24;
const STROKE = 2;

interface Props {
  track: TrackRef;
  /** With none, nothing is drawn as played. */
  pass: Pass | null;
  /** The stretch of the file that is drawn. */
  startMs: number;
  endMs: number;
  width: number;
  height: number;
  fillsHeight?: boolean;
}

/** A track's waveform as it will be heard, with the outline of each fade. */
export function PassPicture({ track, pass, ...frame }: Props): ReactElement {
  const { startMs, endMs, width, height } = frame;
  const { fromMs = 0, lengthMs = 0 } = pass ?? {};
  const levelAt = (fileMs: number): number => (pass ? passLevel(pass, fileMs - fromMs) : 1);

  const curve = (kind: keyof typeof FADE_TONES, atMs: number, forMs: number): ReactElement | null => {
    if (forMs === 0) return null;
    const side = (sign: 1 | -1): string[] =>
      Array.from({ length: SEGMENTS + 1 }, (_, index) => {
        const ms = atMs + (forMs * index) / SEGMENTS;
        const x = ((ms - startMs) / (endMs - startMs)) * width;
        return `${x} ${(height + sign * levelAt(ms) * (height - STROKE)) / 2}`;
      });
    const [upper, lower] = [side(-1).join('L'), side(1).reverse().join('L')];
    const { text, tint } = tones[FADE_TONES[kind]];
    return (
      <G testID={`fade-${kind}-curve`}>
        <Path d={`M${upper}L${lower}Z`} fill={tint} />
        <Path d={`M${upper}M${lower}`} fill="none" stroke={text} strokeWidth={STROKE} strokeLinecap="round" />
      </G>
    );
  };

  return (
    <View>
      <Waveform
        {...frame}
        bars={useWaveform(track)}
        durationMs={track.durationMs}
        passedOver={{ untilMs: fromMs, fromMs: fromMs + lengthMs }}
        shade="transparent"
        levelAt={levelAt}
      />
      {pass && (
        <Svg width={width} height={height} aria-hidden style={StyleSheet.absoluteFill}>
          {curve('in', fromMs, pass.rampInMs)}
          {curve('out', fromMs + lengthMs - rampOutMs(pass), rampOutMs(pass))}
        </Svg>
      )}
    </View>
  );
}
