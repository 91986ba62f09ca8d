import { useState } from 'react';
import { updateMoment } from '../../../domain/wedding/changes';
import type { Moment } from '../../../domain/wedding/schemas';
import { editOrToast } from '../../../stores/weddings/editOrToast';

interface TypedValue<Value> {
  /** Undefined while the field shows the stored value. */
  typed: string | undefined;
  /** Saves the parsed value. Undefined, for text that cannot be parsed, restores the value from before the typing. */
  type: (text: string, value: Value | undefined) => void;
  /** Shows the stored value again, and ends the step of Undo. */
  finish: () => void;
}

/** A moment's value that is stored at each keystroke. */
export function useTypedValue<Name extends 'name' | 'note' | 'startsAt' | 'lastsMin'>(
  moment: Moment,
  name: Name,
): TypedValue<Moment[Name]> {
  const [draft, setDraft] = useState<{
    typed: string;
    before: Moment[Name];
    saved: Moment[Name];
    group: object;
  }>();
  // Drop the draft if an Undo or another device has changed the value.
  if (draft && draft.saved !== moment[name]) setDraft(undefined);
  return {
    typed: draft?.typed,
    type(typed, value) {
      const { before, group } = draft ?? { before: moment[name], group: {} };
      const saved = value === undefined ? before : value;
      editOrToast(moment.weddingId, updateMoment(moment.id, { [name]: saved }), { group });
      setDraft({ typed, before, saved, group });
    },
    finish: () => setDraft(undefined),
  };
}
