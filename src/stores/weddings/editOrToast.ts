import { showToast } from '../../shared/services/toast';
import { editWedding } from './weddingEdits';

/** Makes an edit, or shows in a toast why it was refused. True if it was made. */
export function editOrToast(...edit: Parameters<typeof editWedding>): boolean {
  const result = editWedding(...edit);
  if (!result.ok) showToast(result.message, 'error');
  return result.ok;
}
