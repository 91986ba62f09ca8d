import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { momentEditorText as text } from '../../../i18n/momentEditor';
import { wholeMoment } from '../../../playback/excerpts';
import { Button } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import type { Selection } from '../hooks/useTrackSelection';
import type { EditorProps, TrackSheet } from '../types';
import { removeAndTell } from '../utils/trackEdits';
import { PreviewButton } from './PreviewButton';

interface Props extends EditorProps {
  selection: Selection;
  showSheet: (sheet: TrackSheet) => void;
  /** Called on the way to Add Tracks. */
  onAdd: () => void;
}

export function EditorFooter({
  moment,
  editable,
  preview,
  selection,
  showSheet,
  onAdd,
}: Props): ReactElement {
  const { navigate } = useNavigation();
  const address = { weddingId: moment.weddingId, momentId: moment.id };
  const trackIds = selection.ids;
  const look = { disabled: (trackIds?.size ?? moment.tracks.length) === 0, style: styles.button };

  if (trackIds) {
    const remove = (): void => {
      removeAndTell(moment, trackIds);
      selection.select(null);
    };
    return (
      <View style={styles.row}>
        <Button {...look} variant="destructive" icon="trash" label={text.selection.remove} onPress={remove} />
        <Button
          {...look}
          variant="quiet"
          icon="copy-outline"
          label={text.selection.copy}
          onPress={() => showSheet({ kind: 'copy', trackIds })}
        />
        <Button
          {...look}
          icon="arrow-forward"
          label={text.selection.move}
          onPress={() => showSheet({ kind: 'move', trackIds })}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <PreviewButton {...look} {...text.play} preview={preview} excerpt={() => wholeMoment(moment)} />
      <Button
        {...look}
        variant="quiet"
        label={text.rehearse}
        onPress={() => navigate('Rehearsal', address)}
      />
      <Button
        label={text.addTracks}
        disabled={!editable}
        onPress={() => {
          onAdd();
          navigate('AddTracks', address);
        }}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The least width keeps its neighbours still when Play becomes Stop.
  button: { flexGrow: 1, minWidth: 80, paddingHorizontal: spacing.sm },
});
