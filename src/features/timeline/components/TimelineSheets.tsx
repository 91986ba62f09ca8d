import { useState, type ReactElement, type ReactNode } from 'react';
import { addMoments, updateMoment } from '../../../domain/wedding/changes';
import { newMoment } from '../../../domain/wedding/records';
import type { Wedding } from '../../../domain/wedding/schemas';
import { timelineText as text } from '../../../i18n/timeline';
import { Sheet } from '../../../shared/components';
import { newId } from '../../../shared/utils/newId';
import { editWedding, type EditResult } from '../../../stores/weddings/weddingEdits';
import { useTimelineActions, type TimelineSheet } from '../hooks/useTimelineActions';
import { MomentNameForm } from './MomentNameForm';
import { MomentOptions } from './MomentOptions';
import { ShareOptions } from './ShareOptions';

const NEW_MOMENT = 'new';

/** One sheet whose content changes, since iOS cannot show a second while the first is closing. */
export function TimelineSheets({
  wedding,
  sheet,
}: {
  wedding: Wedding;
  sheet: TimelineSheet | null;
}): ReactElement | null {
  const { openMoment, showSheet } = useTimelineActions();
  // A sheet that is only closed keeps what was typed.
  const [drafts, setDrafts] = useState<Record<string, string | undefined>>({});
  const close = (): void => showSheet(null);
  const show = (title: string, content: ReactNode): ReactElement => (
    <Sheet title={title} onClose={close}>
      {content}
    </Sheet>
  );
  const nameForm = (id: string, name: string, onSave: (name: string) => EditResult): ReactElement => (
    <MomentNameForm
      typed={drafts[id] ?? name}
      onType={(typed) => setDrafts({ ...drafts, [id]: typed })}
      onSave={onSave}
      onFinish={() => {
        setDrafts({ ...drafts, [id]: undefined });
        close();
      }}
    />
  );
  const add = (name: string): EditResult => {
    const moment = newMoment(newId(), name);
    const result = editWedding(wedding.id, addMoments([moment]));
    if (result.ok) openMoment(moment.id);
    return result;
  };

  if (!sheet) return null;
  if (!('momentId' in sheet)) {
    return sheet.kind === 'add'
      ? show(text.newMoment, nameForm(NEW_MOMENT, '', add))
      : show(text.share.title, <ShareOptions weddingId={wedding.id} />);
  }
  const moment = wedding.moments.find(({ id }) => id === sheet.momentId);
  if (!moment) return null;
  if (sheet.kind === 'options') return show(moment.name, <MomentOptions wedding={wedding} moment={moment} />);
  const rename = (name: string): EditResult => editWedding(wedding.id, updateMoment(moment.id, { name }));
  return show(text.options.renameTitle, nameForm(moment.id, moment.name, rename));
}
