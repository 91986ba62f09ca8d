import { create } from 'zustand';
import { summariseEdit, type EditSummary } from '../../domain/undo/editSummary';
import type { Edit } from '../../domain/undo/undo';

const MOST_STEPS = 200;

/** What one press of Undo or Redo takes back. */
interface Step {
  edits: Edit[];
  summary: EditSummary;
  group?: object;
}

interface History {
  undo: Step[];
  redo: Step[];
}

/** Each wedding's steps since the app was opened, the latest last. They share all that they did not change. */
export const useHistories = create<Record<string, History>>(() => ({}));

/** Joins an edit to those before it in its group, unless something else came between them. */
function continued(edits: Edit[], edit: Edit): Edit[] {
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
  const edits = continued(grouped?.edits ?? [], edit);
  const summary = grouped
    ? summariseEdit({ before: edits[0]?.before ?? edit.before, after: edit.after })
    : own;
  const earlier = undo.slice(1 - MOST_STEPS, grouped ? -1 : undefined);
  // Typing a letter and deleting it again leaves no step.
  const steps = summary ? [...earlier, { edits, summary, group }] : earlier;
  useHistories.setState({ [id]: { undo: steps, redo: [] } });
}
