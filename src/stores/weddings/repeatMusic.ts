import { updateMoment } from '../../domain/wedding/changes';
import type { Moment } from '../../domain/wedding/schemas';
import { dayText } from '../../i18n/day';
import { showToast } from '../../shared/services/toast';
import { editOrToast } from './editOrToast';

/** The one-tap fix for a moment that is short of music. */
export function repeatMusic({ weddingId, id, name }: Moment): void {
  if (editOrToast(weddingId, updateMoment(id, { loopMode: 'moment' })))
    showToast(dayText.shortage.repeated(name), 'success');
}
