import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { trackEditorText } from '../../../i18n/trackEditor';
import { Field, IconButton } from '../../../shared/components';
import { invalidStyle } from '../../../shared/components/forms/FieldFrame';
import { colors, radii, sizes } from '../../../shared/constants';
import type { TrackDraft } from '../hooks/useTrackDraft';
import { nudged, type TrimEdge } from '../utils/trimMoves';

/** Number pads have no colon. */
const TIME_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

interface Props {
  edge: TrimEdge;
  draft: TrackDraft;
  disabled: boolean;
}

/** A trim's time, to type or to nudge. */
export function TrimField({ edge, draft, disabled }: Props): ReactElement {
  const words = trackEditorText.trim[edge];
  const isInvalid = !draft.isTyping && draft.isUnreadable(edge);
  const nudge = (direction: 1 | -1): ReactElement => {
    const ms = nudged(draft.track, edge, direction);
    return (
      <View style={[styles.nudge, direction < 0 ? { left: 0 } : { right: 0 }]}>
        <IconButton
          repeats
          tone="neutral"
          size={18}
          icon={direction < 0 ? 'remove' : 'add'}
          label={direction < 0 ? words.earlier : words.later}
          disabled={disabled || ms === draft.track[edge]}
          onPress={() => draft.set({ [edge]: ms })}
        />
      </View>
    );
  };

  return (
    <View style={styles.frame}>
      <Field
        label={words.field}
        value={draft.textOf(edge)}
        onChangeText={(typed) => draft.type(edge, typed)}
        onBlur={draft.stopTyping}
        aria-invalid={isInvalid}
        readOnly={disabled}
        keyboardType={TIME_KEYBOARD}
        autoCorrect={false}
        selectTextOnFocus
        style={[styles.input, isInvalid && invalidStyle]}
      />
      {nudge(-1)}
      {nudge(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexBasis: 136 },
  input: {
    paddingHorizontal: sizes.target - 12,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
  nudge: { position: 'absolute', bottom: 2 },
});
