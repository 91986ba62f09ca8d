import type { ComponentProps } from 'react';
import { formatClock } from '../../../domain/text/clockTime';
import { FADE_OUT_SEC } from '../../../domain/wedding/limits';
import { momentProblems } from '../../../domain/wedding/readiness';
import type { Moment } from '../../../domain/wedding/schemas';
import { dayText } from '../../../i18n/day';
import { timelineText } from '../../../i18n/timeline';
import { timingOf } from '../../../playback/schedule';
import type { Badge } from '../../../shared/components';

const text = timelineText.card;
const SONGS_NAMED = 3;

type BadgeProps = ComponentProps<typeof Badge>;

interface Description {
  /** The number of tracks, and their length. */
  size: string[];
  badges: BadgeProps[];
  songs: string;
  loop: string;
  /** The fades and the volume, where they differ from a new moment's. */
  settings: string[];
}

export const warningBadge = (label: string): BadgeProps => ({ label, tone: 'warning', icon: 'warning' });

function readinessBadges(moment: Moment): BadgeProps[] {
  const { shortage, unreachableCount } = timingOf(moment);
  const problems = momentProblems(moment).length;
  const badges: BadgeProps[] = [];
  if (problems > 0) badges.push({ label: text.notReady(problems), tone: 'error', icon: 'alert-circle' });
  if (shortage) badges.push(warningBadge(dayText.shortage.amount(shortage)));
  if (unreachableCount > 0) badges.push(warningBadge(text.neverPlay(unreachableCount)));
  return badges.length > 0 ? badges : [{ label: text.ready, tone: 'success', icon: 'checkmark-circle' }];
}

export function describeMoment(moment: Moment): Description {
  const { tracks, fadeOutSec, crossfadeSec, volumeDb } = moment;
  const { musicMs, loops, playCount } = timingOf(moment);
  const size = [text.tracks(tracks.length), formatClock(musicMs)];
  if (tracks.length === 0)
    return { size, badges: [warningBadge(text.noMusic)], songs: '', loop: '', settings: [] };
  const titles = tracks.slice(0, SONGS_NAMED).map(({ title }) => title);
  return {
    size,
    badges: readinessBadges(moment),
    songs: text.songs(titles, tracks.length - titles.length),
    loop: loops || moment.loopMode !== 'off' ? dayText.loops(playCount) : '',
    settings: [
      fadeOutSec !== FADE_OUT_SEC.initial && text.fade(fadeOutSec),
      crossfadeSec > 0 && text.crossfade(crossfadeSec),
      volumeDb < 0 && text.volume(volumeDb),
    ].filter((setting) => setting !== false),
  };
}
