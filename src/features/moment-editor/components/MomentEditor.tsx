import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { moveTrack, removeTrack } from '../../../domain/changes';
import { formatClock } from '../../../domain/clockTime';
import type { Moment, TrackRef, Wedding } from '../../../domain/schemas';
import { momentEditorText as text } from '../../../i18n/momentEditor';
import { rulesText } from '../../../i18n/rules';
import { wholeMoment } from '../../../playback/excerpts';
import { planMoment } from '../../../playback/plan';
import {
  Button,
  ButtonRow,
  EmptyState,
  Notice,
  ReorderList,
  Screen,
  Section,
  TwoColumns,
} from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { deleteMoment } from '../../../stores/weddings/deletions';
import { editOrTell } from '../../../stores/weddings/editOrTell';
import { editWedding, useCanEdit } from '../../../stores/weddings/weddingEdits';
import { ConfirmedDelete } from './ConfirmedDelete';
import { CrossfadeCard } from './CrossfadeCard';
import { FadeOutCard } from './FadeOutCard';
import { LoopCard } from './LoopCard';
import { NameField, NoteField } from './MomentFields';
import { PreviewButton } from './PreviewButton';
import { TrackRow } from './TrackRow';

/** On a phone the settings follow the tracks, unless so many tracks would bury them. */
const MOST_TRACKS_ABOVE_SETTINGS = 8;

export function MomentEditor({ wedding, moment }: { wedding: Wedding; moment: Moment }): ReactElement {
  const { id: momentId, weddingId, tracks, fadeOutSec } = moment;
  const { navigate } = useNavigation();
  const editable = useCanEdit(weddingId);
  const wide = useIsWide();
  const plan = useMemo(() => planMoment(moment), [moment]);
  const openTrack = useCallback(
    ({ id }: TrackRef) => navigate('TrackEditor', { weddingId, momentId, trackId: id }),
    [navigate, weddingId, momentId],
  );
  const reached = plan.passes.length;
  const renderTrack = useCallback(
    (track: TrackRef, index: number) => (
      <TrackRow track={track} fadeOutSec={fadeOutSec} reachable={index < reached} onOpen={openTrack} />
    ),
    [fadeOutSec, reached, openTrack],
  );

  const editor = { moment, editable };
  const play = <PreviewButton label={text.play} moment={moment} excerpt={wholeMoment} />;
  const addTracks = (
    <Button
      icon="add"
      label={text.addTracks}
      disabled={!editable}
      onPress={() => navigate('AddTracks', { weddingId, momentId })}
    />
  );
  const settingsFirst = tracks.length > MOST_TRACKS_ABOVE_SETTINGS;
  const settings = (
    <>
      <CrossfadeCard {...editor} />
      <FadeOutCard {...editor} />
      <LoopCard {...editor} plan={plan} />
      {editable && (
        <ConfirmedDelete
          label={text.delete.action}
          title={text.delete.title(moment.name)}
          message={wedding.isDemo ? text.delete.demoMessage : text.delete.message}
          remove={() => deleteMoment(weddingId, momentId)}
        />
      )}
    </>
  );

  return (
    <Screen
      back
      title={moment.name}
      subtitle={wedding.name}
      scroll={false}
      wide={wide}
      actions={
        wide && (
          <>
            {play}
            {addTracks}
          </>
        )
      }
      footer={
        !wide && (
          <ButtonRow>
            {play}
            {addTracks}
          </ButtonRow>
        )
      }
    >
      <TwoColumns panelWidth="50%" panel={wide && settings}>
        <ReorderList
          items={tracks}
          editable={editable}
          nameOf={({ title }) => title}
          renderItem={renderTrack}
          renderOptions={({ id, title }) => (
            <ConfirmedDelete
              label={text.track.remove}
              title={text.track.confirmRemove(title)}
              message={text.track.removeMessage}
              remove={() => editWedding(weddingId, removeTrack(momentId, id))}
            />
          )}
          onMove={({ id }, toIndex) => editOrTell(weddingId, moveTrack(momentId, id, toIndex))}
          header={
            <>
              {!editable && <Notice tone="warning" message={rulesText.readOnly} />}
              <NameField {...editor} />
              <NoteField {...editor} />
              {!wide && settingsFirst && settings}
              {tracks.length > 0 ? (
                <Section title={text.tracks(tracks.length, formatClock(plan.durationMs))} />
              ) : (
                <EmptyState {...text.noTracks} />
              )}
            </>
          }
          footer={!wide && !settingsFirst && settings}
        />
      </TwoColumns>
    </Screen>
  );
}
