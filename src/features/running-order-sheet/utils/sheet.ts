import { formatClock } from '../../../domain/text/clockTime';
import { isNoMusic, momentNumbers } from '../../../domain/wedding/readiness';
import type { Moment, TrackRef, Wedding } from '../../../domain/wedding/schemas';
import { trimmedMs } from '../../../domain/wedding/trims';
import { dayText } from '../../../i18n/day';
import { isolated } from '../../../i18n/names';
import { runningOrderSheetText as text } from '../../../i18n/runningOrderSheet';
import { planMoment, type Pass } from '../../../playback/plan';
import { startTimes, timingOf } from '../../../playback/schedule';
import { describeStart } from '../../../shared/utils/describeTime';
import { formatDay } from '../../../shared/utils/formatDay';

export interface MomentLine {
  kind: 'moment';
  time: string;
  /** Its name, and in a day with no times its number. */
  heading: string;
  length: string;
  /** Its fades, loop and volume. */
  facts: string;
  note: string;
}

interface SongLine {
  kind: 'song';
  title: string;
  artist: string;
  /** Anything unusual about how it plays. */
  remarks: string;
  length: string;
}

export type SheetLine = MomentLine | SongLine;

/** The words of the sheet, which the screen, the page and the copied text each lay out in their own way. */
export interface Sheet {
  title: string;
  subtitle: string;
  hasTimes: boolean;
  lines: SheetLine[];
}

export const joined = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

function songLine(track: TrackRef, pass: Pass | undefined): SongLine {
  return {
    kind: 'song',
    title: isolated(track.title),
    artist: isolated(track.artist),
    remarks: joined(
      track.trimStartMs > 0 && text.song.from(formatClock(Math.max(1000, track.trimStartMs))),
      track.fadeInSec > 0 && text.song.fadeIn(track.fadeInSec),
      pass ? track.loop && text.song.repeats : text.song.neverPlays,
    ),
    length: text.song.length(pass?.lengthMs ?? trimmedMs(track)),
  };
}

function factsOf(moment: Moment, passes: Pass[]): string {
  if (moment.tracks.length === 0) return isNoMusic(moment) ? dayText.noMusic : text.noMusicYet;
  const { musicMs, loops, shortage } = timingOf(moment);
  return joined(
    shortage
      ? text.shortage(dayText.shortage.amount(shortage))
      : (moment.lastsMin !== null || loops) && text.music(dayText.length(musicMs)),
    loops && text.loops,
    text.fadeOut(moment.fadeOutSec),
    passes.some(({ joinOutMs }) => joinOutMs) && text.crossfade(moment.crossfadeSec),
    moment.volumeDb < 0 && text.volume(moment.volumeDb),
  );
}

function momentLines(moment: Moment, time: string, number?: number | null): SheetLine[] {
  const { passes } = planMoment(moment);
  const { lengthMs } = timingOf(moment);
  return [
    {
      kind: 'moment',
      time,
      heading: (number ? `${number}. ` : '') + isolated(moment.name),
      length: lengthMs ? dayText.length(lengthMs) : '',
      facts: factsOf(moment, passes),
      note: isolated(moment.note),
    },
    ...moment.tracks.map((track, index) => songLine(track, passes[index])),
  ];
}

export function sheetOf({ name, date, moments }: Wedding): Sheet {
  const times = startTimes(moments).map((start) => start && describeStart(start));
  const hasTimes = times.some(Boolean);
  const numbers = hasTimes ? [] : momentNumbers(moments);
  return {
    title: isolated(name),
    subtitle: joined(text.heading, date && formatDay(date)),
    hasTimes,
    lines: moments.flatMap((moment, index) => momentLines(moment, times[index] ?? '', numbers[index])),
  };
}
