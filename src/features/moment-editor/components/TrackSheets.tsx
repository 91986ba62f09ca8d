import { useDeferredValue, type ReactElement } from 'react';
import { moveTrack } from '../../../domain/wedding/changes';
import type { Moment } from '../../../domain/wedding/schemas';
import { momentEditorText as text } from '../../../i18n/momentEditor';
import { placeIn } from '../../../playback/route';
import { Button, MoveActions, Row, Sheet } from '../../../shared/components';
import { editOrTell } from '../../../stores/weddings/editOrTell';
import type { EditorProps, SendKind, TrackSheet } from '../types';
import { removeAndTell, sendAndTell, titlesOf } from '../utils/trackEdits';

const FIRST_FRAME_ROWS = 12;

interface Props extends EditorProps {
  moments: Moment[];
  sheet: TrackSheet;
  showSheet: (sheet: TrackSheet | null) => void;
  onSent: () => void;
}

/** One sheet whose content changes, since iOS cannot show a second while the first is closing. */
export function TrackSheets(props: Props): ReactElement | null {
  const { moment, sheet, showSheet } = props;
  const close = (): void => showSheet(null);
  if (sheet.kind !== 'options') {
    return (
      <Sheet title={text.send[sheet.kind].title(titlesOf(moment, sheet.trackIds))} onClose={close}>
        <Destinations {...props} {...sheet} />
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
  const trackIds = new Set([trackId]);
  const pass = plan.passes[index];
  const playFromHere = (): void => {
    showSheet(null);
    preview.stop();
    if (pass) preview.toggle(text.play.name, { moment, from: placeIn(pass, 0), fade: null });
  };
  const remove = (): void => {
    showSheet(null);
    removeAndTell(moment, trackIds);
  };
  return (
    <>
      {pass && <Row icon="play" label={text.track.playFrom} chevron={false} onPress={playFromHere} />}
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
        onMove={(toIndex) => editOrTell(moment.weddingId, moveTrack(moment.id, trackId, toIndex))}
      />
      <Button variant="destructive" icon="trash" label={text.track.remove} onPress={remove} />
    </>
  );
}

function Destinations(props: Props & { kind: SendKind; trackIds: ReadonlySet<string> }): ReactElement[] {
  const { moment, moments, kind, trackIds, showSheet, onSent } = props;
  const rows = useDeferredValue(moments.length, FIRST_FRAME_ROWS);
  const send = (to: Moment): void => {
    if (!sendAndTell(kind, moment, trackIds, to)) return;
    showSheet(null);
    onSent();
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
