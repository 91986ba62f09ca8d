import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { formatClock } from '../../../domain/text/clockTime';
import { LIMITS } from '../../../domain/wedding/limits';
import { isNoMusic } from '../../../domain/wedding/readiness';
import { momentNameSchema } from '../../../domain/wedding/schemas';
import { commonText } from '../../../i18n/common';
import { momentEditorText as text } from '../../../i18n/momentEditor';
import { AppText, Icon } from '../../../shared/components';
import { inputColors } from '../../../shared/components/forms/FieldFrame';
import { colors, radii, sizes, spacing, typography } from '../../../shared/constants';
import { useTypedValue } from '../hooks/useTypedValue';
import type { EditorProps } from '../types';

/** The moment's name, track count and length. An invisible field covers them, so that a tap renames it in place. */
export function EditorTitle({ moment, plan, editable }: EditorProps): ReactElement {
  const { typed, type, finish } = useTypedValue(moment, 'name');
  const [isEditing, setIsEditing] = useState(false);
  const isInvalid = typed !== undefined && !momentNameSchema.safeParse(typed).success;
  return (
    <>
      <View style={styles.frame}>
        <View style={styles.line}>
          <AppText variant="heading" role="heading" aria-level={1} numberOfLines={1} style={styles.name}>
            {moment.name}
          </AppText>
          {editable && <Icon name="pencil" size={14} />}
        </View>
        {!isNoMusic(moment) && (
          <AppText variant="detail" tone="neutral" numberOfLines={1}>
            {text.tracks(moment.tracks.length, formatClock(plan.durationMs))}
          </AppText>
        )}
        {editable && (
          <TextInput
            {...inputColors}
            aria-label={commonText.momentName}
            aria-invalid={isInvalid}
            value={typed ?? moment.name}
            maxLength={LIMITS.momentName}
            returnKeyType="done"
            onFocus={() => setIsEditing(true)}
            onChangeText={(name) => type(name, momentNameSchema.safeParse(name).data)}
            onBlur={() => {
              setIsEditing(false);
              finish();
            }}
            style={[styles.input, isEditing && styles.editing]}
          />
        )}
      </View>
      {isInvalid && (
        <AppText variant="detail" tone="error" role="alert">
          {commonText.nameRule(LIMITS.momentName)}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: sizes.target, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    fontSize: typography.heading.fontSize,
    backgroundColor: colors.input,
    color: colors.text,
    // iOS gives no touches to a view that is fainter than 0.01.
    opacity: Platform.select({ ios: 0.011, default: 0 }),
  },
  editing: { opacity: 1 },
});
