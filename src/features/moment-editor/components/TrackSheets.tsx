import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { moveTrack } from '../../../domain/wedding/changes';
import type { Moment } from '../../../domain/wedding/schemas';
import { momentEditorText as text } from '../../../i18n/momentEditor';
import { placeIn } from '../../../playback/route';
import { Button, MoveActions, Row, Sheet } from '../../../shared/components';
import { editOrToast } from '../../../stores/weddings/editOrToast';
import type { EditorProps, SendKind, TrackSheet } from '../types';
import { removeWithToast, sendWithToast, titlesOf } from '../utils/trackEdits';
import { ShortenForm } from './ShortenForm';

const FIRST_FRAME_ROWS = 12;

interface Props extends EditorProps {
  moments: Moment[];
  sheet: TrackSheet;
  showSheet: (sheet: TrackSheet | null) => void;
  /** After the tracks have been moved, copied or shortened. */
  onDone: () => void;
}

/** One sheet whose content changes, since iOS cannot show a second while the first is closing. */
export function TrackSheets(props: Props): ReactElement | null {
  const { moment, sheet, showSheet } = props;
  const close = (): void => showSheet(null);
  if (sheet.kind !== 'options') {
    const { kind, trackIds } = sheet;
    const titles = titlesOf(moment, trackIds);
    return kind === 'shorten' ? (
      <Sheet title={text.shorten.title(titles)} onClose={close}>
        <ShortenForm moment={moment} trackIds={trackIds} onDone={props.onDone} />
      </Sheet>
    ) : (
      <Sheet title={text.send[kind].title(titles)} onClose={close}>
        <Destinations {...props} kind={kind} trackIds={trackIds} />
      </Sheet>
    );
  }
  const index = moment.tracks.findIndex(({ id }) => id === sheet.trackId);
  const track = moment.tracks[index];
  return track ? (
    <Sheet title={track.title} onClose={close}>
      <TrackOptions {...props} trackId={track.id} index={index} />
    </Sheet>
  ) : null;
}

function TrackOptions(props: Props & { trackId: string; index: number }): ReactElement {
  const { moment, moments, plan, preview, trackId, index, showSheet } = props;
  const { navigate } = useNavigation();
  const trackIds = new Set([trackId]);
  const pass = plan.passes[index];
  const playFromHere = (): void => {
    showSheet(null);
    preview.stop();
    if (pass) preview.toggle(text.play.name, { moment, from: placeIn(pass, 0), fade: null });
  };
  const replace = (): void => {
    showSheet(null);
    navigate('AddTracks', { weddingId: moment.weddingId, momentId: moment.id, replacedTrackId: trackId });
  };
  const remove = (): void => {
    showSheet(null);
    removeWithToast(moment, trackIds);
  };
  return (
    <>
      {pass && <Row icon="play" label={text.track.playFrom} chevron={false} onPress={playFromHere} />}
      <Row icon="swap-horizontal" label={text.track.replace} onPress={replace} />
      {moments.length > 1 && (
        <Row
          icon="arrow-forward"
          label={text.track.move}
          onPress={() => showSheet({ kind: 'move', trackIds })}
        />
      )}
      <Row
        icon="copy-outline"
        label={text.track.copy}
        onPress={() => showSheet({ kind: 'copy', trackIds })}
      />
      <MoveActions
        index={index}
        count={moment.tracks.length}
        onMove={(toIndex) => editOrToast(moment.weddingId, moveTrack(moment.id, trackId, toIndex))}
      />
      <Button variant="destructive" icon="trash" label={text.track.remove} onPress={remove} />
    </>
  );
}

function Destinations(props: Props & { kind: SendKind; trackIds: ReadonlySet<string> }): ReactElement[] {
  const { moment, moments, kind, trackIds, onDone } = props;
  const rows = useDeferredValue(moments.length, FIRST_FRAME_ROWS);
  const send = (to: Moment): void => {
    if (sendWithToast(kind, moment, trackIds, to)) onDone();
  };
  return moments
    .slice(0, rows)
    .map((to) => (
      <Row
        key={to.id}
        label={to.name}
        value={to === moment ? text.send.here : text.send.size(to.tracks.length)}
        chevron={false}
        disabled={to === moment && kind === 'move'}
        onPress={() => send(to)}
      />
    ));
}
