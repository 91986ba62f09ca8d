import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../shared/components';
import { spacing, tones } from '../../../shared/constants';
import type { TrackDraft } from '../hooks/useTrackDraft';
import type { TrackPreview } from '../hooks/useTrackPreview';
import { useWaveHeights } from '../hooks/useWaveHeights';
import { TRIM_STEP_MS } from '../utils/trimMoves';
import { ArrivalMark } from './ArrivalMark';
import { PassPicture } from './PassPicture';
import { FLAG_HEIGHT, Playhead } from './Playhead';
import { HANDLE_REACH, TrimHandle } from './TrimHandle';

interface Props {
  draft: TrackDraft;
  preview: TrackPreview;
  arrivalMs: number | null;
  disabled: boolean;
}

export function TrimScrubber({ draft, preview, arrivalMs, disabled }: Props): ReactElement {
  const { track, pass } = draft;
  const { id, durationMs, trimStartMs, trimEndMs } = track;
  const [width, setWidth] = useState(1);
  const height = useWaveHeights().wave;
  const pointsPerMs = width / durationMs;
  // A typed time can lie past the track's end. The handle then stays at the end, and an error is shown.
  const xOf = (ms: number): number => Math.min(ms, durationMs) * pointsPerMs;
  const [startX, endX] = [xOf(trimStartMs), xOf(trimEndMs)];
  const playAt = (x: number): void =>
    preview.playFrom(Math.round(x / pointsPerMs / TRIM_STEP_MS) * TRIM_STEP_MS);
  const handle = { draft, pointsPerMs, disabled, onTap: playAt };
  const { fromMs = 0, lengthMs = 0 } = pass ?? {};

  return (
    <View style={styles.frame}>
      <View style={{ height }}>
        {/* Keys and screen readers have the fields and Preview. */}
        <Touchable
          aria-hidden
          tabIndex={-1}
          testID="scrubber"
          onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width))}
          onTapAt={playAt}
          style={styles.wave}
        >
          <View style={styles.picture}>
            <View style={[styles.section, { left: xOf(fromMs), width: xOf(lengthMs) }]} />
            <PassPicture
              track={track}
              pass={pass}
              startMs={0}
              endMs={durationMs}
              width={width}
              height={height}
            />
          </View>
        </Touchable>
        <TrimHandle {...handle} edge="trimStartMs" x={startX} />
        <TrimHandle {...handle} edge="trimEndMs" x={endX} />
      </View>
      <View style={[styles.picture, styles.overWave]}>
        <Playhead trackId={id} pointsPerMs={pointsPerMs} />
        {pass && arrivalMs !== null && arrivalMs > fromMs && (
          <ArrivalMark x={xOf(arrivalMs)} width={width} walkMs={arrivalMs - fromMs} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: FLAG_HEIGHT, marginHorizontal: -spacing.lg },
  wave: { flex: 1, marginHorizontal: HANDLE_REACH },
  picture: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
  overWave: { left: HANDLE_REACH, right: HANDLE_REACH },
  section: { position: 'absolute', top: 0, bottom: 0, backgroundColor: tones.accent.tint },
});
