import type { Moment } from '../../../domain/schemas';
import { liveText } from '../../../i18n/live';
import { rulesText } from '../../../i18n/rules';
import type { ConfirmedControl } from '../../../playback/liveControls';
import { nextWithMusic, previousWithMusic } from '../../../playback/liveState';
import type { LiveState } from '../../../playback/liveState';

export const upcomingMoment = (moments: Moment[], { momentIndex }: LiveState): Moment | undefined =>
  moments[nextWithMusic(moments, momentIndex + 1)];

export function headlineOf(moments: Moment[], { momentIndex }: LiveState): string {
  const hasMusic = nextWithMusic(moments, 0) < moments.length;
  return moments[momentIndex]?.name ?? (hasMusic ? liveText.allPlayed : liveText.nothingToPlay);
}

/** The one thing that most needs the operator's attention. */
export function noticeOf(state: LiveState): string | null {
  if (state.isUnplayable) return liveText.unplayable;
  const notices = [
    state.isEndingSoon && state.phase === 'playing' && liveText.endingSoon,
    state.failedTitles.length > 0 && rulesText.cannotPlay(state.failedTitles),
    state.passedOver.length > 0 && state.phase !== 'playing' && liveText.passedOver(state.passedOver),
  ];
  return notices.filter(Boolean).join(' ') || null;
}

interface DialogWords {
  title: string;
  message: string;
  confirmLabel: string;
}

export function dialogWords(control: ConfirmedControl, moments: Moment[], state: LiveState): DialogWords {
  const { dialogs } = liveText;
  const { phase, momentIndex } = state;
  const moment = moments[momentIndex];
  const name = moment?.name ?? '';
  const next = upcomingMoment(moments, state)?.name;
  const isSounding = phase === 'playing' || phase === 'fading';

  function movingOn(): string {
    if (isSounding) return dialogs.fadeThenCue(moment?.fadeOutSec ?? 0, next);
    if (phase !== 'cued') return dialogs.cueSilently(name, next);
    return state.isUnplayable ? dialogs.thenCue(next) : dialogs.notPlayed(name, next);
  }
  const cueing = (index: number): string => dialogs.cueFromStart(moments[index]?.name ?? '', isSounding);

  switch (control) {
    case 'fadeOut':
      return { title: dialogs.fadeTitle(name), message: movingOn(), confirmLabel: liveText.fadeOut };
    case 'next':
      return { title: dialogs.nextTitle, message: movingOn(), confirmLabel: liveText.nextMoment };
    case 'previous':
      return {
        title: dialogs.previousTitle,
        message: cueing(previousWithMusic(moments, momentIndex)),
        confirmLabel: liveText.previousMoment,
      };
    case 'restart':
      return {
        title: moment ? dialogs.restartTitle(name) : dialogs.restartAllTitle,
        message: cueing(moment ? momentIndex : nextWithMusic(moments, 0)),
        confirmLabel: liveText.restart,
      };
    case 'exit':
      return {
        title: dialogs.exitTitle,
        message: dialogs.exitMessage(isSounding),
        confirmLabel: liveText.exit,
      };
  }
}
