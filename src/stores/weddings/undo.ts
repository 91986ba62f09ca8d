import pLimit from 'p-limit';
import type { EditSummary } from '../../domain/undo/editSummary';
import type { WeddingRecord } from '../../domain/wedding/schemas';
import { revertEdit } from '../../domain/undo/undo';
import { undoText as text } from '../../i18n/undo';
import { showToast } from '../../shared/services/toast';
import { editWithBackup } from './deletions';
import { useHistories } from './editHistory';

type Direction = 'undo' | 'redo';

function describe(summary: EditSummary): string {
  if ('names' in summary) return text.lists[summary.kind](summary.names);
  if (summary.kind === 'moment') return text.momentField(summary.field, summary.name);
  return 'name' in summary ? text.trackOrder(summary.name) : text.whole[summary.kind];
}

/** Reverts the latest step by an ordinary edit, which becomes a step on the opposite stack. */
async function revertLatestStep(weddingId: string, direction: Direction): Promise<void> {
  const step = useHistories.getState()[weddingId]?.[direction].at(-1);
  if (!step) return;
  let before: WeddingRecord | undefined;
  let isPartial = false;
  const revert = (wedding: WeddingRecord): WeddingRecord => {
    before = wedding;
    return step.edits.reduceRight((now, edit) => revertEdit(edit, now, () => (isPartial = true)), wedding);
  };
  const result = await editWithBackup(weddingId, revert, { kind: 'undo' });
  const name = describe(step.summary);
  if (!result.ok && result.canRetry) return showToast(text.refused[direction](name, result.message), 'error');

  // A step that cannot be reverted is dropped, or it would block the earlier ones.
  const history = { undo: [], redo: [], ...useHistories.getState()[weddingId] };
  const withoutStep = { ...history, [direction]: history[direction].filter((other) => other !== step) };
  if (!before || !result.ok || result.wedding === before) {
    useHistories.setState({ [weddingId]: withoutStep });
    return showToast(text.refused[direction](name, result.ok ? text.overtaken : result.message), 'warning');
  }
  const opposite = direction === 'undo' ? 'redo' : 'undo';
  const inverse = { edits: [{ before, after: result.wedding }], summary: step.summary };
  useHistories.setState({ [weddingId]: { ...withoutStep, [opposite]: [...history[opposite], inverse] } });
  showToast(text.done[direction](isPartial ? text.partly(name) : name), isPartial ? 'warning' : 'success');
}

/** A step may wait for a backup, and the next press must not overtake it. */
const oneAtATime = pLimit(1);

export const undoOrRedo = (weddingId: string, direction: Direction): Promise<void> =>
  oneAtATime(() => revertLatestStep(weddingId, direction));

/** A handler is undefined when its stack is empty. */
export function useUndo(weddingId: string): { onUndo?: () => void; onRedo?: () => void } {
  const canUndo = useHistories((histories) => !!histories[weddingId]?.undo.length);
  const canRedo = useHistories((histories) => !!histories[weddingId]?.redo.length);
  return {
    onUndo: canUndo ? () => void undoOrRedo(weddingId, 'undo') : undefined,
    onRedo: canRedo ? () => void undoOrRedo(weddingId, 'redo') : undefined,
  };
}
