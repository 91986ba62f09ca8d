import { formatClock } from '../../../domain/text/clockTime';
import type { Moment, TrackRef, Wedding } from '../../../domain/wedding/schemas';
import { trimmedMs } from '../../../domain/wedding/trims';
import { isolated } from '../../../i18n/names';
import { runningOrderSheetText as text } from '../../../i18n/runningOrderSheet';
import { planMoment, type Pass } from '../../../playback/plan';
import { formatDay } from '../../../shared/utils/formatDay';

export interface MomentLine {
  kind: 'moment';
  /** Its number and name. */
  heading: string;
  /** Its length, fades and loop. */
  facts: string;
  note: string;
}

interface SongLine {
  kind: 'song';
  title: string;
  /** The artist, and anything unusual about how it plays. */
  remarks: string;
  start: string;
  length: string;
}

export type SheetLine = MomentLine | SongLine;

/** The words of the sheet, which the screen, the page and the copied text each lay out in their own way. */
export interface Sheet {
  title: string;
  subtitle: string;
  lines: SheetLine[];
}

const joined = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

function songLine(track: TrackRef, pass: Pass | undefined): SongLine {
  return {
    kind: 'song',
    title: isolated(track.title),
    remarks: joined(
      isolated(track.artist),
      track.fadeInSec > 0 && text.song.fadeIn(track.fadeInSec),
      pass ? track.loop && text.song.repeats : text.song.neverPlays,
    ),
    start: formatClock(track.trimStartMs),
    length: formatClock(pass?.lengthMs ?? trimmedMs(track)),
  };
}

function momentLines(moment: Moment, index: number): SheetLine[] {
  const { name, note, tracks, fadeOutSec, crossfadeSec } = moment;
  const { passes, durationMs, loops } = planMoment(moment);
  const facts = joined(
    formatClock(durationMs),
    text.fadeOut(fadeOutSec),
    passes.some(({ joinOutMs }) => joinOutMs) && text.crossfade(crossfadeSec),
    loops && text.loops,
  );
  return [
    {
      kind: 'moment',
      heading: `${index + 1}. ${isolated(name)}`,
      facts: tracks.length > 0 ? facts : text.noMusic,
      note: isolated(note),
    },
    ...tracks.map((track, trackIndex) => songLine(track, passes[trackIndex])),
  ];
}

export const sheetOf = ({ name, date, moments }: Wedding): Sheet => ({
  title: isolated(name),
  subtitle: joined(text.heading, date && formatDay(date)),
  lines: moments.flatMap(momentLines),
});
