import type { ReactElement } from 'react';
import { updateMoment } from '../../../domain/wedding/changes';
import { dayText } from '../../../i18n/day';
import { momentEditorText } from '../../../i18n/momentEditor';
import { timingOf } from '../../../playback/schedule';
import { AppText, Card, Notice, Segmented } from '../../../shared/components';
import { editOrToast } from '../../../stores/weddings/editOrToast';
import type { EditorProps } from '../types';

const text = momentEditorText.loop;

const OPTIONS = [
  { value: 'off', label: text.modes.off, icon: 'arrow-forward' },
  { value: 'track', label: text.modes.track, icon: 'musical-note' },
  { value: 'moment', label: text.modes.moment, icon: 'repeat' },
] as const;

export function LoopCard({ moment, editable, plan }: EditorProps): ReactElement {
  const last = plan.passes.at(-1)?.track;
  const { playCount, shortage } = timingOf(moment);
  return (
    <Card>
      <AppText variant="subheading">{text.label}</AppText>
      <Segmented
        label={text.label}
        options={OPTIONS}
        value={moment.loopMode}
        disabled={!editable}
        onChange={(loopMode) => editOrToast(moment.weddingId, updateMoment(moment.id, { loopMode }))}
      />
      <AppText variant="detail" tone="neutral">
        {last?.loop ? text.trackRepeats(last.title) : text.meanings[moment.loopMode]}
        {playCount !== null && ` ${text.playCount(playCount, dayText.minutes(moment.lastsMin ?? 0))}`}
      </AppText>
      {shortage && (
        <AppText variant="detail" tone="warning">
          {dayText.shortage.message(shortage)}
        </AppText>
      )}
      {last && plan.unreachable.length > 0 && (
        <Notice tone="warning" message={text.unreachable(last.title, plan.unreachable.length)} />
      )}
    </Card>
  );
}
