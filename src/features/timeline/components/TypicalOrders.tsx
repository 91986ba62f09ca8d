import type { ReactElement } from 'react';
import { addMoments } from '../../../domain/wedding/changes';
import { timelineText } from '../../../i18n/timeline';
import { Row } from '../../../shared/components';
import { editOrToast } from '../../../stores/weddings/editOrToast';
import { useTimelineActions } from '../hooks/useTimelineActions';
import { typicalMoments, type TypicalOrder } from '../utils/typicalOrders';

const text = timelineText.typical;

export function TypicalOrders({ weddingId }: { weddingId: string }): ReactElement {
  const { showSheet } = useTimelineActions();
  const choose = (order: TypicalOrder): void => {
    if (editOrToast(weddingId, addMoments(typicalMoments(order)))) showSheet(null);
  };
  return (
    <>
      <Row icon="heart" {...text.ceremony} chevron={false} onPress={() => choose('ceremony')} />
      <Row icon="wine" {...text.wholeDay} chevron={false} onPress={() => choose('wholeDay')} />
    </>
  );
}
