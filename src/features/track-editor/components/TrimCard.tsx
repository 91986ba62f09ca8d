import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Moment } from '../../../domain/wedding/schemas';
import { trimmedMs } from '../../../domain/wedding/trims';
import { trackEditorText } from '../../../i18n/trackEditor';
import { passedOverIn } from '../../../playback/plan';
import { AppText, Button, Card } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import type { TrackDraft } from '../hooks/useTrackDraft';
import { useTrackPreview } from '../hooks/useTrackPreview';
import { formatTrim } from '../utils/trimText';
import { TrimControls } from './TrimControls';
import { TrimScrubber } from './TrimScrubber';

const { trim: text, preview: previewText } = trackEditorText;
/** Nearly every recording opens with a few hundredths of silence, which need no explaining. */
const NOTICEABLE_MS = 300;

interface Props {
  draft: TrackDraft;
  moment: Moment;
  disabled: boolean;
}

export function TrimCard({ draft, moment, disabled }: Props): ReactElement {
  const { track, isPlayable } = draft;
  const preview = useTrackPreview(draft, moment);
  const passedOver = useMemo(() => {
    const index = moment.tracks.findIndex(({ id }) => id === track.id);
    const tracks = moment.tracks.map((other) => (other.id === track.id ? track : other));
    return isPlayable ? passedOverIn({ ...moment, tracks }, index) : undefined;
  }, [moment, track, isPlayable]);
  const playedMs = passedOver ? passedOver.fromMs - passedOver.untilMs : 0;
  const passedMs = isPlayable ? trimmedMs(track) - playedMs : 0;
  const controls = { draft, preview, disabled };

  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="subheading" style={styles.fill}>
          {text.heading}
        </AppText>
        {isPlayable && (
          <AppText variant="detail" tone="neutral" tabular>
            {text.plays(formatTrim(playedMs), formatTrim(track.durationMs))}
          </AppText>
        )}
      </View>
      <TrimScrubber {...controls} passedOver={passedOver} />
      <View style={styles.trims}>
        <TrimControls {...controls} edge="trimStartMs" />
        <TrimControls {...controls} edge="trimEndMs" />
      </View>
      <View style={styles.trims}>
        <Button
          variant="quiet"
          icon={preview.isPlaying ? 'stop' : 'play'}
          label={preview.isPlaying ? previewText.stop : previewText.start}
          disabled={!isPlayable && !preview.isPlaying}
          onPress={preview.isPlaying ? preview.stop : preview.playSection}
          style={styles.fill}
        />
        <Button
          variant="quiet"
          label={previewText.ending}
          disabled={!isPlayable}
          onPress={preview.playEnding}
          style={styles.fill}
        />
      </View>
      <Button
        variant="quiet"
        label={text.reset}
        disabled={disabled || (isPlayable && trimmedMs(track) === track.durationMs)}
        onPress={() => draft.set({ trimStartMs: 0, trimEndMs: track.durationMs })}
      />
      {passedMs >= NOTICEABLE_MS && (
        <AppText variant="detail" tone="neutral">
          {text.passedOver((passedMs / 1000).toFixed(1))}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  trims: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
