import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isNoMusic } from '../../../domain/wedding/readiness';
import { momentEditorText as text } from '../../../i18n/momentEditor';
import { wholeMoment } from '../../../playback/excerpts';
import { barButton, Button } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import type { Selection } from '../hooks/useTrackSelection';
import type { EditorProps, TrackSheet } from '../types';
import { removeWithToast } from '../utils/trackEdits';
import { PreviewButton } from './PreviewButton';

/** Room for Play or Stop, so that the buttons beside it keep still. */
const PLAY_WIDTH = { narrow: 60, usual: 84 };

interface Props extends EditorProps {
  selection: Selection;
  showSheet: (sheet: TrackSheet) => void;
  /** Called on the way to Add Tracks. */
  onAdd: () => void;
}

export function EditorButtons({
  moment,
  editable,
  preview,
  selection,
  showSheet,
  onAdd,
}: Props): ReactElement {
  const { navigate } = useNavigation();
  const isNarrow = useIsNarrow();
  const address = { weddingId: moment.weddingId, momentId: moment.id };
  const trackIds = selection.ids;

  if (trackIds) {
    const narrow = { disabled: trackIds.size === 0, style: [barButton, styles.narrow] };
    const remove = (): void => {
      removeWithToast(moment, trackIds);
      selection.select(null);
    };
    return (
      <>
        <Button {...narrow} variant="destructive" label={text.selection.remove} onPress={remove} />
        {(['shorten', 'copy', 'move'] as const).map((kind) => (
          <Button
            key={kind}
            {...narrow}
            variant="quiet"
            label={text.selection[kind]}
            onPress={() => showSheet({ kind, trackIds })}
          />
        ))}
      </>
    );
  }
  return (
    <>
      {moment.tracks.length > 0 && (
        <>
          <PreviewButton
            {...text.play}
            hidesIcon={isNarrow}
            style={[barButton, { minWidth: PLAY_WIDTH[isNarrow ? 'narrow' : 'usual'] }]}
            preview={preview}
            excerpt={() => wholeMoment(moment)}
          />
          <Button
            variant="quiet"
            label={text.rehearse}
            onPress={() => navigate('Rehearsal', address)}
            style={barButton}
          />
        </>
      )}
      <Button
        variant={isNoMusic(moment) ? 'quiet' : 'main'}
        label={text.addTracks}
        disabled={!editable}
        onPress={() => {
          onAdd();
          navigate('AddTracks', address);
        }}
        style={barButton}
      />
    </>
  );
}

const styles = StyleSheet.create({ narrow: { paddingHorizontal: spacing.xs } });
