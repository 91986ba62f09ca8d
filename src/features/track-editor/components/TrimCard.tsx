import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Moment } from '../../../domain/schemas';
import { findTrimProblem, trimmedMs } from '../../../domain/trims';
import { trackEditorText } from '../../../i18n/trackEditor';
import { AppText, Button, ButtonRow, Card, Field } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import type { TrackDraft, TrimEdge } from '../hooks/useTrackDraft';
import { useTrackPreview } from '../hooks/useTrackPreview';
import { formatTrim } from '../utils/trimText';
import { TrimScrubber } from './TrimScrubber';

const text = trackEditorText.trim;
/** Number pads have no colon. */
const TIME_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

interface Props {
  draft: TrackDraft;
  moment: Moment;
  disabled: boolean;
}

export function TrimCard({ draft, moment, disabled }: Props): ReactElement {
  const { track } = draft;
  const preview = useTrackPreview(track, moment.fadeOutSec);
  const isPlayable = draft.isReadable && findTrimProblem(track) === null;
  const isWhole = isPlayable && trimmedMs(track) === track.durationMs;

  const timeField = (edge: TrimEdge, label: string): ReactElement => (
    <View style={styles.fill}>
      <Field
        label={label}
        value={draft.textOf(edge)}
        onChangeText={(typed) => draft.type(edge, typed)}
        onBlur={draft.stopTyping}
        error={!draft.isTyping && draft.isUnreadable(edge) ? text.timeForm : undefined}
        readOnly={disabled}
        keyboardType={TIME_KEYBOARD}
        autoCorrect={false}
        selectTextOnFocus
      />
    </View>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="subheading" style={styles.fill}>
          {text.heading}
        </AppText>
        {isPlayable && (
          <AppText variant="detail" tone="neutral" tabular>
            {text.plays(formatTrim(trimmedMs(track)), formatTrim(track.durationMs))}
          </AppText>
        )}
      </View>
      <TrimScrubber draft={draft} disabled={disabled} />
      <View style={styles.times}>
        {timeField('trimStartMs', text.start)}
        {timeField('trimEndMs', text.end)}
      </View>
      <ButtonRow>
        <Button
          variant="quiet"
          icon={preview.isPlaying ? 'stop' : 'play'}
          label={preview.isPlaying ? trackEditorText.preview.stop : trackEditorText.preview.start}
          disabled={!isPlayable}
          onPress={preview.toggle}
        />
        <Button
          variant="quiet"
          label={text.reset}
          disabled={disabled || isWhole}
          onPress={() => draft.set({ trimStartMs: 0, trimEndMs: track.durationMs })}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  times: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
