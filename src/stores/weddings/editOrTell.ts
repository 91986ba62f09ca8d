import type { WeddingChange } from '../../domain/changes';
import { showToast } from '../../shared/services/toast';
import { editWedding } from './weddingEdits';

/** An edit from a control that has no place of its own to show a refusal. */
export function editOrTell(weddingId: string, change: WeddingChange): void {
  const result = editWedding(weddingId, change);
  if (!result.ok) showToast(result.message, 'error');
}
