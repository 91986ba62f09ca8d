import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { updateTrack } from '../../../domain/wedding/changes';
import type { Moment, TrackRef } from '../../../domain/wedding/schemas';
import { commonText } from '../../../i18n/common';
import { trackEditorText } from '../../../i18n/trackEditor';
import { Button, ButtonRow, Dialog, Notice, Screen } from '../../../shared/components';
import { checkEdit, editWedding, useCanEdit } from '../../../stores/weddings/weddingEdits';
import { useTrackDraft } from '../hooks/useTrackDraft';
import { NamesCard } from './NamesCard';
import { PlaybackSettings } from './PlaybackSettings';
import { TrimCard } from './TrimCard';

export function TrackEditor({ moment, track }: { moment: Moment; track: TrackRef }): ReactElement {
  const navigation = useNavigation();
  const draft = useTrackDraft(track);
  const canEdit = useCanEdit(moment.weddingId);
  const [heldExit, setHeldExit] = useState<NavigationAction>();
  const [isSaved, setIsSaved] = useState(false);
  usePreventRemove(draft.isChanged && !isSaved, ({ data }) => setHeldExit(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const change = updateTrack(moment.id, track.id, draft.edits);
  const verdict = checkEdit(moment.weddingId, change);
  const save = (): void => {
    draft.stopTyping();
    if (draft.isReadable && !draft.lacksTitle) setIsSaved(editWedding(moment.weddingId, change).ok);
  };

  return (
    <Screen
      back
      wide
      title={track.title}
      subtitle={track.artist || moment.name}
      footer={
        <>
          {!verdict.ok && draft.isReadable && !draft.isTyping && (
            <Notice tone={canEdit ? 'error' : 'info'} message={verdict.message} />
          )}
          <ButtonRow>
            <Button variant="quiet" label={commonText.cancel} onPress={() => navigation.goBack()} />
            <Button label={commonText.save} disabled={!canEdit || isSaved} onPress={save} />
          </ButtonRow>
        </>
      }
    >
      <TrimCard draft={draft} moment={moment} disabled={!canEdit} />
      <PlaybackSettings draft={draft} moment={moment} disabled={!canEdit} />
      <NamesCard draft={draft} disabled={!canEdit} />
      {heldExit && (
        <Dialog
          destructive
          {...trackEditorText.discard}
          onConfirm={() => navigation.dispatch(heldExit)}
          onCancel={() => setHeldExit(undefined)}
        />
      )}
    </Screen>
  );
}
