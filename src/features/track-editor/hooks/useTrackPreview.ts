import { useEffect, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { Moment } from '../../../domain/wedding/schemas';
import { singleTrack, trackEnding, trackFrom, type Excerpt } from '../../../playback/excerpts';
import { volumeOf } from '../../../playback/loudness';
import { previewFileMs, usePreview, useWasPreviewed } from '../../../stores/music/previewStore';
import { trimsMovedTo, type TrimEdge } from '../utils/trimMoves';
import type { TrackDraft } from './useTrackDraft';

/** A run of nudges, or a drag, is heard once it has rested this long. */
const SETTLE_MS = 300;

export interface TrackPreview {
  isPlaying: boolean;
  /** Whether there is a playhead, moving or stopped. */
  hasPlayhead: boolean;
  playSection: () => void;
  playEnding: () => void;
  playFrom: (fileMs: number) => void;
  stop: () => void;
  /** Moves a trim to the playhead, and lets the music run on. */
  trimAtPlayhead: (edge: TrimEdge) => void;
}

/** Plays the unsaved track. An edit made while it plays is heard: from the new start, or into the new end. */
export function useTrackPreview(draft: TrackDraft, moment: Moment): TrackPreview {
  const { track } = draft;
  const { id, trimStartMs, trimEndMs, fadeInSec, loop, durationMs } = track;
  const preview = usePreview();
  const isPlaying = preview.playing === id;

  const play = (excerpt: Excerpt): void => {
    const volumeDb = 20 * Math.log10(volumeOf(moment, track));
    preview.play(id, { ...excerpt, moment: { ...excerpt.moment, volumeDb } });
  };
  const playSection = (): void => play(singleTrack(track, moment.fadeOutSec));
  const playEnding = (): void => play(trackEnding(track, moment.fadeOutSec));

  const hearEdit = useDebouncedCallback((isAtEnd: boolean) => {
    if (isPlaying && draft.isPlayable) (isAtEnd ? playEnding : playSection)();
  }, SETTLE_MS);
  const heard = useRef({ trimStartMs, trimEndMs, fadeInSec, loop });
  useEffect(() => {
    const before = heard.current;
    heard.current = { trimStartMs, trimEndMs, fadeInSec, loop };
    if (!isPlaying) return hearEdit.cancel();
    if (trimStartMs !== before.trimStartMs || fadeInSec !== before.fadeInSec || loop !== before.loop)
      hearEdit(false);
    else if (trimEndMs !== before.trimEndMs) hearEdit(true);
  }, [isPlaying, hearEdit, trimStartMs, trimEndMs, fadeInSec, loop]);

  return {
    isPlaying,
    hasPlayhead: useWasPreviewed(id),
    playSection,
    playEnding,
    // It runs on past the end trim, so that a later end can be found.
    playFrom: (fileMs) => play(trackFrom({ ...track, trimEndMs: durationMs }, moment.fadeOutSec, fileMs)),
    stop: preview.stop,
    trimAtPlayhead(edge) {
      const trims = trimsMovedTo(track, edge, previewFileMs(id) ?? track[edge]);
      heard.current = { ...heard.current, ...trims };
      draft.set(trims);
    },
  };
}
