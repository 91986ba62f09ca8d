import { isNoMusic } from '../../../domain/wedding/readiness';
import type { Moment } from '../../../domain/wedding/schemas';
import { liveText } from '../../../i18n/live';
import { rulesText } from '../../../i18n/rules';
import { hasMusic, recentlyJumpedOver } from '../../../playback/live/history';
import type { LiveState } from '../../../playback/live/state';

export const oneLine = (note: string): string => note.replace(/\s+/g, ' ');

export const sentences = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' ');

export function statusOf({ phase, countdown, isLowered, isUnplayable }: LiveState): string {
  const { status } = liveText;
  if (phase !== 'fading' && countdown === 0) return status.faded;
  if (isUnplayable) return status.unplayable;
  return isLowered && (phase === 'playing' || phase === 'paused')
    ? status.lowered(status[phase])
    : status[phase];
}

/** The headline and its note after the last moment. */
export function closingWords(moments: Moment[], { played }: LiveState): { name: string; note: string } {
  const unplayed = moments
    .filter((moment, index) => !isNoMusic(moment) && !played.includes(index))
    .map(({ name }) => name);
  if (!moments.some(hasMusic)) return { name: liveText.nothingToPlay, note: '' };
  if (unplayed.length === 0) return { name: liveText.allPlayed, note: '' };
  return {
    name: liveText.endReached,
    note: sentences(liveText.notPlayed(unplayed), liveText.guidance.finished),
  };
}

/** What has gone wrong or been left out, or ''. */
export function troubleOf(moments: Moment[], state: LiveState): string {
  const { phase, isUnplayable, failedTitles, passedOver, history, isRehearsal } = state;
  const advice =
    failedTitles.length > 0 &&
    moments.some(({ tracks }) =>
      tracks.some(
        ({ title, offlineState }) => offlineState === 'needsDownload' && failedTitles.includes(title),
      ),
    ) &&
    rulesText.downloadToPlay;
  if (isUnplayable) return sentences(liveText.unplayable, advice);
  const jumpedOver = recentlyJumpedOver(history).flatMap((index) => moments[index]?.name ?? []);
  return sentences(
    failedTitles.length > 0 && rulesText.cannotPlay(failedTitles),
    advice,
    passedOver.length > 0 && phase !== 'playing' && liveText.passedOver(passedOver),
    jumpedOver.length > 0 && phase !== 'finished' && !isRehearsal && liveText.jumpedOver(jumpedOver),
  );
}

/** Why the last press did nothing, or ''. */
export function describeIgnoredPress({ ignored, phase }: LiveState): string {
  const text = liveText.ignored;
  if (!ignored || phase === 'leaving') return '';
  if (ignored === 'tooSoon' || ignored === 'clicker' || ignored === 'nextTrack') return text[ignored];
  if (phase === 'fading') return text.fading;
  if (ignored === 'previous') return text.previous;
  if (phase === 'playing') return '';
  return text[phase === 'interrupted' ? 'paused' : phase];
}
