import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components';
import { colors, radii, spacing, typography } from '../../../shared/constants';
import { useWaveHeights } from '../hooks/useWaveHeights';
import type { TrackDraft } from '../hooks/useTrackDraft';
import { describeEnding, describeOpening, rampOutMs } from '../utils/describePass';
import { FADE_TONES, PassPicture } from './PassPicture';

/** A close-up shows this much of the song, or more for a long fade. */
const SHOWN_MS = 10_000;

/** How the track starts and ends, enlarged and in words: on a whole song a fade is a few points wide. */
export function CloseUps({ draft: { track, pass, moment } }: { draft: TrackDraft }): ReactElement {
  const [width, setWidth] = useState(1);
  const height = useWaveHeights().closeUp;

  const closeUp = (kind: keyof typeof FADE_TONES): ReactElement | null => {
    if (!pass) return null;
    const isStart = kind === 'in';
    const fadeMs = isStart ? pass.rampInMs : rampOutMs(pass);
    const shownMs = Math.min(pass.lengthMs, Math.max(SHOWN_MS, fadeMs * 1.25));
    const startMs = pass.fromMs + (isStart ? 0 : pass.lengthMs - shownMs);
    const frame = { startMs, endMs: startMs + shownMs, width, height };
    return (
      <View style={styles.closeUp} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {height > 0 && (
          <View style={styles.tile}>
            <PassPicture {...frame} fillsHeight track={track} pass={pass} />
          </View>
        )}
        <AppText
          variant="detail"
          tone={fadeMs > 0 ? FADE_TONES[kind] : 'neutral'}
          style={[styles.words, !isStart && styles.ending]}
        >
          {isStart ? describeOpening(pass) : describeEnding(moment, pass)}
        </AppText>
      </View>
    );
  };

  return (
    <View style={[styles.row, { minHeight: height + spacing.xs + typography.detail.lineHeight }]}>
      {closeUp('in')}
      {closeUp('out')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md, marginTop: spacing.sm },
  closeUp: { flex: 1, maxWidth: 280, gap: spacing.xs },
  tile: { borderRadius: radii.md, overflow: 'hidden', backgroundColor: colors.sheet },
  words: { fontWeight: '600' },
  ending: { textAlign: 'right' },
});
