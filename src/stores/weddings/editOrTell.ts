import { showToast } from '../../shared/services/toast';
import { editWedding } from './weddingEdits';

/** An edit from a control that has no place of its own to show a refusal. True if it was made. */
export function editOrTell(...edit: Parameters<typeof editWedding>): boolean {
  const result = editWedding(...edit);
  if (!result.ok) showToast(result.message, 'error');
  return result.ok;
}
