import { removeMoment } from '../domain/changes';
import { rulesText } from '../i18n/rules';
import { editWedding } from './weddingEdits';
import type { EditResult } from './weddingEdits';
import { dropWedding, getWedding } from './weddingsStore';

export async function deleteMoment(weddingId: string, momentId: string): Promise<EditResult> {
  return editWedding(weddingId, removeMoment(momentId));
}

export async function deleteWedding(weddingId: string): Promise<EditResult> {
  const wedding = getWedding(weddingId);
  if (!wedding) return { ok: false, message: rulesText.weddingGone };
  dropWedding(weddingId);
  return { ok: true, wedding };
}
