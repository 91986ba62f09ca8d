import { copyTracks, moveTracks, removeTracks } from '../../../domain/wedding/changes';
import type { Moment } from '../../../domain/wedding/schemas';
import { momentEditorText as text } from '../../../i18n/momentEditor';
import { showToast } from '../../../shared/services/toast';
import { newId } from '../../../shared/utils/newId';
import { editOrToast } from '../../../stores/weddings/editOrToast';
import type { SendKind } from '../types';

type Ids = ReadonlySet<string>;

export const titlesOf = ({ tracks }: Moment, trackIds: Ids): string[] =>
  tracks.filter(({ id }) => trackIds.has(id)).map(({ title }) => title);

/** It does not ask first, since Undo brings them back. */
export function removeWithToast(moment: Moment, trackIds: Ids): void {
  if (editOrToast(moment.weddingId, removeTracks({ momentId: moment.id, trackIds })))
    showToast(text.selection.removed(titlesOf(moment, trackIds)), 'success');
}

export function sendWithToast(kind: SendKind, from: Moment, trackIds: Ids, to: Moment): boolean {
  const send = kind === 'move' ? moveTracks : copyTracks;
  const isSent = editOrToast(from.weddingId, send({ momentId: from.id, trackIds }, to.id, newId));
  if (isSent) showToast(text.send[kind].done(titlesOf(from, trackIds), to.name), 'success');
  return isSent;
}
