import type { ReactElement } from 'react';
import { addMoments } from '../../../domain/wedding/changes';
import { newMoment } from '../../../domain/wedding/records';
import { timelineText as text } from '../../../i18n/timeline';
import { Button } from '../../../shared/components';
import { showToast } from '../../../shared/services/toast';
import { newId } from '../../../shared/utils/newId';
import { checkEdit } from '../../../stores/weddings/weddingEdits';
import { useTimelineActions } from '../hooks/useTimelineActions';

/** Asks for a name only if the wedding has room. */
export function AddMomentButton({ weddingId }: { weddingId: string }): ReactElement {
  const { showSheet } = useTimelineActions();
  const ask = (): void => {
    const room = checkEdit(weddingId, addMoments([newMoment(newId(), text.newMoment)]));
    if (room.ok) showSheet({ kind: 'add' });
    else showToast(room.message, 'warning');
  };
  return <Button variant="quiet" icon="add" label={text.addMoment} onPress={ask} />;
}
