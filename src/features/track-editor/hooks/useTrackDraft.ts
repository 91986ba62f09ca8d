import { useMemo, useState } from 'react';
import { parseClock } from '../../../domain/text/clockTime';
import { editedTrack } from '../../../domain/wedding/changes';
import type { Moment, TrackRef } from '../../../domain/wedding/schemas';
import { findTrimProblem } from '../../../domain/wedding/trims';
import { trackEditorText } from '../../../i18n/trackEditor';
import { firstPassOf, type Pass } from '../../../playback/plan';
import type { TrimEdge } from '../utils/trimMoves';
import { formatTrim, parseTrimEnd } from '../utils/trimText';

type Edits = Partial<Pick<TrackRef, TrimEdge | 'fadeInSec' | 'fadeAtEnd' | 'loop' | 'title' | 'artist'>>;

export interface TrackDraft {
  /** The saved track with the edits so far. It may break the rules. */
  track: TrackRef;
  /** Its moment, with that track in it. */
  moment: Moment;
  /** How the track will play there. Null while the trims give no section to play. */
  pass: Pass | null;
  /** What Save would store. */
  edits: Edits;
  isChanged: boolean;
  /** Why what was typed cannot be saved. */
  mistake: string | null;
  lacksTitle: boolean;
  /** True from a keystroke until the field is left. Errors are hidden meanwhile. */
  isTyping: boolean;
  textOf: (edge: TrimEdge) => string;
  isUnreadable: (edge: TrimEdge) => boolean;
  set: (edits: Edits) => void;
  type: (edge: TrimEdge, text: string) => void;
  typeTitle: (title: string) => void;
  stopTyping: () => void;
}

/** Drops values that are the same as when the editor opened, so that saving cannot overwrite another device's edit. */
function changesFrom(opened: TrackRef, edits: Edits): Edits {
  // A new end trim turns its fade on by default, so `fadeAtEnd: false` must then count as a change.
  const { fadeAtEnd } = editedTrack(opened, { trimEndMs: edits.trimEndMs ?? opened.trimEndMs });
  const untouched = { ...opened, fadeAtEnd };
  return Object.fromEntries(
    Object.entries(edits).filter(([field, value]) => untouched[field as keyof Edits] !== value),
  );
}

export function useTrackDraft(saved: TrackRef, savedMoment: Moment): TrackDraft {
  const [edits, setEdits] = useState<Edits>({});
  const [typed, setTyped] = useState<Partial<Record<TrimEdge, string>>>({});
  const [isTyping, setIsTyping] = useState(false);
  const [opened] = useState(saved);
  const changes = useMemo(() => changesFrom(opened, edits), [opened, edits]);
  const { track, moment, pass } = useMemo(() => {
    const track = editedTrack(saved, changes);
    const tracks = savedMoment.tracks.map((other) => (other.id === track.id ? track : other));
    const moment = { ...savedMoment, tracks };
    return {
      track,
      moment,
      pass: findTrimProblem(track) ? null : firstPassOf(moment, tracks.indexOf(track)),
    };
  }, [saved, savedMoment, changes]);

  const parse = (edge: TrimEdge, text: string): number | null =>
    edge === 'trimEndMs' ? parseTrimEnd(text, saved.durationMs) : parseClock(text);
  const isUnreadable = (edge: TrimEdge): boolean =>
    typed[edge] !== undefined && parse(edge, typed[edge]) === null;
  const isReadable = !isUnreadable('trimStartMs') && !isUnreadable('trimEndMs');
  const lacksTitle = edits.title?.trim() === '';
  const titleMistake = lacksTitle ? trackEditorText.names.titleNeeded : null;

  return {
    track,
    moment,
    pass: isReadable || isTyping ? pass : null,
    edits: Object.fromEntries(
      Object.entries(changes).map(([field, value]) => [
        field,
        typeof value === 'string' ? value.trim() : value,
      ]),
    ),
    isChanged: Object.keys(changes).length > 0 || !isReadable,
    mistake: isReadable ? titleMistake : trackEditorText.trim.timeForm,
    lacksTitle,
    isTyping,
    isUnreadable,
    textOf: (edge) => typed[edge] ?? formatTrim(track[edge]),
    set(values) {
      setEdits((before) => ({ ...before, ...values }));
      setTyped((before) => Object.fromEntries(Object.entries(before).filter(([edge]) => !(edge in values))));
      setIsTyping(false);
    },
    type(edge, text) {
      setTyped((before) => ({ ...before, [edge]: text }));
      setEdits((before) => ({ ...before, [edge]: parse(edge, text) ?? saved[edge] }));
      setIsTyping(true);
    },
    typeTitle(title) {
      setEdits((before) => ({ ...before, title }));
      setIsTyping(true);
    },
    stopTyping() {
      // Showing "45" as "0:45" tells the user how it was read.
      setTyped((before) =>
        Object.fromEntries(
          Object.entries(before).filter(([edge, text]) => parse(edge as TrimEdge, text) === null),
        ),
      );
      setIsTyping(false);
    },
  };
}
