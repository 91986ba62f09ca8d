import { create } from 'zustand';
import { summariseEdit, type EditSummary } from '../../domain/undo/editSummary';
import type { Edit } from '../../domain/undo/undo';

const MAX_STEPS = 200;

/** What one press of Undo or Redo takes back. */
interface Step {
  edits: Edit[];
  summary: EditSummary;
  group?: object;
}

interface EditHistory {
  undo: Step[];
  redo: Step[];
}

/** Each wedding's steps since the app was opened, the latest last. Unchanged records are shared, so steps are small. */
export const useHistories = create<Record<string, EditHistory>>(() => ({}));

/** Merges an edit into the last one of its group, unless the wedding was changed in between. */
function appendEdit(edits: Edit[], edit: Edit): Edit[] {
  const last = edits.at(-1);
  return last?.after === edit.before
    ? [...edits.slice(0, -1), { before: last.before, after: edit.after }]
    : [...edits, edit];
}

export function recordEdit(edit: Edit, { group, summary: given }: Partial<Step> = {}): void {
  const { id } = edit.after;
  const { undo = [] } = useHistories.getState()[id] ?? {};
  const own = given ?? summariseEdit(edit);
  if (!own) return;
  const grouped = group && undo.at(-1)?.group === group ? undo.at(-1) : undefined;
  const edits = appendEdit(grouped?.edits ?? [], edit);
  const summary = grouped
    ? summariseEdit({ before: edits[0]?.before ?? edit.before, after: edit.after })
    : own;
  const earlier = undo.slice(1 - MAX_STEPS, grouped ? -1 : undefined);
  // Typing a letter and deleting it again leaves no step.
  const steps = summary ? [...earlier, { edits, summary, group }] : earlier;
  useHistories.setState({ [id]: { undo: steps, redo: [] } });
}
