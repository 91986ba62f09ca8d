import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../domain/limits';
import { trackEditorText } from '../../../i18n/trackEditor';
import { Waveform } from '../../../shared/components';
import { colors, spacing, tones } from '../../../shared/constants';
import { usePreviewPlayheadMs } from '../../../stores/music/previewStore';
import { useWaveform } from '../../../stores/music/useWaveform';
import type { TrackDraft } from '../hooks/useTrackDraft';
import { HANDLE_REACH, TrimHandle } from './TrimHandle';

const HEIGHT = 96;
const text = trackEditorText.trim;

interface Props {
  draft: TrackDraft;
  disabled: boolean;
}

function Playhead({ startMs, pointsPerMs }: { startMs: number; pointsPerMs: number }): ReactElement | null {
  const playheadMs = usePreviewPlayheadMs();
  if (playheadMs === null) return null;
  return <View style={[styles.band, styles.playhead, { left: (startMs + playheadMs) * pointsPerMs }]} />;
}

export function TrimScrubber({ draft, disabled }: Props): ReactElement {
  const { durationMs, trimStartMs, trimEndMs } = draft.track;
  const bars = useWaveform(draft.track);
  const [width, setWidth] = useState(1);
  const pointsPerMs = width / durationMs;
  // A typed time can lie past the end. The handle waits there while the error says so.
  const [startMs, endMs] = [Math.min(trimStartMs, durationMs), Math.min(trimEndMs, durationMs)];
  const handle = { pointsPerMs, disabled };

  return (
    <View style={styles.frame}>
      <View
        style={styles.wave}
        onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width))}
      >
        <View style={StyleSheet.absoluteFill}>
          <Waveform bars={bars} durationMs={durationMs} width={width} height={HEIGHT} />
        </View>
        <View style={[styles.band, styles.cut, { left: 0, width: startMs * pointsPerMs }]} />
        <View style={[styles.band, styles.cut, { left: endMs * pointsPerMs, right: 0 }]} />
        <View
          style={[
            styles.band,
            styles.section,
            { left: startMs * pointsPerMs, width: Math.max(0, endMs - startMs) * pointsPerMs },
          ]}
        />
        <Playhead startMs={startMs} pointsPerMs={pointsPerMs} />
      </View>
      <TrimHandle
        {...handle}
        side="start"
        label={text.startHandle}
        valueMs={startMs}
        minMs={0}
        maxMs={Math.max(0, endMs - LIMITS.shortestSectionMs)}
        onChange={(ms) => draft.set({ trimStartMs: ms })}
      />
      <TrimHandle
        {...handle}
        side="end"
        label={text.endHandle}
        valueMs={endMs}
        minMs={Math.min(durationMs, startMs + LIMITS.shortestSectionMs)}
        maxMs={durationMs}
        onChange={(ms) => draft.set({ trimEndMs: ms })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, marginHorizontal: -spacing.md },
  wave: { flex: 1, marginHorizontal: HANDLE_REACH, backgroundColor: colors.page },
  band: { position: 'absolute', top: 0, bottom: 0 },
  cut: { backgroundColor: colors.scrim },
  section: { borderTopWidth: 2, borderBottomWidth: 2, borderColor: tones.accent.text },
  playhead: { width: 2, backgroundColor: colors.text },
});
