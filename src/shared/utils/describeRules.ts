import { formatClock } from '../../domain/text/clockTime';
import type { EditProblem } from '../../domain/wedding/editRules';
import { gainKind } from '../../domain/audio/gain';
import { FADE_IN_SEC, FADE_OUT_SEC, LIMITS } from '../../domain/wedding/limits';
import type { TrackRecord, TrackRef } from '../../domain/wedding/schemas';
import { trimmedMs } from '../../domain/wedding/trims';
import type { CountLimit } from '../../domain/wedding/weddingLimits';
import { rulesText } from '../../i18n/rules';

export const describeGain = (track: Pick<TrackRef, 'peakDbfs' | 'gainDb'>): string =>
  rulesText.gain[gainKind(track)](track.gainDb);

export const describeLimit = (limit: CountLimit): string =>
  (limit === 'moments' ? rulesText.tooManyMoments : rulesText.tooManyTracks)(LIMITS[limit]);

export function describeEditProblem(problem: EditProblem): string {
  switch (problem.kind) {
    case 'overLimit':
      return describeLimit(problem.limit);
    case 'trimOrder':
    case 'trimTooShort':
      return rulesText[problem.kind];
    case 'trimOutside':
      return rulesText.trimOutside(formatClock(problem.track.durationMs));
    case 'fadesTooLong': {
      const { track, fadeOutSec, edited } = problem;
      const lengthSec = Math.floor(trimmedMs(track) / 100) / 10;
      return `${rulesText.fadesTooLong(track.title, lengthSec)} ${adviseOnFades(track, lengthSec, fadeOutSec, edited)}`;
    }
    case 'invalid':
      return rulesText.invalid(problem.field);
  }
}

function adviseOnFades(
  track: TrackRecord,
  lengthSec: number,
  fadeOutSec: number,
  edited: 'fadeOut' | 'track',
): string {
  const longestFadeOut = Math.floor(lengthSec - track.fadeInSec);
  const longestFadeIn = lengthSec - fadeOutSec;
  if (edited === 'track' && longestFadeIn >= FADE_IN_SEC.min) return rulesText.longestFadeIn(longestFadeIn);
  if (longestFadeOut >= FADE_OUT_SEC.min) return rulesText.longestFadeOut(longestFadeOut);
  return rulesText.shortestSection(track.fadeInSec + fadeOutSec);
}
