import { useMemo, useState } from 'react';
import { parseClock } from '../../../domain/text/clockTime';
import type { TrackRef } from '../../../domain/wedding/schemas';
import { findTrimProblem } from '../../../domain/wedding/trims';
import type { TrimEdge } from '../utils/trimMoves';
import { formatTrim, parseTrimEnd } from '../utils/trimText';

type Edits = Partial<Pick<TrackRef, TrimEdge | 'fadeInSec' | 'loop' | 'title' | 'artist'>>;

export interface TrackDraft {
  /** The saved track with the edits so far. It may break the rules. */
  track: TrackRef;
  /** What Save would store. */
  edits: Edits;
  isChanged: boolean;
  /** Whether both typed times could be read. */
  isReadable: boolean;
  /** Whether the trims, as typed, give a section to play. */
  isPlayable: boolean;
  lacksTitle: boolean;
  /** True from a keystroke until the field is left, while a half-typed time is no mistake yet. */
  isTyping: boolean;
  textOf: (edge: TrimEdge) => string;
  isUnreadable: (edge: TrimEdge) => boolean;
  set: (edits: Edits) => void;
  type: (edge: TrimEdge, text: string) => void;
  stopTyping: () => void;
}

export function useTrackDraft(saved: TrackRef): TrackDraft {
  const [edits, setEdits] = useState<Edits>({});
  const [typed, setTyped] = useState<Partial<Record<TrimEdge, string>>>({});
  const [isTyping, setIsTyping] = useState(false);
  const [opened] = useState(saved);
  // A value that was put back is no edit, and must not undo another device's.
  const changes = useMemo(
    () => Object.entries(edits).filter(([field, value]) => opened[field as keyof Edits] !== value),
    [opened, edits],
  );
  const track = useMemo(() => ({ ...saved, ...Object.fromEntries(changes) }), [saved, changes]);

  const parse = (edge: TrimEdge, text: string): number | null =>
    edge === 'trimEndMs' ? parseTrimEnd(text, saved.durationMs) : parseClock(text);
  const isUnreadable = (edge: TrimEdge): boolean =>
    typed[edge] !== undefined && parse(edge, typed[edge]) === null;
  const isReadable = !isUnreadable('trimStartMs') && !isUnreadable('trimEndMs');

  return {
    track,
    edits: Object.fromEntries(
      changes.map(([field, value]) => [field, typeof value === 'string' ? value.trim() : value]),
    ),
    isChanged: changes.length > 0 || !isReadable,
    isReadable,
    isPlayable: isReadable && findTrimProblem(track) === null,
    lacksTitle: edits.title?.trim() === '',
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
