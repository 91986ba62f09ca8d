import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { updateTrack } from '../../../domain/wedding/changes';
import type { Moment, TrackRef } from '../../../domain/wedding/schemas';
import { commonText } from '../../../i18n/common';
import { trackEditorText } from '../../../i18n/trackEditor';
import { Button, ButtonRow, DiscardGuard, Notice, Screen } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { checkEdit, editWedding, useCanEdit } from '../../../stores/weddings/weddingEdits';
import { useTrackDraft } from '../hooks/useTrackDraft';
import { GainNote } from './GainNote';
import { NamesCard } from './NamesCard';
import { PlaybackSettings } from './PlaybackSettings';
import { TrimPanel } from './TrimPanel';

export function TrackEditor({ moment, track }: { moment: Moment; track: TrackRef }): ReactElement {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const draft = useTrackDraft(track, moment);
  const canEdit = useCanEdit(moment.weddingId);
  const [isSaved, setIsSaved] = useState(false);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const change = updateTrack(moment.id, track.id, draft.edits);
  const verdict = checkEdit(moment.weddingId, change);
  const refusal = draft.mistake ?? (verdict.ok ? null : verdict.message);
  const save = (): void => {
    draft.stopTyping();
    if (!draft.mistake) setIsSaved(editWedding(moment.weddingId, change).ok);
  };

  // Pinned, since the field at fault may be scrolled out of sight.
  const notice = !!refusal && !draft.isTyping && (
    <Notice tone={canEdit ? 'error' : 'info'} message={refusal} />
  );
  const buttons = (
    <ButtonRow>
      <Button variant="quiet" label={commonText.cancel} onPress={() => navigation.goBack()} />
      <Button label={commonText.save} disabled={!canEdit || isSaved} onPress={save} />
    </ButtonRow>
  );
  const column = [styles.stack, isWide && styles.column];

  return (
    <Screen
      back
      wide
      title={track.title}
      subtitle={track.artist || moment.name}
      actions={isWide && buttons}
      footer={
        isWide ? (
          notice
        ) : (
          <>
            {notice}
            {buttons}
          </>
        )
      }
    >
      <TrimPanel draft={draft} disabled={!canEdit} />
      <View style={[styles.stack, isWide && styles.columns]}>
        <View style={column}>
          <PlaybackSettings draft={draft} disabled={!canEdit} />
        </View>
        <View style={column}>
          <NamesCard draft={draft} disabled={!canEdit} />
          <GainNote track={track} />
        </View>
      </View>
      <DiscardGuard hasChanges={draft.isChanged && !isSaved} {...trackEditorText.discard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
