import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { moveTrack, shuffleTracks } from '../../../domain/wedding/changes';
import type { Moment, TrackRef, Wedding } from '../../../domain/wedding/schemas';
import { planMoment } from '../../../playback/plan';
import { ReorderList, Screen, TwoColumns, UndoButtons } from '../../../shared/components';
import { usePreview, useStopPreviewOnChange } from '../../../stores/music/previewStore';
import { editOrToast } from '../../../stores/weddings/editOrToast';
import { useUndo } from '../../../stores/weddings/undo';
import { useCanEdit } from '../../../stores/weddings/weddingEdits';
import { useTrackSelection } from '../hooks/useTrackSelection';
import type { TrackSheet } from '../types';
import { EditorButtons } from './EditorButtons';
import { EditorIntro } from './EditorIntro';
import { EditorTitle } from './EditorTitle';
import { EditorToolbar, type EditorView } from './EditorToolbar';
import { MomentSettings } from './MomentSettings';
import { TrackCard } from './TrackCard';
import { TrackSheets } from './TrackSheets';

/** From this window width up, the settings have a column of their own beside the running order and the tracks. */
const THREE_COLUMNS = 1080;
/** A short list leaves room for the settings under it. */
const MAX_TRACKS_ABOVE_SETTINGS = 8;
const HEIGHT_PER_TRACK = 125;
const NO_TRACKS: TrackRef[] = [];

/** Apart, so that a change of the history does not render the tracks again. */
const Undo = ({ weddingId }: { weddingId: string }): ReactElement => <UndoButtons {...useUndo(weddingId)} />;

export function MomentEditor({ wedding, moment }: { wedding: Wedding; moment: Moment }): ReactElement {
  const { id: momentId, weddingId, tracks, fadeOutSec, crossfadeSec, loopMode } = moment;
  const { closeGaps, matchLoudness, volumeDb } = moment;
  const { navigate } = useNavigation();
  const editable = useCanEdit(weddingId);
  const preview = usePreview();
  const plan = useMemo(() => planMoment(moment), [moment]);
  const selection = useTrackSelection(tracks);
  const [sheet, showSheet] = useState<TrackSheet | null>(null);
  const [view, setView] = useState<EditorView>('tracks');
  const [chosenJoin, setChosenJoin] = useState(0);
  const [shuffles, setShuffles] = useState(0);
  const hasPanel = useWindowDimensions().width >= THREE_COLUMNS;
  if (hasPanel && view !== 'tracks') setView('tracks');

  useStopPreviewOnChange(tracks, crossfadeSec, fadeOutSec, loopMode, closeGaps, matchLoudness, volumeDb);

  const openTrack = useCallback(
    (trackId: string) => navigate('TrackEditor', { weddingId, momentId, trackId }),
    [navigate, weddingId, momentId],
  );
  const showOptions = useCallback((trackId: string) => showSheet({ kind: 'options', trackId }), []);
  const shuffle = (): void => {
    if (editOrToast(weddingId, shuffleTracks(momentId, Math.random))) setShuffles(shuffles + 1);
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
  // A list that opened short keeps its settings below it, so that an import cannot remove them while they are in
  // use.
  const [openedShort] = useState(tracks.length <= MAX_TRACKS_ABOVE_SETTINGS);
  const isShortList = openedShort || tracks.length <= MAX_TRACKS_ABOVE_SETTINGS;
  // The settings are rendered a frame after the tracks, so that the tracks show at once.
  const hasRoomBelow = useDeferredValue(!selection.ids && isShortList, false);
  const settingsFollow = !hasPanel && (view === 'settings' || hasRoomBelow);

  return (
    <Screen
      back
      wide
      title={<EditorTitle {...editor} />}
      scroll={false}
      actions={editable && <Undo weddingId={weddingId} />}
      buttons={
        <EditorButtons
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
          // Remount on each change of view and each shuffle, to scroll to the top and render only the visible
          // rows.
          key={`${view} ${shuffles}`}
          items={view === 'tracks' ? tracks : NO_TRACKS}
          cardHeight={HEIGHT_PER_TRACK}
          renderItem={(track, index, drag) => (
            <TrackCard
              {...drag}
              track={track}
              index={index}
              editable={editable}
              fadeOutSec={fadeOutSec}
              reachable={index < plan.passes.length}
              selected={selection.ids?.has(track.id)}
              onPress={selection.ids ? selection.toggle : openTrack}
              onOptions={showOptions}
            />
          )}
          onMove={({ id }, toIndex) => editOrToast(weddingId, moveTrack(momentId, id, toIndex))}
          header={view === 'tracks' && <EditorIntro {...editor} moments={wedding.moments} />}
          footer={settingsFollow && settings}
        />
      </TwoColumns>
      {sheet && (
        <TrackSheets
          {...editor}
          moments={wedding.moments}
          sheet={sheet}
          showSheet={showSheet}
          onDone={() => {
            showSheet(null);
            selection.select(null);
          }}
        />
      )}
    </Screen>
  );
}
