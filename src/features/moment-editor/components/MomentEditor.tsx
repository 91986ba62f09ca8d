import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { moveTrack, shuffleTracks } from '../../../domain/wedding/changes';
import { formatClock } from '../../../domain/text/clockTime';
import type { Moment, TrackRef, Wedding } from '../../../domain/wedding/schemas';
import { momentEditorText as text } from '../../../i18n/momentEditor';
import { rulesText } from '../../../i18n/rules';
import { planMoment } from '../../../playback/plan';
import { EmptyState, Notice, ReorderList, Screen, TwoColumns, UndoButtons } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { usePreview, useStopPreviewOnChange } from '../../../stores/music/previewStore';
import { editOrTell } from '../../../stores/weddings/editOrTell';
import { useUndo } from '../../../stores/weddings/undo';
import { useCanEdit } from '../../../stores/weddings/weddingEdits';
import { useTrackSelection } from '../hooks/useTrackSelection';
import type { TrackSheet } from '../types';
import { EditorFooter } from './EditorFooter';
import { EditorToolbar, type EditorView } from './EditorToolbar';
import { MomentSettings } from './MomentSettings';
import { TrackRow } from './TrackRow';
import { TrackSheets } from './TrackSheets';

/** From this window width up, the settings have a column of their own beside the running order and the tracks. */
const THREE_COLUMNS = 1080;
/** A short list leaves room for the settings under it. */
const MOST_TRACKS_ABOVE_SETTINGS = 8;
const HEIGHT_PER_TRACK = 96;
const NO_TRACKS: TrackRef[] = [];

export function MomentEditor({ wedding, moment }: { wedding: Wedding; moment: Moment }): ReactElement {
  const { id: momentId, weddingId, tracks, fadeOutSec, crossfadeSec, loopMode } = moment;
  const { closeGaps, matchLoudness, volumeDb } = moment;
  const { navigate } = useNavigation();
  const editable = useCanEdit(weddingId);
  const history = useUndo(weddingId);
  const preview = usePreview();
  const plan = useMemo(() => planMoment(moment), [moment]);
  const selection = useTrackSelection(tracks);
  const [sheet, showSheet] = useState<TrackSheet | null>(null);
  const [chosenView, setView] = useState<EditorView>('tracks');
  const [chosenJoin, setChosenJoin] = useState(0);
  const [shuffles, setShuffles] = useState(0);
  const hasPanel = useWindowDimensions().width >= THREE_COLUMNS;
  const view = hasPanel || selection.ids ? 'tracks' : chosenView;

  useStopPreviewOnChange(tracks, crossfadeSec, fadeOutSec, loopMode, closeGaps, matchLoudness, volumeDb);

  const reached = plan.passes.length;
  const onToggle = selection.ids ? selection.toggle : undefined;
  const openTrack = useCallback(
    (trackId: string) => navigate('TrackEditor', { weddingId, momentId, trackId }),
    [navigate, weddingId, momentId],
  );
  const renderTrack = useCallback(
    (track: TrackRef, index: number, selected: boolean) => (
      <TrackRow
        track={track}
        fadeOutSec={fadeOutSec}
        reachable={index < reached}
        selected={onToggle && selected}
        onPress={onToggle ?? openTrack}
      />
    ),
    [fadeOutSec, reached, onToggle, openTrack],
  );
  const showOptions = useCallback((trackId: string) => showSheet({ kind: 'options', trackId }), []);
  const shuffle = (): void => {
    if (editOrTell(weddingId, shuffleTracks(momentId, Math.random))) setShuffles(shuffles + 1);
  };

  const editor = { moment, plan, editable, preview };
  const settings = (
    <MomentSettings
      {...editor}
      isDemo={wedding.isDemo}
      chosenJoin={chosenJoin}
      onChooseJoin={setChosenJoin}
    />
  );
  // Under the tracks they are drawn a frame later, so that the music shows at once.
  const hasRoomBelow = useDeferredValue(!selection.ids && tracks.length <= MOST_TRACKS_ABOVE_SETTINGS, false);
  const settingsFollow = !hasPanel && (view === 'settings' || hasRoomBelow);
  const isEmpty = tracks.length === 0 && view === 'tracks';

  return (
    <Screen
      back
      wide={hasPanel}
      title={moment.name}
      subtitle={text.tracks(tracks.length, formatClock(plan.durationMs))}
      scroll={false}
      actions={editable && <UndoButtons {...history} />}
      footer={
        <EditorFooter
          {...editor}
          selection={selection}
          showSheet={showSheet}
          onAdd={() => setView('tracks')}
        />
      }
    >
      <TwoColumns panelWidth="48%" panel={hasPanel && settings}>
        <EditorToolbar
          {...editor}
          selection={selection}
          view={view}
          onView={hasPanel ? undefined : setView}
          onShuffle={shuffle}
        />
        <ReorderList
          // Each view and each shuffle starts at the top, with only the rows that show.
          key={`${view} ${shuffles}`}
          items={view === 'tracks' ? tracks : NO_TRACKS}
          editable={editable}
          marked={selection.ids ?? undefined}
          cardHeight={HEIGHT_PER_TRACK}
          nameOf={({ title }) => title}
          renderItem={renderTrack}
          onOptions={showOptions}
          onToggle={onToggle}
          onMove={({ id }, toIndex) => editOrTell(weddingId, moveTrack(momentId, id, toIndex))}
          header={
            (isEmpty || !editable) && (
              <View style={styles.notices}>
                {!editable && <Notice tone="warning" message={rulesText.readOnly} />}
                {isEmpty && <EmptyState {...text.noTracks} />}
              </View>
            )
          }
          footer={settingsFollow && settings}
        />
      </TwoColumns>
      {sheet && (
        <TrackSheets
          {...editor}
          moments={wedding.moments}
          sheet={sheet}
          showSheet={showSheet}
          onSent={() => selection.select(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { gap: spacing.md, marginTop: spacing.sm } });
