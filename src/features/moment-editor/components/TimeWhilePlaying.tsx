import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../domain/text/clockTime';
import type { TrackRef } from '../../../domain/wedding/schemas';
import { trimmedMs } from '../../../domain/wedding/trims';
import { momentEditorText } from '../../../i18n/momentEditor';
import { AppText, Icon } from '../../../shared/components';
import { spacing, tones } from '../../../shared/constants';
import { usePreviewFileMs, usePreviewPlayheadMs } from '../../../stores/music/previewStore';

/**
 * Shows the track's time while it plays, and otherwise its children. Only this part of a row re-renders as it
 * plays.
 */
export function TimeWhilePlaying({
  track,
  children,
}: {
  track: TrackRef;
  children: ReactElement;
}): ReactElement {
  const fileMs = usePreviewFileMs(track.id);
  const isPlaying = usePreviewPlayheadMs() !== null;
  if (!isPlaying || fileMs === null) return children;
  const elapsedSec = Math.max(0, Math.floor((fileMs - track.trimStartMs) / 1000));
  return (
    <View style={styles.line}>
      <Icon name="volume-high" size={14} color={tones.success.text} />
      <AppText variant="detail" tone="success" tabular numberOfLines={1}>
        {momentEditorText.track.playing(formatClock(elapsedSec * 1000), formatClock(trimmedMs(track)))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs } });
