import { useCallback, type ReactElement, type ReactNode } from 'react';
import { moveMoment } from '../../../domain/wedding/changes';
import type { Moment, Wedding } from '../../../domain/wedding/schemas';
import { ReorderList } from '../../../shared/components';
import { editOrTell } from '../../../stores/weddings/editOrTell';
import { useCanEdit } from '../../../stores/weddings/weddingEdits';
import { useTimelineActions } from '../hooks/useTimelineActions';
import { MomentCard } from './MomentCard';

interface Props {
  wedding: Wedding;
  openMomentId?: string;
  header?: ReactNode;
}

/** With a header above them, fewer cards fill the first frame. */
const HEIGHT_PER_CARD = { underHeader: 170, alone: 110 };

export function RunningOrder({ wedding, openMomentId = '', header }: Props): ReactElement {
  const { openMoment, showSheet } = useTimelineActions();
  return (
    <ReorderList
      items={wedding.moments}
      editable={useCanEdit(wedding.id)}
      marked={new Set([openMomentId])}
      cardHeight={HEIGHT_PER_CARD[header ? 'underHeader' : 'alone']}
      nameOf={({ name }) => name}
      renderItem={useCallback(
        (moment: Moment, _index: number, isOpen: boolean) => (
          <MomentCard moment={moment} isOpen={isOpen} onOpen={openMoment} />
        ),
        [openMoment],
      )}
      onOptions={useCallback((momentId: string) => showSheet({ kind: 'options', momentId }), [showSheet])}
      onMove={({ id }, toIndex) => editOrTell(wedding.id, moveMoment(id, toIndex))}
      header={header}
    />
  );
}
