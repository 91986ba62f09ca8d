import { useContext, type ReactElement, type ReactNode } from 'react';
import { moveMoment } from '../../../domain/wedding/changes';
import { momentNumbers } from '../../../domain/wedding/readiness';
import type { Moment, Wedding } from '../../../domain/wedding/schemas';
import { dayText } from '../../../i18n/day';
import { timelineText as text } from '../../../i18n/timeline';
import { startTimes, timingOf } from '../../../playback/schedule';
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

function describeTotals(moments: Moment[]): string {
  const sum = (of: (moment: Moment) => number): number =>
    moments.reduce((total, moment) => total + of(moment), 0);
  const musicMs = sum((moment) => timingOf(moment).musicMs);
  return text.totals(
    moments.length,
    sum(({ tracks }) => tracks.length),
    dayText.length(musicMs),
  );
}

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
        moments.length > 0 && (
          <AppText variant="detail" tone="neutral" centered>
            {describeTotals(moments)}
            {editable && moments.length > 1 && `\n${text.dragHint[hasTimes ? 'timed' : 'numbered']}`}
          </AppText>
        )
      }
    />
  );
}
