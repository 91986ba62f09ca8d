import type { Moment } from '../../../domain/wedding/schemas';
import { liveText } from '../../../i18n/live';
import { rulesText } from '../../../i18n/rules';
import type { ConfirmedControl } from '../../../playback/liveControls';
import { nextWithMusic, previousWithMusic } from '../../../playback/liveState';
import type { LiveState } from '../../../playback/liveState';

const sentences = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' ');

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
  const unplayed = moments.filter((_moment, index) => !played.includes(index)).map(({ name }) => name);
  if (nextWithMusic(moments, 0) === moments.length) return { name: liveText.nothingToPlay, note: '' };
  if (unplayed.length === 0) return { name: liveText.allPlayed, note: '' };
  return {
    name: liveText.endReached,
    note: sentences(liveText.notPlayed(unplayed), liveText.guidance.finished),
  };
}

/** What has gone wrong, or ''. */
export function troubleOf({ phase, isUnplayable, failedTitles, passedOver }: LiveState): string {
  if (isUnplayable) return liveText.unplayable;
  return sentences(
    failedTitles.length > 0 && rulesText.cannotPlay(failedTitles),
    passedOver.length > 0 && phase !== 'playing' && liveText.passedOver(passedOver),
  );
}

interface DialogWords {
  title: string;
  message: string;
  confirmLabel: string;
}

export function dialogWords(control: ConfirmedControl, moments: Moment[], state: LiveState): DialogWords {
  const { dialogs } = liveText;
  const { phase, momentIndex, upNext, chosen } = state;
  const nameOf = (index: number): string => moments[index]?.name ?? '';
  const name = nameOf(momentIndex);
  const isFinished = phase === 'finished';
  const stops = (phase === 'playing' || phase === 'fading') && dialogs.willStop;

  function arriving(index: number): string {
    if (index === moments.length) return dialogs.nothingFollows;
    return (state.waiting.includes(index) ? dialogs.willWait : dialogs.willCue)(nameOf(index));
  }
  function leaving(): string | false {
    if (phase === 'playing') return dialogs.willFade(state.fadeSec);
    if (phase !== 'cued') return !isFinished && dialogs.keepsPlace(name);
    return !state.isUnplayable && !state.played.includes(momentIndex) && dialogs.hasNotPlayed(name);
  }
  const words = (title: string, confirmLabel: string, ...message: (string | false)[]): DialogWords => ({
    title,
    confirmLabel,
    message: sentences(...message),
  });

  switch (control) {
    case 'fadeOut':
      return words(dialogs.fadeTitle(name), liveText.fadeOut, leaving(), arriving(upNext));
    case 'next':
      return words(dialogs.nextTitle, liveText.nextMoment, leaving(), arriving(upNext));
    case 'choose':
      return words(dialogs.chooseTitle(nameOf(chosen)), dialogs.choose, leaving(), arriving(chosen));
    case 'previous': {
      const index = previousWithMusic(moments, momentIndex);
      return words(dialogs.previousTitle, liveText.previousMoment, stops, arriving(index));
    }
    case 'restart': {
      const title = isFinished ? dialogs.restartAllTitle : dialogs.restartTitle(name);
      const restarted = isFinished ? nameOf(nextWithMusic(moments, 0)) : name;
      return words(title, liveText.restart, stops, dialogs.willRestart(restarted));
    }
    case 'exit':
      return words(dialogs.exitTitle, liveText.exit, stops, !isFinished && dialogs.canCarryOn);
  }
}
