import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { duplicateMoment, moveMoment } from '../../../domain/wedding/changes';
import { LIMITS } from '../../../domain/wedding/limits';
import type { Moment, Wedding } from '../../../domain/wedding/schemas';
import { withSuffix } from '../../../domain/text/text';
import { timelineText as text } from '../../../i18n/timeline';
import { DeleteMomentButton, MoveActions, Row } from '../../../shared/components';
import { newId } from '../../../shared/utils/newId';
import { deleteMoment } from '../../../stores/weddings/deletions';
import { editOrToast } from '../../../stores/weddings/editOrToast';
import { useTimelineActions } from '../hooks/useTimelineActions';

export function MomentOptions({ wedding, moment }: { wedding: Wedding; moment: Moment }): ReactElement {
  const { id: momentId, weddingId, name } = moment;
  const { navigate } = useNavigation();
  const { showSheet, startAdding } = useTimelineActions();
  const duplicate = (): void => {
    const copyName = withSuffix(name, text.options.copySuffix, LIMITS.momentName);
    if (editOrToast(weddingId, duplicateMoment(momentId, copyName, newId))) showSheet(null);
  };
  const rehearse = (): void => {
    showSheet(null);
    navigate('Rehearsal', { weddingId, momentId });
  };
  return (
    <>
      <Row icon="add" label={text.options.addAfter} onPress={() => startAdding(momentId)} />
      <Row
        icon="create-outline"
        label={text.options.rename}
        onPress={() => showSheet({ kind: 'rename', momentId })}
      />
      <Row icon="copy-outline" label={text.options.duplicate} chevron={false} onPress={duplicate} />
      {moment.tracks.length > 0 && <Row icon="walk" label={text.rehearse} onPress={rehearse} />}
      <MoveActions
        index={wedding.moments.indexOf(moment)}
        count={wedding.moments.length}
        onMove={(toIndex) => editOrToast(weddingId, moveMoment(momentId, toIndex))}
      />
      <DeleteMomentButton
        name={name}
        isDemo={wedding.isDemo}
        remove={() => deleteMoment(weddingId, momentId)}
      />
    </>
  );
}
