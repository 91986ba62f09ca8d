import { useContext, type ReactElement, type ReactNode } from 'react';
import { moveMoment } from '../../../domain/wedding/changes';
import { momentNumbers } from '../../../domain/wedding/readiness';
import type { Wedding } from '../../../domain/wedding/schemas';
import { timelineText as text } from '../../../i18n/timeline';
import { startTimes } from '../../../playback/schedule';
import { AppText, ReorderList } from '../../../shared/components';
import { editOrToast } from '../../../stores/weddings/editOrToast';
import { useCanEdit } from '../../../stores/weddings/weddingEdits';
import { AddedMomentContext } from '../hooks/useTimelineActions';
import { TimelineRow } from './TimelineRow';

interface Props {
  wedding: Wedding;
  openMomentId?: string;
  header?: ReactNode;
}

const HEIGHT_PER_CARD = 125;

export function RunningOrder({ wedding, openMomentId, header }: Props): ReactElement {
  const { moments } = wedding;
  const editable = useCanEdit(wedding.id);
  const addedId = useContext(AddedMomentContext);
  const [starts, numbers] = [startTimes(moments), momentNumbers(moments)];
  const hasTimes = starts.some(Boolean);
  return (
    <ReorderList
      items={moments}
      cardHeight={HEIGHT_PER_CARD}
      scrollToId={addedId}
      renderItem={(moment, index, drag) => (
        <TimelineRow
          {...drag}
          moment={moment}
          start={starts[index] ?? null}
          number={numbers[index] ?? null}
          hasTimes={hasTimes}
          editable={editable}
          isOpen={moment.id === openMomentId}
          isFirst={index === 0}
          isLast={index === moments.length - 1}
        />
      )}
      onMove={({ id }, toIndex) => editOrToast(wedding.id, moveMoment(id, toIndex))}
      header={header}
      footer={
        editable &&
        moments.length > 1 && (
          <AppText variant="detail" tone="neutral" centered>
            {text.dragHint[hasTimes ? 'timed' : 'numbered']}
          </AppText>
        )
      }
    />
  );
}
