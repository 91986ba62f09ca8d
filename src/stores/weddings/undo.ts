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

/** Takes back the latest step, as an edit like any other. That edit is the step for the other direction. */
async function takeBackStep(weddingId: string, direction: Direction): Promise<void> {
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

  // A step that cannot be taken back is dropped, or it would bar the way to those before it.
  const history = { undo: [], redo: [], ...useHistories.getState()[weddingId] };
  const rest = { ...history, [direction]: history[direction].filter((other) => other !== step) };
  if (!before || !result.ok || result.wedding === before) {
    useHistories.setState({ [weddingId]: rest });
    return showToast(text.refused[direction](name, result.ok ? text.overtaken : result.message), 'warning');
  }
  const opposite = direction === 'undo' ? 'redo' : 'undo';
  const back = { edits: [{ before, after: result.wedding }], summary: step.summary };
  useHistories.setState({ [weddingId]: { ...rest, [opposite]: [...history[opposite], back] } });
  showToast(text.done[direction](isPartial ? text.partly(name) : name), isPartial ? 'warning' : 'success');
}

/** A step may wait for a backup, and the next press must not overtake it. */
const oneAtATime = pLimit(1);

export const takeBack = (weddingId: string, direction: Direction): Promise<void> =>
  oneAtATime(() => takeBackStep(weddingId, direction));

/** A direction is left out when it has no step. */
export function useUndo(weddingId: string): { onUndo?: () => void; onRedo?: () => void } {
  const canUndo = useHistories((histories) => !!histories[weddingId]?.undo.length);
  const canRedo = useHistories((histories) => !!histories[weddingId]?.redo.length);
  return {
    onUndo: canUndo ? () => void takeBack(weddingId, 'undo') : undefined,
    onRedo: canRedo ? () => void takeBack(weddingId, 'redo') : undefined,
  };
}
