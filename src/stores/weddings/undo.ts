import type { EditSummary } from '../../domain/undo/editSummary';
import type { Wedding } from '../../domain/wedding/schemas';
import { revertEdit } from '../../domain/undo/undo';
import { undoText as text } from '../../i18n/undo';
import { showToast } from '../../shared/services/toast';
import { newId } from '../../shared/utils/newId';
import { recheckReadiness } from '../music/readiness';
import { useHistories } from './editHistory';
import { editWedding } from './weddingEdits';
import { getWedding } from './weddingsStore';

type Direction = 'undo' | 'redo';

function describe(summary: EditSummary): string {
  if ('names' in summary) return text.lists[summary.kind](summary.names);
  if (summary.kind === 'moment') return text.momentField(summary.field, summary.name);
  return 'name' in summary ? text.named[summary.kind](summary.name) : text.whole[summary.kind];
}

/** Takes back the latest step, as an edit like any other. That edit is the step for the other direction. */
export function takeBack(weddingId: string, direction: Direction): void {
  const history = useHistories.getState()[weddingId];
  const step = history?.[direction].at(-1);
  const before = getWedding(weddingId);
  if (!history || !step || !before) return;

  const successors = new Map(history.successors);
  const revert = (wedding: Wedding): Wedding =>
    step.edits.reduceRight((current, edit) => revertEdit(edit, current, successors, newId), wedding);
  const result = editWedding(weddingId, revert, { kind: 'undo' });

  // A step that another device has overtaken is dropped, or it would bar the way to those before it.
  const rest = { ...history, [direction]: history[direction].slice(0, -1) };
  if (!result.ok || result.wedding === before) {
    useHistories.setState({ [weddingId]: rest });
    return showToast(
      text.refused[direction](describe(step.summary), result.ok ? text.overtaken : result.message),
      'warning',
    );
  }
  const opposite = direction === 'undo' ? 'redo' : 'undo';
  const back = { edits: [{ before, after: result.wedding }], summary: step.summary };
  useHistories.setState({ [weddingId]: { ...rest, [opposite]: [...history[opposite], back], successors } });
  showToast(text.done[direction](describe(step.summary)), 'success');
  // A track's audio may have been freed or lost while it was away.
  if (successors.size > history.successors.size) setTimeout(() => void recheckReadiness(weddingId));
}

/** A direction is left out when it has no step. */
export function useUndo(weddingId: string): { onUndo?: () => void; onRedo?: () => void } {
  const canUndo = useHistories((histories) => !!histories[weddingId]?.undo.length);
  const canRedo = useHistories((histories) => !!histories[weddingId]?.redo.length);
  return {
    onUndo: canUndo ? () => takeBack(weddingId, 'undo') : undefined,
    onRedo: canRedo ? () => takeBack(weddingId, 'redo') : undefined,
  };
}
