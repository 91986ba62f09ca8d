import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable, Waveform } from '../../../shared/components';
import { colors, spacing, tones } from '../../../shared/constants';
import { useWaveform } from '../../../stores/music/useWaveform';
import type { TrackDraft } from '../hooks/useTrackDraft';
import type { TrackPreview } from '../hooks/useTrackPreview';
import { TRIM_STEP_MS } from '../utils/trimMoves';
import { FLAG_HEIGHT, Playhead } from './Playhead';
import { HANDLE_REACH, TrimHandle } from './TrimHandle';

const HEIGHT = 96;

interface Props extends Pick<ComponentProps<typeof Waveform>, 'passedOver'> {
  draft: TrackDraft;
  preview: TrackPreview;
  disabled: boolean;
}

export function TrimScrubber({ draft, preview, passedOver, disabled }: Props): ReactElement {
  const { id, durationMs, trimStartMs, trimEndMs } = draft.track;
  const bars = useWaveform(draft.track);
  const [width, setWidth] = useState(1);
  const pointsPerMs = width / durationMs;
  // A typed time can lie past the end. The handle waits there while the error says so.
  const xOf = (ms: number): number => Math.min(ms, durationMs) * pointsPerMs;
  const [startX, endX] = [xOf(trimStartMs), xOf(trimEndMs)];
  const playAt = (x: number): void =>
    preview.playFrom(Math.round(x / pointsPerMs / TRIM_STEP_MS) * TRIM_STEP_MS);
  const handle = { draft, pointsPerMs, disabled, onTap: playAt };

  return (
    <View style={styles.frame}>
      <View style={styles.scale}>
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
            <Waveform
              bars={bars}
              durationMs={durationMs}
              passedOver={passedOver}
              width={width}
              height={HEIGHT}
            />
            <View style={[styles.band, styles.cut, { left: 0, width: startX }]} />
            <View style={[styles.band, styles.cut, { left: endX, right: 0 }]} />
            <View
              style={[styles.band, styles.section, { left: startX, width: Math.max(0, endX - startX) }]}
            />
          </View>
        </Touchable>
        <TrimHandle {...handle} edge="trimStartMs" x={startX} />
        <TrimHandle {...handle} edge="trimEndMs" x={endX} />
      </View>
      <View style={[styles.picture, styles.overWave]}>
        <Playhead trackId={id} pointsPerMs={pointsPerMs} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: FLAG_HEIGHT, marginHorizontal: -spacing.md, marginTop: -spacing.xs },
  scale: { height: HEIGHT },
  wave: { flex: 1, marginHorizontal: HANDLE_REACH, backgroundColor: colors.page },
  picture: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
  overWave: { left: HANDLE_REACH, right: HANDLE_REACH },
  band: { position: 'absolute', top: 0, bottom: 0 },
  cut: { backgroundColor: colors.page, opacity: 0.5 },
  section: { borderTopWidth: 2, borderBottomWidth: 2, borderColor: tones.accent.text },
});
