import { useState, type ReactElement, type ReactNode } from 'react';
import { addMoments, updateMoment } from '../../../domain/wedding/changes';
import { newMoment } from '../../../domain/wedding/records';
import type { Moment, Wedding } from '../../../domain/wedding/schemas';
import { timelineText as text } from '../../../i18n/timeline';
import { NoMusicSwitch, Sheet } from '../../../shared/components';
import { newId } from '../../../shared/utils/newId';
import { editWedding, type EditResult } from '../../../stores/weddings/weddingEdits';
import { useHasSidebar } from '../hooks/useHasSidebar';
import { useTimelineActions, type TimelineSheet } from '../hooks/useTimelineActions';
import { MomentNameForm } from './MomentNameForm';
import { MomentOptions } from './MomentOptions';
import { ShareOptions } from './ShareOptions';
import { TypicalOrders } from './TypicalOrders';

const EMPTY_DRAFT = { name: '', noMusic: false };

function RenameForm({ moment, onFinish }: { moment: Moment; onFinish: () => void }): ReactElement {
  const [typed, setTyped] = useState<string>();
  return (
    <MomentNameForm
      typed={typed ?? moment.name}
      onType={setTyped}
      onSave={(name) => editWedding(moment.weddingId, updateMoment(moment.id, { name }))}
      onFinish={onFinish}
    />
  );
}

/** One sheet whose content changes, since iOS cannot show a second while the first is closing. */
export function TimelineSheets({
  wedding,
  sheet,
}: {
  wedding: Wedding;
  sheet: TimelineSheet | null;
}): ReactElement | null {
  const { openMoment, showSheet, showAdded } = useTimelineActions();
  const hasSidebar = useHasSidebar();
  // A stray tap beside the sheet must not lose a new moment's name.
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const close = (): void => showSheet(null);
  const show = (title: string, content: ReactNode): ReactElement => (
    <Sheet title={title} onClose={close}>
      {content}
    </Sheet>
  );
  const add = (name: string, afterId?: string): EditResult => {
    const moment = { ...newMoment(newId(), name), noMusic: draft.noMusic };
    const result = editWedding(wedding.id, addMoments([moment], afterId));
    if (!result.ok) return result;
    showAdded(moment.id);
    // "Add after this" keeps the running order in sight.
    if (!afterId || hasSidebar) openMoment(moment.id);
    return result;
  };

  if (!sheet) return null;
  if (sheet.kind === 'share') return show(text.share.title, <ShareOptions weddingId={wedding.id} />);
  if (sheet.kind === 'typical') return show(text.typical.title, <TypicalOrders weddingId={wedding.id} />);
  if (sheet.kind === 'add') {
    const previous = wedding.moments.find(({ id }) => id === sheet.afterId);
    return show(
      previous ? text.newMomentAfter(previous.name) : text.newMoment,
      <MomentNameForm
        typed={draft.name}
        onType={(name) => setDraft({ ...draft, name })}
        onSave={(name) => add(name, sheet.afterId)}
        onFinish={() => {
          setDraft(EMPTY_DRAFT);
          close();
        }}
      >
        <NoMusicSwitch value={draft.noMusic} onChange={(noMusic) => setDraft({ ...draft, noMusic })} />
      </MomentNameForm>,
    );
  }
  const moment = wedding.moments.find(({ id }) => id === sheet.momentId);
  if (!moment) return null;
  return sheet.kind === 'options'
    ? show(moment.name, <MomentOptions wedding={wedding} moment={moment} />)
    : show(text.options.renameTitle, <RenameForm moment={moment} onFinish={close} />);
}
