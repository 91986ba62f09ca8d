import { useEffect, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import {
  aroundJoin,
  placeAt,
  singleTrack,
  trackEnding,
  trackFrom,
  type Excerpt,
} from '../../../playback/excerpts';
import { volumeOf } from '../../../playback/loudness';
import { firstPassOf } from '../../../playback/plan';
import { previewFileMs, usePreview, useWasPreviewed } from '../../../stores/music/previewStore';
import { repeatsItself } from '../utils/describePass';
import type { TrimEdge } from '../utils/trimMoves';
import type { TrackDraft } from './useTrackDraft';

/** An edit is played this long after the last nudge or movement of a drag. */
const DEBOUNCE_MS = 300;

export interface TrackPreview {
  isPlaying: boolean;
  /** Whether there is a playhead, moving or stopped. */
  hasPlayhead: boolean;
  playheadMs: () => number | null;
  playSection: () => void;
  playEnding: () => void;
  playFrom: (fileMs: number) => void;
  stop: () => void;
  /** Moves a trim to the playhead. The music runs on from a new start, and stops at a new end. */
  trimAtPlayhead: (edge: TrimEdge) => void;
}

/** Plays the unsaved track. An edit made while it plays is heard: from the new start, or into the new end. */
export function useTrackPreview(draft: TrackDraft): TrackPreview {
  const { moment, pass } = draft;
  // Played alone, the track must still end as it does in its moment.
  const track = { ...draft.track, fadeAtEnd: pass?.endTrim === 'fade' || pass?.endTrim === 'crossfade' };
  const { id, trimStartMs, trimEndMs, fadeInSec, fadeAtEnd, loop } = track;
  const preview = usePreview();
  const isPlaying = preview.playing === id;

  const play = (excerpt: Excerpt): void => {
    const volumeDb = 20 * Math.log10(volumeOf(moment, track));
    preview.play(id, { ...excerpt, moment: { ...excerpt.moment, volumeDb } });
  };
  const playSection = (): void => play(singleTrack(track, moment.fadeOutSec));
  const playEnding = (): void => {
    const isJoined = pass && (pass.joinOutMs || repeatsItself(moment, pass));
    const join = isJoined && aroundJoin(moment, pass.trackIndex);
    if (join) preview.play(id, join);
    else play(trackEnding(track, moment.fadeOutSec));
  };
  const playFrom = (fileMs: number): void => {
    const section = singleTrack(track, moment.fadeOutSec);
    const alone = pass && firstPassOf(section.moment, 0);
    const isInside = alone && fileMs >= alone.fromMs && fileMs < alone.fromMs + alone.lengthMs;
    if (isInside) play({ ...section, from: placeAt(section.moment, fileMs - alone.fromMs) });
    else play(trackFrom(track, moment.fadeOutSec, fileMs));
  };

  const hearEdit = useDebouncedCallback((isAtEnd: boolean) => {
    if (isPlaying && pass) (isAtEnd ? playEnding : playSection)();
  }, DEBOUNCE_MS);
  const heard = useRef({ trimStartMs, trimEndMs, fadeInSec, fadeAtEnd, loop });
  useEffect(() => {
    const before = heard.current;
    heard.current = { trimStartMs, trimEndMs, fadeInSec, fadeAtEnd, loop };
    if (!isPlaying) return hearEdit.cancel();
    if (trimStartMs !== before.trimStartMs || fadeInSec !== before.fadeInSec || loop !== before.loop)
      hearEdit(false);
    else if (trimEndMs !== before.trimEndMs || fadeAtEnd !== before.fadeAtEnd) hearEdit(true);
  }, [isPlaying, hearEdit, trimStartMs, trimEndMs, fadeInSec, fadeAtEnd, loop]);

  return {
    isPlaying,
    hasPlayhead: useWasPreviewed(id),
    playSection,
    playEnding,
    playFrom,
    playheadMs: () => previewFileMs(id),
    stop: preview.stop,
    trimAtPlayhead(edge) {
      const trim = { [edge]: previewFileMs(id) ?? track[edge] };
      if (edge === 'trimStartMs') heard.current = { ...heard.current, ...trim };
      else preview.stop();
      draft.set(trim);
    },
  };
}
