import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { updateMoment } from '../../../domain/wedding/changes';
import { LIMITS } from '../../../domain/wedding/limits';
import { momentNameSchema } from '../../../domain/wedding/schemas';
import { commonText } from '../../../i18n/common';
import { momentEditorText } from '../../../i18n/momentEditor';
import { Field } from '../../../shared/components';
import { editOrTell } from '../../../stores/weddings/editOrTell';
import type { EditorProps } from '../types';

const ONE_LINE_NOTE = 28;

/** All that is typed in one visit to a field is one step of Undo. */
function useTypingGroup(): { group: object; restart: () => void } {
  const [group, setGroup] = useState({});
  return { group, restart: () => setGroup({}) };
}

export function NameField({ moment, editable }: EditorProps): ReactElement {
  const [draft, setDraft] = useState<{ typed: string; nameBefore: string; saved: string }>();
  const typing = useTypingGroup();
  // An Undo, or another device, has changed the name under the field.
  if (draft && draft.saved !== moment.name) setDraft(undefined);
  const invalid = draft !== undefined && !momentNameSchema.safeParse(draft.typed).success;

  const type = (typed: string): void => {
    const nameBefore = draft?.nameBefore ?? moment.name;
    // Backspacing through a name and leaving must not store its first letter.
    const name = momentNameSchema.safeParse(typed).data ?? nameBefore;
    editOrTell(moment.weddingId, updateMoment(moment.id, { name }), { group: typing.group });
    setDraft({ typed, nameBefore, saved: name });
  };

  return (
    <Field
      label={commonText.momentName}
      value={draft?.typed ?? moment.name}
      error={invalid ? commonText.nameRule(LIMITS.momentName) : undefined}
      maxLength={LIMITS.momentName}
      readOnly={!editable}
      returnKeyType="done"
      onFocus={typing.restart}
      onChangeText={type}
      onBlur={() => !invalid && setDraft(undefined)}
    />
  );
}

export function NoteField({ moment, editable }: EditorProps): ReactElement {
  const text = momentEditorText.note;
  const { group, restart } = useTypingGroup();
  const long = moment.note.length > ONE_LINE_NOTE;
  return (
    <Field
      multiline
      label={text.label}
      placeholder={text.placeholder}
      hint={long ? text.hint(moment.note.length, LIMITS.note) : undefined}
      value={moment.note}
      maxLength={LIMITS.note}
      readOnly={!editable}
      returnKeyType="done"
      onFocus={restart}
      submitBehavior="blurAndSubmit"
      // Live Mode has room for a sentence, not for a column of short lines.
      onChangeText={(typed) =>
        editOrTell(moment.weddingId, updateMoment(moment.id, { note: typed.replace(/[\r\n]+/g, ' ') }), {
          group,
        })
      }
      style={[styles.note, long && styles.longNote]}
    />
  );
}

// A phone's field grows with its text; a browser's has to be told.
const styles = StyleSheet.create({
  note: Platform.select({ web: { height: 48 }, default: {} }),
  longNote: Platform.select({ web: { height: 104 }, default: {} }),
});
