import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { trackEditorText } from '../../../i18n/trackEditor';
import { Button, Field } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import type { TrackDraft } from '../hooks/useTrackDraft';
import type { TrackPreview } from '../hooks/useTrackPreview';
import { nudged, type TrimEdge } from '../utils/trimMoves';

const text = trackEditorText.trim;
/** Number pads have no colon. */
const TIME_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

interface Props {
  edge: TrimEdge;
  draft: TrackDraft;
  preview: TrackPreview;
  disabled: boolean;
}

/** One trim's three exact ways: at the playhead, typed, and nudged. */
export function TrimControls({ edge, draft, preview, disabled }: Props): ReactElement {
  const words = text[edge];
  const nudge = (direction: 1 | -1, label: string, name: string): ReactElement => {
    const ms = nudged(draft.track, edge, direction);
    return (
      <Button
        repeats
        variant="quiet"
        label={label}
        accessibilityLabel={name}
        disabled={disabled || ms === draft.track[edge]}
        onPress={() => draft.set({ [edge]: ms })}
        style={styles.nudge}
      />
    );
  };

  return (
    <View style={styles.column}>
      <Button
        variant="quiet"
        label={words.here}
        disabled={disabled || !preview.hasPlayhead}
        onPress={() => preview.trimAtPlayhead(edge)}
      />
      <Field
        label={words.field}
        value={draft.textOf(edge)}
        onChangeText={(typed) => draft.type(edge, typed)}
        onBlur={draft.stopTyping}
        error={!draft.isTyping && draft.isUnreadable(edge) ? text.timeForm : undefined}
        readOnly={disabled}
        keyboardType={TIME_KEYBOARD}
        autoCorrect={false}
        selectTextOnFocus
      />
      <View style={styles.nudges}>
        {nudge(-1, text.earlier, words.earlier)}
        {nudge(1, text.later, words.later)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.sm },
  nudges: { flexDirection: 'row', gap: spacing.sm },
  nudge: { flex: 1, paddingHorizontal: spacing.xs },
});
