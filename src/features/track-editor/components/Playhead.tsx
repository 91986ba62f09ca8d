import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { trackEditorText } from '../../../i18n/trackEditor';
import { AppText } from '../../../shared/components';
import { colors, radii } from '../../../shared/constants';
import { usePreviewFileMs } from '../../../stores/music/previewStore';
import { formatTenths } from '../utils/trimText';

/** The room that the playhead's time takes above the waveform. */
export const FLAG_HEIGHT = 22;
const FLAG_WIDTH = 64;

/** A line through the waveform, labelled with its time. Before the first preview it shows a hint instead. */
export function Playhead({ trackId, pointsPerMs }: { trackId: string; pointsPerMs: number }): ReactElement {
  const fileMs = usePreviewFileMs(trackId);
  if (fileMs === null) {
    return (
      <AppText variant="caption" tone="neutral" centered maxFontSizeMultiplier={1.2}>
        {trackEditorText.trim.tapHint}
      </AppText>
    );
  }
  return (
    <View style={[styles.playhead, { left: fileMs * pointsPerMs - FLAG_WIDTH / 2 }]}>
      <View style={styles.flag}>
        <AppText variant="caption" tabular maxFontSizeMultiplier={1.2} testID="playhead" style={styles.time}>
          {formatTenths(fileMs)}
        </AppText>
      </View>
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  playhead: { position: 'absolute', top: 0, bottom: 0, width: FLAG_WIDTH, alignItems: 'center' },
  flag: { paddingHorizontal: 5, paddingVertical: 1, borderRadius: radii.sm, backgroundColor: colors.text },
  time: { color: colors.page, fontWeight: '700' },
  line: { flex: 1, width: 2, backgroundColor: colors.text },
});
